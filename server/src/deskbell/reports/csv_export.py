"""Writes the report's records as a CSV file for Excel."""

import csv
import io
from base64 import b64encode
from datetime import date
from zoneinfo import ZoneInfo

from babel import UnknownLocaleError
from babel.numbers import get_decimal_symbol
from sqlalchemy import RowMapping, select

from deskbell.extensions import db
from deskbell.localization import Locale
from deskbell.models.attendance import CollectorType
from deskbell.models.centers import Center
from deskbell.models.roster import Student
from deskbell.reports import texts
from deskbell.reports.records import select_records
from deskbell.reports.schemas import ReportFileSchema

FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r")
TIME_COLUMN_NAMES = ("check_in_at", "check_out_at", "picked_up_at")


def export_attendance(
    center: Center, from_date: date, to_date: date, locale: Locale
) -> ReportFileSchema:
    records = select_records(center, from_date, to_date)
    statement = (
        select(records, Student.name)
        .join(Student, Student.id == records.c.student_id)
        .order_by(records.c.date, Student.name, records.c.check_in_at)
    )
    output = io.StringIO()
    writer = csv.writer(
        output, delimiter=choose_delimiter(center.country_code), quoting=csv.QUOTE_ALL
    )
    writer.writerow(header.render(locale) for header in texts.COLUMN_HEADERS)
    for record in db.session.execute(statement).mappings():
        writer.writerow(map(escape_formula, build_cells(record, ZoneInfo(center.timezone), locale)))
    return ReportFileSchema(
        file_name=texts.FILE_NAME.render(locale, start=from_date, end=to_date),
        # Excel reads a CSV file as UTF-8 only if it starts with a byte order mark.
        content_base64=b64encode(output.getvalue().encode("utf-8-sig")).decode(),
    )


def choose_delimiter(country_code: str) -> str:
    """Excel splits columns at semicolons in regions whose decimal symbol is a comma."""
    try:
        # The language "und" resolves to the most common language of the region.
        return ";" if get_decimal_symbol(f"und_{country_code}") == "," else ","
    except UnknownLocaleError:
        return ","


def build_cells(record: RowMapping, timezone: ZoneInfo, locale: Locale) -> list[str]:
    status = (
        texts.PICKUP_UNCONFIRMED
        if record["is_pickup_unconfirmed"]
        else texts.STATUS_TEXTS[record["status"]]
    )
    has_left_alone = record["collector_type"] is CollectorType.ALONE
    instants = [record[column_name] for column_name in TIME_COLUMN_NAMES]
    return [
        record["date"].isoformat(),
        record["name"],
        record["slot_subject"] or "",
        status.render(locale),
        *(f"{instant.astimezone(timezone):%H:%M}" if instant else "" for instant in instants),
        texts.LEFT_ALONE.render(locale) if has_left_alone else record["collector_name"] or "",
        texts.YES.render(locale) if record["is_late_pickup"] else "",
        record["note"] or "",
    ]


def escape_formula(cell: str) -> str:
    return f"'{cell}" if cell.startswith(FORMULA_PREFIXES) else cell
