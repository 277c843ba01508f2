"""The center's roster as plain values, which the pure stages compare records with."""

from collections import Counter
from collections.abc import Iterable
from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Uuid, any_, literal, select
from sqlalchemy.orm import InstrumentedAttribute

from deskbell.clock import get_local_date
from deskbell.extensions import db
from deskbell.imports.cells.names import build_name_key
from deskbell.imports.records.record import SlotValue
from deskbell.models.centers import Center
from deskbell.models.memberships import Guardian, InviteStatus, StaffMember
from deskbell.models.roster import Student, StudentGuardian
from deskbell.models.scheduling import Enrollment, Slot
from deskbell.scheduling.seats import match_unexpired_enrollments


@dataclass(slots=True, eq=False)
class GuardianState:
    id: UUID
    phone: str
    name: str
    email: str | None
    invite_status: InviteStatus | None = None


@dataclass(slots=True, eq=False)
class SlotState:
    id: UUID
    value: SlotValue
    capacity: int


@dataclass(slots=True, eq=False)
class StudentState:
    id: UUID
    name: str
    grade: str | None = None
    staff_notes: str | None = None
    active: bool = True
    pickup_restriction: str | None = None
    guardians: list[GuardianState] = field(default_factory=list)
    slots: list[SlotState] = field(default_factory=list)


@dataclass
class StaffDirectory:
    """The names and phones that must not become students or guardians unnoticed."""

    center_phone: str | None = None
    name_keys: set[str] = field(default_factory=set)
    name_key_by_phone: dict[str, str] = field(default_factory=dict)


@dataclass
class RosterSnapshot:
    students: list[StudentState] = field(default_factory=list)
    guardians: list[GuardianState] = field(default_factory=list)
    slots: list[SlotState] = field(default_factory=list)
    staff: StaffDirectory = field(default_factory=StaffDirectory)

    def count_enrollments(self) -> Counter[SlotState]:
        return Counter(slot for student in self.students for slot in student.slots)


def load_snapshot(center: Center) -> RosterSnapshot:
    student_by_id = load_students(center)
    guardian_by_id = load_guardians(center)
    slot_by_id = load_slots(center)
    for student_id, guardian_id in db.session.execute(
        select(StudentGuardian.student_id, StudentGuardian.guardian_id).where(
            match_ids(StudentGuardian.student_id, student_by_id)
        )
    ).all():
        # A guardian or slot can be created between two of these queries.
        if guardian := guardian_by_id.get(guardian_id):
            student_by_id[student_id].guardians.append(guardian)
    for student_id, slot_id in db.session.execute(
        select(Enrollment.student_id, Enrollment.slot_id)
        .where(
            match_ids(Enrollment.slot_id, slot_by_id),
            match_unexpired_enrollments(get_local_date(center.timezone)),
        )
        .distinct()
    ).all():
        if student := student_by_id.get(student_id):
            student.slots.append(slot_by_id[slot_id])
    return RosterSnapshot(
        list(student_by_id.values()),
        list(guardian_by_id.values()),
        list(slot_by_id.values()),
        load_staff(center),
    )


def match_ids(column: InstrumentedAttribute[UUID], ids: Iterable[UUID]) -> ColumnElement[bool]:
    """Match with one array parameter. IN takes one for each id, and PostgreSQL allows 65,535."""
    return column == any_(literal(list(ids), ARRAY(Uuid)))


def load_students(center: Center) -> dict[UUID, StudentState]:
    rows = db.session.execute(
        select(
            Student.id,
            Student.name,
            Student.grade,
            Student.staff_notes,
            Student.active,
            Student.pickup_restriction,
        )
        .where(Student.center_id == center.id, Student.deleted_at.is_(None))
        .order_by(Student.created_at, Student.id)
    ).all()
    return {row[0]: StudentState(*row) for row in rows}


def load_guardians(center: Center) -> dict[UUID, GuardianState]:
    rows = db.session.execute(
        select(
            Guardian.id, Guardian.phone, Guardian.name, Guardian.email, Guardian.invite_status
        ).where(Guardian.center_id == center.id)
    ).all()
    return {row[0]: GuardianState(*row) for row in rows}


def load_slots(center: Center) -> dict[UUID, SlotState]:
    rows = db.session.execute(
        select(Slot.id, Slot.weekday, Slot.start_time, Slot.end_time, Slot.subject, Slot.capacity)
        .where(Slot.center_id == center.id, Slot.deleted_at.is_(None))
        .order_by(Slot.created_at, Slot.id)
    )
    return {
        row.id: SlotState(
            row.id, SlotValue(row.weekday, row.start_time, row.end_time, row.subject), row.capacity
        )
        for row in rows
    }


def load_staff(center: Center) -> StaffDirectory:
    rows = db.session.execute(
        select(StaffMember.name, StaffMember.phone).where(StaffMember.center_id == center.id)
    ).all()
    return StaffDirectory(
        center.phone,
        {build_name_key(name) for name, _ in rows},
        {phone: build_name_key(name) for name, phone in rows if phone},
    )
