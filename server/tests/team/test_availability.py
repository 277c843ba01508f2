from tests.team.factories import create_availability
from tests.team.queries import list_items


def save_ranges(client, *ranges):
    items = [{"weekday": weekday, "start": start, "end": end} for weekday, start, end in ranges]
    return client.put("/me/availability", json={"items": items})


def list_ranges(client):
    items = list_items(client, "/availability")
    return [(item["weekday"], item["start"], item["end"]) for item in items]


def test_save_replaces_the_week(tutor, tutor_client):
    create_availability(tutor, 9, 17)

    save_ranges(tutor_client, (1, "15:00", "19:00"), (1, "09:00", "12:00"))

    assert list_ranges(tutor_client) == [(1, "09:00", "12:00"), (1, "15:00", "19:00")]


def test_overlapping_and_adjacent_ranges_are_merged(tutor_client):
    save_ranges(tutor_client, (1, "09:00", "12:00"), (1, "10:00", "11:00"), (1, "12:00", "14:00"))

    assert list_ranges(tutor_client) == [(1, "09:00", "14:00")]


def test_range_must_end_after_its_start(tutor_client):
    response = save_ranges(tutor_client, (1, "12:00", "12:00"))

    assert response.json["details"]["fields"] == {"items.0.end": "not_after_start"}


def test_only_an_admin_sees_the_availability_of_others(tutor, admin_client, desk_client):
    create_availability(tutor, 9, 17)

    assert len(list_ranges(admin_client)) == 1
    assert list_ranges(desk_client) == []
