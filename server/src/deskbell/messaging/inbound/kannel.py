"""The parameters of Kannel's callbacks."""

from typing import Annotated
from urllib.parse import parse_qs
from uuid import UUID

from pydantic import Field

from deskbell.api.schemas import Schema
from deskbell.gateways.kannel import UCS2_CODING
from deskbell.models.outbox import DeliveryStatus
from deskbell.phones import parse_phone

# Delivered, failed, rejected by the carrier, and expired. Other reports are intermediate.
DELIVERY_STATUS_BY_REPORT_STATUS = {
    1: DeliveryStatus.SENT,
    2: DeliveryStatus.FAILED,
    16: DeliveryStatus.FAILED,
    34: DeliveryStatus.FAILED,
}


class InboundSmsQuery(Schema):
    """The get-url's query is secret=…&sender=%p&text=%b&coding=%c&messageId=%I."""

    secret: str = ""
    sender: Annotated[str, Field(max_length=50)]
    coding: int = 0
    message_id: Annotated[str, Field(min_length=1, max_length=100)]


class DeliveryReportQuery(Schema):
    secret: str = ""
    message_id: UUID
    status: int


def parse_sender(sender: str) -> str | None:
    """Return sender as E.164. Carriers write the country code after +, after 00, or bare."""
    return parse_phone(f"+{sender.strip().removeprefix('+').removeprefix('00')}", None)


def decode_text(query_string: bytes, coding: int) -> str:
    """Return the text parameter, which holds the SMS's raw bytes and so need not be UTF-8."""
    # Latin-1 maps each byte to one character and back.
    parameters = parse_qs(query_string.decode("latin-1"), encoding="latin-1")
    text_bytes = parameters.get("text", [""])[0].encode("latin-1")
    return text_bytes.decode("utf-16-be" if coding == UCS2_CODING else "utf-8", errors="replace")
