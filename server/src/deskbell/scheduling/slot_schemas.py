from datetime import date, time
from typing import Annotated
from uuid import UUID

from pydantic import Field, ValidationInfo, field_validator

from deskbell.api.fields import LocalTime, Name, Weekday
from deskbell.api.schemas import ResponseSchema, Schema
from deskbell.idempotency.schemas import IdempotentBody
from deskbell.models.scheduling import Slot

MAX_CAPACITY = 10_000


class SlotFields(Schema):
    start_time: LocalTime
    end_time: LocalTime
    capacity: Annotated[int, Field(ge=1, le=MAX_CAPACITY)]
    subject: Name

    @field_validator("end_time")
    @classmethod
    def validate_time_order(cls, end_time: time, info: ValidationInfo) -> time:
        start_time = info.data.get("start_time")
        if start_time is not None and end_time <= start_time:
            raise ValueError(f"endTime must be after startTime {start_time}, got {end_time}")
        return end_time


class CreateSlotBody(SlotFields, IdempotentBody):
    weekday: Weekday


class CreateSlotBatchBody(SlotFields, IdempotentBody):
    weekdays: Annotated[list[Weekday], Field(min_length=1, max_length=7)]


class UpdateSlotBody(SlotFields):
    weekday: Weekday
    allow_overfill: bool = False


class DeleteSlotQuery(Schema):
    unenroll_students: bool = False


class SlotSchema(ResponseSchema):
    id: UUID
    weekday: int
    start_time: LocalTime
    end_time: LocalTime
    capacity: int
    subject: str


class SlotSeatsSchema(SlotSchema):
    """A slot with its seat counts on its fullest date from the requested one on."""

    enrolled_count: int
    available_seat_count: int


class SlotListSchema(ResponseSchema):
    items: list[SlotSeatsSchema]


class SlotStudentSchema(ResponseSchema):
    id: UUID
    name: str
    grade: str | None
    active: bool


class SlotEnrollmentSchema(ResponseSchema):
    id: UUID
    student: SlotStudentSchema
    starts_on: date
    ends_on: date | None


class SlotDetailSchema(ResponseSchema):
    slot: SlotSeatsSchema
    enrollments: list[SlotEnrollmentSchema]


def serialize_slot(slot: Slot, enrolled_count: int) -> SlotSeatsSchema:
    return SlotSeatsSchema(
        id=slot.id,
        weekday=slot.weekday,
        start_time=slot.start_time,
        end_time=slot.end_time,
        capacity=slot.capacity,
        subject=slot.subject,
        enrolled_count=enrolled_count,
        available_seat_count=max(0, slot.capacity - enrolled_count),
    )


def serialize_slots(enrolled_count_by_slot: dict[Slot, int]) -> SlotListSchema:
    return SlotListSchema(
        items=[serialize_slot(slot, count) for slot, count in enrolled_count_by_slot.items()]
    )
