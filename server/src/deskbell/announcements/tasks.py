from datetime import timedelta
from functools import partial
from uuid import UUID

from celery import shared_task
from sqlalchemy import select

from deskbell.clock import get_current_time
from deskbell.extensions import db
from deskbell.models.announcements import Announcement
from deskbell.models.memberships import Guardian
from deskbell.models.notifications import NotificationCategory, NotificationTarget
from deskbell.notifications.previews import build_preview
from deskbell.notifications.service import NotificationContent, send_notifications
from deskbell.transaction import run_after_commit


@shared_task
def notify_guardians(announcement_id: str) -> None:
    # The row lock and notified_at keep a redelivered task from notifying twice.
    announcement = db.session.scalar(
        select(Announcement)
        .where(Announcement.id == UUID(announcement_id), Announcement.notified_at.is_(None))
        .with_for_update(key_share=True)
    )
    if announcement is None:
        return
    announcement.notified_at = get_current_time()
    preview = build_preview(announcement.body)
    send_notifications(
        db.session.scalars(select(Guardian).where(Guardian.center_id == announcement.center_id)),
        NotificationContent(
            category=NotificationCategory.ANNOUNCEMENT,
            render_title=lambda _locale: announcement.title,
            render_body=lambda _locale: preview,
            target=NotificationTarget.ANNOUNCEMENT,
            target_id=announcement.id,
        ),
    )


@shared_task
def enqueue_unnotified_announcements() -> None:
    """Recover the announcements whose first task never reached the broker."""
    announcement_ids = db.session.scalars(
        select(Announcement.id).where(Announcement.notified_at.is_(None))
    )
    for announcement_id in announcement_ids:
        run_after_commit(partial(notify_guardians.delay, str(announcement_id)))


PERIODIC_TASKS = {enqueue_unnotified_announcements: timedelta(minutes=1)}
