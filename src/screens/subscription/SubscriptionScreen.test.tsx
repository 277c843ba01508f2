import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { mockApi } from '../../../test/fake-api';
import { createProfile } from '../../../test/profiles';
import { renderScreen } from '../../../test/render';
import { SubscriptionScreen } from './SubscriptionScreen';
import { TrialCountdownBanner } from './TrialCountdownBanner';

function renderForAdmin(component, center = {}) {
  mockApi({
    'GET /subscription': {
      status: center.subscriptionStatus ?? 'trialing',
      supportEmail: 'support@example.com',
    },
  });
  return renderScreen(component, { profile: createProfile('admin', center) });
}

it.each([
  [{}, '21 days left in your free trial'],
  [{ trialEndsAt: '2027-01-13T05:00:00Z' }, 'Your free trial has ended'],
  [{ subscriptionStatus: 'active' }, 'Your subscription is active'],
  [{ subscriptionStatus: 'past_due' }, 'Your payment is past due'],
  [{ subscriptionStatus: 'canceled' }, 'Your subscription was canceled'],
])('names the state of a center with %j', async (center, expectedTitle) => {
  await renderForAdmin(SubscriptionScreen, center);

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

it('opens an email to the operator where the app cannot purchase', async () => {
  Linking.openURL.mockResolvedValue(undefined);
  await renderForAdmin(SubscriptionScreen);

  fireEvent.press(
    await screen.findByRole('button', { name: 'Contact us to subscribe' }),
  );

  expect(Linking.openURL.mock.lastCall[0]).toMatch(
    /^mailto:support@example.com\?subject=/,
  );
});

it.each([
  ['2027-01-21T05:00:00Z', /ends in 7 days/],
  ['2027-01-15T05:00:00Z', /ends tomorrow/],
  ['2027-01-14T05:00:00Z', /ends tonight/],
])('counts down a trial that ends at %s', async (trialEndsAt, expectedText) => {
  await renderForAdmin(TrialCountdownBanner, { trialEndsAt });

  expect(screen.getAllByText(expectedText)).not.toHaveLength(0);
});

it('shows no countdown before the last week', async () => {
  await renderForAdmin(TrialCountdownBanner);

  expect(screen.queryByText(/trial/)).not.toBeOnTheScreen();
});
