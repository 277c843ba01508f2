"""Transactions. Each request, task and socket handler runs in one, and services never commit."""

from collections.abc import Callable, Iterator
from contextlib import contextmanager

import structlog

from deskbell.extensions import db

CALLBACKS_KEY = "after_commit_callbacks"

logger = structlog.get_logger()


def run_after_commit(callback: Callable[[], object]) -> None:
    """Call callback once the current transaction has committed. A rollback discards it."""
    db.session.info.setdefault(CALLBACKS_KEY, []).append(callback)


def release_connection() -> None:
    """End the transaction in which authorization has read, before a request waits for its turn."""
    db.session.commit()


@contextmanager
def begin_transaction() -> Iterator[None]:
    try:
        yield
        db.session.commit()
    except BaseException:
        db.session.rollback()
        raise
    finally:
        callbacks = db.session.info.pop(CALLBACKS_KEY, [])
    for callback in callbacks:
        # The data is committed, so a broker outage must not turn the response into an error.
        # Periodic tasks and client refetches recover what a failed callback missed.
        try:
            callback()
        except Exception:
            logger.exception("after_commit_callback_failed")
