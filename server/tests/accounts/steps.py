"""The HTTP calls that add and use biometrics and passkeys."""

from tests.accounts.authenticators import encode_public_key, get_keystore_key, sign_challenge
from tests.support.factories import VALID_PIN


def register_biometric_key(client, **overrides):
    body = {"publicKey": encode_public_key(get_keystore_key("phone")), "pin": VALID_PIN} | overrides
    return client.put("/account/biometric-key", json=body)


def sign_new_challenge(client, device_name="phone"):
    challenge = client.post("/auth/biometrics/challenge").json["challenge"]
    return sign_challenge(get_keystore_key(device_name), challenge)


def submit_signature(client, signature):
    return client.post("/auth/biometrics/unlock", json={"signature": signature})


def unlock_with_biometrics(client):
    return submit_signature(client, sign_new_challenge(client))


def request_passkey_options(client, pin=VALID_PIN):
    return client.post("/account/passkey-options", json={"pin": pin})


def register_passkey(client, authenticator):
    challenge = request_passkey_options(client).json["challenge"]
    return client.post("/account/passkeys", json=authenticator.create_attestation(challenge))


def create_assertion(client, authenticator):
    return authenticator.create_assertion(client.post("/auth/passkey/challenge").json["challenge"])


def submit_assertion(client, assertion):
    return client.post("/auth/passkey/unlock", json=assertion)


def unlock_with_passkey(client, authenticator):
    return submit_assertion(client, create_assertion(client, authenticator))


def get_unlock_methods(client):
    return client.get("/account/unlock-methods").json
