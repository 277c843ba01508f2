import Globe from 'lucide-react-native/icons/globe';
import moment from 'moment-timezone';
import { useMemo } from 'react';
import { joinDetails } from '../../utils/details';
import type { SheetOption } from '../modals/OptionSheet';
import type { FieldProps } from './FieldFrame';
import { SelectField } from './SelectField';

interface TimezoneFieldProps extends FieldProps {
  value: string;
  onChange: (timezone: string) => void;
  /** That country's zones are listed first. */
  countryCode: string;
}

function buildTimezoneOption(timezone: string): SheetOption<string> {
  const offset = `GMT${moment.tz(timezone).format('Z')}`;
  const [region, ...locations] = timezone.replaceAll('_', ' ').split('/');
  if (region === 'Etc' || locations.length === 0) {
    return { value: timezone, label: offset };
  }
  return {
    value: timezone,
    label: locations.reverse().join(', '),
    description: joinDetails(region, offset),
  };
}

export function TimezoneField({
  countryCode,
  ...fieldProps
}: TimezoneFieldProps) {
  const { value } = fieldProps;
  const options = useMemo(() => {
    const countryCodes = [countryCode, ...moment.tz.countries()];
    const timezones = countryCodes.flatMap(
      code => moment.tz.zonesForCountry(code) ?? [],
    );
    return [...new Set([value, ...timezones])].map(buildTimezoneOption);
  }, [value, countryCode]);

  return <SelectField icon={Globe} options={options} {...fieldProps} />;
}
