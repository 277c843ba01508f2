import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useServices } from '../../../hooks/useServices';
import {
  useLazyGetInviteTextQuery,
  type GuardianSchema,
} from '../../../redux/api/generated-api';
import { hasUnsentInvite } from './invite-state';

export function ShareInviteButton({ guardian }: { guardian: GuardianSchema }) {
  const { t } = useTranslation();
  const { share } = useServices();
  const [fetchInviteText] = useLazyGetInviteTextQuery();
  const [handlePress, isBusy] = useAsyncAction(async () => {
    const { text } = await fetchInviteText({ id: guardian.id }).unwrap();
    await share.shareText(text);
  });

  return (
    <Button
      isCompact
      label={t('roster.invite.share')}
      variant={hasUnsentInvite(guardian) ? 'primary' : 'secondary'}
      isBusy={isBusy}
      onPress={handlePress}
    />
  );
}
