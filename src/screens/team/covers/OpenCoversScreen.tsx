import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { ListSkeleton } from '../../../components/feedback/ListSkeleton';
import { QueryBoundary } from '../../../components/feedback/QueryBoundary';
import { AppList } from '../../../components/lists/AppList';
import { useListOpenCoverRequestsQuery } from '../../../redux/api/team-api';
import { StackScreen } from '../../common/StackScreen';
import { CoverCard } from './CoverCard';
import { useOfferedCovers } from './useOfferedCovers';

export function OpenCoversScreen() {
  const { t } = useTranslation();
  const coversQuery = useListOpenCoverRequestsQuery();
  const offeredCovers = useOfferedCovers(coversQuery.currentData?.items ?? []);
  return (
    <StackScreen title={t('team.covers.title')} isScrollable={false}>
      <QueryBoundary
        isPadded
        query={coversQuery}
        skeleton={<ListSkeleton isGrouped />}
      >
        {() => (
          <AppList
            separator="gap"
            data={offeredCovers}
            keyExtractor={coverRequest => coverRequest.id}
            // The key keeps a card's busy state from being recycled into another request.
            renderItem={({ item }) => (
              <CoverCard key={item.id} coverRequest={item} />
            )}
            onRefresh={coversQuery.refetch}
            ListEmptyComponent={
              <EmptyState
                icon={ArrowLeftRight}
                title={t('team.covers.emptyTitle')}
                description={t('team.covers.emptyDescription')}
              />
            }
          />
        )}
      </QueryBoundary>
    </StackScreen>
  );
}
