from datetime import timedelta
from unittest.mock import patch
from uuid import uuid4

import pytest

from deskbell.announcements.tasks import enqueue_unnotified_announcements, notify_guardians
from deskbell.clock import get_current_time
from deskbell.extensions import db
from deskbell.models.memberships import Guardian, InviteStatus
from deskbell.models.notifications import Notification
from deskbell.models.users import User
from tests.announcements.factories import ANNOUNCEMENT_TEXT, create_announcement
from tests.support import factories
from tests.support.clients import connect_socket, create_client, list_socket_payloads
from tests.support.statements import count_rows


def post_announcement(client, **fields):
    return client.post("/announcements", json=ANNOUNCEMENT_TEXT | fields)


def get_unread_count(client):
    return client.get("/unread-announcement-count").json["count"]


def create_guardians(center, guardian_count):
    phones = [factories.generate_phone() for _ in range(guardian_count)]
    values = {"center_id": center.id, "name": "Awa Diallo", "invite_status": InviteStatus.ACCEPTED}
    db.session.add_all(Guardian(phone=phone, user=User(phone=phone), **values) for phone in phones)
    db.session.commit()


def test_list_is_newest_first(center, guardian_client, clock):
    create_announcement(center, title="Older")
    clock.shift(timedelta(minutes=1))
    create_announcement(center, title="Newer")

    items = guardian_client.get("/announcements").json["items"]

    assert [item["title"] for item in items] == ["Newer", "Older"]


def test_list_omits_other_centers(guardian_client):
    create_announcement(factories.create_center())

    assert guardian_client.get("/announcements").json["items"] == []


@pytest.mark.parametrize(
    "fields", [{"title": " "}, {"title": "a" * 81}, {"body": ""}, {"body": "a" * 2001}]
)
def test_text_outside_the_limits_is_rejected(admin_client, fields):
    assert post_announcement(admin_client, **fields).status_code == 422


@pytest.mark.parametrize("event_name", ["announcement:new", "notification:new"])
def test_guardian_receives_a_new_announcement(admin_client, guardian_client, event_name):
    socket = connect_socket(guardian_client)

    post_announcement(admin_client)

    [payload] = list_socket_payloads(socket, event_name)
    assert payload["title"] == "Closed Monday"


def test_worker_and_not_the_request_notifies_1000_families(center, admin_client):
    create_guardians(center, 1000)

    with patch.object(notify_guardians, "delay") as enqueue_task:
        post_announcement(admin_client)
    count_after_request = count_rows(Notification)
    notify_guardians.delay(*enqueue_task.call_args.args)

    assert (count_after_request, count_rows(Notification)) == (0, 1000)


def test_redelivered_task_notifies_once(guardian, admin_client):
    announcement_id = post_announcement(admin_client).json["id"]

    notify_guardians.delay(announcement_id)

    assert count_rows(Notification) == 1


def test_repeated_post_notifies_once(guardian, admin_client):
    client_announcement_id = uuid4()
    post_announcement(admin_client, clientAnnouncementId=client_announcement_id)

    post_announcement(admin_client, clientAnnouncementId=client_announcement_id)

    assert count_rows(Notification) == 1


def test_repeated_post_keeps_the_latest_text(admin_client):
    client_announcement_id = uuid4()
    post_announcement(admin_client, clientAnnouncementId=client_announcement_id)

    post_announcement(admin_client, clientAnnouncementId=client_announcement_id, title="Open")

    items = admin_client.get("/announcements").json["items"]
    assert [item["title"] for item in items] == ["Open"]


def test_periodic_task_notifies_after_a_broker_outage(center, guardian):
    create_announcement(center, notified_at=None)

    enqueue_unnotified_announcements.delay()

    assert count_rows(Notification) == 1


def test_edit_is_marked_for_readers(center, admin_client, guardian_client):
    path = f"/announcements/{create_announcement(center).id}"

    admin_client.put(path, json=ANNOUNCEMENT_TEXT | {"title": "Closed Tuesday"})

    announcement = guardian_client.get(path).json
    assert announcement["title"] == "Closed Tuesday"
    assert announcement["editedAt"] is not None


def test_edit_notifies_nobody(center, guardian, admin_client):
    path = f"/announcements/{create_announcement(center).id}"

    admin_client.put(path, json=ANNOUNCEMENT_TEXT | {"title": "Closed Tuesday"})

    assert count_rows(Notification) == 0


def test_deletion_also_removes_the_notifications(admin_client, guardian_client):
    path = f"/announcements/{post_announcement(admin_client).json['id']}"

    admin_client.delete(path)

    assert guardian_client.get(path).status_code == 404
    assert count_rows(Notification) == 0


def test_new_announcement_is_unread(center, guardian_client):
    create_announcement(center)

    assert guardian_client.get("/announcements").json["items"][0]["isUnread"]


def test_reading_clears_only_the_readers_unread_count(center, guardian_client):
    other_client = create_client(factories.create_guardian(center))

    guardian_client.put(f"/announcements/{create_announcement(center).id}/read")

    assert (get_unread_count(guardian_client), get_unread_count(other_client)) == (0, 1)


def test_announcement_from_long_before_the_guardian_is_not_unread(center, guardian_client):
    create_announcement(center, created_at=get_current_time() - timedelta(days=31))

    assert get_unread_count(guardian_client) == 0


def test_two_guardians_of_one_student_count_as_one_family(center, guardian, admin_client):
    co_guardian = factories.create_guardian(center)
    factories.create_student(center, [guardian, co_guardian])
    factories.create_student(center, [factories.create_guardian(center)])
    path = f"/announcements/{create_announcement(center).id}"

    for reader in (guardian, guardian, co_guardian):
        create_client(reader).put(f"{path}/read")

    assert admin_client.get(path).json["readership"] == {"readFamilyCount": 1, "familyCount": 2}


def test_blended_family_counts_once(center, guardian, admin_client):
    co_guardians = [factories.create_guardian(center) for _ in range(2)]
    for co_guardian in co_guardians:
        factories.create_student(center, [guardian, co_guardian])
    path = f"/announcements/{create_announcement(center).id}"

    for reader in co_guardians:
        create_client(reader).put(f"{path}/read")

    assert admin_client.get(path).json["readership"] == {"readFamilyCount": 1, "familyCount": 1}


def test_new_announcement_counts_only_families_that_have_joined(center, guardian, admin_client):
    factories.create_guardian(center, invite_status=InviteStatus.PENDING)

    readership = post_announcement(admin_client).json["readership"]

    assert readership == {"readFamilyCount": 0, "familyCount": 1}


def test_guardian_sees_no_readership(center, guardian_client):
    create_announcement(center)

    assert guardian_client.get("/announcements").json["items"][0]["readership"] is None
