from datetime import date, datetime
from uuid import UUID

from deskbell.api.fields import LocalDate
from deskbell.api.pagination import PageQuery
from deskbell.api.schemas import ResponseSchema, Schema
from deskbell.idempotency.schemas import IdempotentBody
from deskbell.models.scheduling import DeclineReason, ScheduleRequestStatus
from deskbell.scheduling.fields import Reason
from deskbell.scheduling.slot_schemas import SlotSchema, SlotStudentSchema


class SwitchOptionsQuery(Schema):
    from_slot_id: UUID
    starts_on: LocalDate | None = None


class CreateScheduleRequestBody(IdempotentBody):
    student_id: UUID
    from_slot_id: UUID
    to_slot_id: UUID
    starts_on: LocalDate | None = None
    reason: Reason | None = None


class DeclineScheduleRequestBody(Schema):
    note: Reason | None = None


class ScheduleRequestPageQuery(PageQuery):
    exclude_pending: bool = False


class ScheduleRequestSchema(ResponseSchema):
    id: UUID
    student_id: UUID
    from_slot_id: UUID
    to_slot_id: UUID
    student: SlotStudentSchema
    from_slot: SlotSchema
    to_slot: SlotSchema
    starts_on: date
    reason: str | None
    status: ScheduleRequestStatus
    decline_reason: DeclineReason | None
    decline_note: str | None
    decided_by: UUID | None
    decided_at: datetime | None
    created_at: datetime


class ScheduleRequestPageSchema(ResponseSchema):
    items: list[ScheduleRequestSchema]
    next_cursor: str | None


class PendingScheduleRequestSchema(ResponseSchema):
    request: ScheduleRequestSchema
    available_seat_count: int


class PendingScheduleRequestListSchema(ResponseSchema):
    items: list[PendingScheduleRequestSchema]
