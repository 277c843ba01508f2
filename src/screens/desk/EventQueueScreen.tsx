import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { Banner } from '../../components/feedback/Banner';
import { EmptyState } from '../../components/feedback/EmptyState';
import { AppList } from '../../components/lists/AppList';
import { syncRequested } from '../../redux/desk/event-sync';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import {
  selectIsNetworkConnected,
  selectIsOnline,
} from '../../redux/slices/connection-slice';
import { selectEventQueue } from '../../redux/slices/event-queue-slice';
import { StackScreen } from '../common/StackScreen';
import { QueuedEventCard } from './QueuedEventCard';
import { UnreadableEventsCard } from './UnreadableEventsCard';

export function EventQueueScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const isNetworkConnected = useAppSelector(selectIsNetworkConnected);
  const { pendingEvents, rejectedEvents, hasUnreadableEvents } =
    useAppSelector(selectEventQueue);
  const requestSync = () => dispatch(syncRequested());

  return (
    <StackScreen
      title={t('desk.queue.title')}
      isScrollable={false}
      hasOfflineNotice={false}
      pinnedContent={
        !isOnline && (
          <Banner
            tone="warning"
            icon={CloudOff}
            title={t('common.offline.title')}
            message={t('desk.queue.offlineMessage')}
          />
        )
      }
      footer={
        pendingEvents.length > 0 && (
          <Button
            icon={RotateCw}
            label={t('desk.queue.syncNow')}
            isDisabled={!isNetworkConnected}
            onPress={requestSync}
          />
        )
      }
    >
      <AppList
        separator="gap"
        data={[...rejectedEvents, ...pendingEvents]}
        keyExtractor={event => event.body.clientEventId}
        renderItem={({ item }) => <QueuedEventCard event={item} />}
        onRefresh={requestSync}
        ListHeaderComponent={
          hasUnreadableEvents ? <UnreadableEventsCard /> : null
        }
        ListEmptyComponent={
          hasUnreadableEvents ? null : (
            <EmptyState
              icon={CloudCheck}
              title={t('desk.queue.empty.title')}
              description={t('desk.queue.empty.description')}
            />
          )
        }
      />
    </StackScreen>
  );
}
