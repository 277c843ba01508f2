from datetime import timedelta

import pytest
from cryptography.hazmat.primitives.asymmetric import ec, rsa

from tests.accounts.authenticators import encode_public_key
from tests.accounts.steps import (
    get_unlock_methods,
    register_biometric_key,
    sign_new_challenge,
    submit_signature,
    unlock_with_biometrics,
)
from tests.auth.steps import INVALID_PIN, submit_invalid_pins
from tests.support.clients import create_client, get_error

INVALID_SIGNATURE = (401, "invalid_biometric_signature")
CHALLENGE_EXPIRED = (401, "challenge_expired")


@pytest.fixture
def enrolled_client(guardian_client):
    assert register_biometric_key(guardian_client).status_code == 204
    return guardian_client


def test_signed_challenge_returns_the_profile(enrolled_client, guardian):
    assert unlock_with_biometrics(enrolled_client).json["membership"]["id"] == str(guardian.id)


def test_key_is_listed_only_on_its_own_device(enrolled_client, guardian):
    assert get_unlock_methods(enrolled_client)["hasBiometricKey"] is True
    assert get_unlock_methods(create_client(guardian))["hasBiometricKey"] is False


def test_signature_of_another_key_is_rejected(enrolled_client):
    signature = sign_new_challenge(enrolled_client, device_name="tablet")

    assert get_error(submit_signature(enrolled_client, signature)) == INVALID_SIGNATURE


@pytest.mark.usefixtures("enrolled_client")
def test_key_does_not_unlock_another_auth_session(guardian):
    assert get_error(unlock_with_biometrics(create_client(guardian))) == INVALID_SIGNATURE


def test_signature_works_once(enrolled_client):
    signature = sign_new_challenge(enrolled_client)
    submit_signature(enrolled_client, signature)

    assert get_error(submit_signature(enrolled_client, signature)) == CHALLENGE_EXPIRED


def test_failed_attempt_consumes_the_challenge(enrolled_client):
    signature = sign_new_challenge(enrolled_client)
    submit_signature(enrolled_client, "AAAA")

    assert get_error(submit_signature(enrolled_client, signature)) == CHALLENGE_EXPIRED


def test_challenge_expires_after_five_minutes(enrolled_client, clock):
    signature = sign_new_challenge(enrolled_client)
    clock.shift(timedelta(minutes=5))

    assert get_error(submit_signature(enrolled_client, signature)) == CHALLENGE_EXPIRED


def test_pin_lockout_disables_biometrics_on_that_device(enrolled_client):
    signature = sign_new_challenge(enrolled_client)
    submit_invalid_pins(enrolled_client, attempt_count=5)

    assert get_error(submit_signature(enrolled_client, signature)) == (423, "pin_locked")


def test_biometric_unlock_does_not_reset_the_pin_counter(enrolled_client, guardian):
    submit_invalid_pins(enrolled_client, attempt_count=2)

    unlock_with_biometrics(enrolled_client)

    assert guardian.user.failed_pin_attempt_count == 2


def test_removed_key_no_longer_unlocks(enrolled_client):
    enrolled_client.delete("/account/biometric-key")

    assert get_error(unlock_with_biometrics(enrolled_client)) == INVALID_SIGNATURE


def test_wrong_pin_adds_no_key(guardian_client):
    register_biometric_key(guardian_client, pin=INVALID_PIN)

    assert get_unlock_methods(guardian_client)["hasBiometricKey"] is False


def test_wrong_pin_counts_as_a_failure(guardian_client, guardian):
    register_biometric_key(guardian_client, pin=INVALID_PIN)

    assert guardian.user.failed_pin_attempt_count == 1


def test_pin_of_the_sign_in_covers_a_key_added_directly_after_it(guardian_client):
    assert register_biometric_key(guardian_client, pin=None).status_code == 204


def test_pin_is_required_from_ten_minutes_after_sign_in(guardian_client, clock):
    clock.shift(timedelta(minutes=10))

    response = register_biometric_key(guardian_client, pin=None)

    assert get_error(response) == (403, "current_pin_required")


@pytest.mark.parametrize(
    "public_key",
    [
        pytest.param("A", id="not base64"),
        pytest.param("AAAA", id="not DER"),
        pytest.param(encode_public_key(ec.generate_private_key(ec.SECP256R1())), id="not RSA"),
        pytest.param(encode_public_key(rsa.generate_private_key(65537, 1024)), id="too short"),
    ],
)
def test_unusable_public_key_is_rejected(guardian_client, public_key):
    assert register_biometric_key(guardian_client, publicKey=public_key).status_code == 422
