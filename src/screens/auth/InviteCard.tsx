import MailPlus from 'lucide-react-native/icons/mail-plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { IconButton } from '../../components/buttons/IconButton';
import { showToast } from '../../components/feedback/toast';
import { IconCircle } from '../../components/images/IconCircle';
import { Card } from '../../components/layout/Card';
import { AppText } from '../../components/text/AppText';
import { Caption } from '../../components/text/Caption';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDeclineInviteMutation } from '../../redux/api/account-api';
import type { MembershipSummarySchema } from '../../redux/api/generated-api';
import { useAppDispatch } from '../../redux/hooks';
import { joinCenter } from '../../redux/thunks/session-thunks';
import { useTheme } from '../../themes/ThemeProvider';

interface InviteCardProps {
  invite: MembershipSummarySchema;
  onDismiss?: () => void;
}

/** A pending invite. Accepting it opens that center. */
export function InviteCard({ invite, onDismiss }: InviteCardProps) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const dispatch = useAppDispatch();
  const { id, centerName, role } = invite;
  const [declineInvite] = useDeclineInviteMutation();
  const [isConfirmingDecline, setIsConfirmingDecline] = useState(false);
  const [handleAccept, isAccepting] = useAsyncAction(() =>
    dispatch(joinCenter(invite)),
  );
  const [handleDecline, isDeclining] = useAsyncAction(async () => {
    await declineInvite({ id }).unwrap();
    showToast(t('auth.invite.declined'));
  });

  return (
    <Card>
      <View style={tw`flex-row items-center gap-3`}>
        <IconCircle icon={MailPlus} />
        <View style={tw`flex-1`}>
          <AppText weight="semibold">{centerName}</AppText>
          <Caption>{t(`auth.invite.description.${role}`)}</Caption>
        </View>
        {onDismiss && (
          <View style={tw`-m-2.5 self-start`}>
            <IconButton
              icon={X}
              label={t('auth.invite.later')}
              onPress={onDismiss}
            />
          </View>
        )}
      </View>
      {isConfirmingDecline ? (
        <>
          <Caption role="alert" color="text">
            {t('auth.invite.declineWarning')}
          </Caption>
          <View style={tw`flex-row flex-wrap gap-2`}>
            <Button
              isCompact
              variant="secondary"
              label={t('common.cancel')}
              onPress={() => setIsConfirmingDecline(false)}
              style={tw`grow`}
            />
            <Button
              isCompact
              variant="destructive"
              label={t('auth.invite.confirmDecline')}
              isBusy={isDeclining}
              onPress={handleDecline}
              style={tw`grow`}
            />
          </View>
        </>
      ) : (
        <View style={tw`flex-row flex-wrap gap-2`}>
          <Button
            isCompact
            variant="secondary"
            label={t('auth.invite.decline')}
            accessibilityLabel={t('auth.invite.declineFrom', { centerName })}
            isDisabled={isAccepting}
            onPress={() => setIsConfirmingDecline(true)}
            style={tw`grow`}
          />
          <Button
            isCompact
            label={t('auth.invite.accept')}
            accessibilityLabel={t('auth.invite.acceptFrom', { centerName })}
            isBusy={isAccepting}
            onPress={handleAccept}
            style={tw`grow`}
          />
        </View>
      )}
    </Card>
  );
}
