"""Unlock without the PIN. ANY_USER refuses a token that is locked or has not passed its PIN."""

from deskbell.accounts import biometrics, passkeys
from deskbell.accounts.passkey_schemas import PasskeyAssertionBody, PasskeyRequestOptionsSchema
from deskbell.accounts.schemas import BiometricChallengeSchema, BiometricSignatureBody
from deskbell.api.access import ANY_USER
from deskbell.api.router import Router
from deskbell.auth.caller import get_current_auth_session
from deskbell.auth.session_schemas import ProfileSchema, serialize_profile
from deskbell.errors import ApiError

router = Router("unlock")


@router.post("/auth/biometrics/challenge", access=ANY_USER)
def start_biometric_unlock() -> BiometricChallengeSchema:
    challenge = biometrics.start_biometric_unlock(get_current_auth_session())
    return BiometricChallengeSchema(challenge=challenge)


@router.post("/auth/biometrics/unlock", access=ANY_USER)
def verify_biometric_signature(body: BiometricSignatureBody) -> ProfileSchema | ApiError:
    auth_session = get_current_auth_session()
    error = biometrics.verify_biometric_signature(auth_session, body.signature)
    return error or serialize_profile(auth_session)


@router.post("/auth/passkey/challenge", access=ANY_USER)
def start_passkey_unlock() -> PasskeyRequestOptionsSchema:
    return passkeys.start_passkey_unlock(get_current_auth_session())


@router.post("/auth/passkey/unlock", access=ANY_USER)
def verify_passkey_assertion(body: PasskeyAssertionBody) -> ProfileSchema | ApiError:
    auth_session = get_current_auth_session()
    return passkeys.verify_passkey_assertion(auth_session, body) or serialize_profile(auth_session)
