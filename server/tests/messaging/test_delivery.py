from functools import partial

import pytest
from sqlalchemy import select

from deskbell.extensions import db
from deskbell.gateways.errors import DeliveryError
from deskbell.models.memberships import InviteStatus
from deskbell.models.messaging import MessageChannel
from deskbell.models.outbox import OutboxMessage
from deskbell.outbox.delivery import RETRY_DELAYS
from deskbell.outbox.tasks import enqueue_due_outbox_messages
from tests.messaging.factories import create_message
from tests.messaging.requests import WEBHOOK_SECRET, get_last_status, post_reply
from tests.support import factories
from tests.support.clients import run_concurrently

OUTAGE = DeliveryError("gateway is down", is_permanent=False)


def run_scheduled_retries(clock):
    for retry_delay in RETRY_DELAYS:
        clock.shift(retry_delay)
        enqueue_due_outbox_messages.delay()


@pytest.fixture
def failed_email_id(guardian, desk_client, message_gateway, clock):
    """The id of a message that failed during an outage, which is now over."""
    message_gateway.error_by_recipient[guardian.email] = OUTAGE
    message_id = post_reply(desk_client, guardian, "email").json["id"]
    run_scheduled_retries(clock)
    message_gateway.error_by_recipient.clear()
    return message_id


def test_reply_channel_defaults_to_the_guardians_last_one(guardian, desk_client):
    create_message(guardian, channel=MessageChannel.EMAIL)
    post_reply(desk_client, guardian, "sms")

    assert desk_client.get(f"/threads/{guardian.id}").json["defaultChannel"] == "email"


def test_reply_channel_never_defaults_to_an_unavailable_one(center, desk_client):
    guardian = factories.create_guardian(center, sms_opt_in=False)
    create_message(guardian, channel=MessageChannel.SMS)

    assert desk_client.get(f"/threads/{guardian.id}").json["defaultChannel"] == "app"


def test_thread_states_why_each_channel_is_unavailable(center, desk_client):
    guardian = factories.create_guardian(center, invite_status=InviteStatus.REVOKED)

    channels = desk_client.get(f"/threads/{guardian.id}").json["channels"]

    reasons = [channel["unavailableReason"] for channel in channels]
    assert reasons == ["not_invited", "no_email", "no_sms_opt_in"]


@pytest.mark.parametrize(
    ("sms_enabled", "sms_opt_in", "expected_reason"),
    [(False, True, "sms_disabled"), (True, False, "no_sms_opt_in")],
)
def test_sms_needs_the_centers_switch_and_the_opt_in(
    center, guardian, desk_client, message_gateway, sms_enabled, sms_opt_in, expected_reason
):
    center.sms_enabled = sms_enabled
    guardian.sms_opt_in = sms_opt_in
    factories.save_row(guardian)

    response = post_reply(desk_client, guardian, "sms")

    assert (response.status_code, response.json["details"]["reason"]) == (409, expected_reason)
    assert message_gateway.list_messages() == []


def test_opt_out_stops_a_queued_sms(guardian, desk_client, message_gateway, clock):
    message_gateway.error_by_recipient[guardian.phone] = OUTAGE
    post_reply(desk_client, guardian, "sms")
    message_gateway.error_by_recipient.clear()
    guardian.sms_opt_in = False
    factories.save_row(guardian)

    run_scheduled_retries(clock)

    assert get_last_status(desk_client, guardian) == "failed"
    assert message_gateway.list_messages() == []


def test_message_is_queued_during_an_outage(guardian, desk_client, message_gateway):
    message_gateway.error_by_recipient[guardian.email] = OUTAGE

    post_reply(desk_client, guardian, "email")

    assert get_last_status(desk_client, guardian) == "queued"


def test_lasting_outage_ends_in_failed(guardian, desk_client, failed_email_id):
    assert get_last_status(desk_client, guardian) == "failed"


def test_concurrent_retries_send_once(guardian, desk_client, message_gateway, failed_email_id):
    run_concurrently([partial(desk_client.post, f"/messages/{failed_email_id}/retry")] * 4)

    assert len(message_gateway.list_messages(guardian.email)) == 1
    assert get_last_status(desk_client, guardian) == "sent"


def test_retry_uses_the_corrected_address(guardian, desk_client, message_gateway, failed_email_id):
    guardian.email = "dana.okafor@example.com"
    factories.save_row(guardian)

    desk_client.post(f"/messages/{failed_email_id}/retry")

    assert len(message_gateway.list_messages("dana.okafor@example.com")) == 1


def test_email_shows_markup_as_text(guardian, desk_client, message_gateway):
    post_reply(desk_client, guardian, "email", "<b>{x}</b>")

    assert "&lt;b&gt;{x}&lt;/b&gt;" in message_gateway.list_messages()[0].html_body


@pytest.mark.parametrize(
    ("report_status", "expected_status"), [(1, "sent"), (8, "sent"), (2, "failed"), (16, "failed")]
)
def test_delivery_report_sets_the_status(
    client, guardian, desk_client, report_status, expected_status
):
    post_reply(desk_client, guardian, "sms")
    outbox_message_id = db.session.scalar(select(OutboxMessage.id))
    query = {"secret": WEBHOOK_SECRET, "messageId": outbox_message_id, "status": report_status}

    client.get("/webhooks/sms/delivery-report", query_string=query)

    assert get_last_status(desk_client, guardian) == expected_status
