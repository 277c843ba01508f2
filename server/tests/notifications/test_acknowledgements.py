from datetime import timedelta

import pytest

from deskbell.clock import get_current_time
from deskbell.models.memberships import InviteStatus
from deskbell.models.notifications import Notification, NotificationCategory, NotificationTarget
from tests.support import factories
from tests.support.clients import connect_socket, list_socket_payloads


def create_notification(membership, **overrides):
    defaults = {
        "user_id": membership.user_id,
        "center_id": membership.center_id,
        "category": NotificationCategory.PICKUP,
        "title": "Maya Okafor is ready for pickup",
        "body": "Great reading",
        "target": NotificationTarget.STUDENT,
    }
    return factories.save_row(Notification(**defaults | overrides))


def list_titles(client):
    return [item["title"] for item in client.get("/notifications/unacknowledged").json["items"]]


def acknowledge_notification(client, notification):
    client.post("/notifications/acknowledge", json={"ids": [str(notification.id)]})


def test_unacknowledged_notifications_are_listed_oldest_first(
    guardian_client, guardian, student, clock
):
    create_notification(guardian, title="First", student_id=student.id)
    clock.shift(timedelta(minutes=1))
    create_notification(guardian, title="Second")

    assert list_titles(guardian_client) == ["First", "Second"]


def test_acknowledged_notification_is_not_listed(guardian_client, guardian):
    acknowledge_notification(guardian_client, create_notification(guardian))

    assert list_titles(guardian_client) == []


def test_notification_of_another_user_cannot_be_acknowledged(desk_client, guardian):
    notification = create_notification(guardian)

    acknowledge_notification(desk_client, notification)

    assert notification.acknowledged_at is None


def test_old_notification_is_not_listed(guardian_client, guardian, clock):
    create_notification(guardian)
    clock.shift(timedelta(hours=12))

    assert list_titles(guardian_client) == []


@pytest.mark.parametrize(
    ("invite_status", "expected_count"), [(InviteStatus.ACCEPTED, 1), (InviteStatus.REVOKED, 0)]
)
def test_other_center_is_listed_while_access_lasts(
    guardian_client, guardian, invite_status, expected_count
):
    other_membership = factories.create_guardian(
        factories.create_center(), user=guardian.user, invite_status=invite_status
    )
    create_notification(other_membership)

    assert len(list_titles(guardian_client)) == expected_count


@pytest.mark.usefixtures("student")
def test_notification_about_an_unlinked_student_is_not_listed(guardian_client, guardian, center):
    unlinked_student = factories.create_student(center, [factories.create_guardian(center)])
    create_notification(guardian, student_id=unlinked_student.id)

    assert list_titles(guardian_client) == []


def test_notification_about_a_deleted_student_is_not_listed(guardian_client, guardian, center):
    student = factories.create_student(center, [guardian], deleted_at=get_current_time())
    create_notification(guardian, student_id=student.id)

    assert list_titles(guardian_client) == []


def test_tutor_no_longer_reads_messages_from_a_former_desk_role(tutor_client, tutor):
    create_notification(tutor, title="Message", target=NotificationTarget.THREAD)
    create_notification(tutor, title="Open cover", target=NotificationTarget.TEAM)

    assert list_titles(tutor_client) == ["Open cover"]


@pytest.mark.parametrize(("delay_seconds", "refresh_count"), [(1, 0), (60, 1)])
def test_only_a_late_pickup_acknowledgement_refreshes_the_board(
    guardian_client, guardian, desk_client, clock, delay_seconds, refresh_count
):
    socket = connect_socket(desk_client)
    notification = create_notification(guardian)
    clock.shift(timedelta(seconds=delay_seconds))

    acknowledge_notification(guardian_client, notification)

    assert len(list_socket_payloads(socket, "cache:invalidated")) == refresh_count
