import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import Languages from 'lucide-react-native/icons/languages';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PersonHeader } from '../../components/headers/PersonHeader';
import { SectionHeader } from '../../components/headers/SectionHeader';
import { Icon } from '../../components/images/Icon';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { useBiometry } from '../../hooks/useBiometry';
import { useFormats } from '../../hooks/useFormats';
import { useMembership } from '../../hooks/useMembership';
import { useGetAccountSettingsQuery } from '../../redux/api/generated-api';
import { useAppSelector } from '../../redux/hooks';
import { selectUser } from '../../redux/slices/profile-slice';
import { SignOutSheet } from '../auth/SignOutSheet';
import { StackScreen } from '../common/StackScreen';
import { BiometricsRow } from './BiometricsRow';
import { NotificationSettings } from './NotificationSettings';

export function SettingsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name } = useMembership();
  const user = useAppSelector(selectUser);
  const { formatPhone } = useFormats();
  const biometry = useBiometry();
  const { refetch } = useGetAccountSettingsQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });
  const [isSignOutSheetOpen, setIsSignOutSheetOpen] = useState(false);

  return (
    <StackScreen
      title={t('common.settings')}
      hasReadOnlyNotice={false}
      onRefresh={refetch}
    >
      <PersonHeader
        name={name}
        subtitle={user?.phone ? formatPhone(user.phone) : (user?.email ?? '')}
      />
      <ListGroup>
        <ListRow
          hasChevron
          leading={<Icon icon={LockKeyhole} size={22} />}
          title={t('settings.pin.change')}
          onPress={() => navigation.navigate('ChangePin')}
        />
        {biometry && <BiometricsRow biometry={biometry} />}
        <ListRow
          hasChevron
          leading={<Icon icon={KeyRound} size={22} />}
          title={t('settings.passkeysAndDevices')}
          onPress={() => navigation.navigate('PasskeysAndDevices')}
        />
      </ListGroup>
      <NotificationSettings />
      <SectionHeader title={t('settings.appAndAccount')} />
      <ListGroup>
        <ListRow
          hasChevron
          leading={<Icon icon={Languages} size={22} />}
          title={t('settings.display.title')}
          onPress={() => navigation.navigate('LanguageAndAppearance')}
        />
        <ListRow
          leading={<Icon icon={LogOut} size={22} />}
          title={t('auth.signOut.label')}
          onPress={() => setIsSignOutSheetOpen(true)}
        />
        <ListRow
          hasChevron
          leading={<Icon icon={Trash} size={22} color="dangerText" />}
          title={t('settings.deletion.label')}
          titleColor="dangerText"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListGroup>
      {isSignOutSheetOpen && (
        <SignOutSheet onClose={() => setIsSignOutSheetOpen(false)} />
      )}
    </StackScreen>
  );
}
