"""The HTTP calls of sign-in. An identifier is an E.164 phone or an email address."""

import re

from flask import current_app

from tests.support.clients import create_token_client
from tests.support.factories import VALID_PIN

INVALID_PIN = "905172"
NEW_PIN = "730518"


def post_identifier(client, step_name, identifier, headers=None, **fields):
    if "@" in identifier:
        path, body = f"/auth/staff/{step_name}", {"email": identifier}
    else:
        path, body = f"/auth/{step_name}", {"phone": identifier}
    return client.post(path, json=body | fields, headers=headers)


def request_code(client, identifier, **options):
    return post_identifier(client, "code", identifier, **options)


def submit_code(client, identifier, code, **options):
    return post_identifier(client, "verify", identifier, code=code, **options)


def receive_code(client, identifier):
    """Request a code and return it, as read from the fake gateway."""
    assert request_code(client, identifier).status_code == 202
    message = current_app.extensions["gateways"].sms.list_messages(identifier)[0]
    return re.search(r"\d{6}", message.body).group()


def build_wrong_code(code):
    return "000001" if code == "000000" else "000000"


def submit_wrong_codes(client, identifier, code, attempt_count):
    for _ in range(attempt_count):
        submit_code(client, identifier, build_wrong_code(code))


def verify_identifier(client, identifier, **options):
    return submit_code(client, identifier, receive_code(client, identifier), **options)


def create_verified_client(client, identifier):
    """Return a client whose token has passed the code but not the PIN."""
    return create_token_client(verify_identifier(client, identifier).json["token"])


def create_signed_in_client(client, identifier):
    verification = verify_identifier(client, identifier).json
    signed_in_client = create_token_client(verification["token"])
    submit = set_pin if verification["nextStep"] == "set_pin" else submit_pin
    assert submit(signed_in_client, VALID_PIN).status_code == 200
    return signed_in_client


def set_pin(client, pin, **fields):
    return client.post("/auth/pin", json={"pin": pin} | fields)


def submit_pin(client, pin):
    return client.post("/auth/pin/unlock", json={"pin": pin})


def submit_invalid_pins(client, attempt_count):
    for _ in range(attempt_count):
        submit_pin(client, INVALID_PIN)
