"""Unlock with an RSA key that the device's keystore releases after a biometric check."""

from cryptography.exceptions import InvalidSignature, UnsupportedAlgorithm
from cryptography.hazmat.primitives.asymmetric.padding import PKCS1v15
from cryptography.hazmat.primitives.asymmetric.rsa import RSAPublicKey
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.serialization import load_der_public_key
from sqlalchemy import delete, select

from deskbell.accounts.challenges import (
    build_challenge_expired_error,
    consume_challenge,
    issue_challenge,
)
from deskbell.auth.pins import verify_pin
from deskbell.auth.sessions import PIN_STEP_TTL, lock_user
from deskbell.clock import get_current_time
from deskbell.errors import ApiError, FieldValidationError, ForbiddenError, UnauthorizedError
from deskbell.extensions import db
from deskbell.models.auth_sessions import AuthSession
from deskbell.models.unlock_credentials import BiometricKey, ChallengePurpose

MIN_KEY_SIZE_BITS = 2048


def register_biometric_key(
    auth_session: AuthSession, public_key: bytes, pin: str | None
) -> ApiError | None:
    """Replace auth_session's key. pin may be None only directly after sign-in."""
    parse_public_key(public_key)
    lock_user(auth_session)
    if pin is None and not has_just_passed_pin(auth_session):
        return ForbiddenError("current_pin_required", "pin is required to add a biometric key")
    if pin is not None and (error := verify_pin(auth_session, pin)):
        return error
    remove_biometric_key(auth_session)
    db.session.add(BiometricKey(auth_session_id=auth_session.id, public_key=public_key))
    return None


def has_just_passed_pin(auth_session: AuthSession) -> bool:
    # An active auth session passed the current PIN at some time since it was created.
    is_new = get_current_time() < auth_session.created_at + PIN_STEP_TTL
    return is_new and not auth_session.is_pin_entry_locked


def remove_biometric_key(auth_session: AuthSession) -> None:
    db.session.execute(delete(BiometricKey).filter_by(auth_session_id=auth_session.id))


def find_biometric_key(auth_session: AuthSession) -> BiometricKey | None:
    return db.session.scalar(select(BiometricKey).filter_by(auth_session_id=auth_session.id))


def start_biometric_unlock(auth_session: AuthSession) -> str:
    """Return the text for the device to sign."""
    return issue_challenge(auth_session, ChallengePurpose.BIOMETRIC_UNLOCK).hex()


def verify_biometric_signature(auth_session: AuthSession, signature: bytes) -> ApiError | None:
    """Errors are returned and not raised, so that a failed attempt consumes the challenge."""
    challenge = consume_challenge(auth_session, ChallengePurpose.BIOMETRIC_UNLOCK)
    if challenge is None:
        return build_challenge_expired_error()
    biometric_key = find_biometric_key(auth_session)
    if biometric_key is None:
        return UnauthorizedError("invalid_biometric_signature", "auth session has no biometric key")
    public_key = parse_public_key(biometric_key.public_key)
    try:
        public_key.verify(signature, challenge.hex().encode(), PKCS1v15(), SHA256())
    except InvalidSignature:
        return UnauthorizedError("invalid_biometric_signature", "signature does not match")
    return None


def parse_public_key(der_bytes: bytes) -> RSAPublicKey:
    try:
        public_key = load_der_public_key(der_bytes)
    except (ValueError, UnsupportedAlgorithm) as error:
        raise FieldValidationError("publicKey", "invalid_key") from error
    if not isinstance(public_key, RSAPublicKey) or public_key.key_size < MIN_KEY_SIZE_BITS:
        raise FieldValidationError("publicKey", "unsupported_key")
    return public_key
