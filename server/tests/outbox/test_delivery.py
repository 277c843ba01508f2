from datetime import timedelta

import pytest

from deskbell.extensions import db
from deskbell.gateways.errors import DeliveryError
from deskbell.models.outbox import DeliveryStatus
from deskbell.outbox.delivery import RETRY_DELAYS
from deskbell.outbox.service import enqueue_sms
from deskbell.outbox.tasks import deliver_outbox_message, enqueue_due_outbox_messages
from deskbell.settings import get_settings
from deskbell.transaction import begin_transaction
from tests.support import factories

OUTAGE = DeliveryError("outage", is_permanent=False)


@pytest.fixture
def guardian(database):
    return factories.create_guardian(factories.create_center(sms_enabled=True), sms_opt_in=True)


def send_sms(guardian):
    with begin_transaction():
        message = enqueue_sms(guardian, "Hello")
    db.session.expire_all()
    return message


def run_sweep_after(clock, delay):
    clock.shift(delay)
    enqueue_due_outbox_messages.delay()
    db.session.expire_all()


def test_rolled_back_message_is_not_sent(guardian, message_gateway):
    with pytest.raises(RuntimeError), begin_transaction():  # noqa: PT012
        enqueue_sms(guardian, "Hello")
        raise RuntimeError("request failed")

    assert message_gateway.sent_messages == []


def test_redelivered_task_sends_nothing_more(guardian, message_gateway):
    message = send_sms(guardian)

    deliver_outbox_message.delay(str(message.id))

    assert len(message_gateway.sent_messages) == 1


def test_sweep_sends_a_message_after_an_outage(guardian, message_gateway, clock):
    message_gateway.error_by_recipient[guardian.phone] = OUTAGE
    message = send_sms(guardian)
    message_gateway.error_by_recipient.clear()

    run_sweep_after(clock, RETRY_DELAYS[0])

    assert message.status is DeliveryStatus.SENT


@pytest.mark.parametrize("error", [OUTAGE, ValueError("unexpected")], ids=str)
def test_message_fails_after_its_last_retry(guardian, message_gateway, clock, error):
    message_gateway.error_by_recipient[guardian.phone] = error
    message = send_sms(guardian)

    for delay in RETRY_DELAYS:
        run_sweep_after(clock, delay)

    assert message.status is DeliveryStatus.FAILED


def test_sms_to_a_country_outside_the_setting_fails(guardian):
    guardian.phone = "+442079460018"

    assert send_sms(guardian).status is DeliveryStatus.FAILED


def test_sms_over_the_daily_limit_fails(guardian, monkeypatch):
    monkeypatch.setattr(get_settings(), "sms_daily_limit_per_center", 1)
    send_sms(guardian)

    assert send_sms(guardian).status is DeliveryStatus.FAILED


def test_daily_limit_resets_the_next_day(guardian, monkeypatch, clock):
    monkeypatch.setattr(get_settings(), "sms_daily_limit_per_center", 1)
    send_sms(guardian)
    clock.shift(timedelta(days=1))

    assert send_sms(guardian).status is DeliveryStatus.SENT
