"""A user's signed-in devices, each of which is an auth session."""

from uuid import UUID

from sqlalchemy import select

from deskbell.auth.sessions import end_auth_sessions, is_auth_session_expired
from deskbell.errors import NotFoundError
from deskbell.extensions import db
from deskbell.models.auth_sessions import AuthSession, AuthSessionState, TerminationReason
from deskbell.models.users import User


def list_active_auth_sessions(current_session: AuthSession) -> list[AuthSession]:
    """Return current_session, then its user's others by last use."""
    auth_sessions = db.session.scalars(
        select(AuthSession)
        .filter_by(user_id=current_session.user_id, state=AuthSessionState.ACTIVE)
        .order_by(AuthSession.id != current_session.id, AuthSession.last_used_at.desc())
    )
    return [session for session in auth_sessions if not is_auth_session_expired(session)]


def sign_out_device(user: User, auth_session_id: UUID) -> None:
    auth_session = db.session.get(AuthSession, auth_session_id)
    if auth_session is None or auth_session.user_id != user.id:
        raise NotFoundError("auth session", auth_session_id)
    end_auth_sessions(AuthSession.id == auth_session_id, TerminationReason.SIGNED_OUT_REMOTELY)
