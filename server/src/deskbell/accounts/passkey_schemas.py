"""WebAuthn options in their standard JSON form, and the results that the app sends back."""

from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StringConstraints

from deskbell.api.schemas import ResponseSchema, Schema

# WebAuthn allows 1023 bytes.
MAX_CREDENTIAL_ID_LENGTH = 1364

Base64Url = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9_-]+$")]
CredentialId = Annotated[Base64Url, Field(max_length=MAX_CREDENTIAL_ID_LENGTH)]
AuthenticatorOutput = Annotated[Base64Url, Field(max_length=20_000)]


class PasskeyAttestationBody(Schema):
    credential_id: CredentialId
    client_data_json: AuthenticatorOutput
    attestation_object: AuthenticatorOutput


class PasskeyAssertionBody(Schema):
    credential_id: CredentialId
    client_data_json: AuthenticatorOutput
    authenticator_data: AuthenticatorOutput
    signature: AuthenticatorOutput


class RelyingPartySchema(ResponseSchema):
    id: str
    name: str


class PasskeyUserSchema(ResponseSchema):
    id: str
    name: str
    display_name: str


class PasskeyAlgorithmSchema(ResponseSchema):
    type: Literal["public-key"]
    alg: int


class PasskeyDescriptorSchema(ResponseSchema):
    type: Literal["public-key"]
    id: str


class AuthenticatorSelectionSchema(ResponseSchema):
    resident_key: Literal["required"]
    require_resident_key: bool
    user_verification: Literal["required"]


class PasskeyCreationOptionsSchema(ResponseSchema):
    challenge: str
    rp: RelyingPartySchema
    user: PasskeyUserSchema
    pub_key_cred_params: list[PasskeyAlgorithmSchema]
    exclude_credentials: list[PasskeyDescriptorSchema]
    authenticator_selection: AuthenticatorSelectionSchema
    timeout: int


class PasskeyRequestOptionsSchema(ResponseSchema):
    challenge: str
    rp_id: str
    allow_credentials: list[PasskeyDescriptorSchema]
    user_verification: Literal["required"]
    timeout: int


class PasskeySchema(ResponseSchema):
    id: UUID
    device_name: str | None
    created_at: datetime
    last_used_at: datetime | None
