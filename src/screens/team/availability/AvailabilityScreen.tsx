import { useTranslation } from 'react-i18next';
import { ListSkeleton } from '../../../components/feedback/ListSkeleton';
import { QueryBoundary } from '../../../components/feedback/QueryBoundary';
import { useMembership } from '../../../hooks/useMembership';
import { useListAvailabilityQuery } from '../../../redux/api/team-api';
import { WEEKDAYS } from '../../../utils/dates';
import { StackScreen } from '../../shared/StackScreen';
import { AvailabilityEditor } from './AvailabilityEditor';

export function AvailabilityScreen() {
  const { t } = useTranslation();
  const membership = useMembership();
  const availabilityQuery = useListAvailabilityQuery();
  const ownRanges = availabilityQuery.currentData?.items
    .filter(range => range.staffId === membership.id)
    .map(({ weekday, start, end }) => ({ weekday, start, end }));

  if (ownRanges) {
    return <AvailabilityEditor initialRanges={ownRanges} />;
  }
  return (
    <StackScreen title={t('team.availability.title')}>
      <QueryBoundary
        query={availabilityQuery}
        skeleton={<ListSkeleton isGrouped rowCount={WEEKDAYS.length} />}
      >
        {() => null}
      </QueryBoundary>
    </StackScreen>
  );
}
