from datetime import timedelta

import pytest

from deskbell.attendance.tasks import send_alert_fallbacks
from deskbell.gateways.errors import DeliveryError
from deskbell.models.centers import SubscriptionStatus
from deskbell.models.memberships import InviteStatus
from deskbell.models.notifications import Notification
from deskbell.models.outbox import OutboxMessage
from tests.support import factories
from tests.support.attendance import record_events
from tests.support.clients import connect_socket, create_client, list_socket_payloads
from tests.support.factories import update_row
from tests.support.statements import count_rows

NEW_PHONE = "+442079460958"

pytestmark = pytest.mark.usefixtures("student")


def revoke_invite(client, guardian):
    return client.delete(f"/guardians/{guardian.id}/invite")


def put_guardian(client, guardian, **fields):
    body = {"name": guardian.name, "phone": guardian.phone, "email": guardian.email} | fields
    return client.put(f"/guardians/{guardian.id}", json=body)


def change_phone(client, guardian):
    return put_guardian(client, guardian, phone=NEW_PHONE)


def unlink_guardian(client, student, guardian):
    return client.delete(f"/students/{student.id}/guardians/{guardian.id}")


@pytest.mark.parametrize(
    ("end_access", "expected_reason"),
    [(revoke_invite, "invite_revoked"), (change_phone, "phone_changed")],
)
def test_auth_session_ends_with_the_reason(
    admin_client, guardian, guardian_client, end_access, expected_reason
):
    end_access(admin_client, guardian)

    response = guardian_client.get("/students")

    assert (response.status_code, response.json["details"]["reason"]) == (401, expected_reason)


@pytest.mark.parametrize("end_access", [revoke_invite, change_phone])
def test_socket_is_disconnected(admin_client, guardian, guardian_client, end_access):
    socket = connect_socket(guardian_client)

    end_access(admin_client, guardian)

    assert not socket.is_connected()


@pytest.mark.parametrize("end_access", [revoke_invite, change_phone])
def test_other_center_is_unaffected(admin_client, guardian, end_access):
    other_client = create_client(
        factories.create_guardian(
            factories.create_center(), phone=guardian.phone, user=guardian.user
        )
    )

    end_access(admin_client, guardian)

    assert other_client.get("/students").status_code == 200


def test_revoking_deletes_the_guardians_notifications(admin_client, guardian, student):
    record_events(admin_client, student, "check_in")
    assert count_rows(Notification) == 1

    revoke_invite(admin_client, guardian)

    assert count_rows(Notification) == 0


def test_revoking_cancels_an_alert_that_awaits_a_retry(
    center, admin_client, guardian, student, message_gateway, clock
):
    update_row(center, sms_enabled=True)
    update_row(guardian, sms_opt_in=True)
    message_gateway.error_by_recipient[guardian.phone] = DeliveryError(
        "timeout", is_permanent=False
    )
    record_events(admin_client, student, "check_in")
    clock.shift(timedelta(seconds=6))
    send_alert_fallbacks.delay()
    assert count_rows(OutboxMessage) == 1

    revoke_invite(admin_client, guardian)

    assert count_rows(OutboxMessage) == 0


def test_inviting_again_does_not_restore_the_old_token(admin_client, guardian, guardian_client):
    revoke_invite(admin_client, guardian)

    admin_client.post(f"/guardians/{guardian.id}/invite")

    assert guardian_client.get("/students").status_code == 401


def test_revoking_works_without_a_subscription(center, admin_client, guardian):
    update_row(center, subscription_status=SubscriptionStatus.CANCELED)

    assert revoke_invite(admin_client, guardian).json["inviteStatus"] == "revoked"


def test_changed_phone_needs_a_new_invite(admin_client, client, guardian):
    change_phone(admin_client, guardian)

    assert client.post("/auth/code", json={"phone": NEW_PHONE}).json["code"] == "no_invite"


def test_changed_phone_ends_the_sms_consent(admin_client, guardian):
    update_row(guardian, sms_opt_in=True)

    change_phone(admin_client, guardian)

    assert not guardian.sms_opt_in


def test_changed_phone_keeps_a_revocation(admin_client, guardian):
    revoke_invite(admin_client, guardian)

    assert change_phone(admin_client, guardian).json["inviteStatus"] == "revoked"


def test_phone_of_another_guardian_is_refused(center, admin_client, guardian):
    factories.create_guardian(center, phone=NEW_PHONE)

    assert change_phone(admin_client, guardian).json["code"] == "guardian_phone_in_use"


def test_changed_name_keeps_the_auth_session(admin_client, guardian, guardian_client):
    put_guardian(admin_client, guardian, name="Dana Okafor-Reyes")

    assert guardian_client.get("/profile").json["membership"]["name"] == "Dana Okafor-Reyes"


def test_changed_email_clears_the_delivery_to_the_old_address(admin_client, uninvited_guardian):
    admin_client.post(f"/guardians/{uninvited_guardian.id}/invite")

    response = put_guardian(admin_client, uninvited_guardian, email="mckay@example.com")

    assert response.json["inviteDeliveries"] == []


def test_added_guardian_sees_the_student(center, admin_client, guardian, guardian_client):
    sibling = factories.create_student(center)

    admin_client.post(
        f"/students/{sibling.id}/guardians", json={"name": "Dana", "phone": guardian.phone}
    )

    assert len(guardian_client.get("/students").json["items"]) == 2


def test_unlinked_guardian_keeps_only_their_other_student(
    center, admin_client, guardian, guardian_client, student
):
    sibling = factories.create_student(center, [guardian])

    unlink_guardian(admin_client, student, guardian)

    items = guardian_client.get("/students").json["items"]
    assert [item["id"] for item in items] == [str(sibling.id)]


def test_open_socket_receives_nothing_about_an_unlinked_student(
    center, admin_client, guardian, guardian_client, student
):
    sibling = factories.create_student(center, [guardian])
    socket = connect_socket(guardian_client)

    unlink_guardian(admin_client, student, guardian)
    record_events(admin_client, student, "check_in")
    record_events(admin_client, sibling, "check_in")

    payloads = list_socket_payloads(socket, "attendance:updated")
    assert [payload["studentId"] for payload in payloads] == [str(sibling.id)]


def test_unlinking_the_last_student_revokes_the_invite(admin_client, guardian, student):
    unlink_guardian(admin_client, student, guardian)

    assert guardian.invite_status is InviteStatus.REVOKED


def test_unlinking_works_without_a_subscription(center, admin_client, guardian, student):
    update_row(center, subscription_status=SubscriptionStatus.CANCELED)

    assert unlink_guardian(admin_client, student, guardian).json["guardians"] == []
