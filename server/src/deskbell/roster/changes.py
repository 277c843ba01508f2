"""What every roster write does first and last: take its locks, and tell the apps."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import select

from deskbell.auth.student_scope import match_visible_students
from deskbell.errors import NotFoundError
from deskbell.extensions import db
from deskbell.models.centers import Center
from deskbell.models.memberships import Guardian, StaffMember
from deskbell.models.roster import Student
from deskbell.realtime.events import emit_cache_invalidation
from deskbell.realtime.rooms import get_guardian_rooms, get_staff_rooms
from deskbell.scheduling.invalidation import SCHEDULE_TAGS

STUDENTS_TAG = "students"


def lock_roster(center_id: UUID) -> None:
    """Serialize the center's roster writes, so that siblings saved at once share one guardian."""
    db.session.execute(
        select(Center.id).where(Center.id == center_id).with_for_update(key_share=True)
    )


def lock_student(staff_member: StaffMember, student_id: UUID) -> Student:
    """Raises NotFoundError for a deleted student or one of another center."""
    lock_roster(staff_member.center_id)
    student = db.session.scalar(
        select(Student)
        .where(Student.id == student_id, match_visible_students(staff_member))
        .with_for_update(key_share=True)
    )
    if student is None:
        raise NotFoundError("student", student_id)
    return student


def lock_guardian(center_id: UUID, guardian_id: UUID) -> Guardian:
    """Raises NotFoundError for a guardian of another center."""
    lock_roster(center_id)
    guardian = db.session.scalar(
        select(Guardian)
        .where(Guardian.id == guardian_id, Guardian.center_id == center_id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    if guardian is None:
        raise NotFoundError("guardian", guardian_id)
    return guardian


def emit_roster_change(center_id: UUID, guardians: Iterable[Guardian] = ()) -> None:
    """Make staff and guardians refetch everything that lists students."""
    rooms = get_staff_rooms(center_id) + get_guardian_rooms(guardians)
    emit_cache_invalidation(rooms, *SCHEDULE_TAGS)
