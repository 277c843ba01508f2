from datetime import date

import pytest

from deskbell.models.roster import PickupContact
from tests.support import factories
from tests.support.statements import count_statements


@pytest.fixture
def detailed_student(center, guardian):
    return factories.create_student(
        center,
        [guardian, factories.create_guardian(center, name="Chidi Okafor")],
        name="Maya Okafor",
        may_leave_alone=True,
        pickup_restriction="Only her parents",
        health_note="Peanut allergy",
        staff_notes="Invoice overdue",
        pickup_contacts=[PickupContact(name="Ruth Okafor", phone="+14155550134")],
    )


def count_list_queries(client):
    return count_statements(lambda: client.get("/students"))


@pytest.mark.usefixtures("detailed_student")
def test_desk_sees_guardians_and_pickup_contacts(desk_client):
    [item] = desk_client.get("/students").json["items"]

    assert {guardian["name"] for guardian in item["guardians"]} == {"Dana Okafor", "Chidi Okafor"}
    assert item["pickupContacts"][0]["phone"] == "+14155550134"


@pytest.mark.usefixtures("detailed_student")
def test_tutor_sees_safety_notes(tutor_client):
    [item] = tutor_client.get("/students").json["items"]

    assert item["healthNote"] == "Peanut allergy"
    assert item["pickupRestriction"] == "Only her parents"
    assert item["mayLeaveAlone"] is True


@pytest.mark.usefixtures("detailed_student")
def test_tutor_sees_no_contact_details_or_staff_notes(tutor_client):
    [item] = tutor_client.get("/students").json["items"]

    assert (item["guardians"], item["pickupContacts"], item["staffNotes"]) == ([], [], None)


def test_guardian_sees_no_staff_field_and_no_other_guardian(guardian_client, detailed_student):
    [item] = guardian_client.get("/students").json["items"]

    filled_fields = {field: value for field, value in item.items() if value}
    assert filled_fields == {"id": str(detailed_student.id), "name": "Maya Okafor", "active": True}


def test_guardian_sees_only_own_students(center, guardian_client, student):
    factories.create_student(center, [factories.create_guardian(center)])

    items = guardian_client.get("/students").json["items"]

    assert [item["id"] for item in items] == [str(student.id)]


@pytest.mark.parametrize(
    ("enrollment_dates", "expected_slot_count"),
    [
        ({"starts_on": date(2027, 1, 13)}, 1),
        ({"ends_on": date(2027, 1, 13)}, 1),
        ({"starts_on": date(2027, 1, 14)}, 0),
        ({"ends_on": date(2027, 1, 12)}, 0),
    ],
)
def test_slots_are_those_enrolled_today(
    center, student, guardian_client, enrollment_dates, expected_slot_count
):
    factories.create_enrollment(student, factories.create_slot(center), **enrollment_dates)

    [item] = guardian_client.get("/students").json["items"]

    assert len(item["slots"]) == expected_slot_count


@pytest.mark.usefixtures("student")
def test_query_count_is_independent_of_student_count(center, admin_client):
    query_count_for_one = count_list_queries(admin_client)
    for _ in range(10):
        student = factories.create_student(center, [factories.create_guardian(center)])
        factories.create_enrollment(student, factories.create_slot(center))

    assert count_list_queries(admin_client) == query_count_for_one
