"""Who is expected on a date, from enrollments, closures and reported absences."""

from collections.abc import Collection
from dataclasses import dataclass, field
from datetime import date, timedelta
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Date,
    SQLColumnExpression,
    Uuid,
    and_,
    bindparam,
    extract,
    func,
    or_,
    select,
)

from deskbell.attendance.visits import DatedSlot
from deskbell.clock import build_instant
from deskbell.extensions import db
from deskbell.models.centers import Center
from deskbell.models.roster import Student
from deskbell.models.scheduling import Closure, Enrollment, ReportedAbsence, Slot

# PostgreSQL reuses the plan of an IN list, but plans an array parameter again on every run.
STUDENT_IDS = bindparam("student_ids", type_=Uuid, expanding=True)
# Subqueries hide these values from the planner, which would otherwise plan again for each one.
FIRST_DATE = select(bindparam("first_date", type_=Date)).scalar_subquery()
DATE_ARRAY = select(bindparam("dates", type_=ARRAY(Date))).scalar_subquery()
DATES = func.unnest(DATE_ARRAY).table_valued("date").render_derived()

# Runs once per date. PostgreSQL would run NOT EXISTS once per student.
CLOSURE_ID = (
    select(Closure.id)
    .where(
        Closure.center_id == bindparam("center_id"),
        DATES.c.date.between(Closure.starts_on, Closure.ends_on),
    )
    .limit(1)
    .scalar_subquery()
)
CENTER_SCHEDULE_QUERY = (
    select(
        Enrollment.student_id,
        DATES.c.date,
        ReportedAbsence.id.is_not(None).label("is_absence_reported"),
        ReportedAbsence.reason,
        Enrollment.slot_id,
        Slot.subject,
        Slot.start_time,
        Slot.end_time,
    )
    .join_from(Enrollment, Slot)
    .join(Student, Student.id == Enrollment.student_id)
    .join(DATES, extract("dow", DATES.c.date) == Slot.weekday)
    .outerjoin(
        ReportedAbsence,
        and_(ReportedAbsence.student_id == Student.id, ReportedAbsence.date == DATES.c.date),
    )
    .where(
        Slot.center_id == bindparam("center_id"),
        Slot.deleted_at.is_(None),
        Student.active,
        Student.deleted_at.is_(None),
        Enrollment.starts_on <= DATES.c.date,
        or_(Enrollment.ends_on.is_(None), Enrollment.ends_on >= DATES.c.date),
        CLOSURE_ID.is_(None),
    )
)
STUDENT_SCHEDULE_QUERY = CENTER_SCHEDULE_QUERY.where(Enrollment.student_id.in_(STUDENT_IDS))


class DayKey(NamedTuple):
    student_id: UUID
    date: date


@dataclass
class DaySchedule:
    is_absence_reported: bool = False
    absence_reason: str | None = None
    slot_by_id: dict[UUID, DatedSlot] = field(default_factory=dict)


def match_dates_from_first_date(column: SQLColumnExpression[date]) -> ColumnElement[bool]:
    """Match the first_date parameter and later dates.

    Without an upper bound, PostgreSQL expects a third of all history and does not reuse its plan.
    """
    return column.between(FIRST_DATE, date.max)


def load_schedules(
    center: Center, student_ids: Collection[UUID] | None, first_date: date, last_date: date
) -> dict[DayKey, DaySchedule]:
    """Return the days that have a slot. student_ids of None selects the whole center."""
    day_count = (last_date - first_date).days + 1
    rows = db.session.connection().execute(
        CENTER_SCHEDULE_QUERY if student_ids is None else STUDENT_SCHEDULE_QUERY,
        {
            "center_id": center.id,
            "student_ids": list(student_ids or ()),
            "dates": [first_date + timedelta(days=offset) for offset in range(day_count)],
        },
    )
    schedules: dict[DayKey, DaySchedule] = {}
    dated_slots: dict[tuple[UUID, date], DatedSlot] = {}
    for student_id, day, is_reported, reason, slot_id, subject, start_time, end_time in rows.all():
        if (slot_id, day) not in dated_slots:
            starts_at = build_instant(center.timezone, day, start_time)
            ends_at = build_instant(center.timezone, day, end_time)
            dated_slots[slot_id, day] = DatedSlot(slot_id, subject, starts_at, ends_at)
        schedule = schedules.setdefault(DayKey(student_id, day), DaySchedule(is_reported, reason))
        schedule.slot_by_id[slot_id] = dated_slots[slot_id, day]
    return schedules
