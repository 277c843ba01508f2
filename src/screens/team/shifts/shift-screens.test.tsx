import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton, pressLabel } from '../../../../test/actions';
import { pressText } from '../../../../test/desk-screens';
import { mockApi } from '../../../../test/fake-api';
import { createProfile } from '../../../../test/profiles';
import { renderScreen } from '../../../../test/render';
import {
  CALLER,
  createShift,
  createTimeOff,
  STAFF_MEMBERS,
  TEAMMATE,
} from '../../../../test/team';
import { ShiftFormScreen } from './ShiftFormScreen';
import { TeamScheduleScreen } from './TeamScheduleScreen';

const STAFF_ROUTES = { 'GET /staff-members': { items: STAFF_MEMBERS } };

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

  it('hides conflicts while the shift is being saved', async () => {
    mockApi({
      ...STAFF_ROUTES,
      'GET /shift-conflicts': {
        items: [{ date: '2027-01-14', conflict: 'shift_overlap' }],
      },
      'PUT /shifts/shift-1': () => new Promise(() => {}),
    });
    await renderShiftForm();
    await screen.findByText('Overlaps another shift: Jan 14');

    await pressLabel('Save shift');

    expect(screen.queryByText(/Overlaps another shift/)).not.toBeOnTheScreen();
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
