import Pause from 'lucide-react-native/icons/pause';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/feedback/Banner';
import { showToast } from '../../../components/feedback/toast';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import type { StudentSchema } from '../../../redux/api/generated-api';
import { useUpdateStudentMutation } from '../../../redux/api/roster-api';
import { getFirstName } from '../../../utils/names';
import { useRosterAccess } from '../useRosterAccess';

export function InactiveNotice({ student }: { student: StudentSchema }) {
  const { t } = useTranslation();
  const { isAdmin, isReadOnly } = useRosterAccess();
  const [updateStudent] = useUpdateStudentMutation();
  const [markActive, isSaving] = useAsyncAction(async () => {
    await updateStudent({
      id: student.id,
      updateStudentBody: { active: true },
    }).unwrap();
    showToast(
      t('roster.inactive.reactivated', { name: getFirstName(student.name) }),
    );
  });
  const action = {
    label: t('roster.inactive.reactivate'),
    isDisabled: isReadOnly || isSaving,
    onPress: markActive,
  };

  return (
    <Banner
      tone="warning"
      icon={Pause}
      message={t('roster.detail.inactive')}
      action={isAdmin ? action : undefined}
    />
  );
}
