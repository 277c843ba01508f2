import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { Banner } from '../../components/feedback/Banner';
import { SectionHeader } from '../../components/headers/SectionHeader';
import { ListGroup } from '../../components/lists/ListGroup';
import { useListScheduleRequestPagesInfiniteQuery } from '../../redux/api/scheduling-api';
import { FamilyRequestRow } from './FamilyRequestRow';

const PAGE_SIZE = 10;

export function useFamilyRequestsQuery() {
  return useListScheduleRequestPagesInfiniteQuery({ limit: PAGE_SIZE });
}

export function FamilyRequests() {
  const { t } = useTranslation();
  const requestsQuery = useFamilyRequestsQuery();
  const requests = requestsQuery.currentData?.pages.flatMap(page => page.items);

  if (!requests && requestsQuery.isError) {
    return (
      <Banner
        tone="neutral"
        icon={CircleAlert}
        message={t('schedule.family.requestsFailed')}
        action={{ label: t('common.retry'), onPress: requestsQuery.refetch }}
      />
    );
  }
  if (!requests?.length) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('schedule.family.requests')} />
      <ListGroup>
        {requests.map(request => (
          <FamilyRequestRow key={request.id} request={request} />
        ))}
      </ListGroup>
      {requestsQuery.hasNextPage && (
        <Button
          variant="text"
          label={t('common.showMore')}
          isBusy={requestsQuery.isFetchingNextPage}
          onPress={requestsQuery.fetchNextPage}
        />
      )}
    </>
  );
}
