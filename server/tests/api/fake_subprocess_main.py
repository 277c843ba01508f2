"""A subprocess that echoes each request's body. The path can make it misbehave first."""

import os
import signal
import sys

from werkzeug import Request, Response

from deskbell.api.subprocess_pool import serve_requests

ACTION_BY_PATH = {
    "/echo": lambda: None,
    "/exit": lambda: os._exit(1),
    "/hang": signal.pause,
    "/print": lambda: print("stray output"),
}


@Request.application
def echo_request(request):
    ACTION_BY_PATH[request.path]()
    return Response(request.get_data(), 201)


serve_requests(echo_request, timeout_seconds=int(sys.argv[1]))
