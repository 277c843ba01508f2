import { fireEvent, screen } from '@testing-library/react-native';
import { pressLabel } from '../../../../test/actions';
import { pressText } from '../../../../test/desk-screens';
import { mockApi } from '../../../../test/fake-api';
import { createProfile } from '../../../../test/profiles';
import { renderScreen } from '../../../../test/render';
import { createShift, createTimeOff, TEAMMATE } from '../../../../test/team';
import { TimeOffScreen } from './TimeOffScreen';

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
      idempotencyKey: expect.any(String),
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
