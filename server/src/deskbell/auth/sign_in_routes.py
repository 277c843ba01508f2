from http import HTTPStatus

from flask import Response, g

from deskbell.api.access import PRE_PIN, PUBLIC
from deskbell.api.request_locale import find_request_locale
from deskbell.api.router import Router
from deskbell.auth import sign_in_service
from deskbell.auth.caller import get_current_auth_session
from deskbell.auth.pin_hashing import limit_pin_concurrency
from deskbell.auth.session_schemas import ProfileSchema, serialize_profile
from deskbell.auth.sign_in_schemas import (
    CodeSentSchema,
    PhoneCodeBody,
    PhoneVerificationBody,
    PinUnlockBody,
    SetPinBody,
    StaffCodeBody,
    StaffVerificationBody,
    VerificationSchema,
)
from deskbell.auth.sign_in_service import Device
from deskbell.errors import ApiError
from deskbell.extensions import limiter
from deskbell.phones import parse_phone_field

router = Router("auth")

# Per client address. Only unknown identifiers count, so invited parents can share one network.
UNKNOWN_PHONE_LIMIT = "30 per hour"
UNKNOWN_EMAIL_LIMIT = "10 per hour"


def is_no_invite_response(response: Response) -> bool:
    return response.status_code == HTTPStatus.FORBIDDEN


def is_unknown_email_response(_response: Response) -> bool:
    return bool(g.get("is_unknown_email"))


@router.post("/auth/code", access=PUBLIC, status=HTTPStatus.ACCEPTED)
@limiter.limit(UNKNOWN_PHONE_LIMIT, deduct_when=is_no_invite_response)
def request_phone_code(body: PhoneCodeBody) -> CodeSentSchema:
    phone = parse_phone_field(body.phone, body.country_code)
    sign_in_service.send_phone_code(phone, find_request_locale())
    return CodeSentSchema()


@router.post("/auth/verify", access=PUBLIC)
def verify_phone_code(body: PhoneVerificationBody) -> VerificationSchema | ApiError:
    device = Device(body.device_name, find_request_locale())
    phone = parse_phone_field(body.phone, body.country_code)
    result = sign_in_service.verify_phone(phone, body.code, device)
    return result if isinstance(result, ApiError) else VerificationSchema.model_validate(result)


@router.post("/auth/staff/code", access=PUBLIC, status=HTTPStatus.ACCEPTED)
@limiter.limit(UNKNOWN_EMAIL_LIMIT, deduct_when=is_unknown_email_response)
def request_staff_code(body: StaffCodeBody) -> CodeSentSchema:
    sign_in_service.send_staff_code(body.email, find_request_locale())
    g.is_unknown_email = not sign_in_service.is_staff_email(body.email)
    return CodeSentSchema()


@router.post("/auth/staff/verify", access=PUBLIC)
def verify_staff_code(body: StaffVerificationBody) -> VerificationSchema | ApiError:
    device = Device(body.device_name, find_request_locale())
    result = sign_in_service.verify_email(body.email, body.code, device)
    return result if isinstance(result, ApiError) else VerificationSchema.model_validate(result)


@router.post("/auth/pin", access=PRE_PIN)
@limit_pin_concurrency()
def set_pin(body: SetPinBody) -> ProfileSchema | ApiError:
    auth_session = get_current_auth_session()
    error = sign_in_service.set_pin(auth_session, body.pin, body.current_pin)
    return error or serialize_profile(auth_session)


@router.post("/auth/pin/unlock", access=PRE_PIN)
@limit_pin_concurrency()
def unlock_with_pin(body: PinUnlockBody) -> ProfileSchema | ApiError:
    auth_session = get_current_auth_session()
    error = sign_in_service.unlock_with_pin(auth_session, body.pin)
    return error or serialize_profile(auth_session)


@router.post("/auth/sign-out", access=PRE_PIN)
def sign_out() -> None:
    sign_in_service.sign_out(get_current_auth_session())
