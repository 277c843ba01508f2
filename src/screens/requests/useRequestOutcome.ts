import { useTranslation } from 'react-i18next';
import { useFormats } from '../../hooks/useFormats';
import { useToday } from '../../hooks/useToday';
import type { ScheduleRequestSchema } from '../../redux/api/generated-api';

/** Returns the line that explains request's status, such as "That time filled up". */
export function useRequestOutcome(request: ScheduleRequestSchema): string {
  const { t } = useTranslation();
  const { formatDate, getLocalDate } = useFormats();
  const today = useToday();

  if (request.status === 'approved') {
    return t(
      request.startsOn > today ? 'schedule.startsOn' : 'schedule.startedOn',
      {
        date: formatDate(request.startsOn),
      },
    );
  }
  if (request.declineReason) {
    return t(`schedule.declineReason.${request.declineReason}`);
  }
  const date = getLocalDate(request.decidedAt ?? request.createdAt);
  return date === today
    ? t(`schedule.changedToday.${request.status}`)
    : t(`schedule.changedOn.${request.status}`, { date: formatDate(date) });
}
