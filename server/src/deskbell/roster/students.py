"""Creation, editing and deletion of students."""

from sqlalchemy import select

from deskbell.clock import get_local_date
from deskbell.errors import NotFoundError
from deskbell.extensions import db
from deskbell.models.centers import Center
from deskbell.models.roster import Student
from deskbell.models.scheduling import Enrollment, Slot
from deskbell.roster.changes import emit_roster_change, lock_roster
from deskbell.roster.guardians import link_guardian
from deskbell.roster.student_schemas import CreateStudentBody


def create_student(center: Center, details: CreateStudentBody) -> Student:
    lock_roster(center.id)
    student = Student(center=center, name=details.name, grade=details.grade or None, guardians=[])
    db.session.add(student)
    for index, guardian_details in enumerate(details.guardians):
        link_guardian(student, guardian_details, f"guardians.{index}.phone")
    db.session.flush()
    for slot_id in set(details.slot_ids):
        slot = db.session.scalar(
            select(Slot).filter_by(id=slot_id, center_id=center.id, deleted_at=None)
        )
        if slot is None:
            raise NotFoundError("slot", slot_id)
        db.session.add(
            Enrollment(student=student, slot=slot, starts_on=get_local_date(center.timezone))
        )
    emit_roster_change(center.id, student.guardians)
    return student
