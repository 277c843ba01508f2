import { fireEvent, screen } from '@testing-library/react-native';
import { mockApi } from '../../../test/fake-api';
import { createProfile } from '../../../test/profiles';
import { renderScreen } from '../../../test/render';
import { createScheduleRequest } from '../../../test/scheduling';
import { AppText } from '../../components/text/AppText';
import { usePendingRequestCount } from '../../hooks/usePendingRequestCount';
import { ScheduleRequestsScreen } from './ScheduleRequestsScreen';

const PENDING_ROUTE = 'GET /schedule-requests/pending';
const PENDING_LIST = {
  items: [{ request: createScheduleRequest(), availableSeatCount: 1 }],
};

function PendingCount() {
  return <AppText>{usePendingRequestCount()}</AppText>;
}

function renderRequests(routes = {}) {
  mockApi({ [PENDING_ROUTE]: PENDING_LIST, ...routes });
  return renderScreen(ScheduleRequestsScreen, {
    profile: createProfile('desk'),
  });
}

it('says so when an approval finds the slot full', async () => {
  await renderRequests({
    'POST /schedule-requests/request-1/approve': createScheduleRequest({
      status: 'declined',
      declineReason: 'slot_full',
    }),
  });

  fireEvent.press(await screen.findByLabelText('Approve for Maya Okafor'));

  expect(
    await screen.findByText(
      'That time filled up, so the request was declined.',
    ),
  ).toBeOnTheScreen();
});

it('sends the note with a decline', async () => {
  const declineRequest = jest.fn(() =>
    createScheduleRequest({ status: 'declined' }),
  );
  await renderRequests({
    'POST /schedule-requests/request-1/decline': declineRequest,
  });
  fireEvent.press(await screen.findByLabelText('Decline for Maya Okafor'));

  fireEvent.changeText(
    screen.getByLabelText(/Note to the family/),
    'Try Friday.',
  );
  fireEvent.press(screen.getByLabelText('Decline request'));

  await screen.findByText('Request declined');
  expect(declineRequest).toHaveBeenCalledWith({ note: 'Try Friday.' });
});

it('counts the pending requests for the desk', async () => {
  mockApi({ [PENDING_ROUTE]: PENDING_LIST });

  await renderScreen(PendingCount, { profile: createProfile('desk') });

  expect(await screen.findByText('1')).toBeOnTheScreen();
});

it('does not fetch the pending requests for a tutor', async () => {
  const requests = mockApi({ [PENDING_ROUTE]: PENDING_LIST });

  await renderScreen(PendingCount, { profile: createProfile('tutor') });

  expect(requests.map(request => request.route)).not.toContain(PENDING_ROUTE);
});
