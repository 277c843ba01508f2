"""Locks students and loads what their folds need, with the same statements for any batch size."""

from collections.abc import Collection
from dataclasses import dataclass, field
from datetime import date, datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import bindparam, literal, literal_column, or_, select
from sqlalchemy.dialects.postgresql import insert

from deskbell.attendance.fold import ONE_DAY, build_attendances
from deskbell.attendance.schedules import (
    STUDENT_IDS,
    DayKey,
    DaySchedule,
    load_schedules,
    match_dates_from_first_date,
)
from deskbell.attendance.visits import DatedSlot, Event, Visit
from deskbell.clock import get_local_date
from deskbell.extensions import db
from deskbell.models.attendance import Attendance, AttendanceEvent, AttendanceVersion
from deskbell.models.centers import Center
from deskbell.models.roster import Student

# Locks are taken in id order, so that overlapping batches cannot deadlock.
LOCKED_STUDENTS = (
    select(Student.id, Student.name)
    .where(
        Student.id.in_(STUDENT_IDS),
        Student.center_id == bindparam("center_id"),
        Student.deleted_at.is_(None),
    )
    .order_by(Student.id)
    .with_for_update(key_share=True)
    .cte()
)
INCREMENTED_VERSIONS = (
    insert(AttendanceVersion)
    .from_select(["student_id", "version"], select(LOCKED_STUDENTS.c.id, literal(1)))
    .on_conflict_do_update(
        index_elements=["student_id"], set_={"version": AttendanceVersion.version + 1}
    )
    .returning(AttendanceVersion.student_id, AttendanceVersion.version)
    .cte()
)
LOCK_STATEMENT = select(LOCKED_STUDENTS, INCREMENTED_VERSIONS.c.version).join_from(
    LOCKED_STUDENTS, INCREMENTED_VERSIONS, LOCKED_STUDENTS.c.id == INCREMENTED_VERSIONS.c.student_id
)

EVENT_QUERY = (
    select(AttendanceEvent.student_id, *(getattr(AttendanceEvent, name) for name in Event._fields))
    .where(
        AttendanceEvent.student_id.in_(STUDENT_IDS),
        or_(
            match_dates_from_first_date(AttendanceEvent.date),
            # An undo applies whatever its own date. A literal lets the partial index match.
            AttendanceEvent.type == literal_column("'undo'"),
        ),
    )
    .order_by(AttendanceEvent.receipt_number)
)
STORED_VISIT_QUERY = select(
    Attendance.student_id,
    Attendance.id,
    Attendance.date,
    Attendance.client_event_id,
    Attendance.auto_close_at,
    Attendance.announced_event_ids,
    Attendance.slot_id,
    Attendance.slot_subject,
    Attendance.slot_starts_at,
    Attendance.slot_ends_at,
).where(Attendance.student_id.in_(STUDENT_IDS), match_dates_from_first_date(Attendance.date))


class LockedStudent(NamedTuple):
    id: UUID
    name: str
    version: int


class StoredVisit(NamedTuple):
    id: UUID
    date: date
    client_event_id: UUID
    auto_close_at: datetime | None


@dataclass
class Timeline:
    """One student's events, in order of receipt, with their slots and stored visits."""

    student: LockedStudent
    timezone: str
    stored_events: list[Event] = field(default_factory=list)
    new_events: list[Event] = field(default_factory=list)
    stored_visits: list[StoredVisit] = field(default_factory=list)
    announced_event_ids: set[UUID] = field(default_factory=set)
    slots_by_date: dict[date, list[DatedSlot]] = field(default_factory=dict)

    @property
    def events(self) -> list[Event]:
        return self.stored_events + self.new_events

    def fold_events(self, events: list[Event], now: datetime) -> list[Visit]:
        return build_attendances(events, self.slots_by_date, self.timezone, now)

    def add_slot(self, slot_date: date, slot: DatedSlot) -> None:
        """Add slot unless slot_date already has one with its id."""
        slots = self.slots_by_date.setdefault(slot_date, [])
        if all(existing_slot.id != slot.id for existing_slot in slots):
            slots.append(slot)


@dataclass(frozen=True)
class TimelineBatch:
    """The timelines of locked students. Only days from first_date on may be saved."""

    center: Center
    now: datetime
    first_date: date
    timelines: dict[UUID, Timeline]
    schedules: dict[DayKey, DaySchedule]


def lock_students(center_id: UUID, student_ids: Collection[UUID]) -> list[LockedStudent]:
    """Lock those of student_ids that the center has, and increment their versions."""
    rows = db.session.connection().execute(
        LOCK_STATEMENT, {"center_id": center_id, "student_ids": list(student_ids)}
    )
    return [LockedStudent(*row) for row in rows.all()]


def load_timelines(
    center: Center, students: list[LockedStudent], first_date: date, now: datetime
) -> TimelineBatch:
    timelines = {student.id: Timeline(student, center.timezone) for student in students}
    # The day before decides where an overnight check-out on first_date belongs.
    load_events(timelines, first_date - ONE_DAY)
    if any(timeline.stored_events for timeline in timelines.values()):
        load_stored_visits(timelines, first_date)
    # Added after the stored visits' copies, so that an edited slot changes no recorded visit.
    schedules = load_schedules(center, timelines, first_date, get_local_date(center.timezone, now))
    for key, schedule in schedules.items():
        for slot in schedule.slot_by_id.values():
            timelines[key.student_id].add_slot(key.date, slot)
    return TimelineBatch(center, now, first_date, timelines, schedules)


def load_events(timelines: dict[UUID, Timeline], first_date: date) -> None:
    rows = db.session.connection().execute(
        EVENT_QUERY, {"student_ids": list(timelines), "first_date": first_date}
    )
    for student_id, *event_values in rows.all():
        timelines[student_id].stored_events.append(Event(*event_values))


def load_stored_visits(timelines: dict[UUID, Timeline], first_date: date) -> None:
    rows = db.session.connection().execute(
        STORED_VISIT_QUERY, {"student_ids": list(timelines), "first_date": first_date}
    )
    for row in rows.all():
        timeline = timelines[row.student_id]
        timeline.stored_visits.append(
            StoredVisit(row.id, row.date, row.client_event_id, row.auto_close_at)
        )
        timeline.announced_event_ids.update(row.announced_event_ids)
        if row.slot_id:
            slot = DatedSlot(row.slot_id, row.slot_subject, row.slot_starts_at, row.slot_ends_at)
            timeline.add_slot(row.date, slot)
