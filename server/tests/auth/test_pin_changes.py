import pytest
from sqlalchemy import select

from deskbell.extensions import db
from deskbell.models.unlock_credentials import Passkey
from tests.auth.steps import (
    INVALID_PIN,
    NEW_PIN,
    create_verified_client,
    set_pin,
    submit_invalid_pins,
    submit_pin,
)
from tests.support.clients import create_client, get_error
from tests.support.factories import VALID_PIN, save_row


@pytest.fixture
def verified_client(client, invited_guardian):
    return create_verified_client(client, invited_guardian.phone)


@pytest.fixture
def passkey(guardian):
    return save_row(
        Passkey(user_id=guardian.user_id, credential_id="AQID", public_key=b"key", sign_count=0)
    )


@pytest.mark.parametrize("pin", ["111111", "000000", "123456", "654321", "012345", "456789"])
def test_repeated_or_consecutive_digits_are_weak(verified_client, pin):
    assert get_error(set_pin(verified_client, pin)) == (422, "weak_pin")


@pytest.mark.parametrize("pin", ["48291", "4829130", "48291a", "٤٨٢٩١٣", "482913\n", 482913])
def test_pin_must_be_six_ascii_digits(verified_client, pin):
    assert get_error(set_pin(verified_client, pin)) == (422, "validation_failed")


def test_pin_may_start_with_zero(verified_client):
    set_pin(verified_client, "048291")

    assert submit_pin(verified_client, "048291").status_code == 200


def test_first_pin_activates_the_token(verified_client):
    set_pin(verified_client, VALID_PIN)

    assert verified_client.get("/profile").status_code == 200


def test_user_without_a_pin_cannot_unlock(verified_client):
    assert get_error(submit_pin(verified_client, VALID_PIN)) == (409, "pin_not_set")


def test_change_requires_the_current_pin(guardian_client):
    assert get_error(set_pin(guardian_client, NEW_PIN)) == (422, "validation_failed")


def test_wrong_current_pin_counts_as_a_failure(guardian_client):
    submit_invalid_pins(guardian_client, attempt_count=4)

    response = set_pin(guardian_client, NEW_PIN, currentPin=INVALID_PIN)

    assert get_error(response) == (423, "pin_locked")


@pytest.mark.parametrize(("pin", "expected_status"), [(NEW_PIN, 200), (VALID_PIN, 401)])
def test_change_replaces_the_pin(guardian_client, pin, expected_status):
    set_pin(guardian_client, NEW_PIN, currentPin=VALID_PIN)

    assert submit_pin(guardian_client, pin).status_code == expected_status


def test_change_ends_the_other_auth_sessions(guardian, guardian_client):
    other_client = create_client(guardian)

    set_pin(guardian_client, NEW_PIN, currentPin=VALID_PIN)

    assert other_client.get("/profile").json["details"]["reason"] == "pin_changed"


def test_verified_code_resets_a_forgotten_pin(client, guardian):
    verified_client = create_verified_client(client, guardian.phone)

    set_pin(verified_client, NEW_PIN)

    assert submit_pin(verified_client, NEW_PIN).status_code == 200


def test_reset_ends_the_other_auth_sessions(client, guardian, guardian_client):
    set_pin(create_verified_client(client, guardian.phone), NEW_PIN)

    assert guardian_client.get("/profile").status_code == 401


@pytest.mark.usefixtures("passkey")
def test_reset_removes_passkeys(client, guardian):
    set_pin(create_verified_client(client, guardian.phone), NEW_PIN)

    assert db.session.scalars(select(Passkey)).all() == []


def test_change_keeps_passkeys(guardian_client, passkey):
    set_pin(guardian_client, NEW_PIN, currentPin=VALID_PIN)

    assert db.session.scalars(select(Passkey)).all() == [passkey]
