"""The steps of sign-in: request a code, verify it, then set or enter the PIN."""

from dataclasses import dataclass
from enum import StrEnum

from sqlalchemy import and_, delete, select

from deskbell.auth.code_delivery import send_email_code, send_sms_code
from deskbell.auth.codes import verify_code
from deskbell.auth.locales import find_saved_locale
from deskbell.auth.memberships import (
    choose_default_membership,
    list_invited_guardians,
    list_invited_staff_members,
    list_memberships,
    open_default_membership,
)
from deskbell.auth.pin_hashing import hash_pin
from deskbell.auth.pins import is_pin_locked, validate_pin_strength, verify_pin
from deskbell.auth.sessions import create_auth_session, end_auth_sessions, lock_user
from deskbell.auth.tokens import encode_token
from deskbell.errors import ApiError, FieldValidationError, ForbiddenError
from deskbell.extensions import db
from deskbell.localization import Locale
from deskbell.models.auth_sessions import AuthSession, AuthSessionState, TerminationReason
from deskbell.models.unlock_credentials import Passkey
from deskbell.models.users import User
from deskbell.models.verification_codes import CodePurpose


class NextStep(StrEnum):
    SET_PIN = "set_pin"
    ENTER_PIN = "enter_pin"


@dataclass(frozen=True)
class Device:
    name: str | None
    locale: Locale | None


@dataclass(frozen=True)
class Verification:
    token: str
    next_step: NextStep
    inviting_center_name: str | None


def send_phone_code(phone: str, locale: Locale | None) -> None:
    """Text a code in locale, or else in the language last known for phone."""
    guardian = choose_default_membership(list_invited_guardians(phone))
    if guardian is None:
        raise build_no_invite_error()
    locale = locale or find_saved_locale(phone=phone) or guardian.invite_locale or Locale.EN
    send_sms_code(guardian.center, phone, locale)


def send_staff_code(email: str, locale: Locale | None) -> None:
    locale = locale or find_saved_locale(email=email) or Locale.EN
    send_email_code(CodePurpose.SIGN_IN, email, locale)


def is_staff_email(email: str) -> bool:
    return bool(list_invited_staff_members(email))


def verify_phone(phone: str, code: str, device: Device) -> Verification | ApiError:
    if error := verify_code(CodePurpose.SIGN_IN, phone, code):
        return error
    if not list_invited_guardians(phone):
        return build_no_invite_error()
    return start_pin_step(device, phone=phone)


def verify_email(email: str, code: str, device: Device) -> Verification | ApiError:
    if error := verify_code(CodePurpose.SIGN_IN, email, code):
        return error
    return start_pin_step(device, email=email)


def start_pin_step(
    device: Device, *, phone: str | None = None, email: str | None = None
) -> Verification:
    user = db.session.scalar(
        select(User).filter_by(phone=phone, email=email).with_for_update(key_share=True)
    ) or User(phone=phone, email=email, locale=device.locale or Locale.EN)
    auth_session = create_auth_session(user, None, AuthSessionState.PIN_REQUIRED)
    auth_session.device_name = device.name
    next_step = NextStep.ENTER_PIN if user.pin_hash else NextStep.SET_PIN
    if is_pin_locked(user):
        # Older auth sessions get no new attempts: their is_pin_entry_locked stays set.
        user.failed_pin_attempt_count = 0
        next_step = NextStep.SET_PIN
    return Verification(encode_token(auth_session), next_step, find_inviting_center_name(user))


def set_pin(auth_session: AuthSession, pin: str, current_pin: str | None) -> ApiError | None:
    """Set the PIN on the proof of a verified code, or else of current_pin."""
    validate_pin_strength(pin)
    user = lock_user(auth_session)
    if auth_session.state is AuthSessionState.ACTIVE:
        if current_pin is None:
            raise FieldValidationError("currentPin", "missing")
        if error := verify_pin(auth_session, current_pin):
            return error
    # Before the activation, which locks memberships that a revocation would wait for.
    pin_hash = hash_pin(pin)
    if auth_session.state is not AuthSessionState.ACTIVE:
        activate_auth_session(auth_session)
        db.session.execute(delete(Passkey).where(Passkey.user_id == user.id))
    user.pin_hash = pin_hash
    user.failed_pin_attempt_count = 0
    end_auth_sessions(
        and_(AuthSession.user_id == user.id, AuthSession.id != auth_session.id),
        TerminationReason.PIN_CHANGED,
    )
    return None


def unlock_with_pin(auth_session: AuthSession, pin: str) -> ApiError | None:
    if error := verify_pin(auth_session, pin):
        return error
    activate_auth_session(auth_session)
    return None


def activate_auth_session(auth_session: AuthSession) -> None:
    """Raises no_invite if a guardian's last invite was revoked since the code was verified."""
    if auth_session.membership is None:
        open_default_membership(auth_session)
    if auth_session.membership is None and auth_session.user.phone:
        raise build_no_invite_error()
    auth_session.state = AuthSessionState.ACTIVE


def sign_out(auth_session: AuthSession) -> None:
    end_auth_sessions(AuthSession.id == auth_session.id, TerminationReason.SIGNED_OUT)


def find_inviting_center_name(user: User) -> str | None:
    """Return the name of the center whose invite the PIN step will accept."""
    membership = choose_default_membership(list_memberships(user))
    return membership.center.name if membership and not membership.has_access else None


def build_no_invite_error() -> ForbiddenError:
    return ForbiddenError("no_invite", "phone has no pending or accepted invite")
