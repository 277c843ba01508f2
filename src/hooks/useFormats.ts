import { useMemo } from 'react';
import { useDateFormats } from '../i18n/useDateFormats';
import { getLocalDate, getLocalTime, type Instant } from '../utils/dates';
import { formatPhone } from '../utils/phones';
import { useMembership } from './useMembership';

export type Formats = ReturnType<typeof useFormats>;

/** The date formats, plus those that need the center's time zone or country. */
export function useFormats() {
  const { timezone, countryCode } = useMembership().center;
  const dateFormats = useDateFormats();

  return useMemo(() => {
    const getTime = (instant: Instant) => getLocalTime(instant, timezone);
    return {
      ...dateFormats,
      getLocalDate: (instant: Instant) => getLocalDate(instant, timezone),
      formatTime: (instant: Instant) =>
        dateFormats.formatLocalTime(getTime(instant)),
      formatShortTime: (instant: Instant) =>
        dateFormats.formatShortLocalTime(getTime(instant)),
      formatTimeRange: (start: Instant, end: Instant) =>
        dateFormats.formatLocalTimeRange(getTime(start), getTime(end)),
      formatPhone: (e164Phone: string) => formatPhone(e164Phone, countryCode),
    };
  }, [dateFormats, timezone, countryCode]);
}
