interface AttendanceState {
  status: 'expected' | 'checked_in' | 'ready' | 'picked_up' | 'absent';
  pickupMethod: 'staff' | 'automatic' | 'next_visit' | null;
  pickedUpAt: string | null;
  slot: { startsAt: string } | null;
}

export function isOpenVisit({ status }: AttendanceState): boolean {
  return status === 'checked_in' || status === 'ready';
}

/** Whether the student came, as opposed to an expected slot or an absence. */
export function isVisit(attendance: AttendanceState): boolean {
  return isOpenVisit(attendance) || attendance.status === 'picked_up';
}

export function isPickupUnconfirmed({
  pickupMethod,
}: AttendanceState): boolean {
  return pickupMethod === 'automatic';
}

/**
 * Returns the attendance that represents a student's day: the latest visit while it awaits its
 * pickup, else the next expected slot, else the latest visit, else the latest absence.
 */
export function getCurrentAttendance<Attendance extends AttendanceState>(
  attendances: Attendance[],
): Attendance | undefined {
  const latestVisit = attendances.filter(isVisit).pop();
  if (
    latestVisit &&
    (isOpenVisit(latestVisit) || isPickupUnconfirmed(latestVisit))
  ) {
    return latestVisit;
  }
  // A student can stay through several slots in one visit, and is not due for those again.
  const leftAt = latestVisit?.pickedUpAt
    ? Date.parse(latestVisit.pickedUpAt)
    : 0;
  const nextExpected = attendances.find(
    ({ status, slot }) =>
      status === 'expected' && slot && Date.parse(slot.startsAt) > leftAt,
  );
  return nextExpected ?? latestVisit ?? attendances.at(-1);
}
