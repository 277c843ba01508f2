from typing import Annotated
from uuid import UUID

from pydantic import Field

from deskbell.api.fields import LocalTime, Weekday
from deskbell.api.schemas import ResponseSchema, Schema

MAX_RANGE_COUNT = 70


class AvailabilityRangeBody(Schema):
    weekday: Weekday
    start: LocalTime
    end: LocalTime


class ReplaceAvailabilityBody(Schema):
    items: Annotated[list[AvailabilityRangeBody], Field(max_length=MAX_RANGE_COUNT)]


class AvailabilitySchema(ResponseSchema):
    id: UUID
    staff_id: UUID
    weekday: int
    start: LocalTime
    end: LocalTime


class AvailabilityListSchema(ResponseSchema):
    items: list[AvailabilitySchema]
