from datetime import timedelta

import pytest
from sqlalchemy import event, select
from sqlalchemy.exc import OperationalError

from deskbell.auth.sessions import match_membership, reset_sockets
from deskbell.auth.sockets import disconnect_unregistered_sockets
from deskbell.extensions import db, socketio
from deskbell.models.auth_sessions import SocketConnection
from deskbell.realtime.tasks import MAX_SOCKET_AGE, delete_old_socket_connections
from tests.support.clients import connect_socket


def fail_next_commit():
    def raise_outage(_session):
        raise OperationalError("COMMIT", None, ConnectionResetError())

    event.listen(db.session, "before_commit", raise_outage, once=True)


@pytest.mark.parametrize(
    ("age", "is_connected"),
    [(MAX_SOCKET_AGE - timedelta(seconds=1), True), (MAX_SOCKET_AGE, False)],
)
def test_socket_is_disconnected_once_its_row_is_purged(guardian_client, clock, age, is_connected):
    socket = connect_socket(guardian_client)
    clock.shift(age)

    delete_old_socket_connections.delay()
    disconnect_unregistered_sockets()

    assert socket.is_connected() == is_connected


def test_reconciliation_completes_a_reset_that_was_never_published(desk_client, desk_member):
    socket = connect_socket(desk_client)
    reset_sockets(match_membership(desk_member))
    # A plain commit runs no after-commit callback.
    db.session.commit()

    disconnect_unregistered_sockets()

    assert not socket.is_connected()


def test_socket_is_refused_during_a_database_outage(guardian_client):
    fail_next_commit()

    assert not connect_socket(guardian_client).is_connected()


def test_socket_leaves_its_rooms_during_a_database_outage(guardian_client):
    connect_socket(guardian_client)
    socket_id = db.session.scalar(select(SocketConnection.socket_id))
    fail_next_commit()

    socketio.server.disconnect(socket_id)

    assert socketio.server.rooms(socket_id) == []
