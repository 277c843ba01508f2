import { useTranslation } from 'react-i18next';
import { useFormats } from '../../hooks/useFormats';
import { useToday } from '../../hooks/useToday';
import type { ScheduleRequestSchema } from '../../redux/api/generated-api';
import { getFirstOccurrence } from '../../utils/dates';

/** Returns the line that explains request's status, such as "That time filled up". */
export function useRequestOutcome(request: ScheduleRequestSchema): string {
  const { t } = useTranslation();
  const { formatDate, getLocalDate } = useFormats();
  const today = useToday();

  if (request.status === 'approved') {
    const firstDate = getFirstOccurrence(
      request.toSlot.weekday,
      request.startsOn,
    );
    return t(firstDate < today ? 'schedule.startedOn' : 'schedule.startsOn', {
      date: formatDate(firstDate),
    });
  }
  if (request.declineReason) {
    return t(`schedule.declineReason.${request.declineReason}`);
  }
  const date = getLocalDate(request.decidedAt ?? request.createdAt);
  return date === today
    ? t(`schedule.changedToday.${request.status}`)
    : t(`schedule.changedOn.${request.status}`, { date: formatDate(date) });
}
