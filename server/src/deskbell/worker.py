"""The production entry point of the Celery worker and beat."""

from celery import Celery
from celery.signals import setup_logging

from deskbell.production import create_production_app


@setup_logging.connect
def keep_logging_configuration(**_arguments: object) -> None:
    """Celery replaces the log handlers unless this signal has a receiver."""


app: Celery = create_production_app("threading").extensions["celery"]
