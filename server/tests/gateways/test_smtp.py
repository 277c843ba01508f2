import socket
import ssl
from dataclasses import replace
from email import message_from_bytes, policy

import pytest
import trustme
from aiosmtpd.controller import Controller

from deskbell.gateways.errors import DeliveryError
from deskbell.gateways.smtp import SmtpMailGateway, SmtpSettings
from deskbell.localization import Locale
from deskbell.outbox.branded_email import build_branded_email

EMAIL = build_branded_email("dana@example.com", Locale.ES, "Tu código", ["Sofía llegó."])
REPLY_BY_RECIPIENT = {"unknown@example.com": "550 no such user", "busy@example.com": "451 later"}


class RecordingHandler:
    def __init__(self):
        self.messages = []

    async def handle_RCPT(self, _server, _session, envelope, address, _options):  # noqa: N802
        envelope.rcpt_tos.append(address)
        return REPLY_BY_RECIPIENT.get(address, "250 OK")

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@pytest.fixture(scope="module")
def certificate_authority():
    return trustme.CA()


@pytest.fixture
def smtp_server(certificate_authority):
    tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    certificate_authority.issue_cert("127.0.0.1").configure_cert(tls_context)
    with socket.create_server(("127.0.0.1", 0)) as probe:
        port = probe.getsockname()[1]
    controller = Controller(
        RecordingHandler(),
        "127.0.0.1",
        port,
        ready_timeout=30,
        tls_context=tls_context,
        require_starttls=True,
    )
    controller.start()
    yield controller
    controller.stop()


@pytest.fixture
def send_email(app, smtp_server, certificate_authority):
    with app.app_context(), certificate_authority.cert_pem.tempfile() as ca_file:
        settings = SmtpSettings(
            host="127.0.0.1", port=smtp_server.port, sender="desk@example.com", ca_file=ca_file
        )
        yield lambda email, **overrides: SmtpMailGateway(
            settings.model_copy(update=overrides)
        ).send_email(email)


@pytest.mark.parametrize("subtype", ["plain", "html"])
def test_email_part_arrives_with_its_accents(send_email, smtp_server, subtype):
    send_email(EMAIL)

    [message] = smtp_server.handler.messages
    assert "Sofía llegó." in message.get_body([subtype]).get_content()


def test_line_break_in_subject_adds_no_header(send_email, smtp_server):
    send_email(replace(EMAIL, subject="Maple\r\nBcc: other@example.com"))

    [message] = smtp_server.handler.messages
    assert message["Subject"] == "Maple Bcc: other@example.com"


def test_untrusted_certificate_is_refused(send_email):
    with pytest.raises(DeliveryError, match="SSLCertVerificationError"):
        send_email(EMAIL, ca_file=None)


@pytest.mark.parametrize(
    ("recipient", "is_permanent"), [("unknown@example.com", True), ("busy@example.com", False)]
)
def test_reply_code_decides_whether_a_refusal_is_permanent(send_email, recipient, is_permanent):
    with pytest.raises(DeliveryError) as raised:
        send_email(replace(EMAIL, recipient=recipient))

    assert raised.value.is_permanent is is_permanent


def test_silent_server_is_a_temporary_failure(send_email):
    with (
        socket.create_server(("127.0.0.1", 0)) as silent_server,
        pytest.raises(DeliveryError) as raised,
    ):
        send_email(EMAIL, port=silent_server.getsockname()[1], timeout_seconds=0.05)

    assert not raised.value.is_permanent
