"""The production entry point of gunicorn and the flask command."""

import gc

from werkzeug.middleware.proxy_fix import ProxyFix

from deskbell.production import create_production_app

app = create_production_app("gevent")
proxy_count = app.extensions["settings"].trusted_proxy_count
app.wsgi_app = ProxyFix(  # type: ignore[method-assign]  # Flask's documented way to add middleware.
    app.wsgi_app, x_for=proxy_count, x_proto=proxy_count
)

# A full collection would otherwise traverse every imported module, and pause all sockets.
gc.freeze()
