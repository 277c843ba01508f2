import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createDateFormats } from './date-formats';

export function useDateFormats() {
  const { t, i18n } = useTranslation();
  return useMemo(() => createDateFormats(t, i18n.language), [t, i18n.language]);
}
