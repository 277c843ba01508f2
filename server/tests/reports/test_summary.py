from datetime import date, timedelta

import pytest

from deskbell.attendance.tasks import enqueue_visit_closing
from deskbell.models.memberships import Role
from deskbell.roster.tasks import purge_deleted_students
from tests.reports.constants import REPORT_RANGE
from tests.scheduling.factories import create_absence, create_closure
from tests.support import factories
from tests.support.attendance import record_events
from tests.support.clients import create_client


def fetch_report(client):
    return client.get("/reports/attendance", query_string=REPORT_RANGE).json


def test_every_day_of_the_range_has_a_visit_count(admin_client, student):
    record_events(admin_client, student, "check_in")

    assert [day["visitCount"] for day in fetch_report(admin_client)["days"]] == [0, 1, 0]


def test_marked_and_reported_absences_are_counted(admin_client, center, student):
    factories.create_enrollment(student, factories.create_slot(center))
    record_events(admin_client, student, "mark_absent")
    create_absence(student, date(2027, 1, 12))

    assert fetch_report(admin_client)["students"][0]["absenceCount"] == 2


def test_reported_absence_of_a_student_who_came_is_not_counted(admin_client, student):
    create_absence(student)
    record_events(admin_client, student, "check_in")

    assert fetch_report(admin_client)["totals"]["absenceCount"] == 0


def test_future_reported_absence_is_not_counted(admin_client, student):
    create_absence(student, date(2027, 1, 14))

    assert fetch_report(admin_client)["totals"]["absenceCount"] == 0


def test_reported_absence_during_a_closure_is_not_counted(admin_client, center, student):
    create_absence(student)
    create_closure(center)

    assert fetch_report(admin_client)["totals"]["absenceCount"] == 0


def test_absence_reported_for_a_date_after_leaving_is_not_counted(admin_client, student, clock):
    create_absence(student, date(2027, 1, 14))
    admin_client.patch(f"/students/{student.id}", json={"active": False})
    clock.shift(timedelta(days=1))

    assert fetch_report(admin_client)["totals"]["absenceCount"] == 0


@pytest.mark.parametrize(("minutes_after_start", "expected_count"), [(75, 0), (76, 1)])
def test_pickup_is_late_from_15_minutes_after_the_slot_ends(
    admin_client, center, student, clock, minutes_after_start, expected_count
):
    factories.create_enrollment(student, factories.create_slot(center))
    record_events(admin_client, student, "check_out")
    clock.shift(timedelta(minutes=minutes_after_start))
    record_events(admin_client, student, "pick_up")

    assert fetch_report(admin_client)["totals"]["latePickupCount"] == expected_count


def test_automatically_closed_visit_is_counted_as_unconfirmed(admin_client, student, clock):
    record_events(admin_client, student, "check_out")
    clock.shift(timedelta(hours=3))
    enqueue_visit_closing.delay()

    assert fetch_report(admin_client)["totals"]["unconfirmedPickupCount"] == 1


def test_deleted_student_is_marked(admin_client, student):
    record_events(admin_client, student, "pick_up")

    admin_client.delete(f"/students/{student.id}")

    assert [row["isDeleted"] for row in fetch_report(admin_client)["students"]] == [True]


@pytest.mark.parametrize(("day_count", "expected_visit_count"), [(89, 1), (90, 0)])
def test_deleted_student_stays_in_the_report_until_the_purge(
    admin_client, center, student, clock, day_count, expected_visit_count
):
    record_events(admin_client, student, "pick_up")
    admin_client.delete(f"/students/{student.id}")
    clock.shift(timedelta(days=day_count))

    purge_deleted_students.delay()

    # The auth session of admin_client expires after 90 unused days.
    report = fetch_report(create_client(factories.create_staff_member(center, Role.ADMIN)))
    assert report["totals"]["visitCount"] == expected_visit_count


@pytest.mark.parametrize("from_date", ["2027-01-15", "2025-01-01"])
def test_reversed_or_overlong_range_is_rejected(admin_client, from_date):
    response = admin_client.get(
        "/reports/attendance", query_string=REPORT_RANGE | {"fromDate": from_date}
    )

    assert response.status_code == 422
