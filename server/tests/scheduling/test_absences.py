from datetime import timedelta

import pytest

from tests.scheduling.factories import NEXT_WEEK, TODAY, YESTERDAY, create_absence
from tests.scheduling.queries import list_board_statuses
from tests.support.clients import collect_invalidated_tags, connect_socket


def report_absences(client, student, *dates):
    body = {"dates": [absence_date.isoformat() for absence_date in dates]}
    return client.post(f"/students/{student.id}/reported-absences", json=body)


def list_absence_dates(client):
    [schedule] = client.get("/student-schedules").json["items"]
    return [absence["date"] for absence in schedule["absences"]]


@pytest.mark.usefixtures("own_slot")
def test_reported_absence_shows_as_absent_on_the_board(guardian_client, desk_client, student):
    report_absences(guardian_client, student, TODAY)

    assert list_board_statuses(desk_client) == ["absent"]


@pytest.mark.usefixtures("own_slot")
def test_deleted_absence_makes_the_student_expected(guardian_client, desk_client, student):
    guardian_client.delete(f"/reported-absences/{create_absence(student).id}")

    assert list_board_statuses(desk_client) == ["expected"]


def test_past_date_is_refused(guardian_client, student):
    response = report_absences(guardian_client, student, NEXT_WEEK, YESTERDAY)

    assert response.json["code"] == "date_in_past"


def test_today_is_the_date_in_the_center_timezone(guardian_client, clock, student):
    clock.shift(timedelta(hours=5))

    assert report_absences(guardian_client, student, TODAY).status_code == 201


def test_date_reported_twice_is_one_absence(guardian_client, student):
    create_absence(student, TODAY)

    report_absences(guardian_client, student, NEXT_WEEK, TODAY, NEXT_WEEK)

    assert list_absence_dates(guardian_client) == [str(TODAY), str(NEXT_WEEK)]


def test_past_absence_cannot_be_deleted(guardian_client, student):
    response = guardian_client.delete(f"/reported-absences/{create_absence(student, YESTERDAY).id}")

    assert response.json["code"] == "date_in_past"


def test_absence_refreshes_the_board(guardian_client, desk_client, student):
    socket = connect_socket(desk_client)

    report_absences(guardian_client, student, TODAY)

    assert "attendance" in collect_invalidated_tags(socket)
