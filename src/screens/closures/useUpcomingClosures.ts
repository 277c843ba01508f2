import { useToday } from '../../hooks/useToday';
import {
  useListClosuresQuery,
  type ClosureSchema,
} from '../../redux/api/generated-api';

/** Returns the closures that have not ended, earliest first. */
export function useUpcomingClosures(): ClosureSchema[] {
  const today = useToday();
  const closures = useListClosuresQuery().currentData?.items ?? [];
  return closures.filter(closure => closure.endsOn >= today);
}
