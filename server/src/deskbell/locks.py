"""The row locks that roster, staff and account changes share. The center is locked first.

with_for_update(key_share=True) is FOR NO KEY UPDATE: it serializes the writers of a row, and does
not block inserts that reference the row.
"""

from uuid import UUID

from sqlalchemy import select

from deskbell.extensions import db
from deskbell.models.centers import Center
from deskbell.models.memberships import Guardian, StaffMember
from deskbell.rows import EntityT, fetch_or_404


def lock_center(center_id: UUID) -> None:
    """Serialize the center's roster, enrollment and staff changes.

    So siblings saved at once share one guardian, and two admins cannot remove each other.
    """
    db.session.execute(select(Center.id).filter_by(id=center_id).with_for_update(key_share=True))


def lock_guardian(center_id: UUID, guardian_id: UUID) -> Guardian:
    return lock_row_in_center(Guardian, "guardian", center_id, guardian_id)


def lock_staff_member(center_id: UUID, staff_member_id: UUID) -> StaffMember:
    return lock_row_in_center(StaffMember, "staff member", center_id, staff_member_id)


def lock_row_in_center(
    model: type[EntityT], resource_name: str, center_id: UUID, row_id: UUID
) -> EntityT:
    """Return the locked and refreshed row. Raises NotFoundError for a row of another center."""
    lock_center(center_id)
    statement = (
        select(model)
        .filter_by(id=row_id, center_id=center_id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    return fetch_or_404(statement, resource_name, row_id)
