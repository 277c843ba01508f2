import { useNavigation } from '@react-navigation/native';
import Unlink from 'lucide-react-native/icons/unlink';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/feedback/toast';
import { ConfirmButton } from '../../../components/modals/ConfirmButton';
import {
  useUnlinkGuardianMutation,
  type GuardianSchema,
  type StudentSchema,
} from '../../../redux/api/generated-api';
import { getFirstName } from '../../../utils/names';

interface UnlinkGuardianButtonProps {
  student: StudentSchema;
  guardian: GuardianSchema;
  hasOtherStudents: boolean;
}

/** Removes the guardian from the student after a confirmation. It also works in read-only mode. */
export function UnlinkGuardianButton({
  student,
  guardian,
  hasOtherStudents,
}: UnlinkGuardianButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [unlinkGuardian] = useUnlinkGuardianMutation();
  const names = {
    name: getFirstName(guardian.name),
    student: getFirstName(student.name),
  };

  async function handleConfirm() {
    await unlinkGuardian({ id: student.id, guardianId: guardian.id }).unwrap();
    navigation.goBack();
    showToast(t('roster.unlink.done', names));
  }

  return (
    <ConfirmButton
      label={t('roster.unlink.action', names)}
      variant="dangerText"
      icon={Unlink}
      sheet={{
        icon: Unlink,
        title: t('roster.unlink.title', names),
        description: t(
          hasOtherStudents
            ? 'roster.unlink.description'
            : 'roster.unlink.lastDescription',
          names,
        ),
        confirmLabel: t('roster.unlink.confirm'),
      }}
      onConfirm={handleConfirm}
    />
  );
}
