"""Hands CPU-bound requests to subprocesses. On the event loop, one would delay every socket."""

from functools import partial

from flask import Flask, Response, g, request

from deskbell.api.router import subprocess_priority_by_endpoint
from deskbell.api.subprocess_pool import SerializedRequest, SubprocessPool
from deskbell.cpu_priority import CpuPriority
from deskbell.transaction import release_connection

PoolsByPriority = dict[CpuPriority, SubprocessPool]


def register_request_forwarding(app: Flask, pools: PoolsByPriority) -> None:
    """The hook runs after authorization, which the subprocess repeats when its turn comes."""
    app.extensions["subprocess_pools"] = pools
    app.before_request(partial(forward_cpu_bound_request, pools))


def forward_cpu_bound_request(pools: PoolsByPriority) -> Response | None:
    priority = subprocess_priority_by_endpoint.get(request.endpoint or "")
    if priority is None or request.method == "OPTIONS":
        return None
    release_connection()
    environ = {name: value for name, value in request.environ.items() if isinstance(value, str)}
    environ["HTTP_X_REQUEST_ID"] = g.request_id
    response = pools[priority].send_request(SerializedRequest(environ, request.get_data()))
    g.is_forwarded = True
    return Response(response.body, response.status, response.headers)
