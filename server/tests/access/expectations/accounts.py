from uuid import uuid4

from deskbell.auth.codes import issue_code
from deskbell.auth.tokens import decode_token
from deskbell.extensions import db
from deskbell.models.centers import Center
from deskbell.models.memberships import Role
from deskbell.models.unlock_credentials import Passkey
from deskbell.models.verification_codes import CodePurpose
from tests.access.scenario import ACTIVE_USERS, EVERYONE, GUARDIAN, OTHER_FAMILY, Expectation
from tests.accounts.authenticators import (
    FakeAuthenticator,
    encode_public_key,
    get_keystore_key,
    sign_challenge,
)
from tests.accounts.steps import register_biometric_key, request_passkey_options
from tests.support import factories
from tests.support.clients import create_token

GUARDIANS = GUARDIAN | OTHER_FAMILY
PIN_BODY = {"pin": factories.VALID_PIN}


def read_challenge(response):
    """A denied actor gets no challenge, and still has to send the request under test."""
    return response.json.get("challenge", "")


def build_biometric_unlock_request(client):
    register_biometric_key(client)
    challenge = read_challenge(client.post("/auth/biometrics/challenge"))
    return {"json": {"signature": sign_challenge(get_keystore_key("phone"), challenge)}}


def build_attestation(client, authenticator):
    return authenticator.create_attestation(read_challenge(request_passkey_options(client)))


def build_passkey_unlock_request(client):
    authenticator = FakeAuthenticator()
    client.post("/account/passkeys", json=build_attestation(client, authenticator))
    challenge = read_challenge(client.post("/auth/passkey/challenge"))
    return {"json": authenticator.create_assertion(challenge)}


def build_passkey_removal_request(scenario):
    passkey = Passkey(
        user_id=scenario.guardian.user_id, credential_id=uuid4().hex, public_key=b"", sign_count=0
    )
    return {"path": f"/account/passkeys/{factories.save_row(passkey).id}"}


def build_device_sign_out_request(scenario):
    return {"path": f"/account/devices/{decode_token(create_token(scenario.guardian))}"}


def build_email_confirmation_request(_scenario):
    email = factories.generate_email()
    code = issue_code(CodePurpose.CONTACT_EMAIL, email)
    db.session.commit()
    return {"json": {"email": email, "code": code}}


def build_deletion_request(client):
    # A center's only admin cannot delete their account.
    if membership := client.get("/profile").json.get("membership"):
        center = db.session.get(Center, membership["center"]["id"])
        factories.create_staff_member(center, Role.ADMIN)
    return {"json": PIN_BODY}


EXPECTATIONS = [
    Expectation("GET /.well-known/apple-app-site-association", EVERYONE),
    Expectation("GET /.well-known/assetlinks.json", EVERYONE),
    Expectation("GET /account/settings", ACTIVE_USERS),
    Expectation(
        "PUT /account/notification-preferences/<category>",
        ACTIVE_USERS,
        lambda _scenario: {
            "path": "/account/notification-preferences/pickup",
            "json": {"enabled": False},
        },
    ),
    Expectation(
        "PUT /account/sms-opt-in", GUARDIANS, lambda _scenario: {"json": {"enabled": True}}
    ),
    Expectation("PUT /account/locale", ACTIVE_USERS, lambda _scenario: {"json": {"locale": "es"}}),
    Expectation(
        "POST /account/contact-email/code",
        GUARDIANS,
        lambda _scenario: {"json": {"email": factories.generate_email()}},
    ),
    Expectation("PUT /account/contact-email", GUARDIANS, build_email_confirmation_request),
    Expectation("DELETE /account/contact-email", GUARDIANS),
    Expectation(
        "POST /account/deletion", ACTIVE_USERS, build_caller_request=build_deletion_request
    ),
    Expectation("GET /account/devices", ACTIVE_USERS),
    Expectation("DELETE /account/devices/<id>", GUARDIAN, build_device_sign_out_request),
    Expectation("GET /account/unlock-methods", ACTIVE_USERS),
    Expectation(
        "PUT /account/biometric-key",
        ACTIVE_USERS,
        lambda _scenario: {
            "json": PIN_BODY | {"publicKey": encode_public_key(get_keystore_key("phone"))}
        },
    ),
    Expectation("DELETE /account/biometric-key", ACTIVE_USERS),
    Expectation("POST /auth/biometrics/challenge", ACTIVE_USERS),
    Expectation(
        "POST /auth/biometrics/unlock",
        ACTIVE_USERS,
        build_caller_request=build_biometric_unlock_request,
    ),
    Expectation(
        "POST /account/passkey-options", ACTIVE_USERS, lambda _scenario: {"json": PIN_BODY}
    ),
    Expectation(
        "POST /account/passkeys",
        ACTIVE_USERS,
        build_caller_request=lambda client: {
            "json": build_attestation(client, FakeAuthenticator())
        },
    ),
    Expectation("DELETE /account/passkeys/<id>", GUARDIAN, build_passkey_removal_request),
    Expectation("POST /auth/passkey/challenge", ACTIVE_USERS),
    Expectation(
        "POST /auth/passkey/unlock", ACTIVE_USERS, build_caller_request=build_passkey_unlock_request
    ),
]
