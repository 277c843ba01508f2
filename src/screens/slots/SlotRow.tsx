import { SubjectIcon } from '../../components/images/SubjectIcon';
import { ListRow, type ListRowProps } from '../../components/lists/ListRow';
import type { SlotSchema } from '../../redux/api/generated-api';
import { useSlotFormats } from './useSlotFormats';

interface SlotRowProps extends Omit<
  ListRowProps,
  'title' | 'subtitle' | 'leading'
> {
  slot: SlotSchema;
}

export function SlotRow({ slot, ...rowProps }: SlotRowProps) {
  const { formatSlotDay, formatSlotSummary } = useSlotFormats();
  return (
    <ListRow
      leading={<SubjectIcon subject={slot.subject} />}
      title={formatSlotDay(slot)}
      subtitle={formatSlotSummary(slot)}
      {...rowProps}
    />
  );
}
