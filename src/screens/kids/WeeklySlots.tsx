import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { SectionHeader } from '../../components/headers/SectionHeader';
import { SubjectIcon } from '../../components/images/SubjectIcon';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { useFormats } from '../../hooks/useFormats';
import type { StudentSchema } from '../../redux/api/generated-api';

export function WeeklySlots({ student }: { student: StudentSchema }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatWeekday, formatLocalTimeRange } = useFormats();
  const hasSlots = student.slots.length > 0;
  const switchAction = {
    label: t('kids.detail.requestSwitch'),
    onPress: () =>
      navigation.navigate('RequestSwitch', { studentId: student.id }),
  };

  return (
    <>
      <SectionHeader
        title={t('kids.detail.everyWeek')}
        action={hasSlots ? switchAction : undefined}
      />
      <ListGroup>
        {student.slots.map(slot => (
          <ListRow
            key={slot.id}
            leading={<SubjectIcon subject={slot.subject} />}
            title={formatWeekday(slot.weekday, 'plural')}
            subtitle={`${slot.subject} · ${formatLocalTimeRange(slot.startTime, slot.endTime)}`}
          />
        ))}
        {!hasSlots && (
          <ListRow
            title={t('kids.detail.noSlots')}
            subtitle={t('kids.detail.noSlotsHint')}
          />
        )}
      </ListGroup>
    </>
  );
}
