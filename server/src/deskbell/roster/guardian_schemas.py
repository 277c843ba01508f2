from datetime import datetime
from uuid import UUID

from deskbell.api.fields import Email, Name, PhoneInput
from deskbell.api.schemas import ResponseSchema, Schema
from deskbell.models.memberships import InviteStatus
from deskbell.models.outbox import DeliveryStatus, OutboxChannel


class GuardianBody(Schema):
    name: Name
    phone: PhoneInput
    email: Email | None = None


class InviteDeliverySchema(ResponseSchema):
    channel: OutboxChannel
    status: DeliveryStatus


class GuardianSchema(ResponseSchema):
    id: UUID
    name: str
    phone: str
    email: str | None
    invite_status: InviteStatus | None
    invited_at: datetime | None
    # Empty when no channel was available for the latest invite.
    invite_deliveries: list[InviteDeliverySchema]
