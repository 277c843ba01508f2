"""A guardian's "Running late" and "Here now"."""

from uuid import UUID

from sqlalchemy import update

from deskbell.attendance.days import build_day, build_guardian_day, load_recorded_days
from deskbell.attendance.live_updates import SIGNAL_UPDATED, emit_day_update
from deskbell.attendance.recipients import load_recipients
from deskbell.attendance.schedules import DayKey, load_schedules
from deskbell.attendance.schemas import SignaledAttendanceSchema
from deskbell.attendance.timelines import lock_students
from deskbell.auth.student_scope import get_visible_student
from deskbell.clock import get_current_time
from deskbell.errors import ConflictError, NotFoundError
from deskbell.extensions import db
from deskbell.models.attendance import OPEN_STATUSES, Attendance, ParentSignal
from deskbell.models.memberships import Guardian


def set_signal(
    guardian: Guardian, student_id: UUID, signal: ParentSignal
) -> SignaledAttendanceSchema:
    """Replace the signal of the student's open visit. Raises ConflictError if there is none."""
    center = guardian.center
    locked_students = lock_students(center.id, [get_visible_student(guardian, student_id).id])
    if not locked_students:
        raise NotFoundError("student", student_id)
    now = get_current_time()
    visit = db.session.execute(
        update(Attendance)
        .where(
            Attendance.student_id == student_id,
            Attendance.status.in_(OPEN_STATUSES),
            Attendance.auto_close_at > now,
        )
        .values(parent_signal=signal, signal_at=now, signal_guardian_name=guardian.name)
        .returning(Attendance.id, Attendance.date)
    ).first()
    if visit is None:
        raise ConflictError("signal_not_allowed", f"student {student_id} has no open visit")

    day = build_day(
        DayKey(student_id, visit.date),
        locked_students[0].version,
        load_recorded_days(center.id, [student_id], visit.date),
        load_schedules(center, [student_id], visit.date, visit.date),
    )
    emit_day_update(SIGNAL_UPDATED, center.id, day, load_recipients([student_id]))
    guardian_day = build_guardian_day(day)
    attendance = next(item for item in guardian_day.attendances if item.id == visit.id)
    return SignaledAttendanceSchema(**vars(attendance), day=guardian_day)
