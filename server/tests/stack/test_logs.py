import json
import re
import socket
from urllib.parse import urlsplit

import pytest

from dev.stack.processes import wait_until
from tests.stack.clients import (
    build_headers,
    http_client,
    send_event,
    send_sms_message,
    wait_for_sms,
)
from tests.support.factories import VALID_PIN

PRIVATE_TEXT = "marmalade"


def read_logs(stack):
    return "".join(process.log_path.read_text() for process in stack.application_processes)


def find_logged_values(stack, values):
    # Six digits can also be part of an id, or the microseconds of a timestamp.
    logs = read_logs(stack)
    return [value for value in values if re.search(rf"\b{re.escape(value)}\b", logs)]


def wait_for_delivery_entry(stack, response):
    def find_lines():
        lines = stack.worker.log_path.read_text().splitlines()
        return [line for line in lines if response.headers["X-Request-ID"] in line]

    return json.loads(wait_until(find_lines, "the worker logs the request id")[0])


def test_sign_in_logs_no_phone_code_pin_or_token(stack, family):
    url, phone = stack.instances[0].url, family.guardian.phone

    http_client.post(f"{url}/auth/code", json={"phone": phone})
    code = re.search(r"\d{6}", wait_for_sms(stack, phone).body).group()
    verification = http_client.post(f"{url}/auth/verify", json={"phone": phone, "code": code})
    token = verification.json()["token"]
    http_client.post(
        f"{url}/auth/pin/unlock", headers=build_headers(token), json={"pin": VALID_PIN}
    ).raise_for_status()

    assert find_logged_values(stack, [phone.removeprefix("+"), code, VALID_PIN, token]) == []


def test_note_is_not_logged(stack, family, open_app):
    app = open_app(stack.instances[1], family.guardian)

    send_event(stack.instances[0], family, "check_out", note=PRIVATE_TEXT)
    app.wait_for_status(family.student, "ready")

    assert PRIVATE_TEXT not in read_logs(stack)


def test_outgoing_sms_logs_neither_its_text_nor_the_kannel_password(stack, family):
    send_sms_message(stack.instances[0], family, PRIVATE_TEXT)
    wait_for_sms(stack, family.guardian.phone)

    assert PRIVATE_TEXT not in read_logs(stack)
    assert stack.environment["KANNEL_PASSWORD"] not in read_logs(stack)


def test_incoming_sms_logs_neither_its_text_nor_the_callback_secret(stack, family):
    secret = stack.environment["SMS_CALLBACK_SECRET"]
    query = {
        "secret": secret,
        "sender": family.guardian.phone,
        "text": PRIVATE_TEXT,
        "messageId": 1,
    }

    http_client.get(
        f"{stack.instances[0].url}/webhooks/sms/inbound", params=query
    ).raise_for_status()

    assert find_logged_values(stack, [secret, PRIVATE_TEXT]) == []


def test_malformed_request_line_is_not_logged(stack):
    address = urlsplit(stack.instances[0].url)

    with socket.create_connection((address.hostname, address.port)) as connection:
        connection.sendall(f"GET /webhooks/sms/inbound?text={PRIVATE_TEXT}\r\n\r\n".encode())
        connection.recv(1)

    assert "Invalid request" in read_logs(stack)
    assert PRIVATE_TEXT not in read_logs(stack)


@pytest.mark.parametrize("name", ["DATABASE_URL", "REDIS_URL"])
def test_connection_password_is_not_logged(stack, name):
    assert urlsplit(stack.environment[name]).password not in read_logs(stack)


def test_every_line_is_a_json_entry(stack):
    for line in read_logs(stack).splitlines():
        assert {"timestamp", "level", "logger", "event"} <= json.loads(line).keys()


def test_task_logs_the_id_of_the_request_that_enqueued_it(stack, family):
    # Beat's sweep could otherwise deliver the message first, under an id of its own.
    with stack.beat.simulate_hang():
        response = send_sms_message(stack.instances[0], family, "We close at six.")

        assert wait_for_delivery_entry(stack, response)["event"] == "delivery_accepted"
