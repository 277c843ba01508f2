from datetime import timedelta

from celery import shared_task
from sqlalchemy import delete

from deskbell.clock import get_current_time
from deskbell.extensions import db
from deskbell.models.auth_sessions import SocketConnection

MAX_SOCKET_AGE = timedelta(hours=24)


@shared_task
def delete_old_socket_connections() -> None:
    """Delete the rows that killed instances left. A socket that is still open reconnects."""
    is_old = SocketConnection.created_at <= get_current_time() - MAX_SOCKET_AGE
    db.session.execute(delete(SocketConnection).where(is_old))


PERIODIC_TASKS = {delete_old_socket_connections: timedelta(minutes=10)}
