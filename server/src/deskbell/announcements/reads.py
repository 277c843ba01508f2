"""Which guardians have read which announcements."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import Select, exists, func, select

from deskbell.extensions import db
from deskbell.models.announcements import Announcement, AnnouncementRead
from deskbell.models.memberships import Guardian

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
