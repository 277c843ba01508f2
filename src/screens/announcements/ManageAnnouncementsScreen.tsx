import Megaphone from 'lucide-react-native/icons/megaphone';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { useIsReadOnly } from '../../hooks/useIsReadOnly';
import type { RootScreenProps } from '../../types/navigation/root-params';
import { StackScreen } from '../common/StackScreen';
import { AnnouncementList } from './AnnouncementList';

export function ManageAnnouncementsScreen({
  navigation,
}: RootScreenProps<'ManageAnnouncements'>) {
  const { t } = useTranslation();
  const isReadOnly = useIsReadOnly();
  return (
    <StackScreen
      title={t('common.tabs.announcements')}
      isScrollable={false}
      footer={
        <Button
          icon={Plus}
          label={t('announcements.composer.newTitle')}
          isDisabled={isReadOnly}
          onPress={() => navigation.navigate('AnnouncementComposer')}
        />
      }
    >
      <AnnouncementList
        emptyState={
          <EmptyState
            icon={Megaphone}
            tone="accent"
            title={t('announcements.manage.emptyTitle')}
            description={t('announcements.manage.emptyDescription')}
          />
        }
      />
    </StackScreen>
  );
}
