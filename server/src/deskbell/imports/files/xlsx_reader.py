"""Reads Excel workbooks."""

import io
import re
from bisect import bisect_left, bisect_right
from collections.abc import Iterable, Sequence
from datetime import datetime, time, timedelta
from operator import attrgetter
from typing import Any

from openpyxl.cell.read_only import ReadOnlyCell
from openpyxl.reader.excel import ExcelReader
from openpyxl.utils.escape import unescape
from openpyxl.worksheet.cell_range import CellRange

from deskbell.imports.cells.text import clean_cell
from deskbell.imports.files.grid import (
    MAX_COLUMN_COUNT,
    MAX_ROW_COUNT,
    MAX_UNZIPPED_BYTES,
    ImportFileError,
    Row,
    Sheet,
    build_row,
    validate_row_count,
)

EXCEL_MAX_ROW_NUMBER = 1_048_576
MAX_CELL_COUNT = MAX_ROW_COUNT * MAX_COLUMN_COUNT
LAST_EPOCH_YEAR = 1904
MERGED_RANGE_PATTERN = re.compile(rb"mergeCell\s+ref=[\"']([A-Z]+\d+:[A-Z]+\d+)")
VALUE_END_PATTERN = re.compile(rb"</(?:\w+:)?(?:v|is)>")


def read_xlsx(content: bytes) -> list[Sheet]:
    try:
        return read_workbook(content)
    except ImportFileError:
        raise
    # For a damaged workbook openpyxl passes on the errors of zipfile, zlib and its XML parsers.
    except Exception as error:
        raise ImportFileError(
            "import_unreadable_file", f"workbook cannot be read: {type(error).__name__}"
        ) from error


def read_workbook(content: bytes) -> list[Sheet]:
    # Normal mode allocates every cell of a merged range, so this streams the cells and takes the
    # merged ranges, which read-only mode omits, from the sheet's XML.
    reader = ExcelReader(io.BytesIO(content), read_only=True, data_only=True, keep_links=False)
    with reader.archive as archive:
        if not any(name.startswith("xl/") and name.endswith(".xml") for name in archive.namelist()):
            raise ImportFileError(
                "import_unsupported_format", "zip archive is not an XLSX workbook"
            )
        validate_size(
            sum(entry.file_size for entry in archive.infolist()), MAX_UNZIPPED_BYTES, "bytes"
        )
        reader.read_manifest()
        reader.read_workbook()
        xml_by_sheet_name = {
            sheet.name: archive.read(relation.target)
            for sheet, relation in reader.parser.find_sheets()
        }
        row_counts = {name: count_filled_rows(xml) for name, xml in xml_by_sheet_name.items()}
        validate_row_count(sum(row_counts.values()))

        reader.read()
        sheets = []
        for worksheet in reader.wb.worksheets:
            # Exporters often declare dimensions that are smaller than the data.
            worksheet.reset_dimensions()
            cell_rows = worksheet.iter_rows(max_row=EXCEL_MAX_ROW_NUMBER)
            rows = read_rows(cell_rows, row_counts[worksheet.title])
            fill_merged_ranges(rows, xml_by_sheet_name[worksheet.title])
            sheets.append(
                Sheet(clean_cell(worksheet.title), rows, worksheet.sheet_state != "visible")
            )
        return sheets


def validate_size(size: int, limit: int, unit: str) -> None:
    if size > limit:
        raise ImportFileError("import_workbook_too_large", f"workbook has more than {limit} {unit}")


def count_filled_rows(sheet_xml: bytes) -> int:
    return sum(1 for row_xml in sheet_xml.split(b"row>") if VALUE_END_PATTERN.search(row_xml))


def read_rows(cell_rows: Iterable[Sequence[Any]], filled_row_count: int) -> list[Row]:
    rows: list[Row] = []
    cell_count = 0
    for row_number, cells in enumerate(cell_rows, start=1):
        # The remaining rows have only formatting.
        if len(rows) == filled_row_count:
            break
        cell_count += len(cells)
        validate_size(cell_count, MAX_CELL_COUNT, "cells")
        texts = [format_cell(cell) for cell in cells]
        struck_indexes = tuple(
            index for index, text in enumerate(texts) if text and is_struck(cells[index])
        )
        if row := build_row(row_number, texts, struck_indexes):
            rows.append(row)
    return rows


def is_struck(cell: ReadOnlyCell) -> bool:
    return cell.has_style and bool(cell.font.strike)


def format_cell(cell: ReadOnlyCell) -> str:
    match value := cell.value:
        case None:
            return ""
        case str():
            return clean_cell(unescape(value) if "_x" in value else value)
        case float() if value.is_integer():
            return str(int(value))
        case datetime() if value.year <= LAST_EPOCH_YEAR:
            return format_time(value.time(), cell.number_format)
        case datetime() if value.time() == time.min:
            return value.date().isoformat()
        case datetime():
            return f"{value.date()} {format_time(value.time(), cell.number_format)}"
        case time():
            return format_time(value, cell.number_format)
        case timedelta():
            return format_minutes(round(value.total_seconds() / 60))
        case _:
            return str(value)


def format_time(value: time, number_format: str | None) -> str:
    """Excel stores a typed "4:00" as 04:00, so only a format that shows AM states the morning."""
    text = format_minutes(round(value.hour * 60 + value.minute + value.second / 60))
    shows_morning = 1 <= value.hour < 12 and "AM/PM" in (number_format or "").upper()
    return f"{text} AM" if shows_morning else text


def format_minutes(minutes: int) -> str:
    return f"{minutes // 60:02}:{minutes % 60:02}"


def fill_merged_ranges(rows: list[Row], sheet_xml: bytes) -> None:
    """Copy the value of each merged range into all of its cells."""
    column_count = max((len(row.cells) for row in rows), default=0)
    cell_count = 0
    for reference in MERGED_RANGE_PATTERN.findall(sheet_xml):
        cell_range = CellRange(reference.decode())
        start_index = bisect_left(rows, cell_range.min_row, key=attrgetter("number"))
        end_index = bisect_right(rows, cell_range.max_row, key=attrgetter("number"))
        if start_index == end_index:
            continue
        value = rows[start_index].get_cell(cell_range.min_col - 1)
        if not value:
            continue
        first_index, last_index = cell_range.min_col - 1, min(cell_range.max_col, column_count)
        cell_count += (end_index - start_index) * (last_index - first_index)
        validate_size(cell_count, MAX_CELL_COUNT, "merged cells")
        for row in rows[start_index:end_index]:
            row.cells += [""] * (last_index - len(row.cells))
            row.cells[first_index:last_index] = [value] * (last_index - first_index)
            if row is not rows[start_index]:
                row.continued_column_indexes |= frozenset(range(first_index, last_index))
