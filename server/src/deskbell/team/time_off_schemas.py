from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import Field

from deskbell.api.fields import LocalDate
from deskbell.api.schemas import ResponseSchema, Schema
from deskbell.idempotency.schemas import IdempotentBody
from deskbell.models.team import TimeOffStatus
from deskbell.scheduling.fields import Reason
from deskbell.team.shift_schemas import ShiftSummarySchema


class CreateTimeOffBody(IdempotentBody):
    starts_on: Annotated[LocalDate, Field(alias="from")]
    ends_on: Annotated[LocalDate, Field(alias="to")]
    reason: Reason | None = None


class ApproveTimeOffBody(Schema):
    """requestsCovers opens a cover request for each overlapping shift."""

    requests_covers: bool = False


class TimeOffSchema(ResponseSchema):
    id: UUID
    staff_id: UUID
    staff_name: str
    starts_on: Annotated[date, Field(alias="from")]
    ends_on: Annotated[date, Field(alias="to")]
    reason: str | None
    status: TimeOffStatus
    overlapping_shifts: list[ShiftSummarySchema]


class TimeOffListSchema(ResponseSchema):
    items: list[TimeOffSchema]
