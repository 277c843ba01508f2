from sqlalchemy import ColumnElement, delete, select

from deskbell.extensions import db
from deskbell.models.attendance import AttendanceAlert
from deskbell.models.notifications import Notification
from deskbell.models.outbox import OutboxMessage


def delete_notifications(*conditions: ColumnElement[bool]) -> None:
    """Delete the matching notifications with their fallback SMS and emails, sent or queued."""
    fallback_message_ids = (
        select(AttendanceAlert.outbox_message_id)
        .join(AttendanceAlert.notification)
        .where(*conditions)
    )
    db.session.execute(delete(OutboxMessage).where(OutboxMessage.id.in_(fallback_message_ids)))
    db.session.execute(delete(Notification).where(*conditions))
