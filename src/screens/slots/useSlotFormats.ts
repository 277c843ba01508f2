import { useDateFormats } from '../../i18n/useDateFormats';
import type { SlotSchema } from '../../redux/api/generated-api';
import { joinDetails } from '../../utils/details';

export function useSlotFormats() {
  const { formatWeekday, formatLocalTime, formatLocalTimeRange } =
    useDateFormats();

  /** "Mondays" */
  function formatSlotDay(slot: SlotSchema): string {
    return formatWeekday(slot.weekday, 'plural');
  }

  /** "4:00 – 5:00 PM" */
  function formatSlotHours(slot: SlotSchema): string {
    return formatLocalTimeRange(slot.startTime, slot.endTime);
  }

  /** "Math · 4:00 – 5:00 PM" */
  function formatSlotSummary(slot: SlotSchema): string {
    return joinDetails(slot.subject, formatSlotHours(slot));
  }

  /** "Mondays, 4:00 – 5:00 PM" */
  function formatSlotTime(slot: SlotSchema): string {
    return `${formatSlotDay(slot)}, ${formatSlotHours(slot)}`;
  }

  /** "Mon 4:00 PM" */
  function formatSlotStart(slot: SlotSchema): string {
    return `${formatWeekday(slot.weekday, 'short')} ${formatLocalTime(slot.startTime)}`;
  }

  return {
    formatSlotDay,
    formatSlotHours,
    formatSlotSummary,
    formatSlotTime,
    formatSlotStart,
  };
}
