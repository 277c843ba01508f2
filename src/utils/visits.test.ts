import {
  buildLocalInstant,
  createAttendance,
  createDatedSlot,
} from '../../test/kids';
import { getCurrentAttendance } from './visits';

const LATER_SLOT = createAttendance({
  slot: createDatedSlot('17:00', '18:00'),
});

function createEndedVisit(pickupTime: string) {
  return createAttendance({
    status: 'picked_up',
    pickupMethod: 'staff',
    pickedUpAt: buildLocalInstant(pickupTime),
  });
}

describe('getCurrentAttendance', () => {
  it.each([
    ['an open visit', createAttendance({ status: 'checked_in' })],
    [
      'an unconfirmed pickup',
      createAttendance({ status: 'picked_up', pickupMethod: 'automatic' }),
    ],
    ['a visit that lasted into that slot', createEndedVisit('18:00')],
  ])('prefers to a later slot %s', (_label, visit) => {
    expect(getCurrentAttendance([visit, LATER_SLOT])).toBe(visit);
  });

  it('returns the slot that starts after the pickup', () => {
    expect(getCurrentAttendance([createEndedVisit('16:45'), LATER_SLOT])).toBe(
      LATER_SLOT,
    );
  });
});
