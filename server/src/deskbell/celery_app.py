"""The Celery application.

Tasks live in modules named *tasks.py. Such a module lists its periodic tasks in PERIODIC_TASKS,
a mapping from task to interval.
"""

from typing import Any

from celery import Celery, Task
from flask import Flask

from deskbell.discovery import import_modules
from deskbell.settings import Settings
from deskbell.transaction import begin_transaction


def create_celery_app(app: Flask, settings: Settings) -> Celery:
    class TransactionalTask(Task):  # type: ignore[type-arg]  # Task is generic only in its stubs.
        def __call__(self, *args: object, **kwargs: object) -> object:
            with app.app_context(), begin_transaction():
                return self.run(*args, **kwargs)

    celery_app: Celery = Celery(app.name, task_cls=TransactionalTask)
    celery_app.conf.update(
        broker_url=settings.redis_url or "memory://localhost",
        broker_connection_retry_on_startup=True,
        task_ignore_result=True,
        task_acks_late=True,
        task_reject_on_worker_lost=True,
        task_publish_retry=False,
        beat_schedule=build_beat_schedule(),
    )
    celery_app.set_default()
    return celery_app


def build_beat_schedule() -> dict[str, dict[str, Any]]:
    return {
        task.name: {"task": task.name, "schedule": interval}
        for module in import_modules("deskbell", "tasks")
        for task, interval in getattr(module, "PERIODIC_TASKS", {}).items()
    }
