import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryBoundary } from '../../components/feedback/QueryBoundary';
import { ChipSelect } from '../../components/inputs/ChipSelect';
import {
  useListPendingScheduleRequestsQuery,
  type PendingScheduleRequestListSchema,
} from '../../redux/api/generated-api';
import { StackScreen } from '../common/StackScreen';
import { AnsweredRequestList } from './AnsweredRequestList';
import { PendingRequestCard } from './PendingRequestCard';
import { RequestCardsSkeleton } from './RequestCardsSkeleton';

export function ScheduleRequestsScreen() {
  const { t } = useTranslation();
  const pendingQuery = useListPendingScheduleRequestsQuery();
  const [filter, setFilter] = useState<'pending' | 'answered'>('pending');
  const pendingCount = pendingQuery.currentData?.items.length;
  const pendingLabel = t('schedule.requests.pending');

  function renderPendingRequests({ items }: PendingScheduleRequestListSchema) {
    if (items.length === 0) {
      return (
        <EmptyState
          icon={ArrowLeftRight}
          title={t('schedule.requests.noPendingTitle')}
          description={t('schedule.requests.noPendingDescription')}
        />
      );
    }
    return items.map(item => (
      <PendingRequestCard key={item.request.id} {...item} />
    ));
  }

  return (
    <StackScreen
      title={t('schedule.requests.title')}
      isScrollable={filter === 'pending'}
      pinnedContent={
        <ChipSelect
          options={[
            {
              value: 'pending',
              label: pendingCount
                ? `${pendingLabel} ${pendingCount}`
                : pendingLabel,
            },
            { value: 'answered', label: t('schedule.requests.answered') },
          ]}
          value={filter}
          onChange={setFilter}
        />
      }
      onRefresh={pendingQuery.refetch}
    >
      {filter === 'pending' ? (
        <QueryBoundary query={pendingQuery} skeleton={<RequestCardsSkeleton />}>
          {renderPendingRequests}
        </QueryBoundary>
      ) : (
        <AnsweredRequestList />
      )}
    </StackScreen>
  );
}
