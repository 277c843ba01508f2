from datetime import date, datetime
from uuid import UUID

from deskbell.api.fields import Instant, LocalDate
from deskbell.api.schemas import ResponseSchema, Schema
from deskbell.idempotency.schemas import IdempotentBody
from deskbell.models.team import ShiftStatus
from deskbell.team.conflicts import ShiftConflict


class ShiftListQuery(Schema):
    """Selects the seven days from startsOn, which defaults to today."""

    starts_on: LocalDate | None = None


class CreateShiftBody(IdempotentBody):
    """A null staffId creates an unassigned shift, which any staff member can take."""

    staff_id: UUID | None
    start: Instant
    end: Instant
    repeat_until: LocalDate | None = None


class UpdateShiftBody(Schema):
    """keepsAssignee ignores staffId, which is stale if a cover was taken after it was read."""

    staff_id: UUID | None
    start: Instant
    end: Instant
    includes_following: bool = False
    keeps_assignee: bool = False


class DeleteShiftQuery(Schema):
    includes_following: bool = False


class ShiftConflictQuery(Schema):
    """An unsaved shift: a new one with repeatUntil and idempotencyKey, or an edit of shiftId."""

    staff_id: UUID
    start: Instant
    end: Instant
    repeat_until: LocalDate | None = None
    idempotency_key: UUID | None = None
    shift_id: UUID | None = None
    includes_following: bool = False


class ShiftSummarySchema(ResponseSchema):
    id: UUID
    staff_id: UUID | None
    staff_name: str | None
    start: datetime
    end: datetime
    status: ShiftStatus


class ShiftSchema(ShiftSummarySchema):
    series_id: UUID | None
    open_cover_request_id: UUID | None
    conflicts: list[ShiftConflict]


class ShiftListSchema(ResponseSchema):
    items: list[ShiftSchema]


class DatedShiftConflictSchema(ResponseSchema):
    date: date
    conflict: ShiftConflict


class ShiftConflictListSchema(ResponseSchema):
    items: list[DatedShiftConflictSchema]
