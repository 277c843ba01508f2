import pytest
from sqlalchemy import select

from deskbell.extensions import db
from deskbell.localization import Locale
from deskbell.models.memberships import InviteStatus
from deskbell.models.notifications import Notification, NotificationPreference
from tests.attendance.helpers import (
    build_event,
    build_undo,
    enroll_student,
    receive_notifications,
    receive_titles,
    sync_events,
    sync_separately,
)
from tests.support import factories

CHECKED_IN = "Maya Okafor is checked in"
READY = "Maya Okafor is ready for pickup"
PICKED_UP = "Maya Okafor was picked up"


def disable_category(guardian, category):
    factories.save_row(
        NotificationPreference(user_id=guardian.user_id, category=category, enabled=False)
    )


def test_check_in_alert_has_the_real_time(desk_client, student, guardian_socket):
    sync_events(desk_client, build_event("check_in", student, "16:02"))

    [alert] = receive_notifications(guardian_socket)
    assert (alert["category"], alert["title"]) == ("check_in", CHECKED_IN)
    assert alert["body"] == "Maple Street Learning: Checked in at 4:02 PM."


def test_pickup_alert_has_the_real_time_and_the_note(desk_client, student, guardian_socket):
    sync_events(desk_client, build_event("check_out", student, "17:00", note="Great {reading}"))

    [alert] = receive_notifications(guardian_socket)
    assert (alert["category"], alert["title"]) == ("pickup", READY)
    assert alert["body"] == "Maple Street Learning: Ready since 5:00 PM.\nGreat {reading}"


def test_alert_opens_the_student(desk_client, student, guardian_socket):
    sync_events(desk_client, build_event("check_in", student))

    [alert] = receive_notifications(guardian_socket)
    assert (alert["target"], alert["targetId"]) == ("student", str(student.id))


@pytest.mark.parametrize("event_type", ["check_in", "check_out", "pick_up"])
def test_same_step_on_two_desks_alerts_once(desk_client, student, guardian_socket, event_type):
    sync_separately(
        desk_client,
        build_event(event_type, student, "17:01"),
        build_event(event_type, student, "17:00"),
    )

    assert len(receive_notifications(guardian_socket)) == 1


def test_batch_alerts_only_its_final_state(desk_client, student, guardian_socket):
    sync_events(
        desk_client, build_event("check_in", student, "16:00"), build_event("check_out", student)
    )

    assert receive_titles(guardian_socket) == [READY]


def test_ended_visit_sends_one_past_tense_alert_with_its_note(
    desk_client, student, guardian_socket
):
    sync_events(
        desk_client,
        build_event("check_in", student, "16:00"),
        build_event("check_out", student, "17:00", note="Great reading"),
        build_event("pick_up", student, "17:05", collector={"type": "guardian", "name": "Dana"}),
    )

    [alert] = receive_notifications(guardian_socket)
    assert alert["title"] == PICKED_UP
    assert alert["body"].endswith("Picked up by Dana at 5:05 PM.\nGreat reading")


def test_alert_for_an_earlier_unconfirmed_visit_claims_no_pickup(
    desk_client, student, guardian_socket
):
    sync_events(desk_client, build_event("check_in", student, "16:00", day_offset=-1))

    [alert] = receive_notifications(guardian_socket)
    assert alert["title"] == "Maya Okafor was at the center"
    assert alert["body"].endswith("Jan 12: Checked in at 4:00 PM. Pickup not confirmed.")


def test_check_in_that_syncs_after_the_check_out_sends_nothing(
    desk_client, student, guardian_socket
):
    sync_separately(
        desk_client, build_event("check_out", student), build_event("check_in", student, "16:00")
    )

    assert receive_titles(guardian_socket) == [READY]


def test_note_that_syncs_after_the_pickup_is_delivered(desk_client, student, guardian_socket):
    sync_events(desk_client, build_event("pick_up", student, "17:05"))

    sync_events(desk_client, build_event("check_out", student, "17:00", note="Great reading"))

    assert receive_titles(guardian_socket) == [PICKED_UP, "A note about Maya Okafor"]


@pytest.mark.parametrize(
    ("collector", "titles"),
    [
        (None, [READY]),
        ({"type": "guardian", "name": "Dana Okafor"}, [READY]),
        ({"type": "other", "name": "Sam Lee"}, [READY, PICKED_UP]),
        ({"type": "alone"}, [READY, "Maya Okafor left the center"]),
    ],
)
def test_pickup_alerts_again_only_if_no_guardian_collected(
    desk_client, student, guardian_socket, collector, titles
):
    sync_events(desk_client, build_event("check_out", student))

    sync_events(desk_client, build_event("pick_up", student, collector=collector))

    assert receive_titles(guardian_socket) == titles


