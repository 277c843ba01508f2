import { useTranslation } from 'react-i18next';
import { QueryBoundary } from '../../../components/feedback/QueryBoundary';
import { useMembership } from '../../../hooks/useMembership';
import { useListAvailabilityQuery } from '../../../redux/api/team-api';
import { StackScreen } from '../../common/StackScreen';
import { AvailabilityEditor } from './AvailabilityEditor';
import { AvailabilitySkeleton } from './AvailabilitySkeleton';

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
        skeleton={<AvailabilitySkeleton />}
      >
        {() => null}
      </QueryBoundary>
    </StackScreen>
  );
}
