from collections import Counter
from datetime import timedelta
from functools import partial

from sqlalchemy import select

from deskbell.auth.codes import issue_code
from deskbell.extensions import db
from deskbell.models.auth_sessions import AuthSession
from deskbell.models.memberships import InviteStatus
from deskbell.models.verification_codes import CodePurpose
from tests.auth.steps import (
    build_wrong_code,
    receive_code,
    request_code,
    submit_code,
    submit_wrong_codes,
    verify_identifier,
)
from tests.support import factories
from tests.support.clients import get_error, run_concurrently


def fail_codes(client, clock, phone, attempt_counts, interval):
    """For each count, request a code, guess it wrongly that many times, and wait for interval."""
    for attempt_count in attempt_counts:
        code = receive_code(client, phone)
        submit_wrong_codes(client, phone, code, attempt_count)
        clock.shift(interval)
    return code


def test_new_user_is_asked_to_set_a_pin(client, invited_guardian):
    assert verify_identifier(client, invited_guardian.phone).json["nextStep"] == "set_pin"


def test_returning_user_is_asked_to_enter_the_pin(client, guardian):
    assert verify_identifier(client, guardian.phone).json["nextStep"] == "enter_pin"


def test_verification_names_the_inviting_center(client, invited_guardian):
    response = verify_identifier(client, invited_guardian.phone)

    assert response.json["invitingCenterName"] == "Maple Street Learning"


def test_verification_stores_the_device_name(client, guardian):
    verify_identifier(client, guardian.phone, deviceName="Pixel 9")

    assert db.session.scalar(select(AuthSession.device_name)) == "Pixel 9"


def test_email_address_is_case_insensitive(client, admin):
    code = receive_code(client, admin.email)

    assert submit_code(client, admin.email.upper(), code).json["nextStep"] == "enter_pin"


def test_wrong_code_reports_the_remaining_attempts(client, guardian):
    code = receive_code(client, guardian.phone)

    response = submit_code(client, guardian.phone, build_wrong_code(code))

    assert get_error(response) == (401, "invalid_code")
    assert response.json["details"] == {"attemptsRemaining": 4}


def test_code_expires_after_ten_minutes(client, guardian, clock):
    code = receive_code(client, guardian.phone)
    clock.shift(timedelta(minutes=10))

    assert get_error(submit_code(client, guardian.phone, code)) == (401, "code_expired")


def test_code_works_once(client, guardian):
    code = receive_code(client, guardian.phone)
    submit_code(client, guardian.phone, code)

    assert get_error(submit_code(client, guardian.phone, code)) == (401, "invalid_code")


def test_twenty_concurrent_verifications_give_one_token(app, client, guardian):
    code = receive_code(client, guardian.phone)
    requests = [partial(submit_code, app.test_client(), guardian.phone, code) for _ in range(20)]

    responses = run_concurrently(requests)

    assert Counter(response.status_code for response in responses) == {200: 1, 401: 19}


def test_new_code_cancels_the_previous_one(client, guardian, clock):
    previous_code = receive_code(client, guardian.phone)
    clock.shift(timedelta(seconds=30))

    receive_code(client, guardian.phone)

    assert get_error(submit_code(client, guardian.phone, previous_code)) == (401, "invalid_code")


def test_code_for_another_purpose_does_not_sign_in(client, admin):
    code = issue_code(CodePurpose.CONTACT_EMAIL, admin.email)
    db.session.commit()

    assert get_error(submit_code(client, admin.email, code)) == (401, "invalid_code")


def test_code_is_refused_after_the_invite_is_revoked(client, invited_guardian):
    code = receive_code(client, invited_guardian.phone)
    invited_guardian.invite_status = InviteStatus.REVOKED
    factories.save_row(invited_guardian)

    assert get_error(submit_code(client, invited_guardian.phone, code)) == (403, "no_invite")


def test_five_failures_end_a_code(client, guardian):
    code = receive_code(client, guardian.phone)

    submit_wrong_codes(client, guardian.phone, code, attempt_count=5)

    assert get_error(submit_code(client, guardian.phone, code)) == (401, "code_expired")


def test_twenty_concurrent_wrong_codes_get_five_guesses(app, client, guardian):
    code = build_wrong_code(receive_code(client, guardian.phone))
    requests = [partial(submit_code, app.test_client(), guardian.phone, code) for _ in range(20)]

    error_codes = [response.json["code"] for response in run_concurrently(requests)]

    assert Counter(error_codes) == {"invalid_code": 5, "code_expired": 15}


def test_ten_failures_across_codes_block_the_correct_code(client, guardian, clock):
    code = fail_codes(client, clock, guardian.phone, [4, 4, 2], timedelta(minutes=1))

    assert get_error(submit_code(client, guardian.phone, code)) == (429, "rate_limited")


def test_ten_failures_in_an_hour_block_for_an_hour(client, guardian, clock):
    fail_codes(client, clock, guardian.phone, [5, 5], timedelta(minutes=20))

    response = request_code(client, guardian.phone)

    assert int(response.headers["Retry-After"]) == timedelta(minutes=40).total_seconds()


def test_block_ends_after_its_period(client, guardian, clock):
    fail_codes(client, clock, guardian.phone, [5, 5], timedelta(minutes=20))
    clock.shift(timedelta(minutes=40))

    assert verify_identifier(client, guardian.phone).status_code == 200


def test_twenty_failures_in_a_day_block_for_a_day(client, guardian, clock):
    fail_codes(client, clock, guardian.phone, [5, 5, 5, 5], timedelta(hours=2))

    response = request_code(client, guardian.phone)

    assert int(response.headers["Retry-After"]) == timedelta(hours=22).total_seconds()
