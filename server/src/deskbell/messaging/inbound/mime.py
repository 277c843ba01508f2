"""Reads a raw MIME message."""

import hashlib
from email import message_from_bytes, policy
from email.headerregistry import HeaderRegistry
from email.message import EmailMessage, MIMEPart
from email.utils import getaddresses

from charset_normalizer import from_bytes

from deskbell.messaging.inbound.quoted_text import convert_html_to_text

AUTO_REPLY_HEADERS = ("X-Autoreply", "X-Autorespond")
AUTOMATIC_PRECEDENCES = frozenset({"auto_reply", "bulk", "junk", "list"})
MAX_ATTACHMENT_NAME_LENGTH = 100
# Reads every header as plain text, because the structured parsers raise on some malformed ones.
LENIENT_POLICY = policy.default.clone(header_factory=HeaderRegistry(use_default_map=False))


def parse_email(raw_email: bytes) -> EmailMessage:
    return message_from_bytes(raw_email, policy=LENIENT_POLICY)


def list_header_values(email: EmailMessage, *names: str) -> list[str]:
    """Return undecoded values, so that an encoded display name cannot pass for an address."""
    lowercase_names = {name.lower() for name in names}
    return [
        " ".join(value.split())
        for name, value in email.raw_items()
        if name.lower() in lowercase_names
    ]


def get_header_value(email: EmailMessage, name: str) -> str:
    return next(iter(list_header_values(email, name)), "")


def list_addresses(email: EmailMessage, *header_names: str) -> list[str]:
    return [
        address.lower()
        for value in list_header_values(email, *header_names)
        for _display_name, address in getaddresses([value])
    ]


def get_message_id(email: EmailMessage, raw_email: bytes) -> str:
    return get_header_value(email, "Message-ID") or hashlib.sha256(raw_email).hexdigest()


def is_automatic_email(email: EmailMessage) -> bool:
    """Whether email is an out-of-office reply, a bounce or a read receipt."""
    return (
        get_header_value(email, "Auto-Submitted").lower() not in ("", "no")
        or get_header_value(email, "Precedence").lower() in AUTOMATIC_PRECEDENCES
        or get_header_value(email, "Return-Path") == "<>"
        or any(name in email for name in AUTO_REPLY_HEADERS)
        or email.get_content_type() == "multipart/report"
    )


def extract_text(email: EmailMessage) -> str:
    # Apple Mail splits its text around an inline photo, so a body can have several parts.
    plain_text = join_body_parts(email, "text/plain")
    return plain_text.strip() or convert_html_to_text(join_body_parts(email, "text/html"))


def list_attachment_names(email: EmailMessage) -> list[str]:
    return [
        (part.get_filename() or "")[:MAX_ATTACHMENT_NAME_LENGTH]
        for part in list_leaf_parts(email)
        if not is_body_part(part)
    ]


def list_leaf_parts(part: MIMEPart) -> list[MIMEPart]:
    """Unlike walk, this treats an attached email as one part."""
    if part.get_content_maintype() != "multipart" or not part.is_multipart():
        return [part]
    return [leaf for child in part.iter_parts() for leaf in list_leaf_parts(child)]


def is_body_part(part: MIMEPart) -> bool:
    is_file = part.get_content_disposition() == "attachment" or part.get_filename() is not None
    return part.get_content_type() in ("text/plain", "text/html") and not is_file


def join_body_parts(email: EmailMessage, content_type: str) -> str:
    return "\n".join(
        decode_part(part)
        for part in list_leaf_parts(email)
        if is_body_part(part) and part.get_content_type() == content_type
    )


def decode_part(part: MIMEPart) -> str:
    payload = part.get_payload(decode=True)
    if not isinstance(payload, bytes):
        return ""
    charset = part.get_content_charset("utf-8")
    try:
        # Mail programs label Windows-1252 text, with its curly quotes, as ISO-8859-1.
        return payload.decode("cp1252" if charset == "iso-8859-1" else charset)
    except (LookupError, ValueError):
        detected = from_bytes(payload, cp_isolation=["utf_8", "cp1252"]).best()
        return str(detected) if detected else payload.decode(errors="replace")
