"""A center's staff members and their roles."""

from uuid import UUID

from sqlalchemy import exists, func, select

from deskbell.auth.sessions import end_membership_auth_sessions, match_membership, reset_sockets
from deskbell.errors import ConflictError
from deskbell.extensions import db
from deskbell.locks import lock_center
from deskbell.models.auth_sessions import TerminationReason
from deskbell.models.memberships import Role, StaffMember
from deskbell.staff.events import emit_staff_member_change
from deskbell.staff.invites import send_invite
from deskbell.team.shift_service import release_shifts


def list_staff_members(center_id: UUID) -> list[StaffMember]:
    statement = select(StaffMember).where(StaffMember.center_id == center_id)
    return list(
        db.session.scalars(statement.order_by(func.lower(StaffMember.name), StaffMember.id))
    )


def invite_staff_member(inviter: StaffMember, name: str, email: str, role: Role) -> StaffMember:
    lock_center(inviter.center_id)
    duplicate = db.session.scalar(
        select(StaffMember).where(
            StaffMember.center_id == inviter.center_id, StaffMember.email == email
        )
    )
    if duplicate:
        raise ConflictError(
            "staff_email_taken" if duplicate.active else "staff_email_deactivated",
            f"email belongs to staff member {duplicate.id}",
            {"name": duplicate.name},
        )
    staff_member = StaffMember(center_id=inviter.center_id, name=name, email=email, role=role)
    db.session.add(staff_member)
    db.session.flush()
    send_invite(staff_member, inviter)
    emit_staff_member_change(staff_member)
    return staff_member


def update_staff_member(staff_member: StaffMember, name: str | None, role: Role | None) -> None:
    """Set whichever of name and role is given."""
    if role not in (None, Role.ADMIN):
        validate_other_admin_exists(staff_member)
    staff_member.name = name or staff_member.name
    staff_member.role = role or staff_member.role
    # On the disconnect the app refetches its profile, then reconnects into its new role's rooms.
    reset_sockets(match_membership(staff_member))
    emit_staff_member_change(staff_member)


def deactivate_staff_member(staff_member: StaffMember) -> None:
    validate_other_admin_exists(staff_member)
    staff_member.active = False
    release_shifts(staff_member)
    end_membership_auth_sessions(staff_member, TerminationReason.STAFF_DEACTIVATED)
    emit_staff_member_change(staff_member)


def reactivate_staff_member(staff_member: StaffMember, inviter: StaffMember) -> None:
    if staff_member.active:
        return
    staff_member.active = True
    if staff_member.user_id is None:
        send_invite(staff_member, inviter)
    emit_staff_member_change(staff_member)


def validate_other_admin_exists(staff_member: StaffMember) -> None:
    """Raises ConflictError if staff_member is the only admin who can sign in to the center."""
    if staff_member.role is not Role.ADMIN or not staff_member.has_access:
        return
    # An invited admin does not count, because the address may be mistyped.
    has_other_admin = exists().where(
        StaffMember.center_id == staff_member.center_id,
        StaffMember.id != staff_member.id,
        StaffMember.role == Role.ADMIN,
        StaffMember.active,
        StaffMember.user_id.is_not(None),
    )
    if not db.session.scalar(select(has_other_admin)):
        raise ConflictError(
            "last_admin",
            f"staff member {staff_member.id} is the only active admin",
            {"centerName": staff_member.center.name},
        )
