"""Who may collect a student, and who may not."""

from uuid import UUID

from deskbell.auth.student_scope import lock_visible_student
from deskbell.errors import NotFoundError
from deskbell.models.memberships import StaffMember
from deskbell.models.roster import PickupContact, Student
from deskbell.phones import parse_phone_field
from deskbell.roster.invalidation import emit_roster_change
from deskbell.roster.student_schemas import PickupContactBody


def set_pickup_restriction(staff_member: StaffMember, student_id: UUID, restriction: str) -> None:
    student = lock_visible_student(staff_member, student_id)
    student.pickup_restriction = restriction or None
    emit_roster_change(student.center_id)


def add_pickup_contact(
    staff_member: StaffMember, student_id: UUID, details: PickupContactBody
) -> PickupContact:
    student = lock_visible_student(staff_member, student_id)
    contact = PickupContact()
    set_contact_details(student, contact, details)
    student.pickup_contacts.append(contact)
    emit_roster_change(student.center_id)
    return contact


def update_pickup_contact(
    staff_member: StaffMember, student_id: UUID, contact_id: UUID, details: PickupContactBody
) -> None:
    student = lock_visible_student(staff_member, student_id)
    set_contact_details(student, get_pickup_contact(student, contact_id), details)
    emit_roster_change(student.center_id)


def delete_pickup_contact(staff_member: StaffMember, student_id: UUID, contact_id: UUID) -> None:
    student = lock_visible_student(staff_member, student_id)
    student.pickup_contacts.remove(get_pickup_contact(student, contact_id))
    emit_roster_change(student.center_id)


def get_pickup_contact(student: Student, contact_id: UUID) -> PickupContact:
    for contact in student.pickup_contacts:
        if contact.id == contact_id:
            return contact
    raise NotFoundError("pickup contact", contact_id)


def set_contact_details(
    student: Student, contact: PickupContact, details: PickupContactBody
) -> None:
    contact.name = details.name
    contact.relation = details.relation or None
    contact.phone = details.phone and parse_phone_field(details.phone, student.center.country_code)
