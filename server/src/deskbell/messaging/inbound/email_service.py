"""Accepts a guardian's email reply into their thread."""

from email.message import EmailMessage

from deskbell.errors import UnprocessableError
from deskbell.extensions import db
from deskbell.messaging.inbound import mime
from deskbell.messaging.inbound.quoted_text import remove_quoted_text
from deskbell.messaging.inbound.storage import store_inbound_message
from deskbell.messaging.reply_addresses import parse_reply_address
from deskbell.models.memberships import Guardian
from deskbell.models.messaging import MessageChannel

RECIPIENT_HEADERS = ("To", "Cc", "Delivered-To", "X-Original-To")


def receive_email(raw_email: bytes) -> None:
    """Raises UnprocessableError for an email that the mail server should bounce."""
    email = mime.parse_email(raw_email)
    if mime.is_automatic_email(email):
        return
    guardian = get_addressed_guardian(email)
    if not guardian.email or mime.list_addresses(email, "From") != [guardian.email.lower()]:
        raise UnprocessableError("sender_mismatch", "From is not the guardian's email address")
    store_inbound_message(
        guardian,
        MessageChannel.EMAIL,
        mime.get_message_id(email, raw_email),
        remove_quoted_text(mime.extract_text(email), guardian.center.name),
        mime.list_attachment_names(email),
    )


def get_addressed_guardian(email: EmailMessage) -> Guardian:
    for address in mime.list_addresses(email, *RECIPIENT_HEADERS):
        thread_id = parse_reply_address(address)
        if thread_id and (guardian := db.session.get(Guardian, thread_id)):
            return guardian
    raise UnprocessableError("unknown_reply_address", "no recipient is a valid reply address")
