import { createGuardian } from '../../../../test/roster';
import { getDeliveryOutcome } from './invite-state';

it.each([
  [{ email: 'sent' }, 'email'],
  [{ email: 'sent', sms: 'sent' }, 'emailAndSms'],
  [{ email: 'failed', sms: 'sent' }, 'sms'],
  [{ email: 'failed', sms: 'queued' }, 'sending'],
  [{ email: 'failed' }, 'emailFailed'],
  [{}, 'notSent'],
])('summarizes the deliveries %j as %s', (statusByChannel, expectedOutcome) => {
  const inviteDeliveries = Object.entries(statusByChannel).map(
    ([channel, status]) => ({ channel, status }),
  );

  expect(getDeliveryOutcome(createGuardian({ inviteDeliveries }))).toBe(
    expectedOutcome,
  );
});

it('reports no channel for a guardian without an email or a delivery', () => {
  expect(getDeliveryOutcome(createGuardian({ email: null }))).toBe('noChannel');
});
