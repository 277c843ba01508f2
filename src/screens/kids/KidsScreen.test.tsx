import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { advanceTime, flushAsyncWork } from '../../../test/actions';
import {
  createErrorResponse,
  mockApi,
  throwNetworkError,
} from '../../../test/fake-api';
import {
  buildLocalInstant,
  createAttendance,
  createDatedSlot,
  createDaysResponse,
  createStudentDay,
  LEO,
  MAYA,
} from '../../../test/kids';
import { createProfile } from '../../../test/profiles';
import { renderScreen } from '../../../test/render';
import { appForegrounded, socketConnected } from '../../redux/actions';
import type {
  AttendanceSchema,
  StudentDaySchema,
} from '../../redux/api/generated-api';
import { networkChanged } from '../../redux/slices/connection-slice';
import { getSocketActionType } from '../../redux/socket-events';
import type { AppStore } from '../../redux/store';
import { KidsScreen } from './KidsScreen';

const CHECKED_IN = createAttendance({
  status: 'checked_in',
  checkInAt: buildLocalInstant('15:28'),
});
const READY = createAttendance({
  status: 'ready',
  checkOutAt: buildLocalInstant('15:58'),
  note: 'Great reading',
});
const ARRIVED = createAttendance({
  ...READY,
  parentSignal: 'arrived',
  signalAt: buildLocalInstant('16:00'),
  signalGuardianName: 'Dana Okafor',
});
const SIGNAL_RESPONSE = { ...ARRIVED, day: createStudentDay([ARRIVED], 2) };

async function renderKids(days: StudentDaySchema[], routes = {}) {
  const requests = mockApi({
    'GET /students': { items: [MAYA, LEO] },
    'GET /attendance/days': createDaysResponse(days),
    ...routes,
  });
  return {
    requests,
    ...(await renderScreen(KidsScreen, { profile: createProfile('guardian') })),
  };
}

function getMayaCard() {
  return within(screen.getByLabelText(MAYA.name));
}

async function pressCardButton(name: string | RegExp) {
  fireEvent.press(getMayaCard().getByRole('button', { name }));
  await flushAsyncWork();
}

async function receiveDay(store: AppStore, day: StudentDaySchema) {
  await act(async () => {
    store.dispatch({
      type: getSocketActionType('attendance:updated'),
      payload: day,
    });
  });
  await flushAsyncWork();
}

it.each<[string, Partial<AttendanceSchema>]>([
  ['Not here yet', { status: 'expected' }],
  ['Checked in at 3:28 PM', CHECKED_IN],
  ['45 min left', CHECKED_IN],
  ['Ready for pickup', READY],
  ['Picked up', { status: 'picked_up', pickupMethod: 'staff' }],
  ['Pickup not confirmed', { status: 'picked_up', pickupMethod: 'automatic' }],
  [
    'Left on their own',
    { status: 'picked_up', pickupMethod: 'staff', collectorType: 'alone' },
  ],
  ['Absent', { status: 'absent' }],
  ['Chidi is here.', { ...ARRIVED, signalGuardianName: 'Chidi Okafor' }],
])('shows "%s"', async (text, attendance) => {
  await renderKids([createStudentDay([createAttendance(attendance)])]);

  expect(getMayaCard().getByText(text)).toBeOnTheScreen();
});

it('names the next session on a day without one', async () => {
  const date = '2027-01-18';
  const slot = createDatedSlot('16:00', '17:00', date);

  await renderKids([createStudentDay([createAttendance({ date, slot })])]);

  expect(getMayaCard().getByText('Next: Monday, January 18')).toBeOnTheScreen();
});

it('keeps the note of the first of two visits', async () => {
  const firstVisit = createAttendance({
    ...READY,
    status: 'picked_up',
    slot: null,
  });

  await renderKids([
    createStudentDay([firstVisit, { ...CHECKED_IN, slotId: 'other-slot' }]),
  ]);

  expect(screen.getByText('Great reading')).toBeOnTheScreen();
  expect(screen.getByText('Checked in at 3:28 PM')).toBeOnTheScreen();
});

it('keeps a socket update over the older response that follows it', async () => {
  const { store } = await renderKids([createStudentDay([CHECKED_IN], 1)]);

  await receiveDay(store, createStudentDay([READY], 2));

  expect(screen.getByText('Ready for pickup')).toBeOnTheScreen();
});

it('ignores an older socket update', async () => {
  const { store } = await renderKids([], {
    'GET /attendance/days': jest
      .fn()
      .mockImplementation(throwNetworkError)
      .mockReturnValueOnce(createDaysResponse([createStudentDay([READY], 2)])),
  });

  await receiveDay(store, createStudentDay([CHECKED_IN], 1));

  expect(screen.getByText('Ready for pickup')).toBeOnTheScreen();
});

it.each([
  ['You can tell the desk from 4:15 PM.', CHECKED_IN],
  ['You can tell the desk once Maya is ready.', { ...CHECKED_IN, slot: null }],
])('disables the signals and says "%s"', async (text, visit) => {
  await renderKids([createStudentDay([visit])]);

  expect(screen.getByRole('button', { name: 'Here now' })).toBeDisabled();
  expect(screen.getByText(text)).toBeOnTheScreen();
});

