import ConciergeBell from 'lucide-react-native/icons/concierge-bell';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { Card } from '../../components/layout/Card';
import { AppText } from '../../components/text/AppText';
import { Caption } from '../../components/text/Caption';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { useListMembershipsQuery } from '../../redux/api/generated-api';
import { useAppSelector } from '../../redux/hooks';
import { selectUserIdentifier } from '../../redux/slices/profile-slice';
import { useTheme } from '../../themes/ThemeProvider';
import type { RootScreenProps } from '../../types/navigation/root-params';
import { DeleteAccountSheet } from '../settings/DeleteAccountSheet';
import { InviteCard } from './InviteCard';
import { NoticeScreen } from './NoticeScreen';
import { OrphanedMessagesBanner } from './OrphanedMessagesBanner';
import { SignOutButton } from './SignOutButton';

export function NoCenterScreen({ navigation }: RootScreenProps<'NoCenter'>) {
  const { t } = useTranslation();
  const invites = useListMembershipsQuery().data?.items ?? [];
  const isInvited = invites.length > 0;

  return (
    <NoticeScreen
      icon={ConciergeBell}
      title={t(
        isInvited ? 'auth.noCenter.invitedTitle' : 'auth.noCenter.title',
      )}
      description={t(
        isInvited
          ? 'auth.noCenter.invitedDescription'
          : 'auth.noCenter.description',
      )}
      footer={
        <>
          <Button
            variant={isInvited ? 'secondary' : 'primary'}
            label={t('auth.noCenter.create')}
            onPress={() => navigation.navigate('CreateCenter')}
          />
          <AccountActions />
        </>
      }
    >
      <OrphanedMessagesBanner />
      {isInvited ? (
        invites.map(invite => <InviteCard key={invite.id} invite={invite} />)
      ) : (
        <InviteRequestCard />
      )}
    </NoticeScreen>
  );
}

function InviteRequestCard() {
  const { t } = useTranslation();
  const { share } = useServices();
  const email = useAppSelector(selectUserIdentifier);
  const [shareRequest] = useAsyncAction(() =>
    share.shareText(t('auth.noCenter.requestText', { email })),
  );
  return (
    <Card variant="filled">
      <View>
        <AppText weight="semibold">{t('auth.noCenter.joinTitle')}</AppText>
        <Caption>{t('auth.noCenter.joinDescription', { email })}</Caption>
      </View>
      <Button
        isCompact
        variant="secondary"
        icon={Share}
        label={t('auth.noCenter.askAdmin')}
        onPress={shareRequest}
      />
    </Card>
  );
}

/** Settings needs a membership, so these two actions are offered here. */
function AccountActions() {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);
  return (
    <View style={tw`flex-row flex-wrap justify-center`}>
      <SignOutButton />
      <Button
        isCompact
        variant="dangerText"
        label={t('settings.deletion.label')}
        onPress={() => setIsDeleteSheetOpen(true)}
      />
      {isDeleteSheetOpen && (
        <DeleteAccountSheet onClose={() => setIsDeleteSheetOpen(false)} />
      )}
    </View>
  );
}
