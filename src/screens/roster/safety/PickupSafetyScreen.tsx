import Footprints from 'lucide-react-native/icons/footprints';
import Lock from 'lucide-react-native/icons/lock';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/feedback/Banner';
import { showToast } from '../../../components/feedback/toast';
import { SectionHeader } from '../../../components/headers/SectionHeader';
import { IconCircle } from '../../../components/images/IconCircle';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListRow } from '../../../components/lists/ListRow';
import { SwitchRow } from '../../../components/lists/SwitchRow';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import type { StudentSchema } from '../../../redux/api/generated-api';
import { useUpdateStudentMutation } from '../../../redux/api/roster-api';
import type { RootScreenProps } from '../../../types/navigation/root-params';
import { getFirstName } from '../../../utils/names';
import { StackScreen } from '../../common/StackScreen';
import { StudentBoundary } from '../StudentBoundary';
import { useRosterAccess } from '../useRosterAccess';
import { useStudentsQuery } from '../useStudents';
import { PickupContactRow } from './PickupContactRow';
import { PickupContactSheet } from './PickupContactSheet';
import { SafetyNotes } from './SafetyNotes';

function PickupSafety({ student }: { student: StudentSchema }) {
  const { t } = useTranslation();
  const { isAdmin, isReadOnly } = useRosterAccess();
  const { refetch } = useStudentsQuery();
  const [isAddingContact, setIsAddingContact] = useState(false);
  const [updateStudent] = useUpdateStudentMutation();
  const [saveMayLeaveAlone, isSaving] = useAsyncAction(
    async (mayLeaveAlone: boolean) => {
      await updateStudent({
        id: student.id,
        updateStudentBody: { mayLeaveAlone },
      }).unwrap();
      showToast(t('roster.saved'));
    },
  );
  const addContactAction = {
    label: t('common.add'),
    accessibilityLabel: t('roster.contact.add'),
    isDisabled: isReadOnly,
    onPress: () => setIsAddingContact(true),
  };

  return (
    <StackScreen
      title={t('roster.safety.title')}
      subtitle={student.name}
      onRefresh={refetch}
    >
      <SafetyNotes student={student} />

      <SectionHeader
        title={t('roster.safety.contacts')}
        action={isAdmin ? addContactAction : undefined}
      />
      <ListGroup>
        {student.pickupContacts.map(contact => (
          <PickupContactRow
            key={contact.id}
            student={student}
            contact={contact}
          />
        ))}
        {student.pickupContacts.length === 0 && (
          <ListRow
            leading={<IconCircle icon={Users} tone="accent" />}
            title={t('roster.safety.noContacts')}
            subtitle={t('roster.safety.noContactsHint')}
          />
        )}
      </ListGroup>
      <ListGroup>
        <SwitchRow
          leading={<IconCircle icon={Footprints} tone="teal" />}
          title={t('roster.safety.mayLeaveAlone')}
          subtitle={t(
            student.mayLeaveAlone
              ? 'roster.safety.mayLeaveAloneHint'
              : 'roster.safety.needsAdultHint',
            { name: getFirstName(student.name) },
          )}
          value={Boolean(student.mayLeaveAlone)}
          isDisabled={!isAdmin || isReadOnly || isSaving}
          onChange={saveMayLeaveAlone}
        />
      </ListGroup>
      <Banner tone="info" icon={Lock} message={t('roster.safety.staffOnly')} />
      {isAddingContact && (
        <PickupContactSheet
          studentId={student.id}
          onClose={() => setIsAddingContact(false)}
        />
      )}
    </StackScreen>
  );
}

export function PickupSafetyScreen({ route }: RootScreenProps<'PickupSafety'>) {
  return (
    <StudentBoundary studentId={route.params.studentId}>
      {student => <PickupSafety student={student} />}
    </StudentBoundary>
  );
}
