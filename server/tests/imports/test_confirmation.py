import unicodedata
from concurrent.futures import ThreadPoolExecutor
from datetime import time
from functools import partial

import pytest

from deskbell.imports import writer
from tests.attendance.helpers import build_event
from tests.imports.factories import (
    ANA_ROW,
    BEN_ROW,
    HEADER,
    confirm_job,
    import_lines,
    list_issue_codes,
    list_students,
    preview_lines,
)
from tests.support import factories
from tests.support.clients import (
    connect_socket,
    create_client,
    list_socket_payloads,
    run_concurrently,
)

ANA_PHONE = "+14155550101"
MONDAY_SLOT = {"weekday": 1, "start_time": time(16), "end_time": time(17)}


@pytest.fixture
def existing_student(center):
    guardian = factories.create_guardian(
        center, name="Marta Ruiz", phone=ANA_PHONE, email="marta@example.com", invite_status=None
    )
    student = factories.create_student(center, [guardian], name="Ana Ruiz", grade="3")
    factories.create_enrollment(student, factories.create_slot(center))
    return student


def import_with_options(client, lines, **options):
    job = preview_lines(client, *lines)
    client.patch(f"/imports/{job['id']}", json=options)
    confirm_job(client, job)


def list_weekdays(client):
    return [slot["weekday"] for slot in list_students(client)[0]["slots"]]


def test_confirm_stores_every_cell(admin_client):
    import_lines(
        admin_client, f"{HEADER},Grade,Email,Subject", f"{ANA_ROW},3rd,Marta@Example.com,Math"
    )

    [student] = list_students(admin_client)
    [guardian] = student["guardians"]
    assert (student["grade"], student["slots"][0]["subject"]) == ("3", "Math")
    assert (guardian["name"], guardian["email"]) == ("Marta Ruiz", "marta@example.com")


def test_confirm_invites_nobody(admin_client, message_gateway):
    import_lines(admin_client, f"{HEADER},Email", f"{ANA_ROW},marta@example.com")

    assert list_students(admin_client)[0]["guardians"][0]["inviteStatus"] is None
    assert not message_gateway.sent_messages


def test_siblings_share_one_guardian(admin_client):
    import_lines(admin_client, HEADER, ANA_ROW, "Leo Ruiz,Marta Ruiz,(415) 555 0101,")

    assert len({student["guardians"][0]["id"] for student in list_students(admin_client)}) == 1


def test_confirming_again_returns_the_same_summary(admin_client):
    job = preview_lines(admin_client, HEADER, ANA_ROW)

    assert confirm_job(admin_client, job).json == confirm_job(admin_client, job).json


def test_concurrent_confirmations_create_each_student_once(admin, admin_client):
    jobs = [preview_lines(admin_client, HEADER, ANA_ROW, BEN_ROW) for _ in range(2)]

    responses = run_concurrently(
        [partial(confirm_job, create_client(admin), job) for job in jobs * 2]
    )

    assert {response.status_code for response in responses} == {200}
    assert len(list_students(admin_client)) == 2


def test_check_in_does_not_wait_for_a_confirmation(admin_client, desk_client, student, monkeypatch):
    body = {"events": [build_event("check_in", student)]}
    responses = []

    def check_in_before_commit(*_arguments):
        future = executor.submit(desk_client.post, "/attendance/events", json=body)
        responses.append(future.result(timeout=30))

    monkeypatch.setattr(writer, "verify_plan", check_in_before_commit)
    with ThreadPoolExecutor(1) as executor:
        import_lines(admin_client, HEADER, ANA_ROW)

    assert responses[0].json["results"][0]["status"] == "applied"


def test_result_that_differs_from_the_preview_is_rolled_back(admin_client, monkeypatch):
    monkeypatch.setattr(writer, "write_enrollments", lambda *_arguments: None)

    response = confirm_job(admin_client, preview_lines(admin_client, HEADER, ANA_ROW))

    assert response.json["code"] == "import_verification_failed"
    assert list_students(admin_client) == []


def test_confirm_invalidates_the_staff_caches(admin_client, desk_client):
    socket = connect_socket(desk_client)

    import_lines(admin_client, HEADER, ANA_ROW)

    [payload] = list_socket_payloads(socket, "cache:invalidated")
    assert {"students", "slots", "attendance"} <= set(payload["tags"])


@pytest.mark.parametrize(
    "name", ["ZOË O'HARA", "  Zoë   O’Hara ", unicodedata.normalize("NFD", "Zoë O'Hara")]
)
def test_name_matches_whatever_its_case_spacing_or_unicode_form(admin_client, name):
    import_lines(admin_client, "Student,Phone", f"Zoë O'Hara,{ANA_PHONE}")

    job = preview_lines(admin_client, "Student,Phone", f"{name},{ANA_PHONE}")

    assert job["rows"][0]["status"] == "unchanged"


@pytest.mark.usefixtures("existing_student")
def test_same_name_with_another_phone_is_a_flagged_new_student(admin_client):
    [row] = preview_lines(admin_client, "Student,Phone", "Ana Ruiz,415-555-0199")["rows"]

    assert (row["status"], list_issue_codes(row)) == ("new", ["possible_duplicate"])


@pytest.mark.usefixtures("existing_student")
def test_existing_student_is_updated(admin_client):
    import_lines(admin_client, "Student,Phone,Grade", f"Ana Ruiz,{ANA_PHONE},4")

    assert [student["grade"] for student in list_students(admin_client)] == ["4"]