it('enables the signals 30 minutes before the slot ends', async () => {
  const slot = createDatedSlot('15:30', '16:31');
  await renderKids([createStudentDay([{ ...CHECKED_IN, slot }])]);

  await advanceTime(70_000);

  expect(screen.getByRole('button', { name: 'Running late' })).toBeEnabled();
});

it.each([
  [
    'an eligible',
    READY,
    ['PUT /students/maya/signal', 'PUT /students/leo/signal'],
  ],
  ['no ineligible', CHECKED_IN, ['PUT /students/maya/signal']],
])(
  'covers %s sibling with one tap',
  async (_label, siblingVisit, expectedRoutes) => {
    const { requests } = await renderKids([
      createStudentDay([READY]),
      createStudentDay([
        { ...siblingVisit, id: 'attendance-2', studentId: LEO.id },
      ]),
    ]);

    await pressCardButton('Running late');

    expect(
      requests
        .map(({ route }) => route)
        .filter(route => route.endsWith('/signal')),
    ).toEqual(expectedRoutes);
  },
);

it('says when a signal was sent', async () => {
  await renderKids([createStudentDay([READY])], {
    'PUT /students/maya/signal': SIGNAL_RESPONSE,
  });

  await pressCardButton('Here now');

  expect(screen.getByText(/Sent 4:00 PM/)).toBeOnTheScreen();
});

it('offers a call when a signal was not sent', async () => {
  await renderKids([createStudentDay([READY])], {
    'PUT /students/maya/signal': throwNetworkError,
  });

  await pressCardButton('Here now');

  expect(screen.getByText('Not sent')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Call the desk' }),
  ).toBeOnTheScreen();
});

it('retries the signal that was not sent', async () => {
  const handleSignal = jest.fn(throwNetworkError);
  await renderKids([createStudentDay([READY])], {
    'PUT /students/maya/signal': handleSignal,
  });
  await pressCardButton('Running late');

  await pressCardButton('Retry');

  expect(handleSignal).toHaveBeenNthCalledWith(2, { signal: 'late' });
});

it('opens Child Detail from the card', async () => {
  const { onNavigate } = await renderKids([]);

  await pressCardButton(/Maya/);

  expect(onNavigate).toHaveBeenCalledWith(
    expect.objectContaining({
      name: 'ChildDetail',
      params: { studentId: MAYA.id },
    }),
  );
});

it('shows an error, and no status, when attendance cannot be loaded', async () => {
  await renderKids([], { 'GET /attendance/days': throwNetworkError });

  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  expect(screen.queryByText('No session today')).not.toBeOnTheScreen();
});

describe('a status that may have changed', () => {
  const STALE_NOTICE = /^Last updated 4:00 PM/;

  function renderCheckedInKid(respondToRefetch: () => unknown) {
    return renderKids([], {
      'GET /attendance/days': jest
        .fn(respondToRefetch)
        .mockReturnValueOnce(
          createDaysResponse([createStudentDay([CHECKED_IN])]),
        ),
    });
  }
  const respondWithReady = () =>
    createDaysResponse([createStudentDay([READY], 2)]);

  it('shows its time while the phone is offline', async () => {
    const { store } = await renderCheckedInKid(throwNetworkError);

    await act(async () => store.dispatch(networkChanged(false)));

    expect(getMayaCard().getByText(STALE_NOTICE)).toBeOnTheScreen();
  });

  it('has no countdown', async () => {
    const { store } = await renderCheckedInKid(throwNetworkError);

    await act(async () => store.dispatch(networkChanged(false)));

    expect(screen.queryByText(/min left/)).not.toBeOnTheScreen();
  });

  it('shows its time after a refetch fails', async () => {
    await renderCheckedInKid(() => createErrorResponse(500, 'internal_error'));

    await advanceTime(11_000);

    expect(getMayaCard().getByText(STALE_NOTICE)).toBeOnTheScreen();
  });

  it('shows its time on a return to the app, until the refetch answers', async () => {
    const { store } = await renderCheckedInKid(() => new Promise(() => {}));
    jest.setSystemTime(new Date(buildLocalInstant('16:03')));

    await act(async () => store.dispatch(appForegrounded()));
    await flushAsyncWork();

    expect(getMayaCard().getByText(STALE_NOTICE)).toBeOnTheScreen();
  });

  it('is replaced by polling while the socket is down', async () => {
    await renderCheckedInKid(respondWithReady);

    await advanceTime(11_000);

    expect(screen.getByText('Ready for pickup')).toBeOnTheScreen();
  });

  it('has no notice while the server keeps confirming it', async () => {
    const { store } = await renderCheckedInKid(respondWithReady);
    await act(async () => store.dispatch(socketConnected()));

    await advanceTime(55_000);

    expect(screen.queryByText(/^Last updated/)).not.toBeOnTheScreen();
  });
});
