import { useClockValue } from './useClockValue';
import { useMembership } from './useMembership';

/** Whether staff writes are disabled because the center's subscription has expired. */
export function useIsReadOnly(): boolean {
  const { role, center } = useMembership();
  const hasTrialEnded = useClockValue(
    now => now >= Date.parse(center.trialEndsAt),
  );
  if (role === 'guardian' || center.subscriptionStatus === 'active') {
    return false;
  }
  return center.subscriptionStatus !== 'trialing' || hasTrialEnded;
}
