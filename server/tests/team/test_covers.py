from collections import Counter
from datetime import date, timedelta
from functools import partial

import pytest

from deskbell.models.memberships import Role
from deskbell.models.team import TimeOffStatus
from tests.support.clients import (
    connect_socket,
    create_client,
    list_socket_payloads,
    run_concurrently,
)
from tests.support.factories import create_staff_member
from tests.team.factories import (
    SHIFT_TIMES,
    build_shift_body,
    create_availability,
    create_cover_request,
    create_shift,
    create_time_off,
)
from tests.team.queries import list_items, list_notification_titles, list_values


@pytest.fixture
def cover_request(tutor):
    return create_cover_request(tutor)


@pytest.fixture
def take_path(cover_request):
    return f"/cover-requests/{cover_request.id}/take"


def test_twenty_simultaneous_takers_give_one_winner(center, cover_request, take_path):
    clients = [create_client(create_staff_member(center, Role.TUTOR)) for _ in range(20)]

    responses = run_concurrently([partial(client.post, take_path) for client in clients])

    outcomes = Counter((response.status_code, response.json.get("code")) for response in responses)
    assert outcomes == {(200, None): 1, (409, "already_taken"): 19}
    [winner_id] = [response.json["takenBy"] for response in responses if "takenBy" in response.json]
    assert str(cover_request.shift.staff_id) == winner_id


def test_simultaneous_takes_of_overlapping_shifts_give_the_taker_one(center, desk_member):
    owners = [create_staff_member(center, Role.TUTOR) for _ in range(4)]
    paths = [f"/cover-requests/{create_cover_request(owner).id}/take" for owner in owners]

    responses = run_concurrently([partial(create_client(desk_member).post, path) for path in paths])

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]


def test_shift_stays_its_owners_until_taken(tutor, tutor_client):
    tutor_client.post("/cover-requests", json={"shiftId": create_shift(tutor).id})

    assert list_values(tutor_client, "/me/shifts", "status") == ["cover_open"]


def test_taken_shift_moves_to_the_taker(take_path, tutor_client, desk_client):
    desk_client.post(take_path)

    assert list_values(desk_client, "/me/shifts", "status") == ["covered"]
    assert list_items(tutor_client, "/me/shifts") == []


def test_request_notifies_the_other_staff(tutor, desk_member, tutor_client):
    tutor_client.post("/cover-requests", json={"shiftId": create_shift(tutor).id})

    assert list_notification_titles(desk_member) == ["Marcus Bell needs cover"]
    assert list_notification_titles(tutor) == []


def test_take_notifies_the_requester(take_path, tutor, desk_client):
    desk_client.post(take_path)

    assert list_notification_titles(tutor) == ["Tomas Rivera took the shift"]


def test_take_updates_open_covers_live(take_path, admin_client, desk_client):
    socket = connect_socket(admin_client)

    desk_client.post(take_path)

    assert "coverRequests" in list_socket_payloads(socket, "cache:invalidated")[0]["tags"]


def test_shift_has_one_open_request(cover_request, tutor_client):
    response = tutor_client.post("/cover-requests", json={"shiftId": cover_request.shift_id})

    assert response.json["code"] == "cover_already_open"


def test_owner_cannot_take_own_shift(take_path, tutor_client):
    assert tutor_client.post(take_path).json["code"] == "own_shift"


def test_retried_take_reports_that_the_shift_is_the_takers(take_path, desk_client):
    desk_client.post(take_path)

    assert desk_client.post(take_path).json["code"] == "own_shift"


def test_overlapping_shift_blocks_the_taker(take_path, desk_member, desk_client):
    create_shift(desk_member, 17, 19)

    assert desk_client.post(take_path).json["code"] == "shift_overlap"


def test_adjacent_shift_does_not_block_the_taker(take_path, desk_member, desk_client):
    create_shift(desk_member, 18, 20)

    assert desk_client.post(take_path).status_code == 200


