"""Passkeys, which unlock a token that is already on the device and never create one.

Verification errors are returned and not raised, so that a failed attempt consumes its challenge.
"""

from uuid import UUID

import webauthn
from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from webauthn.helpers import bytes_to_base64url
from webauthn.helpers.exceptions import WebAuthnException
from webauthn.helpers.structs import (
    AuthenticatorSelectionCriteria,
    PublicKeyCredentialDescriptor,
    ResidentKeyRequirement,
    UserVerificationRequirement,
)

from deskbell.accounts.challenges import (
    build_challenge_expired_error,
    consume_challenge,
    issue_challenge,
)
from deskbell.accounts.passkey_schemas import (
    PasskeyAssertionBody,
    PasskeyAttestationBody,
    PasskeyCreationOptionsSchema,
    PasskeyRequestOptionsSchema,
)
from deskbell.accounts.relying_party import (
    RELYING_PARTY_NAME,
    get_relying_party_id,
    list_expected_origins,
)
from deskbell.auth.sessions import lock_user
from deskbell.clock import get_current_time
from deskbell.errors import ApiError, ConflictError, NotFoundError, UnauthorizedError
from deskbell.extensions import db
from deskbell.models.auth_sessions import AuthSession
from deskbell.models.unlock_credentials import ChallengePurpose, Passkey
from deskbell.models.users import User

# webauthn lets the built-in errors through for a malformed COSE key.
VERIFICATION_ERRORS = (WebAuthnException, LookupError, TypeError, ValueError)


def list_passkeys(user: User) -> list[Passkey]:
    statement = select(Passkey).filter_by(user_id=user.id).order_by(Passkey.created_at)
    return list(db.session.scalars(statement))


def remove_passkey(user: User, passkey_id: UUID) -> None:
    statement = delete(Passkey).filter_by(id=passkey_id, user_id=user.id).returning(Passkey.id)
    if db.session.scalar(statement) is None:
        raise NotFoundError("passkey", passkey_id)


def start_passkey_registration(auth_session: AuthSession) -> PasskeyCreationOptionsSchema:
    """Call only after verify_pin: the challenge is the proof of the PIN for register_passkey."""
    user = auth_session.user
    options = webauthn.generate_registration_options(
        rp_id=get_relying_party_id(),
        rp_name=RELYING_PARTY_NAME,
        user_id=user.id.bytes,
        user_name=str(user.phone or user.email),
        user_display_name=auth_session.membership.name if auth_session.membership else None,
        challenge=issue_challenge(auth_session, ChallengePurpose.PASSKEY_REGISTRATION),
        authenticator_selection=AuthenticatorSelectionCriteria(
            resident_key=ResidentKeyRequirement.REQUIRED,
            user_verification=UserVerificationRequirement.REQUIRED,
        ),
        exclude_credentials=list_descriptors(user),
    )
    return PasskeyCreationOptionsSchema.model_validate_json(webauthn.options_to_json(options))


def register_passkey(
    auth_session: AuthSession, attestation: PasskeyAttestationBody
) -> Passkey | ApiError:
    # The lock keeps a concurrent PIN reset from missing the new passkey.
    user = lock_user(auth_session)
    challenge = consume_challenge(auth_session, ChallengePurpose.PASSKEY_REGISTRATION)
    if challenge is None:
        return build_challenge_expired_error()
    try:
        registration = webauthn.verify_registration_response(
            credential=build_credential(
                attestation, {"attestationObject": attestation.attestation_object}
            ),
            expected_challenge=challenge,
            expected_rp_id=get_relying_party_id(),
            expected_origin=list_expected_origins(),
            require_user_verification=True,
        )
    except VERIFICATION_ERRORS:
        return UnauthorizedError("invalid_passkey", "attestation could not be verified")
    if bytes_to_base64url(registration.credential_id) != attestation.credential_id:
        return UnauthorizedError("invalid_passkey", "credentialId is not the attested one")
    passkey = db.session.scalar(
        insert(Passkey)
        .values(
            user_id=user.id,
            credential_id=attestation.credential_id,
            public_key=registration.credential_public_key,
            sign_count=registration.sign_count,
            device_name=auth_session.device_name,
        )
        .on_conflict_do_nothing()
        .returning(Passkey)
    )
    return passkey or ConflictError("passkey_exists", "credentialId is already registered")


def start_passkey_unlock(auth_session: AuthSession) -> PasskeyRequestOptionsSchema:
    options = webauthn.generate_authentication_options(
        rp_id=get_relying_party_id(),
        challenge=issue_challenge(auth_session, ChallengePurpose.PASSKEY_UNLOCK),
        allow_credentials=list_descriptors(auth_session.user),
        user_verification=UserVerificationRequirement.REQUIRED,
    )
    return PasskeyRequestOptionsSchema.model_validate_json(webauthn.options_to_json(options))


def verify_passkey_assertion(
    auth_session: AuthSession, assertion: PasskeyAssertionBody
) -> ApiError | None:
    challenge = consume_challenge(auth_session, ChallengePurpose.PASSKEY_UNLOCK)
    if challenge is None:
        return build_challenge_expired_error()
    passkey = db.session.scalar(
        select(Passkey)
        .filter_by(user_id=auth_session.user_id, credential_id=assertion.credential_id)
        .with_for_update()
    )
    if passkey is None:
        return UnauthorizedError("invalid_passkey", "credentialId is not a passkey of this user")
    response = {"authenticatorData": assertion.authenticator_data, "signature": assertion.signature}
    try:
        authentication = webauthn.verify_authentication_response(
            credential=build_credential(assertion, response),
            expected_challenge=challenge,
            expected_rp_id=get_relying_party_id(),
            expected_origin=list_expected_origins(),
            credential_public_key=passkey.public_key,
            credential_current_sign_count=passkey.sign_count,
            require_user_verification=True,
        )
    except VERIFICATION_ERRORS:
        return UnauthorizedError("invalid_passkey", "assertion could not be verified")
    passkey.sign_count = authentication.new_sign_count
    passkey.last_used_at = get_current_time()
    return None


def list_descriptors(user: User) -> list[PublicKeyCredentialDescriptor]:
    return [
        PublicKeyCredentialDescriptor(webauthn.base64url_to_bytes(passkey.credential_id))
        for passkey in list_passkeys(user)
    ]


def build_credential(
    body: PasskeyAttestationBody | PasskeyAssertionBody, response: dict[str, str]
) -> dict[str, object]:
    """Return the JSON form of the PublicKeyCredential that body was taken from."""
    return {
        "id": body.credential_id,
        "rawId": body.credential_id,
        "type": "public-key",
        "response": {"clientDataJSON": body.client_data_json, **response},
    }
