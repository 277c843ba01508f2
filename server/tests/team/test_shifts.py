from datetime import date

import pytest

from deskbell.models.memberships import Role
from deskbell.models.team import TimeOffStatus
from tests.support.factories import create_staff_member
from tests.team.factories import (
    SHIFT_TIMES,
    build_shift_body,
    create_availability,
    create_shift,
    create_time_off,
)
from tests.team.queries import list_items, list_notification_titles, list_notifications, list_values


@pytest.fixture
def series_ids(admin_client, tutor, tutor_client):
    """The tutor's shifts on January 14, 21 and 28."""
    admin_client.post("/shifts", json=build_shift_body(tutor, repeatUntil="2027-01-28"))
    return list_values(tutor_client, "/me/shifts", "id")


def test_created_shift_is_assigned_to_its_staff_member(admin_client, tutor, tutor_client):
    shift = admin_client.post("/shifts", json=build_shift_body(tutor)).json

    assert shift["status"] == "assigned"
    assert list_items(tutor_client, "/me/shifts") == [shift]


def test_own_shifts_exclude_ended_shifts_and_those_of_others(tutor, desk_member, tutor_client):
    create_shift(tutor, local_date=date(2027, 1, 12))
    create_shift(desk_member)

    assert list_items(tutor_client, "/me/shifts") == []


def test_week_list_uses_the_center_time_zone(admin_client, tutor):
    sunday_night_shift = create_shift(tutor, 21, 23, date(2027, 1, 17))
    create_shift(tutor, 21, 23, date(2027, 1, 10))

    shift_ids = list_values(admin_client, "/shifts?startsOn=2027-01-11", "id")

    assert shift_ids == [str(sunday_night_shift.id)]


def test_weekly_shift_keeps_its_local_time_across_daylight_saving(
    admin_client, tutor, tutor_client
):
    times = {"start": "2027-03-11T15:00:00-05:00", "end": "2027-03-11T18:00:00-05:00"}

    admin_client.post("/shifts", json=build_shift_body(tutor, **times, repeatUntil="2027-03-18"))

    starts = list_values(tutor_client, "/me/shifts", "start")
    assert starts == ["2027-03-11T20:00:00Z", "2027-03-18T19:00:00Z"]


def test_weekly_shift_in_the_skipped_hour_keeps_its_duration(admin_client, tutor, tutor_client):
    times = {"start": "2027-03-07T02:30:00-05:00", "end": "2027-03-07T03:00:00-05:00"}

    admin_client.post("/shifts", json=build_shift_body(tutor, **times, repeatUntil="2027-03-14"))

    shift = list_items(tutor_client, "/me/shifts")[1]
    assert (shift["start"], shift["end"]) == ("2027-03-14T07:30:00Z", "2027-03-14T08:00:00Z")


@pytest.mark.parametrize(
    "overrides",
    [
        {"end": SHIFT_TIMES["start"]},
        {"end": "2027-01-15T15:01:00-05:00"},
        {"repeatUntil": "2027-01-13"},
        {"repeatUntil": "2028-02-01"},
    ],
)
def test_invalid_period_is_rejected(admin_client, tutor, overrides):
    response = admin_client.post("/shifts", json=build_shift_body(tutor, **overrides))

    assert response.json["details"]["fields"].keys() == overrides.keys()


def test_deactivated_staff_member_cannot_be_assigned(admin_client, center):
    former_tutor = create_staff_member(center, Role.TUTOR, active=False)

    response = admin_client.post("/shifts", json=build_shift_body(former_tutor))

    assert response.json["code"] == "staff_member_inactive"


@pytest.mark.usefixtures("series_ids")
def test_weekly_shift_sends_one_notification(tutor):
    [notification] = list_notifications(tutor)

    assert notification.body == "Thu, Jan 14, 3:00 PM – 6:00 PM, and 2 more"


@pytest.mark.parametrize(
    ("hours", "expected_conflicts"), [((15, 18), []), ((16, 20), ["outside_availability"])]
)
def test_assignment_warns_outside_availability(admin_client, tutor, hours, expected_conflicts):
    create_availability(tutor, *hours)

    response = admin_client.post("/shifts", json=build_shift_body(tutor))

    assert response.json["conflicts"] == expected_conflicts


@pytest.mark.parametrize(
    ("status", "expected_conflicts"),
    [(TimeOffStatus.APPROVED, ["time_off_overlap"]), (TimeOffStatus.DECLINED, [])],
)
def test_assignment_warns_about_approved_time_off(admin_client, tutor, status, expected_conflicts):
    create_time_off(tutor, status=status)

    response = admin_client.post("/shifts", json=build_shift_body(tutor))

    assert response.json["conflicts"] == expected_conflicts


def test_conflict_preview_names_the_conflicting_occurrence(admin_client, tutor):
    create_shift(tutor, 17, 19, date(2027, 1, 21))
    draft = build_shift_body(tutor, repeatUntil="2027-01-28")

    response = admin_client.get("/shift-conflicts", query_string=draft)

    assert response.json["items"] == [{"date": "2027-01-21", "conflict": "shift_overlap"}]


def test_conflict_preview_ignores_the_edited_shifts(admin_client, tutor, series_ids):
    draft = build_shift_body(tutor, shiftId=series_ids[0], includesFollowing=True)

    assert admin_client.get("/shift-conflicts", query_string=draft).json["items"] == []


def test_reassignment_notifies_both_staff_members(admin_client, tutor, desk_member):
    admin_client.put(f"/shifts/{create_shift(tutor).id}", json=build_shift_body(desk_member))

    assert list_notification_titles(tutor) == ["A shift was taken off your schedule"]
    assert list_notification_titles(desk_member) == ["You have a new shift"]


@pytest.mark.parametrize(("includes_following", "expected_count"), [(False, 1), (True, 3)])
def test_reassignment_reaches_following_shifts_only_on_request(
    admin_client, desk_member, desk_client, series_ids, includes_following, expected_count
):
    body = build_shift_body(desk_member, includesFollowing=includes_following)

    admin_client.put(f"/shifts/{series_ids[0]}", json=body)

    assert list_values(desk_client, "/me/shifts", "id") == series_ids[:expected_count]


def test_moving_a_series_keeps_a_taken_cover(
    admin_client, tutor, tutor_client, desk_client, series_ids
):
    cover_request = tutor_client.post("/cover-requests", json={"shiftId": series_ids[1]}).json
    desk_client.post(f"/cover-requests/{cover_request['id']}/take")
    body = build_shift_body(tutor, start="2027-01-14T16:00:00-05:00", includesFollowing=True)

    admin_client.put(f"/shifts/{series_ids[0]}", json=body)

    assert list_values(desk_client, "/me/shifts", "start") == ["2027-01-21T21:00:00Z"]


def test_deleting_following_shifts_keeps_earlier_ones(admin_client, tutor_client, series_ids):
    admin_client.delete(f"/shifts/{series_ids[1]}?includesFollowing=true")

    assert list_values(tutor_client, "/me/shifts", "id") == series_ids[:1]
