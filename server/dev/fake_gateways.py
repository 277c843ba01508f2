"""SMS and mail gateways that keep messages in memory."""

import logging
from dataclasses import dataclass, field
from datetime import datetime
from pathlib import Path
from uuid import UUID, uuid4

from deskbell.clock import get_current_time
from deskbell.gateways.errors import DeliveryError
from deskbell.gateways.file_storage import DirectoryFileStorage
from deskbell.gateways.mail import OutgoingEmail
from deskbell.gateways.registry import Gateways
from deskbell.gateways.sms import OutgoingSms
from deskbell.models.outbox import OutboxChannel
from deskbell.notifications.socket_push import SocketPushGateway

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class SentMessage:
    channel: OutboxChannel
    recipient: str
    body: str
    subject: str | None = None
    html_body: str | None = None
    reply_to: str | None = None
    id: UUID = field(default_factory=uuid4)
    sent_at: datetime = field(default_factory=get_current_time)


class FakeMessageGateway:
    """Implements SmsGateway and MailGateway."""

    def __init__(self) -> None:
        self.sent_messages: list[SentMessage] = []
        self.error_by_recipient: dict[str, DeliveryError] = {}

    def send_sms(self, sms: OutgoingSms) -> None:
        self.record_message(SentMessage(OutboxChannel.SMS, sms.recipient, sms.body))

    def send_email(self, email: OutgoingEmail) -> None:
        self.record_message(
            SentMessage(
                OutboxChannel.EMAIL,
                email.recipient,
                email.body,
                email.subject,
                email.html_body,
                email.reply_to,
            )
        )

    def record_message(self, message: SentMessage) -> None:
        if message.recipient in self.error_by_recipient:
            raise self.error_by_recipient[message.recipient]
        self.sent_messages.append(message)
        logger.info("%s to %s: %s", message.channel, message.recipient, message.body)

    def list_messages(self, recipient: str | None = None) -> list[SentMessage]:
        """Return the messages to recipient, or to anyone, newest first."""
        return [
            message
            for message in reversed(self.sent_messages)
            if recipient in (None, message.recipient)
        ]


def create_fake_gateways(message_gateway: FakeMessageGateway, upload_directory: Path) -> Gateways:
    return Gateways(
        sms=message_gateway,
        mail=message_gateway,
        push=SocketPushGateway(),
        file_storage=DirectoryFileStorage(upload_directory),
    )
