import type {
  GuardianSchema,
  InviteStatus,
} from '../../../redux/api/generated-api';

export type InviteState = InviteStatus | 'notInvited';

export const DELIVERY_OUTCOMES = [
  'email',
  'sms',
  'emailAndSms',
  'sending',
  'emailFailed',
  'smsFailed',
  'notSent',
  'noChannel',
] as const;

type DeliveryOutcome = (typeof DELIVERY_OUTCOMES)[number];

const UNSENT_OUTCOMES: DeliveryOutcome[] = [
  'emailFailed',
  'smsFailed',
  'notSent',
  'noChannel',
];

export function getInviteState(guardian: GuardianSchema): InviteState {
  return guardian.inviteStatus ?? 'notInvited';
}

export function canSignIn({ inviteStatus }: GuardianSchema): boolean {
  return inviteStatus === 'pending' || inviteStatus === 'accepted';
}

/** Summarizes how guardian's latest invite went out. One sent channel counts as sent. */
export function getDeliveryOutcome({
  email,
  inviteDeliveries,
}: GuardianSchema): DeliveryOutcome {
  const [firstSent, secondSent] = inviteDeliveries.filter(
    ({ status }) => status === 'sent',
  );
  if (firstSent) {
    return secondSent ? 'emailAndSms' : firstSent.channel;
  }
  if (inviteDeliveries.some(({ status }) => status === 'queued')) {
    return 'sending';
  }
  if (inviteDeliveries.length > 0) {
    return email ? 'emailFailed' : 'smsFailed';
  }
  return email ? 'notSent' : 'noChannel';
}

export function hasUnsentInvite(guardian: GuardianSchema): boolean {
  return (
    guardian.inviteStatus === 'pending' &&
    UNSENT_OUTCOMES.includes(getDeliveryOutcome(guardian))
  );
}
