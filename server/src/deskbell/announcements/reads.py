"""Which guardians have read which announcements."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import Select, Subquery, Text, cast, exists, func, select

from deskbell.announcements.schemas import ReadershipSchema
from deskbell.extensions import db
from deskbell.models.announcements import Announcement, AnnouncementRead
from deskbell.models.memberships import Guardian, InviteStatus
from deskbell.models.roster import StudentGuardian

# A new guardian can read every announcement, but only those this recent start as unread.
UNREAD_BACKLOG_DURATION = timedelta(days=30)


def select_unread_ids(guardian: Guardian) -> Select[UUID]:
    is_read = exists().where(
        AnnouncementRead.announcement_id == Announcement.id,
        AnnouncementRead.guardian_id == guardian.id,
    )
    return select(Announcement.id).where(
        Announcement.center_id == guardian.center_id,
        Announcement.created_at >= guardian.created_at - UNREAD_BACKLOG_DURATION,
        ~is_read,
    )


def find_unread_ids(guardian: Guardian, announcement_ids: list[UUID]) -> set[UUID]:
    statement = select_unread_ids(guardian).where(Announcement.id.in_(announcement_ids))
    return set(db.session.scalars(statement))


def count_unread_announcements(guardian: Guardian) -> int:
    unread_ids = select_unread_ids(guardian).subquery()
    return db.session.scalars(select(func.count()).select_from(unread_ids)).one()


def select_family_keys(center_id: UUID) -> Subquery:
    """Key each accepted guardian by their lowest student id, which co-parents have in common."""
    lowest_student_id = func.min(cast(StudentGuardian.student_id, Text))
    family_key = func.coalesce(cast(lowest_student_id, Guardian.id.type), Guardian.id)
    return (
        select(Guardian.id.label("guardian_id"), family_key.label("family_key"))
        .outerjoin(StudentGuardian)
        .where(Guardian.center_id == center_id, Guardian.invite_status == InviteStatus.ACCEPTED)
        .group_by(Guardian.id)
        .subquery()
    )


def compute_readerships(
    center_id: UUID, announcement_ids: list[UUID]
) -> dict[UUID, ReadershipSchema]:
    family_keys = select_family_keys(center_id)
    distinct_family_count = func.count(family_keys.c.family_key.distinct())
    family_count = db.session.scalars(select(distinct_family_count)).one()
    rows = db.session.execute(
        select(AnnouncementRead.announcement_id, distinct_family_count)
        .join(family_keys, family_keys.c.guardian_id == AnnouncementRead.guardian_id)
        .where(AnnouncementRead.announcement_id.in_(announcement_ids))
        .group_by(AnnouncementRead.announcement_id)
    )
    read_count_by_id = dict(rows.all())
    return {
        announcement_id: ReadershipSchema(
            read_family_count=read_count_by_id.get(announcement_id, 0), family_count=family_count
        )
        for announcement_id in announcement_ids
    }
