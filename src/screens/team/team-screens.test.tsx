import { fireEvent, screen } from '@testing-library/react-native';
import { flushAsyncWork, pressButton } from '../../../test/actions';
import { pressText } from '../../../test/desk-screens';
import { mockApi } from '../../../test/fake-api';
import { createFakeServices } from '../../../test/fake-services';
import { createProfile } from '../../../test/profiles';
import { renderScreen } from '../../../test/render';
import {
  CALLER,
  createCertification,
  createShift,
  createTeamPost,
  createTimeOff,
  STAFF_MEMBERS,
  TEAMMATE,
} from '../../../test/team';
import { AvailabilityScreen } from './availability/AvailabilityScreen';
import { TeamBoardScreen } from './board/TeamBoardScreen';
import { CertificationFormScreen } from './certifications/CertificationFormScreen';
import { CertificationsScreen } from './certifications/CertificationsScreen';
import { ShiftFormScreen } from './shifts/ShiftFormScreen';
import { TeamScheduleScreen } from './shifts/TeamScheduleScreen';
import { TimeOffScreen } from './time-off/TimeOffScreen';

const STAFF_ROUTES = { 'GET /staff-members': { items: STAFF_MEMBERS } };

async function pressLabel(label: string | RegExp) {
  fireEvent.press(screen.getByLabelText(label));
  await flushAsyncWork();
}

describe('ShiftFormScreen', () => {
  function renderShiftForm(shift = createShift()) {
    return renderScreen(ShiftFormScreen, {
      profile: createProfile('admin'),
      params: { shift },
    });
  }

  it('shows a conflict before the shift is saved', async () => {
    mockApi({
      ...STAFF_ROUTES,
      'GET /shift-conflicts': {
        items: [{ date: '2027-01-14', conflict: 'time_off_overlap' }],
      },
    });

    await renderShiftForm();

    expect(
      await screen.findByText('During approved time off: Jan 14'),
    ).toBeOnTheScreen();
  });

  it('reassigns a shift and the following weeks at the same times', async () => {
    const shift = createShift({ seriesId: 'series-1' });
    const updateShift = jest.fn(() => shift);
    mockApi({ ...STAFF_ROUTES, 'PUT /shifts/shift-1': updateShift });
    await renderShiftForm(shift);

    await pressLabel(/^Staff member/);
    await pressText('Marcus Bell');
    await pressText('This and the following weeks');
    await pressLabel('Save shift');

    expect(updateShift).toHaveBeenCalledWith({
      staffId: TEAMMATE.staffId,
      start: shift.start,
      end: shift.end,
      includesFollowing: true,
      keepsAssignee: false,
    });
  });

  it('keeps the current assignee unless another one is chosen', async () => {
    const updateShift = jest.fn(() => createShift());
    mockApi({ ...STAFF_ROUTES, 'PUT /shifts/shift-1': updateShift });
    await renderShiftForm();

    await pressLabel('Save shift');

    expect(updateShift).toHaveBeenCalledWith(
      expect.objectContaining({ keepsAssignee: true }),
    );
  });

  it('says that an overnight shift ends the next day', async () => {
    mockApi(STAFF_ROUTES);

    await renderShiftForm(createShift({ end: '2027-01-15T07:00:00Z' }));

    expect(screen.getByText('The next day')).toBeOnTheScreen();
  });
});

describe('TeamScheduleScreen', () => {
  it('shows approved time off in a week without shifts', async () => {
    mockApi({
      ...STAFF_ROUTES,
      'GET /shifts': { items: [] },
      'GET /time-off': { items: [createTimeOff({ status: 'approved' })] },
    });

    await renderScreen(TeamScheduleScreen, { profile: createProfile('admin') });

    expect(await screen.findAllByText('Day off')).toHaveLength(2);
  });

  it('deletes a shift with its following weeks', async () => {
    mockApi({
      'GET /shifts': { items: [createShift({ seriesId: 'series-1' })] },
      'DELETE /shifts/shift-1': new Response(null, { status: 204 }),
    });
    await renderScreen(TeamScheduleScreen, { profile: createProfile('admin') });

    fireEvent.press(await screen.findByText(CALLER.staffName));
    await pressButton('Delete');
    await pressText('This and the following weeks');
    await pressButton('Delete');

    expect(await screen.findByText('Shifts deleted')).toBeOnTheScreen();
  });
});

describe('AvailabilityScreen', () => {
  const morning = { weekday: 1, start: '09:00', end: '12:00' };

  async function renderAvailability() {
    const replaceAvailability = jest.fn(() => ({ items: [] }));
    mockApi({
      'GET /availability': {
        items: [CALLER, TEAMMATE].map(({ staffId }) => ({
          id: staffId,
          staffId,
          ...morning,
        })),
      },
      'PUT /me/availability': replaceAvailability,
    });
    await renderScreen(AvailabilityScreen, { profile: createProfile('admin') });
    await screen.findByText('Mon');
    return replaceAvailability;
  }

  it('adds a second range to a day', async () => {
    const replaceAvailability = await renderAvailability();

    await pressLabel('Add hours on Monday');
    await pressLabel('Done');
    await pressLabel('Save');

    expect(replaceAvailability).toHaveBeenCalledWith({
      items: [morning, { weekday: 1, start: '15:00', end: '19:00' }],
    });
  });

  it('removes a range', async () => {
    const replaceAvailability = await renderAvailability();

    await pressLabel(/^Monday, 9:00/);
    await pressLabel('Remove these hours');
    await pressLabel('Save');

    expect(replaceAvailability).toHaveBeenCalledWith({ items: [] });
  });
});

