import { useIsReadOnly } from '../../hooks/useIsReadOnly';
import { useMembership } from '../../hooks/useMembership';
import { useToday } from '../../hooks/useToday';
import type { SubscriptionStatus } from '../../redux/api/generated-api';
import type { Tone } from '../../themes/colors';
import { countDaysBetween, getLocalDate } from '../../utils/dates';

const COUNTDOWN_DAY_COUNT = 7;

interface SubscriptionState {
  phase: SubscriptionStatus | 'trial_ended';
  tone: Tone;
  lastTrialDate: string;
  /** 0 on the trial's last day. */
  remainingDayCount: number;
  isTrialEndingSoon: boolean;
}

export function useSubscriptionState(): SubscriptionState {
  const { subscriptionStatus, trialEndsAt, timezone } = useMembership().center;
  const isReadOnly = useIsReadOnly();
  const lastTrialDate = getLocalDate(Date.parse(trialEndsAt) - 1, timezone);
  const remainingDayCount = countDaysBetween(useToday(), lastTrialDate);
  const phase =
    subscriptionStatus === 'trialing' && isReadOnly
      ? 'trial_ended'
      : subscriptionStatus;
  const isTrialEndingSoon =
    phase === 'trialing' && remainingDayCount <= COUNTDOWN_DAY_COUNT;
  const tone = isReadOnly || isTrialEndingSoon ? 'warning' : 'primary';
  return { phase, tone, lastTrialDate, remainingDayCount, isTrialEndingSoon };
}
