import pytest

from deskbell.attendance.tasks import enqueue_visit_closing
from tests.attendance.helpers import (
    build_event,
    build_time,
    list_statuses,
    list_visits,
    receive_notifications,
    sync_events,
)
from tests.support.clients import list_socket_payloads


def run_closing_at(clock, local_time, day_offset=0):
    clock.move_to(build_time(local_time, day_offset))
    enqueue_visit_closing.delay()


@pytest.mark.parametrize(("local_time", "status"), [("19:59", "ready"), ("20:00", "picked_up")])
def test_ready_visit_closes_after_two_hours(desk_client, student, clock, local_time, status):
    sync_events(desk_client, build_event("check_out", student, "18:00"))

    run_closing_at(clock, local_time)

    assert list_statuses(list_visits(desk_client, student)) == [status]


def test_checked_in_visit_stays_open_until_local_midnight(desk_client, student, clock):
    sync_events(desk_client, build_event("check_in", student))

    run_closing_at(clock, "23:59")

    assert list_statuses(list_visits(desk_client, student)) == ["checked_in"]


def test_midnight_closing_claims_no_handover(desk_client, student, clock):
    sync_events(desk_client, build_event("check_in", student))

    run_closing_at(clock, "00:00", day_offset=1)

    [visit] = list_visits(desk_client, student)
    assert visit["status"] == "picked_up"
    assert (visit["pickupMethod"], visit["pickedUpAt"]) == ("automatic", None)


def test_pickup_confirms_an_automatically_closed_visit(desk_client, student, clock):
    sync_events(desk_client, build_event("check_out", student))
    run_closing_at(clock, "20:30")

    sync_events(desk_client, build_event("pick_up", student))

    [visit] = list_visits(desk_client, student)
    assert visit["pickupMethod"] == "staff"


def test_closing_updates_the_guardian_live(desk_client, student, clock, guardian_socket):
    sync_events(desk_client, build_event("check_out", student))

    run_closing_at(clock, "20:00")

    updates = list_socket_payloads(guardian_socket, "attendance:updated")
    assert list_statuses(updates) == ["ready", "picked_up"]


def test_closing_sends_no_notification(desk_client, student, clock, guardian_socket):
    sync_events(desk_client, build_event("check_in", student))
    guardian_socket.get_received()

    run_closing_at(clock, "00:00", day_offset=1)

    assert receive_notifications(guardian_socket) == []
