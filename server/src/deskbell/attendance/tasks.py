from datetime import timedelta
from functools import partial
from uuid import UUID

from celery import shared_task

from deskbell.attendance.closing import close_due_visits, list_center_ids_with_due_visits
from deskbell.attendance.fallback import send_due_fallbacks
from deskbell.transaction import run_after_commit


@shared_task
def close_center_visits(center_id: str) -> None:
    close_due_visits(UUID(center_id))


@shared_task
def enqueue_visit_closing() -> None:
    for center_id in list_center_ids_with_due_visits():
        run_after_commit(partial(close_center_visits.delay, str(center_id)))


@shared_task
def send_alert_fallbacks() -> None:
    send_due_fallbacks()


PERIODIC_TASKS = {
    enqueue_visit_closing: timedelta(seconds=30),
    send_alert_fallbacks: timedelta(seconds=1),
}
