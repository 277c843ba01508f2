import datetime
from typing import Self
from uuid import UUID

from pydantic import model_validator

from deskbell.api.fields import LocalDate
from deskbell.api.schemas import ResponseSchema, Schema

MAX_REPORT_DAY_COUNT = 366


class ReportRangeQuery(Schema):
    from_date: LocalDate
    to_date: LocalDate

    @model_validator(mode="after")
    def validate_day_count(self) -> Self:
        if not 0 <= (self.to_date - self.from_date).days < MAX_REPORT_DAY_COUNT:
            raise ValueError(f"fromDate to toDate must span 1 to {MAX_REPORT_DAY_COUNT} days")
        return self


class ReportCountsSchema(ResponseSchema):
    visit_count: int = 0
    absence_count: int = 0
    late_pickup_count: int = 0
    unconfirmed_pickup_count: int = 0


class ReportDaySchema(ReportCountsSchema):
    date: datetime.date


class ReportStudentSchema(ReportCountsSchema):
    student_id: UUID
    name: str
    is_deleted: bool


class AttendanceReportSchema(ResponseSchema):
    totals: ReportCountsSchema
    days: list[ReportDaySchema]
    students: list[ReportStudentSchema]


class ReportFileSchema(ResponseSchema):
    file_name: str
    content_base64: str
