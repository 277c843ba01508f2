from datetime import timedelta

from celery import shared_task
from sqlalchemy import delete

from deskbell.clock import get_current_time
from deskbell.extensions import db
from deskbell.models.idempotency_keys import IdempotencyKey

RETENTION_PERIOD = timedelta(days=30)


@shared_task
def purge_old_idempotency_keys() -> None:
    is_old = IdempotencyKey.created_at <= get_current_time() - RETENTION_PERIOD
    db.session.execute(delete(IdempotencyKey).where(is_old))


PERIODIC_TASKS = {purge_old_idempotency_keys: timedelta(hours=1)}
