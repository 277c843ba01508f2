import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { showToast } from '../../components/feedback/toast';
import { Card } from '../../components/layout/Card';
import { AppText } from '../../components/text/AppText';
import { Caption } from '../../components/text/Caption';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormats } from '../../hooks/useFormats';
import { useIsReadOnly } from '../../hooks/useIsReadOnly';
import { useToday } from '../../hooks/useToday';
import {
  useResendStaffInviteMutation,
  type StaffMemberSchema,
} from '../../redux/api/generated-api';
import { useTheme } from '../../themes/ThemeProvider';
import { getFirstName } from '../../utils/names';
import { StaffInviteBadge } from './StaffInviteBadge';

export function StaffInviteCard({
  staffMember,
}: {
  staffMember: StaffMemberSchema;
}) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { formatDateFrom, formatTime, getLocalDate } = useFormats();
  const today = useToday();
  const isReadOnly = useIsReadOnly();
  const [resendInvite] = useResendStaffInviteMutation();
  const { id, latestInvite } = staffMember;
  const name = getFirstName(staffMember.name);

  const [handleResend, isResending] = useAsyncAction(async () => {
    await resendInvite({ id }).unwrap();
    showToast(t('staff.invite.created', { name }));
  });

  return (
    <Card>
      <View style={tw`flex-row flex-wrap items-center justify-between gap-2`}>
        <StaffInviteBadge staffMember={staffMember} />
        {latestInvite && (
          <Caption>
            {`${formatDateFrom(getLocalDate(latestInvite.sentAt), today)}, ${formatTime(latestInvite.sentAt)}`}
          </Caption>
        )}
      </View>
      <AppText>
        {t(
          `staff.invite.delivery.${latestInvite?.deliveryStatus ?? 'unknown'}`,
          { name },
        )}
      </AppText>
      <Button
        isCompact
        variant="secondary"
        icon={Send}
        label={t('staff.invite.resend')}
        isBusy={isResending}
        isDisabled={isReadOnly}
        onPress={handleResend}
      />
    </Card>
  );
}
