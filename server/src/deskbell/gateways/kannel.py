"""The SmsGateway adapter for Kannel's sendsms HTTP interface."""

from urllib.parse import urlencode
from uuid import UUID

import httpx
from pydantic import SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from deskbell.gateways.errors import DeliveryError
from deskbell.gateways.sms import OutgoingSms
from deskbell.settings import Settings

GSM_ALPHABET = frozenset(
    "@£$¥èéùìòÇ\nØø\rÅåΔ_ΦΓΛΩΠΨΣΘΞÆæßÉ !\"#¤%&'()*+,-./0123456789:;<=>?"
    "¡ABCDEFGHIJKLMNOPQRSTUVWXYZÄÖÑÜ§¿abcdefghijklmnopqrstuvwxyzäöñüà"
)
# One typographic character would switch the whole text to UCS-2, at over twice the segments.
PLAIN_PUNCTUATION = str.maketrans("‘’“”–—·\u00a0\u202f", "''\"\"---  ")
GSM_CODING = 0
UCS2_CODING = 2
# Delivered (1), failed (2) and rejected (16).
DELIVERY_REPORT_MASK = 1 | 2 | 16


class KannelSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="KANNEL_", hide_input_in_errors=True)

    url: str
    username: str
    password: SecretStr
    sender: str
    timeout_seconds: float = 5


class KannelSmsGateway:
    def __init__(self, kannel_settings: KannelSettings, settings: Settings) -> None:
        self.kannel_settings = kannel_settings
        self.settings = settings
        # Ignores HTTP_PROXY, because a proxy would log the password and the text in each URL.
        self.client = httpx.Client(
            base_url=kannel_settings.url, timeout=kannel_settings.timeout_seconds, trust_env=False
        )

    def send_sms(self, sms: OutgoingSms) -> None:
        try:
            response = self.client.get("/cgi-bin/sendsms", params=self.build_parameters(sms))
        except httpx.HTTPError as error:
            # The original error refers to the URL, which holds the password and the text.
            raise DeliveryError(
                f"Kannel request failed with {type(error).__name__}", is_permanent=False
            ) from None
        if response.status_code != httpx.codes.ACCEPTED:
            raise DeliveryError(
                f"Kannel answered {response.status_code}", is_permanent=response.is_client_error
            )

    def build_parameters(self, sms: OutgoingSms) -> dict[str, str | int]:
        text = sms.body.translate(PLAIN_PUNCTUATION)
        parameters: dict[str, str | int] = {
            "username": self.kannel_settings.username,
            "password": self.kannel_settings.password.get_secret_value(),
            "from": self.kannel_settings.sender,
            "to": sms.recipient,
            "text": text,
            "charset": "UTF-8",
            "coding": GSM_CODING if GSM_ALPHABET.issuperset(text) else UCS2_CODING,
        }
        if sms.outbox_message_id:
            parameters["dlr-mask"] = DELIVERY_REPORT_MASK
            parameters["dlr-url"] = self.build_delivery_report_url(sms.outbox_message_id)
        return parameters

    def build_delivery_report_url(self, outbox_message_id: UUID) -> str:
        secret = self.settings.sms_callback_secret.get_secret_value()
        query = urlencode({"secret": secret, "messageId": outbox_message_id})
        # Kannel replaces %d with the report's status.
        return f"{self.settings.public_url}/webhooks/sms/delivery-report?{query}&status=%d"
