from datetime import timedelta

import pytest

from deskbell.imports.tasks import RETENTION_PERIOD, purge_expired_imports
from deskbell.models.memberships import Role
from tests.imports.factories import (
    ANA_ROW,
    BEN_ROW,
    HEADER,
    build_csv,
    build_upload,
    confirm_job,
    list_issue_codes,
    list_students,
    preview_lines,
)
from tests.support import factories

ROW_WITHOUT_PHONE = "Eli Brandt,Jonas Brandt,,Mon 5-6pm"


def edit_row(client, job, row_index, **cells):
    return client.patch(f"/imports/{job['id']}/rows/{job['rows'][row_index]['key']}", json=cells)


def update_job(client, job, **options):
    return client.patch(f"/imports/{job['id']}", json=options).json


def test_preview_writes_nothing(admin_client):
    preview_lines(admin_client, HEADER, ANA_ROW)

    assert list_students(admin_client) == []
    assert admin_client.get("/slots").json["items"] == []


def test_stored_job_equals_its_preview(admin_client):
    job = preview_lines(admin_client, HEADER, ANA_ROW, ROW_WITHOUT_PHONE)

    assert admin_client.get(f"/imports/{job['id']}").json == job


def test_percent_encoded_file_name_is_decoded(admin_client):
    upload = build_upload(build_csv(HEADER, ANA_ROW), "Horario%20de%20oto%C3%B1o.csv")

    job = admin_client.post("/imports", data=upload).json

    assert job["fileName"] == "Horario de otoño.csv"


def test_every_row_but_the_header_has_an_outcome(admin_client):
    job = preview_lines(
        admin_client,
        "Fall roster",
        f"{HEADER},Status",
        ANA_ROW,
        ANA_ROW,
        "",
        f"{BEN_ROW},Withdrawn",
        ROW_WITHOUT_PHONE,
        "Total: 3",
    )

    assert [(row["rowNumber"], row["skipReason"] or row["status"]) for row in job["rows"]] == [
        (1, "title"),
        (3, "new"),
        (4, "repeat"),
        (6, "inactive"),
        (7, "blocked"),
        (8, "total"),
    ]


def test_unused_column_is_listed(admin_client):
    job = preview_lines(admin_client, f"{HEADER},Fee", f"{ANA_ROW},120")

    column = job["layout"]["tables"][0]["columns"][-1]
    assert (column["header"], column["field"]) == ("Fee", "unused")


@pytest.mark.parametrize(
    ("times", "expected"), [("4-5", True), ("4-5pm", False), ("16:00-17:00", False)]
)
def test_preview_says_whether_it_assumed_am_or_pm(admin_client, times, expected):
    job = preview_lines(admin_client, HEADER, f"Ana Ruiz,,415-555-0101,Mon {times}")

    assert job["layout"]["isMeridiemAssumed"] is expected


def test_session_length_applies_to_start_times(admin_client):
    job = preview_lines(admin_client, HEADER, "Ana Ruiz,,415-555-0101,Mon 4pm")

    job = update_job(admin_client, job, sessionMinutes=45)

    assert job["rows"][0]["slots"][0]["endTime"] == "16:45"


@pytest.mark.parametrize(("date_order", "expected_weekday"), [("month_first", 6), ("day_first", 1)])
def test_admin_chooses_the_order_of_ambiguous_dates(admin_client, date_order, expected_weekday):
    job = preview_lines(
        admin_client, "Student,Phone,Date,Time", "Ana Ruiz,415-555-0101,01/02/2027,4-5pm"
    )

    job = update_job(admin_client, job, dateOrder=date_order)

    assert job["rows"][0]["slots"][0]["weekday"] == expected_weekday


def test_mapping_a_column_unblocks_its_rows(admin_client):
    job = preview_lines(admin_client, "Student,Emergency phone", "Ana Ruiz,415-555-0101")

    updated_job = update_job(admin_client, job, columns=[{"key": "0-1", "field": "guardian_phone"}])

    assert (job["blockedRowCount"], updated_job["blockedRowCount"]) == (1, 0)


def test_corrected_row_is_imported(admin_client):
    job = preview_lines(admin_client, HEADER, ROW_WITHOUT_PHONE)

    edit_row(admin_client, job, 0, guardians=[{"phone": "(415) 555-0148"}])
    confirm_job(admin_client, job)

    assert list_students(admin_client)[0]["guardians"][0]["phone"] == "+14155550148"


def test_edit_with_an_invalid_phone_leaves_the_row_blocked(admin_client):
    job = preview_lines(admin_client, HEADER, ROW_WITHOUT_PHONE)

    [row] = edit_row(admin_client, job, 0, guardians=[{"phone": "555"}]).json["changedRows"]

    assert (row["status"], list_issue_codes(row)) == ("blocked", ["invalid_phone"])


