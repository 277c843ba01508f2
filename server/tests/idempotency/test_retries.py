import pytest
from sqlalchemy import delete, select

from deskbell.extensions import db
from deskbell.models.notifications import Notification
from deskbell.models.outbox import OutboxMessage
from tests.idempotency.create_requests import MEMBER_REQUEST_BUILDERS, build_center_request
from tests.support.clients import get_error, run_concurrently
from tests.support.statements import count_rows


@pytest.fixture(params=[*MEMBER_REQUEST_BUILDERS, build_center_request])
def create_request(request, admin):
    return request.param(admin)


def count_notifications():
    return count_rows(Notification) + count_rows(OutboxMessage)


def list_record_ids(response):
    """Return the ids of a batch, or of a record and its guardians and pickup contacts."""
    body = response.json
    records = body.get("items", [body]) + body.get("guardians", []) + body.get("pickupContacts", [])
    return [record["id"] for record in records]


def test_retry_creates_no_second_record(create_request):
    create_request.send()
    row_count = count_rows(create_request.model)

    create_request.send()

    assert count_rows(create_request.model) == row_count


def test_retry_returns_the_first_record(create_request):
    first_response = create_request.send()

    response = create_request.send()

    assert list_record_ids(response) == list_record_ids(first_response)


def test_retry_sends_no_second_notification(create_request):
    create_request.send()
    notification_count = count_notifications()

    create_request.send()

    assert count_notifications() == notification_count


def test_concurrent_duplicates_return_one_record(create_request):
    responses = run_concurrently([create_request.send] * 4)

    assert len({tuple(list_record_ids(response)) for response in responses}) == 1


@pytest.mark.parametrize("build_request", MEMBER_REQUEST_BUILDERS)
def test_retry_does_not_restore_a_deleted_record(admin, build_request):
    create_request = build_request(admin)
    model = create_request.model
    existing_ids = db.session.scalars(select(model.id)).all()
    create_request.send()
    db.session.execute(delete(model).where(model.id.not_in(existing_ids)))
    db.session.commit()

    assert get_error(create_request.send()) == (404, "not_found")
