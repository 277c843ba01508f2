import pytest

from tests.support import factories


@pytest.fixture
def uninvited_guardian(center):
    guardian = factories.create_guardian(
        center, name="Fiona McKay", email="fiona@example.com", invite_status=None
    )
    factories.create_student(center, [guardian], name="Isla McKay")
    return guardian
