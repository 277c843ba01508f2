import MailPlus from 'lucide-react-native/icons/mail-plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { IconCircle } from '../../components/images/IconCircle';
import { Card } from '../../components/layout/Card';
import { AppText } from '../../components/text/AppText';
import { Caption } from '../../components/text/Caption';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import {
  useAcceptInviteMutation,
  type MembershipSummarySchema,
} from '../../redux/api/generated-api';
import { useAppDispatch } from '../../redux/hooks';
import { switchCenter } from '../../redux/thunks/session-thunks';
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
  const [acceptInvite] = useAcceptInviteMutation();
  const [joinCenter, isJoining] = useAsyncAction(async () => {
    await acceptInvite({ id: invite.id }).unwrap();
    await dispatch(switchCenter(invite.centerId));
  });

  return (
    <Card>
      <View style={tw`flex-row items-center gap-3`}>
        <IconCircle icon={MailPlus} />
        <View style={tw`flex-1`}>
          <AppText weight="semibold">{invite.centerName}</AppText>
          <Caption>{t(`auth.invite.description.${invite.role}`)}</Caption>
        </View>
      </View>
      <View style={tw`flex-row flex-wrap gap-2`}>
        {onDismiss && (
          <Button
            isCompact
            variant="secondary"
            label={t('auth.invite.later')}
            onPress={onDismiss}
            style={tw`grow`}
          />
        )}
        <Button
          isCompact
          label={t('auth.invite.accept')}
          accessibilityLabel={t('auth.invite.acceptFrom', {
            centerName: invite.centerName,
          })}
          isBusy={isJoining}
          onPress={joinCenter}
          style={tw`grow`}
        />
      </View>
    </Card>
  );
}
