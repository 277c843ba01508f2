"""Settings for `gunicorn --config python:deskbell.gunicorn_config`."""

from typing import Any

from deskbell.logs import build_logging_config

wsgi_app = "deskbell.wsgi:app"
worker_class = "gevent"
# Each open socket counts as a connection.
worker_connections = 10_000
# The first heartbeat comes after the application has loaded, which is slow on a busy machine.
timeout = 60
# Sockets never finish by themselves, so every shutdown takes this long.
graceful_timeout = 10
control_socket_disable = True
logconfig_dict = build_logging_config("INFO")


def post_worker_init(worker: Any) -> None:  # noqa: ANN401  # gunicorn has no types.
    """Spare the first import the seconds that a subprocess takes to start."""
    for pool in worker.wsgi.extensions["subprocess_pools"].values():
        pool.start_first_subprocess()
