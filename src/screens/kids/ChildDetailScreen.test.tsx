import { screen } from '@testing-library/react-native';
import { mockApi, throwNetworkError } from '../../../test/fake-api';
import {
  buildLocalInstant,
  createAttendance,
  createDaysResponse,
  createStudentDay,
  MAYA,
} from '../../../test/kids';
import { createProfile } from '../../../test/profiles';
import { renderScreen } from '../../../test/render';
import { ChildDetailScreen } from './ChildDetailScreen';

const HISTORY_ROUTE = 'GET /students/maya/attendance';
const MONDAY_SLOT = {
  id: 'slot-1',
  weekday: 1,
  startTime: '16:00',
  endTime: '17:00',
  capacity: 4,
  subject: 'Math',
};

function createPastVisit(date: string, note: string) {
  return createAttendance({
    date,
    note,
    status: 'picked_up',
    pickupMethod: 'automatic',
    checkInAt: buildLocalInstant('15:58', date),
  });
}

function renderChildDetail(routes = {}) {
  mockApi({
    'GET /students': { items: [{ ...MAYA, slots: [MONDAY_SLOT] }] },
    'GET /attendance/days': createDaysResponse([
      createStudentDay([
        createAttendance({ status: 'ready', note: 'Great reading' }),
      ]),
    ]),
    [HISTORY_ROUTE]: { items: [], nextCursor: null },
    ...routes,
  });
  return renderScreen(ChildDetailScreen, {
    profile: createProfile('guardian'),
    params: { studentId: MAYA.id },
  });
}

it('lists the weekly slots', async () => {
  await renderChildDetail();

  expect(await screen.findByText('Mondays')).toBeOnTheScreen();
});

it('loads the next page of past visits at the end of the list', async () => {
  const getHistoryPage = jest
    .fn()
    .mockReturnValueOnce({
      items: [createPastVisit('2027-01-11', 'Times tables')],
      nextCursor: 'cursor-1',
    })
    .mockReturnValue({
      items: [createPastVisit('2027-01-04', 'Started fractions')],
      nextCursor: null,
    });

  await renderChildDetail({ [HISTORY_ROUTE]: getHistoryPage });

  expect(await screen.findByText('Started fractions')).toBeOnTheScreen();
});

it('marks a past visit whose pickup was not confirmed', async () => {
  await renderChildDetail({
    [HISTORY_ROUTE]: {
      items: [createPastVisit('2027-01-11', 'Times tables')],
      nextCursor: null,
    },
  });

  expect(await screen.findByText('Pickup not confirmed')).toBeOnTheScreen();
});

it('lists an absence that the family reported', async () => {
  const absence = createAttendance({
    date: '2027-01-11',
    status: 'absent',
    slot: null,
    isAbsenceReported: true,
  });

  await renderChildDetail({
    [HISTORY_ROUTE]: { items: [absence], nextCursor: null },
  });

  expect(
    await screen.findByText('Your family reported this absence.'),
  ).toBeOnTheScreen();
});

it("keeps today's note when the history cannot be loaded", async () => {
  await renderChildDetail({ [HISTORY_ROUTE]: throwNetworkError });

  expect(
    await screen.findByRole('button', { name: 'Try again' }),
  ).toBeOnTheScreen();
  expect(screen.getByText('Great reading')).toBeOnTheScreen();
});

it('shows nothing about a student who is no longer linked', async () => {
  await renderChildDetail({ 'GET /students': { items: [] } });

  expect(screen.getByText('Not on your list')).toBeOnTheScreen();
  expect(screen.queryByText('Great reading')).not.toBeOnTheScreen();
});
