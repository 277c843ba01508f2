from datetime import timedelta
from functools import partial

import pytest

from deskbell.auth.sessions import end_membership_auth_sessions
from deskbell.models.auth_sessions import TerminationReason
from deskbell.models.memberships import InviteStatus, Role
from deskbell.transaction import begin_transaction
from tests.auth.steps import (
    INVALID_PIN,
    create_signed_in_client,
    create_verified_client,
    set_pin,
    submit_invalid_pins,
    submit_pin,
)
from tests.support import factories
from tests.support.clients import (
    connect_socket,
    create_client,
    get_error,
    list_socket_payloads,
    run_concurrently,
)
from tests.support.factories import VALID_PIN


@pytest.fixture
def second_invite(guardian, other_center):
    return factories.create_guardian(
        other_center, phone=guardian.phone, invite_status=InviteStatus.PENDING
    )


@pytest.fixture
def second_membership(guardian, other_center):
    return factories.create_guardian(other_center, phone=guardian.phone, user=guardian.user)


def get_membership_id(client):
    return client.get("/profile").json["membership"]["id"]


def switch_center(client, center):
    return client.put("/profile/center", json={"centerId": str(center.id)})


def decline_invite(client, membership):
    return client.post(f"/memberships/{membership.id}/decline")


def revoke_invite(guardian):
    with begin_transaction():
        guardian.invite_status = InviteStatus.REVOKED
        end_membership_auth_sessions(guardian, TerminationReason.INVITE_REVOKED)


def test_code_alone_does_not_accept_the_invite(client, invited_guardian):
    create_verified_client(client, invited_guardian.phone)

    assert invited_guardian.invite_status is InviteStatus.PENDING


def test_code_and_pin_accept_the_invite(client, invited_guardian):
    create_signed_in_client(client, invited_guardian.phone)

    assert invited_guardian.invite_status is InviteStatus.ACCEPTED


def test_acceptance_refreshes_the_roster_of_staff(client, invited_guardian, desk_client):
    socket = connect_socket(desk_client)

    create_signed_in_client(client, invited_guardian.phone)

    assert list_socket_payloads(socket, "cache:invalidated") == [{"tags": ["students"]}]


def test_invite_revoked_during_the_pin_step_is_refused(client, invited_guardian):
    verified_client = create_verified_client(client, invited_guardian.phone)

    revoke_invite(invited_guardian)

    assert get_error(set_pin(verified_client, VALID_PIN)) == (403, "no_invite")


def test_revocation_is_not_lost_to_a_concurrent_acceptance(client, invited_guardian, admin_client):
    verified_client = create_verified_client(client, invited_guardian.phone)

    run_concurrently(
        [
            partial(set_pin, verified_client, VALID_PIN),
            partial(admin_client.delete, f"/guardians/{invited_guardian.id}/invite"),
        ]
    )

    assert invited_guardian.invite_status is InviteStatus.REVOKED
    assert verified_client.get("/students").status_code in {401, 403}


def test_staff_sign_in_accepts_the_invite(client, center):
    staff_member = factories.create_staff_member(center, Role.DESK, user=None)

    staff_client = create_signed_in_client(client, staff_member.email)

    assert get_membership_id(staff_client) == str(staff_member.id)


def test_deactivated_staff_member_signs_in_to_no_center(client, center):
    staff_member = factories.create_staff_member(center, Role.DESK, active=False)

    staff_client = create_signed_in_client(client, staff_member.email)

    assert staff_client.get("/profile").json["membership"] is None


def test_phone_on_a_staff_record_grants_no_staff_membership(center, guardian, guardian_client):
    factories.create_staff_member(center, Role.ADMIN, phone=guardian.phone, user=None)

    memberships = guardian_client.get("/memberships").json["items"]

    assert [membership["role"] for membership in memberships] == ["guardian"]


def test_email_on_a_guardian_record_grants_no_membership(client, center):
    factories.create_guardian(center, email="dana@example.com")

    staff_client = create_signed_in_client(client, "dana@example.com")

    assert staff_client.get("/memberships").json["items"] == []


def test_sign_in_accepts_only_the_oldest_invite(client, invited_guardian, other_center):
    factories.create_guardian(
        other_center,
        phone=invited_guardian.phone,
        invite_status=InviteStatus.PENDING,
        invited_at=invited_guardian.invited_at - timedelta(days=1),
    )

    response = create_signed_in_client(client, invited_guardian.phone).get("/memberships")

    assert {item["centerName"]: item["isPending"] for item in response.json["items"]} == {
        "Alder Lane Tutoring": False,
        "Maple Street Learning": True,
    }


