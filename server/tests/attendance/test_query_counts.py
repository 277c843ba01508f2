from deskbell.extensions import db
from deskbell.models.memberships import Role
from deskbell.models.roster import Student
from deskbell.models.scheduling import Enrollment
from tests.attendance.helpers import TODAY, build_event, list_today, sync_events
from tests.support import factories
from tests.support.clients import create_client
from tests.support.statements import count_statements


def create_enrolled_center(student_count):
    """Return a desk client and the students of a new center."""
    center = factories.create_center()
    slot = factories.create_slot(center)
    guardian = factories.create_guardian(center)
    students = [
        Student(center=center, name=f"Student {index}", guardians=[guardian])
        for index in range(student_count)
    ]
    db.session.add_all(Enrollment(student=item, slot=slot, starts_on=TODAY) for item in students)
    return create_client(factories.create_staff_member(center, Role.DESK)), students


def count_today_statements(student_count):
    client, students = create_enrolled_center(student_count)
    sync_events(client, *(build_event("check_out", student) for student in students[::10]))
    assert len(list_today(client)) == student_count
    return count_statements(lambda: list_today(client))


def count_sync_statements(student_count):
    client, students = create_enrolled_center(student_count)
    events = [build_event("check_in", student) for student in students]
    return count_statements(lambda: sync_events(client, *events))


def test_today_has_the_same_query_count_for_10_and_1000_students(database):
    assert count_today_statements(10) == count_today_statements(1000)


def test_sync_has_the_same_query_count_for_1_and_200_events(database):
    assert count_sync_statements(1) == count_sync_statements(200)
