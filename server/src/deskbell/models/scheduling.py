import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from deskbell.models.base import Entity, map_foreign_key
from deskbell.models.roster import Student


class Slot(Entity):
    """A weekly class time, in the center's time zone."""

    __tablename__ = "slots"
    __table_args__ = (
        CheckConstraint("weekday BETWEEN 0 AND 6", name="weekday_range"),
        CheckConstraint("start_time < end_time", name="time_order"),
        CheckConstraint("capacity >= 1", name="positive_capacity"),
    )

    center_id: Mapped[UUID] = map_foreign_key("centers")
    weekday: Mapped[int]
    start_time: Mapped[datetime.time]
    end_time: Mapped[datetime.time]
    capacity: Mapped[int]
    subject: Mapped[str]
    # A removed slot keeps its row for the attendances and requests that refer to it.
    deleted_at: Mapped[datetime.datetime | None]


class Enrollment(Entity):
    """A student's seat in a slot from starts_on through ends_on, inclusive."""

    __tablename__ = "enrollments"
    __table_args__ = (
        CheckConstraint("starts_on <= ends_on", name="date_order"),
        Index(
            "uq_enrollments_open_ended",
            "student_id",
            "slot_id",
            unique=True,
            postgresql_where=text("ends_on IS NULL"),
        ),
    )

    student_id: Mapped[UUID] = map_foreign_key("students")
    slot_id: Mapped[UUID] = map_foreign_key("slots")
    starts_on: Mapped[datetime.date]
    ends_on: Mapped[datetime.date | None]

    student: Mapped[Student] = relationship()
    slot: Mapped[Slot] = relationship()


class ScheduleRequestStatus(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    DECLINED = "declined"
    WITHDRAWN = "withdrawn"


class DeclineReason(StrEnum):
    """Why the server declined a request. A staff member's own decline has none."""

    SLOT_FULL = "slot_full"
    SLOT_CHANGED = "slot_changed"
    ENROLLMENT_CHANGED = "enrollment_changed"


class ScheduleRequest(Entity):
    """A guardian's request to move a student's seat to another slot, from starts_on on."""

    __tablename__ = "schedule_requests"
    __table_args__ = (
        CheckConstraint("from_slot_id <> to_slot_id", name="distinct_slots"),
        Index(None, "center_id", "created_at", "id"),
        Index(
            "uq_schedule_requests_pending",
            "center_id",
            "student_id",
            unique=True,
            postgresql_where=text("decided_at IS NULL"),
        ),
        CheckConstraint("(status = 'pending') = (decided_at IS NULL)", name="decision_time"),
    )

    center_id: Mapped[UUID] = map_foreign_key("centers", index=False)
    student_id: Mapped[UUID] = map_foreign_key("students")
    from_slot_id: Mapped[UUID] = map_foreign_key("slots")
    to_slot_id: Mapped[UUID] = map_foreign_key("slots")
    starts_on: Mapped[datetime.date]
    reason: Mapped[str | None]
    status: Mapped[ScheduleRequestStatus] = mapped_column(default=ScheduleRequestStatus.PENDING)
    decline_reason: Mapped[DeclineReason | None]
    decline_note: Mapped[str | None]
    decided_by: Mapped[UUID | None] = map_foreign_key("staff_members", ondelete="SET NULL")
    decided_at: Mapped[datetime.datetime | None]

    student: Mapped[Student] = relationship()
    from_slot: Mapped[Slot] = relationship(foreign_keys=from_slot_id)
    to_slot: Mapped[Slot] = relationship(foreign_keys=to_slot_id)


class Closure(Entity):
    """Dates on which nobody is expected, from starts_on through ends_on, inclusive."""

    __tablename__ = "closures"
    __table_args__ = (CheckConstraint("starts_on <= ends_on", name="date_order"),)

    center_id: Mapped[UUID] = map_foreign_key("centers")
    starts_on: Mapped[datetime.date]
    ends_on: Mapped[datetime.date]
    reason: Mapped[str | None]


class ReportedAbsence(Entity):
    """A guardian's notice that the student misses every slot on date."""

    __tablename__ = "reported_absences"
    __table_args__ = (UniqueConstraint("student_id", "date"),)

    student_id: Mapped[UUID] = map_foreign_key("students", index=False)
    date: Mapped[datetime.date]
    reason: Mapped[str | None]

    student: Mapped[Student] = relationship()
