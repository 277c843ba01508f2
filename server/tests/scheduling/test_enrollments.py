from functools import partial

import pytest

from deskbell.clock import get_current_time
from tests.scheduling.factories import NEXT_WEEK, THURSDAY, WEDNESDAY, occupy_seats
from tests.scheduling.queries import (
    get_enrolled_count,
    list_board_statuses,
    list_enrollment_ranges,
    list_request_outcomes,
)
from tests.support.clients import (
    collect_invalidated_tags,
    connect_socket,
    create_client,
    run_concurrently,
)
from tests.support.factories import create_enrollment, create_student, save_row


def enroll_student(client, student, slot, **body):
    return client.put(f"/students/{student.id}/enrollments/{slot.id}", json=body)


def unenroll_student(client, student, slot):
    return client.delete(f"/students/{student.id}/enrollments/{slot.id}")


def test_enrollment_starts_today(admin_client, student, other_slot):
    enroll_student(admin_client, student, other_slot)

    assert list_enrollment_ranges(admin_client, student) == [(THURSDAY, "2027-01-13", None)]


def test_enrolling_again_changes_nothing(admin_client, student, own_slot):
    enroll_student(admin_client, student, own_slot)

    assert list_enrollment_ranges(admin_client, student) == [(WEDNESDAY, "2026-09-01", None)]


def test_enrolling_replaces_a_future_enrollment(admin_client, student, other_slot):
    create_enrollment(student, other_slot, starts_on=NEXT_WEEK)

    enroll_student(admin_client, student, other_slot)

    assert list_enrollment_ranges(admin_client, student) == [(THURSDAY, "2027-01-13", None)]


def test_overfilling_needs_confirmation(admin_client, center, student, other_slot):
    occupy_seats(center, other_slot, 2)

    error = enroll_student(admin_client, student, other_slot).json

    assert (error["code"], error["details"]["enrolledCount"]) == ("slot_full", 2)


def test_confirmed_overfill_enrolls_the_student(admin_client, center, student, other_slot):
    occupy_seats(center, other_slot, 2)

    enroll_student(admin_client, student, other_slot, allowOverfill=True)

    assert get_enrolled_count(admin_client, other_slot) == 3


def test_simultaneous_enrollments_stop_at_capacity(admin, admin_client, center, other_slot):
    paths = [f"/students/{create_student(center).id}/enrollments/{other_slot.id}" for _ in range(6)]

    run_concurrently([partial(create_client(admin).put, path, json={}) for path in paths])

    assert get_enrolled_count(admin_client, other_slot) == other_slot.capacity


def test_inactive_student_cannot_be_enrolled(admin_client, center, other_slot):
    response = enroll_student(admin_client, create_student(center, active=False), other_slot)

    assert response.json["code"] == "student_inactive"


def test_unenrolling_frees_the_seat(admin_client, student, own_slot):
    unenroll_student(admin_client, student, own_slot)

    assert get_enrolled_count(admin_client, own_slot) == 0


def test_unenrolled_student_is_not_expected_today(admin_client, student, own_slot):
    unenroll_student(admin_client, student, own_slot)

    assert list_board_statuses(admin_client) == []


def test_unenrolling_declines_the_request_to_leave_that_slot(
    admin_client, student, pending_request
):
    unenroll_student(admin_client, student, pending_request.from_slot)

    assert list_request_outcomes(admin_client) == [("declined", "enrollment_changed")]


@pytest.mark.parametrize("change_enrollment", [enroll_student, unenroll_student])
def test_enrollment_change_refreshes_the_guardian_app(
    admin_client, guardian_client, student, other_slot, change_enrollment
):
    socket = connect_socket(guardian_client)

    change_enrollment(admin_client, student, other_slot)

    assert collect_invalidated_tags(socket) >= {"attendance", "students", "enrollments"}


def test_inactive_student_holds_no_seat(admin_client, student, own_slot):
    student.active = False
    save_row(student)

    assert get_enrolled_count(admin_client, own_slot) == 0


def test_deleted_student_holds_no_seat(admin_client, student, own_slot):
    student.deleted_at = get_current_time()
    save_row(student)

    assert get_enrolled_count(admin_client, own_slot) == 0


def test_reactivated_student_does_not_take_the_seat_back(admin_client, student, own_slot):
    admin_client.patch(f"/students/{student.id}", json={"active": False})

    admin_client.patch(f"/students/{student.id}", json={"active": True})

    assert get_enrolled_count(admin_client, own_slot) == 0


@pytest.mark.usefixtures("pending_request")
def test_deactivation_withdraws_the_pending_request(admin_client, student):
    admin_client.patch(f"/students/{student.id}", json={"active": False})

    assert list_request_outcomes(admin_client) == [("withdrawn", None)]


def test_guardian_schedule_lists_only_own_students(guardian_client, center, own_slot):
    occupy_seats(center, own_slot, 1)

    [schedule] = guardian_client.get("/student-schedules").json["items"]

    assert schedule["student"]["name"] == "Maya Okafor"
    assert [item["slot"]["id"] for item in schedule["enrollments"]] == [str(own_slot.id)]


def test_guardian_schedule_carries_the_pending_request(guardian_client, pending_request):
    [schedule] = guardian_client.get("/student-schedules").json["items"]

    assert schedule["pendingRequest"]["id"] == str(pending_request.id)
