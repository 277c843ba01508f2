from datetime import timedelta

from deskbell.clock import get_current_time
from tests.support import factories
from tests.support.attendance import record_events
from tests.support.clients import collect_invalidated_tags, connect_socket

SETTINGS = {
    "name": "Alder Lane",
    "timezone": factories.TIMEZONE,
    "phone": "+14155550100",
    "smsEnabled": True,
}


def test_settings_are_saved(admin_client):
    admin_client.put("/center", json=SETTINGS | {"phone": "(415) 555-0100"})

    center = admin_client.get("/profile").json["membership"]["center"]
    assert {key: center[key] for key in SETTINGS} == SETTINGS


def test_invalid_phone_is_rejected(admin_client):
    response = admin_client.put("/center", json=SETTINGS | {"phone": "555"})

    assert response.json["details"]["fields"] == {"phone": "invalid_phone"}


def test_open_apps_are_told_to_refetch_the_profile(admin_client, guardian_client):
    socket = connect_socket(guardian_client)

    admin_client.put("/center", json=SETTINGS)

    assert "profile" in collect_invalidated_tags(socket)


def test_trial_ends_at_midnight_in_the_new_timezone(admin_client, center):
    new_york_midnight = center.trial_ends_at

    admin_client.put("/center", json=SETTINGS | {"timezone": "America/Chicago"})

    assert center.trial_ends_at == new_york_midnight + timedelta(hours=1)


def test_timezone_cannot_change_the_date_during_an_open_visit(admin_client, student):
    record_events(admin_client, student, "check_in")

    response = admin_client.put("/center", json=SETTINGS | {"timezone": "Asia/Tokyo"})

    assert response.json["code"] == "timezone_change_blocked"


def test_overview_counts_only_the_active_students_of_the_center(admin_client, center):
    factories.create_student(center)
    factories.create_student(center, active=False)
    factories.create_student(center, deleted_at=get_current_time())
    factories.create_student(factories.create_center())

    assert admin_client.get("/center/overview").json["studentCount"] == 1
