from datetime import timedelta
from uuid import UUID

import pytest

from deskbell.clock import get_current_time
from deskbell.models.messaging import MessageChannel
from tests.messaging.factories import create_message
from tests.messaging.requests import list_messages, post_reply
from tests.support import factories


def list_guardian_names(client, **query):
    threads = client.get("/threads", query_string=query).json["items"]
    return [thread["guardianName"] for thread in threads]


def get_unread_count(client):
    return client.get("/unread-message-count").json["count"]


def mark_read(client, guardian, message_id):
    return client.put(f"/threads/{guardian.id}/read", json={"lastMessageId": message_id})


@pytest.fixture
def other_guardian(center):
    """A guardian with one unread app message."""
    other_guardian = factories.create_guardian(center, name="Karin Lindqvist")
    create_message(other_guardian)
    return other_guardian


def test_thread_shows_its_last_message(guardian, desk_client):
    create_message(guardian)
    post_reply(desk_client, guardian, "email", "It’s in her folder.")

    [thread] = desk_client.get("/threads").json["items"]

    assert (thread["preview"], thread["channel"]) == ("It’s in her folder.", "email")


def test_threads_page_from_the_latest_message(guardian, other_guardian, desk_client, clock):
    clock.shift(timedelta(minutes=1))
    create_message(guardian)

    cursor = desk_client.get("/threads?limit=1").json["nextCursor"]

    assert list_guardian_names(desk_client, limit=1) == ["Dana Okafor"]
    assert list_guardian_names(desk_client, cursor=cursor) == ["Karin Lindqvist"]


def test_unread_filter_omits_read_threads(guardian, other_guardian, desk_client):
    mark_read(desk_client, guardian, create_message(guardian).id)

    assert list_guardian_names(desk_client, isUnreadOnly=True) == ["Karin Lindqvist"]


def test_channel_filter_matches_the_last_message(guardian, other_guardian, desk_client):
    create_message(guardian)
    create_message(guardian, channel=MessageChannel.SMS)

    assert list_guardian_names(desk_client, channel="app") == ["Karin Lindqvist"]


@pytest.mark.parametrize("search", ["DANA", "sofia", "Word List", "list wor", "thats 100%"])
def test_search_matches_names_and_message_words(
    center, guardian, other_guardian, desk_client, search
):
    factories.create_student(center, [guardian], name="Sofía Reyes")
    create_message(guardian, body="That’s 100% of the word list_2")
    create_message(guardian)

    assert list_guardian_names(desk_client, search=search) == ["Dana Okafor"]


def test_search_ignores_accents_in_messages(guardian, other_guardian, desk_client):
    create_message(guardian, body="Llegamos el miércoles.")

    assert list_guardian_names(desk_client, search="miercoles") == ["Dana Okafor"]


@pytest.mark.parametrize("search", ["%", "_", "!absent", "five | six", ":*", "\\"])
def test_search_has_no_wildcards_or_operators(other_guardian, desk_client, search):
    assert list_guardian_names(desk_client, search=search) == []


def test_search_finds_a_word_of_the_maximum_message_length(guardian, desk_client):
    create_message(guardian, body="я" * 2000)

    assert list_guardian_names(desk_client, search="яя") == ["Dana Okafor"]


def test_search_omits_another_center_with_the_same_term_prefix(center, desk_client):
    other_center = factories.create_center(id=UUID(int=center.id.int ^ 1))
    create_message(factories.create_guardian(other_center), body="marmalade")

    assert list_guardian_names(desk_client, search="marmalade") == []


def test_thread_opens_before_its_first_message(guardian, student, desk_client):
    thread = desk_client.get(f"/threads/{guardian.id}").json

    assert thread["studentNames"] == ["Maya Okafor"]
    assert list_messages(desk_client, guardian) == []


def test_recipients_omit_the_guardians_of_deleted_students(center, student, desk_client):
    former_guardian = factories.create_guardian(center)
    factories.create_student(center, [former_guardian], deleted_at=get_current_time())

    recipients = desk_client.get("/message-recipients").json["items"]

    assert [recipient["name"] for recipient in recipients] == ["Dana Okafor"]


def test_staff_count_unread_threads(guardian, other_guardian, desk_client):
    create_message(guardian)
    create_message(guardian)

    assert get_unread_count(desk_client) == 2


def test_guardian_counts_unread_staff_messages(guardian, guardian_client, desk_client):
    create_message(guardian)
    post_reply(desk_client, guardian)
    post_reply(desk_client, guardian)

    assert get_unread_count(guardian_client) == 2


def test_one_staff_member_reads_for_all(guardian, desk_client, admin_client):
    mark_read(desk_client, guardian, create_message(guardian).id)

    assert get_unread_count(admin_client) == 0


def test_message_after_the_last_seen_one_stays_unread(guardian, desk_client):
    seen_message = create_message(guardian)
    create_message(guardian)

    mark_read(desk_client, guardian, seen_message.id)

    assert get_unread_count(desk_client) == 1


def test_staff_reading_leaves_the_guardians_count(guardian, guardian_client, desk_client):
    mark_read(desk_client, guardian, post_reply(desk_client, guardian).json["id"])

    assert get_unread_count(guardian_client) == 1
