"""Hands outbox rows to the gateways."""

from datetime import timedelta
from uuid import UUID

import structlog
from sqlalchemy import ColumnElement, and_, select

from deskbell.clock import get_current_time
from deskbell.extensions import db
from deskbell.gateways.errors import DeliveryError
from deskbell.gateways.mail import OutgoingEmail
from deskbell.gateways.registry import get_gateways
from deskbell.gateways.sms import OutgoingSms
from deskbell.models.outbox import DeliveryStatus, OutboxChannel, OutboxMessage
from deskbell.outbox.sms_limits import send_limited_sms
from deskbell.realtime.events import emit_cache_invalidation
from deskbell.realtime.rooms import get_staff_rooms

RETRY_DELAYS = (timedelta(seconds=10), timedelta(seconds=30), timedelta(minutes=2))

logger = structlog.get_logger()


def match_due_messages() -> ColumnElement[bool]:
    return and_(
        OutboxMessage.status == DeliveryStatus.QUEUED,
        OutboxMessage.next_attempt_at <= get_current_time(),
    )


def attempt_delivery(message_id: UUID) -> None:
    # The row lock keeps a redelivered task from sending the message concurrently.
    message = db.session.scalar(
        select(OutboxMessage)
        .where(OutboxMessage.id == message_id, match_due_messages())
        .with_for_update(skip_locked=True, key_share=True)
    )
    if message is None:
        return
    message.attempt_count += 1
    try:
        send_message(message)
    except DeliveryError as error:
        logger.warning("delivery_failed", outbox_message_id=str(message.id), reason=str(error))
        record_failed_attempt(message, is_permanent=error.is_permanent)
    except Exception:
        # A rollback would leave the attempt uncounted, and the message queued forever.
        logger.exception("delivery_failed", outbox_message_id=str(message.id))
        record_failed_attempt(message, is_permanent=False)
    else:
        logger.info("delivery_accepted", outbox_message_id=str(message.id))
        set_delivery_status(message, DeliveryStatus.SENT)


def record_failed_attempt(message: OutboxMessage, *, is_permanent: bool) -> None:
    if is_permanent or message.attempt_count > len(RETRY_DELAYS):
        set_delivery_status(message, DeliveryStatus.FAILED)
    else:
        message.next_attempt_at = get_current_time() + RETRY_DELAYS[message.attempt_count - 1]


def set_delivery_status(message: OutboxMessage, status: DeliveryStatus) -> None:
    message.status = status
    if message.cache_tag:
        emit_cache_invalidation(get_staff_rooms(message.center_id), message.cache_tag)


def send_message(message: OutboxMessage) -> None:
    if message.channel is OutboxChannel.EMAIL:
        get_gateways().mail.send_email(
            OutgoingEmail(
                recipient=message.recipient,
                subject=message.subject or "",
                body=message.body,
                html_body=message.html_body,
                reply_to=message.reply_to,
            )
        )
        return
    guardian = message.guardian
    if guardian is None or not guardian.is_sms_allowed or guardian.phone != message.recipient:
        raise DeliveryError("SMS to this recipient is not allowed", is_permanent=True)
    send_limited_sms(guardian.center, OutgoingSms(message.recipient, message.body, message.id))
