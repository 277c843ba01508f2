"""The development entry point: migrates, seeds the demo center, and serves."""

import argparse
import logging
import signal
from threading import Thread

import structlog
from celery import Celery
from celery.beat import Scheduler
from celery.beat import Service as BeatService
from flask_migrate import upgrade

from deskbell.extensions import socketio
from deskbell.transaction import begin_transaction
from dev.app import create_dev_app
from dev.database import create_database_if_missing, create_temporary_database
from dev.seed.demo_center import reset_main_demo_center
from dev.settings import DevSettings


def start_celery_threads(celery_app: Celery) -> None:
    celery_app.conf.update(
        broker_transport_options={"polling_interval": 0.1},
        worker_prefetch_multiplier=0,
    )
    worker = celery_app.WorkController(pool_cls="solo", without_mingle=True, without_gossip=True)
    Thread(target=worker.start, daemon=True).start()
    Thread(target=BeatService(celery_app, scheduler_cls=Scheduler).start, daemon=True).start()


def run_server(settings: DevSettings) -> None:
    app = create_dev_app(settings)
    with app.app_context():
        upgrade()
        with begin_transaction():
            reset_main_demo_center()
    start_celery_threads(app.extensions["celery"])
    logging.getLogger("dev").info("API at http://%s:%s", settings.api_host, settings.api_port)
    socketio.run(app, settings.api_host, settings.api_port, allow_unsafe_werkzeug=True)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument(
        "--temporary-database", action="store_true", help="use a new database and drop it on exit"
    )
    arguments = parser.parse_args()
    settings = DevSettings()
    logging.basicConfig(level=logging.WARNING, format="%(message)s")
    logging.getLogger("dev").setLevel(settings.dev_log_level)
    logging.getLogger("werkzeug").setLevel(logging.ERROR)
    structlog.configure(wrapper_class=structlog.make_filtering_bound_logger(logging.WARNING))
    signal.signal(signal.SIGTERM, signal.default_int_handler)

    if arguments.temporary_database:
        with create_temporary_database(settings.database_url) as database_url:
            run_server(DevSettings(database_url=database_url))
    else:
        create_database_if_missing(settings.database_url)
        run_server(settings)


if __name__ == "__main__":
    main()
