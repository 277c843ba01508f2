import { useEffect } from 'react';
import { QueryBoundary } from '../../components/feedback/QueryBoundary';
import { useMembership } from '../../hooks/useMembership';
import { useListAnnouncementPagesInfiniteQuery } from '../../redux/api/announcements-api';
import {
  useGetAnnouncementQuery,
  useMarkAnnouncementReadMutation,
} from '../../redux/api/generated-api';
import type { RootScreenProps } from '../../types/navigation/root-params';
import { StackScreen } from '../common/StackScreen';
import { AnnouncementActions } from './AnnouncementActions';
import { AnnouncementArticle } from './AnnouncementArticle';
import { AnnouncementSkeleton } from './AnnouncementSkeleton';

export function AnnouncementDetailScreen({
  route,
}: RootScreenProps<'AnnouncementDetail'>) {
  const { announcementId } = route.params;
  const { role } = useMembership();
  const [markAnnouncementRead] = useMarkAnnouncementReadMutation();
  const query = useGetAnnouncementQuery({ id: announcementId });
  // The list's copy opens at once, and offline too.
  const listedAnnouncement = useListAnnouncementPagesInfiniteQuery()
    .currentData?.pages.flatMap(page => page.items)
    .find(({ id }) => id === announcementId);
  const currentData = query.currentData ?? listedAnnouncement;
  const isUnread = query.currentData?.isUnread;

  useEffect(() => {
    if (isUnread) {
      markAnnouncementRead({ id: announcementId });
    }
  }, [announcementId, isUnread, markAnnouncementRead]);

  return (
    <StackScreen
      onRefresh={query.refetch}
      footer={
        role === 'admin' &&
        currentData && <AnnouncementActions announcementId={announcementId} />
      }
    >
      <QueryBoundary
        query={{ ...query, currentData }}
        skeleton={<AnnouncementSkeleton />}
      >
        {announcement => <AnnouncementArticle announcement={announcement} />}
      </QueryBoundary>
    </StackScreen>
  );
}
