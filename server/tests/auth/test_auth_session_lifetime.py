from datetime import timedelta

from sqlalchemy import select

from deskbell.auth.tasks import delete_expired_auth_sessions, delete_expired_codes
from deskbell.extensions import db
from deskbell.models.auth_sessions import AuthSession, AuthSessionState
from deskbell.models.verification_codes import CodeFailure, VerificationCode
from tests.auth.steps import create_verified_client, receive_code, submit_pin, submit_wrong_codes
from tests.support.clients import create_client, get_error
from tests.support.factories import VALID_PIN
from tests.support.statements import count_rows


def test_token_from_a_code_reads_nothing(client, guardian):
    verified_client = create_verified_client(client, guardian.phone)

    assert get_error(verified_client.get("/profile")) == (403, "pin_required")


def test_token_from_a_code_expires_after_ten_minutes(client, guardian, clock):
    verified_client = create_verified_client(client, guardian.phone)
    clock.shift(timedelta(minutes=10))

    assert get_error(submit_pin(verified_client, VALID_PIN)) == (401, "unauthenticated")


def test_sign_in_on_a_second_device_keeps_the_first(client, guardian, guardian_client):
    submit_pin(create_verified_client(client, guardian.phone), VALID_PIN)

    assert guardian_client.get("/profile").status_code == 200


def test_sign_out_ends_the_token(guardian_client):
    guardian_client.post("/auth/sign-out")

    assert guardian_client.get("/profile").json["details"]["reason"] == "signed_out"


def test_auth_session_ends_after_90_days_unused(guardian_client, clock):
    clock.shift(timedelta(days=90))

    assert guardian_client.get("/profile").json["details"] == {"reason": "expired"}


def test_use_extends_an_auth_session(guardian_client, clock):
    clock.shift(timedelta(days=89))
    guardian_client.get("/profile")
    clock.shift(timedelta(days=89))

    assert guardian_client.get("/profile").status_code == 200


def test_task_deletes_auth_sessions_that_never_passed_the_pin(guardian, clock):
    create_client(guardian, AuthSessionState.PIN_REQUIRED)
    create_client(guardian, AuthSessionState.ACTIVE)
    clock.shift(timedelta(minutes=10))

    delete_expired_auth_sessions.delay()

    assert list(db.session.scalars(select(AuthSession.state))) == [AuthSessionState.ACTIVE]


def test_task_deletes_idle_auth_sessions(guardian, clock):
    create_client(guardian)
    clock.shift(timedelta(days=90))

    delete_expired_auth_sessions.delay()

    assert count_rows(AuthSession) == 0


def test_task_deletes_an_old_code_but_keeps_its_failures(client, guardian, clock):
    submit_wrong_codes(client, guardian.phone, receive_code(client, guardian.phone), 1)
    clock.shift(timedelta(hours=1))

    delete_expired_codes.delay()

    assert (count_rows(VerificationCode), count_rows(CodeFailure)) == (0, 1)


def test_task_deletes_failures_that_no_limit_counts(client, guardian, clock):
    submit_wrong_codes(client, guardian.phone, receive_code(client, guardian.phone), 1)
    clock.shift(timedelta(days=2))

    delete_expired_codes.delay()

    assert count_rows(CodeFailure) == 0