@pytest.mark.parametrize(
    ("event_types", "category", "correction"),
    [
        (["check_in"], "check_in", "was checked in by mistake"),
        (["check_in", "check_out"], "pickup", "is not ready for pickup yet"),
        (["check_in", "pick_up"], "pickup", "was marked as picked up by mistake"),
    ],
)
def test_undo_sends_a_correction(
    desk_client, student, guardian_socket, event_types, category, correction
):
    events = [build_event(event_type, student) for event_type in event_types]
    sync_events(desk_client, *events)

    sync_events(desk_client, build_undo(events[-1]))

    _, alert = receive_notifications(guardian_socket)
    assert alert["title"] == f"Correction: Maya Okafor {correction}"
    assert alert["category"] == category


@pytest.mark.parametrize("closing_type", ["pick_up", "check_in"])
def test_undo_that_reopens_a_visit_sends_its_missing_pickup_alert(
    desk_client, student, guardian_socket, closing_type
):
    closing_event = build_event(closing_type, student, is_new_visit=True)
    sync_events(desk_client, build_event("check_out", student, "17:00"), closing_event)

    sync_events(desk_client, build_undo(closing_event))

    assert receive_titles(guardian_socket)[-1] == READY


def test_undo_that_reopens_a_visit_repeats_no_pickup_alert(desk_client, student, guardian_socket):
    pickup = build_event("pick_up", student, collector={"type": "alone"})

    sync_separately(desk_client, build_event("check_out", student), pickup, build_undo(pickup))

    assert receive_titles(guardian_socket).count(READY) == 1


def test_event_undone_in_the_same_batch_sends_nothing(desk_client, student, guardian_socket):
    check_in = build_event("check_in", student)

    sync_events(desk_client, check_in, build_undo(check_in))

    assert receive_notifications(guardian_socket) == []


def test_absence_sends_no_alert(desk_client, student, guardian_socket):
    enroll_student(student, "16:00", "17:00")

    sync_events(desk_client, build_event("mark_absent", student))

    assert receive_notifications(guardian_socket) == []


@pytest.mark.parametrize(("category", "titles"), [("check_in", [READY]), ("pickup", [CHECKED_IN])])
def test_disabled_category_is_not_sent(
    desk_client, guardian, student, guardian_socket, category, titles
):
    disable_category(guardian, category)

    sync_separately(
        desk_client, build_event("check_in", student), build_event("check_out", student)
    )

    assert receive_titles(guardian_socket) == titles


def test_status_updates_live_with_the_category_disabled(
    desk_client, guardian, student, guardian_socket
):
    disable_category(guardian, "check_in")

    sync_events(desk_client, build_event("check_in", student))

    assert [event["name"] for event in guardian_socket.get_received()] == ["attendance:updated"]


def test_only_guardians_with_an_accepted_invite_are_notified(desk_client, center):
    guardians = [factories.create_guardian(center) for _ in range(4)]
    guardians[2].invite_status = InviteStatus.PENDING
    guardians[3].invite_status = InviteStatus.REVOKED

    sync_events(desk_client, build_event("check_in", factories.create_student(center, guardians)))

    notified_user_ids = set(db.session.scalars(select(Notification.user_id)))
    assert notified_user_ids == {guardians[0].user_id, guardians[1].user_id}


def test_alert_is_in_the_guardians_language(desk_client, guardian, student, guardian_socket):
    guardian.user.locale = Locale.ES
    factories.save_row(guardian)

    sync_events(desk_client, build_event("check_out", student))

    assert receive_titles(guardian_socket) == ["Ya puedes recoger a Maya Okafor"]


def test_visit_that_merges_and_splits_again_is_announced_once(
    desk_client, student, guardian_socket
):
    pickup = build_event("pick_up", student, "15:00")
    sync_events(desk_client, build_event("check_in", student, "14:00"), pickup)
    sync_events(desk_client, build_event("check_in", student, "17:00"))

    sync_separately(desk_client, build_undo(pickup), build_event("pick_up", student, "15:05"))

    assert receive_titles(guardian_socket).count(CHECKED_IN) == 1


def test_undo_of_one_of_two_check_ins_sends_nothing(desk_client, student, guardian_socket):
    check_in = build_event("check_in", student, "16:00")

    sync_separately(desk_client, check_in, build_event("check_in", student), build_undo(check_in))

    assert receive_titles(guardian_socket) == [CHECKED_IN]


def test_app_that_opens_later_gets_no_outdated_alert(desk_client, guardian_client, student):
    sync_separately(
        desk_client, build_event("check_in", student), build_event("check_out", student)
    )

    alerts = guardian_client.get("/notifications/unacknowledged").json["items"]

    assert [alert["title"] for alert in alerts] == [READY]


def test_check_out_that_turns_out_to_be_a_second_visit_alerts(
    desk_client, student, guardian_socket
):
    sync_events(
        desk_client, build_event("pick_up", student, "15:00"), build_event("check_out", student)
    )

    sync_events(desk_client, build_event("check_in", student, "17:00"))

    assert receive_titles(guardian_socket) == [PICKED_UP, READY]
