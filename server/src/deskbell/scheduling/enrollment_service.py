"""Gives students their seats and takes them back. Past dates are never rewritten."""

from collections.abc import Collection
from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select, update
from sqlalchemy.orm import contains_eager

from deskbell.clock import get_current_time, get_local_date
from deskbell.errors import ConflictError, NotFoundError
from deskbell.extensions import db
from deskbell.models.roster import Student
from deskbell.models.scheduling import (
    DeclineReason,
    Enrollment,
    ReportedAbsence,
    ScheduleRequest,
    ScheduleRequestStatus,
)
from deskbell.scheduling.invalidation import invalidate_student_schedule
from deskbell.scheduling.request_decisions import decline_pending_requests
from deskbell.scheduling.seats import (
    WEEKLY_ORDER,
    lock_slot,
    lock_slots,
    lock_student,
    match_active_students,
    match_unexpired_enrollments,
    validate_free_seat,
)


def list_enrollments(condition: ColumnElement[bool], from_date: date) -> list[Enrollment]:
    """Return the seats that are held on from_date or later, in weekly order."""
    return list(
        db.session.scalars(
            select(Enrollment)
            .join(Enrollment.slot)
            .join(Enrollment.student)
            .options(contains_eager(Enrollment.slot), contains_eager(Enrollment.student))
            .where(condition, match_unexpired_enrollments(from_date), match_active_students())
            .order_by(*WEEKLY_ORDER, Student.name, Enrollment.starts_on)
        )
    )


def list_student_enrollments(student: Student) -> list[Enrollment]:
    today = get_local_date(student.center.timezone)
    return list_enrollments(Enrollment.student_id == student.id, today)


def enroll_student(
    student: Student, slot_ids: Collection[UUID], *, allow_overfill: bool = False
) -> None:
    """Give student a seat in each slot from today on. Repeating the call changes nothing.

    Raises NotFoundError for an unknown slot, and slot_full unless allow_overfill is set.
    """
    if not slot_ids:
        return
    lock_student(student)
    if not student.active or student.deleted_at:
        raise ConflictError("student_inactive", f"student {student.id} is not active")
    slots = lock_slots(student.center_id, slot_ids)
    if unknown_slot_ids := set(slot_ids) - {slot.id for slot in slots}:
        raise NotFoundError("slot", min(unknown_slot_ids))
    today = get_local_date(student.center.timezone)
    enrolled_slot_ids = {
        enrollment.slot_id
        for enrollment in list_student_enrollments(student)
        if enrollment.starts_on <= today and enrollment.ends_on is None
    }
    for slot in slots:
        if slot.id in enrolled_slot_ids:
            continue
        # The new enrollment replaces one that starts later or is about to end.
        end_student_enrollments(student.id, slot.id, today)
        if not allow_overfill:
            validate_free_seat(slot, today)
        db.session.add(Enrollment(student=student, slot=slot, starts_on=today))
    invalidate_student_schedule(student)


def unenroll_student(student: Student, slot_id: UUID) -> None:
    lock_student(student)
    lock_slot(student.center_id, slot_id)
    end_student_enrollments(student.id, slot_id, get_local_date(student.center.timezone))
    decline_pending_requests(
        (ScheduleRequest.student_id == student.id) & (ScheduleRequest.from_slot_id == slot_id),
        DeclineReason.ENROLLMENT_CHANGED,
    )
    invalidate_student_schedule(student)


def release_student_seats(student: Student) -> None:
    """End the enrollments, future absences and pending request of a deleted or inactive student."""
    lock_student(student)
    today = get_local_date(student.center.timezone)
    end_enrollments(Enrollment.student_id == student.id, today)
    db.session.execute(
        delete(ReportedAbsence).where(
            ReportedAbsence.student_id == student.id, ReportedAbsence.date > today
        )
    )
    db.session.execute(
        update(ScheduleRequest)
        .where(ScheduleRequest.student_id == student.id, ScheduleRequest.decided_at.is_(None))
        .values(status=ScheduleRequestStatus.WITHDRAWN, decided_at=get_current_time())
    )
    invalidate_student_schedule(student)


def end_student_enrollments(student_id: UUID, slot_id: UUID, from_date: date) -> None:
    end_enrollments(
        (Enrollment.student_id == student_id) & (Enrollment.slot_id == slot_id), from_date
    )


def end_enrollments(condition: ColumnElement[bool], from_date: date) -> None:
    """Free the matching seats on from_date and on every later date."""
    db.session.execute(delete(Enrollment).where(condition, Enrollment.starts_on >= from_date))
    db.session.execute(
        update(Enrollment)
        .where(condition, match_unexpired_enrollments(from_date))
        .values(ends_on=from_date - timedelta(days=1))
    )
