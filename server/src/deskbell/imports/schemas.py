from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from flask_openapi import FileStorage
from pydantic import AfterValidator, Field, field_validator, model_validator
from werkzeug import datastructures

from deskbell.api.fields import MAX_NAME_LENGTH, Email, LocalTime, Text, Weekday, normalize_name
from deskbell.api.schemas import ErrorSchema, IdPath, ResponseSchema, Schema
from deskbell.imports.cells.dates import DateOrder
from deskbell.imports.cells.times import MAX_SESSION_MINUTES, MIN_SESSION_MINUTES
from deskbell.imports.layout.columns import ImportField
from deskbell.imports.planning.plan import ImportChange, ImportRowStatus
from deskbell.imports.records.record import ImportIssueCode, ImportSkipReason
from deskbell.models.imports import ImportStatus
from deskbell.roster.student_schemas import MAX_GUARDIAN_COUNT, MAX_SLOT_COUNT, Grade
from deskbell.scheduling.slot_schemas import MAX_CAPACITY

OptionalName = Annotated[Text, Field(max_length=MAX_NAME_LENGTH), AfterValidator(normalize_name)]


class CreateImportForm(Schema):
    file: FileStorage

    @field_validator("file")
    @classmethod
    def validate_upload(cls, value: FileStorage) -> FileStorage:
        # FileStorage itself also accepts a text field of the same name.
        if not isinstance(value, datastructures.FileStorage):
            raise ValueError("file must be an uploaded file")
        return value


class ImportColumnBody(Schema):
    key: Annotated[str, Field(pattern=r"^[0-9]{1,5}-[0-9]{1,3}$")]
    field: ImportField


class UpdateImportBody(Schema):
    """An omitted option keeps its value."""

    session_minutes: (
        Annotated[int, Field(ge=MIN_SESSION_MINUTES, le=MAX_SESSION_MINUTES)] | None
    ) = None
    slot_capacity: Annotated[int, Field(ge=1, le=MAX_CAPACITY)] | None = None
    date_order: DateOrder | None = None
    keeps_notes: bool | None = None
    replaces_slots: bool | None = None
    columns: list[ImportColumnBody] = Field(default_factory=list, max_length=1000)


class ImportRowPath(IdPath):
    row_key: Annotated[str, Field(max_length=40)]


class ImportGuardianBody(Schema):
    name: OptionalName = ""
    phone: Annotated[Text, Field(max_length=50)] = ""
    email: Email | None = None


class ImportSlotBody(Schema):
    weekday: Weekday
    start_time: LocalTime
    end_time: LocalTime
    subject: OptionalName = ""

    @model_validator(mode="after")
    def validate_time_order(self) -> Self:
        if self.start_time >= self.end_time:
            raise ValueError("start_time must be before end_time")
        return self


class UpdateImportRowBody(Schema):
    """An omitted cell keeps its value."""

    student_name: OptionalName | None = None
    grade: Grade | None = None
    guardians: Annotated[list[ImportGuardianBody], Field(max_length=MAX_GUARDIAN_COUNT)] | None = (
        None
    )
    slots: Annotated[list[ImportSlotBody], Field(max_length=MAX_SLOT_COUNT)] | None = None
    is_skipped: bool = False


class ImportIssueSchema(ResponseSchema):
    code: ImportIssueCode
    value: str


class ImportGuardianSchema(ResponseSchema):
    name: str
    phone: str | None
    email: str | None
    invalid_phone_text: str


class ImportSlotSchema(ResponseSchema):
    weekday: int
    start_time: LocalTime
    end_time: LocalTime
    subject: str


class ImportRowSchema(ResponseSchema):
    key: str
    sheet_name: str
    row_number: int
    source_text: str
    status: ImportRowStatus
    skip_reason: ImportSkipReason | None
    student_name: str
    grade: str
    guardians: list[ImportGuardianSchema]
    slots: list[ImportSlotSchema]
    issues: list[ImportIssueSchema]
    changes: list[ImportChange]


class ImportColumnSchema(ResponseSchema):
    key: str
    letter: str
    header: str
    sample_values: list[str]
    field: ImportField
    is_uncertain: bool


class ImportTableSchema(ResponseSchema):
    sheet_name: str
    columns: list[ImportColumnSchema]


class ImportLayoutSchema(ResponseSchema):
    tables: list[ImportTableSchema] = Field(default_factory=list)
    is_session_length_assumed: bool = False
    is_meridiem_assumed: bool = False
    assumed_date_order: DateOrder | None = None


class ImportOptionsSchema(ResponseSchema):
    session_minutes: int = 60
    slot_capacity: int = 8
    date_order: DateOrder | None = None
    keeps_notes: bool = False
    replaces_slots: bool = False
    field_by_column_key: dict[str, ImportField] = Field(default_factory=dict)


class ImportSummarySchema(ResponseSchema):
    student_count: int = 0
    guardian_count: int = 0
    slot_count: int = 0
    new_student_count: int = 0
    updated_student_count: int = 0
    new_guardian_count: int = 0
    new_slot_count: int = 0
    overfilled_slot_count: int = 0
    new_enrollment_count: int = 0
    ended_enrollment_count: int = 0
    # Enrollments of the file's students that the file does not list. replacesSlots ends them.
    unlisted_enrollment_count: int = 0
    blocked_row_count: int = 0
    skipped_row_count: int = 0


class ImportListItemSchema(ResponseSchema):
    id: UUID
    file_name: str
    status: ImportStatus
    created_at: datetime
    confirmed_at: datetime | None
    errors: list[ErrorSchema]
    summary: ImportSummarySchema


class ImportListSchema(ResponseSchema):
    items: list[ImportListItemSchema]
    next_cursor: str | None


class ImportJobSchema(ImportListItemSchema):
    options: ImportOptionsSchema
    layout: ImportLayoutSchema
    blocked_row_count: int
    rows: list[ImportRowSchema]


class ImportRowUpdateSchema(ResponseSchema):
    summary: ImportSummarySchema
    # The edited row, and each other row whose outcome changed.
    changed_rows: list[ImportRowSchema]
