import {
  buildTime,
  CHECKED_IN,
  createAttendance,
  createSlot,
  READY,
  TODAY,
} from '../../../test/desk';
import type { EventBody } from '../../services/sync/event-queue-storage';
import type { AttendanceSchema } from '../api/generated-api';
import { applyQueuedEvents } from './apply-queued-events';

const PICKED_UP: Partial<AttendanceSchema> = {
  ...READY,
  status: 'picked_up',
  pickupMethod: 'staff',
  pickedUpAt: buildTime('15:58'),
  undoEventIds: ['synced-pickup'],
};

/** Applies events, whose ids are event-0, event-1, …, at 16:00 unless they have their own at. */
function applyEvents(
  attendances: Partial<AttendanceSchema>[],
  ...events: Partial<EventBody>[]
) {
  const bodies = events.map<EventBody>((event, index) => ({
    clientEventId: `event-${index}`,
    type: 'check_in',
    studentId: 'Maya Okafor',
    recordedById: 'membership-1',
    at: buildTime('16:00'),
    ...event,
  }));
  return applyQueuedEvents(attendances.map(createAttendance), bodies, TODAY);
}

describe('check-in', () => {
  it('opens a visit in the nearest unused slot', () => {
    const expectedSlots = [
      { slot: createSlot('14:00', '15:00') },
      { slot: createSlot('16:30', '17:30') },
    ];

    expect(applyEvents(expectedSlots, { type: 'check_in' })).toMatchObject([
      { slotId: 'slot-14:00', status: 'expected' },
      { slotId: 'slot-16:30', status: 'checked_in' },
    ]);
  });

  it('opens a visit without a slot for a walk-in', () => {
    expect(applyEvents([], { type: 'check_in' })).toMatchObject([
      { slot: null, status: 'checked_in' },
    ]);
  });

  it('replaces an absence', () => {
    expect(
      applyEvents([{ status: 'absent' }], { type: 'check_in' }),
    ).toMatchObject([{ status: 'checked_in' }]);
  });

  it('joins a visit that another desk opened', () => {
    expect(applyEvents([CHECKED_IN], { type: 'check_in' })).toMatchObject([
      CHECKED_IN,
    ]);
  });

  it('closes the open visit when it is a new visit', () => {
    expect(
      applyEvents([READY], { type: 'check_in', isNewVisit: true }),
    ).toMatchObject([
      { status: 'picked_up', pickupMethod: 'next_visit' },
      { status: 'checked_in' },
    ]);
  });

  it('opens no visit when the student was picked up after it', () => {
    expect(
      applyEvents([PICKED_UP], { type: 'check_in', at: buildTime('15:31') }),
    ).toMatchObject([PICKED_UP]);
  });
});

describe('check-out and pickup', () => {
  it('makes the visit ready with its note', () => {
    expect(
      applyEvents([CHECKED_IN], { type: 'check_out', note: 'Great reading' }),
    ).toMatchObject([{ status: 'ready', note: 'Great reading' }]);
  });

  it('does not reopen a visit that another desk ended', () => {
    expect(applyEvents([PICKED_UP], { type: 'check_out' })).toMatchObject([
      { status: 'picked_up' },
    ]);
  });

  it('does not end a visit that began after it', () => {
    expect(
      applyEvents([CHECKED_IN], { type: 'pick_up', at: buildTime('15:00') }),
    ).toMatchObject([{ status: 'checked_in' }]);
  });

  it('confirms a pickup that the server closed automatically', () => {
    const unconfirmedVisit = {
      ...READY,
      status: 'picked_up',
      pickupMethod: 'automatic',
    } as const;

    expect(applyEvents([unconfirmedVisit], { type: 'pick_up' })).toMatchObject([
      { pickupMethod: 'staff' },
    ]);
  });
});

describe('absence', () => {
  const absence = { type: 'mark_absent', slotId: 'slot-16:00' } as const;

  it('applies only to its slot', () => {
    expect(
      applyEvents([{}, { slot: createSlot('18:00', '19:00') }], absence),
    ).toMatchObject([{ status: 'absent' }, { status: 'expected' }]);
  });

  it('does not override a visit', () => {
    expect(applyEvents([CHECKED_IN], absence)).toMatchObject([
      { status: 'checked_in' },
    ]);
  });
});

describe('undo', () => {
  it('removes only its queued target', () => {
    expect(
      applyEvents(
        [{}],
        { type: 'check_in' },
        { type: 'check_out' },
        { type: 'undo', targetEventId: 'event-1' },
      ),
    ).toMatchObject([{ status: 'checked_in', undoEventIds: ['event-0'] }]);
  });

  it.each([
    ['synced-check-in', 'expected', CHECKED_IN],
    ['synced-check-out', 'checked_in', READY],
    ['synced-pickup', 'ready', PICKED_UP],
  ])('of %s makes the status %s', (targetEventId, status, attendance) => {
    expect(
      applyEvents([attendance], { type: 'undo', targetEventId }),
    ).toMatchObject([{ status }]);
  });

  it('of a walk-in leaves no attendance', () => {
    expect(
      applyEvents([{ ...CHECKED_IN, slot: null }], {
        type: 'undo',
        targetEventId: 'synced-check-in',
      }),
    ).toEqual([]);
  });

  it('of a second check-in reopens the visit that it closed', () => {
    const closedVisit = {
      ...READY,
      status: 'picked_up',
      pickupMethod: 'next_visit',
    } as const;

    expect(
      applyEvents([closedVisit, { ...CHECKED_IN, slot: null }], {
        type: 'undo',
        targetEventId: 'synced-check-in',
      }),
    ).toMatchObject([{ status: 'ready' }]);
  });
});
