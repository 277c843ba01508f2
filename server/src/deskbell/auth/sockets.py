"""Authentication of Socket.IO connections. A socket stays open only while it has a row."""

import structlog
from flask import Flask, request
from flask_socketio import ConnectionRefusedError as SocketRefusedError
from flask_socketio import join_room
from sqlalchemy import ARRAY, Text, any_, delete, literal, select
from sqlalchemy.exc import SQLAlchemyError

from deskbell.api.access import ANY_USER
from deskbell.auth.authorization import enforce_policy
from deskbell.auth.sessions import load_auth_session, lock_auth_sessions
from deskbell.auth.tokens import decode_token
from deskbell.errors import ApiError
from deskbell.extensions import db, socketio
from deskbell.models.auth_sessions import AuthSession, SocketConnection
from deskbell.realtime.redis_manager import NAMESPACE, RedisSocketManager
from deskbell.realtime.rooms import get_membership_rooms, get_user_rooms
from deskbell.transaction import begin_transaction

RECONCILIATION_INTERVAL_SECONDS = 5

logger = structlog.get_logger()


def register_socket_handlers() -> None:
    socketio.on_event("connect", handle_connect)
    socketio.on_event("disconnect", handle_disconnect)


def handle_connect(auth: object = None) -> None:
    manager = socketio.server.manager
    if isinstance(manager, RedisSocketManager) and not manager.wait_until_subscribed():
        raise SocketRefusedError("service_unavailable")
    token = auth.get("token") if isinstance(auth, dict) else None
    try:
        with begin_transaction():
            join_rooms(str(token))
    except ApiError as error:
        raise SocketRefusedError(error.code, error.details) from error
    except SQLAlchemyError as error:
        logger.exception("socket_connect_failed")
        raise SocketRefusedError("service_unavailable") from error


def handle_disconnect(_reason: object = None) -> None:
    try:
        with begin_transaction():
            db.session.execute(
                delete(SocketConnection).where(SocketConnection.socket_id == get_socket_id())
            )
    except SQLAlchemyError:
        # An exception would leave the socket in its rooms. A periodic task deletes the row.
        logger.exception("socket_cleanup_failed")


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


def run_socket_reconciliation(app: Flask) -> None:
    while True:
        socketio.sleep(RECONCILIATION_INTERVAL_SECONDS)
        try:
            with app.app_context(), begin_transaction():
                disconnect_unregistered_sockets()
        except Exception:
            logger.exception("socket_reconciliation_failed")


def disconnect_unregistered_sockets() -> None:
    """Complete each disconnect that another process committed but could not publish."""
    manager = socketio.server.manager
    local_ids = [
        socket_id
        for socket_id, _transport_id in manager.get_participants(NAMESPACE, None)
        if manager.is_connected(socket_id, NAMESPACE)
    ]
    if not local_ids:
        return
    is_local = SocketConnection.socket_id == any_(literal(local_ids, ARRAY(Text)))
    registered_ids = db.session.scalars(select(SocketConnection.socket_id).where(is_local))
    for socket_id in set(local_ids) - set(registered_ids):
        socketio.server.disconnect(socket_id, ignore_queue=True)
