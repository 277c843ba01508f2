from typing import Annotated
from uuid import UUID

from pydantic import Field

from deskbell.api.fields import Name, PhoneInput, Text
from deskbell.api.schemas import ResponseSchema, Schema
from deskbell.idempotency.schemas import IdempotentBody
from deskbell.roster.guardian_schemas import GuardianBody, GuardianSchema
from deskbell.scheduling.slot_schemas import SlotSchema

MAX_GUARDIAN_COUNT = 10
MAX_SLOT_COUNT = 50

Grade = Annotated[Text, Field(max_length=30)]
StaffNotes = Annotated[Text, Field(max_length=2000)]
SafetyNote = Annotated[Text, Field(max_length=500)]


class CreateStudentBody(Schema):
    name: Name
    grade: Grade | None = None
    guardians: Annotated[list[GuardianBody], Field(max_length=MAX_GUARDIAN_COUNT)]
    slot_ids: list[UUID] = Field(default_factory=list, max_length=MAX_SLOT_COUNT)
    allow_overfill: bool = False
    client_student_id: UUID | None = None


class UpdateStudentBody(Schema):
    """An omitted or null field is left unchanged. An empty string clears a text."""

    name: Name | None = None
    grade: Grade | None = None
    active: bool | None = None
    staff_notes: StaffNotes | None = None
    health_note: SafetyNote | None = None
    may_leave_alone: bool | None = None


class PickupRestrictionBody(Schema):
    """An empty pickupRestriction removes the restriction."""

    pickup_restriction: SafetyNote


class PickupContactPath(Schema):
    id: UUID
    contact_id: UUID


class PickupContactBody(Schema):
    name: Name
    relation: Annotated[Text, Field(max_length=50)] | None = None
    phone: PhoneInput | None = None


class AddPickupContactBody(PickupContactBody, IdempotentBody):
    pass


class PickupContactSchema(ResponseSchema):
    id: UUID
    name: str
    relation: str | None
    phone: str | None


class StudentSchema(ResponseSchema):
    """A student. A field that the caller's role may not see is null or an empty list."""

    id: UUID
    name: str
    grade: str | None
    active: bool
    slots: list[SlotSchema]

    # For all staff.
    may_leave_alone: bool | None = None
    pickup_restriction: str | None = None
    health_note: str | None = None

    # For admin and desk.
    staff_notes: str | None = None
    guardians: list[GuardianSchema]
    pickup_contacts: list[PickupContactSchema]


class StudentListSchema(ResponseSchema):
    items: list[StudentSchema]
