from datetime import timedelta

import pytest

from deskbell.gateways.errors import DeliveryError
from deskbell.localization import Locale
from deskbell.settings import get_settings
from tests.auth.steps import create_signed_in_client
from tests.support import factories
from tests.support.clients import create_client, run_concurrently

EMAIL = "lena@example.com"


def invite_staff_member(client, **overrides):
    body = {"name": "Lena Ortiz", "email": EMAIL, "role": "desk"} | overrides
    return client.post("/staff-members", json=body)


@pytest.fixture
def invited_path(admin_client):
    return f"/staff-members/{invite_staff_member(admin_client).json['id']}"


def test_new_staff_member_is_active_and_has_not_accepted(admin_client):
    response = invite_staff_member(admin_client)

    assert response.status_code == 201
    expected = {"email": EMAIL, "role": "desk", "active": True, "hasAcceptedInvite": False}
    assert response.json.items() >= expected.items()


def test_invited_address_signs_in_with_its_role(admin_client, client):
    invite_staff_member(admin_client)

    invited_client = create_signed_in_client(client, EMAIL)

    assert invited_client.get("/profile").json["membership"]["role"] == "desk"


def test_revoked_invite_opens_no_center(admin_client, client, invited_path):
    admin_client.post(f"{invited_path}/deactivate")

    invited_client = create_signed_in_client(client, EMAIL)

    assert invited_client.get("/profile").json["membership"] is None


def test_invite_email_links_to_staff_sign_in_in_both_parts(admin_client, message_gateway):
    invite_staff_member(admin_client)

    [email] = message_gateway.list_messages(EMAIL)
    expected_url = f"{get_settings().public_url}/invite/staff"
    assert expected_url in email.body
    assert f'href="{expected_url}"' in email.html_body


def test_invite_email_uses_the_locale_of_an_existing_user(admin_client, message_gateway):
    factories.create_user(email=EMAIL, locale=Locale.ES)

    invite_staff_member(admin_client)

    [email] = message_gateway.list_messages(EMAIL)
    assert email.subject == "Únete a Maple Street Learning en Deskbell"


def test_invite_does_not_link_an_existing_user(admin_client):
    factories.create_user(email=EMAIL)

    assert invite_staff_member(admin_client).json["hasAcceptedInvite"] is False


def test_failed_invite_delivery_is_listed(admin_client, message_gateway):
    message_gateway.error_by_recipient[EMAIL] = DeliveryError("no mailbox", is_permanent=True)
    invite_staff_member(admin_client)

    invited_member, _admin = admin_client.get("/staff-members").json["items"]

    assert invited_member["latestInvite"]["deliveryStatus"] == "failed"


@pytest.mark.parametrize("overrides", [{"role": "guardian"}, {"email": "lena"}, {"name": " "}])
def test_invalid_field_is_rejected(admin_client, overrides):
    assert invite_staff_member(admin_client, **overrides).status_code == 422


def test_duplicate_email_is_rejected_in_any_case(admin_client, tutor):
    response = invite_staff_member(admin_client, email=tutor.email.upper())

    assert response.json["code"] == "staff_email_taken"


def test_concurrent_invites_of_one_email_create_one_staff_member(admin):
    clients = [create_client(admin) for _ in range(3)]

    responses = run_concurrently(
        [lambda client=client: invite_staff_member(client) for client in clients]
    )

    assert sorted(response.status_code for response in responses) == [201, 409, 409]


def test_resend_sends_another_email(admin_client, invited_path, message_gateway, clock):
    clock.shift(timedelta(minutes=1))

    admin_client.post(f"{invited_path}/invite")

    assert len(message_gateway.list_messages(EMAIL)) == 2


def test_resend_within_a_minute_is_rate_limited(admin_client, invited_path, clock):
    clock.shift(timedelta(seconds=20))

    response = admin_client.post(f"{invited_path}/invite")

    assert response.status_code == 429
    assert response.headers["Retry-After"] == "40"


def test_accepted_invite_cannot_be_resent(admin_client, tutor):
    response = admin_client.post(f"/staff-members/{tutor.id}/invite")

    assert response.json["code"] == "staff_invite_not_pending"


def test_reactivating_a_revoked_invite_sends_it_again(admin_client, invited_path, message_gateway):
    admin_client.post(f"{invited_path}/deactivate")

    admin_client.post(f"{invited_path}/reactivate")

    assert len(message_gateway.list_messages(EMAIL)) == 2
