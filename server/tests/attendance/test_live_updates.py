from deskbell.models.memberships import Role
from tests.attendance.helpers import (
    build_event,
    build_undo,
    send_signal,
    sync_events,
    sync_separately,
)
from tests.support import factories
from tests.support.clients import connect_socket, create_client, list_socket_payloads


def record_whole_visit(desk_client, guardian_client, student):
    pickup = build_event("pick_up", student)
    sync_events(desk_client, build_event("check_in", student))
    sync_events(desk_client, build_event("check_out", student, note="Great reading"))
    send_signal(guardian_client, student, "arrived")
    sync_separately(desk_client, pickup, build_undo(pickup))


def test_guardian_receives_the_visit_with_its_note(desk_client, student, guardian_socket):
    sync_events(desk_client, build_event("check_out", student, note="Great reading"))

    [update] = list_socket_payloads(guardian_socket, "attendance:updated")

    assert update["studentId"] == str(student.id)
    assert (update["status"], update["note"]) == ("ready", "Great reading")


def test_staff_receive_a_signal(desk_client, guardian_client, student, desk_socket):
    sync_events(desk_client, build_event("check_out", student))

    send_signal(guardian_client, student, "late")

    [update] = list_socket_payloads(desk_socket, "signal:updated")
    assert (update["parentSignal"], update["version"]) == ("late", 2)


def test_undone_walk_in_is_sent_as_an_empty_day(desk_client, student, desk_socket):
    check_in = build_event("check_in", student)

    sync_separately(desk_client, check_in, build_undo(check_in))

    _, update = list_socket_payloads(desk_socket, "attendance:updated")
    assert (update["attendances"], update["status"]) == ([], None)


def test_replay_only_makes_apps_refetch(desk_client, student, guardian_socket):
    check_in = build_event("check_in", student)
    sync_events(desk_client, check_in)
    guardian_socket.get_received()

    sync_events(desk_client, check_in)

    assert [event["name"] for event in guardian_socket.get_received()] == ["cache:invalidated"]


def test_other_family_receives_nothing(desk_client, guardian_client, center, student):
    other_guardian = factories.create_guardian(center)
    factories.create_student(center, [other_guardian])
    socket = connect_socket(create_client(other_guardian))

    record_whole_visit(desk_client, guardian_client, student)

    assert socket.get_received() == []


def test_batch_with_two_families_tells_each_about_its_own_student(
    desk_client, center, student, guardian_socket
):
    classmate = factories.create_student(center, [factories.create_guardian(center)])

    sync_events(desk_client, build_event("check_in", classmate), build_event("check_in", student))

    student_ids = {event["args"][0]["studentId"] for event in guardian_socket.get_received()}
    assert student_ids == {str(student.id)}


def test_other_center_receives_nothing(desk_client, guardian_client, student):
    other_admin = factories.create_staff_member(factories.create_center(), Role.ADMIN)
    socket = connect_socket(create_client(other_admin))

    record_whole_visit(desk_client, guardian_client, student)

    assert socket.get_received() == []


def test_unlinked_guardian_receives_nothing_on_an_open_socket(
    desk_client, student, guardian_socket
):
    student.guardians = []
    factories.save_row(student)

    sync_events(desk_client, build_event("check_in", student))

    assert guardian_socket.get_received() == []
