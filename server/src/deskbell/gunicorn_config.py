"""Settings for `gunicorn --config python:deskbell.gunicorn_config`."""

from deskbell.logs import build_logging_config

wsgi_app = "deskbell.wsgi:app"
worker_class = "gevent"
# Each open socket counts as a connection.
worker_connections = 10_000
# The largest import holds the CPU, and so the worker's heartbeat, for tens of seconds.
timeout = 120
# Sockets never finish by themselves, so every shutdown takes this long.
graceful_timeout = 10
control_socket_disable = True
logconfig_dict = build_logging_config("INFO")
