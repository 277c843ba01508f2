import { useTranslation } from 'react-i18next';
import { useFormats } from '../../hooks/useFormats';
import { useMembership } from '../../hooks/useMembership';
import { useToday } from '../../hooks/useToday';
import type { ClosureSchema } from '../../redux/api/generated-api';

export function useClosureText() {
  const { t } = useTranslation();
  const { formatDate } = useFormats();
  const { center } = useMembership();
  const today = useToday();

  /** "Monday, January 18" or "Mon, Jan 18 – Tue, Jan 19" */
  function formatClosureDates({ startsOn, endsOn }: ClosureSchema): string {
    return startsOn === endsOn
      ? formatDate(startsOn, 'weekdayLong')
      : `${formatDate(startsOn, 'weekdayShort')} – ${formatDate(endsOn, 'weekdayShort')}`;
  }

  /** "on January 18" or "from Jan 18 through Jan 19" */
  function formatPeriod({ startsOn, endsOn }: ClosureSchema): string {
    return startsOn === endsOn
      ? t('schedule.closures.singleDay', { date: formatDate(startsOn) })
      : t('schedule.closures.range', {
          start: formatDate(startsOn, 'short'),
          end: formatDate(endsOn, 'short'),
        });
  }

  function formatClosureNotice(closure: ClosureSchema): string {
    if (closure.startsOn > today) {
      return t('schedule.closures.upcoming', { period: formatPeriod(closure) });
    }
    return closure.endsOn === today
      ? t('schedule.closures.closedToday')
      : t('schedule.closures.closedThrough', {
          date: formatDate(closure.endsOn),
        });
  }

  function buildAnnouncement(closure: ClosureSchema) {
    const period = formatPeriod(closure);
    const reason = closure.reason ? ` (${closure.reason})` : '';
    return {
      title: t('schedule.closures.announcementTitle', { period }),
      body: t('schedule.closures.announcementBody', {
        center: center.name,
        period,
        reason,
      }),
    };
  }

  return { formatClosureDates, formatClosureNotice, buildAnnouncement };
}
