from datetime import timedelta

from deskbell.auth.tokens import decode_token
from deskbell.models.auth_sessions import AuthSessionState
from tests.support.clients import create_client


def list_devices(client):
    return client.get("/account/devices").json["items"]


def test_current_device_is_listed_first(guardian_client, guardian, clock):
    clock.shift(timedelta(minutes=1))
    create_client(guardian)

    assert [device["isCurrent"] for device in list_devices(guardian_client)] == [True, False]


def test_devices_of_other_users_are_not_listed(guardian_client, admin):
    create_client(admin)

    assert len(list_devices(guardian_client)) == 1


def test_device_before_its_pin_is_not_listed(guardian_client, guardian):
    create_client(guardian, AuthSessionState.PIN_REQUIRED)

    assert len(list_devices(guardian_client)) == 1


def test_expired_device_is_not_listed(guardian, clock):
    create_client(guardian)
    clock.shift(timedelta(days=90))

    assert len(list_devices(create_client(guardian))) == 1


def test_remote_sign_out_ends_only_that_auth_session(guardian_client, guardian):
    other_client = create_client(guardian)

    guardian_client.delete(f"/account/devices/{decode_token(other_client.token)}")

    assert other_client.get("/profile").json["details"]["reason"] == "signed_out_remotely"
    assert guardian_client.get("/profile").status_code == 200
