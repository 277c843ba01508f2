"""Hands CPU-bound requests to subprocesses. On the event loop, one would delay every socket."""

from functools import partial

from flask import Flask, Response, g, request

from deskbell.api.router import cpu_bound_endpoints
from deskbell.api.subprocess_pool import SerializedRequest, SubprocessPool
from deskbell.transaction import release_connection


def register_request_forwarding(app: Flask, pool: SubprocessPool) -> None:
    """The hook runs after authorization, which the subprocess repeats when its turn comes."""
    app.extensions["subprocess_pool"] = pool
    app.before_request(partial(forward_cpu_bound_request, pool))


def forward_cpu_bound_request(pool: SubprocessPool) -> Response | None:
    if request.endpoint not in cpu_bound_endpoints or request.method == "OPTIONS":
        return None
    release_connection()
    environ = {name: value for name, value in request.environ.items() if isinstance(value, str)}
    environ["HTTP_X_REQUEST_ID"] = g.request_id
    response = pool.send_request(SerializedRequest(environ, request.get_data()))
    g.is_forwarded = True
    return Response(response.body, response.status, response.headers)
