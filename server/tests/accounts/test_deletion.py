import pytest
from sqlalchemy import select

from deskbell.extensions import db
from deskbell.models.auth_sessions import AuthSession
from deskbell.models.memberships import InviteStatus, Role
from deskbell.models.unlock_credentials import BiometricKey, Passkey
from deskbell.models.users import User
from tests.accounts.authenticators import FakeAuthenticator
from tests.accounts.steps import register_biometric_key, register_passkey
from tests.auth.steps import INVALID_PIN
from tests.support import factories
from tests.support.clients import create_client, get_error, run_concurrently


def delete_account(client, pin=factories.VALID_PIN):
    return client.post("/account/deletion", json={"pin": pin})


@pytest.mark.parametrize("model", [User, AuthSession, Passkey, BiometricKey])
def test_deletion_removes_the_users_rows(guardian_client, model):
    register_biometric_key(guardian_client)
    register_passkey(guardian_client, FakeAuthenticator())

    delete_account(guardian_client)

    assert db.session.scalars(select(model.id)).all() == []


def test_other_devices_learn_the_reason(guardian_client, guardian):
    other_client = create_client(guardian)

    delete_account(guardian_client)

    assert other_client.get("/profile").json["details"]["reason"] == "account_deleted"


def test_accepted_and_pending_invites_are_revoked(guardian_client, guardian):
    pending_guardian = factories.create_guardian(
        factories.create_center(), phone=guardian.phone, invite_status=InviteStatus.PENDING
    )

    delete_account(guardian_client)

    assert {guardian.invite_status, pending_guardian.invite_status} == {InviteStatus.REVOKED}


def test_sms_consent_is_withdrawn(center):
    guardian = factories.create_guardian(center, sms_opt_in=True)

    delete_account(create_client(guardian))

    assert guardian.sms_opt_in is False


@pytest.mark.usefixtures("student")
def test_center_keeps_the_student_and_the_guardian(guardian_client, admin_client):
    delete_account(guardian_client)

    [student] = admin_client.get("/students").json["items"]
    assert [guardian["name"] for guardian in student["guardians"]] == ["Dana Okafor"]


def test_staff_member_is_kept_as_deactivated(tutor_client, tutor):
    delete_account(tutor_client)

    assert (tutor.active, tutor.user_id) == (False, None)


def test_wrong_pin_keeps_the_user_and_counts_as_a_failure(guardian_client, guardian):
    delete_account(guardian_client, INVALID_PIN)

    assert guardian.user.failed_pin_attempt_count == 1


def test_only_admin_is_refused(admin_client):
    assert get_error(delete_account(admin_client)) == (409, "last_admin")


def test_refused_admin_stays_signed_in(admin_client):
    delete_account(admin_client)

    assert admin_client.get("/profile").status_code == 200


def test_concurrent_deletions_of_both_admins_keep_one(center):
    clients = [create_client(factories.create_staff_member(center, Role.ADMIN)) for _ in range(2)]

    responses = run_concurrently(
        [lambda client=client: delete_account(client) for client in clients]
    )

    assert sorted(response.status_code for response in responses) == [204, 409]
