import pytest

from deskbell.models.centers import SubscriptionStatus
from deskbell.models.roster import PickupContact
from tests.support import factories
from tests.support.clients import collect_invalidated_tags, connect_socket
from tests.support.factories import update_row


@pytest.fixture
def contact(student):
    return factories.save_row(PickupContact(student_id=student.id, name="Ruth Okafor"))


@pytest.fixture
def canceled_center(center):
    return update_row(center, subscription_status=SubscriptionStatus.CANCELED)


def put_restriction(client, student, text):
    return client.put(
        f"/students/{student.id}/pickup-restriction", json={"pickupRestriction": text}
    )


def test_contact_is_added_with_an_e164_phone(admin_client, student):
    body = {"name": "Ruth Okafor", "relation": "Grandmother", "phone": "415 555 0134"}

    response = admin_client.post(f"/students/{student.id}/pickup-contacts", json=body)

    assert response.json["pickupContacts"][0]["phone"] == "+14155550134"


def test_contact_is_edited_in_place(admin_client, student, contact):
    path = f"/students/{student.id}/pickup-contacts/{contact.id}"

    [item] = admin_client.put(path, json={"name": "Ruth Adeyemi"}).json["pickupContacts"]

    assert (item["id"], item["name"]) == (str(contact.id), "Ruth Adeyemi")


def test_contact_of_another_student_is_not_found(center, admin_client, contact):
    other_student = factories.create_student(center)

    response = admin_client.delete(f"/students/{other_student.id}/pickup-contacts/{contact.id}")

    assert response.status_code == 404


def test_empty_restriction_removes_it(admin_client, student):
    put_restriction(admin_client, student, "Only her mother")

    assert put_restriction(admin_client, student, "").json["pickupRestriction"] is None


def test_restriction_is_signaled_to_staff_only(admin_client, desk_client, guardian_client, student):
    desk_socket, guardian_socket = connect_socket(desk_client), connect_socket(guardian_client)

    put_restriction(admin_client, student, "Only her mother")

    assert "students" in collect_invalidated_tags(desk_socket)
    assert guardian_socket.get_received() == []


@pytest.mark.usefixtures("canceled_center")
def test_restriction_can_be_set_without_a_subscription(admin_client, student):
    response = put_restriction(admin_client, student, "Only her mother")

    assert response.json["pickupRestriction"] == "Only her mother"


@pytest.mark.usefixtures("canceled_center")
def test_contact_can_be_removed_without_a_subscription(admin_client, student, contact):
    response = admin_client.delete(f"/students/{student.id}/pickup-contacts/{contact.id}")

    assert response.json["pickupContacts"] == []


@pytest.mark.usefixtures("canceled_center")
def test_other_edits_need_a_subscription(admin_client, student):
    response = admin_client.patch(f"/students/{student.id}", json={"mayLeaveAlone": True})

    assert response.status_code == 402
