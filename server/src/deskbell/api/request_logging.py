"""Gives each request an id, and logs its outcome."""

import re
import time
from uuid import uuid4

import structlog
from flask import Flask, Response, g, request

REQUEST_ID_HEADER = "X-Request-ID"
REQUEST_ID_PATTERN = re.compile(r"[0-9a-f-]{32,36}")

logger = structlog.get_logger()


def register_request_logging(app: Flask) -> None:
    app.before_request(bind_request_id)
    app.after_request(log_response)


def bind_request_id() -> None:
    proxy_request_id = request.headers.get(REQUEST_ID_HEADER, "")
    is_valid = REQUEST_ID_PATTERN.fullmatch(proxy_request_id)
    g.request_id = proxy_request_id if is_valid else uuid4().hex
    g.request_start_time = time.perf_counter()
    structlog.contextvars.clear_contextvars()
    structlog.contextvars.bind_contextvars(request_id=g.request_id)


def log_response(response: Response) -> Response:
    # The route and not the URL, whose query string can hold a secret, an SMS or a name.
    logger.info(
        "request_forwarded" if g.get("is_forwarded") else "request_finished",
        method=request.method,
        route=request.url_rule.rule if request.url_rule else None,
        status=response.status_code,
        error_code=g.get("error_code"),
        duration_ms=round((time.perf_counter() - g.request_start_time) * 1000, 1),
    )
    response.headers[REQUEST_ID_HEADER] = g.request_id
    return response
