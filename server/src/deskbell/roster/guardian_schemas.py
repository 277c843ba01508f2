from datetime import datetime
from uuid import UUID

from deskbell.api.fields import Email, Name, PhoneInput
from deskbell.api.schemas import ResponseSchema, Schema
from deskbell.idempotency.schemas import IdempotentBody
from deskbell.localization import Locale
from deskbell.models.memberships import InviteStatus
from deskbell.models.outbox import DeliveryStatus, OutboxChannel


class StudentGuardianPath(Schema):
    id: UUID
    guardian_id: UUID


class GuardianBody(Schema):
    name: Name
    phone: PhoneInput
    email: Email | None = None
    invite_locale: Locale | None = None


class AddGuardianBody(GuardianBody, IdempotentBody):
    pass


class InviteDeliverySchema(ResponseSchema):
    channel: OutboxChannel
    status: DeliveryStatus


class GuardianSchema(ResponseSchema):
    id: UUID
    name: str
    phone: str
    email: str | None
    invite_locale: Locale | None
    invite_status: InviteStatus | None
    invited_at: datetime | None
    # Empty when no channel was available for the latest invite.
    invite_deliveries: list[InviteDeliverySchema]


class InviteTextSchema(ResponseSchema):
    text: str


class BulkInvitePreviewSchema(ResponseSchema):
    guardian_count: int
    # Of guardian_count, those who can get neither an email nor an SMS.
    unreachable_count: int
    # Guardians who are left out, because one of their students has a pickup restriction.
    restricted_count: int


class BulkInviteResultSchema(ResponseSchema):
    guardian_ids: list[UUID]
