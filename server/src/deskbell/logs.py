"""JSON logs that hold no secret and no text that a user wrote.

The gunicorn master imports this module before gevent patches the standard library, so it must
import neither the application nor a database driver.
"""

import logging.config
import re
import traceback
from typing import Any

import structlog
from structlog.typing import EventDict, ExcInfo, WrappedLogger

# A query string or a quoted value, with all that follows. An apostrophe in a word is neither.
UNSAFE_SUFFIX_PATTERN = re.compile(r"""(\?|"|(?<![a-z]{2})').*""", re.DOTALL)
LEVEL_BY_LIBRARY_LOGGER = {
    "alembic.runtime.migration": "INFO",
    "gunicorn.error": "INFO",
    # request_finished and task_failed replace these two.
    "gunicorn.access": "CRITICAL",
    "celery.app.trace": "CRITICAL",
    # Without a level, these two add a plain-text handler.
    "engineio.server": "ERROR",
    "socketio.server": "ERROR",
}


def configure_logging(level: str) -> None:
    logging.config.dictConfig(build_logging_config(level))
    logging.captureWarnings(True)
    structlog.configure(
        processors=[structlog.stdlib.ProcessorFormatter.wrap_for_formatter],
        logger_factory=structlog.stdlib.LoggerFactory(),
        cache_logger_on_first_use=True,
    )


def build_logging_config(level: str) -> dict[str, Any]:
    level_by_logger = LEVEL_BY_LIBRARY_LOGGER | {"deskbell": level}
    return {
        "version": 1,
        "disable_existing_loggers": False,
        "formatters": {"json": {"()": create_formatter}},
        "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "json"}},
        # Below WARNING, libraries log URLs and payloads: httpx logs Kannel's password and the SMS.
        "root": {"level": "WARNING", "handlers": ["stderr"]},
        "loggers": {
            name: {"level": logger_level, "propagate": True}
            for name, logger_level in level_by_logger.items()
        },
    }


def create_formatter() -> logging.Formatter:
    return structlog.stdlib.ProcessorFormatter(
        foreign_pre_chain=[redact_library_message],
        processors=[
            structlog.contextvars.merge_contextvars,
            structlog.stdlib.add_log_level,
            structlog.stdlib.add_logger_name,
            structlog.processors.TimeStamper(fmt="iso"),
            structlog.processors.ExceptionRenderer(describe_exception_chain),
            structlog.stdlib.ProcessorFormatter.remove_processors_meta,
            structlog.processors.JSONRenderer(),
        ],
    )


def redact_library_message(_logger: WrappedLogger, _method: str, entry: EventDict) -> EventDict:
    entry["event"] = UNSAFE_SUFFIX_PATTERN.sub("[redacted]", entry["event"])
    return entry


def describe_exception_chain(exc_info: ExcInfo) -> list[dict[str, object]]:
    errors: list[BaseException] = []
    error: BaseException | None = exc_info[1]
    while error is not None and error not in errors:
        errors.append(error)
        error = error.__cause__ or error.__context__
    return [describe_exception(error) for error in errors]


def describe_exception(error: BaseException) -> dict[str, object]:
    """Omit the message of error, which can quote a row, a URL or a request's input."""
    description: dict[str, object] = {
        "type": f"{type(error).__module__}.{type(error).__qualname__}",
        "errno": getattr(error, "errno", None),
        "sqlstate": getattr(error, "sqlstate", None),
        "constraint": getattr(getattr(error, "diag", None), "constraint_name", None),
        "frames": [
            f"{frame.f_globals.get('__name__')}:{line_number} {frame.f_code.co_name}"
            for frame, line_number in traceback.walk_tb(error.__traceback__)
        ],
    }
    return {key: value for key, value in description.items() if value}
