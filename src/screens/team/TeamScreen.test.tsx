import { screen } from '@testing-library/react-native';
import { pressText } from '../../../test/actions';
import { createErrorResponse, mockApi } from '../../../test/fake-api';
import { createProfile } from '../../../test/profiles';
import { renderScreen } from '../../../test/render';
import {
  createCertification,
  createCoverRequest,
  createShift,
  TEAMMATE,
} from '../../../test/team';
import { TeamScreen } from './TeamScreen';

const EMPTY_LIST = { items: [] };

async function renderTeam(routes = {}, profile = createProfile('tutor')) {
  mockApi({
    'GET /me/shifts': EMPTY_LIST,
    'GET /cover-requests': { items: [createCoverRequest()] },
    'GET /time-off': EMPTY_LIST,
    'GET /certifications': EMPTY_LIST,
    'GET /team-posts': EMPTY_LIST,
    ...routes,
  });
  await renderScreen(TeamScreen, { profile });
  await screen.findByText('My shifts');
}

it.each([
  ['2027-01-25', 'expiring', 'Your CPR certificate expires in 12 days.'],
  ['2027-01-13', 'expiring', 'Your CPR certificate expires today.'],
  ['2027-01-12', 'expired', 'Your CPR certificate has expired.'],
] as const)(
  'warns about an expiry on %s',
  async (expiresOn, status, expectedText) => {
    await renderTeam({
      'GET /certifications': {
        items: [createCertification({ expiresOn, status })],
      },
    });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

it('counts a teammate’s expiring certification for an admin', async () => {
  await renderTeam(
    { 'GET /certifications': { items: [createCertification(TEAMMATE)] } },
    createProfile('admin'),
  );

  expect(await screen.findByText('1 to renew')).toBeOnTheScreen();
});

it('marks the shift that is in progress', async () => {
  const shift = createShift({
    start: '2027-01-13T20:00:00Z',
    end: '2027-01-13T23:00:00Z',
  });

  await renderTeam({ 'GET /me/shifts': { items: [shift] } });

  expect(screen.getByText('On now')).toBeOnTheScreen();
});

it('tells a late taker that the cover is already taken', async () => {
  await renderTeam({
    'POST /cover-requests/cover-1/take': createErrorResponse(
      409,
      'already_taken',
    ),
  });

  await pressText(/^Take/);

  expect(await screen.findByText('Already taken')).toBeOnTheScreen();
});

it('disables Take, with the reason, for an overlapping cover', async () => {
  await renderTeam({
    'GET /cover-requests': {
      items: [createCoverRequest({ callerConflict: 'shift_overlap' })],
    },
  });

  expect(screen.getByLabelText(/^Take/)).toBeDisabled();
  expect(screen.getByText('Overlaps another shift')).toBeOnTheScreen();
});

it('disables Take after the subscription has expired', async () => {
  await renderTeam(
    {},
    createProfile('tutor', { subscriptionStatus: 'canceled' }),
  );

  expect(screen.getByLabelText(/^Take/)).toBeDisabled();
});

it('does not offer the caller’s own cover request', async () => {
  await renderTeam({
    'GET /cover-requests': {
      items: [createCoverRequest({ shift: createShift() })],
    },
  });

  expect(screen.queryByText('Take')).toBeNull();
});

it('cancels an open cover request from its shift', async () => {
  const cancelCoverRequest = jest.fn(() => createCoverRequest());
  await renderTeam({
    'GET /me/shifts': {
      items: [
        createShift({ status: 'cover_open', openCoverRequestId: 'cover-2' }),
      ],
    },
    'POST /cover-requests/cover-2/cancel': cancelCoverRequest,
  });

  await pressText(/Needs cover/);
  await pressText('Cancel cover request');

  expect(cancelCoverRequest).toHaveBeenCalledTimes(1);
});

it('hides the team schedule from a tutor', async () => {
  await renderTeam();

  expect(screen.queryByText('Team schedule')).toBeNull();
});
