from datetime import timedelta

import pytest

from deskbell.models.attendance import Attendance, AttendanceEvent
from deskbell.models.memberships import Guardian, InviteStatus
from deskbell.models.messaging import Message, Thread
from deskbell.models.notifications import Notification
from deskbell.models.roster import Student
from deskbell.roster.tasks import purge_deleted_students
from tests.messaging.factories import create_message
from tests.support import factories
from tests.support.attendance import record_events
from tests.support.clients import get_error
from tests.support.statements import count_rows

PURGED_MODELS = (Student, Attendance, AttendanceEvent, Notification)


def delete_student(client, student):
    return client.delete(f"/students/{student.id}")


def mark_inactive(client, student):
    return client.patch(f"/students/{student.id}", json={"active": False})


def unlink_guardian(client, student):
    return client.delete(f"/students/{student.id}/guardians/{student.guardians[0].id}")


@pytest.fixture
def deleted_student(admin_client, center, guardian, student):
    """A student with one finished visit, whose guardian has another student."""
    factories.create_student(center, [guardian])
    record_events(admin_client, student, "check_in", "check_out", "pick_up")
    delete_student(admin_client, student)
    return student


@pytest.mark.usefixtures("deleted_student")
def test_deleted_student_leaves_every_list(admin_client, guardian_client):
    for client in (admin_client, guardian_client):
        assert "Maya" not in client.get("/students").text
        assert client.get("/attendance/today").json["items"] == []


@pytest.mark.parametrize("remove_student", [delete_student, mark_inactive])
def test_seat_is_freed(center, admin_client, student, remove_student):
    factories.create_enrollment(student, factories.create_slot(center, capacity=1))

    remove_student(admin_client, student)

    assert admin_client.get("/slots").json["items"][0]["availableSeatCount"] == 1


@pytest.mark.parametrize("remove_student", [delete_student, mark_inactive])
@pytest.mark.parametrize("event_types", [["check_in"], ["check_in", "check_out"]], ids=str)
def test_open_visit_blocks_removal(admin_client, student, remove_student, event_types):
    record_events(admin_client, student, *event_types)

    response = remove_student(admin_client, student)

    assert get_error(response) == (409, "student_has_open_visit")


def test_deleting_the_last_student_revokes_the_invite(
    admin_client, guardian, guardian_client, student
):
    delete_student(admin_client, student)

    assert guardian.invite_status is InviteStatus.REVOKED
    assert guardian_client.get("/students").status_code == 401


@pytest.mark.usefixtures("deleted_student")
def test_guardian_with_another_student_keeps_the_invite(guardian):
    assert guardian.invite_status is InviteStatus.ACCEPTED


def test_inactive_student_keeps_the_history(admin_client, guardian_client, student):
    record_events(admin_client, student, "check_in", "pick_up")

    mark_inactive(admin_client, student)

    assert len(guardian_client.get(f"/students/{student.id}/attendance").json["items"]) == 1


@pytest.mark.usefixtures("deleted_student")
def test_purge_keeps_the_records_for_90_days(clock):
    row_counts = [count_rows(model) for model in PURGED_MODELS]
    clock.shift(timedelta(days=90, seconds=-1))

    purge_deleted_students.delay()

    assert all(row_counts)
    assert [count_rows(model) for model in PURGED_MODELS] == row_counts


@pytest.mark.usefixtures("deleted_student")
def test_purge_leaves_only_the_sibling_after_90_days(clock):
    clock.shift(timedelta(days=90))

    purge_deleted_students.delay()

    assert [count_rows(model) for model in PURGED_MODELS] == [1, 0, 0, 0]


@pytest.mark.parametrize("remove_student", [delete_student, unlink_guardian])
@pytest.mark.parametrize(("day_count", "expected_row_count"), [(89, 1), (90, 0)])
def test_guardian_and_thread_are_purged_90_days_after_the_last_student(
    admin_client, guardian, student, clock, remove_student, day_count, expected_row_count
):
    create_message(guardian)
    remove_student(admin_client, student)
    clock.shift(timedelta(days=day_count))

    purge_deleted_students.delay()

    assert {count_rows(model) for model in (Guardian, Thread, Message)} == {expected_row_count}


def test_purge_keeps_a_guardian_who_has_a_student_again(
    admin_client, center, guardian, student, clock
):
    delete_student(admin_client, student)
    factories.create_student(center, [guardian])
    clock.shift(timedelta(days=90))

    purge_deleted_students.delay()

    assert count_rows(Guardian) == 1


def test_purge_is_on_the_beat_schedule(app):
    assert purge_deleted_students.name in app.extensions["celery"].conf.beat_schedule
