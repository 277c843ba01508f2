import { act, fireEvent, screen } from '@testing-library/react-native';
import { createErrorResponse, mockApi } from '../../../test/fake-api';
import {
  createAttendance,
  createDaysResponse,
  createStudentDay,
} from '../../../test/kids';
import { createProfile } from '../../../test/profiles';
import { renderScreen } from '../../../test/render';
import {
  createClosure,
  createEnrollment,
  createScheduleRequest,
  createStudentSchedule,
  MONDAY_SLOT,
  STUDENT,
  THURSDAY_SLOT,
} from '../../../test/scheduling';
import { createSocketAction } from '../../redux/socket-events';
import { ReportAbsenceScreen } from './ReportAbsenceScreen';
import { RequestSwitchScreen } from './RequestSwitchScreen';
import { ScheduleScreen } from './ScheduleScreen';

function renderAsGuardian(component, routes = {}) {
  mockApi({
    'GET /student-schedules': { items: [createStudentSchedule()] },
    'GET /schedule-requests': { items: [], nextCursor: null },
    'GET /closures': { items: [] },
    'GET /students/student-1/switch-options': { items: [THURSDAY_SLOT] },
    ...routes,
  });
  return renderScreen(component, {
    profile: createProfile('guardian'),
    params: { studentId: STUDENT.id },
  });
}

async function submitSwitchRequest(reason: string) {
  fireEvent.press(await screen.findByRole('radio', { name: /Thursdays/ }));
  fireEvent.changeText(screen.getByLabelText('Reason (optional)'), reason);
  fireEvent.press(screen.getByRole('button', { name: 'Send request' }));
}

describe('Schedule', () => {
  it('shows an answer when the server announces it', async () => {
    let request = createScheduleRequest();
    const { store } = await renderAsGuardian(ScheduleScreen, {
      'GET /schedule-requests': () => ({ items: [request], nextCursor: null }),
    });
    await screen.findByText('Sent today');
    request = createScheduleRequest({
      status: 'declined',
      declineReason: 'slot_full',
    });

    act(() => {
      store.dispatch(
        createSocketAction('cache:invalidated')({ tags: ['scheduleRequests'] }),
      );
    });

    expect(await screen.findByText('That time filled up')).toBeOnTheScreen();
  });

  it.each([
    ['2027-01-13', '2027-01-13', /Closed today/],
    ['2027-01-12', '2027-01-15', /Closed through January 15/],
    ['2027-01-18', '2027-01-18', /Closed on January 18/],
  ])(
    'shows a closure from %s to %s',
    async (startsOn, endsOn, expectedText) => {
      await renderAsGuardian(ScheduleScreen, {
        'GET /closures': { items: [createClosure(startsOn, endsOn)] },
      });

      expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    },
  );

  it.each([
    [{ startsOn: '2027-01-14' }, 'Starts January 18'],
    [{ startsOn: '2027-01-18' }, 'Starts January 18'],
    [{ endsOn: '2027-01-18' }, 'Until January 18'],
    [{ endsOn: '2027-01-24' }, 'Until January 18'],
    [{ endsOn: '2027-01-17' }, 'No more sessions'],
  ])(
    'dates a Monday enrollment with %j by its sessions',
    async (dates, expectedText) => {
      const enrollments = [createEnrollment(dates)];

      await renderAsGuardian(ScheduleScreen, {
        'GET /student-schedules': {
          items: [createStudentSchedule({ enrollments })],
        },
      });

      expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    },
  );

  it('dates an approved switch by its first session', async () => {
    const request = createScheduleRequest({
      status: 'approved',
      toSlot: THURSDAY_SLOT,
      startsOn: '2027-01-19',
    });

    await renderAsGuardian(ScheduleScreen, {
      'GET /schedule-requests': { items: [request], nextCursor: null },
    });

    expect(await screen.findByText('Starts January 21')).toBeOnTheScreen();
  });

  it('takes back a reported absence', async () => {
    const absence = {
      id: 'absence-1',
      studentId: STUDENT.id,
      date: '2027-01-18',
      reason: null,
    };
    await renderAsGuardian(ScheduleScreen, {
      'GET /student-schedules': {
        items: [createStudentSchedule({ absences: [absence] })],
      },
      'DELETE /reported-absences/absence-1': new Response(null, {
        status: 204,
      }),
    });

    fireEvent.press(
      await screen.findByLabelText('Take back the absence on January 18'),
    );
    fireEvent.press(screen.getByLabelText('Take back'));

    expect(await screen.findByText('Absence taken back')).toBeOnTheScreen();
  });
});

