"""Queues SMS and email in the current transaction."""

from uuid import UUID, uuid4

from deskbell.extensions import db
from deskbell.gateways.mail import OutgoingEmail
from deskbell.models.memberships import Guardian
from deskbell.models.outbox import DeliveryStatus, OutboxChannel, OutboxMessage
from deskbell.outbox.tasks import deliver_outbox_message
from deskbell.transaction import run_after_commit


def enqueue_sms(guardian: Guardian, body: str, cache_tag: str | None = None) -> OutboxMessage:
    """Queue an SMS. It fails unless guardian.is_sms_allowed still holds at send time."""
    return enqueue_message(
        OutboxMessage(
            center_id=guardian.center_id,
            guardian=guardian,
            channel=OutboxChannel.SMS,
            recipient=guardian.phone,
            body=body,
            cache_tag=cache_tag,
        )
    )


def enqueue_email(
    center_id: UUID, email: OutgoingEmail, cache_tag: str | None = None
) -> OutboxMessage:
    return enqueue_message(
        OutboxMessage(
            center_id=center_id,
            channel=OutboxChannel.EMAIL,
            recipient=email.recipient,
            subject=email.subject,
            body=email.body,
            html_body=email.html_body,
            reply_to=email.reply_to,
            cache_tag=cache_tag,
        )
    )


def enqueue_message(message: OutboxMessage) -> OutboxMessage:
    message.id = uuid4()
    message.status = DeliveryStatus.QUEUED
    db.session.add(message)
    run_after_commit(lambda: deliver_outbox_message.delay(str(message.id)))
    return message
