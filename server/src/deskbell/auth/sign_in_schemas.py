from typing import Annotated

from pydantic import Field

from deskbell.api.fields import Email, PhoneInput, Text
from deskbell.api.region_fields import CountryCode
from deskbell.api.schemas import ResponseSchema, Schema
from deskbell.auth.code_limits import RESEND_DELAY
from deskbell.auth.fields import Code, Pin
from deskbell.auth.sign_in_service import NextStep

DeviceName = Annotated[Text, Field(max_length=100)]


class PhoneCodeBody(Schema):
    phone: PhoneInput
    country_code: CountryCode = Field("US", description="Applies to a phone in national format.")


class PhoneVerificationBody(PhoneCodeBody):
    code: Code
    device_name: DeviceName | None = None


class StaffCodeBody(Schema):
    email: Email


class StaffVerificationBody(StaffCodeBody):
    code: Code
    device_name: DeviceName | None = None


class SetPinBody(Schema):
    pin: Pin
    current_pin: Pin | None = None


class PinUnlockBody(Schema):
    pin: Pin


class CodeSentSchema(ResponseSchema):
    resend_after_seconds: int = RESEND_DELAY.seconds


class VerificationSchema(ResponseSchema):
    token: str
    next_step: NextStep
    inviting_center_name: str | None
