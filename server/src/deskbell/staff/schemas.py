from datetime import datetime
from enum import StrEnum
from uuid import UUID

from deskbell.api.fields import Email, Name
from deskbell.api.schemas import ResponseSchema, Schema
from deskbell.idempotency.schemas import IdempotentBody
from deskbell.models.outbox import DeliveryStatus


class StaffRole(StrEnum):
    ADMIN = "admin"
    DESK = "desk"
    TUTOR = "tutor"


class CreateStaffMemberBody(IdempotentBody):
    name: Name
    email: Email
    role: StaffRole


class UpdateStaffMemberBody(Schema):
    name: Name | None = None
    role: StaffRole | None = None


class StaffInviteSchema(ResponseSchema):
    sent_at: datetime
    delivery_status: DeliveryStatus | None


class StaffMemberSchema(ResponseSchema):
    """email and latestInvite are null unless the caller is an admin."""

    id: UUID
    name: str
    role: StaffRole
    active: bool
    has_accepted_invite: bool
    email: str | None
    latest_invite: StaffInviteSchema | None


class StaffMemberListSchema(ResponseSchema):
    items: list[StaffMemberSchema]
