import type {
  AttendanceEventType,
  AttendanceSchema,
  AttendanceSlotSchema,
} from '../api/generated-api';

export type UndoableEventType = Exclude<AttendanceEventType, 'undo'>;

export function createExpectedAttendance(
  studentId: string,
  date: string,
  slot: AttendanceSlotSchema | null,
): AttendanceSchema {
  return {
    id: null,
    studentId,
    date,
    status: 'expected',
    slotId: slot?.id ?? null,
    slot,
    clientEventId: null,
    checkInAt: null,
    checkOutAt: null,
    note: null,
    noteAuthorName: null,
    pickedUpAt: null,
    pickupMethod: null,
    collectorType: null,
    collectorName: null,
    autoCloseAt: null,
    parentSignal: 'none',
    signalAt: null,
    signalGuardianName: null,
    isAbsenceReported: false,
    absenceReason: null,
    isGuardianUnreached: false,
    undoEventIds: [],
  };
}

/** Returns the type of the events that attendance.undoEventIds names. */
export function getUndoableEventType(
  attendance: AttendanceSchema,
): UndoableEventType {
  if (attendance.status === 'absent') {
    return 'mark_absent';
  }
  if (attendance.pickedUpAt) {
    return 'pick_up';
  }
  return attendance.checkOutAt ? 'check_out' : 'check_in';
}

/** Returns attendance as it was before its last status change, or null for a walk-in's check-in. */
export function revertAttendance(
  attendance: AttendanceSchema,
): AttendanceSchema | null {
  const { studentId, date, slot } = attendance;
  const reopenedVisit = { ...attendance, pickupMethod: null, undoEventIds: [] };
  switch (getUndoableEventType(attendance)) {
    case 'pick_up':
      return {
        ...reopenedVisit,
        status: attendance.checkOutAt ? 'ready' : 'checked_in',
        pickedUpAt: null,
        collectorType: null,
        collectorName: null,
      };
    case 'check_out':
      return {
        ...reopenedVisit,
        status: 'checked_in',
        checkOutAt: null,
        autoCloseAt: null,
        note: null,
      };
    case 'check_in':
    case 'mark_absent':
      return slot && createExpectedAttendance(studentId, date, slot);
  }
}
