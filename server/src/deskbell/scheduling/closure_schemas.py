from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import Field

from deskbell.api.fields import LocalDate, Text
from deskbell.api.schemas import ResponseSchema, Schema
from deskbell.idempotency.schemas import IdempotentBody

MAX_CLOSURE_REASON_LENGTH = 80


class ClosureBody(Schema):
    starts_on: LocalDate
    ends_on: LocalDate
    reason: Annotated[Text, Field(max_length=MAX_CLOSURE_REASON_LENGTH)] | None = None


class CreateClosureBody(ClosureBody, IdempotentBody):
    pass


class ClosureSchema(ResponseSchema):
    id: UUID
    starts_on: date
    ends_on: date
    reason: str | None


class ClosureListSchema(ResponseSchema):
    items: list[ClosureSchema]
