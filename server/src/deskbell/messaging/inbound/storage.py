"""Stores an inbound email or SMS in its guardian's thread."""

import hashlib
import textwrap
from collections.abc import Sequence

from deskbell.messaging.events import notify_inbox_staff
from deskbell.messaging.service import append_message, find_message, lock_thread
from deskbell.models.memberships import Guardian
from deskbell.models.messaging import MAX_MESSAGE_LENGTH, Message, MessageChannel, SenderType

MAX_INBOUND_LENGTH = 10 * MAX_MESSAGE_LENGTH


def store_inbound_message(
    guardian: Guardian,
    channel: MessageChannel,
    external_id: str,
    text: str,
    attachment_names: Sequence[str] = (),
) -> bool:
    """Store text, as several messages if it is long. Return False for a known external_id."""
    digest = hashlib.sha256(sanitize_text(external_id).encode()).hexdigest()
    key_prefix = f"{channel}:{digest}"
    lock_thread(guardian)
    if find_message(guardian, SenderType.GUARDIAN, f"{key_prefix}:0"):
        return False
    text = sanitize_text(text)
    messages = [
        Message(
            client_message_id=f"{key_prefix}:{index}",
            sender_type=SenderType.GUARDIAN,
            channel=channel,
            body=body,
        )
        for index, body in enumerate(split_text(text[:MAX_INBOUND_LENGTH]))
    ]
    messages[-1].is_truncated = len(text) > MAX_INBOUND_LENGTH
    messages[-1].dropped_attachment_names = [sanitize_text(name) for name in attachment_names]
    for message in messages:
        append_message(guardian, message)
    notify_inbox_staff(guardian, messages[0].body)
    return True


def sanitize_text(text: str) -> str:
    """Remove what PostgreSQL cannot store: NUL and unpaired surrogates."""
    return text.replace("\x00", "").encode(errors="replace").decode().strip()


def split_text(text: str) -> list[str]:
    """Split text between words into at least one body of at most MAX_MESSAGE_LENGTH."""
    bodies = textwrap.wrap(
        text,
        MAX_MESSAGE_LENGTH,
        expand_tabs=False,
        replace_whitespace=False,
        break_on_hyphens=False,
    )
    return bodies or [""]
