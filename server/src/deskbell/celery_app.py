"""The Celery application.

Tasks live in modules named *tasks.py. Such a module lists its periodic tasks in PERIODIC_TASKS,
a mapping from task to interval. The broker may lose any task: the database records the pending
work, and a periodic task enqueues it again.
"""

from typing import Any

import structlog
from celery import Celery, Task
from celery.beat import ScheduleEntry, Scheduler
from celery.signals import before_task_publish
from flask import Flask
from kombu import Producer, Queue
from redis import Redis, RedisError
from structlog.contextvars import bound_contextvars, get_contextvars

from deskbell.discovery import import_modules
from deskbell.settings import REDIS_TIMEOUT_OPTIONS, Settings
from deskbell.transaction import begin_transaction

REDIS_TRANSPORT = "deskbell.celery_transport:RedisTransport"
DEFAULT_QUEUE = "default"
# Separate, so that an alert's fallback does not wait behind a bulk invite.
PERIODIC_QUEUE = "periodic"
MAX_PERIODIC_QUEUE_LENGTH = 60

logger = structlog.get_logger()


class BoundedScheduler(Scheduler):
    """Skips periodic tasks while no worker empties their queue."""

    def apply_entry(self, entry: ScheduleEntry, producer: Producer | None = None) -> None:
        try:
            with Redis.from_url(self.app.conf.broker_url, **REDIS_TIMEOUT_OPTIONS) as redis:
                is_queue_full = bool(redis.lindex(PERIODIC_QUEUE, MAX_PERIODIC_QUEUE_LENGTH - 1))
        except RedisError:
            logger.warning("periodic_task_skipped", task=entry.task, reason="redis_unavailable")
            return
        if is_queue_full:
            logger.warning("periodic_task_skipped", task=entry.task, reason="queue_full")
            return
        super().apply_entry(entry, producer)


def create_celery_app(app: Flask, settings: Settings) -> Celery:
    class TransactionalTask(Task):  # type: ignore[type-arg]  # Task is generic only in its stubs.
        def __call__(self, *args: object, **kwargs: object) -> object:
            request_id = self.request.get("request_id") or self.request.id
            with bound_contextvars(request_id=request_id, task=self.name):
                try:
                    with app.app_context(), begin_transaction():
                        return self.run(*args, **kwargs)
                except Exception:
                    logger.exception("task_failed")
                    raise

    celery_app: Celery = Celery(app.name, task_cls=TransactionalTask)
    celery_app.conf.update(
        broker_url=settings.redis_url or "memory://localhost",
        broker_transport=REDIS_TRANSPORT if settings.redis_url else None,
        # The worker and beat reconnect forever. A request that enqueues a task does not retry.
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
        broker_transport_options={"max_retries": 0, **REDIS_TIMEOUT_OPTIONS},
        task_publish_retry=False,
        task_queues=[Queue(name, routing_key=name) for name in (DEFAULT_QUEUE, PERIODIC_QUEUE)],
        task_default_queue=DEFAULT_QUEUE,
        task_ignore_result=True,
        task_acks_late=True,
        task_reject_on_worker_lost=True,
        worker_enable_remote_control=False,
        beat_schedule=build_beat_schedule(),
        beat_scheduler=f"{__name__}:{BoundedScheduler.__name__}",
    )
    celery_app.set_default()
    return celery_app


@before_task_publish.connect
def add_request_id_header(headers: dict[str, object], **_arguments: object) -> None:
    headers["request_id"] = get_contextvars().get("request_id")


def build_beat_schedule() -> dict[str, dict[str, Any]]:
    return {
        task.name: {"task": task.name, "schedule": interval, "options": {"queue": PERIODIC_QUEUE}}
        for module in import_modules("deskbell", "tasks")
        for task, interval in getattr(module, "PERIODIC_TASKS", {}).items()
    }
