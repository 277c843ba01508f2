"""The production entry point of gunicorn and the flask command."""

import atexit
import sys

from werkzeug.middleware.proxy_fix import ProxyFix

from deskbell.api.request_forwarding import register_request_forwarding
from deskbell.api.subprocess_pool import SubprocessPool
from deskbell.auth.sockets import run_socket_reconciliation
from deskbell.extensions import socketio
from deskbell.production import create_production_app

SUBPROCESS_COMMAND = (sys.executable, "-m", "deskbell.subprocess_main")

app = create_production_app("gevent")
proxy_count = app.extensions["settings"].trusted_proxy_count
app.wsgi_app = ProxyFix(  # type: ignore[method-assign]  # Flask's documented way to add middleware.
    app.wsgi_app, x_for=proxy_count, x_proto=proxy_count
)
subprocess_pool = SubprocessPool(SUBPROCESS_COMMAND, size=2, queue_timeout_seconds=60)
register_request_forwarding(app, subprocess_pool)
# A busy subprocess would otherwise outlive its instance, and could commit during an upgrade.
atexit.register(subprocess_pool.kill_subprocesses)
socketio.start_background_task(run_socket_reconciliation, app)
