import socket
from threading import Thread
from uuid import uuid4

import pytest
from werkzeug import Request, Response
from werkzeug.serving import make_server

from deskbell.gateways.errors import DeliveryError
from deskbell.gateways.kannel import KannelSettings, KannelSmsGateway
from deskbell.gateways.sms import OutgoingSms
from dev.settings import DevSettings

PHONE = "+14155550132"


class FakeKannel:
    def __init__(self):
        self.status = 202
        self.parameters = None
        self.server = make_server("127.0.0.1", 0, self.handle_request)

    @Request.application
    def handle_request(self, request):
        self.parameters = request.args
        return Response(status=self.status)


@pytest.fixture
def kannel():
    fake_kannel = FakeKannel()
    Thread(target=fake_kannel.server.serve_forever, args=[0.01]).start()
    yield fake_kannel
    fake_kannel.server.shutdown()


def send_sms(port, sms, **overrides):
    settings = KannelSettings(
        url=f"http://127.0.0.1:{port}",
        username="deskbell",
        password="secret",
        sender="100",
        **overrides,
    )
    KannelSmsGateway(settings, DevSettings()).send_sms(sms)


def test_recipient_keeps_its_plus_sign(kannel):
    send_sms(kannel.server.port, OutgoingSms(PHONE, "Hello"))

    assert kannel.parameters["to"] == PHONE


@pytest.mark.parametrize(
    ("body", "expected_text", "expected_coding"),
    [
        ("Tom & Jo: 100%&to=1", "Tom & Jo: 100%&to=1", "0"),
        ("Maya’s ready", "Maya's ready", "0"),
        ("Sofía llegó", "Sofía llegó", "2"),
    ],
)
def test_text_is_sent_in_the_shortest_coding(kannel, body, expected_text, expected_coding):
    send_sms(kannel.server.port, OutgoingSms(PHONE, body))

    assert (kannel.parameters["text"], kannel.parameters["coding"]) == (
        expected_text,
        expected_coding,
    )


def test_outbox_message_requests_a_delivery_report(kannel):
    message_id = uuid4()

    send_sms(kannel.server.port, OutgoingSms(PHONE, "Hello", message_id))

    assert kannel.parameters["dlr-url"].endswith(f"messageId={message_id}&status=%d")


@pytest.mark.parametrize(("status", "is_permanent"), [(400, True), (403, True), (503, False)])
def test_status_decides_whether_a_refusal_is_permanent(kannel, status, is_permanent):
    kannel.status = status

    with pytest.raises(DeliveryError) as raised:
        send_sms(kannel.server.port, OutgoingSms(PHONE, "Hello"))

    assert raised.value.is_permanent is is_permanent


def test_proxy_in_the_environment_is_ignored(kannel, monkeypatch):
    with socket.create_server(("127.0.0.1", 0)) as silent_proxy:
        monkeypatch.setenv("http_proxy", f"http://127.0.0.1:{silent_proxy.getsockname()[1]}")
        monkeypatch.setenv("no_proxy", "")

        send_sms(kannel.server.port, OutgoingSms(PHONE, "Hello"))

    assert kannel.parameters["text"] == "Hello"


def test_silent_gateway_times_out():
    with (
        socket.create_server(("127.0.0.1", 0)) as silent_server,
        pytest.raises(DeliveryError, match="Timeout"),
    ):
        send_sms(silent_server.getsockname()[1], OutgoingSms(PHONE, "Hello"), timeout_seconds=0.05)
