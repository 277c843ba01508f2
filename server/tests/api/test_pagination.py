import pytest
from sqlalchemy import select

from deskbell.api.pagination import PageQuery, fetch_page
from deskbell.errors import FieldValidationError
from deskbell.models.roster import Student
from tests.support import factories


def fetch_students(cursor=None):
    return fetch_page(select(Student), Student.created_at, PageQuery(cursor=cursor, limit=2))


def test_rows_with_equal_timestamps_each_appear_once(center):
    students = [factories.create_student(center) for _ in range(3)]

    first_page = fetch_students()
    second_page = fetch_students(first_page.next_cursor)

    expected_students = sorted(students, key=lambda student: student.id, reverse=True)
    assert first_page.items + second_page.items == expected_students


def test_full_last_page_has_no_cursor(center):
    factories.create_student(center)
    factories.create_student(center)

    assert fetch_students().next_cursor is None


@pytest.mark.parametrize("cursor", ["x", "é", "WzFd"])
def test_malformed_cursor_is_a_validation_error(cursor):
    with pytest.raises(FieldValidationError):
        fetch_students(cursor)
