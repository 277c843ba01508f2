from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped

from deskbell.models.base import Entity, map_foreign_key


class NotificationCategory(StrEnum):
    CHECK_IN = "check_in"
    PICKUP = "pickup"
    MESSAGE = "message"
    ANNOUNCEMENT = "announcement"
    SCHEDULE = "schedule"


class NotificationTarget(StrEnum):
    """The screen that a tap opens."""

    STUDENT = "student"
    THREAD = "thread"
    ANNOUNCEMENT = "announcement"
    SCHEDULE = "schedule"
    SCHEDULE_REQUESTS = "schedule_requests"
    TEAM = "team"
    TIME_OFF = "time_off"


class Notification(Entity):
    __tablename__ = "notifications"

    user_id: Mapped[UUID] = map_foreign_key("users")
    center_id: Mapped[UUID] = map_foreign_key("centers")
    student_id: Mapped[UUID | None] = map_foreign_key("students")
    category: Mapped[NotificationCategory]
    title: Mapped[str]
    body: Mapped[str]
    target: Mapped[NotificationTarget]
    # The student's id for STUDENT, the guardian's for THREAD, the announcement's for ANNOUNCEMENT.
    target_id: Mapped[UUID | None]
    acknowledged_at: Mapped[datetime | None]


class NotificationPreference(Entity):
    """A category without a row is enabled."""

    __tablename__ = "notification_preferences"
    __table_args__ = (UniqueConstraint("user_id", "category"),)

    user_id: Mapped[UUID] = map_foreign_key("users", index=False)
    category: Mapped[NotificationCategory]
    enabled: Mapped[bool]
