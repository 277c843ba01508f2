from datetime import timedelta

import pytest

from deskbell.models.memberships import InviteStatus, Role
from tests.messaging.requests import list_bodies, post_reply, send_inbound_sms
from tests.support import factories
from tests.support.clients import create_client


def test_conversation_runs_both_ways_by_sms(client, guardian, desk_client, message_gateway):
    post_reply(desk_client, guardian, "sms", "Maya is ready.")
    [sent_sms] = message_gateway.list_messages(guardian.phone)

    send_inbound_sms(client, guardian.phone, "5+ min & 100% on my way, Sofía")

    assert sent_sms.body == "Maple Street Learning: Maya is ready."
    assert list_bodies(desk_client, guardian)[-1] == "5+ min & 100% on my way, Sofía"


def test_ucs2_text_is_decoded(client, guardian, desk_client):
    send_inbound_sms(client, guardian.phone, "Sí 👍".encode("utf-16-be"), coding=2)

    assert list_bodies(desk_client, guardian) == ["Sí 👍"]


@pytest.mark.parametrize("prefix", ["", "00"])
def test_sender_matches_without_a_plus_sign(client, guardian, desk_client, prefix):
    send_inbound_sms(client, guardian.phone.replace("+", prefix))

    assert len(list_bodies(desk_client, guardian)) == 1


def test_repeated_callback_makes_one_message(client, guardian, desk_client):
    send_inbound_sms(client, guardian.phone, messageId="sms-1")
    send_inbound_sms(client, guardian.phone, messageId="sms-1")

    assert len(list_bodies(desk_client, guardian)) == 1


@pytest.mark.parametrize("invite_status", [None, InviteStatus.PENDING, InviteStatus.REVOKED])
def test_sms_without_an_accepted_invite_is_ignored(client, center, desk_client, invite_status):
    guardian = factories.create_guardian(center, invite_status=invite_status)

    send_inbound_sms(client, guardian.phone)

    assert list_bodies(desk_client, guardian) == []


@pytest.mark.parametrize("sender", ["+14155550199", "CARRIER"])
def test_unknown_sender_gets_no_reply(client, message_gateway, sender):
    response = send_inbound_sms(client, sender)

    assert (response.status_code, response.text) == (200, "")
    assert message_gateway.list_messages() == []


@pytest.mark.parametrize("text", ["STOP", " stop. ", "Unsubscribe"])
def test_stop_ends_the_opt_in(client, guardian, text):
    send_inbound_sms(client, guardian.phone, text)

    assert not guardian.sms_opt_in


def test_stop_within_a_sentence_keeps_the_opt_in(client, guardian):
    send_inbound_sms(client, guardian.phone, "Stop by the side door?")

    assert guardian.sms_opt_in


def test_start_sets_the_opt_in(client, center):
    guardian = factories.create_guardian(center, sms_opt_in=False)

    send_inbound_sms(client, guardian.phone, "Start")

    assert guardian.sms_opt_in


def test_repeated_start_callback_does_not_undo_a_later_stop(client, guardian):
    send_inbound_sms(client, guardian.phone, "START", messageId="sms-1")
    send_inbound_sms(client, guardian.phone, "STOP")

    send_inbound_sms(client, guardian.phone, "START", messageId="sms-1")

    assert not guardian.sms_opt_in


class TestGuardianAtTwoCenters:
    @pytest.fixture(autouse=True)
    def second_guardian(self, guardian):
        second_center = factories.create_center(name="Alder Lane Tutoring", sms_enabled=True)
        return factories.create_guardian(
            second_center, phone=guardian.phone, user=guardian.user, sms_opt_in=True
        )

    @pytest.fixture
    def second_desk_client(self, second_guardian):
        return create_client(factories.create_staff_member(second_guardian.center, Role.DESK))

    def test_sms_goes_to_the_center_that_texted_last(
        self, client, clock, guardian, desk_client, second_guardian, second_desk_client
    ):
        post_reply(desk_client, guardian, "sms", "From Maple")
        clock.shift(timedelta(minutes=1))
        post_reply(second_desk_client, second_guardian, "sms", "From Alder")

        send_inbound_sms(client, guardian.phone, "OK")

        assert list_bodies(desk_client, guardian) == ["From Maple"]
        assert list_bodies(second_desk_client, second_guardian) == ["From Alder", "OK"]

    def test_sender_is_asked_to_use_the_app_if_neither_texted(
        self, client, guardian, message_gateway
    ):
        send_inbound_sms(client, guardian.phone)

        assert "Deskbell app" in message_gateway.list_messages(guardian.phone)[0].body

    def test_request_to_use_the_app_routes_no_later_sms(
        self, client, guardian, desk_client, second_guardian, second_desk_client
    ):
        send_inbound_sms(client, guardian.phone)
        send_inbound_sms(client, guardian.phone)

        assert list_bodies(desk_client, guardian) == []
        assert list_bodies(second_desk_client, second_guardian) == []

    def test_request_to_use_the_app_is_not_texted_after_stop(
        self, client, guardian, message_gateway
    ):
        send_inbound_sms(client, guardian.phone, "STOP")

        send_inbound_sms(client, guardian.phone)

        assert message_gateway.list_messages() == []

    def test_stop_covers_both_centers(self, client, guardian, second_guardian):
        send_inbound_sms(client, guardian.phone, "STOP")

        assert (guardian.sms_opt_in, second_guardian.sms_opt_in) == (False, False)
