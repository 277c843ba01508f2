from dataclasses import replace
from datetime import timedelta
from uuid import uuid4

import pytest

from deskbell.idempotency.retention_tasks import purge_old_idempotency_keys
from deskbell.models.idempotency_keys import IdempotencyKey
from deskbell.models.memberships import Role
from deskbell.models.team import TeamPost
from tests.idempotency.create_requests import (
    build_certification_request,
    build_closure_request,
    build_team_post_request,
)
from tests.support.clients import create_client, get_error
from tests.support.factories import create_center, create_staff_member, create_student, update_row
from tests.support.statements import count_rows
from tests.team.factories import encode_image

KEY_REUSED = (409, "idempotency_key_reused")
CONTACT_BODY = {"name": "Rosa Okafor", "idempotencyKey": uuid4()}


def test_requests_without_a_key_each_create_a_record(admin_client):
    admin_client.post("/team-posts", json={"body": "Fire drill"})

    admin_client.post("/team-posts", json={"body": "Fire drill"})

    assert count_rows(TeamPost) == 2


def test_new_key_creates_a_record_with_the_same_values(admin):
    create_request = build_team_post_request(admin)
    create_request.send()

    replace(create_request, idempotency_key=str(uuid4())).send()

    assert count_rows(TeamPost) == 2


def test_retry_with_an_edited_field_is_refused(admin):
    create_request = build_team_post_request(admin)
    create_request.send()
    create_request.body["body"] = "No fire drill"

    assert get_error(create_request.send()) == KEY_REUSED


@pytest.mark.parametrize("photo", [encode_image(size=(8, 8)), None], ids=["replaced", "removed"])
def test_retry_with_another_photo_is_refused(admin, photo):
    create_request = build_certification_request(admin)
    create_request.send()
    create_request.body["photo"] = photo

    assert get_error(create_request.send()) == KEY_REUSED


def test_key_is_refused_on_another_path(center, student, admin_client):
    admin_client.post(f"/students/{create_student(center).id}/pickup-contacts", json=CONTACT_BODY)

    response = admin_client.post(f"/students/{student.id}/pickup-contacts", json=CONTACT_BODY)

    assert get_error(response) == KEY_REUSED


def test_refused_request_does_not_consume_its_key(admin):
    create_request = build_closure_request(admin)
    replace(create_request, body=create_request.body | {"startsOn": "2027-01-01"}).send()

    assert create_request.send().status_code == 201


def test_retry_for_a_deleted_student_is_not_found(student, admin_client):
    admin_client.post(f"/students/{student.id}/pickup-contacts", json=CONTACT_BODY)
    admin_client.delete(f"/students/{student.id}")

    response = admin_client.post(f"/students/{student.id}/pickup-contacts", json=CONTACT_BODY)

    assert get_error(response) == (404, "not_found")


def test_key_of_another_staff_member_creates_an_own_record(admin, tutor, tutor_client):
    create_request = build_certification_request(admin)
    create_request.send()

    response = replace(create_request, client=tutor_client).send()

    assert response.json["staffId"] == str(tutor.id)


def test_key_of_another_center_creates_an_own_record(admin):
    create_request = build_closure_request(admin)
    closure_id = create_request.send().json["id"]
    other_admin = create_staff_member(create_center(), Role.ADMIN)

    response = replace(create_request, client=create_client(other_admin)).send()

    assert response.json["id"] != closure_id


def test_own_key_returns_no_record_in_another_center(admin):
    create_request = build_closure_request(admin)
    create_request.send()
    membership = create_staff_member(
        create_center(), Role.ADMIN, user=admin.user, email=admin.email
    )

    response = replace(create_request, client=create_client(membership)).send()

    assert get_error(response) == (404, "not_found")


def test_retry_returns_no_record_that_the_new_role_may_not_read(admin, tutor):
    create_request = build_certification_request(admin)
    create_request.body["staffId"] = str(tutor.id)
    create_request.send()
    update_row(admin, role=Role.DESK)

    assert get_error(create_request.send()) == (404, "not_found")


@pytest.mark.parametrize(("age_days", "expected_count"), [(29, 1), (30, 0)])
def test_key_is_purged_after_30_days(admin, clock, age_days, expected_count):
    build_team_post_request(admin).send()
    clock.shift(timedelta(days=age_days))

    purge_old_idempotency_keys.delay()

    assert count_rows(IdempotencyKey) == expected_count
