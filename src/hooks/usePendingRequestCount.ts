import { useListPendingScheduleRequestsQuery } from '../redux/api/generated-api';
import { hasDeskAccess } from '../redux/roles';
import { useMembership } from './useMembership';

/** Returns how many schedule requests await an answer, or 0 for a role that cannot answer. */
export function usePendingRequestCount(): number {
  const { role } = useMembership();
  const { currentData } = useListPendingScheduleRequestsQuery(undefined, {
    skip: !hasDeskAccess(role),
  });
  return currentData?.items.length ?? 0;
}
