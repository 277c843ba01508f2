import {
  getCountryCallingCode,
  parsePhoneNumberFromString,
} from 'libphonenumber-js';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from '../../themes/ThemeProvider';
import { formatPhoneWhileTyping, resolveCountryCode } from '../../utils/phones';
import { AppPressable } from '../buttons/AppPressable';
import { Icon } from '../images/Icon';
import { OptionSheet } from '../modals/OptionSheet';
import { AppText } from '../text/AppText';
import { TextField, type TextFieldProps } from './TextField';
import { useCountryOptions } from './useCountryOptions';

export interface PhoneValue {
  countryCode: string;
  text: string;
}

interface PhoneFieldProps extends Omit<TextFieldProps, 'value' | 'onChange'> {
  value: PhoneValue;
  onChange: (value: PhoneValue) => void;
}

/** Returns the field's value for text. A complete international number selects its own country. */
export function buildPhoneValue(text: string, countryCode: string): PhoneValue {
  const phone = parsePhoneNumberFromString(text);
  return phone?.isValid() && phone.country
    ? { countryCode: phone.country, text: phone.formatNational() }
    : { countryCode, text };
}

export function PhoneField({
  value,
  onChange,
  ...fieldProps
}: PhoneFieldProps) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const countryOptions = useCountryOptions();
  const countryCode = resolveCountryCode(value.countryCode);
  const countryText = `${countryCode} +${getCountryCallingCode(countryCode)}`;

  function handleTextChange(text: string) {
    onChange(
      buildPhoneValue(
        formatPhoneWhileTyping(text, value.text, countryCode),
        countryCode,
      ),
    );
  }

  return (
    <>
      <TextField
        inputMode="tel"
        value={value.text}
        onChange={handleTextChange}
        leading={
          <AppPressable
            aria-label={`${t('common.country')}: ${countryText}`}
            disabled={fieldProps.isDisabled}
            onPress={() => setIsSheetOpen(true)}
            style={tw`min-h-target flex-row items-center gap-1 pl-3.5`}
          >
            <AppText weight="semibold">{countryText}</AppText>
            <Icon icon={ChevronDown} size={16} />
          </AppPressable>
        }
        {...fieldProps}
      />
      {isSheetOpen && (
        <OptionSheet
          title={t('common.country')}
          options={countryOptions}
          value={countryCode}
          onChange={code =>
            onChange({
              countryCode: code,
              text: formatPhoneWhileTyping(value.text, '', code),
            })
          }
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
