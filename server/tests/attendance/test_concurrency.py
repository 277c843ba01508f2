from datetime import timedelta
from functools import partial

from deskbell.attendance.tasks import enqueue_visit_closing, send_alert_fallbacks
from tests.attendance.helpers import (
    build_event,
    list_statuses,
    list_today,
    list_visits,
    receive_notifications,
    sync_events,
)
from tests.support import factories
from tests.support.clients import create_client, run_concurrently

DESK_COUNT = 6


def sync_concurrently(staff_member, batches):
    return run_concurrently(
        [partial(sync_events, create_client(staff_member), *batch) for batch in batches]
    )


def test_concurrent_replays_apply_the_event_once(desk_member, student):
    responses = sync_concurrently(desk_member, [[build_event("check_in", student)]] * DESK_COUNT)

    statuses = sorted(response["results"][0]["status"] for response in responses)
    assert statuses == ["applied"] + ["duplicate"] * (DESK_COUNT - 1)


def test_concurrent_check_ins_make_one_visit_and_one_notification(
    desk_member, desk_client, student, guardian_socket
):
    sync_concurrently(desk_member, [[build_event("check_in", student)] for _ in range(DESK_COUNT)])

    assert len(list_visits(desk_client, student)) == 1
    assert len(receive_notifications(guardian_socket)) == 1


def test_concurrent_check_outs_lose_no_note(desk_member, desk_client, student):
    notes = [f"Note {index}" for index in range(DESK_COUNT)]

    sync_concurrently(
        desk_member, [[build_event("check_out", student, note=note)] for note in notes]
    )

    [visit] = list_visits(desk_client, student)
    assert sorted(visit["note"].splitlines()) == notes


def test_batches_in_opposite_student_order_do_not_deadlock(desk_member, desk_client, center):
    students = [factories.create_student(center) for _ in range(10)]
    check_ins = [build_event("check_in", student, "17:00") for student in students]
    check_outs = [build_event("check_out", student) for student in reversed(students)]

    sync_concurrently(desk_member, [check_ins, check_outs])

    assert list_statuses(list_today(desk_client)) == ["ready"] * len(students)


def test_closing_does_not_overwrite_a_concurrent_pickup(desk_client, student, clock):
    sync_events(desk_client, build_event("check_out", student))
    clock.shift(timedelta(hours=2))
    sync_pickup = partial(sync_events, desk_client, build_event("pick_up", student))

    run_concurrently([enqueue_visit_closing.delay, sync_pickup])

    [visit] = list_visits(desk_client, student)
    assert visit["pickupMethod"] == "staff"


def test_concurrent_sweeps_send_one_fallback(
    desk_client, guardian, student, clock, message_gateway
):
    guardian.user.confirmed_contact_email = "dana@example.com"
    factories.save_row(guardian)
    sync_events(desk_client, build_event("check_out", student))
    clock.shift(timedelta(seconds=5))

    run_concurrently([send_alert_fallbacks.delay] * 4)

    assert len(message_gateway.list_messages()) == 1
