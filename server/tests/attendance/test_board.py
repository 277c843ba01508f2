from datetime import UTC, datetime, time, timedelta

import pytest

from deskbell.clock import get_current_time
from deskbell.models.scheduling import Closure, ReportedAbsence
from tests.attendance.helpers import (
    TODAY,
    build_event,
    build_undo,
    enroll_student,
    format_time,
    list_statuses,
    list_today,
    list_visits,
    sync_events,
    sync_separately,
)
from tests.support import factories

ONE_DAY = timedelta(days=1)


@pytest.fixture
def slot(student):
    return enroll_student(student, "16:00", "17:00")


def list_dates(page):
    return [item["date"] for item in page["items"]]


def test_enrolled_student_is_expected(desk_client, student, slot):
    [item] = list_today(desk_client)

    assert (item["studentId"], item["slotId"]) == (str(student.id), str(slot.id))
    assert (item["status"], item["parentSignal"]) == ("expected", "none")


@pytest.mark.parametrize(
    ("dates", "expected_count"),
    [
        ({"starts_on": TODAY, "ends_on": TODAY}, 1),
        ({"starts_on": TODAY + ONE_DAY}, 0),
        ({"ends_on": TODAY - ONE_DAY}, 0),
    ],
)
def test_enrollment_counts_only_within_its_dates(desk_client, student, dates, expected_count):
    factories.create_enrollment(student, factories.create_slot(student.center), **dates)

    assert len(list_today(desk_client)) == expected_count


def test_inactive_student_is_not_expected(desk_client, center):
    enroll_student(factories.create_student(center, active=False), "16:00", "17:00")

    assert list_today(desk_client) == []


@pytest.mark.usefixtures("slot")
def test_deleted_student_leaves_the_board(desk_client, student):
    sync_events(desk_client, build_event("pick_up", student))
    student.deleted_at = get_current_time()
    factories.save_row(student)

    assert list_today(desk_client) == []


@pytest.mark.usefixtures("slot")
def test_nobody_is_expected_during_a_closure(desk_client, center):
    factories.save_row(Closure(center_id=center.id, starts_on=TODAY, ends_on=TODAY))

    assert list_today(desk_client) == []


@pytest.mark.usefixtures("slot")
def test_reported_absence_shows_as_absent(desk_client, student):
    factories.save_row(ReportedAbsence(student=student, date=TODAY, reason="Dentist"))

    [item] = list_today(desk_client)

    assert item["status"] == "absent"
    assert (item["isAbsenceReported"], item["absenceReason"]) == (True, "Dentist")


@pytest.mark.usefixtures("slot")
def test_check_in_replaces_a_reported_absence(desk_client, student):
    factories.save_row(ReportedAbsence(student=student, date=TODAY))

    sync_events(desk_client, build_event("check_in", student))

    assert list_statuses(list_today(desk_client)) == ["checked_in"]


@pytest.mark.usefixtures("slot")
def test_slot_keeps_its_local_time_across_daylight_saving(desk_client, clock):
    clock.move_to(datetime(2027, 3, 10, 12, tzinfo=UTC))

    days = desk_client.get("/attendance/days?dayCount=8").json["items"]

    start_times = [day["attendances"][0]["slot"]["startsAt"] for day in days]
    assert start_times == ["2027-03-10T21:00:00Z", "2027-03-17T20:00:00Z"]


@pytest.mark.usefixtures("slot")
def test_days_cover_today_and_the_next_six(desk_client, student):
    enroll_student(student, "16:00", "17:00", weekday=factories.WEDNESDAY - 1)

    assert list_dates(desk_client.get("/attendance/days").json) == ["2027-01-13", "2027-01-19"]


@pytest.mark.parametrize(("event_type", "dates"), [("check_in", ["2027-01-12"]), ("pick_up", [])])
def test_days_include_yesterday_only_if_unconfirmed(desk_client, student, event_type, dates):
    sync_events(desk_client, build_event(event_type, student, "20:00", day_offset=-1))

    assert list_dates(desk_client.get("/attendance/days").json) == dates


