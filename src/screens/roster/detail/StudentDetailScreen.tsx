import { useNavigation } from '@react-navigation/native';
import BellOff from 'lucide-react-native/icons/bell-off';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';
import { InlineButton } from '../../../components/buttons/InlineButton';
import { Banner } from '../../../components/feedback/Banner';
import { PersonHeader } from '../../../components/headers/PersonHeader';
import { SectionHeader } from '../../../components/headers/SectionHeader';
import { Card } from '../../../components/layout/Card';
import { AppText } from '../../../components/text/AppText';
import type { StudentSchema } from '../../../redux/api/generated-api';
import type { RootScreenProps } from '../../../types/navigation/root-params';
import { getFirstName } from '../../../utils/names';
import { StackScreen } from '../../common/StackScreen';
import { StudentEnrollments } from '../../slots/StudentEnrollments';
import { StudentBoundary } from '../StudentBoundary';
import { useRosterAccess } from '../useRosterAccess';
import { useStudentsQuery } from '../useStudents';
import { GuardianCard } from './GuardianCard';
import { InactiveNotice } from './InactiveNotice';
import { PickupSummary } from './PickupSummary';
import { StudentActions } from './StudentActions';

function StudentDetail({ student }: { student: StudentSchema }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isAdmin, isReadOnly } = useRosterAccess();
  const { refetch } = useStudentsQuery();
  const studentId = student.id;
  const addGuardianAction = {
    label: t('common.add'),
    accessibilityLabel: t('roster.guardian.add'),
    isDisabled: isReadOnly,
    onPress: () => navigation.navigate('AddGuardian', { studentId }),
  };

  return (
    <StackScreen
      onRefresh={refetch}
      headerAction={
        isAdmin && (
          <InlineButton
            label={t('common.edit')}
            isDisabled={isReadOnly}
            onPress={() => navigation.navigate('EditStudent', { studentId })}
          />
        )
      }
    >
      <PersonHeader
        isLarge
        name={student.name}
        subtitle={
          student.grade
            ? t('common.grade', { grade: student.grade })
            : undefined
        }
      />
      {!student.active && <InactiveNotice student={student} />}
      {student.pickupRestriction ? (
        <Banner
          tone="danger"
          icon={ShieldAlert}
          title={t('roster.restriction.bannerTitle')}
          message={student.pickupRestriction}
        />
      ) : null}

      <SectionHeader
        title={t('roster.detail.guardians')}
        action={isAdmin ? addGuardianAction : undefined}
      />
      {student.guardians.map(guardian => (
        <GuardianCard
          key={guardian.id}
          guardian={guardian}
          studentId={studentId}
        />
      ))}
      {student.guardians.length === 0 && (
        <Banner
          tone="warning"
          icon={BellOff}
          message={t('roster.detail.noGuardians', {
            name: getFirstName(student.name),
          })}
        />
      )}

      {student.active && <StudentEnrollments studentId={studentId} />}
      <PickupSummary student={student} />
      {student.staffNotes ? (
        <>
          <SectionHeader title={t('roster.student.notes')} />
          <Card variant="filled">
            <AppText selectable>{student.staffNotes}</AppText>
          </Card>
        </>
      ) : null}
      <StudentActions student={student} />
    </StackScreen>
  );
}

export function StudentDetailScreen({
  route,
}: RootScreenProps<'StudentDetail'>) {
  return (
    <StudentBoundary studentId={route.params.studentId}>
      {student => <StudentDetail student={student} />}
    </StudentBoundary>
  );
}
