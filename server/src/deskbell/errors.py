"""Errors that the API returns as {code, message, details}."""

from http import HTTPStatus

from pydantic import JsonValue


class ApiError(Exception):
    status = HTTPStatus.BAD_REQUEST

    def __init__(
        self, code: str, message: str, details: dict[str, JsonValue] | None = None
    ) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.details = details or {}
        self.headers: dict[str, str] = {}


class UnauthorizedError(ApiError):
    status = HTTPStatus.UNAUTHORIZED


class PaymentRequiredError(ApiError):
    status = HTTPStatus.PAYMENT_REQUIRED


class ForbiddenError(ApiError):
    status = HTTPStatus.FORBIDDEN


class NotFoundError(ApiError):
    status = HTTPStatus.NOT_FOUND

    def __init__(self, resource_name: str, resource_id: object) -> None:
        super().__init__("not_found", f"{resource_name} {resource_id} does not exist")


class ConflictError(ApiError):
    status = HTTPStatus.CONFLICT


class PayloadTooLargeError(ApiError):
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE


class UnprocessableError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY


class FieldValidationError(UnprocessableError):
    """A validation_failed error for one request field, such as guardians.0.phone."""

    def __init__(self, field_path: str, reason: str) -> None:
        super().__init__(
            "validation_failed", f"{field_path}: {reason}", {"fields": {field_path: reason}}
        )


class LockedError(ApiError):
    status = HTTPStatus.LOCKED


class RateLimitedError(ApiError):
    status = HTTPStatus.TOO_MANY_REQUESTS

    def __init__(self, message: str, retry_after_seconds: int) -> None:
        super().__init__("rate_limited", message, {"retryAfterSeconds": retry_after_seconds})
        self.headers["Retry-After"] = str(retry_after_seconds)


class ServiceUnavailableError(ApiError):
    status = HTTPStatus.SERVICE_UNAVAILABLE

    def __init__(self, message: str) -> None:
        super().__init__("service_unavailable", message)
        self.headers["Retry-After"] = "1"
