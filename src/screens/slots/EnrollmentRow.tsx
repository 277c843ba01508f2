import { SubjectIcon } from '../../components/images/SubjectIcon';
import { ListRow, type ListRowProps } from '../../components/lists/ListRow';
import { Caption } from '../../components/text/Caption';
import type { EnrollmentSchema } from '../../redux/api/generated-api';
import { EnrollmentDates } from './EnrollmentDates';
import { useSlotFormats } from './useSlotFormats';

interface EnrollmentRowProps extends Pick<
  ListRowProps,
  'action' | 'hasChevron' | 'onPress'
> {
  enrollment: EnrollmentSchema;
}

export function EnrollmentRow({ enrollment, ...rowProps }: EnrollmentRowProps) {
  const { formatSlotDay, formatSlotSummary } = useSlotFormats();
  const { slot } = enrollment;
  return (
    <ListRow
      leading={<SubjectIcon subject={slot.subject} />}
      title={formatSlotDay(slot)}
      subtitle={
        <>
          <Caption>{formatSlotSummary(slot)}</Caption>
          <EnrollmentDates enrollment={enrollment} weekday={slot.weekday} />
        </>
      }
      {...rowProps}
    />
  );
}
