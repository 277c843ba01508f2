import pytest

from tests.attendance.helpers import build_time
from tests.support.clients import connect_socket


@pytest.fixture
def clock(clock):
    """Starts at 18:00, so that a test can sync the events of a whole afternoon."""
    clock.move_to(build_time("18:00"))
    return clock


@pytest.fixture
def guardian_socket(guardian_client):
    return connect_socket(guardian_client)


@pytest.fixture
def desk_socket(desk_client):
    return connect_socket(desk_client)
