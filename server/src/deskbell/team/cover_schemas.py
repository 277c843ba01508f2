from datetime import datetime
from uuid import UUID

from deskbell.api.schemas import ResponseSchema, Schema
from deskbell.models.team import CoverStatus
from deskbell.team.conflicts import ShiftConflict
from deskbell.team.shift_schemas import ShiftSummarySchema


class CreateCoverRequestBody(Schema):
    shift_id: UUID


class CoverRequestSchema(ResponseSchema):
    """callerConflict is the overlap, if any, that keeps the caller from taking a listed request."""

    id: UUID
    shift_id: UUID
    shift: ShiftSummarySchema
    requested_by: UUID | None
    taken_by: UUID | None
    taken_at: datetime | None
    status: CoverStatus
    caller_conflict: ShiftConflict | None


class CoverRequestListSchema(ResponseSchema):
    items: list[CoverRequestSchema]