def test_days_hold_the_version_of_an_undone_walk_in(desk_client, student):
    check_in = build_event("check_in", student)
    sync_separately(desk_client, check_in, build_undo(check_in))

    days = desk_client.get("/attendance/days").json

    assert (days["items"], days["versions"]) == ([], {str(student.id): 2})


@pytest.mark.parametrize("path", ["/attendance/today", "/attendance/days"])
def test_guardian_sees_only_their_own_students(desk_client, guardian_client, student, slot, path):
    classmate = factories.create_student(student.center)
    factories.create_enrollment(classmate, slot)
    sync_events(desk_client, build_event("check_in", classmate))

    response_text = guardian_client.get(path).text

    assert str(student.id) in response_text
    assert str(classmate.id) not in response_text


def test_guardian_gets_no_staff_fields(desk_client, guardian_client, student):
    sync_events(desk_client, build_event("check_in", student))

    [item] = list_today(guardian_client)

    assert item["undoEventIds"] == []


def test_history_is_paged_newest_first(desk_client, student):
    sync_events(desk_client, *(build_event("pick_up", student, "17:00", -day) for day in range(3)))
    path = f"/students/{student.id}/attendance"

    first_page = desk_client.get(path, query_string={"limit": 2}).json
    last_page = desk_client.get(path, query_string={"cursor": first_page["nextCursor"]}).json

    assert list_dates(first_page) == ["2027-01-13", "2027-01-12"]
    assert (list_dates(last_page), last_page["nextCursor"]) == (["2027-01-11"], None)


def test_history_can_start_before_a_date(desk_client, student):
    sync_events(desk_client, *(build_event("pick_up", student, "17:00", -day) for day in range(2)))

    page = desk_client.get(f"/students/{student.id}/attendance?beforeDate={TODAY}").json

    assert list_dates(page) == ["2027-01-12"]


def report_absences(student, day_offsets):
    for day_offset in day_offsets:
        factories.save_row(ReportedAbsence(student=student, date=TODAY + day_offset * ONE_DAY))


def get_history_with_absences(client, student, **parameters):
    query = {"includeReportedAbsences": "true"} | parameters
    return client.get(f"/students/{student.id}/attendance", query_string=query).json


def test_history_omits_reported_absences_by_default(guardian_client, student):
    report_absences(student, [-1])

    assert list_visits(guardian_client, student) == []


def test_history_pages_hold_each_past_reported_absence_once(desk_client, guardian_client, student):
    sync_events(desk_client, *(build_event("pick_up", student, "17:00", day) for day in (-2, -4)))
    report_absences(student, [1, -1, -3, -5])

    first_page = get_history_with_absences(guardian_client, student, limit=1)
    last_page = get_history_with_absences(guardian_client, student, cursor=first_page["nextCursor"])

    assert list_dates(first_page) == ["2027-01-12", "2027-01-11"]
    assert list_dates(last_page) == ["2027-01-10", "2027-01-09", "2027-01-08"]


def test_visit_replaces_a_reported_absence_in_the_history(desk_client, guardian_client, student):
    report_absences(student, [-1])
    sync_events(desk_client, build_event("pick_up", student, "17:00", day_offset=-1))

    page = get_history_with_absences(guardian_client, student)

    assert list_statuses(page["items"]) == ["picked_up"]


def test_late_event_keeps_the_slot_as_it_was_at_the_visit(desk_client, student, slot):
    sync_events(desk_client, build_event("check_in", student, "16:00", day_offset=-7))
    slot.subject, slot.start_time = "Math", time(9)
    factories.save_row(slot)

    sync_events(desk_client, build_event("pick_up", student, "17:00", day_offset=-7))

    [recorded_slot] = [visit["slot"] for visit in list_visits(desk_client, student)]
    assert recorded_slot["subject"] == "Reading"
    assert format_time(recorded_slot["startsAt"]) == "16:00"
