"""Counts the report's records by day, by student and in total."""

from datetime import date, timedelta

from sqlalchemy import func, select, tuple_

from deskbell.extensions import db
from deskbell.models.attendance import AttendanceStatus
from deskbell.models.centers import Center
from deskbell.models.roster import Student
from deskbell.reports.records import select_records
from deskbell.reports.schemas import AttendanceReportSchema
from deskbell.rows import list_row_dicts


def summarize_attendance(center: Center, from_date: date, to_date: date) -> AttendanceReportSchema:
    records = select_records(center, from_date, to_date).c
    counts = (
        select(
            records.date,
            records.student_id,
            func.count().filter(records.status != AttendanceStatus.ABSENT).label("visit_count"),
            func.count().filter(records.status == AttendanceStatus.ABSENT).label("absence_count"),
            func.count().filter(records.is_late_pickup).label("late_pickup_count"),
            func.count().filter(records.is_pickup_unconfirmed).label("unconfirmed_pickup_count"),
        )
        .group_by(func.grouping_sets(records.date, records.student_id, tuple_()))
        .subquery()
    )
    statement = (
        select(counts, Student.name, Student.deleted_at.is_not(None).label("is_deleted"))
        .outerjoin(Student, (Student.id == counts.c.student_id) & (Student.center_id == center.id))
        .order_by(func.lower(Student.name))
    )
    rows = list_row_dicts(db.session.execute(statement))
    row_by_date = {row["date"]: row for row in rows if row["student_id"] is None}
    dates = [from_date + timedelta(days=offset) for offset in range((to_date - from_date).days + 1)]
    return AttendanceReportSchema.model_validate(
        {
            "totals": row_by_date[None],
            "days": [row_by_date.get(day, {"date": day}) for day in dates],
            "students": [row for row in rows if row["student_id"]],
        }
    )