@pytest.mark.usefixtures("second_invite")
def test_sign_in_prefers_a_membership_to_an_invite(client, guardian):
    assert get_membership_id(create_signed_in_client(client, guardian.phone)) == str(guardian.id)


def test_sign_in_opens_the_last_used_membership(client, guardian, second_membership, clock):
    first_client = create_signed_in_client(client, guardian.phone)
    clock.shift(timedelta(minutes=1))
    switch_center(first_client, second_membership.center)

    second_client = create_signed_in_client(client, guardian.phone)

    assert get_membership_id(second_client) == str(second_membership.id)


def test_pending_invite_cannot_be_opened(guardian_client, second_invite):
    assert switch_center(guardian_client, second_invite.center).status_code == 404


def test_accepted_invite_can_be_opened(guardian_client, second_invite):
    guardian_client.post(f"/memberships/{second_invite.id}/accept")

    switch_center(guardian_client, second_invite.center)

    assert get_membership_id(guardian_client) == str(second_invite.id)


def test_revoked_invite_cannot_be_accepted(guardian_client, second_invite):
    revoke_invite(second_invite)

    assert guardian_client.post(f"/memberships/{second_invite.id}/accept").status_code == 404


def test_declined_invite_is_revoked(guardian_client, second_invite):
    decline_invite(guardian_client, second_invite)

    assert second_invite.invite_status is InviteStatus.REVOKED


def test_declined_staff_invite_is_deactivated(tutor, tutor_client, other_center):
    invite = factories.create_staff_member(other_center, Role.DESK, email=tutor.email, user=None)

    decline_invite(tutor_client, invite)

    assert not invite.active


def test_accepted_invite_cannot_be_declined(guardian_client, second_membership):
    assert decline_invite(guardian_client, second_membership).status_code == 404


def test_switch_disconnects_the_socket_of_the_previous_center(guardian_client, second_membership):
    socket = connect_socket(guardian_client)

    switch_center(guardian_client, second_membership.center)

    assert not socket.is_connected()


def test_two_centers_share_five_pin_attempts(guardian_client, second_membership):
    submit_invalid_pins(guardian_client, attempt_count=4)

    response = submit_pin(create_client(second_membership), INVALID_PIN)

    assert get_error(response) == (423, "pin_locked")


def test_revocation_keeps_an_auth_session_at_the_other_center(guardian, second_membership):
    other_center_client = create_client(second_membership)

    revoke_invite(guardian)

    assert get_membership_id(other_center_client) == str(second_membership.id)


@pytest.mark.usefixtures("second_membership")
def test_revocation_event_reports_the_other_membership(guardian, guardian_client):
    socket = connect_socket(guardian_client)

    revoke_invite(guardian)

    assert socket.queue[0]["args"] == [{"reason": "invite_revoked", "hasOtherMembership": True}]


def test_revocation_event_does_not_count_the_revoked_membership(
    guardian, guardian_client, admin_client
):
    socket = connect_socket(guardian_client)

    admin_client.delete(f"/guardians/{guardian.id}/invite")

    assert socket.queue[0]["args"] == [{"reason": "invite_revoked", "hasOtherMembership": False}]


@pytest.mark.usefixtures("second_membership")
def test_revoked_token_reports_the_other_membership(guardian, guardian_client):
    revoke_invite(guardian)

    assert guardian_client.get("/profile").json["details"]["hasOtherMembership"] is True


def test_revoked_token_does_not_report_a_membership_revoked_later(
    guardian, guardian_client, second_membership
):
    revoke_invite(guardian)

    revoke_invite(second_membership)

    assert guardian_client.get("/profile").json["details"]["hasOtherMembership"] is False


def test_sign_in_after_a_revocation_opens_the_other_center(client, guardian, second_membership):
    revoke_invite(guardian)

    signed_in_client = create_signed_in_client(client, guardian.phone)

    assert get_membership_id(signed_in_client) == str(second_membership.id)


def test_revoked_center_cannot_be_opened(guardian_client, second_membership):
    revoke_invite(second_membership)

    assert switch_center(guardian_client, second_membership.center).status_code == 404


def test_request_for_the_previous_center_is_refused(center, guardian_client, second_membership):
    switch_center(guardian_client, second_membership.center)

    response = guardian_client.get("/students", headers={"X-Expected-Center": str(center.id)})

    assert get_error(response) == (409, "center_changed")
