from datetime import timedelta
from functools import partial

import pytest

from tests.scheduling.factories import NEXT_WEEK, TODAY, YESTERDAY, create_request, occupy_seats
from tests.scheduling.queries import list_notification_bodies
from tests.support.clients import (
    collect_invalidated_tags,
    connect_socket,
    create_client,
    get_error,
    run_concurrently,
)
from tests.support.factories import create_center, create_enrollment, create_slot


@pytest.fixture
def body(student, own_slot, other_slot):
    return {"studentId": student.id, "fromSlotId": own_slot.id, "toSlotId": other_slot.id}


def send_request(client, body):
    return client.post("/schedule-requests", json=body)


def test_minimal_request_is_pending_from_today(guardian_client, body):
    response = send_request(guardian_client, body)

    assert response.status_code == 201
    assert (response.json["status"], response.json["startsOn"]) == ("pending", str(TODAY))


def test_past_start_date_becomes_today(guardian_client, body):
    response = send_request(guardian_client, body | {"startsOn": str(YESTERDAY)})

    assert response.json["startsOn"] == str(TODAY)


@pytest.mark.usefixtures("pending_request")
def test_second_pending_request_is_refused(guardian_client, body):
    response = send_request(guardian_client, body)

    assert get_error(response) == (409, "request_already_pending")


def test_simultaneous_requests_create_one(guardian, body):
    responses = run_concurrently(
        [partial(send_request, create_client(guardian), body) for _ in range(4)]
    )

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]


def test_request_for_a_full_slot_is_refused(guardian_client, center, other_slot, body):
    occupy_seats(center, other_slot, 2)

    assert send_request(guardian_client, body).json["code"] == "slot_full"


def test_request_for_an_own_slot_is_refused(guardian_client, student, other_slot, body):
    create_enrollment(student, other_slot)

    assert send_request(guardian_client, body).json["code"] == "slot_overlaps"


def test_request_to_leave_a_slot_without_a_seat_is_refused(guardian_client, center, body):
    response = send_request(guardian_client, body | {"fromSlotId": create_slot(center).id})

    assert response.json["code"] == "not_enrolled"


@pytest.mark.parametrize("field", ["fromSlotId", "toSlotId"])
def test_slot_of_another_center_is_not_found(guardian_client, body, field):
    response = send_request(guardian_client, body | {field: create_slot(create_center()).id})

    assert response.status_code == 404


def test_new_request_notifies_the_desk(guardian_client, desk_member, body):
    send_request(guardian_client, body)

    assert list_notification_bodies(desk_member) == [
        "The family asks for Reading on Thursdays at 4:00 PM, from January 14."
    ]


def test_new_request_does_not_notify_tutors(guardian_client, tutor, body):
    send_request(guardian_client, body)

    assert list_notification_bodies(tutor) == []


def test_new_request_refreshes_the_desk_app(guardian_client, desk_client, body):
    socket = connect_socket(desk_client)

    send_request(guardian_client, body)

    assert "scheduleRequests" in collect_invalidated_tags(socket)


def test_withdrawal_allows_a_new_request(guardian_client, pending_request, body):
    guardian_client.post(f"/schedule-requests/{pending_request.id}/withdraw")

    assert send_request(guardian_client, body).status_code == 201


def test_answered_request_cannot_be_withdrawn(guardian_client, desk_client, pending_request):
    desk_client.post(f"/schedule-requests/{pending_request.id}/approve")

    response = guardian_client.post(f"/schedule-requests/{pending_request.id}/withdraw")

    assert response.json["code"] == "request_not_pending"


def test_pending_list_counts_seats_from_each_start_date(
    desk_client, center, clock, pending_request
):
    from_slot, to_slot = pending_request.from_slot, pending_request.to_slot
    occupy_seats(center, to_slot, 1, ends_on=TODAY)
    [other_student] = occupy_seats(center, from_slot, 1)
    clock.shift(timedelta(minutes=1))
    create_request(other_student, from_slot, to_slot, starts_on=NEXT_WEEK)

    items = desk_client.get("/schedule-requests/pending").json["items"]

    assert [item["availableSeatCount"] for item in items] == [1, 2]


@pytest.mark.usefixtures("pending_request")
def test_answered_list_leaves_out_pending_requests(desk_client):
    assert desk_client.get("/schedule-requests?excludePending=true").json["items"] == []


@pytest.mark.usefixtures("pending_request")
def test_requests_of_a_deleted_student_are_not_listed(admin_client, student):
    admin_client.delete(f"/students/{student.id}")

    assert admin_client.get("/schedule-requests").json["items"] == []
