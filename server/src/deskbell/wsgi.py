"""The production entry point of gunicorn and the flask command."""

import atexit
import sys

import gevent
from werkzeug.middleware.proxy_fix import ProxyFix

from deskbell.api.request_forwarding import register_request_forwarding
from deskbell.api.subprocess_pool import SubprocessPool
from deskbell.auth.sockets import run_socket_reconciliation
from deskbell.cpu_priority import CpuPriority
from deskbell.extensions import socketio
from deskbell.production import create_production_app

SUBPROCESS_COMMAND = (sys.executable, "-m", "deskbell.subprocess_main")
SUBPROCESS_COUNT_BY_PRIORITY = {CpuPriority.NORMAL: 1, CpuPriority.IDLE: 2}

# Otherwise each greenlet of each socket keeps a copy of the stack that spawned it.
gevent.config.track_greenlet_tree = False
app = create_production_app("gevent")
proxy_count = app.extensions["settings"].trusted_proxy_count
app.wsgi_app = ProxyFix(  # type: ignore[method-assign]  # Flask's documented way to add middleware.
    app.wsgi_app, x_for=proxy_count, x_proto=proxy_count
)
subprocess_pools = {
    priority: SubprocessPool([*SUBPROCESS_COMMAND, priority], size, queue_timeout_seconds=60)
    for priority, size in SUBPROCESS_COUNT_BY_PRIORITY.items()
}
register_request_forwarding(app, subprocess_pools)
# A busy subprocess would otherwise outlive its instance, and could commit during an upgrade.
for pool in subprocess_pools.values():
    atexit.register(pool.kill_subprocesses)
socketio.start_background_task(run_socket_reconciliation, app)
