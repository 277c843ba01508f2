from collections import Counter
from functools import partial

import pytest

from tests.auth.steps import create_signed_in_client
from tests.support.clients import create_token_client, get_error, run_concurrently

NEW_CENTER = {
    "name": "Alder Lane Tutoring",
    "timezone": "Etc/GMT+5",
    "countryCode": "US",
    "adminName": "Ana Ruiz",
}


@pytest.fixture
def new_staff_client(client):
    return create_signed_in_client(client, "ana@example.com")


def create_center(client, **overrides):
    return client.post("/centers", json=NEW_CENTER | overrides)


def test_token_becomes_the_admin_of_the_new_center(new_staff_client):
    center = create_center(new_staff_client).json

    membership = new_staff_client.get("/profile").json["membership"]

    assert (membership["role"], membership["center"]) == ("admin", center)


def test_new_center_starts_a_30_day_trial(new_staff_client):
    center = create_center(new_staff_client).json

    assert center["subscriptionStatus"] == "trialing"
    assert center["trialEndsAt"] == "2027-02-13T05:00:00Z"


def test_phone_is_stored_as_e164(new_staff_client):
    assert create_center(new_staff_client, phone="(415) 555-0100").json["phone"] == "+14155550100"


@pytest.mark.parametrize(
    ("field_name", "value"),
    [("timezone", "Mars/Olympus"), ("countryCode", "ZZ"), ("phone", "555"), ("name", " ")],
)
def test_invalid_field_is_named(new_staff_client, field_name, value):
    response = create_center(new_staff_client, **{field_name: value})

    assert list(response.json["details"]["fields"]) == [field_name]


def test_guardian_cannot_create_a_center(guardian_client):
    assert get_error(create_center(guardian_client)) == (403, "forbidden")


def test_concurrent_requests_create_one_center(new_staff_client):
    clients = [create_token_client(new_staff_client.token) for _ in range(5)]

    responses = run_concurrently([partial(create_center, client) for client in clients])

    assert Counter(response.status_code for response in responses) == {201: 1, 403: 4}
