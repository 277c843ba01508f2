"""Routes that inspect and control the fake gateways."""

from datetime import datetime
from typing import Literal
from uuid import UUID

from deskbell.api.access import PUBLIC
from deskbell.api.router import Router
from deskbell.api.schemas import ResponseSchema, Schema
from deskbell.gateways.errors import DeliveryError
from deskbell.models.outbox import OutboxChannel
from dev.app import get_fake_message_gateway

router = Router("devGateways", is_documented=False)


class SentMessageQuery(Schema):
    recipient: str | None = None


class SentMessageSchema(ResponseSchema):
    id: UUID
    channel: OutboxChannel
    recipient: str
    subject: str | None
    body: str
    reply_to: str | None
    sent_at: datetime


class SentMessageListSchema(ResponseSchema):
    items: list[SentMessageSchema]


class DeliveryFailureBody(Schema):
    recipient: str
    failure: Literal["permanent", "temporary"] | None


@router.get("/dev/sent-messages", access=PUBLIC)
def list_sent_messages(query: SentMessageQuery) -> SentMessageListSchema:
    messages = get_fake_message_gateway().list_messages(query.recipient)
    return SentMessageListSchema.model_validate({"items": messages})


@router.put("/dev/delivery-failure", access=PUBLIC)
def set_delivery_failure(body: DeliveryFailureBody) -> None:
    """Make every send to recipient fail, or succeed again when failure is null."""
    error_by_recipient = get_fake_message_gateway().error_by_recipient
    if body.failure is None:
        error_by_recipient.pop(body.recipient, None)
        return
    error_by_recipient[body.recipient] = DeliveryError(
        "simulated delivery failure", is_permanent=body.failure == "permanent"
    )
