import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import type { BannerProps } from '../../components/feedback/Banner';
import { useAppSelector } from '../../redux/hooks';
import { selectIsOnline } from '../../redux/slices/connection-slice';
import {
  selectHasUnreadableEvents,
  selectIsSyncFailing,
  selectQueuedEventCount,
  selectRejectedEvents,
} from '../../redux/slices/event-queue-slice';

/** The banner for an outage, a failing sync or unsaved events. Undefined while sync is healthy. */
export function useSyncBanner(): BannerProps | undefined {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useAppSelector(selectIsOnline);
  const isSyncFailing = useAppSelector(selectIsSyncFailing);
  const queuedCount = useAppSelector(selectQueuedEventCount);
  const rejectedCount = useAppSelector(selectRejectedEvents).length;
  const hasUnreadableEvents = useAppSelector(selectHasUnreadableEvents);
  const action = {
    label: t('desk.view'),
    accessibilityLabel: t('desk.sync.viewQueue'),
    onPress: () => navigation.navigate('EventQueue'),
  };

  if (!isOnline && queuedCount > 0) {
    return {
      tone: 'warning',
      icon: CloudOff,
      title: t('desk.sync.offlineQueued', { count: queuedCount }),
      message: t('desk.sync.willSync', { count: queuedCount }),
      action,
    };
  }
  if (isSyncFailing) {
    return {
      tone: 'warning',
      icon: CloudUpload,
      title: t('desk.sync.queued', { count: queuedCount }),
      message: t('desk.sync.retrying'),
      action,
    };
  }
  if (rejectedCount > 0 || hasUnreadableEvents) {
    return {
      tone: 'danger',
      icon: CircleAlert,
      title: hasUnreadableEvents
        ? t('desk.sync.unreadable')
        : t('desk.sync.rejected', { count: rejectedCount }),
      action,
    };
  }
  if (!isOnline) {
    return {
      tone: 'warning',
      icon: CloudOff,
      title: t('desk.sync.offline'),
      message: t('desk.sync.stillWorks'),
    };
  }
  return undefined;
}
