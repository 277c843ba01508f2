import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, UniqueConstraint
from sqlalchemy.orm import Mapped, relationship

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
    __table_args__ = (CheckConstraint("starts_on <= ends_on", name="date_order"),)

    student_id: Mapped[UUID] = map_foreign_key("students")
    slot_id: Mapped[UUID] = map_foreign_key("slots")
    starts_on: Mapped[datetime.date]
    ends_on: Mapped[datetime.date | None]

    student: Mapped[Student] = relationship()
    slot: Mapped[Slot] = relationship()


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
