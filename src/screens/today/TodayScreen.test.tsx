import { act, screen } from '@testing-library/react-native';
import {
  buildTime,
  CHECKED_IN,
  createDay,
  createGuardian,
  createSlot,
  createStudent,
  READY,
} from '../../../test/desk';
import { pressText, renderDeskScreen } from '../../../test/desk-screens';
import { createProfile } from '../../../test/profiles';
import { createSocketAction } from '../../redux/socket-events';
import { COLORS_BY_SCHEME } from '../../themes/colors';
import { TodayScreen } from './TodayScreen';

const MAYA = 'Maya Okafor';

async function moveClockTo(instant: string) {
  jest.setSystemTime(new Date(instant));
  await act(() => jest.advanceTimersByTimeAsync(10_000));
}

it('lists Waiting for pickup, Here and Due next, with a late student first', async () => {
  const days = [
    createDay('Due Student', { slot: createSlot('16:30', '17:30') }),
    createDay('Late Student', { slot: createSlot('15:30', '16:30') }),
    createDay('Present Student', CHECKED_IN),
    createDay('Ready Student', READY),
  ];

  await renderDeskScreen(TodayScreen, {
    days,
    students: days.map(day => createStudent(day.studentId)),
  });

  expect(
    screen.getAllByText(/ Student$/).map(element => element.props.children),
  ).toEqual([
    'Ready Student',
    'Present Student',
    'Late Student',
    'Due Student',
  ]);
});

it('flags a student as late when the clock reaches 10 minutes into the slot', async () => {
  await renderDeskScreen(TodayScreen, { days: [createDay(MAYA)] });

  await moveClockTo(buildTime('16:10'));

  expect(screen.getByText('10 min late')).toBeOnTheScreen();
});

it('says “Never checked in” once a late student’s slot has ended', async () => {
  await renderDeskScreen(TodayScreen, { days: [createDay(MAYA)] });

  await moveClockTo(buildTime('17:00'));

  expect(screen.getByText('Never checked in')).toBeOnTheScreen();
});

it('starts the next day from the cache while offline', async () => {
  const date = '2027-01-14';
  await renderDeskScreen(TodayScreen, {
    days: [createDay(MAYA, { date, slot: createSlot('15:30', '16:30', date) })],
  });

  await moveClockTo(buildTime('15:00', date));

  expect(screen.getByText('Math · 3:30')).toBeOnTheScreen();
});

it.each([
  ['Waiting 14 min', 'textSecondary', '15:46'],
  ['Waiting 16 min', 'dangerText', '15:44'],
] as const)('shows “%s” in %s', async (text, colorName, checkOutTime) => {
  await renderDeskScreen(TodayScreen, {
    days: [createDay(MAYA, { ...READY, checkOutAt: buildTime(checkOutTime) })],
  });

  expect(screen.getByText(text)).toHaveStyle({
    color: COLORS_BY_SCHEME.light[colorName],
  });
});

it.each([
  ['Not reached', { isGuardianUnreached: true }],
  ['Pickup not confirmed', { status: 'picked_up', pickupMethod: 'automatic' }],
] as const)('offers a call beside “%s”', async (text, visitFields) => {
  await renderDeskScreen(TodayScreen, {
    days: [createDay(MAYA, { ...READY, ...visitFields })],
  });

  expect(screen.getByText(text)).toBeOnTheScreen();
  expect(screen.getByLabelText('Call Dana Okafor')).toBeOnTheScreen();
});

it('shows an absence that the family reported', async () => {
  await renderDeskScreen(TodayScreen, {
    days: [createDay(MAYA, { status: 'absent', isAbsenceReported: true })],
  });

  expect(screen.getByText(/reported by family/)).toBeOnTheScreen();
});

