"""Reads the roster as a role may see it, with a query count that is independent of its size."""

from collections import defaultdict
from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, func, select

from deskbell.auth.student_scope import match_visible_students
from deskbell.clock import get_local_date
from deskbell.errors import NotFoundError
from deskbell.extensions import db
from deskbell.models.memberships import ADMIN_AND_DESK_ROLES, Guardian, Membership, Role
from deskbell.models.outbox import OutboxMessage
from deskbell.models.roster import InviteDelivery, PickupContact, Student, StudentGuardian
from deskbell.models.scheduling import Enrollment, Slot
from deskbell.roster.guardian_schemas import GuardianSchema
from deskbell.roster.student_schemas import PickupContactSchema, StudentSchema
from deskbell.rows import list_row_dicts
from deskbell.scheduling.seats import match_unexpired_enrollments
from deskbell.scheduling.slot_schemas import SlotSchema

BASIC_COLUMNS = (Student.id, Student.name, Student.grade, Student.active)
SAFETY_COLUMNS = (Student.may_leave_alone, Student.pickup_restriction, Student.health_note)
STUDENT_COLUMNS_BY_ROLE = {
    Role.GUARDIAN: BASIC_COLUMNS,
    Role.TUTOR: (*BASIC_COLUMNS, *SAFETY_COLUMNS),
    Role.DESK: (*BASIC_COLUMNS, *SAFETY_COLUMNS, Student.staff_notes),
    Role.ADMIN: (*BASIC_COLUMNS, *SAFETY_COLUMNS, Student.staff_notes),
}
# Correlated, so that it stays an index lookup while the statistics lag behind an import.
INVITE_DELIVERIES = (
    select(func.json_build_object("channel", OutboxMessage.channel, "status", OutboxMessage.status))
    .join_from(InviteDelivery, OutboxMessage)
    .where(InviteDelivery.guardian_id == Guardian.id)
    .order_by(OutboxMessage.channel)
    .scalar_subquery()
)
GUARDIAN_COLUMNS = (
    Guardian.id,
    Guardian.name,
    Guardian.phone,
    Guardian.email,
    Guardian.invite_locale,
    Guardian.invite_status,
    Guardian.invited_at,
    func.array_to_json(func.array(INVITE_DELIVERIES)).label("invite_deliveries"),
)


def fetch_students(membership: Membership, student_id: UUID | None = None) -> list[StudentSchema]:
    """Return the students that membership may see by name, or only the one with student_id."""
    condition = match_visible_students(membership)
    if student_id:
        condition &= Student.id == student_id
    can_see_contacts = membership.role in ADMIN_AND_DESK_ROLES
    slots = fetch_slots_by_student_id(condition, get_local_date(membership.center.timezone))
    guardians = fetch_guardians_by_student_id(condition) if can_see_contacts else {}
    pickup_contacts = fetch_pickup_contacts_by_student_id(condition) if can_see_contacts else {}
    rows = db.session.execute(
        select(*STUDENT_COLUMNS_BY_ROLE[membership.role])
        .where(condition)
        .order_by(Student.name, Student.id)
    )
    return [
        StudentSchema(
            **row,
            slots=slots.get(row["id"], []),
            guardians=guardians.get(row["id"], []),
            pickup_contacts=pickup_contacts.get(row["id"], []),
        )
        for row in list_row_dicts(rows)
    ]


def fetch_student(membership: Membership, student_id: UUID) -> StudentSchema:
    students = fetch_students(membership, student_id)
    if not students:
        raise NotFoundError("student", student_id)
    return students[0]


def fetch_guardian(guardian_id: UUID) -> GuardianSchema:
    rows = db.session.execute(select(*GUARDIAN_COLUMNS).where(Guardian.id == guardian_id))
    return GuardianSchema.model_validate(rows.one())


def fetch_slots_by_student_id(
    student_condition: ColumnElement[bool], today: date
) -> dict[UUID, list[SlotSchema]]:
    rows = db.session.execute(
        select(Slot, func.array_agg(Enrollment.student_id.distinct()))
        .join(Enrollment, Enrollment.slot_id == Slot.id)
        .join(Student, Student.id == Enrollment.student_id)
        .where(
            student_condition,
            Slot.deleted_at.is_(None),
            Enrollment.starts_on <= today,
            match_unexpired_enrollments(today),
        )
        .group_by(Slot.id)
        .order_by(Slot.weekday, Slot.start_time, Slot.id)
    )
    slots_by_student_id = defaultdict(list)
    for slot, student_ids in rows:
        slot_schema = SlotSchema.model_validate(slot)
        for student_id in student_ids:
            slots_by_student_id[student_id].append(slot_schema)
    return slots_by_student_id


def fetch_guardians_by_student_id(
    student_condition: ColumnElement[bool],
) -> dict[UUID, list[GuardianSchema]]:
    rows = db.session.execute(
        select(*GUARDIAN_COLUMNS, func.array_agg(Student.id).label("student_ids"))
        .join_from(StudentGuardian, Guardian)
        .join_from(StudentGuardian, Student)
        .where(student_condition)
        .group_by(Guardian.id)
        .order_by(Guardian.created_at, Guardian.id)
    )
    guardians_by_student_id = defaultdict(list)
    for row in list_row_dicts(rows):
        guardian = GuardianSchema.model_validate(row)
        for student_id in row["student_ids"]:
            guardians_by_student_id[student_id].append(guardian)
    return guardians_by_student_id


def fetch_pickup_contacts_by_student_id(
    student_condition: ColumnElement[bool],
) -> dict[UUID, list[PickupContactSchema]]:
    contacts = db.session.scalars(
        select(PickupContact).join(Student).where(student_condition).order_by(PickupContact.name)
    )
    contacts_by_student_id = defaultdict(list)
    for contact in contacts:
        contacts_by_student_id[contact.student_id].append(
            PickupContactSchema.model_validate(contact)
        )
    return contacts_by_student_id
