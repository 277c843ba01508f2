"""Connects a socket as every actor of the route access test, and checks what reaches it."""

from datetime import timedelta

import pytest

from deskbell.auth.tokens import decode_token
from deskbell.extensions import socketio
from deskbell.models.memberships import Role
from deskbell.realtime import rooms
from deskbell.realtime.events import CACHE_INVALIDATED, CacheInvalidationSchema
from tests.access.scenario import ACTIVE_USERS, Actor, Scenario
from tests.auth.steps import submit_invalid_pins
from tests.support import factories
from tests.support.clients import connect_socket, create_client, list_socket_payloads

EXPECTED_AUDIENCES_BY_ACTOR = {
    Actor.OTHER_CENTER_ADMIN: set(),
    Actor.OTHER_FAMILY: {"center"},
    Actor.GUARDIAN: {"center", "guardian", "guardian_user"},
    Actor.TUTOR: {"center", "staff"},
    Actor.DESK: {"center", "staff", "admin_and_desk"},
    Actor.ADMIN: {"center", "staff", "admin_and_desk", "admin"},
}


@pytest.fixture
def scenario(database):
    return Scenario()


def list_audiences(socket, scenario):
    """Emit one event to each audience of the center, and return those that reached socket."""
    center_id = scenario.center.id
    rooms_by_audience = {
        "center": rooms.get_center_rooms(center_id),
        "staff": rooms.get_staff_rooms(center_id),
        "admin_and_desk": rooms.get_admin_and_desk_rooms(center_id),
        "admin": rooms.get_role_rooms(center_id, Role.ADMIN),
        "guardian": rooms.get_guardian_rooms([scenario.guardian]),
        "guardian_user": rooms.get_user_rooms(scenario.guardian.user_id),
    }
    socket.get_received()
    for audience, audience_rooms in rooms_by_audience.items():
        CACHE_INVALIDATED.emit_immediately(CacheInvalidationSchema(tags=[audience]), audience_rooms)
    return {payload["tags"][0] for payload in list_socket_payloads(socket, CACHE_INVALIDATED.name)}


def change_role(scenario, staff_member, role):
    create_client(scenario.admin).patch(f"/staff-members/{staff_member.id}", json={"role": role})


def revoke_invite(scenario):
    create_client(scenario.admin).delete(f"/guardians/{scenario.guardian.id}/invite")


@pytest.mark.parametrize("actor", sorted(set(Actor) - ACTIVE_USERS))
def test_socket_without_an_active_token_is_refused(scenario, actor):
    assert not connect_socket(scenario.create_actor_client(actor)).is_connected()


@pytest.mark.parametrize("actor", sorted(ACTIVE_USERS))
def test_socket_receives_exactly_its_audiences(scenario, actor):
    socket = connect_socket(scenario.create_actor_client(actor))

    assert list_audiences(socket, scenario) == EXPECTED_AUDIENCES_BY_ACTOR[actor]


@pytest.mark.usefixtures("database")
@pytest.mark.parametrize("auth", [None, "token", ["token"], {"token": 7}, {"token": "a.b.c"}])
def test_malformed_auth_is_refused(app, auth):
    assert not socketio.test_client(app, auth=auth).is_connected()


def test_expired_token_is_refused(guardian_client, clock):
    clock.shift(timedelta(days=90))

    assert not connect_socket(guardian_client).is_connected()


def test_revocation_disconnects_an_open_socket(scenario):
    socket = connect_socket(create_client(scenario.guardian))

    revoke_invite(scenario)

    assert not socket.is_connected()


def test_revocation_leaves_the_socket_of_another_center_open(scenario):
    other_membership = factories.create_guardian(
        factories.create_center(), phone=scenario.guardian.phone, user=scenario.guardian.user
    )
    socket = connect_socket(create_client(other_membership))

    revoke_invite(scenario)

    assert socket.is_connected()


def test_deactivation_disconnects_an_open_socket(admin_client, tutor, tutor_client):
    socket = connect_socket(tutor_client)

    admin_client.post(f"/staff-members/{tutor.id}/deactivate")

    assert not socket.is_connected()


def test_remote_sign_out_disconnects_an_open_socket(guardian, guardian_client):
    socket = connect_socket(guardian_client)

    create_client(guardian).delete(f"/account/devices/{decode_token(guardian_client.token)}")

    assert not socket.is_connected()


def test_pin_lockout_disconnects_an_open_socket(guardian_client):
    socket = connect_socket(guardian_client)

    submit_invalid_pins(guardian_client, attempt_count=5)

    assert not socket.is_connected()


def test_role_change_disconnects_an_open_socket(scenario):
    socket = connect_socket(create_client(scenario.desk_member))

    change_role(scenario, scenario.desk_member, Role.TUTOR)

    assert not socket.is_connected()


def test_socket_reconnects_into_the_rooms_of_its_new_role(scenario):
    client = create_client(scenario.desk_member)
    connect_socket(client)
    change_role(scenario, scenario.desk_member, Role.TUTOR)

    socket = connect_socket(client)

    assert list_audiences(socket, scenario) == EXPECTED_AUDIENCES_BY_ACTOR[Actor.TUTOR]
