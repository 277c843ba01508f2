import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, BigInteger, ForeignKey, Identity, Index, UniqueConstraint, Uuid, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from deskbell.models.base import Base, Entity, map_foreign_key
from deskbell.models.memberships import Guardian
from deskbell.models.notifications import Notification
from deskbell.models.outbox import OutboxMessage


class AttendanceEventType(StrEnum):
    CHECK_IN = "check_in"
    CHECK_OUT = "check_out"
    PICK_UP = "pick_up"
    MARK_ABSENT = "mark_absent"
    UNDO = "undo"


class EventRejectionCode(StrEnum):
    UNKNOWN_STUDENT = "unknown_student"
    SUBSCRIPTION_REQUIRED = "subscription_required"
    EVENT_TOO_OLD = "event_too_old"


class AttendanceStatus(StrEnum):
    # Computed from enrollments, and never stored.
    EXPECTED = "expected"
    CHECKED_IN = "checked_in"
    READY = "ready"
    PICKED_UP = "picked_up"
    ABSENT = "absent"


class PickupMethod(StrEnum):
    """How a visit ended. Only STAFF is a handover that somebody saw."""

    STAFF = "staff"
    AUTOMATIC = "automatic"
    NEXT_VISIT = "next_visit"


class CollectorType(StrEnum):
    GUARDIAN = "guardian"
    CONTACT = "contact"
    OTHER = "other"
    ALONE = "alone"


class ParentSignal(StrEnum):
    NONE = "none"
    LATE = "late"
    ARRIVED = "arrived"


class AlertKind(StrEnum):
    CHECKED_IN = "checked_in"
    READY = "ready"
    ENDED = "ended"
    NOTE_ADDED = "note_added"
    VISIT_UNDONE = "visit_undone"
    CHECK_OUT_UNDONE = "check_out_undone"
    PICKUP_UNDONE = "pickup_undone"


OPEN_STATUSES = (AttendanceStatus.CHECKED_IN, AttendanceStatus.READY)
# The alerts from which a guardian learns that the student is waiting.
PICKUP_ALERT_KINDS = (AlertKind.READY, AlertKind.ENDED, AlertKind.PICKUP_UNDONE)
RETRACTED_KINDS_BY_CORRECTION = {
    AlertKind.VISIT_UNDONE: (AlertKind.CHECKED_IN, AlertKind.READY, AlertKind.ENDED),
    AlertKind.CHECK_OUT_UNDONE: (AlertKind.READY, AlertKind.ENDED, AlertKind.NOTE_ADDED),
    AlertKind.PICKUP_UNDONE: (AlertKind.ENDED,),
}


class AttendanceEvent(Entity):
    """One desk action. Rows are append-only."""

    __tablename__ = "attendance_events"
    __table_args__ = (
        UniqueConstraint("center_id", "client_event_id"),
        Index(None, "student_id", "date"),
        Index("ix_attendance_events_undo", "student_id", postgresql_where=text("type = 'undo'")),
    )

    center_id: Mapped[UUID] = map_foreign_key("centers", index=False)
    student_id: Mapped[UUID] = map_foreign_key("students", index=False)
    client_event_id: Mapped[UUID]
    receipt_number: Mapped[int] = mapped_column(BigInteger, Identity())
    type: Mapped[AttendanceEventType]
    at: Mapped[datetime.datetime]
    date: Mapped[datetime.date]
    note: Mapped[str | None]
    # A client_event_id, which may not have arrived yet.
    target_event_id: Mapped[UUID | None]
    is_new_visit: Mapped[bool]
    # As the device sent it. It has an effect only if it is one of the student's slots on date.
    slot_id: Mapped[UUID | None]
    collector_type: Mapped[CollectorType | None]
    collector_name: Mapped[str | None]
    is_restriction_acknowledged: Mapped[bool] = mapped_column(default=False)
    recorded_by_id: Mapped[UUID | None] = map_foreign_key("staff_members", ondelete="SET NULL")
    recorded_by_name: Mapped[str]
    synced_by_id: Mapped[UUID | None] = map_foreign_key("staff_members", ondelete="SET NULL")


