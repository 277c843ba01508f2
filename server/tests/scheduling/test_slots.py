from datetime import timedelta

import pytest

from deskbell.clock import get_current_time
from tests.scheduling.factories import FRIDAY, MONDAY, SUNDAY, WEDNESDAY, occupy_seats
from tests.scheduling.queries import (
    get_enrolled_count,
    list_enrollment_ranges,
    list_notification_bodies,
    list_request_outcomes,
)
from tests.support.attendance import record_events
from tests.support.clients import collect_invalidated_tags, connect_socket
from tests.support.factories import create_slot

SLOT_BODY = {
    "weekday": WEDNESDAY,
    "startTime": "16:00",
    "endTime": "17:00",
    "capacity": 4,
    "subject": "Reading",
}


def update_slot(client, slot, **changes):
    return client.put(f"/slots/{slot.id}", json=SLOT_BODY | changes)


def reschedule_slot(client, slot):
    return update_slot(client, slot, weekday=FRIDAY, startTime="09:00", endTime="10:00")


def delete_slot_with_students(client, slot):
    return client.delete(f"/slots/{slot.id}?unenrollStudents=true")


def test_created_slot_has_the_requested_fields(admin_client):
    response = admin_client.post("/slots", json=SLOT_BODY)

    assert response.status_code == 201
    assert response.json.items() >= SLOT_BODY.items()


@pytest.mark.parametrize(
    ("field", "value"),
    [("weekday", 7), ("startTime", "4pm"), ("endTime", "16:00"), ("capacity", 0), ("subject", " ")],
)
def test_invalid_slot_field_is_named(admin_client, field, value):
    response = admin_client.post("/slots", json=SLOT_BODY | {field: value})

    assert list(response.json["details"]["fields"]) == [field]


def test_batch_creates_one_slot_per_distinct_weekday(admin_client):
    body = SLOT_BODY | {"weekdays": [FRIDAY, MONDAY, FRIDAY]}

    response = admin_client.post("/slot-batches", json=body)

    assert [slot["weekday"] for slot in response.json["items"]] == [MONDAY, FRIDAY]


def test_slots_are_listed_from_monday_to_sunday(admin_client, center):
    for weekday in (SUNDAY, FRIDAY, MONDAY):
        create_slot(center, weekday=weekday)

    slots = admin_client.get("/slots").json["items"]

    assert [slot["weekday"] for slot in slots] == [MONDAY, FRIDAY, SUNDAY]


@pytest.mark.usefixtures("own_slot")
def test_slot_list_counts_enrolled_students(admin_client):
    [slot] = admin_client.get("/slots").json["items"]

    assert (slot["enrolledCount"], slot["availableSeatCount"]) == (1, 3)


def test_slot_detail_lists_its_students(desk_client, own_slot):
    [enrollment] = desk_client.get(f"/slots/{own_slot.id}").json["enrollments"]

    assert enrollment["student"]["name"] == "Maya Okafor"


def test_capacity_below_the_enrolled_count_needs_confirmation(admin_client, center, own_slot):
    occupy_seats(center, own_slot, 2)

    error = update_slot(admin_client, own_slot, capacity=2).json

    assert (error["code"], error["details"]["enrolledCount"]) == ("slot_overfilled", 3)


def test_confirmed_capacity_reduction_keeps_every_student(admin_client, center, own_slot):
    occupy_seats(center, own_slot, 2)

    response = update_slot(admin_client, own_slot, capacity=2, allowOverfill=True)

    assert response.json["capacity"] == 2
    assert get_enrolled_count(admin_client, own_slot) == 3


def test_renaming_an_overfilled_slot_needs_no_confirmation(admin_client, center, own_slot):
    occupy_seats(center, own_slot, 4)

    assert update_slot(admin_client, own_slot, subject="Phonics").json["subject"] == "Phonics"


def test_removing_a_slot_with_students_needs_confirmation(admin_client, own_slot):
    error = admin_client.delete(f"/slots/{own_slot.id}").json

    assert (error["code"], error["details"]["enrolledCount"]) == ("slot_has_enrollments", 1)


def test_empty_slot_is_removed_without_confirmation(admin_client, other_slot):
    admin_client.delete(f"/slots/{other_slot.id}")

    assert admin_client.get("/slots").json["items"] == []


def test_confirmed_removal_unenrolls_the_students(admin_client, student, own_slot):
    delete_slot_with_students(admin_client, own_slot)

    assert list_enrollment_ranges(admin_client, student) == []


@pytest.mark.parametrize(
    ("change_slot", "expected_body"),
    [
        (reschedule_slot, "Reading is now on Fridays at 9:00 AM, until 10:00 AM."),
        (delete_slot_with_students, "Reading on Wednesdays at 4:00 PM is no longer offered."),
    ],
)
def test_slot_change_notifies_guardians(
    admin_client, guardian, own_slot, change_slot, expected_body
):
    change_slot(admin_client, own_slot)

    assert list_notification_bodies(guardian) == [expected_body]


def test_capacity_change_notifies_nobody(admin_client, guardian, own_slot):
    update_slot(admin_client, own_slot, capacity=9)

    assert list_notification_bodies(guardian) == []


@pytest.mark.parametrize("change_slot", [reschedule_slot, delete_slot_with_students])
def test_slot_change_declines_requests_for_the_old_time(admin_client, pending_request, change_slot):
    change_slot(admin_client, pending_request.to_slot)

    assert list_request_outcomes(admin_client) == [("declined", "slot_changed")]


@pytest.mark.parametrize("change_slot", [reschedule_slot, delete_slot_with_students])
def test_slot_change_refreshes_open_apps(admin_client, guardian_client, own_slot, change_slot):
    socket = connect_socket(guardian_client)

    change_slot(admin_client, own_slot)

    assert collect_invalidated_tags(socket) >= {"attendance", "students"}


@pytest.mark.parametrize("change_slot", [reschedule_slot, delete_slot_with_students])
def test_slot_change_leaves_past_attendance_unchanged(
    admin_client, clock, student, own_slot, change_slot
):
    record_events(admin_client, student, "check_in")
    clock.shift(timedelta(days=1))
    [expected_visit] = admin_client.get(f"/students/{student.id}/attendance").json["items"]

    change_slot(admin_client, own_slot)

    assert admin_client.get(f"/students/{student.id}/attendance").json["items"] == [expected_visit]


@pytest.mark.parametrize("change_slot", [reschedule_slot, delete_slot_with_students])
def test_event_synced_after_a_slot_change_keeps_the_visit_slot(
    admin_client, clock, student, own_slot, change_slot
):
    check_in_time = get_current_time()
    record_events(admin_client, student, "check_in", at=check_in_time.isoformat())
    [original_visit] = admin_client.get(f"/students/{student.id}/attendance").json["items"]
    clock.shift(timedelta(days=1))
    change_slot(admin_client, own_slot)

    pickup_time = check_in_time + timedelta(hours=1)
    record_events(admin_client, student, "pick_up", at=pickup_time.isoformat())

    [visit] = admin_client.get(f"/students/{student.id}/attendance").json["items"]
    assert visit["slot"] == original_visit["slot"]
