"""Creation, lookup and termination of auth sessions."""

from datetime import timedelta
from functools import partial
from uuid import UUID

from pydantic import JsonValue
from sqlalchemy import ColumnElement, bindparam, delete, func, select
from sqlalchemy.orm import contains_eager, joinedload

from deskbell.api.cache_tags import PROFILE_TAG
from deskbell.auth.terminations import AUTH_SESSION_ENDED, serialize_termination
from deskbell.auth.tokens import decode_token
from deskbell.clock import get_current_time
from deskbell.errors import LockedError, UnauthorizedError
from deskbell.extensions import db, socketio
from deskbell.models.auth_sessions import (
    AuthSession,
    AuthSessionState,
    AuthSessionTermination,
    SocketConnection,
    TerminationReason,
)
from deskbell.models.centers import Center
from deskbell.models.memberships import Guardian, Membership, StaffMember
from deskbell.models.users import User
from deskbell.realtime.events import emit_cache_invalidation
from deskbell.realtime.rooms import get_user_rooms
from deskbell.transaction import run_after_commit

PIN_STEP_TTL = timedelta(minutes=10)
IDLE_TTL = timedelta(days=90)

# Built once, because every request runs it. Most requests never read the user.
AUTH_SESSION_QUERY = (
    select(AuthSession)
    .outerjoin(AuthSession.guardian)
    .outerjoin(AuthSession.staff_member)
    .outerjoin(Center, Center.id == func.coalesce(Guardian.center_id, StaffMember.center_id))
    .where(AuthSession.id == bindparam("auth_session_id"))
    .options(
        contains_eager(AuthSession.guardian).contains_eager(Guardian.center),
        contains_eager(AuthSession.staff_member).contains_eager(StaffMember.center),
    )
)


def create_auth_session(
    user: User, membership: Membership | None, state: AuthSessionState
) -> AuthSession:
    auth_session = AuthSession(user=user, membership=membership, state=state)
    db.session.add(auth_session)
    db.session.flush()
    return auth_session


def load_auth_session(token: str) -> AuthSession:
    """Return the auth session of token. Raises UnauthorizedError or LockedError."""
    auth_session_id = decode_token(token)
    auth_session = db.session.scalar(AUTH_SESSION_QUERY, {"auth_session_id": auth_session_id})
    return validate_auth_session(auth_session_id, auth_session)


def reload_auth_session(auth_session: AuthSession) -> None:
    """Refresh auth_session and its user. Raises if a concurrent request ended or locked it."""
    user_loader = joinedload(AuthSession.user, innerjoin=True)
    statement = AUTH_SESSION_QUERY.options(user_loader).execution_options(populate_existing=True)
    current_row = db.session.scalar(statement, {"auth_session_id": auth_session.id})
    validate_auth_session(auth_session.id, current_row)


def lock_user(auth_session: AuthSession) -> User:
    """Serialize the user's PIN and membership changes, and return the refreshed user.

    The lock order is user, memberships, auth sessions.
    """
    db.session.execute(
        select(User.id).where(User.id == auth_session.user_id).with_for_update(key_share=True)
    )
    reload_auth_session(auth_session)
    return auth_session.user


def validate_auth_session(auth_session_id: UUID, auth_session: AuthSession | None) -> AuthSession:
    if auth_session is None or is_auth_session_expired(auth_session):
        termination = db.session.get(AuthSessionTermination, auth_session_id)
        details: dict[str, JsonValue] = (
            serialize_termination(termination).model_dump(mode="json")
            if termination
            else {"reason": "expired"}
        )
        raise UnauthorizedError("unauthenticated", "auth session has ended", details)
    if auth_session.state is AuthSessionState.LOCKED:
        raise LockedError("pin_locked", "auth session is locked; verify a new code")
    return auth_session


def is_auth_session_expired(auth_session: AuthSession) -> bool:
    if auth_session.state is AuthSessionState.PIN_REQUIRED:
        return get_current_time() >= auth_session.created_at + PIN_STEP_TTL
    return get_current_time() >= auth_session.last_used_at + IDLE_TTL


def match_membership(membership: Membership) -> ColumnElement[bool]:
    if isinstance(membership, Guardian):
        return AuthSession.guardian_id == membership.id
    return AuthSession.staff_member_id == membership.id


def end_membership_auth_sessions(membership: Membership, reason: TerminationReason) -> None:
    end_auth_sessions(match_membership(membership), reason, membership)
    if membership.user_id:
        # The user's auth sessions at other centers list this one in their switcher.
        emit_cache_invalidation(get_user_rooms(membership.user_id), PROFILE_TAG)


def end_auth_sessions(
    condition: ColumnElement[bool],
    reason: TerminationReason,
    ended_membership: Membership | None = None,
) -> None:
    """Delete the auth sessions that match condition, and disconnect their sockets."""
    auth_session_ids = lock_auth_sessions(condition)
    for auth_session_id in auth_session_ids:
        termination = AuthSessionTermination(id=auth_session_id, reason=reason)
        if ended_membership:
            termination.user_id = ended_membership.user_id
            termination.center_id = ended_membership.center_id
        db.session.add(termination)
        socket_ids = list_socket_ids([auth_session_id])
        AUTH_SESSION_ENDED.emit(serialize_termination(termination), socket_ids)
        disconnect_sockets(socket_ids)
    db.session.execute(delete(AuthSession).where(AuthSession.id.in_(auth_session_ids)))


def reset_sockets(condition: ColumnElement[bool]) -> None:
    """Disconnect the sockets of matching auth sessions. Apps reconnect into their current rooms."""
    disconnect_sockets(list_socket_ids(lock_auth_sessions(condition)))


def lock_auth_sessions(condition: ColumnElement[bool]) -> list[UUID]:
    # The lock makes a concurrently connecting socket either visible here or refused.
    statement = select(AuthSession.id).where(condition).order_by(AuthSession.id).with_for_update()
    return list(db.session.scalars(statement))


def list_socket_ids(auth_session_ids: list[UUID]) -> list[str]:
    statement = select(SocketConnection.socket_id).where(
        SocketConnection.auth_session_id.in_(auth_session_ids)
    )
    return list(db.session.scalars(statement))


def disconnect_sockets(socket_ids: list[str]) -> None:
    # Without its row, a socket is disconnected even if the message to its instance is lost.
    db.session.execute(delete(SocketConnection).where(SocketConnection.socket_id.in_(socket_ids)))
    for socket_id in socket_ids:
        run_after_commit(partial(socketio.server.disconnect, socket_id))
