"""Adds messages to threads, from either side and on any channel."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from deskbell.api.cache_tags import MESSAGES_TAG
from deskbell.clock import get_current_time
from deskbell.extensions import db
from deskbell.messaging.channels import enqueue_delivery
from deskbell.messaging.events import emit_message, notify_guardian, notify_inbox_staff
from deskbell.messaging.search import build_search_terms
from deskbell.messaging.threads import find_default_channel, get_thread_guardian
from deskbell.models.memberships import Guardian, StaffMember
from deskbell.models.messaging import Message, MessageChannel, SenderType, Thread
from deskbell.models.outbox import DeliveryStatus
from deskbell.realtime.events import emit_cache_invalidation
from deskbell.realtime.rooms import get_admin_and_desk_rooms
from deskbell.rows import fetch_or_404


def send_guardian_message(guardian: Guardian, client_message_id: str, body: str) -> Message:
    lock_thread(guardian)
    if duplicate := find_message(guardian, SenderType.GUARDIAN, client_message_id):
        return duplicate
    message = Message(
        client_message_id=client_message_id,
        sender_type=SenderType.GUARDIAN,
        channel=MessageChannel.APP,
        body=body,
    )
    append_message(guardian, message)
    notify_inbox_staff(guardian, body)
    return message


def send_staff_message(
    staff_member: StaffMember,
    guardian_id: UUID,
    client_message_id: str,
    body: str,
    channel: MessageChannel | None,
) -> Message:
    guardian = get_thread_guardian(staff_member, guardian_id)
    lock_thread(guardian)
    if duplicate := find_message(guardian, SenderType.STAFF, client_message_id):
        return duplicate
    message = Message(
        client_message_id=client_message_id,
        sender_type=SenderType.STAFF,
        staff_member=staff_member,
        channel=channel or find_default_channel(guardian) or MessageChannel.APP,
        body=body,
    )
    message.outbox_message = enqueue_delivery(guardian, message)
    append_message(guardian, message)
    if message.channel is MessageChannel.APP:
        notify_guardian(guardian, body)
    return message


def retry_message(staff_member: StaffMember, message_id: UUID) -> Message:
    """Queue a failed message again, to the guardian's current address. Others are unchanged."""
    # The lock makes the second of two concurrent retries see the first one's outbox row.
    statement = (
        select(Message)
        .where(Message.id == message_id, Message.thread.has(center_id=staff_member.center_id))
        .with_for_update()
    )
    message = fetch_or_404(statement, "message", message_id)
    if message.delivery_status is DeliveryStatus.FAILED:
        message.outbox_message = enqueue_delivery(message.thread.guardian, message)
        emit_cache_invalidation(get_admin_and_desk_rooms(staff_member.center_id), MESSAGES_TAG)
    return message


def lock_thread(guardian: Guardian) -> None:
    """Serialize the writers of a thread on its guardian's row, which exists before the thread's."""
    db.session.refresh(guardian, with_for_update={"key_share": True, "of": Guardian})


def find_message(
    guardian: Guardian, sender_type: SenderType, client_message_id: str
) -> Message | None:
    return db.session.scalar(
        select(Message).filter_by(
            thread_id=guardian.id, sender_type=sender_type, client_message_id=client_message_id
        )
    )


def append_message(guardian: Guardian, message: Message) -> None:
    """Store message as the last of guardian's thread, which the caller has locked."""
    now = get_current_time()
    thread = db.session.get(Thread, guardian.id)
    if thread is None:
        thread = Thread(id=guardian.id, center_id=guardian.center_id, last_message_at=now)
    else:
        # sent_at orders the thread, so it increases even if two servers' clocks disagree.
        thread.last_message_at = max(now, thread.last_message_at + timedelta.resolution)
    message.thread = thread
    message.sent_at = thread.last_message_at
    message.search_terms = build_search_terms(guardian.center_id, message.body)
    db.session.add(message)
    db.session.flush()
    emit_message(guardian, message)
