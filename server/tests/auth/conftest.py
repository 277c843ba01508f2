import pytest
from argon2 import PasswordHasher, profiles

from deskbell.auth import pin_hashing
from deskbell.models.memberships import InviteStatus
from tests.support import factories


@pytest.fixture(autouse=True)
def cheap_password_hasher(monkeypatch):
    password_hasher = PasswordHasher.from_parameters(profiles.CHEAPEST)
    monkeypatch.setattr(pin_hashing, "password_hasher", password_hasher)


@pytest.fixture
def invited_guardian(center):
    return factories.create_guardian(center, invite_status=InviteStatus.PENDING)


@pytest.fixture
def other_center(database):
    return factories.create_center(name="Alder Lane Tutoring")
