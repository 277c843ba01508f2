import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useMembership } from '../../../hooks/useMembership';
import type { CoverRequestSchema } from '../../../redux/api/generated-api';
import { hasShiftEnded } from '../shifts/shift-weeks';

/** Returns the requests for other people's shifts that have not ended. */
export function useOfferedCovers(
  coverRequests: CoverRequestSchema[],
): CoverRequestSchema[] {
  const membership = useMembership();
  const now = useCurrentTime();
  return coverRequests.filter(
    ({ shift }) =>
      shift.staffId !== membership.id && !hasShiftEnded(shift, now),
  );
}
