"""Access to one thread: its guardian, its messages and its read state."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, select, update
from sqlalchemy.orm import joinedload

from deskbell.api.cache_tags import THREADS_TAG
from deskbell.api.pagination import Page, PageQuery, fetch_page
from deskbell.clock import get_current_time
from deskbell.errors import NotFoundError
from deskbell.extensions import db
from deskbell.messaging.channels import find_unavailable_reason
from deskbell.models.memberships import Guardian, Membership, StaffMember
from deskbell.models.messaging import Message, MessageChannel, SenderType, Thread
from deskbell.models.outbox import OutboxMessage
from deskbell.realtime.events import emit_cache_invalidation
from deskbell.realtime.rooms import get_admin_and_desk_rooms, get_guardian_rooms


def get_thread_guardian(membership: Membership, thread_id: UUID) -> Guardian:
    """Raises NotFoundError for the thread of another guardian or another center."""
    guardian = db.session.get(Guardian, thread_id)
    is_other_guardian = isinstance(membership, Guardian) and membership.id != thread_id
    if guardian is None or guardian.center_id != membership.center_id or is_other_guardian:
        raise NotFoundError("thread", thread_id)
    return guardian


def list_messages(guardian: Guardian, query: PageQuery) -> Page[Message]:
    statement = (
        select(Message)
        .where(Message.thread_id == guardian.id)
        .options(
            joinedload(Message.staff_member).load_only(StaffMember.name),
            joinedload(Message.outbox_message).load_only(OutboxMessage.status),
        )
    )
    return fetch_page(statement, Message.sent_at, query)


def find_default_channel(guardian: Guardian) -> MessageChannel | None:
    """Return the channel that guardian last wrote on, or else the first available one."""
    available_channels = [
        channel for channel in MessageChannel if not find_unavailable_reason(guardian, channel)
    ]
    last_channel = db.session.scalar(
        select(Message.channel)
        .where(Message.thread_id == guardian.id, Message.sender_type == SenderType.GUARDIAN)
        .order_by(Message.sent_at.desc())
        .limit(1)
    )
    if last_channel in available_channels:
        return last_channel
    return available_channels[0] if available_channels else None


def match_unread_messages(reader: Membership) -> ColumnElement[bool]:
    sender_type = SenderType.STAFF if isinstance(reader, Guardian) else SenderType.GUARDIAN
    return and_(Message.sender_type == sender_type, Message.read_at.is_(None))


def count_unread_items(reader: Membership) -> int:
    """Count a guardian's unread messages, or the unread threads of a staff member's inbox."""
    if isinstance(reader, Guardian):
        statement = select(func.count()).where(Message.thread_id == reader.id)
    else:
        statement = (
            select(func.count(Message.thread_id.distinct()))
            .join(Message.thread)
            .where(Thread.center_id == reader.center_id)
        )
    return db.session.scalars(statement.where(match_unread_messages(reader))).one()


def mark_thread_read(reader: Membership, thread_id: UUID, last_message_id: UUID) -> None:
    """Mark the messages up to last_message_id as read. A later one stays unread."""
    guardian = get_thread_guardian(reader, thread_id)
    last_message = db.session.get(Message, last_message_id)
    if last_message is None or last_message.thread_id != guardian.id:
        raise NotFoundError("message", last_message_id)
    updated_ids = db.session.scalars(
        update(Message)
        .where(
            Message.thread_id == guardian.id,
            Message.sent_at <= last_message.sent_at,
            match_unread_messages(reader),
        )
        .values(read_at=get_current_time())
        .returning(Message.id)
    ).all()
    if updated_ids:
        emit_cache_invalidation(get_reader_rooms(reader), THREADS_TAG)


def get_reader_rooms(reader: Membership) -> list[str]:
    if isinstance(reader, Guardian):
        return get_guardian_rooms([reader])
    return get_admin_and_desk_rooms(reader.center_id)
