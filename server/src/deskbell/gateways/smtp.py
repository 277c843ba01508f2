"""The MailGateway adapter for SMTP, through Flask-Mail."""

import smtplib
import ssl
from contextlib import closing
from typing import Literal

from flask_mail import BadHeaderError, Connection, Message
from pydantic import SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from deskbell.extensions import mail
from deskbell.gateways.errors import DeliveryError
from deskbell.gateways.mail import OutgoingEmail

MIN_PERMANENT_REPLY_CODE = 500
# Asks auto-responders not to answer (RFC 3834).
EXTRA_HEADERS = {"Auto-Submitted": "auto-generated"}


class SmtpSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="SMTP_", hide_input_in_errors=True)

    host: str
    port: int = 587
    security: Literal["starttls", "tls"] = "starttls"
    ca_file: str | None = None
    username: str | None = None
    password: SecretStr = SecretStr("")
    sender: str
    timeout_seconds: float = 10


class VerifiedConnection(Connection):
    """Adds the timeout and the certificate verification that Flask-Mail omits."""

    def __init__(self, settings: SmtpSettings) -> None:
        super().__init__(mail)
        self.settings = settings

    def configure_host(self) -> smtplib.SMTP:
        settings = self.settings
        tls_context = ssl.create_default_context(cafile=settings.ca_file)
        host: smtplib.SMTP
        if settings.security == "tls":
            host = smtplib.SMTP_SSL(
                settings.host, settings.port, timeout=settings.timeout_seconds, context=tls_context
            )
        else:
            host = smtplib.SMTP(settings.host, settings.port, timeout=settings.timeout_seconds)
            host.starttls(context=tls_context)
        if settings.username:
            host.login(settings.username, settings.password.get_secret_value())
        return host


class SmtpMailGateway:
    def __init__(self, settings: SmtpSettings) -> None:
        self.settings = settings

    def send_email(self, email: OutgoingEmail) -> None:
        message = Message(
            subject=" ".join(email.subject.split()),
            sender=("Deskbell", self.settings.sender),
            recipients=[email.recipient],
            reply_to=email.reply_to,
            body=email.body,
            html=email.html_body,
            extra_headers=EXTRA_HEADERS,
        )
        connection = VerifiedConnection(self.settings)
        try:
            # Closed without QUIT, whose failure would make an accepted email look unsent.
            with closing(connection.configure_host()) as connection.host:
                connection.send(message)
        except (OSError, BadHeaderError, UnicodeError) as error:
            raise DeliveryError(
                f"SMTP delivery failed with {type(error).__name__}",
                is_permanent=is_permanent_failure(error),
            ) from None


def is_permanent_failure(error: Exception) -> bool:
    if isinstance(error, smtplib.SMTPRecipientsRefused):
        return all(code >= MIN_PERMANENT_REPLY_CODE for code, _reply in error.recipients.values())
    if isinstance(error, smtplib.SMTPResponseException):
        return error.smtp_code >= MIN_PERMANENT_REPLY_CODE
    return not isinstance(error, OSError)
