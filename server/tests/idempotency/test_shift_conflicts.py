"""The conflict preview of a shift whose create request lost its response."""

from dataclasses import replace
from uuid import uuid4

import pytest

from deskbell.models.memberships import Role
from tests.idempotency.create_requests import build_shift_request, build_weekly_shift_request
from tests.support.clients import create_client
from tests.support.factories import create_staff_member


def list_conflicts(create_request):
    query = create_request.body | {"idempotencyKey": create_request.idempotency_key}
    response = create_request.client.get("/shift-conflicts", query_string=query)
    return [item["conflict"] for item in response.json["items"]]


@pytest.mark.parametrize("build_request", [build_shift_request, build_weekly_shift_request])
def test_draft_does_not_overlap_the_shifts_of_its_own_key(admin, build_request):
    create_request = build_request(admin)
    create_request.send()

    assert list_conflicts(create_request) == []


def test_draft_still_overlaps_the_shift_of_another_key(admin):
    create_request = build_shift_request(admin)
    replace(create_request, idempotency_key=str(uuid4())).send()
    create_request.send()

    assert list_conflicts(create_request) == ["shift_overlap"]


def test_key_of_another_user_excludes_no_shift(admin):
    create_request = build_shift_request(admin)
    create_request.send()
    other_client = create_client(create_staff_member(admin.center, Role.ADMIN))

    assert list_conflicts(replace(create_request, client=other_client)) == ["shift_overlap"]
