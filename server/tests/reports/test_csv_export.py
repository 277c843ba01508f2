import codecs
import csv
import io
from base64 import b64decode

import pytest

from tests.reports.constants import REPORT_RANGE
from tests.support.attendance import record_events
from tests.support.factories import update_row


def fetch_file(client):
    response = client.get("/reports/attendance/export", query_string=REPORT_RANGE)
    return b64decode(response.json["contentBase64"])


def fetch_first_row(client):
    return next(csv.DictReader(io.StringIO(fetch_file(client).decode("utf-8-sig"))))


def test_file_starts_with_the_byte_order_mark_that_excel_needs(admin_client):
    assert fetch_file(admin_client).startswith(codecs.BOM_UTF8)


@pytest.mark.parametrize(
    ("country_code", "expected_delimiter"), [("US", ","), ("MX", ","), ("ES", ";"), ("AC", ",")]
)
def test_delimiter_follows_the_center_country(
    admin_client, center, country_code, expected_delimiter
):
    update_row(center, country_code=country_code)

    assert f'"Date"{expected_delimiter}"Student"' in fetch_file(admin_client).decode()


def test_times_are_in_the_center_timezone(admin_client, student):
    record_events(admin_client, student, "check_in")

    assert fetch_first_row(admin_client)["Checked in"] == "16:00"


def test_note_keeps_its_commas_quotes_and_line_breaks(admin_client, student):
    note = 'Leyó "Hola",\nmuy bien'
    record_events(admin_client, student, "check_out", note=note)

    assert fetch_first_row(admin_client)["Note"] == note


@pytest.mark.parametrize("note", ["=1+1", "+1", "-1", "@SUM(A1)"])
def test_formula_is_escaped(admin_client, student, note):
    record_events(admin_client, student, "check_out", note=note)

    assert fetch_first_row(admin_client)["Note"] == f"'{note}"
