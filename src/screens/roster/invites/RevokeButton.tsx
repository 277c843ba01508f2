import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { showToast } from '../../../components/feedback/toast';
import { ConfirmSheet } from '../../../components/modals/ConfirmSheet';
import type { GuardianSchema } from '../../../redux/api/generated-api';
import { useRevokeGuardianInviteMutation } from '../../../redux/api/roster-api';
import { getFirstName } from '../../../utils/names';

/** Revokes the guardian's access after a confirmation. It also works in read-only mode. */
export function RevokeButton({ guardian }: { guardian: GuardianSchema }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const [revokeInvite] = useRevokeGuardianInviteMutation();
  const name = getFirstName(guardian.name);

  async function handleConfirm() {
    await revokeInvite({ id: guardian.id }).unwrap();
    showToast(t('roster.revoke.done', { name }));
  }

  return (
    <>
      <Button
        isCompact
        label={t('roster.revoke.action')}
        accessibilityLabel={t('roster.revoke.actionFor', {
          name: guardian.name,
        })}
        variant="danger"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          icon={UserX}
          title={t('roster.revoke.title', { name: guardian.name })}
          description={t('roster.revoke.description', { name })}
          confirmLabel={t('roster.revoke.confirm')}
          onConfirm={handleConfirm}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
