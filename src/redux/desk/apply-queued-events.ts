import { weakMapMemoize } from '@reduxjs/toolkit';
import type { EventBody } from '../../services/sync/event-queue-storage';
import { MINUTE_MS } from '../../utils/dates';
import { isOpenVisit, isVisit } from '../../utils/visits';
import type { AttendanceSchema } from '../api/generated-api';
import { createExpectedAttendance, revertAttendance } from './attendances';

const READY_TIMEOUT_MS = 120 * MINUTE_MS;

/** Returns attendances with replacement in place of target, or without target if it is null. */
function replaceAttendance(
  attendances: AttendanceSchema[],
  target: AttendanceSchema,
  replacement: AttendanceSchema | null,
): AttendanceSchema[] {
  return attendances.flatMap(attendance =>
    attendance === target ? (replacement ?? []) : attendance,
  );
}

function findNearestUnusedSlot(attendances: AttendanceSchema[], at: string) {
  const getDistanceMs = ({ slot }: AttendanceSchema) =>
    slot ? Math.abs(Date.parse(slot.startsAt) - Date.parse(at)) : Infinity;
  return attendances
    .filter(attendance => !isVisit(attendance))
    .sort((first, second) => getDistanceMs(first) - getDistanceMs(second))[0];
}

function isLaterThan(instant: string | null, event: EventBody): boolean {
  return instant !== null && Date.parse(instant) > Date.parse(event.at);
}

function openVisit(
  attendances: AttendanceSchema[],
  event: EventBody,
  date: string,
): AttendanceSchema[] {
  const unusedSlot = findNearestUnusedSlot(attendances, event.at);
  const visit: AttendanceSchema = {
    ...createExpectedAttendance(
      event.studentId,
      date,
      unusedSlot?.slot ?? null,
    ),
    status: 'checked_in',
    clientEventId: event.clientEventId,
    checkInAt: event.at,
    undoEventIds: [event.clientEventId],
  };
  const others = attendances.filter(attendance => attendance !== unusedSlot);
  const isUpcoming = (attendance: AttendanceSchema) =>
    !isVisit(attendance) &&
    isLaterThan(attendance.slot?.startsAt ?? null, event);
  return [
    ...others.filter(attendance => !isUpcoming(attendance)),
    visit,
    ...others.filter(isUpcoming),
  ];
}

function applyCheckIn(
  attendances: AttendanceSchema[],
  event: EventBody,
  date: string,
): AttendanceSchema[] {
  const visit = attendances.filter(isVisit).at(-1);
  if (!visit) {
    return openVisit(attendances, event, date);
  }
  // After a lost response, the server's state holds an event that is still queued.
  const isAlreadyApplied =
    visit.clientEventId === event.clientEventId ||
    isLaterThan(visit.pickedUpAt ?? visit.checkOutAt ?? visit.checkInAt, event);
  if (isAlreadyApplied || (isOpenVisit(visit) && !event.isNewVisit)) {
    return attendances;
  }
  const closedVisit: AttendanceSchema = isOpenVisit(visit)
    ? { ...visit, status: 'picked_up', pickupMethod: 'next_visit' }
    : visit;
  return openVisit(
    replaceAttendance(attendances, visit, closedVisit),
    event,
    date,
  );
}

function applyDeparture(attendances: AttendanceSchema[], event: EventBody) {
  const visit = attendances.filter(isVisit).at(-1);
  if (!visit || visit.pickedUpAt || isLaterThan(visit.checkInAt, event)) {
    return attendances;
  }
  const changes: Partial<AttendanceSchema> =
    event.type === 'pick_up'
      ? {
          status: 'picked_up',
          pickupMethod: 'staff',
          pickedUpAt: event.at,
          collectorType: event.collector?.type ?? null,
          collectorName: event.collector?.name ?? null,
        }
      : {
          status: isOpenVisit(visit) ? 'ready' : visit.status,
          checkOutAt: visit.checkOutAt ?? event.at,
          autoCloseAt: new Date(
            Date.parse(event.at) + READY_TIMEOUT_MS,
          ).toISOString(),
        };
  return replaceAttendance(attendances, visit, {
    ...visit,
    ...changes,
    note: event.note ?? visit.note,
    undoEventIds: [event.clientEventId],
  });
}

function applyAbsence(attendances: AttendanceSchema[], event: EventBody) {
  return attendances.map<AttendanceSchema>(attendance =>
    attendance.status === 'expected' && attendance.slotId === event.slotId
      ? { ...attendance, status: 'absent', undoEventIds: [event.clientEventId] }
      : attendance,
  );
}

function applyUndo(attendances: AttendanceSchema[], event: EventBody) {
  const target = attendances.find(({ undoEventIds }) =>
    undoEventIds.some(eventId => eventId === event.targetEventId),
  );
  if (!target) {
    return attendances;
  }
  const reverted = replaceAttendance(
    attendances,
    target,
    revertAttendance(target),
  );
  const visit = reverted.filter(isVisit).at(-1);
  if (visit?.pickupMethod !== 'next_visit') {
    return reverted;
  }
  return replaceAttendance(reverted, visit, {
    ...visit,
    status: visit.checkOutAt ? 'ready' : 'checked_in',
    pickupMethod: null,
  });
}

// Memoized, so that a student's attendances keep their identity while others' events are queued.
const applyEvent = weakMapMemoize(
  (attendances: AttendanceSchema[], event: EventBody, date: string) => {
    switch (event.type) {
      case 'check_in':
        return applyCheckIn(attendances, event, date);
      case 'check_out':
      case 'pick_up':
        return applyDeparture(attendances, event);
      case 'mark_absent':
        return applyAbsence(attendances, event);
      case 'undo':
        return applyUndo(attendances, event);
    }
  },
);

/** Predicts one student's attendances on date after events. The server's answer replaces it. */
export function applyQueuedEvents(
  attendances: AttendanceSchema[],
  events: EventBody[],
  date: string,
): AttendanceSchema[] {
  const undoneIds = new Set(events.map(event => event.targetEventId));
  return events
    .filter(event => !undoneIds.has(event.clientEventId))
    .reduce((result, event) => applyEvent(result, event, date), attendances);
}
