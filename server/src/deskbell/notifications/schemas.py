from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from deskbell.api.schemas import ResponseSchema, Schema
from deskbell.models.notifications import NotificationCategory, NotificationTarget


class NotificationSchema(ResponseSchema):
    id: UUID
    center_id: UUID
    student_id: UUID | None
    category: NotificationCategory
    title: str
    body: str
    target: NotificationTarget
    target_id: UUID | None
    created_at: datetime


class NotificationListSchema(ResponseSchema):
    items: list[NotificationSchema]


class NotificationIdsBody(Schema):
    ids: Annotated[list[UUID], Field(max_length=200)]
