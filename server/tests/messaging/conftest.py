import pytest

from tests.support import factories


@pytest.fixture
def center(database):
    return factories.create_center(sms_enabled=True)


@pytest.fixture
def guardian(center):
    """A guardian whom all three channels reach."""
    return factories.create_guardian(
        center, name="Dana Okafor", email="dana@example.com", sms_opt_in=True
    )
