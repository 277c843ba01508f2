import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/feedback/toast';
import { ConfirmButton } from '../../../components/modals/ConfirmButton';
import type { GuardianSchema } from '../../../redux/api/generated-api';
import { useRevokeGuardianInviteMutation } from '../../../redux/api/roster-api';
import { getFirstName } from '../../../utils/names';

/** Revokes the guardian's access after a confirmation. It also works in read-only mode. */
export function RevokeButton({ guardian }: { guardian: GuardianSchema }) {
  const { t } = useTranslation();
  const [revokeInvite] = useRevokeGuardianInviteMutation();
  const name = getFirstName(guardian.name);

  async function handleConfirm() {
    await revokeInvite({ id: guardian.id }).unwrap();
    showToast(t('roster.revoke.done', { name }));
  }

  return (
    <ConfirmButton
      isCompact
      label={t('roster.revoke.action')}
      accessibilityLabel={t('roster.revoke.actionFor', {
        name: guardian.name,
      })}
      variant="danger"
      sheet={{
        icon: UserX,
        title: t('roster.revoke.title', { name: guardian.name }),
        description: t('roster.revoke.description', { name }),
        confirmLabel: t('roster.revoke.confirm'),
      }}
      onConfirm={handleConfirm}
    />
  );
}
