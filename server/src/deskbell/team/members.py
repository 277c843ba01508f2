"""Staff member queries of the team services.

To prevent deadlocks, rows are locked in this order: time off, staff member, shifts by id.
"""

from uuid import UUID

from sqlalchemy import ColumnElement, select

from deskbell.errors import ConflictError
from deskbell.extensions import db
from deskbell.models.memberships import Role, StaffMember
from deskbell.rows import fetch_or_404


def match_visible_staff(caller: StaffMember) -> ColumnElement[bool]:
    """Return a condition on StaffMember: the active staff for an admin, else only caller."""
    if caller.role is Role.ADMIN:
        return (StaffMember.center_id == caller.center_id) & StaffMember.active
    return StaffMember.id == caller.id


def get_visible_staff_member(caller: StaffMember, staff_id: UUID) -> StaffMember:
    statement = select(StaffMember).where(StaffMember.id == staff_id, match_visible_staff(caller))
    return fetch_or_404(statement, "staff member", staff_id)


def lock_active_staff_member(center_id: UUID, staff_id: UUID) -> StaffMember:
    """Serialize the changes to one staff member's schedule, including their deactivation."""
    statement = (
        select(StaffMember)
        .filter_by(id=staff_id, center_id=center_id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    staff_member = fetch_or_404(statement, "staff member", staff_id)
    if not staff_member.active:
        raise ConflictError("staff_member_inactive", f"staff member {staff_id} is not active")
    return staff_member


def list_active_staff(center_id: UUID) -> list[StaffMember]:
    return list(db.session.scalars(select(StaffMember).filter_by(center_id=center_id, active=True)))


def list_admins(center_id: UUID) -> list[StaffMember]:
    statement = select(StaffMember).filter_by(center_id=center_id, active=True, role=Role.ADMIN)
    return list(db.session.scalars(statement))
