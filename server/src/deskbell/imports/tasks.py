from datetime import timedelta

from celery import shared_task
from sqlalchemy import delete, update

from deskbell.clock import get_current_time
from deskbell.extensions import db
from deskbell.models.imports import ImportJob, ImportStatus

RETENTION_PERIOD = timedelta(days=30)


@shared_task
def purge_expired_imports() -> None:
    """Remove the names and phones that old jobs hold. A confirmed job keeps its counts."""
    is_expired = ImportJob.created_at < get_current_time() - RETENTION_PERIOD
    db.session.execute(
        delete(ImportJob).where(is_expired, ImportJob.status != ImportStatus.CONFIRMED)
    )
    db.session.execute(
        update(ImportJob)
        .where(is_expired, ImportJob.rows.is_not(None))
        .values(rows=None, layout={})
    )


PERIODIC_TASKS = {purge_expired_imports: timedelta(hours=1)}
