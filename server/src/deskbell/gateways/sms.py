from dataclasses import dataclass
from typing import Protocol
from uuid import UUID


@dataclass(frozen=True)
class OutgoingSms:
    recipient: str
    body: str
    # Set to receive a delivery report for that outbox row.
    outbox_message_id: UUID | None = None


class SmsGateway(Protocol):
    def send_sms(self, sms: OutgoingSms) -> None:
        """Hand sms to the gateway within a timeout. Raises DeliveryError."""
