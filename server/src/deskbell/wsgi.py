"""The production entry point of gunicorn and the flask command."""

import gc

from werkzeug.middleware.proxy_fix import ProxyFix

from deskbell.auth.sockets import run_socket_reconciliation
from deskbell.extensions import socketio
from deskbell.production import create_production_app

app = create_production_app("gevent")
proxy_count = app.extensions["settings"].trusted_proxy_count
app.wsgi_app = ProxyFix(  # type: ignore[method-assign]  # Flask's documented way to add middleware.
    app.wsgi_app, x_for=proxy_count, x_proto=proxy_count
)
socketio.start_background_task(run_socket_reconciliation, app)

# A full collection would otherwise traverse every imported module, and pause all sockets.
gc.freeze()
# With the default of 700, one long list triggers hundreds of collections that free nothing.
gc.set_threshold(10_000)
