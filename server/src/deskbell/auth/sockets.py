"""Authentication of Socket.IO connections."""

from flask import request
from flask_socketio import ConnectionRefusedError as SocketRefusedError
from flask_socketio import join_room
from sqlalchemy import delete

from deskbell.api.access import ANY_USER
from deskbell.auth.authorization import enforce_policy
from deskbell.auth.sessions import load_auth_session, lock_auth_sessions
from deskbell.auth.tokens import decode_token
from deskbell.errors import ApiError
from deskbell.extensions import db, socketio
from deskbell.models.auth_sessions import AuthSession, SocketConnection
from deskbell.realtime.rooms import get_membership_rooms, get_user_rooms
from deskbell.transaction import begin_transaction


def register_socket_handlers() -> None:
    socketio.on_event("connect", handle_connect)
    socketio.on_event("disconnect", handle_disconnect)


def handle_connect(auth: object = None) -> None:
    token = auth.get("token") if isinstance(auth, dict) else None
    try:
        with begin_transaction():
            join_rooms(str(token))
    except ApiError as error:
        raise SocketRefusedError(error.code, error.details) from error


def handle_disconnect(_reason: object = None) -> None:
    with begin_transaction():
        db.session.execute(
            delete(SocketConnection).where(SocketConnection.socket_id == get_socket_id())
        )


def join_rooms(token: str) -> None:
    lock_auth_sessions(AuthSession.id == decode_token(token))
    auth_session = load_auth_session(token)
    enforce_policy(ANY_USER, auth_session)
    db.session.add(SocketConnection(auth_session_id=auth_session.id, socket_id=get_socket_id()))
    rooms = get_user_rooms(auth_session.user_id)
    if auth_session.membership:
        rooms += get_membership_rooms(auth_session.membership)
    for room in rooms:
        join_room(room)


def get_socket_id() -> str:
    return str(request.sid)  # type: ignore[attr-defined]  # Flask-SocketIO adds sid.
