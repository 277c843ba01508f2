from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from deskbell.clock import get_current_time
from deskbell.models.base import Entity, map_foreign_key
from deskbell.models.memberships import Guardian


class OutboxChannel(StrEnum):
    EMAIL = "email"
    SMS = "sms"


class DeliveryStatus(StrEnum):
    QUEUED = "queued"
    SENT = "sent"
    FAILED = "failed"


class OutboxMessage(Entity):
    """An outgoing SMS or email, written in the transaction that caused it."""

    __tablename__ = "outbox_messages"
    __table_args__ = (
        Index(
            "ix_outbox_messages_due", "next_attempt_at", postgresql_where=text("status = 'queued'")
        ),
    )

    center_id: Mapped[UUID] = map_foreign_key("centers")
    guardian_id: Mapped[UUID | None] = map_foreign_key("guardians")
    channel: Mapped[OutboxChannel]
    recipient: Mapped[str]
    subject: Mapped[str | None]
    body: Mapped[str]
    html_body: Mapped[str | None]
    reply_to: Mapped[str | None]
    status: Mapped[DeliveryStatus] = mapped_column(default=DeliveryStatus.QUEUED)
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime] = mapped_column(default=get_current_time)
    # The cache tag that staff apps refetch when status changes.
    cache_tag: Mapped[str | None]

    guardian: Mapped[Guardian | None] = relationship()