describe('TimeOffScreen', () => {
  it('requests covers with the approval of overlapping time off', async () => {
    const timeOff = createTimeOff({
      ...TEAMMATE,
      overlappingShifts: [createShift(TEAMMATE)],
    });
    const approveTimeOff = jest.fn(() => timeOff);
    mockApi({
      'GET /time-off': { items: [timeOff] },
      'POST /time-off/time-off-1/approve': approveTimeOff,
    });
    await renderScreen(TimeOffScreen, { profile: createProfile('admin') });
    await screen.findByText(/^Thu, Jan 14.+3:00.+6:00/);

    await pressLabel('Approve for Marcus Bell');

    expect(approveTimeOff).toHaveBeenCalledWith({ requestsCovers: true });
  });

  it('requests one day unless a last day is chosen', async () => {
    const requestTimeOff = jest.fn(() => createTimeOff());
    mockApi({
      'GET /time-off': { items: [] },
      'POST /time-off': requestTimeOff,
    });
    await renderScreen(TimeOffScreen, { profile: createProfile('tutor') });

    fireEvent.press(await screen.findByText('Request time off'));
    await pressLabel(/^First day off/);
    await pressText('20');
    await pressLabel('Send request');

    expect(requestTimeOff).toHaveBeenCalledWith({
      from: '2027-01-20',
      to: '2027-01-20',
      reason: '',
    });
  });

  it('withdraws a request after a confirmation', async () => {
    mockApi({
      'GET /time-off': { items: [createTimeOff()] },
      'DELETE /time-off/time-off-1': new Response(null, { status: 204 }),
    });
    await renderScreen(TimeOffScreen, { profile: createProfile('tutor') });

    fireEvent.press(await screen.findByText('Withdraw'));
    await pressText('Withdraw');

    expect(await screen.findByText('Time off withdrawn')).toBeOnTheScreen();
  });
});

describe('CertificationsScreen', () => {
  it('opens the form for a staff member who has no certification', async () => {
    mockApi({
      ...STAFF_ROUTES,
      'GET /certifications': { items: [createCertification()] },
    });
    const { onNavigate } = await renderScreen(CertificationsScreen, {
      profile: createProfile('admin'),
    });

    fireEvent.press(
      await screen.findByLabelText('Add a certification for Marcus Bell'),
    );

    expect(onNavigate).toHaveBeenCalledWith(
      expect.objectContaining({
        name: 'CertificationForm',
        params: { staffId: TEAMMATE.staffId },
      }),
    );
  });
});

describe('CertificationFormScreen', () => {
  function renderCertificationForm(services = createFakeServices()) {
    mockApi(STAFF_ROUTES);
    return renderScreen(CertificationFormScreen, {
      profile: createProfile('tutor'),
      params: {},
      services,
    });
  }

  it.each([
    [{ status: 'permission_denied' }, /can’t use your camera/],
    [{ status: 'invalid_image' }, /isn’t a photo/],
    [{ status: 'picked', file: { sizeBytes: 9_000_000 } }, /too large/],
  ])('explains the picker result %j', async (result, expectedMessage) => {
    const photoPicker = { pickPhoto: jest.fn().mockResolvedValue(result) };
    await renderCertificationForm(createFakeServices({ photoPicker }));

    await pressLabel('Take photo');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('deletes a certification after a confirmation', async () => {
    mockApi({
      'DELETE /certifications/certification-1': new Response(null, {
        status: 204,
      }),
    });
    await renderScreen(CertificationFormScreen, {
      profile: createProfile('tutor'),
      params: { certification: createCertification() },
    });

    await pressButton('Delete certification');
    await pressButton('Delete');

    expect(await screen.findByText('Certification deleted')).toBeOnTheScreen();
  });

  it('picks an expiry date in a later year', async () => {
    await renderCertificationForm();

    await pressLabel(/^Expiry date/);
    await pressText('January 2027');
    await pressLabel('Next year');
    await pressText('May');
    await pressText('15');

    expect(screen.getByText('May 15, 2028')).toBeOnTheScreen();
  });
});

describe('TeamBoardScreen', () => {
  it.each([
    ['tutor', 1],
    ['admin', 2],
  ] as const)(
    'lets the %s delete %i of two posts',
    async (role, expectedCount) => {
      mockApi({
        'GET /team-posts': {
          items: [CALLER, TEAMMATE].map(createTeamPost),
          nextCursor: null,
        },
      });

      await renderScreen(TeamBoardScreen, { profile: createProfile(role) });

      expect(await screen.findAllByText('Delete')).toHaveLength(expectedCount);
    },
  );
});
