"""Reads attendance as far as a membership may see it."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import inspect, select

from deskbell.api.pagination import fetch_page
from deskbell.attendance.days import (
    build_day,
    build_guardian_day,
    hide_staff_fields,
    list_day_attendances,
    load_recorded_days,
    serialize_attendance,
)
from deskbell.attendance.fold import ONE_DAY
from deskbell.attendance.schedules import load_schedules
from deskbell.attendance.schemas import (
    AttendanceDaysSchema,
    AttendanceHistoryQuery,
    AttendancePageSchema,
    AttendanceSchema,
    TodayAttendanceSchema,
)
from deskbell.auth.student_scope import get_visible_student, match_visible_students
from deskbell.clock import get_local_date
from deskbell.extensions import db
from deskbell.models.attendance import OPEN_STATUSES, Attendance, AttendanceVersion, PickupMethod
from deskbell.models.memberships import Guardian, Membership
from deskbell.models.roster import Student


def list_scoped_student_ids(membership: Membership) -> list[UUID] | None:
    """Return a guardian's students, or None for staff, who see the whole center."""
    if not isinstance(membership, Guardian):
        return None
    return list(db.session.scalars(select(Student.id).where(match_visible_students(membership))))


def load_today(membership: Membership) -> TodayAttendanceSchema:
    center = membership.center
    today = get_local_date(center.timezone)
    student_ids = list_scoped_student_ids(membership)
    recorded_days = load_recorded_days(center.id, student_ids, today)
    schedules = load_schedules(center, student_ids, today, today)
    attendances = [
        attendance
        for key in recorded_days.attendances_by_day | schedules
        for attendance in list_day_attendances(key, recorded_days, schedules)
    ]
    if isinstance(membership, Guardian):
        attendances = hide_staff_fields(attendances)
    return TodayAttendanceSchema(date=today, items=attendances)


def load_days(membership: Membership, day_count: int) -> AttendanceDaysSchema:
    """Return day_count days from today, and yesterday where its pickup is still unconfirmed."""
    center = membership.center
    today = get_local_date(center.timezone)
    student_ids = list_scoped_student_ids(membership)
    # Read before the attendances, so that no day is labeled with a version newer than its data.
    versions = load_versions(membership)
    recorded_days = load_recorded_days(center.id, student_ids, today - ONE_DAY)
    versions |= recorded_days.version_by_student_id
    schedules = load_schedules(center, student_ids, today, today + timedelta(days=day_count - 1))
    days = [
        build_day(key, versions.get(key.student_id, 0), recorded_days, schedules)
        for key in recorded_days.attendances_by_day | schedules
        if key.date >= today or any(map(is_awaiting_pickup, recorded_days.attendances_by_day[key]))
    ]
    if isinstance(membership, Guardian):
        days = [build_guardian_day(day) for day in days]
    return AttendanceDaysSchema(
        date=today,
        items=sorted(days, key=lambda day: day.date),
        versions={str(student_id): version for student_id, version in versions.items()},
    )


def load_versions(membership: Membership) -> dict[UUID, int]:
    rows = db.session.execute(
        select(AttendanceVersion.student_id, AttendanceVersion.version)
        .join(Student)
        .where(match_visible_students(membership))
    )
    return {row.student_id: row.version for row in rows}


def is_awaiting_pickup(attendance: AttendanceSchema) -> bool:
    return attendance.status in OPEN_STATUSES or attendance.pickup_method is PickupMethod.AUTOMATIC


def load_history(
    membership: Membership, student_id: UUID, query: AttendanceHistoryQuery
) -> AttendancePageSchema:
    student = get_visible_student(membership, student_id)
    statement = select(Attendance).where(Attendance.student_id == student.id)
    if query.before_date:
        statement = statement.where(Attendance.date < query.before_date)
    page = fetch_page(statement, Attendance.started_at, query)
    attendances = [serialize_attendance(inspect(attendance).dict) for attendance in page.items]
    if isinstance(membership, Guardian):
        attendances = hide_staff_fields(attendances)
    return AttendancePageSchema(items=attendances, next_cursor=page.next_cursor)
