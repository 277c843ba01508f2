from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Base64Bytes, Field, WithJsonSchema

from deskbell.accounts.passkey_schemas import PasskeySchema
from deskbell.api.fields import Email
from deskbell.api.schemas import ResponseSchema, Schema
from deskbell.auth.fields import Code, Pin
from deskbell.localization import Locale
from deskbell.models.notifications import NotificationCategory

KeystoreOutput = Annotated[
    Base64Bytes,
    Field(max_length=2048),
    WithJsonSchema({"type": "string", "contentEncoding": "base64"}),
]


class CurrentPinBody(Schema):
    pin: Pin


class NotificationCategoryPath(Schema):
    category: NotificationCategory


class PreferenceBody(Schema):
    enabled: bool


class LocaleBody(Schema):
    locale: Locale


class ContactEmailBody(Schema):
    email: Email


class ContactEmailConfirmationBody(ContactEmailBody):
    code: Code


class BiometricKeyBody(Schema):
    public_key: KeystoreOutput
    pin: Pin | None = Field(None, description="Optional in the first 10 minutes after sign-in.")


class BiometricSignatureBody(Schema):
    signature: KeystoreOutput


class AccountSettingsSchema(ResponseSchema):
    disabled_categories: list[NotificationCategory]
    sms_opt_in: bool
    contact_email: str | None
    suggested_email: str | None = Field(description="The address that the center has on file.")


class DeviceSchema(ResponseSchema):
    """An auth session, whose id this is."""

    id: UUID
    name: str | None
    last_used_at: datetime
    is_current: bool


class DeviceListSchema(ResponseSchema):
    items: list[DeviceSchema]


class UnlockMethodsSchema(ResponseSchema):
    has_biometric_key: bool
    passkeys: list[PasskeySchema]


class BiometricChallengeSchema(ResponseSchema):
    challenge: str