def test_edit_returns_the_other_rows_that_it_affects(admin_client):
    job = preview_lines(admin_client, HEADER, ANA_ROW, ROW_WITHOUT_PHONE, BEN_ROW)

    response = edit_row(admin_client, job, 2, studentName="Ana Ruiz")

    assert [row["rowNumber"] for row in response.json["changedRows"]] == [2, 4]


def test_edit_survives_a_changed_option(admin_client):
    job = preview_lines(admin_client, HEADER, ANA_ROW)
    edit_row(admin_client, job, 0, slots=[{"weekday": 5, "startTime": "15:00", "endTime": "15:30"}])

    job = update_job(admin_client, job, slotCapacity=3)

    assert job["rows"][0]["slots"][0]["weekday"] == 5


def test_row_that_the_admin_skips_is_not_imported(admin_client):
    job = preview_lines(admin_client, HEADER, ANA_ROW, BEN_ROW)

    edit_row(admin_client, job, 0, isSkipped=True)
    confirm_job(admin_client, job)

    assert [student["name"] for student in list_students(admin_client)] == ["Ben Cho"]


def test_confirmed_job_cannot_be_edited(admin_client):
    job = preview_lines(admin_client, HEADER, ANA_ROW)
    confirm_job(admin_client, job)

    assert edit_row(admin_client, job, 0, grade="3").json["code"] == "import_not_in_preview"


def test_phone_of_the_center_blocks_the_row(admin_client, center):
    center.phone = "+14155550101"
    factories.save_row(center)

    assert preview_lines(admin_client, HEADER, ANA_ROW)["blockedRowCount"] == 1


@pytest.mark.parametrize(
    ("staff_name", "expected_status"), [("Paul Stone", "blocked"), ("Marta Ruiz", "new")]
)
def test_staff_phone_is_accepted_only_under_its_owners_name(
    admin_client, center, staff_name, expected_status
):
    factories.create_staff_member(center, Role.TUTOR, name=staff_name, phone="+14155550101")

    assert preview_lines(admin_client, HEADER, ANA_ROW)["rows"][0]["status"] == expected_status


def test_name_of_a_staff_member_blocks_the_row(admin_client, tutor):
    job = preview_lines(admin_client, HEADER, f"{tutor.name},,415-555-0101,Mon 4-5pm")

    assert (job["rows"][0]["status"], list_issue_codes(job["rows"][0])) == (
        "blocked",
        ["staff_name"],
    )


def test_history_lists_previews_and_refusals_newest_first(admin_client, clock):
    preview_lines(admin_client, HEADER, ANA_ROW)
    clock.shift(timedelta(minutes=1))
    admin_client.post("/imports", data=build_upload(b"%PDF"))

    assert [job["status"] for job in admin_client.get("/imports").json["items"]] == [
        "failed",
        "preview",
    ]


@pytest.fixture
def job_with_center_phone(admin_client, center):
    return preview_lines(
        admin_client, "Student,Phone,Phone 2", f"Ana Ruiz,415-555-0101,{center.phone}"
    )


def test_editing_another_cell_keeps_the_center_phone_out(admin_client, job_with_center_phone):
    response = edit_row(admin_client, job_with_center_phone, 0, grade="4")

    assert response.json["summary"]["guardianCount"] == 1


def test_row_omits_a_phone_that_is_left_out(job_with_center_phone):
    guardians = job_with_center_phone["rows"][0]["guardians"]

    assert [guardian["phone"] for guardian in guardians] == ["+14155550101"]


def test_student_email_is_not_given_to_the_guardian(admin_client):
    job = preview_lines(admin_client, f"{HEADER},Student Email", f"{ANA_ROW},ana@example.com")

    assert job["rows"][0]["guardians"][0]["email"] is None


def test_discarded_job_leaves_the_history(admin_client):
    job = preview_lines(admin_client, HEADER, ANA_ROW)

    admin_client.delete(f"/imports/{job['id']}")

    assert admin_client.get("/imports").json["items"] == []


@pytest.mark.parametrize("is_confirmed", [False, True])
def test_expired_job_holds_no_names(admin_client, clock, is_confirmed):
    job = preview_lines(admin_client, HEADER, ANA_ROW)
    if is_confirmed:
        confirm_job(admin_client, job)
    clock.shift(RETENTION_PERIOD + timedelta(hours=1))

    purge_expired_imports.delay()

    assert b"Ruiz" not in admin_client.get(f"/imports/{job['id']}").data
