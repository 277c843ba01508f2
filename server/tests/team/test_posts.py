from datetime import timedelta

from tests.support.clients import connect_socket, list_socket_payloads
from tests.team.factories import create_team_post
from tests.team.queries import list_items, list_values


def test_posts_are_paged_newest_first(tutor, desk_client, clock):
    for body in ["First", "Second", "Third"]:
        create_team_post(tutor, body)
        clock.shift(timedelta(minutes=1))

    page = desk_client.get("/team-posts?limit=2").json

    assert [post["body"] for post in page["items"]] == ["Third", "Second"]
    assert list_values(desk_client, f"/team-posts?cursor={page['nextCursor']}", "body") == ["First"]


def test_blank_post_is_rejected(tutor_client):
    assert tutor_client.post("/team-posts", json={"body": "  "}).status_code == 422


def test_new_post_reaches_only_staff_sockets(tutor_client, desk_client, guardian_client):
    staff_socket, guardian_socket = connect_socket(desk_client), connect_socket(guardian_client)

    tutor_client.post("/team-posts", json={"body": "Hello"})

    assert list_socket_payloads(staff_socket, "cache:invalidated") == [{"tags": ["teamPosts"]}]
    assert list_socket_payloads(guardian_socket, "cache:invalidated") == []


def test_deleted_post_leaves_the_board(tutor, tutor_client):
    tutor_client.delete(f"/team-posts/{create_team_post(tutor).id}")

    assert list_items(tutor_client, "/team-posts") == []
