import pytest

from tests.attendance.helpers import (
    build_event,
    build_undo,
    enroll_student,
    format_time,
    list_statuses,
    list_today,
    list_visits,
    sync_events,
    sync_separately,
)


@pytest.mark.parametrize(("local_time", "subject"), [("15:10", "Reading"), ("16:50", "Math")])
def test_check_in_opens_a_visit_in_the_nearest_slot(desk_client, student, local_time, subject):
    enroll_student(student, "15:00", "16:00", subject="Reading")
    enroll_student(student, "17:00", "18:00", subject="Math")

    sync_events(desk_client, build_event("check_in", student, local_time))

    [visit] = list_visits(desk_client, student)
    assert (visit["status"], visit["slot"]["subject"]) == ("checked_in", subject)


def test_check_in_without_an_unused_slot_is_a_walk_in(desk_client, student):
    slot = enroll_student(student, "16:00", "17:00")

    sync_events(
        desk_client,
        build_event("check_in", student, "16:00"),
        build_event("pick_up", student, "16:10"),
        build_event("check_in", student, "16:20"),
    )

    assert [visit["slotId"] for visit in list_visits(desk_client, student)] == [str(slot.id), None]


def test_earlier_check_in_from_another_desk_joins_the_visit(desk_client, admin_client, student):
    sync_events(desk_client, build_event("check_in", student, "16:05"))
    [original_visit] = list_visits(desk_client, student)

    sync_events(admin_client, build_event("check_in", student, "16:00"))

    [visit] = list_visits(desk_client, student)
    assert (visit["id"], format_time(visit["checkInAt"])) == (original_visit["id"], "16:00")


def test_plain_check_in_does_not_reopen_a_ready_visit(desk_client, student):
    sync_events(desk_client, build_event("check_out", student, "17:00"))

    sync_events(desk_client, build_event("check_in", student, "17:05"))

    assert list_statuses(list_visits(desk_client, student)) == ["ready"]


def test_check_in_again_closes_a_ready_visit_without_claiming_a_handover(desk_client, student):
    sync_events(desk_client, build_event("check_out", student, "17:00"))

    sync_events(desk_client, build_event("check_in", student, "17:05", is_new_visit=True))

    first_visit, second_visit = list_visits(desk_client, student)
    assert (first_visit["pickupMethod"], first_visit["pickedUpAt"]) == ("next_visit", None)
    assert second_visit["status"] == "checked_in"


def test_check_in_again_opens_a_visit_after_the_slot_has_ended(desk_client, student):
    enroll_student(student, "16:00", "17:00")
    sync_events(desk_client, build_event("check_in", student, "16:00"))

    sync_events(desk_client, build_event("check_in", student, "17:00", is_new_visit=True))

    assert list_statuses(list_visits(desk_client, student)) == ["picked_up", "checked_in"]


def test_check_in_again_on_two_desks_opens_one_visit(desk_client, student):
    sync_separately(
        desk_client,
        build_event("check_out", student, "17:00"),
        build_event("check_in", student, "17:05", is_new_visit=True),
        build_event("check_in", student, "17:06", is_new_visit=True),
    )

    assert list_statuses(list_visits(desk_client, student)) == ["picked_up", "checked_in"]


def test_check_out_makes_the_visit_ready_with_a_signed_note(desk_client, student):
    sync_events(desk_client, build_event("check_in", student, "16:00"))

    sync_events(desk_client, build_event("check_out", student, "17:00", note="Great reading"))

    [visit] = list_visits(desk_client, student)
    assert (visit["status"], format_time(visit["checkOutAt"])) == ("ready", "17:00")
    assert (visit["note"], visit["noteAuthorName"]) == ("Great reading", "Tomas Rivera")


def test_notes_from_two_desks_are_both_kept(desk_client, admin_client, student):
    sync_events(desk_client, build_event("check_out", student, "17:01", note="Has homework"))
    sync_events(admin_client, build_event("check_out", student, "17:00", note="Great reading"))

    [visit] = list_visits(desk_client, student)
    assert (visit["note"], visit["noteAuthorName"]) == ("Great reading\nHas homework", None)


def test_check_out_adds_its_note_to_an_ended_visit_without_reopening_it(desk_client, student):
    sync_events(desk_client, build_event("pick_up", student, "17:00"))

    sync_events(desk_client, build_event("check_out", student, "17:05", note="Great reading"))

    [visit] = list_visits(desk_client, student)
    assert (visit["status"], visit["note"]) == ("picked_up", "Great reading")


def test_late_check_out_goes_to_the_visit_at_its_time(desk_client, student):
    sync_events(
        desk_client,
        build_event("check_in", student, "15:00"),
        build_event("pick_up", student, "16:00"),
        build_event("check_in", student, "17:00"),
    )

    sync_events(desk_client, build_event("check_out", student, "15:55", note="Great reading"))

    first_visit, second_visit = list_visits(desk_client, student)
    assert (first_visit["note"], second_visit["status"]) == ("Great reading", "checked_in")


