from datetime import date
from enum import StrEnum
from uuid import UUID

from flask_openapi import FileStorage
from pydantic import Field
from pydantic.json_schema import SkipJsonSchema

from deskbell.api.fields import LocalDate, Name
from deskbell.api.schemas import ResponseSchema, Schema
from deskbell.idempotency.schemas import IdempotentBody


class CertificationStatus(StrEnum):
    VALID = "valid"
    EXPIRING = "expiring"
    EXPIRED = "expired"


class CertificationForm(Schema):
    name: Name
    expires_on: LocalDate
    # Excluded from model_dump_json, which cannot serialize a file.
    photo: FileStorage | SkipJsonSchema[None] = Field(default=None, exclude=True)


class CreateCertificationForm(CertificationForm, IdempotentBody):
    """staffId defaults to the caller. Only an admin can name another staff member."""

    staff_id: UUID | SkipJsonSchema[None] = None


class UpdateCertificationForm(CertificationForm):
    """Without photo, the stored photo is kept unless removesPhoto is true."""

    removes_photo: bool = False


class CertificationSchema(ResponseSchema):
    """fileUrl is a path in this API, and needs the Authorization header."""

    id: UUID
    staff_id: UUID
    staff_name: str
    name: str
    expires_on: date
    status: CertificationStatus
    file_url: str | None


class CertificationListSchema(ResponseSchema):
    items: list[CertificationSchema]
