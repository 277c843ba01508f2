from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from deskbell.api.fields import Text
from deskbell.api.pagination import PageQuery
from deskbell.api.schemas import ResponseSchema, Schema
from deskbell.messaging.channels import ChannelUnavailableReason
from deskbell.models.memberships import InviteStatus
from deskbell.models.messaging import MAX_MESSAGE_LENGTH, MessageChannel, SenderType
from deskbell.models.outbox import DeliveryStatus


class MessageBody(Schema):
    client_message_id: Annotated[Text, Field(min_length=1, max_length=100)]
    body: Annotated[Text, Field(min_length=1, max_length=MAX_MESSAGE_LENGTH)]
    # Only staff set these. channel defaults to the thread's defaultChannel.
    guardian_id: UUID | None = None
    channel: MessageChannel | None = None


class ThreadReadBody(Schema):
    last_message_id: UUID


class ThreadListQuery(PageQuery):
    search: Annotated[Text, Field(max_length=100)] = ""
    channel: MessageChannel | None = None
    is_unread_only: bool = False


class MessageSchema(ResponseSchema):
    id: UUID
    thread_id: UUID
    client_message_id: str
    sender_type: SenderType
    staff_name: str | None
    channel: MessageChannel
    body: str
    sent_at: datetime
    delivery_status: DeliveryStatus
    dropped_attachment_names: list[str]
    is_truncated: bool


class MessagePageSchema(ResponseSchema):
    items: list[MessageSchema]
    next_cursor: str | None


class ThreadSummarySchema(ResponseSchema):
    """A row of the inbox. The fields from preview on describe its last message."""

    id: UUID
    guardian_id: UUID
    guardian_name: str
    is_unread: bool
    last_message_at: datetime
    preview: str
    channel: MessageChannel
    staff_member_id: UUID | None
    staff_name: str | None
    delivery_status: DeliveryStatus


class ThreadPageSchema(ResponseSchema):
    items: list[ThreadSummarySchema]
    next_cursor: str | None


class ThreadChannelSchema(ResponseSchema):
    channel: MessageChannel
    unavailable_reason: ChannelUnavailableReason | None


class ThreadSchema(ResponseSchema):
    """A thread's id is its guardian's, also before its first message."""

    id: UUID
    guardian_name: str
    guardian_phone: str
    invite_status: InviteStatus | None
    student_names: list[str]
    channels: list[ThreadChannelSchema]
    default_channel: MessageChannel | None


class MessageRecipientSchema(ResponseSchema):
    guardian_id: UUID
    name: str
    student_names: list[str]


class MessageRecipientListSchema(ResponseSchema):
    items: list[MessageRecipientSchema]


class UnreadMessageCountSchema(ResponseSchema):
    """A guardian's unread messages, or the inbox's unread threads."""

    count: int
