from datetime import timedelta

import pytest

from tests.attendance.helpers import (
    build_event,
    enroll_student,
    format_time,
    list_today,
    send_signal,
    sync_events,
)


@pytest.mark.parametrize("event_type", ["check_in", "check_out"])
def test_signal_is_recorded_on_an_open_visit(desk_client, guardian_client, student, event_type):
    sync_events(desk_client, build_event(event_type, student))

    attendance = send_signal(guardian_client, student, "late").json

    assert (attendance["parentSignal"], format_time(attendance["signalAt"])) == ("late", "18:00")
    assert attendance["signalGuardianName"] == "Dana Okafor"


@pytest.mark.parametrize("event_types", [[], ["mark_absent"], ["check_in", "pick_up"]])
def test_signal_needs_an_open_visit(desk_client, guardian_client, student, event_types):
    enroll_student(student, "17:30", "18:30")
    sync_events(desk_client, *(build_event(event_type, student) for event_type in event_types))

    response = send_signal(guardian_client, student, "arrived")

    assert (response.status_code, response.json["code"]) == (409, "signal_not_allowed")


def test_signal_is_refused_once_the_visit_is_due_to_close(
    desk_client, guardian_client, student, clock
):
    sync_events(desk_client, build_event("check_out", student))
    clock.shift(timedelta(hours=2))

    assert send_signal(guardian_client, student, "late").status_code == 409


def test_arrived_replaces_late(desk_client, guardian_client, student):
    sync_events(desk_client, build_event("check_out", student))
    send_signal(guardian_client, student, "late")

    send_signal(guardian_client, student, "arrived")

    assert [item["parentSignal"] for item in list_today(desk_client)] == ["arrived"]


def test_signal_survives_events_that_sync_later(desk_client, guardian_client, student):
    sync_events(desk_client, build_event("check_out", student, "17:55"))
    send_signal(guardian_client, student, "late")

    sync_events(desk_client, build_event("check_in", student, "17:00"))

    assert [item["parentSignal"] for item in list_today(desk_client)] == ["late"]


def test_next_visit_starts_without_a_signal(desk_client, guardian_client, student):
    sync_events(desk_client, build_event("check_out", student, "17:55"))
    send_signal(guardian_client, student, "late")

    sync_events(desk_client, build_event("check_in", student, is_new_visit=True))

    assert [item["parentSignal"] for item in list_today(desk_client)] == ["late", "none"]
