from datetime import timedelta

import pytest
from sqlalchemy import select

from deskbell.extensions import db
from deskbell.models.messaging import MessageChannel, SenderType
from deskbell.models.outbox import DeliveryStatus, OutboxChannel, OutboxMessage
from deskbell.models.roster import InviteDelivery
from deskbell.outbox.retention_tasks import RETENTION_PERIOD, purge_old_outbox_messages
from tests.messaging.factories import create_message
from tests.support.factories import save_row


@pytest.fixture
def outbox_message(guardian):
    return save_row(
        OutboxMessage(
            center_id=guardian.center_id,
            channel=OutboxChannel.SMS,
            recipient=guardian.phone,
            body="Hello",
            status=DeliveryStatus.FAILED,
        )
    )


def run_purge_after(clock, delay):
    clock.shift(delay)
    purge_old_outbox_messages.delay()


def list_bodies():
    return list(db.session.scalars(select(OutboxMessage.body)))


def test_old_row_is_deleted(outbox_message, clock):
    run_purge_after(clock, RETENTION_PERIOD)

    assert list_bodies() == []


def test_recent_row_is_kept(outbox_message, clock):
    run_purge_after(clock, RETENTION_PERIOD - timedelta(seconds=1))

    assert list_bodies() == ["Hello"]


def test_queued_row_is_kept(outbox_message, clock):
    outbox_message.status = DeliveryStatus.QUEUED
    save_row(outbox_message)

    run_purge_after(clock, RETENTION_PERIOD)

    assert list_bodies() == ["Hello"]


def test_referenced_row_loses_its_text(outbox_message, guardian, clock):
    save_row(InviteDelivery(guardian_id=guardian.id, outbox_message=outbox_message))

    run_purge_after(clock, RETENTION_PERIOD)

    assert list_bodies() == [""]


def test_invite_history_is_unchanged(outbox_message, admin_client, guardian, student, clock):
    save_row(InviteDelivery(guardian_id=guardian.id, outbox_message=outbox_message))
    expected_students = admin_client.get("/students").json

    run_purge_after(clock, RETENTION_PERIOD)

    assert admin_client.get("/students").json == expected_students


def test_failed_message_keeps_its_text_and_status(outbox_message, admin_client, guardian, clock):
    message = create_message(
        guardian,
        sender_type=SenderType.STAFF,
        channel=MessageChannel.SMS,
        outbox_message=outbox_message,
    )

    run_purge_after(clock, RETENTION_PERIOD)

    [item] = admin_client.get(f"/threads/{message.thread_id}/messages").json["items"]
    assert (item["body"], item["deliveryStatus"]) == (message.body, "failed")
