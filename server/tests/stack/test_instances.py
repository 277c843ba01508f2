"""Requests go to the first instance, and sockets to the second."""

from deskbell.auth.sessions import end_membership_auth_sessions
from deskbell.models.auth_sessions import TerminationReason
from deskbell.transaction import begin_transaction
from dev.stack.processes import wait_until
from tests.stack.clients import send_event, send_request, wait_for_sms


def test_check_in_reaches_a_socket_on_another_instance(stack, family, open_app):
    app = open_app(stack.instances[1], family.guardian)

    send_event(stack.instances[0], family, "check_in")

    wait_until(lambda: "attendance:updated" in app.event_names, "the app receives the event")
    assert app.list_statuses(family.student.id) == ["checked_in"]


def test_revocation_disconnects_a_socket_on_another_instance(stack, family, open_app):
    app = open_app(stack.instances[1], family.guardian)

    send_request(stack.instances[0], family.admin, f"DELETE /guardians/{family.guardian.id}/invite")

    wait_until(lambda: "unauthenticated" in app.refusal_codes, "the reconnect is refused")
    assert "auth:ended" in app.event_names


def test_revocation_that_was_never_published_disconnects_the_socket(stack, family, open_app):
    app = open_app(stack.instances[1], family.guardian)

    # This process has no connection to Redis, like an instance killed right after its commit.
    with begin_transaction():
        end_membership_auth_sessions(family.guardian, TerminationReason.INVITE_REVOKED)

    wait_until(lambda: "unauthenticated" in app.refusal_codes, "the reconnect is refused")
    assert not app.is_connected


def test_worker_texts_an_alert_that_no_app_acknowledged(stack, family):
    send_event(stack.instances[0], family, "check_in")

    assert "checked in" in wait_for_sms(stack, family.guardian.phone).body
