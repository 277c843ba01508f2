"""Guardians, and their links to students."""

from uuid import UUID

from sqlalchemy import select

from deskbell.auth.memberships import notify_invitee
from deskbell.auth.student_scope import lock_visible_student
from deskbell.errors import ConflictError, NotFoundError
from deskbell.extensions import db
from deskbell.locks import lock_guardian
from deskbell.models.auth_sessions import TerminationReason
from deskbell.models.centers import Center
from deskbell.models.memberships import Guardian, InviteStatus, StaffMember
from deskbell.models.notifications import Notification
from deskbell.models.roster import Student
from deskbell.phones import parse_phone_field
from deskbell.roster.guardian_links import has_students
from deskbell.roster.guardian_schemas import GuardianBody
from deskbell.roster.invalidation import emit_roster_change
from deskbell.roster.invite_messages import discard_invite_messages
from deskbell.roster.notification_cleanup import delete_notifications
from deskbell.roster.revocation import detach_user, revoke_access_without_students


def find_guardian_by_phone(center_id: UUID, phone: str) -> Guardian | None:
    return db.session.scalar(select(Guardian).filter_by(center_id=center_id, phone=phone))


def link_guardian(student: Student, details: GuardianBody, phone_field_path: str) -> Guardian:
    """Link student to the center's guardian with details.phone, who is created if missing.

    A sibling's guardian keeps their details.
    """
    phone = parse_phone_field(details.phone, student.center.country_code, phone_field_path)
    guardian = find_guardian_by_phone(student.center.id, phone)
    if guardian is None:
        guardian = Guardian(center=student.center, phone=phone)
        set_guardian_details(guardian, details)
    elif not has_students(guardian):
        guardian.unlinked_at = None
        set_guardian_details(guardian, details)
    if guardian not in student.guardians:
        student.guardians.append(guardian)
    return guardian


def add_guardian(staff_member: StaffMember, student_id: UUID, details: GuardianBody) -> Guardian:
    student = lock_visible_student(staff_member, student_id)
    guardian = link_guardian(student, details, "phone")
    emit_roster_change(student.center_id, student.guardians)
    return guardian


def unlink_guardian(staff_member: StaffMember, student_id: UUID, guardian_id: UUID) -> None:
    student = lock_visible_student(staff_member, student_id)
    guardian = lock_guardian(student.center_id, guardian_id)
    if guardian not in student.guardians:
        raise NotFoundError("guardian", guardian_id)
    student.guardians.remove(guardian)
    delete_notifications(
        Notification.user_id == guardian.user_id, Notification.student_id == student.id
    )
    revoke_access_without_students(guardian)
    emit_roster_change(student.center_id, [guardian])


def update_guardian(center: Center, guardian_id: UUID, details: GuardianBody) -> None:
    guardian = lock_guardian(center.id, guardian_id)
    phone = parse_phone_field(details.phone, center.country_code)
    if phone != guardian.phone:
        change_phone(guardian, phone)
    elif details.email != guardian.email:
        discard_invite_messages(guardian)
    set_guardian_details(guardian, details)
    notify_invitee(guardian)
    emit_roster_change(center.id)


def change_phone(guardian: Guardian, phone: str) -> None:
    """The invite and the SMS consent were given for the previous phone, so both end."""
    if find_guardian_by_phone(guardian.center_id, phone):
        raise ConflictError("guardian_phone_in_use", "phone belongs to another guardian")
    detach_user(guardian, TerminationReason.PHONE_CHANGED)
    guardian.phone = phone
    guardian.sms_opt_in = False
    if guardian.invite_status is not InviteStatus.REVOKED:
        guardian.invite_status = None
        guardian.invited_at = None


def set_guardian_details(guardian: Guardian, details: GuardianBody) -> None:
    guardian.name = details.name
    guardian.email = details.email
    guardian.invite_locale = details.invite_locale
