"""Requests that several messaging tests make."""

from email.message import EmailMessage
from urllib.parse import urlencode
from uuid import uuid4

from deskbell.messaging.reply_addresses import build_reply_address
from dev.settings import DEV_SECRET

WEBHOOK_SECRET = DEV_SECRET.get_secret_value()


def post_message(client, body="See you at five.", **fields):
    return client.post("/messages", json={"clientMessageId": uuid4(), "body": body} | fields)


def post_reply(client, guardian, channel="app", body="Her folder is at the desk.", **fields):
    return post_message(client, body, guardianId=guardian.id, channel=channel, **fields)


def list_messages(client, guardian):
    return client.get(f"/threads/{guardian.id}/messages").json["items"]


def list_bodies(client, guardian):
    """Return the thread's bodies, oldest first."""
    return [message["body"] for message in reversed(list_messages(client, guardian))]


def get_last_status(client, guardian):
    return list_messages(client, guardian)[0]["deliveryStatus"]


def build_email(guardian, body="Thank you!", headers=None, **content_options):
    email = EmailMessage()
    default_headers = {
        "From": f"Dana <{guardian.email}>",
        "To": build_reply_address(guardian.id),
        "Message-ID": f"<{uuid4()}@example.com>",
    }
    for name, value in (default_headers | (headers or {})).items():
        email[name] = value
    email.set_content(body, **content_options)
    return email


def post_email(client, email, secret=WEBHOOK_SECRET):
    return client.post(
        "/webhooks/email",
        data=bytes(email),
        content_type="message/rfc822",
        headers={"Authorization": f"Bearer {secret}"},
    )


def send_inbound_sms(client, phone, text="On my way", **parameters):
    defaults = {"secret": WEBHOOK_SECRET, "sender": phone, "text": text, "messageId": uuid4()}
    return client.get(f"/webhooks/sms/inbound?{urlencode(defaults | parameters)}")
