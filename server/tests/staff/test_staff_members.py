from datetime import timedelta

import pytest

from deskbell.models.memberships import Role
from tests.support import factories
from tests.support.clients import create_client, run_concurrently


def deactivate_staff_member(client, staff_member_id):
    return client.post(f"/staff-members/{staff_member_id}/deactivate")


def demote_staff_member(client, staff_member_id):
    return client.patch(f"/staff-members/{staff_member_id}", json={"role": "tutor"})


ADMIN_REMOVALS = [deactivate_staff_member, demote_staff_member]


@pytest.mark.usefixtures("desk_member", "tutor")
def test_list_has_the_staff_of_the_callers_center_by_name(admin_client):
    factories.create_staff_member(factories.create_center(), Role.ADMIN)

    items = admin_client.get("/staff-members").json["items"]

    assert [item["name"] for item in items] == ["Marcus Bell", "Priya Nair", "Tomas Rivera"]


def test_list_hides_emails_from_staff_who_are_not_admins(desk_client, admin):
    assert admin.email not in desk_client.get("/staff-members").text


def test_role_change_applies_to_an_existing_token(admin_client, tutor, tutor_client):
    admin_client.patch(f"/staff-members/{tutor.id}", json={"role": "admin"})

    assert tutor_client.get("/profile").json["membership"]["role"] == "admin"


def test_name_change_keeps_the_role(admin_client, admin):
    admin_client.patch(f"/staff-members/{admin.id}", json={"name": "Priya Menon"})

    assert (admin.name, admin.role) == ("Priya Menon", Role.ADMIN)


def test_deactivation_ends_auth_sessions_with_its_reason(admin_client, tutor, tutor_client):
    deactivate_staff_member(admin_client, tutor.id)

    response = tutor_client.get("/profile")

    assert response.status_code == 401
    assert response.json["details"]["reason"] == "staff_deactivated"


def test_deactivation_leaves_another_center_working(admin_client, tutor):
    other_membership = factories.create_staff_member(
        factories.create_center(), Role.TUTOR, email=tutor.email, user=tutor.user
    )
    other_client = create_client(other_membership)

    deactivate_staff_member(admin_client, tutor.id)

    assert other_client.get("/staff-members").status_code == 200


def test_deactivation_works_with_an_expired_subscription(admin_client, tutor, clock):
    clock.shift(timedelta(days=40))

    assert deactivate_staff_member(admin_client, tutor.id).json["active"] is False


def test_reactivation_restores_access(admin_client, tutor):
    deactivate_staff_member(admin_client, tutor.id)

    admin_client.post(f"/staff-members/{tutor.id}/reactivate")

    assert create_client(tutor).get("/staff-members").status_code == 200


def test_reactivation_does_not_restore_old_tokens(admin_client, tutor, tutor_client):
    deactivate_staff_member(admin_client, tutor.id)

    admin_client.post(f"/staff-members/{tutor.id}/reactivate")

    assert tutor_client.get("/profile").status_code == 401


@pytest.mark.parametrize("remove_admin", ADMIN_REMOVALS)
def test_only_admin_cannot_be_removed(admin_client, admin, remove_admin):
    response = remove_admin(admin_client, admin.id)

    assert response.status_code == 409
    assert response.json["code"] == "last_admin"


@pytest.mark.parametrize("overrides", [{"user": None}, {"active": False}])
def test_admin_without_access_does_not_count(admin_client, admin, center, overrides):
    factories.create_staff_member(center, Role.ADMIN, **overrides)

    assert demote_staff_member(admin_client, admin.id).json["code"] == "last_admin"


@pytest.mark.parametrize("remove_admin", ADMIN_REMOVALS)
def test_one_of_two_admins_can_remove_themselves(admin_client, admin, center, remove_admin):
    factories.create_staff_member(center, Role.ADMIN)

    assert remove_admin(admin_client, admin.id).status_code == 200


@pytest.mark.parametrize("remove_admin", ADMIN_REMOVALS)
def test_concurrent_removals_of_every_admin_keep_one(center, remove_admin):
    admins = [factories.create_staff_member(center, Role.ADMIN) for _ in range(5)]
    arguments = [(create_client(admin), admin.id) for admin in admins]

    run_concurrently([lambda pair=pair: remove_admin(*pair) for pair in arguments])

    assert sum(admin.active and admin.role is Role.ADMIN for admin in admins) == 1
