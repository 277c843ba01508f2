import englishNames from 'i18n-iso-countries/langs/en.json';
import spanishNames from 'i18n-iso-countries/langs/es.json';
import { getCountryCallingCode, isSupportedCountry } from 'libphonenumber-js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { normalizeSearchText } from '../../utils/search';
import type { SheetOption } from '../modals/OptionSheet';

export function useCountryOptions(): SheetOption<string>[] {
  const { language } = useTranslation().i18n;
  return useMemo(() => {
    const { countries } = language === 'es' ? spanishNames : englishNames;
    return Object.entries(countries)
      .flatMap(([code, names]) =>
        isSupportedCountry(code)
          ? {
              value: code,
              label: [names].flat()[0] ?? code,
              description: `+${getCountryCallingCode(code)}`,
            }
          : [],
      )
      .sort((left, right) =>
        normalizeSearchText(left.label) < normalizeSearchText(right.label)
          ? -1
          : 1,
      );
  }, [language]);
}
