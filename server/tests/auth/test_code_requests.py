from collections import Counter
from datetime import timedelta
from functools import partial

import pytest

from deskbell.gateways.errors import DeliveryError
from deskbell.localization import Locale
from deskbell.models.memberships import InviteStatus
from deskbell.settings import get_settings
from tests.auth.steps import receive_code, request_code, submit_code, verify_identifier
from tests.support import factories
from tests.support.clients import get_error, run_concurrently

UNINVITED_PHONE = "+14155550177"


def test_unknown_phone_gets_no_code(client, message_gateway):
    response = request_code(client, UNINVITED_PHONE)

    assert get_error(response) == (403, "no_invite")
    assert message_gateway.list_messages() == []


@pytest.mark.parametrize("invite_status", [None, InviteStatus.REVOKED])
def test_guardian_without_an_open_invite_gets_no_code(client, center, invite_status):
    guardian = factories.create_guardian(center, invite_status=invite_status)

    assert get_error(request_code(client, guardian.phone)) == (403, "no_invite")


def test_code_is_texted_without_an_sms_opt_in(client, invited_guardian, message_gateway):
    response = request_code(client, invited_guardian.phone)

    assert (response.status_code, response.json) == (202, {"resendAfterSeconds": 30})
    assert len(message_gateway.list_messages(invited_guardian.phone)) == 1


@pytest.mark.parametrize("text", ["(415) 555-0132", "415.555.0132", "tel:+1-415-555-0132"])
def test_phone_is_accepted_as_typed(client, center, text):
    factories.create_guardian(center, phone="+14155550132")

    assert request_code(client, text).status_code == 202


def test_invalid_phone_is_rejected(client):
    assert get_error(request_code(client, "555")) == (422, "validation_failed")


def test_any_email_address_gets_a_branded_code(client, message_gateway):
    code = receive_code(client, "new@example.com")

    assert code in message_gateway.list_messages()[0].html_body


def test_sms_follows_accept_language(client, guardian, message_gateway):
    request_code(client, guardian.phone, headers={"Accept-Language": "es-MX,en;q=0.8"})

    assert "es tu código" in message_gateway.list_messages()[0].body


def test_email_follows_accept_language(client, message_gateway):
    request_code(client, "new@example.com", headers={"Accept-Language": "es"})

    assert message_gateway.list_messages()[0].subject == "Tu código para entrar en Deskbell"


def test_sms_falls_back_to_the_language_of_the_invite(client, center, message_gateway):
    guardian = factories.create_guardian(
        center, invite_status=InviteStatus.PENDING, invite_locale=Locale.ES
    )

    request_code(client, guardian.phone)

    assert "es tu código" in message_gateway.list_messages()[0].body


def test_gateway_refusal_is_reported(client, guardian, message_gateway):
    message_gateway.error_by_recipient[guardian.phone] = DeliveryError("4xx", is_permanent=True)

    assert get_error(request_code(client, guardian.phone)) == (422, "code_undeliverable")


def test_undelivered_code_does_not_cancel_the_previous_one(
    client, guardian, message_gateway, clock
):
    code = receive_code(client, guardian.phone)
    clock.shift(timedelta(seconds=30))
    message_gateway.error_by_recipient[guardian.phone] = DeliveryError("503", is_permanent=False)

    request_code(client, guardian.phone)

    assert submit_code(client, guardian.phone, code).status_code == 200


def test_no_code_is_texted_outside_the_allowed_countries(client, center):
    guardian = factories.create_guardian(center, phone="+442079460123")

    assert get_error(request_code(client, guardian.phone)) == (422, "code_undeliverable")


def test_codes_count_toward_the_daily_sms_limit(client, guardian, invited_guardian, monkeypatch):
    monkeypatch.setattr(get_settings(), "sms_daily_limit_per_center", 1)
    request_code(client, guardian.phone)

    assert get_error(request_code(client, invited_guardian.phone)) == (422, "code_undeliverable")


def test_unused_code_delays_the_next_by_30_seconds(client, guardian, clock):
    request_code(client, guardian.phone)
    clock.shift(timedelta(seconds=29))

    response = request_code(client, guardian.phone)

    assert (response.status_code, response.headers["Retry-After"]) == (429, "1")


def test_used_code_does_not_delay_the_next(client, guardian):
    verify_identifier(client, guardian.phone)

    assert request_code(client, guardian.phone).status_code == 202


@pytest.mark.parametrize(("elapsed_minutes", "expected_status"), [(59, 429), (60, 202)])
def test_sixth_code_waits_for_an_hour(client, guardian, clock, elapsed_minutes, expected_status):
    for _ in range(5):
        verify_identifier(client, guardian.phone)
    clock.shift(timedelta(minutes=elapsed_minutes))

    assert request_code(client, guardian.phone).status_code == expected_status


def test_concurrent_requests_send_one_code(app, guardian):
    requests = [partial(request_code, app.test_client(), guardian.phone) for _ in range(10)]

    responses = run_concurrently(requests)

    assert Counter(response.status_code for response in responses) == {202: 1, 429: 9}


def test_no_invite_answers_are_limited_per_client_address(client):
    for _ in range(30):
        request_code(client, factories.generate_phone())

    assert get_error(request_code(client, UNINVITED_PHONE)) == (429, "rate_limited")


def test_codes_to_unknown_email_addresses_are_limited_per_client_address(client):
    for _ in range(10):
        request_code(client, factories.generate_email())

    assert get_error(request_code(client, "new@example.com")) == (429, "rate_limited")


def test_forty_invited_guardians_share_one_client_address(client, center):
    guardians = [
        factories.create_guardian(center, invite_status=InviteStatus.PENDING) for _ in range(40)
    ]

    statuses = {verify_identifier(client, guardian.phone).status_code for guardian in guardians}

    assert statuses == {200}
