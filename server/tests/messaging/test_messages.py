from functools import partial
from uuid import uuid4

import pytest

from deskbell.models.centers import SubscriptionStatus
from tests.messaging.factories import create_message
from tests.messaging.requests import list_bodies, list_messages, post_message, post_reply
from tests.support import factories
from tests.support.clients import (
    connect_socket,
    create_client,
    list_socket_payloads,
    run_concurrently,
)


@pytest.fixture
def co_guardian_client(center, guardian):
    co_guardian = factories.create_guardian(center, name="Chidi Okafor")
    factories.create_student(center, [guardian, co_guardian])
    return create_client(co_guardian)


def test_conversation_runs_both_ways_in_the_app(guardian, guardian_client, desk_client):
    post_message(guardian_client, "Is Maya’s bottle there?")
    post_reply(desk_client, guardian, body="It’s at the desk.")

    assert list_bodies(guardian_client, guardian) == [
        "Is Maya’s bottle there?",
        "It’s at the desk.",
    ]


def test_resend_returns_the_first_message(guardian, guardian_client):
    resend = partial(post_message, guardian_client, clientMessageId=uuid4())

    assert resend().json == resend().json
    assert len(list_messages(guardian_client, guardian)) == 1


def test_concurrent_resends_send_one_sms(guardian, desk_client, message_gateway):
    resend = partial(
        post_message, desk_client, guardianId=guardian.id, channel="sms", clientMessageId=uuid4()
    )

    responses = run_concurrently([resend] * 4)

    assert len({response.json["id"] for response in responses}) == 1
    assert len(message_gateway.list_messages(guardian.phone)) == 1


@pytest.mark.parametrize("body", ["", "  \n", "a" * 2001, "a\x00b"])
def test_invalid_body_is_rejected(guardian_client, body):
    assert post_message(guardian_client, body).status_code == 422


def test_staff_message_needs_a_guardian_id(desk_client):
    assert post_message(desk_client).json["details"]["fields"] == {"guardianId": "missing"}


def test_guardian_message_always_uses_the_app_channel(guardian_client):
    assert post_message(guardian_client, channel="sms").json["channel"] == "app"


def test_next_page_continues_with_older_messages(guardian, guardian_client):
    for body in ("first", "second", "third"):
        create_message(guardian, body=body)
    path = f"/threads/{guardian.id}/messages"
    cursor = guardian_client.get(path, query_string={"limit": 2}).json["nextCursor"]

    response = guardian_client.get(path, query_string={"cursor": cursor})

    assert [message["body"] for message in response.json["items"]] == ["first"]


def test_co_guardian_cannot_read_the_thread(guardian_client, co_guardian_client):
    thread_id = post_message(guardian_client).json["threadId"]

    assert co_guardian_client.get(f"/threads/{thread_id}/messages").status_code == 404


def test_co_guardian_cannot_write_to_the_thread(guardian, co_guardian_client):
    assert post_reply(co_guardian_client, guardian).status_code == 404


@pytest.mark.parametrize("client_name", ["co_guardian_client", "tutor_client"])
def test_socket_outside_the_thread_receives_nothing(
    request, client_name, guardian, guardian_client, desk_client
):
    socket = connect_socket(request.getfixturevalue(client_name))

    post_message(guardian_client)
    post_reply(desk_client, guardian)

    assert socket.get_received() == []


@pytest.mark.parametrize("client_name", ["guardian_client", "desk_client", "admin_client"])
def test_participant_receives_the_message_live(request, client_name, guardian_client):
    socket = connect_socket(request.getfixturevalue(client_name))

    message = post_message(guardian_client).json

    assert list_socket_payloads(socket, "message:new") == [message]


def test_guardian_message_notifies_the_desk(guardian, guardian_client, desk_client):
    socket = connect_socket(desk_client)

    post_message(guardian_client, "Running late")

    [notification] = list_socket_payloads(socket, "notification:new")
    assert (notification["title"], notification["body"]) == ("Dana Okafor", "Running late")
    assert notification["targetId"] == str(guardian.id)


@pytest.mark.parametrize(("channel", "expected_count"), [("app", 1), ("email", 0), ("sms", 0)])
def test_only_an_app_reply_notifies_the_guardian(
    guardian, guardian_client, desk_client, channel, expected_count
):
    socket = connect_socket(guardian_client)

    post_reply(desk_client, guardian, channel)

    assert len(list_socket_payloads(socket, "notification:new")) == expected_count


class TestExpiredSubscription:
    @pytest.fixture(autouse=True)
    def cancel_subscription(self, center):
        center.subscription_status = SubscriptionStatus.CANCELED
        factories.save_row(center)

    def test_staff_cannot_send(self, guardian, desk_client):
        assert post_reply(desk_client, guardian).status_code == 402

    def test_guardian_can_send(self, guardian_client):
        assert post_message(guardian_client).status_code == 201

    def test_staff_can_mark_a_thread_read(self, guardian, desk_client):
        message = create_message(guardian)

        desk_client.put(f"/threads/{guardian.id}/read", json={"lastMessageId": message.id})

        assert desk_client.get("/unread-message-count").json["count"] == 0