it.each([
  ['Check in', { status: 'absent' }, { type: 'check_in', isNewVisit: false }],
  ['Mark absent', {}, { type: 'mark_absent', slotId: 'slot-16:00' }],
  [
    'Undo check-in',
    CHECKED_IN,
    { type: 'undo', targetEventId: 'synced-check-in' },
  ],
  ['Check in again', READY, { type: 'check_in', isNewVisit: true }],
] as const)(
  'queues the event of the quick action “%s”',
  async (label, attendance, expectedEvent) => {
    const { listQueuedEvents } = await renderDeskScreen(TodayScreen, {
      days: [createDay(MAYA, attendance)],
    });
    await pressText(MAYA);

    await pressText(label);

    expect(listQueuedEvents()).toMatchObject([expectedEvent]);
  },
);

it('opens the guardian’s thread from the quick actions', async () => {
  const { onNavigate } = await renderDeskScreen(TodayScreen, {
    days: [createDay(MAYA)],
  });
  await pressText(MAYA);

  await pressText('Message');

  expect(onNavigate).toHaveBeenCalledWith(
    expect.objectContaining({
      name: 'Thread',
      params: { guardianId: 'Dana Okafor' },
    }),
  );
});

it('opens the thread of the guardian who is chosen from two', async () => {
  const guardians = [
    createGuardian('Dana Okafor'),
    createGuardian('Chidi Okafor'),
  ];
  const { onNavigate } = await renderDeskScreen(TodayScreen, {
    students: [createStudent(MAYA, { guardians })],
    days: [createDay(MAYA)],
  });
  await pressText(MAYA);
  await pressText('Message');

  await pressText('Chidi Okafor');

  expect(onNavigate).toHaveBeenCalledWith(
    expect.objectContaining({
      name: 'Thread',
      params: { guardianId: 'Chidi Okafor' },
    }),
  );
});

it('polls the board while the socket is down', async () => {
  const { requests } = await renderDeskScreen(TodayScreen, { isOnline: true });
  requests.length = 0;

  await act(() => jest.advanceTimersByTimeAsync(11_000));

  expect(requests).toMatchObject([{ route: 'GET /attendance/days' }]);
});

it('withdraws Confirm pickup when another desk confirms first', async () => {
  const { store } = await renderDeskScreen(TodayScreen, {
    days: [createDay(MAYA, READY)],
  });
  await pressText(MAYA);
  const pickup = {
    status: 'picked_up',
    pickupMethod: 'staff',
    pickedUpAt: buildTime('16:00'),
  } as const;

  await act(async () =>
    store.dispatch(
      createSocketAction('attendance:updated')(
        createDay(MAYA, { ...READY, ...pickup }, 1),
      ),
    ),
  );

  expect(screen.queryByText('Confirm pickup')).not.toBeOnTheScreen();
});

it('shows a tutor the health note and no action', async () => {
  await renderDeskScreen(TodayScreen, {
    profile: createProfile('tutor'),
    students: [createStudent(MAYA, { healthNote: 'Peanut allergy' })],
    days: [createDay(MAYA, READY)],
  });

  await pressText(MAYA);

  expect(screen.getByText(/Peanut allergy/)).toBeOnTheScreen();
  expect(
    screen.queryByText(/Confirm pickup|Undo|Message|Check in/),
  ).not.toBeOnTheScreen();
});

describe('before an admin has invited a guardian', () => {
  const students = [
    createStudent(MAYA, {
      guardians: [createGuardian('Dana Okafor', { inviteStatus: null })],
    }),
  ];

  it('shows the setup checklist in place of an empty board', async () => {
    await renderDeskScreen(TodayScreen, {
      students,
      profile: createProfile('admin'),
    });

    expect(screen.getByText('Invite parents')).toBeOnTheScreen();
  });

  it('shows the board once a student is on it', async () => {
    await renderDeskScreen(TodayScreen, {
      students,
      profile: createProfile('admin'),
      days: [createDay(MAYA)],
    });

    expect(screen.getByText(MAYA)).toBeOnTheScreen();
  });
});
