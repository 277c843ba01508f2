from datetime import timedelta

from celery import shared_task
from sqlalchemy import ColumnElement, and_, delete, exists, or_, update

from deskbell.clock import get_current_time
from deskbell.extensions import db
from deskbell.models.outbox import DeliveryStatus, OutboxMessage

RETENTION_PERIOD = timedelta(days=30)


@shared_task
def purge_old_outbox_messages() -> None:
    """Delete old rows. One whose status a message or an invite shows only loses its text."""
    is_old = and_(
        OutboxMessage.created_at <= get_current_time() - RETENTION_PERIOD,
        OutboxMessage.status != DeliveryStatus.QUEUED,
    )
    db.session.execute(delete(OutboxMessage).where(is_old, ~match_referenced_messages()))
    db.session.execute(
        update(OutboxMessage)
        .where(is_old, OutboxMessage.body != "")
        .values(subject=None, body="", html_body=None, reply_to=None)
    )


def match_referenced_messages() -> ColumnElement[bool]:
    referencing_columns = [
        foreign_key.parent
        for table in db.metadata.sorted_tables
        for foreign_key in table.foreign_keys
        if foreign_key.column.table is OutboxMessage.__table__
    ]
    return or_(*(exists().where(column == OutboxMessage.id) for column in referencing_columns))


PERIODIC_TASKS = {purge_old_outbox_messages: timedelta(hours=1)}
