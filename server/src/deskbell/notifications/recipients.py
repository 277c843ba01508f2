from uuid import UUID

from sqlalchemy import select

from deskbell.extensions import db
from deskbell.models.memberships import ADMIN_AND_DESK_ROLES, StaffMember


def list_admin_and_desk_members(center_id: UUID) -> list[StaffMember]:
    """Includes those without access, whom send_notifications skips."""
    statement = select(StaffMember).where(
        StaffMember.center_id == center_id, StaffMember.role.in_(ADMIN_AND_DESK_ROLES)
    )
    return list(db.session.scalars(statement))
