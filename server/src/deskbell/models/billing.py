from datetime import datetime
from uuid import UUID

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped

from deskbell.models.base import Entity, map_foreign_key


class TrialReminder(Entity):
    """Records that a reminder was queued, so that each is sent once."""

    __tablename__ = "trial_reminders"
    __table_args__ = (UniqueConstraint("center_id", "trial_ends_at", "day_count"),)

    center_id: Mapped[UUID] = map_foreign_key("centers", index=False)
    trial_ends_at: Mapped[datetime]
    day_count: Mapped[int]
