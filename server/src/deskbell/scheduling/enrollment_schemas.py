from datetime import date
from uuid import UUID

from deskbell.api.schemas import IdPath, ResponseSchema, Schema
from deskbell.scheduling.absence_schemas import ReportedAbsenceSchema
from deskbell.scheduling.request_schemas import ScheduleRequestSchema
from deskbell.scheduling.slot_schemas import SlotSchema, SlotStudentSchema


class EnrollmentPath(IdPath):
    slot_id: UUID


class EnrollStudentBody(Schema):
    allow_overfill: bool = False


class EnrollmentSchema(ResponseSchema):
    id: UUID
    slot: SlotSchema
    starts_on: date
    ends_on: date | None


class StudentEnrollmentListSchema(ResponseSchema):
    student: SlotStudentSchema
    items: list[EnrollmentSchema]


class StudentScheduleSchema(ResponseSchema):
    student: SlotStudentSchema
    enrollments: list[EnrollmentSchema]
    absences: list[ReportedAbsenceSchema]
    pending_request: ScheduleRequestSchema | None


class StudentScheduleListSchema(ResponseSchema):
    items: list[StudentScheduleSchema]
