"""One-time codes that prove control of a phone or an email address."""

import hmac
import secrets
from datetime import timedelta

from sqlalchemy import func, select

from deskbell.auth.code_limits import enforce_failure_limits, enforce_send_limits
from deskbell.clock import get_current_time
from deskbell.errors import ApiError, UnauthorizedError
from deskbell.extensions import db
from deskbell.models.verification_codes import CodeFailure, CodePurpose, VerificationCode
from deskbell.settings import get_settings

CODE_LENGTH = 6
CODE_TTL = timedelta(minutes=10)
MAX_FAILED_CODE_ATTEMPTS = 5


def issue_code(purpose: CodePurpose, identifier: str) -> str:
    """Return a new code for identifier and cancel the previous one. Raises RateLimitedError."""
    lock_identifier(identifier)
    enforce_failure_limits(purpose, identifier)
    enforce_send_limits(purpose, identifier)
    if previous_code := find_current_code(purpose, identifier):
        previous_code.ended_at = get_current_time()
        db.session.flush()
    code = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
    code_hash = hash_code(purpose, identifier, code)
    db.session.add(VerificationCode(identifier=identifier, purpose=purpose, code_hash=code_hash))
    return code


def verify_code(purpose: CodePurpose, identifier: str, code: str) -> ApiError | None:
    """Consume code, or return an error that the view must return so that the failure commits."""
    lock_identifier(identifier)
    enforce_failure_limits(purpose, identifier)
    current_code = find_current_code(purpose, identifier)
    if current_code is None:
        return UnauthorizedError("invalid_code", "identifier has no unused code")
    if is_code_expired(current_code):
        return UnauthorizedError("code_expired", "code has expired; request a new one")
    if not hmac.compare_digest(current_code.code_hash, hash_code(purpose, identifier, code)):
        return record_code_failure(current_code)
    current_code.ended_at = get_current_time()
    return None


def record_code_failure(code: VerificationCode) -> ApiError:
    code.failed_attempt_count += 1
    db.session.add(CodeFailure(identifier=code.identifier, purpose=code.purpose))
    attempts_remaining = MAX_FAILED_CODE_ATTEMPTS - code.failed_attempt_count
    return UnauthorizedError(
        "invalid_code", "code does not match", {"attemptsRemaining": attempts_remaining}
    )


def is_code_expired(code: VerificationCode) -> bool:
    return (
        get_current_time() >= code.created_at + CODE_TTL
        or code.failed_attempt_count >= MAX_FAILED_CODE_ATTEMPTS
    )


def find_current_code(purpose: CodePurpose, identifier: str) -> VerificationCode | None:
    return db.session.scalar(
        select(VerificationCode).filter_by(identifier=identifier, purpose=purpose, ended_at=None)
    )


def lock_identifier(identifier: str) -> None:
    # An advisory lock, because an identifier has no row before its first code.
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(identifier, 0))))


def hash_code(purpose: CodePurpose, identifier: str, code: str) -> str:
    key = get_settings().secret_key.get_secret_value().encode()
    return hmac.new(key, f"code:{purpose}:{identifier}:{code}".encode(), "sha256").hexdigest()
