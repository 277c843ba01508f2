import Inbox from 'lucide-react-native/icons/inbox';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryBoundary } from '../../components/feedback/QueryBoundary';
import { Card } from '../../components/layout/Card';
import { PagedList } from '../../components/lists/PagedList';
import { useListScheduleRequestPagesInfiniteQuery } from '../../redux/api/scheduling-api';
import { RequestCardsSkeleton } from './RequestCardsSkeleton';
import { RequestDetails } from './RequestDetails';

export function AnsweredRequestList() {
  const { t } = useTranslation();
  const requestsQuery = useListScheduleRequestPagesInfiniteQuery({
    excludePending: true,
  });
  return (
    <QueryBoundary
      isPadded
      query={requestsQuery}
      skeleton={<RequestCardsSkeleton />}
    >
      {() => (
        <PagedList
          query={requestsQuery}
          separator="gap"
          keyExtractor={request => request.id}
          renderItem={({ item: request }) => (
            <Card>
              <RequestDetails request={request} />
            </Card>
          )}
          ListEmptyComponent={
            <EmptyState
              icon={Inbox}
              title={t('schedule.requests.noAnsweredTitle')}
              description={t('schedule.requests.noAnsweredDescription')}
            />
          }
        />
      )}
    </QueryBoundary>
  );
}
