import pytest
from sqlalchemy import delete, select

from deskbell.extensions import db
from deskbell.gateways.errors import DeliveryError
from deskbell.models.attendance import Attendance, AttendanceAlert, AttendanceEvent
from deskbell.models.centers import Center
from deskbell.models.memberships import InviteStatus
from tests.attendance.helpers import (
    build_event,
    build_undo,
    list_today,
    run_fallbacks_after,
    send_signal,
    sync_events,
    sync_separately,
)
from tests.support import factories
from tests.support.clients import list_socket_payloads

CONFIRMED_EMAIL = "dana@example.com"


@pytest.fixture
def center(database):
    return factories.create_center(sms_enabled=True)


@pytest.fixture
def guardian(center):
    return factories.create_guardian(center, sms_opt_in=True, email="typed-by-admin@example.com")


@pytest.fixture
def unreachable_guardian(guardian):
    guardian.sms_opt_in = False
    return factories.save_row(guardian)


def acknowledge_all(client):
    items = client.get("/notifications/unacknowledged").json["items"]
    client.post("/notifications/acknowledge", json={"ids": [item["id"] for item in items]})


def is_guardian_unreached(client):
    [item] = list_today(client)
    return item["isGuardianUnreached"]


@pytest.mark.parametrize("event_type", ["check_in", "check_out"])
def test_unacknowledged_alert_goes_by_sms_once(
    desk_client, guardian, student, clock, message_gateway, event_type
):
    sync_events(desk_client, build_event(event_type, student))

    run_fallbacks_after(clock)
    run_fallbacks_after(clock)

    [message] = message_gateway.list_messages(guardian.phone)
    assert message.body.startswith("Maya Okafor is ")


def test_fallback_waits_five_seconds(desk_client, student, clock, message_gateway):
    sync_events(desk_client, build_event("check_in", student))

    run_fallbacks_after(clock, seconds=4.9)

    assert message_gateway.list_messages() == []


def test_acknowledged_alert_has_no_fallback(
    desk_client, guardian_client, student, clock, message_gateway
):
    sync_events(desk_client, build_event("check_in", student))
    acknowledge_all(guardian_client)

    run_fallbacks_after(clock)

    assert message_gateway.list_messages() == []


def test_alert_undone_in_time_sends_neither_it_nor_its_correction(
    desk_client, student, clock, message_gateway
):
    check_in = build_event("check_in", student)
    sync_separately(desk_client, check_in, build_undo(check_in))

    run_fallbacks_after(clock)

    assert message_gateway.list_messages() == []


def test_alert_sent_by_sms_is_corrected_by_sms(desk_client, student, clock, message_gateway):
    check_in = build_event("check_in", student)
    sync_events(desk_client, check_in)
    run_fallbacks_after(clock)
    sync_events(desk_client, build_undo(check_in))

    run_fallbacks_after(clock)

    correction, _ = message_gateway.list_messages()
    assert correction.body.startswith("Correction: ")


@pytest.mark.parametrize(("sms_enabled", "sms_opt_in"), [(False, True), (True, False)])
def test_alert_goes_to_the_confirmed_email_where_sms_is_not_allowed(
    desk_client, guardian, student, clock, message_gateway, sms_enabled, sms_opt_in
):
    guardian.center.sms_enabled = sms_enabled
    guardian.sms_opt_in = sms_opt_in
    guardian.user.confirmed_contact_email = CONFIRMED_EMAIL
    factories.save_row(guardian)
    sync_events(desk_client, build_event("check_out", student, note="Great reading"))

    run_fallbacks_after(clock)

    [message] = message_gateway.list_messages()
    assert message.recipient == CONFIRMED_EMAIL
    assert "Great reading" in message.body


@pytest.mark.usefixtures("unreachable_guardian")
def test_alert_never_goes_to_an_unconfirmed_email(desk_client, student, clock, message_gateway):
    sync_events(desk_client, build_event("check_out", student))

    run_fallbacks_after(clock)

    assert message_gateway.list_messages() == []


def test_guardian_revoked_meanwhile_gets_no_fallback(
    desk_client, guardian, student, clock, message_gateway
):
    sync_events(desk_client, build_event("check_out", student))
    guardian.invite_status = InviteStatus.REVOKED
    factories.save_row(guardian)

    run_fallbacks_after(clock)

    assert message_gateway.list_messages() == []


def test_guardian_unlinked_meanwhile_gets_no_fallback(desk_client, student, clock, message_gateway):
    sync_events(desk_client, build_event("check_out", student))
    student.guardians = []
    factories.save_row(student)

    run_fallbacks_after(clock)

    assert message_gateway.list_messages() == []


def test_pickup_without_an_accepted_guardian_is_unreached_at_once(desk_client, center):
    sync_events(desk_client, build_event("check_out", factories.create_student(center)))

    assert is_guardian_unreached(desk_client)


@pytest.mark.usefixtures("unreachable_guardian")
@pytest.mark.parametrize(("seconds", "is_unreached"), [(4, False), (5, True)])
def test_pickup_without_a_fallback_channel_is_unreached_after_the_timeout(
    desk_client, student, clock, seconds, is_unreached
):
    sync_events(desk_client, build_event("check_out", student))

    run_fallbacks_after(clock, seconds)

    assert is_guardian_unreached(desk_client) is is_unreached


@pytest.mark.usefixtures("unreachable_guardian")
def test_board_is_told_when_a_pickup_becomes_unreached(desk_client, student, clock, desk_socket):
    sync_events(desk_client, build_event("check_out", student))

    run_fallbacks_after(clock)

    assert list_socket_payloads(desk_socket, "cache:invalidated") == [{"tags": ["attendance"]}]


def test_pickup_with_a_failed_sms_is_unreached(
    desk_client, guardian, student, clock, message_gateway
):
    error = DeliveryError("landline", is_permanent=True)
    message_gateway.error_by_recipient[guardian.phone] = error
    sync_events(desk_client, build_event("check_out", student))

    run_fallbacks_after(clock)

    assert is_guardian_unreached(desk_client)


def test_one_reached_guardian_is_enough(desk_client, center, guardian, clock):
    student = factories.create_student(center, [guardian, factories.create_guardian(center)])
    sync_events(desk_client, build_event("check_out", student))

    run_fallbacks_after(clock)

    assert not is_guardian_unreached(desk_client)


@pytest.mark.usefixtures("unreachable_guardian")
def test_late_acknowledgement_clears_unreached(desk_client, guardian_client, student, clock):
    sync_events(desk_client, build_event("check_out", student))
    run_fallbacks_after(clock)

    acknowledge_all(guardian_client)

    assert not is_guardian_unreached(desk_client)


@pytest.mark.usefixtures("unreachable_guardian")
def test_signal_after_the_check_out_clears_unreached(desk_client, guardian_client, student, clock):
    sync_events(desk_client, build_event("check_out", student))
    run_fallbacks_after(clock)

    send_signal(guardian_client, student, "late")

    assert not is_guardian_unreached(desk_client)


def test_deleting_the_center_removes_its_visits_events_and_sent_alerts(desk_client, student, clock):
    sync_events(desk_client, build_event("check_out", student))
    run_fallbacks_after(clock)

    db.session.execute(delete(Center))

    rows = [
        db.session.scalar(select(model)) for model in (Attendance, AttendanceEvent, AttendanceAlert)
    ]
    assert rows == [None, None, None]
