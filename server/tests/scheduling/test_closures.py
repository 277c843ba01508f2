import pytest

from tests.scheduling.factories import NEXT_WEEK, TODAY, YESTERDAY, create_closure
from tests.scheduling.queries import list_board_statuses
from tests.support.clients import collect_invalidated_tags, connect_socket


def post_closure(client, starts_on=TODAY, ends_on=TODAY):
    return client.post("/closures", json={"startsOn": str(starts_on), "endsOn": str(ends_on)})


def put_closure(client, closure, starts_on, ends_on, **fields):
    body = {"startsOn": str(starts_on), "endsOn": str(ends_on)} | fields
    return client.put(f"/closures/{closure.id}", json=body)


@pytest.mark.usefixtures("own_slot")
def test_nobody_is_expected_during_a_closure(admin_client):
    post_closure(admin_client)

    assert list_board_statuses(admin_client) == []


@pytest.mark.usefixtures("own_slot")
def test_students_are_expected_again_after_a_closure_is_removed(admin_client, center):
    admin_client.delete(f"/closures/{create_closure(center).id}")

    assert list_board_statuses(admin_client) == ["expected"]


def test_guardian_sees_current_and_upcoming_closures_in_order(guardian_client, center):
    create_closure(center, NEXT_WEEK, NEXT_WEEK)
    create_closure(center, YESTERDAY, YESTERDAY)
    create_closure(center, YESTERDAY, TODAY)

    closures = guardian_client.get("/closures").json["items"]

    assert [closure["endsOn"] for closure in closures] == [str(TODAY), str(NEXT_WEEK)]


@pytest.mark.parametrize(("starts_on", "ends_on"), [(NEXT_WEEK, TODAY), (YESTERDAY, TODAY)])
def test_invalid_range_is_refused(admin_client, starts_on, ends_on):
    assert post_closure(admin_client, starts_on, ends_on).status_code == 422


def test_removing_a_current_closure_keeps_its_past_dates(admin_client, center):
    closure = create_closure(center, YESTERDAY, NEXT_WEEK)

    admin_client.delete(f"/closures/{closure.id}")

    assert (closure.starts_on, closure.ends_on) == (YESTERDAY, YESTERDAY)


def test_edit_replaces_the_dates_and_the_reason(admin_client, center):
    closure = create_closure(center)

    put_closure(admin_client, closure, NEXT_WEEK, NEXT_WEEK, reason="Snow")

    assert (closure.starts_on, closure.ends_on, closure.reason) == (NEXT_WEEK, NEXT_WEEK, "Snow")


def test_current_closure_can_be_extended(admin_client, center):
    closure = create_closure(center, YESTERDAY, TODAY)

    assert put_closure(admin_client, closure, YESTERDAY, NEXT_WEEK).json["endsOn"] == str(NEXT_WEEK)


@pytest.mark.parametrize(
    ("current_start", "starts_on", "ends_on"),
    [(YESTERDAY, TODAY, TODAY), (TODAY, YESTERDAY, TODAY), (YESTERDAY, YESTERDAY, YESTERDAY)],
)
def test_edit_cannot_move_a_date_from_or_into_the_past(
    admin_client, center, current_start, starts_on, ends_on
):
    closure = create_closure(center, current_start, NEXT_WEEK)

    assert put_closure(admin_client, closure, starts_on, ends_on).json["code"] == "date_in_past"


def test_closure_refreshes_open_apps(admin_client, guardian_client):
    socket = connect_socket(guardian_client)

    post_closure(admin_client)

    assert collect_invalidated_tags(socket) >= {"closures", "attendance"}
