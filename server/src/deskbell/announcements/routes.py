from http import HTTPStatus

from deskbell.announcements import service
from deskbell.announcements.reads import count_unread_announcements
from deskbell.announcements.schemas import (
    AnnouncementBody,
    AnnouncementPageSchema,
    AnnouncementSchema,
    NewAnnouncementBody,
    UnreadAnnouncementCountSchema,
)
from deskbell.api.access import ADMIN, ANY_MEMBER, GUARDIAN
from deskbell.api.cache_tags import ANNOUNCEMENTS_TAG
from deskbell.api.pagination import PageQuery
from deskbell.api.router import Router
from deskbell.api.schemas import IdPath
from deskbell.auth.caller import (
    get_current_guardian,
    get_current_membership,
    get_current_staff_member,
)
from deskbell.models.announcements import Announcement

router = Router(ANNOUNCEMENTS_TAG)


@router.get("/announcements", access=ANY_MEMBER)
def list_announcements(query: PageQuery) -> AnnouncementPageSchema:
    return service.list_announcements(get_current_membership(), query)


@router.post("/announcements", access=ADMIN, status=HTTPStatus.CREATED)
def create_announcement(body: NewAnnouncementBody) -> AnnouncementSchema:
    author = get_current_staff_member()
    return serialize_for_caller(
        service.create_announcement(author, body.title, body.body, body.client_announcement_id)
    )


@router.get("/announcements/<id>", access=ANY_MEMBER)
def get_announcement(path: IdPath) -> AnnouncementSchema:
    return serialize_for_caller(service.get_announcement(get_current_membership(), path.id))


@router.put("/announcements/<id>", access=ADMIN)
def update_announcement(path: IdPath, body: AnnouncementBody) -> AnnouncementSchema:
    editor = get_current_staff_member()
    return serialize_for_caller(service.update_announcement(editor, path.id, body.title, body.body))


@router.delete("/announcements/<id>", access=ADMIN)
def delete_announcement(path: IdPath) -> None:
    service.delete_announcement(get_current_staff_member(), path.id)


@router.put("/announcements/<id>/read", access=GUARDIAN)
def mark_announcement_read(path: IdPath) -> None:
    service.mark_announcement_read(get_current_guardian(), path.id)


@router.get("/unread-announcement-count", access=GUARDIAN)
def get_unread_announcement_count() -> UnreadAnnouncementCountSchema:
    return UnreadAnnouncementCountSchema(count=count_unread_announcements(get_current_guardian()))


def serialize_for_caller(announcement: Announcement) -> AnnouncementSchema:
    return service.serialize_announcements(get_current_membership(), [announcement])[0]
