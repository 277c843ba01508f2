"""Merges the absences that a family reported into the pages of a student's history."""

from datetime import date
from uuid import UUID

from sqlalchemy import exists, select

from deskbell.api.pagination import decode_cursor
from deskbell.attendance.board import load_history
from deskbell.attendance.fold import ONE_DAY
from deskbell.attendance.schemas import (
    AttendanceHistoryQuery,
    AttendancePageSchema,
    AttendanceSchema,
)
from deskbell.clock import get_local_date
from deskbell.extensions import db
from deskbell.models.attendance import Attendance, AttendanceStatus
from deskbell.models.memberships import Membership
from deskbell.models.scheduling import ReportedAbsence


def load_history_page(
    membership: Membership, student_id: UUID, query: AttendanceHistoryQuery
) -> AttendancePageSchema:
    page = load_history(membership, student_id, query)
    if not query.include_reported_absences:
        return page
    absences = list_reported_absences(
        student_id,
        after_date=page.items[-1].date if page.next_cursor else date.min,
        before_date=compute_page_end_date(query, membership.center.timezone),
    )
    items = sorted(page.items + absences, key=lambda attendance: attendance.date, reverse=True)
    return AttendancePageSchema(items=items, next_cursor=page.next_cursor)


def compute_page_end_date(query: AttendanceHistoryQuery, timezone: str) -> date:
    """Return the exclusive upper bound of the dates that the page of query covers."""
    if query.cursor:
        started_at, _ = decode_cursor(query.cursor)
        return get_local_date(timezone, started_at)
    return min(query.before_date or date.max, get_local_date(timezone) + ONE_DAY)


def list_reported_absences(
    student_id: UUID, after_date: date, before_date: date
) -> list[AttendanceSchema]:
    """Return those between the two dates, except on a date that the desk has recorded."""
    absence_dates = db.session.scalars(
        select(ReportedAbsence.date).where(
            ReportedAbsence.student_id == student_id,
            ReportedAbsence.date > after_date,
            ReportedAbsence.date < before_date,
            ~exists().where(
                Attendance.student_id == student_id, Attendance.date == ReportedAbsence.date
            ),
        )
    )
    return [
        AttendanceSchema(
            student_id=student_id,
            date=absence_date,
            status=AttendanceStatus.ABSENT,
            is_absence_reported=True,
        )
        for absence_date in absence_dates
    ]
