from collections import Counter
from functools import partial

import pytest

from deskbell.localization import Locale
from tests.scheduling.factories import (
    NEXT_WEEK,
    THURSDAY,
    WEDNESDAY,
    YESTERDAY,
    create_request,
    occupy_seats,
)
from tests.scheduling.queries import (
    get_enrolled_count,
    list_enrollment_ranges,
    list_notification_bodies,
)
from tests.support.clients import (
    connect_socket,
    create_client,
    list_socket_payloads,
    run_concurrently,
)
from tests.support.factories import create_enrollment, create_guardian, create_slot, save_row

UNCHANGED_RANGES = [(WEDNESDAY, "2026-09-01", None)]


def approve_request(client, request_id):
    return client.post(f"/schedule-requests/{request_id}/approve")


def decline_request(client, request_id, **body):
    return client.post(f"/schedule-requests/{request_id}/decline", json=body)


def get_outcome(response):
    return response.json["status"], response.json["declineReason"]


def test_approval_moves_the_enrollment_from_the_start_date(
    desk_client, student, own_slot, other_slot
):
    request = create_request(student, own_slot, other_slot, starts_on=NEXT_WEEK)

    approve_request(desk_client, request.id)

    assert list_enrollment_ranges(desk_client, student) == [
        (WEDNESDAY, "2026-09-01", "2027-01-19"),
        (THURSDAY, "2027-01-20", None),
    ]


def test_late_approval_moves_the_enrollment_from_today(desk_client, student, own_slot, other_slot):
    request = create_request(student, own_slot, other_slot, starts_on=YESTERDAY)

    approve_request(desk_client, request.id)

    assert list_enrollment_ranges(desk_client, student) == [(THURSDAY, "2027-01-13", None)]


@pytest.mark.parametrize("occupied_from", [YESTERDAY, NEXT_WEEK])
def test_approval_for_a_slot_that_filled_up_declines(
    desk_client, center, student, pending_request, occupied_from
):
    occupy_seats(center, pending_request.to_slot, 2, starts_on=occupied_from)

    response = approve_request(desk_client, pending_request.id)

    assert get_outcome(response) == ("declined", "slot_full")
    assert list_enrollment_ranges(desk_client, student) == UNCHANGED_RANGES


def test_approval_that_would_overlap_a_new_slot_declines(
    desk_client, center, student, pending_request
):
    create_enrollment(student, create_slot(center, weekday=THURSDAY, subject="Math"))

    response = approve_request(desk_client, pending_request.id)

    assert get_outcome(response) == ("declined", "enrollment_changed")


def test_ten_simultaneous_approvals_for_one_seat_enroll_one_student(center, admin, admin_client):
    to_slot = create_slot(center, weekday=THURSDAY, capacity=1)
    approvals = []
    for _ in range(10):
        from_slot = create_slot(center)
        [student] = occupy_seats(center, from_slot, 1)
        request = create_request(student, from_slot, to_slot)
        approvals.append(partial(approve_request, create_client(admin), request.id))

    outcomes = Counter(map(get_outcome, run_concurrently(approvals)))

    assert outcomes == {("approved", None): 1, ("declined", "slot_full"): 9}
    assert get_enrolled_count(admin_client, to_slot) == 1


def test_simultaneous_answers_to_one_request_record_one(admin, pending_request):
    answers = [
        partial(answer_request, create_client(admin), pending_request.id)
        for answer_request in [approve_request, decline_request] * 2
    ]

    responses = run_concurrently(answers)

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]


def test_withdrawn_request_cannot_be_approved(guardian_client, desk_client, pending_request):
    guardian_client.post(f"/schedule-requests/{pending_request.id}/withdraw")

    assert approve_request(desk_client, pending_request.id).json["code"] == "request_not_pending"


def test_decline_keeps_the_enrollment(desk_client, student, pending_request):
    response = decline_request(desk_client, pending_request.id)

    assert get_outcome(response) == ("declined", None)
    assert list_enrollment_ranges(desk_client, student) == UNCHANGED_RANGES


@pytest.mark.parametrize("answer_request", [approve_request, decline_request])
def test_answer_reaches_the_guardian_live(
    desk_client, guardian_client, pending_request, answer_request
):
    socket = connect_socket(guardian_client)

    response = answer_request(desk_client, pending_request.id)

    assert list_socket_payloads(socket, "request:decided") == [response.json]


def test_answer_does_not_reach_another_family(desk_client, center, pending_request):
    socket = connect_socket(create_client(create_guardian(center)))

    approve_request(desk_client, pending_request.id)

    assert socket.get_received() == []


@pytest.mark.parametrize(
    ("locale", "expected_body"),
    [
        (Locale.EN, "Reading is on Thursdays at 4:00 PM from January 14."),
        (Locale.ES, "Tendrá Reading los jueves (16:00) desde el 14 de enero."),
    ],
)
def test_approval_notifies_the_guardian(
    desk_client, guardian, pending_request, locale, expected_body
):
    guardian.user.locale = locale
    save_row(guardian.user)

    approve_request(desk_client, pending_request.id)

    assert list_notification_bodies(guardian) == [expected_body]


def test_decline_notification_carries_the_note(desk_client, guardian, pending_request):
    decline_request(desk_client, pending_request.id, note="That group is for older kids.")

    assert list_notification_bodies(guardian) == [
        "The center can’t offer Thursdays at 4:00 PM. That group is for older kids."
    ]
