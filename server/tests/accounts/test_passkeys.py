import pytest

from deskbell.models.auth_sessions import AuthSessionState
from deskbell.settings import get_settings
from tests.accounts.authenticators import USER_PRESENT_FLAG, FakeAuthenticator
from tests.accounts.steps import (
    create_assertion,
    get_unlock_methods,
    register_passkey,
    request_passkey_options,
    submit_assertion,
    unlock_with_passkey,
)
from tests.auth.steps import INVALID_PIN, NEW_PIN, set_pin, submit_invalid_pins
from tests.support.clients import create_client, create_token_client, get_error, run_concurrently
from tests.support.factories import VALID_PIN

INVALID_PASSKEY = (401, "invalid_passkey")
INVALID_ATTRIBUTES = [
    ("origin", "https://other.example"),
    ("relying_party_id", "other.example"),
    ("flags", USER_PRESENT_FLAG),
]


@pytest.fixture
def authenticator(guardian_client):
    """An authenticator whose passkey the guardian has registered."""
    authenticator = FakeAuthenticator()
    assert register_passkey(guardian_client, authenticator).status_code == 201
    return authenticator


def test_assertion_returns_the_profile(guardian_client, guardian, authenticator):
    response = unlock_with_passkey(guardian_client, authenticator)

    assert response.json["membership"]["id"] == str(guardian.id)


def test_passkey_unlocks_the_users_other_device(guardian, authenticator):
    assert unlock_with_passkey(create_client(guardian), authenticator).status_code == 200


def test_passkey_does_not_unlock_another_user(admin_client, authenticator):
    assert get_error(unlock_with_passkey(admin_client, authenticator)) == INVALID_PASSKEY


def test_list_shows_the_last_use(guardian_client, authenticator):
    unlock_with_passkey(guardian_client, authenticator)

    [passkey] = get_unlock_methods(guardian_client)["passkeys"]
    assert passkey["lastUsedAt"] == "2027-01-13T21:00:00Z"


@pytest.mark.parametrize(("attribute", "value"), INVALID_ATTRIBUTES)
def test_invalid_attestation_is_rejected(guardian_client, attribute, value):
    authenticator = FakeAuthenticator()
    setattr(authenticator, attribute, value)

    assert get_error(register_passkey(guardian_client, authenticator)) == INVALID_PASSKEY


@pytest.mark.parametrize(("attribute", "value"), INVALID_ATTRIBUTES)
def test_invalid_assertion_is_rejected(guardian_client, authenticator, attribute, value):
    setattr(authenticator, attribute, value)

    assert get_error(unlock_with_passkey(guardian_client, authenticator)) == INVALID_PASSKEY


@pytest.mark.parametrize("field", ["credentialId", "clientDataJson", "attestationObject"])
def test_malformed_attestation_field_is_rejected(guardian_client, field):
    challenge = request_passkey_options(guardian_client).json["challenge"]
    body = FakeAuthenticator().create_attestation(challenge) | {field: "AAAA"}

    assert get_error(guardian_client.post("/account/passkeys", json=body)) == INVALID_PASSKEY


def test_signature_of_another_key_is_rejected(guardian_client, authenticator):
    authenticator.private_key = FakeAuthenticator().private_key

    assert get_error(unlock_with_passkey(guardian_client, authenticator)) == INVALID_PASSKEY


def test_repeated_sign_count_is_rejected(guardian_client, authenticator):
    authenticator.sign_count = 7
    unlock_with_passkey(guardian_client, authenticator)

    assert get_error(unlock_with_passkey(guardian_client, authenticator)) == INVALID_PASSKEY


def test_android_origin_is_accepted(guardian_client, authenticator, monkeypatch):
    fingerprint = ":".join(["FF"] * 32)
    monkeypatch.setattr(get_settings(), "android_certificate_fingerprints", (fingerprint,))
    authenticator.origin = f"android:apk-key-hash:{'_' * 42}8"

    assert unlock_with_passkey(guardian_client, authenticator).status_code == 200


def test_concurrently_submitted_assertion_works_once(guardian_client, authenticator):
    assertion = create_assertion(guardian_client, authenticator)
    clients = [create_token_client(guardian_client.token) for _ in range(3)]

    responses = run_concurrently(
        [lambda client=client: submit_assertion(client, assertion) for client in clients]
    )

    assert sorted(response.status_code for response in responses) == [200, 401, 401]


def test_wrong_pin_gets_no_options(guardian_client):
    response = request_passkey_options(guardian_client, INVALID_PIN)

    assert get_error(response) == (401, "invalid_pin")


def test_wrong_pin_counts_as_a_failed_attempt(guardian_client, guardian):
    request_passkey_options(guardian_client, INVALID_PIN)

    assert guardian.user.failed_pin_attempt_count == 1


def test_unlock_challenge_cannot_register_a_passkey(guardian_client):
    challenge = guardian_client.post("/auth/passkey/challenge").json["challenge"]
    attestation = FakeAuthenticator().create_attestation(challenge)

    response = guardian_client.post("/account/passkeys", json=attestation)

    assert get_error(response) == (401, "challenge_expired")


def test_credential_id_cannot_be_registered_twice(admin_client, authenticator):
    assert get_error(register_passkey(admin_client, authenticator)) == (409, "passkey_exists")


def test_removed_passkey_no_longer_unlocks(guardian_client, authenticator):
    [passkey] = get_unlock_methods(guardian_client)["passkeys"]

    guardian_client.delete(f"/account/passkeys/{passkey['id']}")

    assert get_error(unlock_with_passkey(guardian_client, authenticator)) == INVALID_PASSKEY


def test_pin_lockout_disables_passkeys_on_that_device(guardian_client, authenticator):
    assertion = create_assertion(guardian_client, authenticator)
    submit_invalid_pins(guardian_client, attempt_count=5)

    assert get_error(submit_assertion(guardian_client, assertion)) == (423, "pin_locked")


@pytest.mark.usefixtures("authenticator")
def test_pin_reset_by_code_removes_passkeys(guardian):
    verified_client = create_client(guardian, AuthSessionState.PIN_REQUIRED)

    set_pin(verified_client, NEW_PIN)

    assert get_unlock_methods(verified_client)["passkeys"] == []


def test_pin_change_keeps_passkeys(guardian_client, authenticator):
    set_pin(guardian_client, NEW_PIN, currentPin=VALID_PIN)

    assert unlock_with_passkey(guardian_client, authenticator).status_code == 200
