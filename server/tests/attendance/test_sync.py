from datetime import timedelta

import pytest
from sqlalchemy import select

from deskbell.clock import get_current_time
from deskbell.extensions import db
from deskbell.models.attendance import AttendanceEvent
from deskbell.models.memberships import Role
from tests.attendance.helpers import (
    build_event,
    build_time,
    build_undo,
    format_time,
    list_statuses,
    list_visits,
    sync_events,
)
from tests.support import factories


def test_replayed_event_leaves_one_attendance_record(desk_client, student):
    check_in = build_event("check_in", student, "16:00")
    sync_events(desk_client, check_in, build_event("pick_up", student, "17:00"))

    response = sync_events(desk_client, check_in)

    assert list_statuses(response["results"]) == ["duplicate"]
    assert list_statuses(list_visits(desk_client, student)) == ["picked_up"]


def test_id_repeated_within_a_batch_is_a_duplicate(desk_client, student):
    check_in = build_event("check_in", student)

    response = sync_events(desk_client, check_in, check_in)

    assert list_statuses(response["results"]) == ["applied", "duplicate"]


def test_stored_event_is_still_a_duplicate_after_thirty_days(desk_client, student, clock):
    check_in = build_event("check_in", student)
    sync_events(desk_client, check_in)
    clock.shift(timedelta(days=31))

    assert list_statuses(sync_events(desk_client, check_in)["results"]) == ["duplicate"]


def test_event_without_an_effect_is_ignored_and_stored(desk_client, student):
    undo = build_undo(build_event("check_in", student))

    statuses = [sync_events(desk_client, undo)["results"][0]["status"] for _ in range(2)]

    assert statuses == ["ignored", "duplicate"]


def test_other_centers_student_is_rejected_on_every_replay(desk_client):
    check_in = build_event("check_in", factories.create_student(factories.create_center()))
    sync_events(desk_client, check_in)

    [result] = sync_events(desk_client, check_in)["results"]

    assert (result["status"], result["code"]) == ("rejected", "unknown_student")


def test_rejected_event_does_not_block_those_behind_it(desk_client, center, student):
    deleted_student = factories.create_student(center, deleted_at=get_current_time())

    response = sync_events(
        desk_client, build_event("check_in", deleted_student), build_event("check_in", student)
    )

    assert list_statuses(response["results"]) == ["rejected", "applied"]


@pytest.mark.parametrize(
    ("at", "code"),
    [
        ("2026-12-14T18:00:00-05:00", None),
        ("2026-12-14T17:59:59-05:00", "event_too_old"),
        ("0001-01-01T00:00:00+14:00", "event_too_old"),
    ],
)
def test_event_older_than_thirty_days_is_rejected(desk_client, student, at, code):
    [result] = sync_events(desk_client, build_event("check_in", student, at=at))["results"]

    assert result["code"] == code


@pytest.mark.parametrize("at", ["2027-01-13T18:05:00-05:00", "9999-12-31T23:59:59-12:00"])
def test_future_time_becomes_the_time_of_receipt(desk_client, student, at):
    sync_events(desk_client, build_event("check_in", student, at=at))

    [visit] = list_visits(desk_client, student)
    assert format_time(visit["checkInAt"]) == "18:00"


def test_events_with_the_same_time_apply_in_order_of_receipt(desk_client, student):
    sync_events(desk_client, build_event("check_in", student), build_event("pick_up", student))

    sync_events(desk_client, build_event("check_out", student))

    assert list_statuses(list_visits(desk_client, student)) == ["picked_up"]


def test_date_is_that_of_the_centers_time_zone(desk_client, student, clock):
    clock.move_to(build_time("23:00"))

    sync_events(desk_client, build_event("check_in", student, at="2027-01-14T12:30:00+09:00"))

    [visit] = list_visits(desk_client, student)
    assert visit["date"] == "2027-01-13"


def test_event_keeps_the_staff_member_who_queued_it(admin_client, admin, desk_member, student):
    sync_events(admin_client, build_event("check_in", student, recorded_by_id=str(desk_member.id)))

    event = db.session.scalars(select(AttendanceEvent)).one()
    assert (event.recorded_by_id, event.synced_by_id) == (desk_member.id, admin.id)


def test_recorder_from_another_center_is_replaced_by_the_caller(desk_client, desk_member, student):
    outsider = factories.create_staff_member(factories.create_center(), Role.DESK)

    sync_events(desk_client, build_event("check_in", student, recorded_by_id=str(outsider.id)))

    assert db.session.scalar(select(AttendanceEvent.recorded_by_id)) == desk_member.id


def test_response_to_a_replay_holds_the_students_day(desk_client, student):
    check_in = build_event("check_in", student)
    sync_events(desk_client, check_in)

    [day] = sync_events(desk_client, check_in)["days"]

    assert list_statuses(day["attendances"]) == ["checked_in"]


def test_version_increases_with_each_sync(desk_client, student):
    [first_day] = sync_events(desk_client, build_event("check_in", student))["days"]
    [second_day] = sync_events(desk_client, build_event("check_out", student))["days"]

    assert second_day["version"] > first_day["version"]


def test_empty_batch_has_no_results(desk_client):
    assert sync_events(desk_client) == {"results": [], "days": []}


@pytest.mark.parametrize(("note_length", "status_code"), [(500, 200), (501, 422)])
def test_note_has_at_most_500_characters(desk_client, student, note_length, status_code):
    events = [build_event("check_out", student, note="é" * note_length)]

    response = desk_client.post("/attendance/events", json={"events": events})

    assert response.status_code == status_code


@pytest.mark.parametrize(("event_count", "status_code"), [(200, 200), (201, 422)])
def test_batch_has_at_most_200_events(desk_client, student, event_count, status_code):
    events = [build_event("check_in", student) for _ in range(event_count)]

    response = desk_client.post("/attendance/events", json={"events": events})

    assert response.status_code == status_code
