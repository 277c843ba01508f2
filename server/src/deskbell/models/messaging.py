from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, CheckConstraint, ForeignKey, Index, Text, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column, relationship

from deskbell.models.base import Entity, map_foreign_key
from deskbell.models.memberships import Guardian, StaffMember
from deskbell.models.outbox import DeliveryStatus, OutboxMessage

MAX_MESSAGE_LENGTH = 2000


class SenderType(StrEnum):
    GUARDIAN = "guardian"
    STAFF = "staff"


class MessageChannel(StrEnum):
    APP = "app"
    EMAIL = "email"
    SMS = "sms"


class Thread(Entity):
    """A guardian's conversation with the center. Its first message creates the row."""

    __tablename__ = "threads"
    __table_args__ = (Index(None, "center_id", "last_message_at", "id"),)

    # Shared with the guardian, so that a thread has an id before it has a row.
    id: Mapped[UUID] = mapped_column(
        ForeignKey("guardians.id", ondelete="CASCADE"), primary_key=True
    )
    center_id: Mapped[UUID] = map_foreign_key("centers", index=False)
    last_message_at: Mapped[datetime]

    guardian: Mapped[Guardian] = relationship()


class Message(Entity):
    __tablename__ = "messages"
    __table_args__ = (
        UniqueConstraint("thread_id", "sent_at"),
        UniqueConstraint("thread_id", "sender_type", "client_message_id"),
        CheckConstraint(f"char_length(body) <= {MAX_MESSAGE_LENGTH}", name="body_length"),
        Index(
            "ix_messages_unread",
            "thread_id",
            "sender_type",
            postgresql_where=text("read_at IS NULL"),
        ),
        Index(None, "search_terms", postgresql_using="gin"),
    )

    thread_id: Mapped[UUID] = map_foreign_key("threads", index=False)
    # The idempotency key: chosen by the app, or derived from an inbound email's or SMS's own id.
    client_message_id: Mapped[str]
    sender_type: Mapped[SenderType]
    staff_member_id: Mapped[UUID | None] = map_foreign_key("staff_members", ondelete="SET NULL")
    channel: Mapped[MessageChannel]
    body: Mapped[str]
    # The words of body, as messaging/search.py indexes them.
    search_terms: Mapped[str] = mapped_column(TSVECTOR, deferred=True)
    sent_at: Mapped[datetime]
    # When the other side read it. Staff share one inbox, so one of them reads for all.
    read_at: Mapped[datetime | None]
    outbox_message_id: Mapped[UUID | None] = map_foreign_key("outbox_messages", ondelete="SET NULL")
    # The file names of an inbound email's attachments. An unnamed one is an empty string.
    dropped_attachment_names: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    is_truncated: Mapped[bool] = mapped_column(default=False)

    thread: Mapped[Thread] = relationship()
    staff_member: Mapped[StaffMember | None] = relationship()
    outbox_message: Mapped[OutboxMessage | None] = relationship()

    @property
    def staff_name(self) -> str | None:
        return self.staff_member.name if self.staff_member else None

    @property
    def delivery_status(self) -> DeliveryStatus:
        return self.outbox_message.status if self.outbox_message else DeliveryStatus.SENT
