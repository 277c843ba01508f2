from functools import partial
from uuid import uuid4

import pytest

from deskbell.models.memberships import Guardian
from deskbell.models.roster import Student
from tests.support import factories
from tests.support.clients import create_client, run_concurrently
from tests.support.factories import update_row
from tests.support.statements import count_rows


def post_student(client, phone="(415) 555-0148", **fields):
    guardians = [{"name": "Fiona McKay", "phone": phone}]
    return client.post("/students", json={"name": "Isla McKay", "guardians": guardians} | fields)


def test_new_guardian_has_no_invite(desk_client):
    response = post_student(desk_client)

    assert response.status_code == 201
    assert response.json["guardians"][0]["inviteStatus"] is None


@pytest.mark.parametrize(
    "phone", ["(415) 555-0148", "415.555.0148", "1 415 555 0148", "\u202a+1 415-555-0148\u202c"]
)
def test_phone_is_stored_as_e164(admin_client, phone):
    assert post_student(admin_client, phone).json["guardians"][0]["phone"] == "+14155550148"


def test_invalid_phone_is_named(admin_client):
    response = post_student(admin_client, "555")

    assert response.json["details"] == {"fields": {"guardians.0.phone": "invalid_phone"}}


def test_invalid_phone_saves_no_student(admin_client):
    post_student(admin_client, "555")

    assert count_rows(Student) == 0


@pytest.mark.usefixtures("student")
def test_sibling_shares_the_guardian_without_changing_them(admin_client, guardian):
    [item] = post_student(admin_client, guardian.phone).json["guardians"]

    assert (item["id"], item["name"]) == (str(guardian.id), "Dana Okafor")


def test_siblings_created_at_once_share_one_guardian(admin):
    responses = run_concurrently([partial(post_student, create_client(admin)) for _ in range(5)])

    assert {response.status_code for response in responses} == {201}
    assert count_rows(Guardian) == 1


def test_phone_listed_twice_links_one_guardian(admin_client):
    guardians = [{"name": "Fiona", "phone": "4155550148"}, {"name": "Fi", "phone": "+14155550148"}]

    response = post_student(admin_client, guardians=guardians)

    assert [item["name"] for item in response.json["guardians"]] == ["Fiona"]


def test_same_phone_at_another_center_is_another_guardian(admin_client):
    other_guardian = factories.create_guardian(factories.create_center())

    [item] = post_student(admin_client, other_guardian.phone).json["guardians"]

    assert (item["name"], item["inviteStatus"]) == ("Fiona McKay", None)


def test_returning_family_gets_the_new_details_and_stays_revoked(admin_client, guardian, student):
    admin_client.delete(f"/students/{student.id}")

    [item] = post_student(admin_client, guardian.phone).json["guardians"]

    assert (item["name"], item["inviteStatus"]) == ("Fiona McKay", "revoked")


def test_slot_ids_enroll_the_student(center, admin_client):
    slot_id = str(factories.create_slot(center).id)

    response = post_student(admin_client, slotIds=[slot_id])

    assert [slot["id"] for slot in response.json["slots"]] == [slot_id]


@pytest.mark.parametrize(("allow_overfill", "expected_status"), [(False, 409), (True, 201)])
def test_full_slot_needs_a_confirmation(
    center, admin_client, student, allow_overfill, expected_status
):
    slot = factories.create_slot(center, capacity=1)
    factories.create_enrollment(student, slot)

    response = post_student(admin_client, slotIds=[str(slot.id)], allowOverfill=allow_overfill)

    assert response.status_code == expected_status


def test_desk_cannot_overfill_a_slot(center, desk_client, student):
    slot = factories.create_slot(center, capacity=1)
    factories.create_enrollment(student, slot)

    response = post_student(desk_client, slotIds=[str(slot.id)], allowOverfill=True)

    assert response.status_code == 403


def test_slot_of_another_center_is_not_found(admin_client):
    slot = factories.create_slot(factories.create_center())

    assert post_student(admin_client, slotIds=[str(slot.id)]).status_code == 404


def test_update_leaves_omitted_fields_unchanged(admin_client, student):
    update_row(student, health_note="Peanut allergy")

    response = admin_client.patch(f"/students/{student.id}", json={"grade": "4"})

    assert (response.json["grade"], response.json["healthNote"]) == ("4", "Peanut allergy")


def test_empty_text_clears_a_field(admin_client, student):
    update_row(student, health_note="Peanut allergy")

    response = admin_client.patch(f"/students/{student.id}", json={"healthNote": " "})

    assert response.json["healthNote"] is None


def test_resubmitted_form_does_not_add_the_student_twice(admin_client):
    body = {"name": "Maya Okafor", "guardians": [], "clientStudentId": uuid4()}
    admin_client.post("/students", json=body)

    assert admin_client.post("/students", json=body).json["code"] == "student_already_added"
