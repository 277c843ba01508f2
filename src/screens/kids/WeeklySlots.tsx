import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { SectionHeader } from '../../components/headers/SectionHeader';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import type { StudentSchema } from '../../redux/api/generated-api';
import { SlotRow } from '../slots/SlotRow';

export function WeeklySlots({ student }: { student: StudentSchema }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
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
          <SlotRow key={slot.id} slot={slot} />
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
