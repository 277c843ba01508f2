import pytest
from psycopg.errors import DeadlockDetected
from sqlalchemy import create_engine, event, text

from deskbell.extensions import db
from tests.support.clients import get_error


def test_deadlock_is_a_503(admin_client):
    def raise_deadlock(session):
        session.execute(text(f"DO $$ BEGIN RAISE SQLSTATE '{DeadlockDetected.sqlstate}'; END $$"))

    event.listen(db.session, "before_commit", raise_deadlock, once=True)

    response = admin_client.get("/students")

    assert get_error(response) == (503, "service_unavailable")


def test_exhausted_connection_pool_is_a_503(admin_client):
    engine = create_engine(db.engine.url, pool_size=1, max_overflow=0, pool_timeout=0)

    with pytest.MonkeyPatch.context() as monkeypatch, engine.connect():
        monkeypatch.setitem(db.engines, None, engine)
        response = admin_client.get("/students")

    assert get_error(response) == (503, "service_unavailable")
