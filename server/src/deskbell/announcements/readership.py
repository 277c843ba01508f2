"""Counts the families that have read an announcement."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import select

from deskbell.extensions import db
from deskbell.models.announcements import Announcement, AnnouncementRead
from deskbell.models.memberships import Guardian, InviteStatus
from deskbell.models.roster import StudentGuardian


def update_readership(announcement: Announcement) -> None:
    """Store the current family counts on announcement, which the caller has created or locked."""
    reader_ids = select(AnnouncementRead.guardian_id).filter_by(announcement_id=announcement.id)
    rows = db.session.execute(
        select(Guardian.id, StudentGuardian.student_id, Guardian.id.in_(reader_ids))
        .outerjoin(StudentGuardian)
        .where(
            Guardian.center_id == announcement.center_id,
            Guardian.invite_status == InviteStatus.ACCEPTED,
        )
    ).all()
    family_by_member_id = group_families(
        (guardian_id, student_id) for guardian_id, student_id, _has_read in rows
    )
    announcement.family_count = len(set(family_by_member_id.values()))
    announcement.read_family_count = len(
        {
            family_by_member_id[guardian_id]
            for guardian_id, _student_id, has_read in rows
            if has_read
        }
    )


def group_families(links: Iterable[tuple[UUID, UUID | None]]) -> dict[UUID, frozenset[UUID]]:
    """Map each id of the (guardian_id, student_id) links to all the ids connected to it."""
    family_by_member_id: dict[UUID, frozenset[UUID]] = {}
    for link in links:
        family: frozenset[UUID] = frozenset()
        for member_id in filter(None, link):
            family |= family_by_member_id.get(member_id, {member_id})
        family_by_member_id.update(dict.fromkeys(family, family))
    return family_by_member_id
