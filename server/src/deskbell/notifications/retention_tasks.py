from datetime import timedelta

from celery import shared_task
from sqlalchemy import delete

from deskbell.clock import get_current_time
from deskbell.extensions import db
from deskbell.models.notifications import Notification

RETENTION_PERIOD = timedelta(days=30)


@shared_task
def purge_old_notifications() -> None:
    is_old = Notification.created_at <= get_current_time() - RETENTION_PERIOD
    db.session.execute(delete(Notification).where(is_old))


PERIODIC_TASKS = {purge_old_notifications: timedelta(hours=1)}
