import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { showToast } from '../../../components/feedback/toast';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useIsReadOnly } from '../../../hooks/useIsReadOnly';
import type { GuardianSchema } from '../../../redux/api/generated-api';
import { useInviteGuardianMutation } from '../../../redux/api/roster-api';
import { getFirstName } from '../../../utils/names';

/** Invite, Resend or Invite again, by the guardian's invite status. */
export function InviteButton({ guardian }: { guardian: GuardianSchema }) {
  const { t } = useTranslation();
  const isDisabled = useIsReadOnly();
  const [inviteGuardian] = useInviteGuardianMutation();

  const [handlePress, isBusy] = useAsyncAction(async () => {
    const { inviteDeliveries } = await inviteGuardian({
      id: guardian.id,
    }).unwrap();
    if (guardian.inviteStatus !== 'pending') {
      showToast(
        t('roster.invite.invited', { name: getFirstName(guardian.name) }),
      );
    } else if (inviteDeliveries.length > 0) {
      showToast(t('roster.invite.resending'));
    } else {
      showToast(t('roster.invite.noChannel'), { isError: true });
    }
  });

  const buttonProps = {
    isCompact: true,
    isBusy,
    isDisabled,
    onPress: handlePress,
  };
  switch (guardian.inviteStatus) {
    case 'pending':
      return (
        <Button
          label={t('roster.invite.resend')}
          variant="secondary"
          {...buttonProps}
        />
      );
    case 'revoked':
      return (
        <Button
          label={t('roster.invite.again')}
          variant="secondary"
          icon={Send}
          {...buttonProps}
        />
      );
    default:
      return (
        <Button
          label={t('roster.invite.action')}
          accessibilityLabel={t('roster.invite.actionFor', {
            name: guardian.name,
          })}
          icon={Send}
          {...buttonProps}
        />
      );
  }
}
