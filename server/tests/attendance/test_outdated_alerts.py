from datetime import timedelta

import pytest

from tests.attendance.helpers import (
    build_event,
    build_undo,
    run_fallbacks_after,
    sync_events,
    sync_separately,
)
from tests.support import factories


@pytest.fixture(autouse=True)
def allow_sms(guardian):
    guardian.center.sms_enabled = guardian.sms_opt_in = True
    factories.save_row(guardian)


@pytest.mark.parametrize(
    ("event_types", "expected_title"),
    [
        (["check_in", "check_out"], "Maya Okafor was checked in earlier"),
        (["check_out", "pick_up"], "Maya Okafor was picked up"),
    ],
)
def test_alert_that_became_outdated_is_sent_in_the_past_tense(
    desk_client, student, clock, message_gateway, event_types, expected_title
):
    for event_type in event_types:
        sync_events(desk_client, build_event(event_type, student))
        clock.shift(timedelta(minutes=10))

    run_fallbacks_after(clock)

    assert message_gateway.list_messages()[-1].body.startswith(expected_title)


def test_outdated_pickup_alert_keeps_its_note(desk_client, student, clock, message_gateway):
    check_out = build_event("check_out", student, note="Great reading")
    sync_separately(desk_client, check_out, build_event("pick_up", student))

    run_fallbacks_after(clock)

    [message] = message_gateway.list_messages()
    assert message.body.endswith("Great reading")


def test_undo_of_a_pickup_that_an_outdated_alert_reported_asks_for_the_pickup(
    desk_client, student, clock, message_gateway
):
    pick_up = build_event("pick_up", student)
    sync_separately(desk_client, build_event("check_out", student), pick_up)
    run_fallbacks_after(clock)
    sync_events(desk_client, build_undo(pick_up))

    run_fallbacks_after(clock)

    assert {message.body.split(".")[0] for message in message_gateway.list_messages()[:2]} == {
        "Correction: Maya Okafor was marked as picked up by mistake",
        "Maya Okafor is ready for pickup",
    }


def test_pickup_with_an_alert_of_its_own_is_reported_once(
    desk_client, student, clock, message_gateway
):
    sync_events(desk_client, build_event("check_out", student))
    clock.shift(timedelta(seconds=1))
    sync_events(desk_client, build_event("pick_up", student, collector={"type": "alone"}))

    run_fallbacks_after(clock)

    [message] = message_gateway.list_messages()
    assert message.body.startswith("Maya Okafor left the center")


def test_superseded_alert_is_sent_if_the_pickup_is_undone_in_time(
    desk_client, student, clock, message_gateway
):
    sync_events(desk_client, build_event("check_out", student))
    clock.shift(timedelta(seconds=4))
    pick_up = build_event("pick_up", student, collector={"type": "alone"})
    sync_events(desk_client, pick_up)
    run_fallbacks_after(clock, seconds=1)
    sync_events(desk_client, build_undo(pick_up))

    run_fallbacks_after(clock)

    [message] = message_gateway.list_messages()
    assert message.body.startswith("Maya Okafor is ready for pickup")


def test_correction_that_became_outdated_is_sent_in_the_past_tense(
    desk_client, student, clock, message_gateway
):
    check_out = build_event("check_out", student)
    sync_events(desk_client, build_event("check_in", student, "15:00"), check_out)
    run_fallbacks_after(clock)
    sync_events(desk_client, build_undo(check_out))
    clock.shift(timedelta(minutes=10))
    sync_events(desk_client, build_event("check_out", student))

    run_fallbacks_after(clock)

    _, correction, _ = message_gateway.list_messages()
    assert correction.body.startswith("Correction: an earlier pickup alert")
