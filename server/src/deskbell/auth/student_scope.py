"""Which students a membership may see. Every student query starts here."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, select

from deskbell.locks import lock_center
from deskbell.models.memberships import Guardian, Membership, StaffMember
from deskbell.models.roster import Student, StudentGuardian
from deskbell.rows import fetch_or_404


def match_visible_students(membership: Membership) -> ColumnElement[bool]:
    in_center = and_(Student.center_id == membership.center_id, Student.deleted_at.is_(None))
    if not isinstance(membership, Guardian):
        return in_center
    own_student_ids = select(StudentGuardian.student_id).where(
        StudentGuardian.guardian_id == membership.id
    )
    return and_(in_center, Student.id.in_(own_student_ids))


def get_visible_student(membership: Membership, student_id: UUID) -> Student:
    """Raises NotFoundError for a student of another family or center."""
    statement = select(Student).where(Student.id == student_id, match_visible_students(membership))
    return fetch_or_404(statement, "student", student_id)


def lock_visible_student(staff_member: StaffMember, student_id: UUID) -> Student:
    """Like get_visible_student, and locks the center, then the student."""
    lock_center(staff_member.center_id)
    statement = (
        select(Student)
        .where(Student.id == student_id, match_visible_students(staff_member))
        .with_for_update(key_share=True)
    )
    return fetch_or_404(statement, "student", student_id)
