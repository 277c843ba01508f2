from datetime import date

import pytest

from deskbell.models.team import TimeOffStatus
from tests.team.factories import create_shift, create_time_off
from tests.team.queries import list_items, list_notification_titles, list_notifications, list_values

DATE_RANGE = {"from": "2027-01-14", "to": "2027-01-15"}


def test_new_request_is_pending(tutor_client):
    tutor_client.post("/time-off", json=DATE_RANGE)

    [time_off] = list_items(tutor_client, "/time-off")
    assert time_off.items() >= (DATE_RANGE | {"status": "pending"}).items()


def test_request_notifies_the_admin(admin, tutor_client):
    tutor_client.post("/time-off", json=DATE_RANGE)

    [notification] = list_notifications(admin)
    assert (notification.category, notification.target) == ("schedule", "time_off")
    assert notification.body == "Thu, Jan 14 – Fri, Jan 15"


@pytest.mark.parametrize(
    ("first_date", "expected_code"),
    [("2027-01-16", "validation_failed"), ("2027-01-12", "date_in_past")],
)
def test_invalid_range_is_rejected(tutor_client, first_date, expected_code):
    response = tutor_client.post("/time-off", json=DATE_RANGE | {"from": first_date})

    assert response.json["code"] == expected_code


@pytest.mark.parametrize(
    ("status", "expected_status_code"),
    [(TimeOffStatus.PENDING, 409), (TimeOffStatus.APPROVED, 409), (TimeOffStatus.DECLINED, 201)],
)
def test_only_declined_dates_can_be_requested_again(
    tutor, tutor_client, status, expected_status_code
):
    create_time_off(tutor, status=status)

    assert tutor_client.post("/time-off", json=DATE_RANGE).status_code == expected_status_code


def test_only_an_admin_sees_the_time_off_of_others(tutor, admin_client, desk_client):
    create_time_off(tutor)

    assert list_values(admin_client, "/time-off", "staffName") == ["Marcus Bell"]
    assert list_items(desk_client, "/time-off") == []


def test_withdrawal_removes_the_request(tutor, tutor_client):
    tutor_client.delete(f"/time-off/{create_time_off(tutor).id}")

    assert list_items(tutor_client, "/time-off") == []


def test_approval_lists_the_overlapping_shifts(tutor, admin, admin_client):
    overlapping_shift = create_shift(tutor, 21, 23)
    create_shift(tutor, 0, 2, date(2027, 1, 15))
    create_shift(admin)

    response = admin_client.post(f"/time-off/{create_time_off(tutor).id}/approve", json={})

    shift_ids = [shift["id"] for shift in response.json["overlappingShifts"]]
    assert shift_ids == [str(overlapping_shift.id)]


@pytest.mark.parametrize(("requests_covers", "expected_count"), [(True, 1), (False, 0)])
def test_approval_opens_covers_only_on_request(
    tutor, admin_client, requests_covers, expected_count
):
    create_shift(tutor)
    path = f"/time-off/{create_time_off(tutor).id}/approve"

    admin_client.post(path, json={"requestsCovers": requests_covers})

    assert len(list_items(admin_client, "/cover-requests")) == expected_count


@pytest.mark.parametrize(
    ("decision", "expected_title"),
    [("approve", "Your time off is approved"), ("decline", "Your time off was declined")],
)
def test_decision_notifies_the_requester(tutor, admin_client, decision, expected_title):
    admin_client.post(f"/time-off/{create_time_off(tutor).id}/{decision}", json={})

    assert list_notification_titles(tutor) == [expected_title]


def test_request_is_decided_once(tutor, admin_client):
    time_off = create_time_off(tutor, status=TimeOffStatus.APPROVED)

    response = admin_client.post(f"/time-off/{time_off.id}/decline")

    assert response.json["code"] == "time_off_already_decided"
