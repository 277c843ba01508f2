from datetime import timedelta
from functools import partial
from uuid import UUID

from celery import shared_task
from sqlalchemy import select

from deskbell.extensions import db
from deskbell.models.outbox import OutboxMessage
from deskbell.outbox.delivery import attempt_delivery, match_due_messages
from deskbell.transaction import run_after_commit

SWEEP_BATCH_SIZE = 200


@shared_task
def deliver_outbox_message(message_id: str) -> None:
    attempt_delivery(UUID(message_id))


@shared_task
def enqueue_due_outbox_messages() -> None:
    """Enqueue retries, and messages whose first task never reached the broker."""
    message_ids = db.session.scalars(
        select(OutboxMessage.id)
        .where(match_due_messages())
        .order_by(OutboxMessage.next_attempt_at)
        .limit(SWEEP_BATCH_SIZE)
    )
    for message_id in message_ids:
        run_after_commit(partial(deliver_outbox_message.delay, str(message_id)))


PERIODIC_TASKS = {enqueue_due_outbox_messages: timedelta(seconds=10)}
