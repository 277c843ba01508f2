"""Builds a student's day from recorded attendances and their schedule."""

from collections.abc import Collection
from datetime import UTC, date, datetime
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import and_, bindparam, case, or_, select

from deskbell.attendance.schedules import (
    STUDENT_IDS,
    DayKey,
    DaySchedule,
    match_dates_from_first_date,
)
from deskbell.attendance.schemas import AttendanceSchema, StudentDaySchema
from deskbell.extensions import db
from deskbell.models.attendance import (
    PICKUP_ALERT_KINDS,
    Attendance,
    AttendanceAlert,
    AttendanceStatus,
    AttendanceVersion,
    ParentSignal,
    PickupMethod,
)
from deskbell.models.notifications import Notification
from deskbell.models.outbox import DeliveryStatus, OutboxMessage
from deskbell.models.roster import Student
from deskbell.rows import list_row_dicts

IS_WAITING_FOR_GUARDIAN = and_(
    Attendance.check_out_at.is_not(None),
    or_(Attendance.pickup_method.is_(None), Attendance.pickup_method == PickupMethod.AUTOMATIC),
    Attendance.parent_signal != ParentSignal.ARRIVED,
    or_(Attendance.signal_at.is_(None), Attendance.signal_at < Attendance.check_out_at),
)
# An alert counts while it is still on its way.
HAS_DELIVERABLE_PICKUP_ALERT = (
    select(AttendanceAlert.notification_id)
    .join(AttendanceAlert.notification)
    .outerjoin(AttendanceAlert.outbox_message)
    .where(
        AttendanceAlert.attendance_id == Attendance.id,
        or_(*(AttendanceAlert.kind == kind for kind in PICKUP_ALERT_KINDS)),
        Notification.created_at >= Attendance.check_out_at,
        or_(
            AttendanceAlert.fallback_due_at.is_not(None),
            Notification.acknowledged_at.is_not(None),
            OutboxMessage.status != DeliveryStatus.FAILED,
        ),
    )
    .exists()
)
IS_GUARDIAN_UNREACHED = case((IS_WAITING_FOR_GUARDIAN, ~HAS_DELIVERABLE_PICKUP_ALERT), else_=False)

CENTER_ATTENDANCE_QUERY = (
    select(
        Attendance.__table__,
        IS_GUARDIAN_UNREACHED.label("is_guardian_unreached"),
        AttendanceVersion.version,
    )
    .join(Student, Student.id == Attendance.student_id)
    .outerjoin(AttendanceVersion, AttendanceVersion.student_id == Attendance.student_id)
    .where(
        Attendance.center_id == bindparam("center_id"),
        match_dates_from_first_date(Attendance.date),
        Student.deleted_at.is_(None),
    )
    .order_by(Attendance.started_at, Attendance.auto_close_at.nulls_first())
)
STUDENT_ATTENDANCE_QUERY = CENTER_ATTENDANCE_QUERY.where(Attendance.student_id.in_(STUDENT_IDS))

EARLIEST_INSTANT = datetime.min.replace(tzinfo=UTC)
GUARDIAN_FIELD_OVERRIDES = {
    "absence_reason": None,
    "is_guardian_unreached": False,
    "undo_event_ids": (),
}


class RecordedDays(NamedTuple):
    """Attendances, with the versions that the same database snapshot held."""

    attendances_by_day: dict[DayKey, list[AttendanceSchema]]
    version_by_student_id: dict[UUID, int]


def load_recorded_days(
    center_id: UUID, student_ids: Collection[UUID] | None, first_date: date
) -> RecordedDays:
    """Load from first_date on. student_ids of None selects the whole center."""
    result = db.session.connection().execute(
        CENTER_ATTENDANCE_QUERY if student_ids is None else STUDENT_ATTENDANCE_QUERY,
        {"center_id": center_id, "student_ids": list(student_ids or ()), "first_date": first_date},
    )
    days = RecordedDays({}, {})
    for columns in list_row_dicts(result):
        attendance = serialize_attendance(columns)
        key = DayKey(attendance.student_id, attendance.date)
        days.attendances_by_day.setdefault(key, []).append(attendance)
        days.version_by_student_id[key.student_id] = columns["version"] or 0
    return days


def serialize_attendance(columns: dict[str, Any]) -> AttendanceSchema:
    """columns holds the values of an Attendance by column name."""
    slot = columns["slot_id"] and {
        "id": columns["slot_id"],
        "subject": columns["slot_subject"],
        "starts_at": columns["slot_starts_at"],
        "ends_at": columns["slot_ends_at"],
    }
    return AttendanceSchema.model_validate(columns | {"slot": slot})


def list_day_attendances(
    key: DayKey, recorded_days: RecordedDays, schedules: dict[DayKey, DaySchedule]
) -> list[AttendanceSchema]:
    """Return the recorded attendances, and one for each slot that has none, in time order."""
    recorded = recorded_days.attendances_by_day.get(key, [])
    schedule = schedules.get(key)
    if schedule is None:
        return recorded
    recorded_slot_ids = {attendance.slot_id for attendance in recorded}
    status = AttendanceStatus.ABSENT if schedule.is_absence_reported else AttendanceStatus.EXPECTED
    unrecorded = [
        AttendanceSchema(
            student_id=key.student_id,
            date=key.date,
            status=status,
            slot_id=slot.id,
            slot=slot._asdict(),
            is_absence_reported=schedule.is_absence_reported,
            absence_reason=schedule.absence_reason,
        )
        for slot in schedule.slot_by_id.values()
        if slot.id not in recorded_slot_ids
    ]
    return sorted(recorded + unrecorded, key=get_start_time) if unrecorded else recorded


def get_start_time(attendance: AttendanceSchema) -> datetime:
    candidates = (
        attendance.check_in_at,
        attendance.check_out_at,
        attendance.picked_up_at,
        attendance.slot.starts_at if attendance.slot else None,
    )
    return next(filter(None, candidates), EARLIEST_INSTANT)


def build_day(
    key: DayKey, version: int, recorded_days: RecordedDays, schedules: dict[DayKey, DaySchedule]
) -> StudentDaySchema:
    return StudentDaySchema(
        student_id=key.student_id,
        date=key.date,
        version=version,
        attendances=list_day_attendances(key, recorded_days, schedules),
    )


def hide_staff_fields(attendances: list[AttendanceSchema]) -> list[AttendanceSchema]:
    return [attendance.model_copy(update=GUARDIAN_FIELD_OVERRIDES) for attendance in attendances]


def build_guardian_day(day: StudentDaySchema) -> StudentDaySchema:
    return day.model_copy(update={"attendances": hide_staff_fields(day.attendances)})