describe('Request switch', () => {
  it('sends the chosen time, starting tomorrow', async () => {
    const createRequest = jest.fn(() => createScheduleRequest());
    await renderAsGuardian(RequestSwitchScreen, {
      'POST /schedule-requests': createRequest,
    });

    await submitSwitchRequest('Swim practice');

    await screen.findByText('Request sent');
    expect(createRequest).toHaveBeenCalledWith({
      idempotencyKey: expect.any(String),
      studentId: STUDENT.id,
      fromSlotId: 'monday',
      toSlotId: 'thursday',
      startsOn: '2027-01-14',
      reason: 'Swim practice',
    });
  });

  it('keeps the reason when the time has filled up', async () => {
    await renderAsGuardian(RequestSwitchScreen, {
      'POST /schedule-requests': createErrorResponse(409, 'slot_full'),
    });

    await submitSwitchRequest('Swim practice');

    await screen.findByText(/has filled up/);
    expect(screen.getByDisplayValue('Swim practice')).toBeOnTheScreen();
  });

  it('offers to message the center when no time is free', async () => {
    await renderAsGuardian(RequestSwitchScreen, {
      'GET /students/student-1/switch-options': { items: [] },
    });

    expect(
      await screen.findByRole('button', { name: 'Message the center' }),
    ).toBeOnTheScreen();
  });

  it('offers the times once the pending request is withdrawn', async () => {
    let schedule = createStudentSchedule({
      pendingRequest: createScheduleRequest(),
    });
    await renderAsGuardian(RequestSwitchScreen, {
      'GET /student-schedules': () => ({ items: [schedule] }),
      'POST /schedule-requests/request-1/withdraw': () => {
        schedule = createStudentSchedule();
        return createScheduleRequest({ status: 'withdrawn' });
      },
    });

    fireEvent.press(await screen.findByLabelText('Withdraw request'));
    fireEvent.press(screen.getByLabelText('Withdraw'));

    expect(
      await screen.findByRole('radio', { name: /Thursdays/ }),
    ).toBeOnTheScreen();
  });
});

it('reports an absence on each chosen date', async () => {
  const reportAbsences = jest.fn(() => ({ items: [{}, {}] }));
  await renderAsGuardian(ReportAbsenceScreen, {
    'POST /students/student-1/reported-absences': reportAbsences,
  });

  fireEvent.press(await screen.findByRole('checkbox', { name: /January 18/ }));
  fireEvent.press(screen.getByRole('checkbox', { name: /January 25/ }));
  fireEvent.press(screen.getByRole('button', { name: 'Report 2 absences' }));

  await screen.findByText('2 absences reported');
  expect(reportAbsences).toHaveBeenCalledWith({
    dates: ['2027-01-18', '2027-01-25'],
    reason: '',
  });
});

it.each([
  ['expected', 1],
  ['checked_in', 0],
] as const)(
  'when today’s session is %s, offers %i absences for today',
  async (status, expectedCount) => {
    const enrollments = [
      createEnrollment({ slot: { ...MONDAY_SLOT, weekday: 3 } }),
    ];
    const day = createStudentDay([
      createAttendance({ studentId: STUDENT.id, status }),
    ]);
    await renderAsGuardian(ReportAbsenceScreen, {
      'GET /student-schedules': {
        items: [createStudentSchedule({ enrollments })],
      },
      'GET /attendance/days': createDaysResponse([day]),
    });

    await screen.findByText('Wednesday, January 20');
    await act(() => jest.advanceTimersByTimeAsync(50));

    expect(screen.queryAllByText('Today')).toHaveLength(expectedCount);
  },
);
