"""Absences that a guardian reports ahead of time."""

from collections.abc import Collection
from datetime import date
from uuid import UUID

from sqlalchemy import select

from deskbell.api.cache_tags import ABSENCES_TAG, ATTENDANCE_TAG, STUDENTS_TAG
from deskbell.auth.student_scope import get_visible_student, match_visible_students
from deskbell.extensions import db
from deskbell.models.memberships import Guardian
from deskbell.models.roster import Student
from deskbell.models.scheduling import ReportedAbsence
from deskbell.realtime.events import emit_cache_invalidation
from deskbell.rows import fetch_or_404
from deskbell.scheduling.dates import validate_not_past
from deskbell.scheduling.invalidation import get_student_rooms
from deskbell.scheduling.seats import lock_student


def list_absences(student_ids: Collection[UUID], from_date: date) -> list[ReportedAbsence]:
    return list(
        db.session.scalars(
            select(ReportedAbsence)
            .where(ReportedAbsence.student_id.in_(student_ids), ReportedAbsence.date >= from_date)
            .order_by(ReportedAbsence.date)
        )
    )


def report_absences(
    guardian: Guardian, student_id: UUID, dates: Collection[date], reason: str | None
) -> list[ReportedAbsence]:
    """Return the student's absence on each of dates. A date that is already reported is reused."""
    student = get_visible_student(guardian, student_id)
    validate_not_past(min(dates), guardian.center.timezone)
    lock_student(student)
    absence_by_date = {absence.date: absence for absence in list_absences([student.id], min(dates))}
    absences = [
        absence_by_date.get(absence_date) or ReportedAbsence(student=student, date=absence_date)
        for absence_date in sorted(set(dates))
    ]
    for absence in absences:
        absence.reason = reason or absence.reason
    db.session.add_all(absences)
    db.session.flush()
    invalidate_absences(student)
    return absences


def delete_absence(guardian: Guardian, absence_id: UUID) -> None:
    statement = (
        select(ReportedAbsence)
        .join(ReportedAbsence.student)
        .where(ReportedAbsence.id == absence_id, match_visible_students(guardian))
        .with_for_update(of=ReportedAbsence)
    )
    absence = fetch_or_404(statement, "reported absence", absence_id)
    validate_not_past(absence.date, guardian.center.timezone)
    invalidate_absences(absence.student)
    db.session.delete(absence)


def invalidate_absences(student: Student) -> None:
    emit_cache_invalidation(get_student_rooms(student), ABSENCES_TAG, ATTENDANCE_TAG, STUDENTS_TAG)
