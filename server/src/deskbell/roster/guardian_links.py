"""Conditions on a guardian's links to students."""

from sqlalchemy import ColumnElement, exists, select

from deskbell.extensions import db
from deskbell.models.memberships import Guardian
from deskbell.models.roster import Student, StudentGuardian


def match_guardians_of(*student_conditions: ColumnElement[bool]) -> ColumnElement[bool]:
    """Match the guardians of a student who is not deleted and meets student_conditions."""
    return exists().where(
        StudentGuardian.guardian_id == Guardian.id,
        StudentGuardian.student_id == Student.id,
        Student.deleted_at.is_(None),
        *student_conditions,
    )


def has_students(guardian: Guardian) -> bool:
    statement = select(Guardian.id).where(Guardian.id == guardian.id, match_guardians_of())
    return db.session.scalar(statement) is not None
