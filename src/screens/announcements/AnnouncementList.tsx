import type { ReactElement } from 'react';
import { QueryBoundary } from '../../components/feedback/QueryBoundary';
import { PagedList } from '../../components/lists/PagedList';
import { useToday } from '../../hooks/useToday';
import { useListAnnouncementPagesInfiniteQuery } from '../../redux/api/announcements-api';
import { AnnouncementCard } from './AnnouncementCard';
import { AnnouncementSkeleton } from './AnnouncementSkeleton';

export function AnnouncementList({ emptyState }: { emptyState: ReactElement }) {
  const today = useToday();
  const query = useListAnnouncementPagesInfiniteQuery();
  return (
    <QueryBoundary
      isPadded
      query={query}
      skeleton={<AnnouncementSkeleton cardCount={3} />}
    >
      {() => (
        <PagedList
          query={query}
          separator="gap"
          keyExtractor={announcement => announcement.id}
          renderItem={({ item }) => (
            <AnnouncementCard announcement={item} today={today} />
          )}
          ListEmptyComponent={emptyState}
        />
      )}
    </QueryBoundary>
  );
}
