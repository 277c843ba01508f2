import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/feedback/toast';
import { ConfirmButton } from '../../../components/modals/ConfirmButton';
import { useIsReadOnly } from '../../../hooks/useIsReadOnly';
import {
  useDeleteCertificationMutation,
  type CertificationSchema,
} from '../../../redux/api/generated-api';

interface DeleteCertificationButtonProps {
  certification: CertificationSchema;
  /** Called before the request, so that a form can drop the changes that would block leaving. */
  onDeleting: () => void;
  onDeleted: () => void;
}

export function DeleteCertificationButton({
  certification,
  onDeleting,
  onDeleted,
}: DeleteCertificationButtonProps) {
  const { t } = useTranslation();
  const isReadOnly = useIsReadOnly();
  const [deleteCertification] = useDeleteCertificationMutation();

  async function handleConfirm() {
    onDeleting();
    await deleteCertification({ id: certification.id }).unwrap();
    showToast(t('team.certifications.deleted'));
    onDeleted();
  }

  return (
    <ConfirmButton
      variant="dangerText"
      icon={Trash}
      label={t('team.certifications.delete')}
      isDisabled={isReadOnly}
      sheet={{
        icon: Trash,
        title: t('team.certifications.deleteTitle', {
          name: certification.name,
        }),
        description: t('team.certifications.deleteDescription'),
        confirmLabel: t('common.delete'),
      }}
      onConfirm={handleConfirm}
    />
  );
}
