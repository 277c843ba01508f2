import { getLocalDate } from '../utils/dates';
import { useClockValue } from './useClockValue';
import { useMembership } from './useMembership';

/** Returns the center's current date as YYYY-MM-DD. */
export function useToday(): string {
  const { center } = useMembership();
  return useClockValue(now => getLocalDate(now, center.timezone));
}
