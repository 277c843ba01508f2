from datetime import UTC, datetime

import pytest
import time_machine
from flask_migrate import upgrade
from hypothesis import settings as hypothesis_settings
from sqlalchemy import text

from deskbell.app import create_app
from deskbell.extensions import db, limiter
from deskbell.models.memberships import Role
from dev.database import create_temporary_database
from dev.fake_gateways import FakeMessageGateway, create_fake_gateways
from dev.settings import DevSettings
from tests.support import factories
from tests.support.clients import IsolatedClient, create_client

# Wednesday, 16:00 in the default center's time zone.
START_TIME = datetime(2027, 1, 13, 21, 0, tzinfo=UTC)

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def app(tmp_path_factory):
    with create_temporary_database(DevSettings().database_url) as database_url:
        settings = DevSettings(
            database_url=database_url, redis_url=None, address_rate_limits_enabled=True
        )
        gateways = create_fake_gateways(FakeMessageGateway(), tmp_path_factory.mktemp("uploads"))
        app = create_app(settings, gateways)
        app.testing = True
        app.test_client_class = IsolatedClient
        app.extensions["celery"].conf.update(task_always_eager=True, task_eager_propagates=True)
        with app.app_context():
            upgrade()
        yield app


@pytest.fixture
def clock():
    """A frozen clock. Advance it with clock.shift(timedelta) or clock.move_to(datetime)."""
    with time_machine.travel(START_TIME, tick=False) as traveller:
        yield traveller


@pytest.fixture
def database(app, clock):
    """An application context on an empty database."""
    with app.app_context():
        yield
        db.session.rollback()
        tables = reversed(db.metadata.sorted_tables)
        db.session.execute(text("; ".join(f"DELETE FROM {table.name}" for table in tables)))
        db.session.commit()
        limiter.reset()
        app.extensions["gateways"].sms.sent_messages.clear()
        app.extensions["gateways"].sms.error_by_recipient.clear()


@pytest.fixture
def message_gateway(app, database):
    return app.extensions["gateways"].sms


@pytest.fixture
def client(app, database):
    return app.test_client()


@pytest.fixture
def center(database):
    return factories.create_center()


@pytest.fixture
def admin(center):
    return factories.create_staff_member(center, Role.ADMIN, name="Priya Nair")


@pytest.fixture
def desk_member(center):
    return factories.create_staff_member(center, Role.DESK, name="Tomas Rivera")


@pytest.fixture
def tutor(center):
    return factories.create_staff_member(center, Role.TUTOR, name="Marcus Bell")


@pytest.fixture
def guardian(center):
    return factories.create_guardian(center, name="Dana Okafor")


@pytest.fixture
def student(center, guardian):
    return factories.create_student(center, [guardian], name="Maya Okafor")


@pytest.fixture
def admin_client(admin):
    return create_client(admin)


@pytest.fixture
def desk_client(desk_member):
    return create_client(desk_member)


@pytest.fixture
def tutor_client(tutor):
    return create_client(tutor)


@pytest.fixture
def guardian_client(guardian):
    return create_client(guardian)
