from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from deskbell.api.fields import Text
from deskbell.api.schemas import ResponseSchema, Schema
from deskbell.models.announcements import MAX_BODY_LENGTH, MAX_TITLE_LENGTH


class AnnouncementBody(Schema):
    title: Annotated[Text, Field(min_length=1, max_length=MAX_TITLE_LENGTH)]
    body: Annotated[Text, Field(min_length=1, max_length=MAX_BODY_LENGTH)]


class NewAnnouncementBody(AnnouncementBody):
    """A repeated clientAnnouncementId edits the announcement that it first created."""

    client_announcement_id: UUID | None = None


class ReadershipSchema(ResponseSchema):
    """The families with a guardian who has joined the app, as of the latest read or the post."""

    read_family_count: int
    family_count: int


class AnnouncementSchema(ResponseSchema):
    """isUnread is set only for a guardian, and readership only for an admin."""

    id: UUID
    title: str
    body: str
    author_name: str | None
    created_at: datetime
    edited_at: datetime | None
    is_unread: bool = False
    readership: ReadershipSchema | None = None


class AnnouncementPageSchema(ResponseSchema):
    items: list[AnnouncementSchema]
    next_cursor: str | None


class UnreadAnnouncementCountSchema(ResponseSchema):
    count: int