@pytest.mark.parametrize(
    ("event_type", "status"), [("check_out", "ready"), ("pick_up", "picked_up")]
)
def test_departure_without_a_visit_creates_one(desk_client, student, event_type, status):
    sync_events(desk_client, build_event(event_type, student))

    [visit] = list_visits(desk_client, student)
    assert (visit["status"], visit["checkInAt"]) == (status, None)


def test_pickup_records_who_collected(desk_client, student):
    sync_events(desk_client, build_event("check_in", student, "16:00"))
    collector = {"type": "contact", "name": "Ruth Okafor"}

    sync_events(desk_client, build_event("pick_up", student, "17:00", collector=collector))

    [visit] = list_visits(desk_client, student)
    assert (visit["pickupMethod"], format_time(visit["pickedUpAt"])) == ("staff", "17:00")
    assert (visit["collectorType"], visit["collectorName"]) == ("contact", "Ruth Okafor")


@pytest.mark.parametrize(
    ("local_time", "pickup_methods"), [("03:59", ["staff"]), ("04:00", ["automatic", "staff"])]
)
def test_pickup_before_four_confirms_the_previous_day(
    desk_client, student, local_time, pickup_methods
):
    sync_events(desk_client, build_event("check_in", student, "22:00", day_offset=-1))

    sync_events(desk_client, build_event("pick_up", student, local_time))

    assert [visit["pickupMethod"] for visit in list_visits(desk_client, student)] == pickup_methods


def test_overnight_check_out_moves_to_a_visit_that_syncs_later(desk_client, student):
    sync_events(desk_client, build_event("check_out", student, "00:10", note="Late night"))

    sync_events(desk_client, build_event("check_in", student, "22:00", day_offset=-1))

    [visit] = list_visits(desk_client, student)
    assert (visit["date"], visit["note"]) == ("2027-01-12", "Late night")


def test_absence_applies_to_one_slot(desk_client, student):
    enroll_student(student, "16:00", "17:00")
    enroll_student(student, "19:00", "20:00")

    sync_events(desk_client, build_event("mark_absent", student, "16:15"))

    assert list_statuses(list_today(desk_client)) == ["absent", "expected"]


def test_absence_applies_to_the_slot_that_it_names(desk_client, student):
    enroll_student(student, "16:00", "17:00")
    slot = enroll_student(student, "19:00", "20:00")

    sync_events(desk_client, build_event("mark_absent", student, "16:15", slot_id=str(slot.id)))

    assert list_statuses(list_today(desk_client)) == ["expected", "absent"]


@pytest.mark.parametrize("absence_time", ["16:10", "16:30"])
def test_absence_never_overrides_a_visit(desk_client, student, absence_time):
    enroll_student(student, "16:00", "17:00")
    sync_events(desk_client, build_event("mark_absent", student, absence_time))

    sync_events(desk_client, build_event("check_in", student, "16:20"))

    assert list_statuses(list_today(desk_client)) == ["checked_in"]


def test_undo_of_a_check_in_makes_the_student_expected_again(desk_client, student):
    enroll_student(student, "16:00", "17:00")
    check_in = build_event("check_in", student)

    sync_separately(desk_client, check_in, build_undo(check_in))

    assert list_statuses(list_today(desk_client)) == ["expected"]


def test_undo_removes_only_its_target(desk_client, student):
    check_in = build_event("check_in", student, "16:00")
    sync_events(desk_client, check_in, build_event("check_in", student, "16:05"))

    sync_events(desk_client, build_undo(check_in))

    [visit] = list_visits(desk_client, student)
    assert format_time(visit["checkInAt"]) == "16:05"


def test_undo_that_arrives_first_removes_its_target(desk_client, student):
    check_in = build_event("check_in", student, "16:00")

    sync_separately(desk_client, build_undo(check_in), check_in)

    assert list_visits(desk_client, student) == []


def test_undo_reaches_an_event_of_an_earlier_day(desk_client, student):
    check_in = build_event("check_in", student, "16:00", day_offset=-5)

    sync_separately(desk_client, check_in, build_undo(check_in))

    assert list_visits(desk_client, student) == []


def test_visit_lists_the_events_of_its_latest_step_for_undo(desk_client, student):
    check_outs = [build_event("check_out", student, time) for time in ("17:00", "17:01")]

    sync_separately(desk_client, build_event("check_in", student, "16:00"), *check_outs)

    [visit] = list_today(desk_client)
    assert visit["undoEventIds"] == [event["clientEventId"] for event in check_outs]