def test_availability_does_not_block_the_taker(take_path, desk_member, desk_client):
    create_availability(desk_member, 8, 10)

    assert desk_client.post(take_path).status_code == 200


def test_approved_time_off_blocks_the_taker(take_path, desk_member, desk_client):
    create_time_off(desk_member, status=TimeOffStatus.APPROVED)

    assert desk_client.post(take_path).json["code"] == "time_off_overlap"


@pytest.mark.usefixtures("cover_request")
def test_list_reports_the_callers_overlap(desk_member, desk_client):
    create_shift(desk_member, 17, 19)

    assert list_values(desk_client, "/cover-requests", "callerConflict") == ["shift_overlap"]


def test_ended_shift_cannot_be_taken(take_path, desk_client, clock):
    clock.shift(timedelta(days=2))

    assert desk_client.post(take_path).json["code"] == "shift_ended"


def test_canceled_request_cannot_be_taken(cover_request, take_path, tutor_client, desk_client):
    tutor_client.post(f"/cover-requests/{cover_request.id}/cancel")

    assert desk_client.post(take_path).json["code"] == "cover_canceled"


def test_taken_request_cannot_be_canceled(cover_request, take_path, tutor_client, desk_client):
    desk_client.post(take_path)

    response = tutor_client.post(f"/cover-requests/{cover_request.id}/cancel")

    assert response.json["code"] == "already_taken"


def test_reassignment_cancels_the_open_request(cover_request, admin, admin_client):
    admin_client.put(f"/shifts/{cover_request.shift_id}", json=build_shift_body(admin))

    assert list_items(admin_client, "/cover-requests") == []


def test_new_time_keeps_the_request_open(cover_request, tutor, admin_client):
    body = build_shift_body(tutor, end="2027-01-14T19:00:00-05:00")

    response = admin_client.put(f"/shifts/{cover_request.shift_id}", json=body)

    assert response.json["openCoverRequestId"] == str(cover_request.id)


def test_edit_with_keeps_assignee_preserves_a_cover_taken_meanwhile(
    cover_request, tutor, admin_client, desk_client
):
    body = build_shift_body(tutor, start="2027-01-14T16:00:00-05:00", keepsAssignee=True)
    desk_client.post(f"/cover-requests/{cover_request.id}/take")

    admin_client.put(f"/shifts/{cover_request.shift_id}", json=body)

    assert list_values(desk_client, "/me/shifts", "start") == ["2027-01-14T21:00:00Z"]


def test_deleting_a_shift_deletes_its_request(cover_request, take_path, admin_client):
    admin_client.delete(f"/shifts/{cover_request.shift_id}")

    assert admin_client.post(take_path).status_code == 404


def test_unassigned_shift_can_be_taken(admin_client, tutor_client):
    shift = admin_client.post("/shifts", json=SHIFT_TIMES | {"staffId": None}).json

    tutor_client.post(f"/cover-requests/{shift['openCoverRequestId']}/take")

    assert list_values(tutor_client, "/me/shifts", "id") == [shift["id"]]


def test_request_of_an_unassigned_shift_cannot_be_canceled(admin_client):
    shift = admin_client.post("/shifts", json=SHIFT_TIMES | {"staffId": None}).json

    response = admin_client.post(f"/cover-requests/{shift['openCoverRequestId']}/cancel")

    assert response.json["code"] == "shift_unassigned"


@pytest.mark.usefixtures("cover_request")
def test_deactivation_opens_each_upcoming_shift_once(tutor, admin_client):
    create_shift(tutor, 9, 12)

    admin_client.post(f"/staff-members/{tutor.id}/deactivate")

    shifts = list_values(admin_client, "/cover-requests", "shift")
    assert [shift["staffId"] for shift in shifts] == [None, None]


def test_deactivation_keeps_past_shifts(tutor, admin_client):
    create_shift(tutor, local_date=date(2027, 1, 12))

    admin_client.post(f"/staff-members/{tutor.id}/deactivate")

    assert list_values(admin_client, "/shifts?startsOn=2027-01-11", "staffName") == ["Marcus Bell"]
