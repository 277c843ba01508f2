"""Conversion of every failure to the API's error body."""

import math
import time
from http import HTTPStatus

import structlog
from flask import Flask, Response, g, jsonify
from flask_limiter import RateLimitExceeded
from pydantic import JsonValue, ValidationError
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException

from deskbell.errors import ApiError, RateLimitedError, ServiceUnavailableError, UnprocessableError
from deskbell.extensions import limiter

ERROR_CODE_BY_STATUS = {HTTPStatus.REQUEST_ENTITY_TOO_LARGE: "payload_too_large"}

logger = structlog.get_logger()


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, render_api_error)
    app.register_error_handler(RateLimitExceeded, render_rate_limit_error)
    app.register_error_handler(HTTPException, render_http_error)
    app.register_error_handler(OperationalError, render_database_error)
    app.register_error_handler(PoolTimeoutError, render_database_error)


def render_api_error(error: ApiError) -> Response:
    g.error_code = error.code
    response = jsonify(code=error.code, message=error.message, details=error.details)
    response.status_code = error.status
    response.headers.update(error.headers)
    return response


def render_validation_error(error: ValidationError) -> Response:
    """Name the invalid fields but not their values, which can be a PIN or a code."""
    reason_by_field: dict[str, JsonValue] = {
        ".".join(map(str, issue["loc"])) or "body": issue["type"] for issue in error.errors()
    }
    message = "; ".join(f"{field}: {reason}" for field, reason in reason_by_field.items())
    return render_api_error(
        UnprocessableError("validation_failed", message, {"fields": reason_by_field})
    )


def render_rate_limit_error(error: RateLimitExceeded) -> Response:
    reset_at = limiter.current_limit.reset_at if limiter.current_limit else 0
    retry_after_seconds = max(1, math.ceil(reset_at - time.time()))
    return render_api_error(RateLimitedError(f"exceeded {error.description}", retry_after_seconds))


def render_database_error(error: OperationalError | PoolTimeoutError) -> Response:
    """Answer an outage, a deadlock or an exhausted pool, after which a retry can succeed."""
    logger.error("database_unavailable", exc_info=error)
    return render_api_error(ServiceUnavailableError("database is temporarily unavailable"))


def render_http_error(error: HTTPException) -> Response:
    status = HTTPStatus(error.code or HTTPStatus.INTERNAL_SERVER_ERROR)
    api_error = ApiError(ERROR_CODE_BY_STATUS.get(status, status.name.lower()), status.phrase)
    api_error.status = status
    api_error.headers = {name: value for name, value in error.get_headers() if name == "Allow"}
    return render_api_error(api_error)
