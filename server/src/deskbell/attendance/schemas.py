import datetime
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AwareDatetime, Field

from deskbell.api.fields import MAX_NAME_LENGTH, LocalDate, Text
from deskbell.api.pagination import PageQuery
from deskbell.api.schemas import ResponseSchema, Schema
from deskbell.models.attendance import (
    AttendanceEventType,
    AttendanceStatus,
    CollectorType,
    EventRejectionCode,
    ParentSignal,
    PickupMethod,
)

MAX_NOTE_LENGTH = 500
MAX_BATCH_SIZE = 200
MAX_DAY_COUNT = 28


class CollectorBody(Schema):
    type: CollectorType
    name: Annotated[Text, Field(max_length=MAX_NAME_LENGTH)] | None = None


class AttendanceEventBody(Schema):
    client_event_id: UUID
    type: AttendanceEventType
    student_id: UUID
    # Any year is valid, so that a wrong device clock fails one event and not its whole batch.
    at: AwareDatetime
    note: Annotated[Text, Field(max_length=MAX_NOTE_LENGTH)] | None = None
    target_event_id: UUID | None = None
    is_new_visit: bool | None = None
    slot_id: UUID | None = Field(default=None, description="The slot of a mark_absent event.")
    collector: CollectorBody | None = None
    is_restriction_acknowledged: bool | None = None
    recorded_by_id: UUID | None = Field(
        default=None, description="The staff member who queued the event. Defaults to the caller."
    )


class AttendanceEventBatchBody(Schema):
    events: Annotated[list[AttendanceEventBody], Field(max_length=MAX_BATCH_SIZE)]


class AttendanceDaysQuery(Schema):
    day_count: Annotated[int, Field(ge=1, le=MAX_DAY_COUNT)] = 7


class AttendanceHistoryQuery(PageQuery):
    before_date: LocalDate | None = None
    include_reported_absences: bool = Field(
        default=False, description="Adds those within the page's dates, beyond limit."
    )


class SignalBody(Schema):
    signal: Literal["late", "arrived"]


class AttendanceSlotSchema(ResponseSchema):
    """A slot on one date."""

    id: UUID
    subject: str
    starts_at: datetime.datetime
    ends_at: datetime.datetime


class AttendanceSchema(ResponseSchema):
    id: UUID | None = Field(default=None, description="Null unless the desk recorded it.")
    student_id: UUID
    date: datetime.date
    status: AttendanceStatus
    slot_id: UUID | None = None
    slot: AttendanceSlotSchema | None = None
    client_event_id: UUID | None = None
    check_in_at: datetime.datetime | None = None
    check_out_at: datetime.datetime | None = None
    note: str | None = None
    note_author_name: str | None = None
    picked_up_at: datetime.datetime | None = None
    pickup_method: PickupMethod | None = None
    collector_type: CollectorType | None = None
    collector_name: str | None = None
    auto_close_at: datetime.datetime | None = None
    parent_signal: ParentSignal = ParentSignal.NONE
    signal_at: datetime.datetime | None = None
    signal_guardian_name: str | None = None
    is_absence_reported: bool = False
    absence_reason: str | None = Field(default=None, description="Staff only.")
    is_guardian_unreached: bool = Field(default=False, description="Staff only.")
    undo_event_ids: tuple[UUID, ...] = Field(
        default=(), description="Staff only. Undoing all of these events reverts status."
    )


class StudentDaySchema(ResponseSchema):
    """All of a student's attendances on date, in time order. It replaces any lower version."""

    student_id: UUID
    date: datetime.date
    version: int
    attendances: list[AttendanceSchema]


class AttendanceUpdateSchema(StudentDaySchema):
    """A changed day, with the fields of its latest visit. status is null for an empty day."""

    status: AttendanceStatus | None = None
    check_in_at: datetime.datetime | None = None
    check_out_at: datetime.datetime | None = None
    note: str | None = None
    parent_signal: ParentSignal = ParentSignal.NONE
    signal_at: datetime.datetime | None = None


class EventResultStatus(StrEnum):
    APPLIED = "applied"
    DUPLICATE = "duplicate"
    IGNORED = "ignored"
    REJECTED = "rejected"


class AttendanceEventResultSchema(ResponseSchema):
    client_event_id: UUID
    status: EventResultStatus
    code: EventRejectionCode | None = None


class AttendanceSyncSchema(ResponseSchema):
    results: list[AttendanceEventResultSchema]
    days: list[StudentDaySchema] = Field(
        description="Today for each student in the batch, and yesterday if the batch reaches it."
    )


class TodayAttendanceSchema(ResponseSchema):
    date: datetime.date
    items: list[AttendanceSchema]


class AttendanceDaysSchema(ResponseSchema):
    date: datetime.date
    items: list[StudentDaySchema]
    versions: dict[str, int] = Field(
        description="By student id. It also covers empty days, which items omits. Defaults to 0."
    )


class AttendancePageSchema(ResponseSchema):
    items: list[AttendanceSchema]
    next_cursor: str | None


class SignaledAttendanceSchema(AttendanceSchema):
    day: StudentDaySchema
