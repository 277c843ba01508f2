"""Runs the stages from a file's content to its records. Nothing here touches the database."""

from collections.abc import Mapping
from dataclasses import dataclass
from functools import cache, partial

from deskbell.imports.cells.contacts import find_phones, has_phone
from deskbell.imports.cells.text import has_letter
from deskbell.imports.files.file_reader import read_sheets
from deskbell.imports.files.grid import ImportFileError, Sheet, validate_table_count
from deskbell.imports.garbled_names import validate_name_characters
from deskbell.imports.layout.columns import (
    DAY_FIELDS,
    GUARDIAN_NAME_FIELDS,
    STUDENT_FIELDS,
    Column,
    ImportField,
    filter_columns,
)
from deskbell.imports.layout.headers import Owner
from deskbell.imports.layout.mapping import is_spanish_table, map_columns
from deskbell.imports.layout.tables import find_tables
from deskbell.imports.records import linking
from deskbell.imports.records.appointments import mark_one_time_appointments
from deskbell.imports.records.list_reader import ListReader
from deskbell.imports.records.mapped_table import MappedTable
from deskbell.imports.records.record import (
    Assumptions,
    ImportSkipReason,
    ParseSettings,
    Record,
)
from deskbell.imports.records.slots import SlotReader
from deskbell.imports.records.third_parties import block_unconfirmed_students, exclude_staff
from deskbell.imports.records.timetable_reader import TimetableReader


@dataclass(frozen=True)
class ParsedFile:
    tables: list[MappedTable]
    # At least one for each non-empty row but a table's own header, in the order of the file.
    records: list[Record]
    assumptions: Assumptions


def build_column_key(table_index: int, column: Column) -> str:
    return f"{table_index}-{column.index}"


def parse_file(
    content: bytes,
    settings: ParseSettings,
    field_by_column_key: Mapping[str, ImportField] | None = None,
) -> ParsedFile:
    """Parse content, with field_by_column_key over the detected mapping. Raises ImportFileError."""
    assumptions = Assumptions()
    tables = map_tables(read_sheets(content), settings, field_by_column_key or {}, assumptions)
    if not any(table.table.body_rows for table in tables):
        raise ImportFileError("import_no_rows", "file has a header and no other row")
    records = read_records(tables)
    if not any(record.student_name for record in records) and any(map(has_unsplit_rows, tables)):
        raise ImportFileError("import_single_column", "rows have a name and a phone in one cell")
    for table in tables:
        records += [
            table.create_record(row, ImportSkipReason.TITLE) for row in table.table.title_rows
        ]
        records += [
            table.create_record(row, ImportSkipReason.HEADER) for row in table.table.header_rows[1:]
        ]
    exclude_staff(records, tables)
    records.sort(key=lambda record: tuple(map(int, record.key.split("-"))))
    validate_name_characters(records)
    return ParsedFile(tables, records, assumptions)


def has_unsplit_rows(table: MappedTable) -> bool:
    """Return whether rows with a phone are one cell, such as "Ana Ruiz 415-555-0101 Mon 4-5"."""
    rows = [row for row in table.table.body_rows if any(map(has_phone, row.cells))]
    unsplit_row_count = sum(
        len(texts) == 1 and has_letter(texts[0]) for texts in (row.list_texts() for row in rows)
    )
    return unsplit_row_count * 2 >= len(rows) > 0


def map_tables(
    sheets: list[Sheet],
    settings: ParseSettings,
    field_by_column_key: Mapping[str, ImportField],
    assumptions: Assumptions,
) -> list[MappedTable]:
    find_cached_phones = cache(partial(find_phones, country_code=settings.country_code))
    mapped_tables: list[MappedTable] = []
    for sheet_index, sheet in enumerate(sheets):
        for table in find_tables(sheet):
            validate_table_count(len(mapped_tables) + 1)
            is_spanish = is_spanish_table(table)
            columns = map_columns(table, is_spanish)
            for column in columns:
                if field := field_by_column_key.get(build_column_key(len(mapped_tables), column)):
                    column.field, column.is_uncertain = field, False
            slot_reader = SlotReader(columns, table.body_rows, is_spanish, settings, assumptions)
            mapped_tables.append(
                MappedTable(
                    table, sheet_index, columns, is_spanish, slot_reader, find_cached_phones
                )
            )
    return mapped_tables


def read_records(tables: list[MappedTable]) -> list[Record]:
    contact_tables: list[tuple[MappedTable, list[Record]]] = []
    schedule_records: list[Record] = []
    timetables = []
    for table in tables:
        if skip_reason := detect_table_skip_reason(table):
            schedule_records += [
                table.create_record(row, skip_reason) for row in table.table.body_rows
            ]
        elif table.has_field(ImportField.STUDENT_LIST):
            timetables.append(table)
        else:
            records = ListReader(table).read_records()
            if table.has_field(ImportField.DATE):
                mark_one_time_appointments(records)
            if table.has_field(ImportField.GUARDIAN_PHONE):
                contact_tables.append((table, records))
            else:
                schedule_records += records

    contact_records = [record for _, records in contact_tables for record in records]
    linking.copy_omitted_guardians(contact_records)
    linking.share_guardians_by_student_id(contact_records)
    directory = linking.ContactDirectory(contact_records)
    for table in timetables:
        schedule_records += TimetableReader(table, directory.has_name).read_records()
    linking.link_records(schedule_records, directory)
    block_unconfirmed_students(contact_tables)
    return contact_records + schedule_records


def detect_table_skip_reason(table: MappedTable) -> ImportSkipReason | None:
    if table.table.sheet.is_hidden:
        return ImportSkipReason.HIDDEN_SHEET
    student_columns = filter_columns(table.columns, *STUDENT_FIELDS, ImportField.STUDENT_LIST)
    if any(not column.is_uncertain for column in student_columns):
        return None
    cites_students = student_columns or table.has_field(ImportField.STUDENT_ID)
    if cites_students and table.has_field(*DAY_FIELDS, ImportField.TIME):
        return None
    is_about_staff = any(column.header.owner is Owner.THIRD_PARTY for column in table.columns[:1])
    if is_about_staff and not (student_columns or table.has_field(*GUARDIAN_NAME_FIELDS)):
        return ImportSkipReason.STAFF
    if table.has_field(ImportField.GUARDIAN_PHONE):
        return None
    return table.initial_section.skip_reason or ImportSkipReason.NO_STUDENT