@pytest.mark.usefixtures("existing_student")
def test_blank_cells_erase_nothing(admin_client):
    students = list_students(admin_client)

    import_with_options(
        admin_client, [f"{HEADER},Grade,Email", f"Ana Ruiz,,{ANA_PHONE},,,"], replacesSlots=True
    )

    assert list_students(admin_client) == students


@pytest.mark.usefixtures("existing_student")
@pytest.mark.parametrize(("replaces_slots", "expected_weekdays"), [(False, [1, 3]), (True, [1])])
def test_admin_chooses_whether_unlisted_sessions_end(
    admin_client, replaces_slots, expected_weekdays
):
    import_with_options(admin_client, [HEADER, ANA_ROW], replacesSlots=replaces_slots)

    assert list_weekdays(admin_client) == expected_weekdays


def test_inactive_student_is_skipped(admin_client, existing_student):
    existing_student.active = False
    factories.save_row(existing_student)

    assert (
        preview_lines(admin_client, HEADER, ANA_ROW)["rows"][0]["skipReason"] == "inactive_student"
    )


def test_row_with_the_phones_of_two_namesakes_is_blocked(admin_client):
    import_lines(admin_client, "Student,Phone", "Ana Ruiz,415-555-0101", "Ana Ruiz,415-555-0102")

    [row] = preview_lines(admin_client, "Student,Phone", "Ana Ruiz,415-555-0101 / 415-555-0102")[
        "rows"
    ]

    assert (row["status"], list_issue_codes(row)) == ("blocked", ["ambiguous_student"])


def test_link_to_an_invited_phone_names_its_guardian(admin_client, guardian):
    [row] = preview_lines(admin_client, "Student,Phone", f"Ana Ruiz,{guardian.phone}")["rows"]

    assert row["issues"] == [{"code": "phone_already_invited", "value": guardian.name}]


def test_invited_guardian_keeps_their_name(admin_client, guardian):
    import_lines(admin_client, HEADER, f"Ana Ruiz,Marta Ruiz,{guardian.phone},")

    assert list_students(admin_client)[0]["guardians"][0]["name"] == "Dana Okafor"


def test_phone_invited_after_the_preview_needs_another_review(admin_client, center):
    job = preview_lines(admin_client, HEADER, ANA_ROW)
    factories.create_guardian(center, phone=ANA_PHONE)

    assert confirm_job(admin_client, job).json["code"] == "import_preview_outdated"
    assert list_students(admin_client) == []


def test_refreshed_preview_can_be_confirmed(admin_client, center):
    job = preview_lines(admin_client, HEADER, ANA_ROW)
    factories.create_guardian(center, phone=ANA_PHONE)
    confirm_job(admin_client, job)

    assert confirm_job(admin_client, job).json["newStudentCount"] == 1


def test_new_guardian_of_a_restricted_student_is_flagged(admin_client, existing_student):
    existing_student.pickup_restriction = "Only the mother may collect."
    factories.save_row(existing_student)

    job = preview_lines(
        admin_client, "Student,Mom cell,Dad cell", f"Ana Ruiz,{ANA_PHONE},415-555-0111"
    )

    assert list_issue_codes(job["rows"][0]) == ["pickup_restricted"]


def test_guardian_of_another_center_is_not_matched(admin_client):
    factories.create_guardian(factories.create_center(), phone=ANA_PHONE)

    assert import_lines(admin_client, HEADER, ANA_ROW)["newGuardianCount"] == 1


def test_existing_slot_is_reused(admin_client, center):
    slot = factories.create_slot(center, **MONDAY_SLOT)

    import_lines(admin_client, HEADER, ANA_ROW)

    assert list_students(admin_client)[0]["slots"][0]["id"] == str(slot.id)


def test_overfilled_slot_is_counted_in_the_preview(admin_client, center, student):
    factories.create_enrollment(student, factories.create_slot(center, capacity=1, **MONDAY_SLOT))

    assert preview_lines(admin_client, HEADER, ANA_ROW)["summary"]["overfilledSlotCount"] == 1


@pytest.mark.parametrize(("capacity", "expected"), [(5, 5), (1, 2)])
def test_new_slot_has_the_chosen_capacity_or_a_seat_for_each_student(
    admin_client, capacity, expected
):
    import_with_options(
        admin_client, [HEADER, ANA_ROW, ANA_ROW.replace("Ana", "Leo")], slotCapacity=capacity
    )

    assert list_students(admin_client)[0]["slots"][0]["capacity"] == expected


@pytest.mark.parametrize(("keeps_notes", "expected"), [(False, None), (True, "Peanut allergy")])
def test_notes_are_kept_only_on_request(admin_client, keeps_notes, expected):
    import_with_options(
        admin_client, [f"{HEADER},Notes", f"{ANA_ROW},Peanut allergy"], keepsNotes=keeps_notes
    )

    assert list_students(admin_client)[0]["staffNotes"] == expected


def test_new_slot_takes_the_centers_spelling_of_its_subject(admin_client, center):
    factories.create_slot(center, subject="Reading")

    import_lines(admin_client, f"{HEADER},Subject", f"{ANA_ROW},READING.")

    assert list_students(admin_client)[0]["slots"][0]["subject"] == "Reading"
