import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { ButtonRow } from '../../../components/buttons/ButtonRow';
import { Avatar } from '../../../components/images/Avatar';
import { Card } from '../../../components/layout/Card';
import { ListRow } from '../../../components/lists/ListRow';
import { Caption } from '../../../components/text/Caption';
import { useFormats } from '../../../hooks/useFormats';
import { usePhoneCall } from '../../../hooks/usePhoneCall';
import type { GuardianSchema } from '../../../redux/api/generated-api';
import { useTheme } from '../../../themes/ThemeProvider';
import { useWindowSize } from '../../../themes/useWindowSize';
import { getFirstName } from '../../../utils/names';
import { InviteBadge } from '../invites/InviteBadge';
import { InviteButton } from '../invites/InviteButton';
import { InviteDeliveryNote } from '../invites/InviteDeliveryNote';
import { RevokeButton } from '../invites/RevokeButton';
import { ShareInviteButton } from '../invites/ShareInviteButton';
import { getDeliveryOutcome } from '../invites/invite-state';
import { useRosterAccess } from '../useRosterAccess';

interface GuardianProps {
  guardian: GuardianSchema;
}

function PendingActions({ guardian }: GuardianProps) {
  const { isAdmin } = useRosterAccess();
  return (
    <>
      <InviteDeliveryNote guardian={guardian} />
      <ButtonRow>
        <ShareInviteButton guardian={guardian} />
        {getDeliveryOutcome(guardian) !== 'noChannel' && (
          <InviteButton guardian={guardian} />
        )}
        {isAdmin && <RevokeButton guardian={guardian} />}
      </ButtonRow>
    </>
  );
}

function AcceptedActions({ guardian }: GuardianProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const callPhone = usePhoneCall();
  const { isAdmin } = useRosterAccess();
  return (
    <ButtonRow>
      <Button
        isCompact
        label={t('common.call')}
        variant="secondary"
        onPress={() => callPhone(guardian.phone)}
      />
      <Button
        isCompact
        label={t('roster.detail.message')}
        variant="secondary"
        onPress={() =>
          navigation.navigate('Thread', { guardianId: guardian.id })
        }
      />
      {isAdmin && <RevokeButton guardian={guardian} />}
    </ButtonRow>
  );
}

function RevokedActions({ guardian }: GuardianProps) {
  const { t } = useTranslation();
  const { isAdmin } = useRosterAccess();
  const note = t('roster.invite.revokedNote', {
    name: getFirstName(guardian.name),
  });
  if (!isAdmin) {
    return <Caption>{`${note} ${t('roster.invite.adminOnly')}`}</Caption>;
  }
  return (
    <>
      <Caption>{note}</Caption>
      <InviteButton guardian={guardian} />
    </>
  );
}

export function GuardianCard({
  guardian,
  studentId,
}: GuardianProps & { studentId: string }) {
  const { tw } = useTheme();
  const navigation = useNavigation();
  const { formatPhone } = useFormats();
  const { isNarrow } = useWindowSize();
  const { isAdmin } = useRosterAccess();
  const { inviteStatus } = guardian;
  const inviteButton = inviteStatus ? null : (
    <InviteButton guardian={guardian} />
  );

  function openEditor() {
    navigation.navigate('EditGuardian', { studentId, guardianId: guardian.id });
  }

  return (
    <Card role="group" aria-label={guardian.name}>
      <View style={tw`-my-2.5`}>
        <ListRow
          leading={<Avatar name={guardian.name} />}
          title={guardian.name}
          subtitle={formatPhone(guardian.phone)}
          badge={inviteStatus && <InviteBadge state={inviteStatus} />}
          action={!isNarrow && inviteButton}
          onPress={isAdmin ? openEditor : undefined}
        />
      </View>
      {isNarrow && inviteButton}
      {inviteStatus === 'pending' && <PendingActions guardian={guardian} />}
      {inviteStatus === 'accepted' && <AcceptedActions guardian={guardian} />}
      {inviteStatus === 'revoked' && <RevokedActions guardian={guardian} />}
    </Card>
  );
}
