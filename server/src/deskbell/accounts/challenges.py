"""Single-use challenges, each bound to one auth session and one purpose."""

import secrets
from datetime import timedelta

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from deskbell.clock import get_current_time
from deskbell.errors import UnauthorizedError
from deskbell.extensions import db
from deskbell.models.auth_sessions import AuthSession
from deskbell.models.unlock_credentials import Challenge, ChallengePurpose

CHALLENGE_BYTE_COUNT = 32
CHALLENGE_TTL = timedelta(minutes=5)


def issue_challenge(auth_session: AuthSession, purpose: ChallengePurpose) -> bytes:
    """Return a new challenge, which replaces the previous one for purpose."""
    value = secrets.token_bytes(CHALLENGE_BYTE_COUNT)
    columns = {"value": value, "expires_at": get_current_time() + CHALLENGE_TTL}
    db.session.execute(
        insert(Challenge)
        .values(auth_session_id=auth_session.id, purpose=purpose, **columns)
        .on_conflict_do_update(
            index_elements=[Challenge.auth_session_id, Challenge.purpose], set_=columns
        )
    )
    return value


def consume_challenge(auth_session: AuthSession, purpose: ChallengePurpose) -> bytes | None:
    """Delete and return the challenge for purpose, or return None if it is used or expired."""
    return db.session.scalar(
        delete(Challenge)
        .filter_by(auth_session_id=auth_session.id, purpose=purpose)
        .where(Challenge.expires_at > get_current_time())
        .returning(Challenge.value)
    )


def build_challenge_expired_error() -> UnauthorizedError:
    return UnauthorizedError("challenge_expired", "challenge is used or expired; request a new one")
