from dataclasses import dataclass
from typing import Protocol


@dataclass(frozen=True)
class OutgoingEmail:
    recipient: str
    subject: str
    body: str
    html_body: str | None = None
    reply_to: str | None = None


class MailGateway(Protocol):
    def send_email(self, email: OutgoingEmail) -> None:
        """Hand email to the mail server within a timeout. Raises DeliveryError."""
