from datetime import date, datetime, time
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from deskbell.models.base import Entity, map_foreign_key
from deskbell.models.memberships import StaffMember

MAX_POST_LENGTH = 2000


class ShiftStatus(StrEnum):
    ASSIGNED = "assigned"
    COVER_OPEN = "cover_open"
    COVERED = "covered"


class Shift(Entity):
    __tablename__ = "shifts"
    __table_args__ = (
        CheckConstraint('start < "end"', name="time_order"),
        CheckConstraint("staff_id IS NOT NULL OR status = 'cover_open'", name="unassigned_is_open"),
        Index(None, "center_id", "start"),
        Index(None, "staff_id", "end"),
    )

    center_id: Mapped[UUID] = map_foreign_key("centers", index=False)
    # Null for an unassigned shift, which has an open cover request that anyone can take.
    staff_id: Mapped[UUID | None] = map_foreign_key("staff_members", index=False)
    start: Mapped[datetime]
    end: Mapped[datetime]
    status: Mapped[ShiftStatus] = mapped_column(default=ShiftStatus.ASSIGNED)
    # Shared by the occurrences of a weekly shift.
    series_id: Mapped[UUID | None] = mapped_column(index=True)

    staff_member: Mapped[StaffMember | None] = relationship()

    @property
    def staff_name(self) -> str | None:
        return self.staff_member.name if self.staff_member else None


class CoverStatus(StrEnum):
    OPEN = "open"
    TAKEN = "taken"
    CANCELED = "canceled"


class CoverRequest(Entity):
    __tablename__ = "cover_requests"
    __table_args__ = (
        Index(
            "uq_cover_requests_open",
            "shift_id",
            unique=True,
            postgresql_where=text("status = 'open'"),
        ),
        CheckConstraint("(status = 'taken') = (taken_at IS NOT NULL)", name="taken_at_presence"),
    )

    shift_id: Mapped[UUID] = map_foreign_key("shifts")
    # Null for the request of an unassigned shift.
    requested_by_id: Mapped[UUID | None] = map_foreign_key("staff_members", ondelete="SET NULL")
    taken_by_id: Mapped[UUID | None] = map_foreign_key("staff_members", ondelete="SET NULL")
    taken_at: Mapped[datetime | None]
    status: Mapped[CoverStatus] = mapped_column(default=CoverStatus.OPEN)

    shift: Mapped[Shift] = relationship()


class Availability(Entity):
    """A weekly time range in the center's time zone."""

    __tablename__ = "availabilities"
    __table_args__ = (
        CheckConstraint("weekday BETWEEN 0 AND 6", name="weekday_range"),
        CheckConstraint('start < "end"', name="time_order"),
        UniqueConstraint("staff_id", "weekday", "start"),
    )

    staff_id: Mapped[UUID] = map_foreign_key("staff_members", index=False)
    weekday: Mapped[int]
    start: Mapped[time]
    end: Mapped[time]


class TimeOffStatus(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    DECLINED = "declined"


class TimeOff(Entity):
    """Whole days from starts_on through ends_on, inclusive."""

    __tablename__ = "time_off"
    __table_args__ = (
        CheckConstraint("starts_on <= ends_on", name="date_order"),
        Index(None, "staff_id", "ends_on"),
    )

    staff_id: Mapped[UUID] = map_foreign_key("staff_members", index=False)
    starts_on: Mapped[date]
    ends_on: Mapped[date]
    reason: Mapped[str | None]
    status: Mapped[TimeOffStatus] = mapped_column(default=TimeOffStatus.PENDING)

    staff_member: Mapped[StaffMember] = relationship()


class Certification(Entity):
    __tablename__ = "certifications"

    staff_id: Mapped[UUID] = map_foreign_key("staff_members")
    name: Mapped[str]
    # The last date on which it is valid.
    expires_on: Mapped[date]
    # The photo's id in FileStorage.
    file_id: Mapped[UUID | None] = mapped_column(unique=True)

    staff_member: Mapped[StaffMember] = relationship()


class TeamPost(Entity):
    __tablename__ = "team_posts"
    __table_args__ = (
        CheckConstraint(f"char_length(body) <= {MAX_POST_LENGTH}", name="body_length"),
        Index(None, "center_id", "created_at", "id"),
    )

    center_id: Mapped[UUID] = map_foreign_key("centers", index=False)
    author_id: Mapped[UUID] = map_foreign_key("staff_members")
    body: Mapped[str]

    author: Mapped[StaffMember] = relationship()

    @property
    def author_name(self) -> str:
        return self.author.name
