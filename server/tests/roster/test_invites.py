from datetime import timedelta

import pytest

from deskbell.gateways.errors import DeliveryError
from deskbell.localization import Locale
from deskbell.models.memberships import InviteStatus
from deskbell.outbox.tasks import enqueue_due_outbox_messages
from deskbell.settings import get_settings
from tests.support import factories
from tests.support.clients import connect_socket, create_client, list_socket_payloads
from tests.support.factories import update_row


def fetch_listed_guardian(client, guardian):
    return next(
        item
        for student in client.get("/students").json["items"]
        for item in student["guardians"]
        if item["id"] == str(guardian.id)
    )


def post_invite(client, guardian):
    return client.post(f"/guardians/{guardian.id}/invite")


def test_invite_makes_the_guardian_pending(desk_client, uninvited_guardian):
    assert post_invite(desk_client, uninvited_guardian).json["inviteStatus"] == "pending"


def test_invite_names_the_center_and_no_student(
    center, admin_client, uninvited_guardian, message_gateway
):
    update_row(center, sms_enabled=True)
    update_row(uninvited_guardian, sms_opt_in=True)

    post_invite(admin_client, uninvited_guardian)

    email, sms = message_gateway.sent_messages
    for text in (email.subject, email.body, email.html_body, sms.body):
        assert "Maple Street Learning" in text
        assert "Isla" not in text


def test_invite_link_carries_no_secret(admin_client, uninvited_guardian, message_gateway):
    post_invite(admin_client, uninvited_guardian)

    [email] = message_gateway.sent_messages
    assert f'href="{get_settings().public_url}/invite"' in email.html_body


@pytest.mark.parametrize(
    ("sms_enabled", "sms_opt_in", "expected_sms_count"),
    [(True, True, 1), (True, False, 0), (False, True, 0)],
)
def test_invite_goes_by_sms_only_under_the_sms_rule(
    center,
    admin_client,
    uninvited_guardian,
    message_gateway,
    sms_enabled,
    sms_opt_in,
    expected_sms_count,
):
    update_row(center, sms_enabled=sms_enabled)
    update_row(uninvited_guardian, sms_opt_in=sms_opt_in)

    post_invite(admin_client, uninvited_guardian)

    assert len(message_gateway.list_messages(uninvited_guardian.phone)) == expected_sms_count


def test_invite_without_a_channel_is_pending_with_no_delivery(admin_client, uninvited_guardian):
    update_row(uninvited_guardian, email=None)

    response = post_invite(admin_client, uninvited_guardian)

    assert (response.json["inviteStatus"], response.json["inviteDeliveries"]) == ("pending", [])


def test_list_shows_a_failed_delivery(admin_client, uninvited_guardian, message_gateway):
    message_gateway.error_by_recipient["fiona@example.com"] = DeliveryError(
        "mailbox does not exist", is_permanent=True
    )

    post_invite(admin_client, uninvited_guardian)

    deliveries = fetch_listed_guardian(admin_client, uninvited_guardian)["inviteDeliveries"]
    assert deliveries == [{"channel": "email", "status": "failed"}]


def test_resend_replaces_the_previous_delivery(admin_client, uninvited_guardian, message_gateway):
    post_invite(admin_client, uninvited_guardian)

    post_invite(admin_client, uninvited_guardian)

    deliveries = fetch_listed_guardian(admin_client, uninvited_guardian)["inviteDeliveries"]
    assert deliveries == [{"channel": "email", "status": "sent"}]
    assert len(message_gateway.sent_messages) == 2


def test_resends_are_limited_per_guardian(admin_client, uninvited_guardian, guardian):
    for _ in range(10):
        post_invite(admin_client, uninvited_guardian)

    assert post_invite(admin_client, uninvited_guardian).status_code == 429
    assert post_invite(admin_client, guardian).status_code == 200


def test_invite_is_in_the_language_that_staff_chose(
    admin_client, uninvited_guardian, message_gateway
):
    update_row(uninvited_guardian, invite_locale=Locale.ES)

    post_invite(admin_client, uninvited_guardian)

    assert message_gateway.sent_messages[0].subject == "Maple Street Learning te invitó a Deskbell"


def test_known_user_gets_the_invite_in_their_own_language(
    admin_client, uninvited_guardian, message_gateway
):
    update_row(uninvited_guardian, invite_locale=Locale.EN)
    factories.create_user(phone=uninvited_guardian.phone, locale=Locale.ES)

    post_invite(admin_client, uninvited_guardian)

    assert message_gateway.sent_messages[0].subject == "Maple Street Learning te invitó a Deskbell"


def test_shareable_text_has_the_center_and_the_link(desk_client, uninvited_guardian):
    text = desk_client.get(f"/guardians/{uninvited_guardian.id}/invite-text").json["text"]

    assert text.startswith("Maple Street Learning")
    assert text.endswith(f"{get_settings().public_url}/invite")


@pytest.mark.usefixtures("student")
def test_inviting_an_accepted_guardian_changes_nothing(admin_client, guardian):
    assert post_invite(admin_client, guardian).json["inviteStatus"] == "accepted"


def test_only_an_admin_invites_a_revoked_guardian(admin_client, desk_client, uninvited_guardian):
    update_row(uninvited_guardian, invite_status=InviteStatus.REVOKED)

    assert post_invite(desk_client, uninvited_guardian).status_code == 403
    assert post_invite(admin_client, uninvited_guardian).json["inviteStatus"] == "pending"


def test_guardian_without_students_cannot_be_invited(center, admin_client):
    guardian = factories.create_guardian(center, invite_status=None)

    assert post_invite(admin_client, guardian).json["code"] == "guardian_has_no_students"


def test_invite_refreshes_the_profile_at_another_center(admin_client, uninvited_guardian):
    membership = factories.create_guardian(
        factories.create_center(), phone=uninvited_guardian.phone
    )
    socket = connect_socket(create_client(membership))

    post_invite(admin_client, uninvited_guardian)

    assert list_socket_payloads(socket, "cache:invalidated") == [{"tags": ["profile"]}]


def test_revoking_cancels_a_queued_invite(admin_client, uninvited_guardian, message_gateway, clock):
    message_gateway.error_by_recipient["fiona@example.com"] = DeliveryError(
        "timeout", is_permanent=False
    )
    post_invite(admin_client, uninvited_guardian)
    message_gateway.error_by_recipient.clear()

    admin_client.delete(f"/guardians/{uninvited_guardian.id}/invite")
    clock.shift(timedelta(minutes=1))
    enqueue_due_outbox_messages.delay()

    assert message_gateway.sent_messages == []
