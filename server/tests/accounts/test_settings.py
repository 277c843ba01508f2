import re
from datetime import timedelta

import pytest

from deskbell.models.notifications import NotificationCategory
from tests.auth.steps import build_wrong_code, receive_code, submit_code
from tests.support import factories
from tests.support.clients import collect_invalidated_tags, connect_socket, create_client, get_error

EMAIL = "dana@example.com"


def get_account_settings(client):
    return client.get("/account/settings").json


def set_preference(client, category, enabled):
    return client.put(f"/account/notification-preferences/{category}", json={"enabled": enabled})


def request_email_code(client, email=EMAIL):
    return client.post("/account/contact-email/code", json={"email": email})


def confirm_email(client, code, email=EMAIL):
    return client.put("/account/contact-email", json={"email": email, "code": code})


@pytest.fixture
def email_code(guardian_client, message_gateway):
    request_email_code(guardian_client)
    return re.search(r"\d{6}", message_gateway.list_messages(EMAIL)[0].body).group()


def test_new_guardian_has_every_category_and_no_other_channel(guardian_client):
    assert get_account_settings(guardian_client) == {
        "disabledCategories": [],
        "smsOptIn": False,
        "contactEmail": None,
        "suggestedEmail": None,
    }


@pytest.mark.parametrize("category", list(NotificationCategory))
def test_category_can_be_disabled(guardian_client, category):
    set_preference(guardian_client, category, enabled=False)

    assert get_account_settings(guardian_client)["disabledCategories"] == [category]


def test_category_can_be_enabled_again(guardian_client):
    set_preference(guardian_client, "pickup", enabled=False)

    set_preference(guardian_client, "pickup", enabled=True)

    assert get_account_settings(guardian_client)["disabledCategories"] == []


def test_marketing_is_not_a_category(guardian_client):
    assert set_preference(guardian_client, "marketing", enabled=True).status_code == 422


def test_staff_settings_work_with_an_expired_subscription(desk_client, clock):
    clock.shift(timedelta(days=40))

    assert set_preference(desk_client, "message", enabled=False).status_code == 204


def test_sms_opt_in_applies_to_the_current_center_only(guardian_client, guardian):
    other_membership = factories.create_guardian(
        factories.create_center(), phone=guardian.phone, user=guardian.user
    )

    guardian_client.put("/account/sms-opt-in", json={"enabled": True})

    assert (guardian.sms_opt_in, other_membership.sms_opt_in) == (True, False)


def test_sms_opt_in_refreshes_the_settings_on_other_devices(guardian_client, guardian):
    socket = connect_socket(create_client(guardian))

    guardian_client.put("/account/sms-opt-in", json={"enabled": True})

    assert collect_invalidated_tags(socket) == {"accountSettings"}


def test_locale_is_saved(guardian_client):
    guardian_client.put("/account/locale", json={"locale": "es"})

    assert guardian_client.get("/profile").json["user"]["locale"] == "es"


def test_emailed_code_confirms_the_contact_email(guardian_client, email_code):
    confirm_email(guardian_client, email_code)

    assert get_account_settings(guardian_client)["contactEmail"] == EMAIL


def test_wrong_code_does_not_confirm_the_contact_email(guardian_client, email_code):
    confirm_email(guardian_client, build_wrong_code(email_code))

    assert get_account_settings(guardian_client)["contactEmail"] is None


def test_code_does_not_confirm_another_address(guardian_client, email_code):
    response = confirm_email(guardian_client, email_code, "other@example.com")

    assert get_error(response) == (401, "invalid_code")


def test_contact_email_code_does_not_sign_in(client, email_code):
    assert get_error(submit_code(client, EMAIL, email_code)) == (401, "invalid_code")


def test_sign_in_code_does_not_confirm_a_contact_email(client, guardian_client):
    response = confirm_email(guardian_client, receive_code(client, EMAIL))

    assert get_error(response) == (401, "invalid_code")


def test_contact_email_can_be_removed(guardian_client, email_code):
    confirm_email(guardian_client, email_code)

    guardian_client.delete("/account/contact-email")

    assert get_account_settings(guardian_client)["contactEmail"] is None


def test_codes_to_different_addresses_are_limited_per_user(guardian_client):
    statuses = [
        request_email_code(guardian_client, factories.generate_email()).status_code
        for _ in range(11)
    ]

    assert statuses == [202] * 10 + [429]
