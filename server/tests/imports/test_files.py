import io
import zipfile
from datetime import date, datetime, time, timedelta

import pytest
from openpyxl.styles import Font

from deskbell.imports.files.file_reader import COMPOUND_FILE_SIGNATURE, ENCRYPTED_STREAM_NAME
from deskbell.imports.files.grid import (
    MAX_COLUMN_COUNT,
    MAX_FILE_BYTES,
    MAX_ROW_COUNT,
    MAX_UNZIPPED_BYTES,
)
from tests.imports.factories import (
    ANA_ROW,
    BEN_ROW,
    HEADER,
    build_csv,
    build_upload,
    build_workbook,
    save_workbook,
)
from tests.imports.planning import describe_students, plan_file

SHEET_PATH = "xl/worksheets/sheet1.xml"
ANA = "Ana Ruiz | 0101 | Mon 16:00-17:00"
BEN = "Ben Cho | 0102 | Tue 17:00-18:00"


def build_zip(content_by_name):
    buffer = io.BytesIO()
    with zipfile.ZipFile(buffer, "w", zipfile.ZIP_DEFLATED, compresslevel=1) as archive:
        for name, content in content_by_name.items():
            archive.writestr(name, content)
    return buffer.getvalue()


def build_roster_workbook():
    return build_workbook({"Roster": [line.split(",") for line in (HEADER, ANA_ROW, BEN_ROW)]})


def replace_in_sheet_xml(old, new):
    with zipfile.ZipFile(io.BytesIO(save_workbook(build_roster_workbook()))) as archive:
        content_by_name = {name: archive.read(name) for name in archive.namelist()}
    assert old in content_by_name[SHEET_PATH]
    return build_zip(content_by_name | {SHEET_PATH: content_by_name[SHEET_PATH].replace(old, new)})


REFUSALS = {
    "empty file": (lambda: b"", "import_empty_file"),
    "only separators": (lambda: b",,\n,,\n", "import_empty_file"),
    "only a header": (lambda: build_csv(HEADER), "import_no_rows"),
    "name and phone in one cell": (
        lambda: build_csv("Monday", "Ana Ruiz 415-555-0101 4pm", "Ben Cho 415-555-0102 5pm"),
        "import_single_column",
    ),
    "unclosed quote": (lambda: build_csv(HEADER, f'"{ANA_ROW}', BEN_ROW), "import_malformed_row"),
    "binary data": (lambda: bytes(range(256)) * 4, "import_unreadable_file"),
    "truncated workbook": (
        lambda: save_workbook(build_roster_workbook())[:2000],
        "import_unreadable_file",
    ),
    "malformed XML": (lambda: replace_in_sheet_xml(b"</row>", b"<row>"), "import_unreadable_file"),
    "PDF": (lambda: b"%PDF-1.7", "import_pdf_format"),
    "XLS": (lambda: COMPOUND_FILE_SIGNATURE, "import_xls_format"),
    "password": (
        lambda: COMPOUND_FILE_SIGNATURE + ENCRYPTED_STREAM_NAME,
        "import_password_protected",
    ),
    "Numbers": (lambda: build_zip({"Index/Document.iwa": ""}), "import_numbers_format"),
    "Word": (lambda: build_zip({"word/document.xml": ""}), "import_unsupported_format"),
    "photo": (lambda: b"\xff\xd8\xff\xe0", "import_unsupported_format"),
    "wide file": (lambda: b"a," * (MAX_COLUMN_COUNT + 1), "import_too_many_columns"),
    "long CSV": (lambda: build_csv(HEADER, *["a"] * (MAX_ROW_COUNT + 1)), "import_too_many_rows"),
    "long workbook": (
        lambda: replace_in_sheet_xml(
            b"</sheetData>", b"<row><c><v>1</v></c></row>" * MAX_ROW_COUNT + b"</sheetData>"
        ),
        "import_too_many_rows",
    ),
    "large when unzipped": (
        lambda: build_zip({SHEET_PATH: bytes(MAX_UNZIPPED_BYTES + 1)}),
        "import_workbook_too_large",
    ),
    "large file": (lambda: bytes(MAX_FILE_BYTES + 1), "payload_too_large"),
}


@pytest.mark.parametrize(("build_content", "expected_code"), REFUSALS.values(), ids=REFUSALS)
def test_file_is_refused_with_its_cause(admin_client, build_content, expected_code):
    response = admin_client.post("/imports", data=build_upload(build_content()))

    assert response.json["code"] == expected_code


@pytest.mark.parametrize("data", [{}, {"file": "not a file"}])
def test_request_without_a_file_is_invalid(admin_client, data):
    response = admin_client.post("/imports", data=data, content_type="multipart/form-data")

    assert response.json["code"] == "validation_failed"


def test_wrong_declared_dimensions_lose_no_rows():
    content = replace_in_sheet_xml(b'ref="A1:D3"', b'ref="A1:A1"')

    assert describe_students(plan_file(content)) == [ANA, BEN]


def test_merged_range_is_limited_to_the_filled_cells():
    merge = b'</sheetData><mergeCells><mergeCell ref="D3:XFD1048576"/></mergeCells>'

    assert describe_students(plan_file(replace_in_sheet_xml(b"</sheetData>", merge))) == [ANA, BEN]


def test_struck_through_student_is_skipped():
    workbook = build_roster_workbook()
    workbook["Roster"]["A2"].font = Font(strike=True)

    assert describe_students(plan_file(save_workbook(workbook))) == [BEN]


def test_hidden_sheet_is_skipped():
    workbook = build_workbook(
        {
            "Now": [HEADER.split(","), ANA_ROW.split(",")],
            "2025": [HEADER.split(","), BEN_ROW.split(",")],
        }
    )
    workbook["2025"].sheet_state = "hidden"

    assert describe_students(plan_file(save_workbook(workbook))) == [ANA]


@pytest.mark.parametrize(
    "cells",
    [
        {"Date": date(2027, 1, 4), "Start": time(4), "Length": timedelta(hours=1)},
        {"Day": "Mon", "Start": time(15, 59, 59, 999_000), "Length": time(1)},
        {
            "Start": datetime.fromisoformat("2027-01-04T16:00"),
            "End": datetime.fromisoformat("2027-01-04T17:00"),
        },
    ],
)
def test_native_dates_times_and_durations_are_read(cells):
    workbook = build_workbook(
        {"Roster": [["Student", "Phone", *cells], ["Ana Ruiz", 4155550101, *cells.values()]]}
    )

    assert describe_students(plan_file(save_workbook(workbook))) == [ANA]
