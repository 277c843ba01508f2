"""PIN strength, verification and lockout."""

from sqlalchemy import update

from deskbell.auth.pin_hashing import is_matching_pin
from deskbell.auth.sessions import lock_auth_sessions, lock_user, reset_sockets
from deskbell.errors import (
    ApiError,
    ConflictError,
    LockedError,
    UnauthorizedError,
    UnprocessableError,
)
from deskbell.extensions import db
from deskbell.models.auth_sessions import AuthSession, AuthSessionState
from deskbell.models.users import User

MAX_FAILED_PIN_ATTEMPTS = 5
DIGIT_SEQUENCE = "01234567890"


def validate_pin_strength(pin: str) -> None:
    if len(set(pin)) == 1:
        raise UnprocessableError("weak_pin", "pin must not repeat one digit")
    if pin in DIGIT_SEQUENCE or pin in DIGIT_SEQUENCE[::-1]:
        raise UnprocessableError("weak_pin", "pin must not be consecutive digits")


def is_pin_locked(user: User) -> bool:
    return user.failed_pin_attempt_count >= MAX_FAILED_PIN_ATTEMPTS


def verify_pin(auth_session: AuthSession, pin: str) -> ApiError | None:
    """Check pin, or return an error that the view must return so that the failure commits.

    Locks the user's row until the transaction ends.
    """
    user = lock_user(auth_session)
    if is_pin_locked(user) or auth_session.is_pin_entry_locked:
        return build_pin_locked_error()
    if user.pin_hash is None:
        return ConflictError("pin_not_set", f"user {user.id} has no PIN")
    if not is_matching_pin(user.pin_hash, pin):
        return record_pin_failure(auth_session)
    user.failed_pin_attempt_count = 0
    return None


def record_pin_failure(auth_session: AuthSession) -> ApiError:
    user = auth_session.user
    user.failed_pin_attempt_count += 1
    if is_pin_locked(user):
        lock_pin_entry(auth_session)
        return build_pin_locked_error()
    attempts_remaining = MAX_FAILED_PIN_ATTEMPTS - user.failed_pin_attempt_count
    return UnauthorizedError(
        "invalid_pin", "pin does not match", {"attemptsRemaining": attempts_remaining}
    )


def lock_pin_entry(auth_session: AuthSession) -> None:
    """Lock auth_session entirely, and PIN entry on the user's other auth sessions."""
    auth_session_ids = lock_auth_sessions(AuthSession.user_id == auth_session.user_id)
    db.session.execute(
        update(AuthSession)
        .where(AuthSession.id.in_(auth_session_ids))
        .values(is_pin_entry_locked=True)
    )
    is_current = AuthSession.id == auth_session.id
    db.session.execute(update(AuthSession).where(is_current).values(state=AuthSessionState.LOCKED))
    reset_sockets(is_current)


def build_pin_locked_error() -> LockedError:
    return LockedError("pin_locked", "PIN entry is locked; verify a new code")
