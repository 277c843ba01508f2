"""Gives students their seats and takes them back. Past dates are never rewritten."""

from collections.abc import Collection
from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select, update
from sqlalchemy.orm import contains_eager

from deskbell.auth.student_scope import get_visible_student, match_visible_students
from deskbell.clock import get_current_time, get_local_date
from deskbell.errors import ConflictError, NotFoundError
from deskbell.extensions import db
from deskbell.models.memberships import Guardian, Membership
from deskbell.models.roster import Student
from deskbell.models.scheduling import Enrollment, ScheduleRequest, ScheduleRequestStatus, Slot
from deskbell.scheduling.invalidation import invalidate_student_schedule
from deskbell.scheduling.seats import (
    SeatConflictError,
    count_occupied_seats,
    lock_slots,
    lock_student,
    match_active_students,
    match_unexpired_enrollments,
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
            .order_by(Slot.weekday, Slot.start_time, Student.name, Enrollment.starts_on)
        )
    )


def list_student_enrollments(membership: Membership, student_id: UUID) -> list[Enrollment]:
    student = get_visible_student(membership, student_id)
    today = get_local_date(membership.center.timezone)
    return list_enrollments(Enrollment.student_id == student.id, today)


def list_family_enrollments(guardian: Guardian) -> dict[Student, list[Enrollment]]:
    is_own_student = match_visible_students(guardian)
    students = db.session.scalars(
        select(Student).where(is_own_student, Student.active).order_by(Student.created_at)
    )
    enrollments_by_student: dict[Student, list[Enrollment]] = {student: [] for student in students}
    student_ids = [student.id for student in enrollments_by_student]
    today = get_local_date(guardian.center.timezone)
    for enrollment in list_enrollments(Enrollment.student_id.in_(student_ids), today):
        enrollments_by_student[enrollment.student].append(enrollment)
    return enrollments_by_student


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
        for enrollment in list_enrollments(Enrollment.student_id == student.id, today)
        if enrollment.starts_on <= today and enrollment.ends_on is None
    }
    for slot in slots:
        if slot.id in enrolled_slot_ids:
            continue
        # The new enrollment replaces one that starts later or is about to end.
        end_student_enrollments(student.id, slot.id, today)
        occupied_count = count_occupied_seats([slot.id], today)[slot.id]
        if occupied_count >= slot.capacity and not allow_overfill:
            raise SeatConflictError("slot_full", slot, occupied_count)
        db.session.add(Enrollment(student=student, slot=slot, starts_on=today))
    invalidate_student_schedule(student)


def unenroll_student(student: Student, slot_id: UUID) -> None:
    lock_student(student)
    if not lock_slots(student.center_id, [slot_id]):
        raise NotFoundError("slot", slot_id)
    end_student_enrollments(student.id, slot_id, get_local_date(student.center.timezone))
    invalidate_student_schedule(student)


def release_student_seats(student: Student) -> None:
    """End the enrollments and the pending request of a student who is deleted or made inactive."""
    lock_student(student)
    end_enrollments(Enrollment.student_id == student.id, get_local_date(student.center.timezone))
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
