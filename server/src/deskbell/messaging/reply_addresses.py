"""The signed per-thread address that a guardian's email reply goes to."""

import hmac
import re
from uuid import UUID

from deskbell.settings import get_settings

# Keeps the local part within the 64 characters that SMTP allows.
SIGNATURE_LENGTH = 24
THREAD_ID_PATTERN = re.compile(r"reply\+([0-9a-f]{32})\.")


def build_reply_address(thread_id: UUID) -> str:
    settings = get_settings()
    signature = hmac.digest(
        settings.secret_key.get_secret_value().encode(),
        f"reply-address:{thread_id}".encode(),
        "sha256",
    ).hex()[:SIGNATURE_LENGTH]
    return f"reply+{thread_id.hex}.{signature}@{settings.inbound_mail_domain.lower()}"


def parse_reply_address(address: str) -> UUID | None:
    """Return the thread id in address, or None unless its signature and domain are valid."""
    match = THREAD_ID_PATTERN.match(address.lower())
    if match is None or not address.isascii():
        return None
    thread_id = UUID(match[1])
    is_valid = hmac.compare_digest(address.lower(), build_reply_address(thread_id))
    return thread_id if is_valid else None
