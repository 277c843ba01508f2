"""Creation, editing and deletion of students."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, exists, select

from deskbell.auth.student_scope import lock_visible_student
from deskbell.clock import get_current_time
from deskbell.errors import ConflictError, ForbiddenError
from deskbell.extensions import db
from deskbell.locks import lock_center
from deskbell.models.attendance import OPEN_STATUSES, Attendance
from deskbell.models.memberships import Guardian, Role, StaffMember
from deskbell.models.notifications import Notification
from deskbell.models.roster import Student
from deskbell.roster.guardian_links import match_guardians_of
from deskbell.roster.guardians import link_guardian
from deskbell.roster.invalidation import emit_roster_change
from deskbell.roster.notification_cleanup import delete_notifications
from deskbell.roster.revocation import revoke_access_without_students
from deskbell.roster.student_schemas import CreateStudentBody, UpdateStudentBody
from deskbell.scheduling.enrollment_service import enroll_student, release_student_seats

DELETED_STUDENT_RETENTION = timedelta(days=90)


def create_student(staff_member: StaffMember, details: CreateStudentBody) -> Student:
    if details.allow_overfill and staff_member.role is not Role.ADMIN:
        raise ForbiddenError("forbidden", "role must be admin to set allowOverfill")
    center = staff_member.center
    lock_center(center.id)
    if details.client_student_id:
        validate_first_submission(center.id, details.client_student_id)
    student = Student(
        center=center,
        name=details.name,
        grade=details.grade or None,
        guardians=[],
        client_student_id=details.client_student_id,
    )
    db.session.add(student)
    for index, guardian_details in enumerate(details.guardians):
        link_guardian(student, guardian_details, f"guardians.{index}.phone")
    db.session.flush()
    enroll_student(student, details.slot_ids, allow_overfill=details.allow_overfill)
    emit_roster_change(center.id, student.guardians)
    return student


def validate_first_submission(center_id: UUID, client_student_id: UUID) -> None:
    """Refuse a retry after a lost response, which would add the student twice."""
    is_repeated = exists().where(
        Student.center_id == center_id, Student.client_student_id == client_student_id
    )
    if db.session.scalar(select(is_repeated)):
        raise ConflictError(
            "student_already_added", f"clientStudentId {client_student_id} was already used"
        )


def update_student(staff_member: StaffMember, student_id: UUID, changes: UpdateStudentBody) -> None:
    student = lock_visible_student(staff_member, student_id)
    if student.active and changes.active is False:
        validate_no_open_visit(student)
        release_student_seats(student)
    for field_name, value in changes.model_dump(exclude_none=True, by_alias=False).items():
        setattr(student, field_name, None if value == "" else value)
    emit_roster_change(student.center_id, student.guardians)


def delete_student(staff_member: StaffMember, student_id: UUID) -> None:
    """Hide the student at once. purge_deleted_students removes the rows later."""
    student = lock_visible_student(staff_member, student_id)
    validate_no_open_visit(student)
    release_student_seats(student)
    student.deleted_at = get_current_time()
    guardians = list(student.guardians)
    student.guardians.clear()
    for guardian in guardians:
        revoke_access_without_students(guardian)
    emit_roster_change(student.center_id, guardians)


def validate_no_open_visit(student: Student) -> None:
    has_open_visit = exists().where(
        Attendance.student_id == student.id, Attendance.status.in_(OPEN_STATUSES)
    )
    if db.session.scalar(select(has_open_visit)):
        raise ConflictError("student_has_open_visit", f"student {student.id} has an open visit")


def purge_deleted_students() -> None:
    """Remove deleted students, and guardians without students, after the retention period.

    Their other rows follow by cascade.
    """
    cutoff_time = get_current_time() - DELETED_STUDENT_RETENTION
    is_expired = Student.deleted_at <= cutoff_time
    delete_notifications(Notification.student_id.in_(select(Student.id).where(is_expired)))
    db.session.execute(delete(Student).where(is_expired))
    db.session.execute(
        delete(Guardian).where(Guardian.unlinked_at <= cutoff_time, ~match_guardians_of())
    )