class AttendanceRejection(Entity):
    """The result of a rejected event, which its replays get too."""

    __tablename__ = "attendance_rejections"
    __table_args__ = (UniqueConstraint("center_id", "client_event_id"),)

    center_id: Mapped[UUID] = map_foreign_key("centers", index=False)
    client_event_id: Mapped[UUID]
    code: Mapped[EventRejectionCode]


class Attendance(Entity):
    """A visit or a marked absence. Its status, times and note come from build_attendances."""

    __tablename__ = "attendances"
    __table_args__ = (
        Index(None, "center_id", "date"),
        Index(None, "student_id", "date"),
        Index(None, "student_id", "started_at", "id"),
        Index(
            "uq_attendances_open_visit",
            "student_id",
            "date",
            unique=True,
            postgresql_where=text("status IN ('checked_in', 'ready')"),
        ),
        Index(None, "auto_close_at", postgresql_where=text("auto_close_at IS NOT NULL")),
    )

    center_id: Mapped[UUID] = map_foreign_key("centers", index=False)
    student_id: Mapped[UUID] = map_foreign_key("students", index=False)
    date: Mapped[datetime.date]
    status: Mapped[AttendanceStatus]
    # The id and the time of the earliest event.
    client_event_id: Mapped[UUID]
    started_at: Mapped[datetime.datetime]
    # The slot's values are copied, so that editing it never changes a recorded visit.
    slot_id: Mapped[UUID | None] = map_foreign_key("slots", ondelete="SET NULL")
    slot_subject: Mapped[str | None]
    slot_starts_at: Mapped[datetime.datetime | None]
    slot_ends_at: Mapped[datetime.datetime | None]
    check_in_at: Mapped[datetime.datetime | None]
    check_out_at: Mapped[datetime.datetime | None]
    note: Mapped[str | None]
    note_author_name: Mapped[str | None]
    # Null unless pickup_method is STAFF.
    picked_up_at: Mapped[datetime.datetime | None]
    pickup_method: Mapped[PickupMethod | None]
    collector_type: Mapped[CollectorType | None]
    collector_name: Mapped[str | None]
    # Null unless the visit is open.
    auto_close_at: Mapped[datetime.datetime | None]
    undo_event_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid, dimensions=1))
    # The visit's events that an alert has reported.
    announced_event_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid, dimensions=1), default=list)
    parent_signal: Mapped[ParentSignal] = mapped_column(default=ParentSignal.NONE)
    signal_at: Mapped[datetime.datetime | None]
    signal_guardian_name: Mapped[str | None]


class AttendanceVersion(Base):
    """Increases whenever a student's attendance is written, so that apps can order updates."""

    __tablename__ = "attendance_versions"

    student_id: Mapped[UUID] = mapped_column(
        ForeignKey("students.id", ondelete="CASCADE"), primary_key=True
    )
    version: Mapped[int]


class AttendanceAlert(Base):
    """The delivery state of one notification about a visit."""

    __tablename__ = "attendance_alerts"
    __table_args__ = (
        Index(None, "fallback_due_at", postgresql_where=text("fallback_due_at IS NOT NULL")),
    )

    notification_id: Mapped[UUID] = mapped_column(
        ForeignKey("notifications.id", ondelete="CASCADE"), primary_key=True
    )
    guardian_id: Mapped[UUID] = map_foreign_key("guardians")
    # Not a foreign key: a correction refers to a visit that an undo has removed.
    attendance_id: Mapped[UUID] = mapped_column(index=True)
    kind: Mapped[AlertKind]
    # Null once the fallback has been sent, skipped or canceled.
    fallback_due_at: Mapped[datetime.datetime | None]
    outbox_message_id: Mapped[UUID | None] = map_foreign_key("outbox_messages", ondelete="SET NULL")

    notification: Mapped[Notification] = relationship()
    guardian: Mapped[Guardian] = relationship()
    outbox_message: Mapped[OutboxMessage | None] = relationship()
