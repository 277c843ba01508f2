import { useTranslation } from 'react-i18next';
import { ChipSelect } from '../../components/inputs/ChipSelect';
import { useFormats } from '../../hooks/useFormats';
import type { SlotSchema } from '../../redux/api/generated-api';
import { WEEKDAYS } from '../../utils/dates';

export type WeekdayFilterValue = number | 'all';

/** Returns the slots on weekday, or all of them once that weekday has none left. */
export function filterByWeekday<Slot extends SlotSchema>(
  slots: Slot[],
  weekday: WeekdayFilterValue,
): Slot[] {
  const matchingSlots = slots.filter(slot => slot.weekday === weekday);
  return matchingSlots.length > 0 ? matchingSlots : slots;
}

interface WeekdayFilterProps {
  slots: SlotSchema[];
  value: WeekdayFilterValue;
  onChange: (value: WeekdayFilterValue) => void;
}

export function WeekdayFilter({ slots, value, onChange }: WeekdayFilterProps) {
  const { t } = useTranslation();
  const { formatWeekday } = useFormats();
  const weekdays = WEEKDAYS.filter(weekday =>
    slots.some(slot => slot.weekday === weekday),
  );
  if (weekdays.length < 2) {
    return null;
  }
  return (
    <ChipSelect<WeekdayFilterValue>
      options={[
        { value: 'all', label: t('schedule.slots.week') },
        ...weekdays.map(weekday => ({
          value: weekday,
          label: formatWeekday(weekday, 'short'),
        })),
      ]}
      value={weekdays.find(weekday => weekday === value) ?? 'all'}
      onChange={onChange}
    />
  );
}
