import { useNavigation } from '@react-navigation/native';
import Pause from 'lucide-react-native/icons/pause';
import Trash from 'lucide-react-native/icons/trash';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/feedback/toast';
import { SectionHeader } from '../../../components/headers/SectionHeader';
import { IconCircle } from '../../../components/images/IconCircle';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListRow } from '../../../components/lists/ListRow';
import { ConfirmSheet } from '../../../components/modals/ConfirmSheet';
import type { StudentSchema } from '../../../redux/api/generated-api';
import { useUpdateStudentMutation } from '../../../redux/api/roster-api';
import { getFirstName } from '../../../utils/names';
import { useRosterAccess } from '../useRosterAccess';
import { DeleteStudentSheet } from './DeleteStudentSheet';

export function StudentActions({ student }: { student: StudentSchema }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isAdmin, isReadOnly } = useRosterAccess();
  const [openSheet, setOpenSheet] = useState<'inactive' | 'delete'>();
  const [updateStudent] = useUpdateStudentMutation();
  const name = getFirstName(student.name);

  async function markInactive() {
    await updateStudent({
      id: student.id,
      updateStudentBody: { active: false },
    }).unwrap();
    showToast(t('roster.inactive.done', { name }));
  }

  return (
    <>
      <SectionHeader title={t('roster.detail.manage')} />
      <ListGroup>
        <ListRow
          leading={<IconCircle icon={UserPlus} tone="accent" />}
          title={t('roster.detail.addSibling')}
          isDisabled={isReadOnly}
          onPress={() =>
            navigation.navigate('AddStudent', { siblingId: student.id })
          }
        />
        {isAdmin && student.active && (
          <ListRow
            leading={<IconCircle icon={Pause} tone="warning" />}
            title={t('roster.inactive.action')}
            isDisabled={isReadOnly}
            onPress={() => setOpenSheet('inactive')}
          />
        )}
        {isAdmin && (
          <ListRow
            leading={<IconCircle icon={Trash} tone="danger" />}
            title={t('roster.delete.action')}
            titleColor="dangerText"
            isDisabled={isReadOnly}
            onPress={() => setOpenSheet('delete')}
          />
        )}
      </ListGroup>
      {openSheet === 'inactive' && (
        <ConfirmSheet
          icon={Pause}
          title={t('roster.inactive.title', { name: student.name })}
          description={t('roster.inactive.description', { name })}
          confirmLabel={t('roster.inactive.action')}
          onConfirm={markInactive}
          onClose={() => setOpenSheet(undefined)}
        />
      )}
      {openSheet === 'delete' && (
        <DeleteStudentSheet
          student={student}
          onMarkInactive={markInactive}
          onClose={() => setOpenSheet(undefined)}
        />
      )}
    </>
  );
}
