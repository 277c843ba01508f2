"""Loopback servers that record what the real Kannel and SMTP adapters send."""

import ssl
from collections.abc import Iterator
from contextlib import contextmanager
from email import message_from_bytes, policy
from http import HTTPStatus
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from pathlib import Path
from threading import Thread
from typing import NamedTuple
from urllib.parse import parse_qsl, urlsplit

import trustme
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import Envelope

from dev.stack.processes import HOST


class ReceivedSms(NamedTuple):
    recipient: str
    body: str
    outbox_message_id: str | None


class ReceivedEmail(NamedTuple):
    recipient: str
    subject: str
    body: str


def parse_query(url: str) -> dict[str, str]:
    return dict(parse_qsl(urlsplit(url).query))


@contextmanager
def run_sms_receiver(port: int) -> Iterator[list[ReceivedSms]]:
    """Serve Kannel's sendsms interface, and yield the list that it appends to."""
    messages: list[ReceivedSms] = []

    class SendSmsHandler(BaseHTTPRequestHandler):
        def do_GET(self) -> None:
            query = parse_query(self.path)
            outbox_message_id = parse_query(query.get("dlr-url", "")).get("messageId")
            messages.append(ReceivedSms(query["to"], query["text"], outbox_message_id))
            self.send_response_only(HTTPStatus.ACCEPTED)
            self.end_headers()

    with ThreadingHTTPServer((HOST, port), SendSmsHandler) as server:
        Thread(target=server.serve_forever, daemon=True).start()
        try:
            yield messages
        finally:
            server.shutdown()


class RecordingSmtpHandler:
    def __init__(self) -> None:
        self.emails: list[ReceivedEmail] = []

    async def handle_DATA(self, _server: object, _session: object, envelope: Envelope) -> str:  # noqa: N802
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        text_part = message.get_body(["plain"])
        body = text_part.get_content() if text_part else ""
        self.emails.append(ReceivedEmail(envelope.rcpt_tos[0], message["Subject"], body))
        return "250 OK"


@contextmanager
def run_smtp_receiver(port: int, ca_path: Path) -> Iterator[list[ReceivedEmail]]:
    """Serve SMTP with STARTTLS, and write the certificate of its authority to ca_path."""
    certificate_authority = trustme.CA()
    certificate_authority.cert_pem.write_to_path(ca_path)
    tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    certificate_authority.issue_cert(HOST).configure_cert(tls_context)
    handler = RecordingSmtpHandler()
    controller = Controller(
        handler, HOST, port, ready_timeout=30, tls_context=tls_context, require_starttls=True
    )
    controller.start()
    try:
        yield handler.emails
    finally:
        controller.stop()
