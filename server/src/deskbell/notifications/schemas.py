from datetime import datetime
from uuid import UUID

from deskbell.api.schemas import ResponseSchema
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
