import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from deskbell.api.fields import LocalDate
from deskbell.api.schemas import ResponseSchema, Schema
from deskbell.scheduling.fields import Reason

MAX_DATE_COUNT = 366


class ReportAbsencesBody(Schema):
    dates: Annotated[list[LocalDate], Field(min_length=1, max_length=MAX_DATE_COUNT)]
    reason: Reason | None = None


class ReportedAbsenceSchema(ResponseSchema):
    id: UUID
    student_id: UUID
    date: datetime.date
    reason: str | None


class ReportedAbsenceListSchema(ResponseSchema):
    items: list[ReportedAbsenceSchema]
