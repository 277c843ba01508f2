import { useTranslation } from 'react-i18next';
import { useFormats } from '../../../hooks/useFormats';
import type { TimeOffSchema } from '../../../redux/api/generated-api';
import { countDaysBetween } from '../../../utils/dates';
import { joinDetails } from '../../../utils/details';

export function useTimeOffText() {
  const { t } = useTranslation();
  const { formatDate } = useFormats();

  /** "Mon, Jan 18" or "Jan 18 – Jan 20" */
  function formatTimeOffDates({ from, to }: TimeOffSchema): string {
    return from === to
      ? formatDate(from, 'weekdayShort')
      : `${formatDate(from, 'short')} – ${formatDate(to, 'short')}`;
  }

  /** "3 days" */
  function formatDayCount({ from, to }: TimeOffSchema): string {
    return t('team.timeOff.dayCount', {
      count: countDaysBetween(from, to) + 1,
    });
  }

  /** "Jan 18 – Jan 20 · 3 days" */
  function formatTimeOffPeriod(timeOff: TimeOffSchema): string {
    return joinDetails(formatTimeOffDates(timeOff), formatDayCount(timeOff));
  }

  return { formatTimeOffDates, formatDayCount, formatTimeOffPeriod };
}
