from datetime import time, timedelta

import pytest

from deskbell.clock import get_current_time
from tests.scheduling.factories import FRIDAY, MONDAY, NEXT_WEEK, THURSDAY, occupy_seats
from tests.support.factories import create_enrollment, create_slot

DAY_BEFORE_NEXT_WEEK = NEXT_WEEK - timedelta(days=1)


@pytest.fixture
def list_options(guardian_client, student, own_slot):
    def list_option_values(field, **query):
        response = guardian_client.get(
            f"/students/{student.id}/switch-options",
            query_string={"fromSlotId": own_slot.id} | query,
        )
        return [option[field] for option in response.json["items"]]

    return list_option_values


def test_only_slots_with_a_free_seat_are_listed(list_options, center):
    occupy_seats(center, create_slot(center, weekday=MONDAY, capacity=4), 4)
    occupy_seats(center, create_slot(center, weekday=FRIDAY, capacity=4), 2)

    assert list_options("weekday") == [FRIDAY]


def test_seat_taken_on_a_later_date_is_not_free(list_options, center, other_slot):
    occupy_seats(center, other_slot, 1, starts_on=NEXT_WEEK)

    assert list_options("availableSeatCount") == [1]


@pytest.mark.parametrize(
    ("starts_on", "expected_count"), [(DAY_BEFORE_NEXT_WEEK, 1), (NEXT_WEEK, 2)]
)
def test_seat_is_free_after_its_enrollment_ends(
    list_options, center, other_slot, starts_on, expected_count
):
    occupy_seats(center, other_slot, 1, ends_on=DAY_BEFORE_NEXT_WEEK)

    assert list_options("availableSeatCount", startsOn=starts_on) == [expected_count]


def test_consecutive_enrollments_share_one_seat(list_options, center, other_slot):
    occupy_seats(center, other_slot, 1, ends_on=DAY_BEFORE_NEXT_WEEK)
    occupy_seats(center, other_slot, 1, starts_on=NEXT_WEEK)

    assert list_options("availableSeatCount") == [1]


def test_own_slots_are_left_out(list_options, student, other_slot):
    create_enrollment(student, other_slot)

    assert list_options("id") == []


@pytest.mark.parametrize(
    ("start_time", "expected_times"), [(time(16, 59), []), (time(17), ["17:00"])]
)
def test_slot_that_overlaps_a_kept_slot_is_left_out(
    list_options, student, other_slot, start_time, expected_times
):
    create_enrollment(student, other_slot)
    create_slot(student.center, weekday=THURSDAY, start_time=start_time, end_time=time(18))

    assert list_options("startTime") == expected_times


def test_slot_that_overlaps_only_the_vacated_slot_is_listed(list_options, center):
    create_slot(center, start_time=time(16, 30), end_time=time(17, 30))

    assert list_options("startTime") == ["16:30"]


def test_removed_slot_is_left_out(list_options, center):
    create_slot(center, weekday=MONDAY, deleted_at=get_current_time())

    assert list_options("id") == []


def test_same_subject_is_listed_first(list_options, center):
    create_slot(center, weekday=MONDAY, subject="Math")
    create_slot(center, weekday=FRIDAY, subject="reading")

    assert list_options("subject") == ["reading", "Math"]
