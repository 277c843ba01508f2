"""Which students a membership may see. Every student query starts here."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, select

from deskbell.errors import NotFoundError
from deskbell.extensions import db
from deskbell.models.memberships import Guardian, Membership
from deskbell.models.roster import Student, StudentGuardian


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
    student = db.session.scalar(
        select(Student).where(Student.id == student_id, match_visible_students(membership))
    )
    if student is None:
        raise NotFoundError("student", student_id)
    return student
