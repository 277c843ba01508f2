"""Posts, edits, deletes and lists a center's announcements."""

from functools import partial
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import joinedload

from deskbell.announcements.readership import update_readership
from deskbell.announcements.reads import find_unread_ids
from deskbell.announcements.schemas import (
    AnnouncementPageSchema,
    AnnouncementSchema,
    ReadershipSchema,
)
from deskbell.announcements.tasks import notify_guardians
from deskbell.api.cache_tags import ANNOUNCEMENTS_TAG
from deskbell.api.pagination import PageQuery, fetch_page
from deskbell.clock import get_current_time
from deskbell.extensions import db
from deskbell.models.announcements import Announcement, AnnouncementRead
from deskbell.models.memberships import Guardian, Membership, Role, StaffMember
from deskbell.models.notifications import Notification
from deskbell.realtime.events import SocketEvent, emit_cache_invalidation
from deskbell.realtime.rooms import get_center_rooms, get_guardian_rooms, get_role_rooms
from deskbell.rows import fetch_or_404
from deskbell.transaction import run_after_commit

ANNOUNCEMENT_CREATED = SocketEvent("announcement:new", AnnouncementSchema)


def get_announcement(membership: Membership, announcement_id: UUID) -> Announcement:
    statement = select(Announcement).filter_by(id=announcement_id, center_id=membership.center_id)
    return fetch_or_404(statement, "announcement", announcement_id)


def lock_announcement(membership: Membership, announcement_id: UUID) -> Announcement:
    """Like get_announcement, and serializes concurrent reads, edits and deletions."""
    statement = (
        select(Announcement)
        .filter_by(id=announcement_id, center_id=membership.center_id)
        .with_for_update(key_share=True)
    )
    return fetch_or_404(statement, "announcement", announcement_id)


def list_announcements(membership: Membership, query: PageQuery) -> AnnouncementPageSchema:
    statement = (
        select(Announcement)
        .where(Announcement.center_id == membership.center_id)
        .options(joinedload(Announcement.created_by))
    )
    page = fetch_page(statement, Announcement.created_at, query)
    return AnnouncementPageSchema(
        items=serialize_announcements(membership, page.items), next_cursor=page.next_cursor
    )


def serialize_announcements(
    membership: Membership, announcements: list[Announcement]
) -> list[AnnouncementSchema]:
    items = [AnnouncementSchema.model_validate(announcement) for announcement in announcements]
    if isinstance(membership, Guardian):
        unread_ids = find_unread_ids(membership, [item.id for item in items])
        for item in items:
            item.is_unread = item.id in unread_ids
    elif membership.role is Role.ADMIN:
        for item, announcement in zip(items, announcements, strict=True):
            item.readership = ReadershipSchema.model_validate(announcement)
    return items


def create_announcement(
    author: StaffMember, title: str, body: str, client_announcement_id: UUID | None
) -> Announcement:
    idempotency_key = {
        "center_id": author.center_id,
        "client_announcement_id": client_announcement_id,
    }
    announcement = db.session.scalar(
        insert(Announcement)
        .values(**idempotency_key, created_by_id=author.id, title=title, body=body)
        .on_conflict_do_nothing()
        .returning(Announcement)
    )
    if announcement is None:
        existing_id = db.session.scalars(select(Announcement.id).filter_by(**idempotency_key)).one()
        return update_announcement(author, existing_id, title, body)
    update_readership(announcement)
    ANNOUNCEMENT_CREATED.emit(
        AnnouncementSchema.model_validate(announcement), get_center_rooms(author.center_id)
    )
    run_after_commit(partial(notify_guardians.delay, str(announcement.id)))
    return announcement


def update_announcement(
    editor: StaffMember, announcement_id: UUID, title: str, body: str
) -> Announcement:
    """Change the text. Nobody is notified again."""
    announcement = lock_announcement(editor, announcement_id)
    if (title, body) != (announcement.title, announcement.body):
        announcement.title = title
        announcement.body = body
        announcement.edited_at = get_current_time()
        emit_cache_invalidation(get_center_rooms(editor.center_id), ANNOUNCEMENTS_TAG)
    return announcement


def delete_announcement(editor: StaffMember, announcement_id: UUID) -> None:
    announcement = get_announcement(editor, announcement_id)
    db.session.execute(delete(Announcement).filter_by(id=announcement.id))
    db.session.execute(
        delete(Notification).filter_by(center_id=editor.center_id, target_id=announcement_id)
    )
    emit_cache_invalidation(get_center_rooms(editor.center_id), ANNOUNCEMENTS_TAG)


def mark_announcement_read(guardian: Guardian, announcement_id: UUID) -> None:
    announcement = lock_announcement(guardian, announcement_id)
    inserted_id = db.session.scalar(
        insert(AnnouncementRead)
        .values(announcement_id=announcement.id, guardian_id=guardian.id)
        .on_conflict_do_nothing()
        .returning(AnnouncementRead.announcement_id)
    )
    if inserted_id:
        update_readership(announcement)
        rooms = get_guardian_rooms([guardian]) + get_role_rooms(guardian.center_id, Role.ADMIN)
        emit_cache_invalidation(rooms, ANNOUNCEMENTS_TAG)
