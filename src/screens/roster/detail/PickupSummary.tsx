import { useNavigation } from '@react-navigation/native';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { SectionHeader } from '../../../components/headers/SectionHeader';
import { IconCircle } from '../../../components/images/IconCircle';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListRow } from '../../../components/lists/ListRow';
import type { StudentSchema } from '../../../redux/api/generated-api';
import { joinDetails } from '../../../utils/details';

export function PickupSummary({ student }: { student: StudentSchema }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const contactCount = student.pickupContacts.length;
  const details = [
    student.mayLeaveAlone && t('roster.safety.mayLeaveAlone'),
    !student.healthNote && t('roster.health.none'),
  ];

  function openPickupSafety() {
    navigation.navigate('PickupSafety', { studentId: student.id });
  }

  return (
    <>
      <SectionHeader title={t('roster.safety.title')} />
      <ListGroup>
        <ListRow
          hasChevron
          leading={<IconCircle icon={ShieldCheck} />}
          title={
            contactCount > 0
              ? t('roster.safety.contactCount', { count: contactCount })
              : t('roster.safety.noContacts')
          }
          subtitle={joinDetails(...details) || null}
          onPress={openPickupSafety}
        />
        {student.healthNote ? (
          <ListRow
            hasChevron
            leading={<IconCircle icon={HeartPulse} tone="warning" />}
            title={t('roster.health.title')}
            subtitle={student.healthNote}
            onPress={openPickupSafety}
          />
        ) : null}
      </ListGroup>
    </>
  );
}
