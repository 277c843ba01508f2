"""Uses the whole file to keep teachers and the office out of the roster."""

from collections.abc import Iterator

from deskbell.imports.cells.contacts import has_phone
from deskbell.imports.cells.names import build_name_key, parse_name
from deskbell.imports.cells.text import split_words
from deskbell.imports.cells.vocabulary import STAFF_WORDS
from deskbell.imports.layout.columns import GUARDIAN_NAME_FIELDS, ImportField
from deskbell.imports.layout.header_vocabulary import GUARDIAN_WORDS, PLACE_WORDS, STUDENT_WORDS
from deskbell.imports.layout.headers import Owner
from deskbell.imports.records.mapped_table import MappedTable
from deskbell.imports.records.record import ImportIssueCode, ImportSkipReason, Record

FAMILY_WORDS = STUDENT_WORDS | GUARDIAN_WORDS


def exclude_staff(records: list[Record], tables: list[MappedTable]) -> None:
    staff_texts = set(iterate_staff_cells(tables))
    name_keys = {build_name_key(parse_name(text)) for text in staff_texts if " " in text}
    for record in records:
        has_named_guardian = any(guardian.name for guardian in record.guardians)
        if (
            record.student_name
            and not has_named_guardian
            and build_name_key(record.student_name) in name_keys
        ):
            record.skip_reason = ImportSkipReason.STAFF
        if record.skip_reason in (ImportSkipReason.TITLE, ImportSkipReason.STAFF):
            staff_texts.add(record.source_text)

    phones = {
        phone.phone
        for text in filter(has_phone, staff_texts)
        for phone in tables[0].find_phones(text)
    }
    for record in records:
        for phone in phones.intersection(record.list_phones()):
            record.add_issue(ImportIssueCode.THIRD_PARTY_PHONE, phone)
            record.guardians = tuple(
                guardian for guardian in record.guardians if guardian.phone != phone
            )


def iterate_staff_cells(tables: list[MappedTable]) -> Iterator[str]:
    for table in tables:
        for column in table.columns:
            is_about_staff = column.header.owner is Owner.THIRD_PARTY and column.header.words & (
                STAFF_WORDS | PLACE_WORDS
            )
            if is_about_staff and column.field is ImportField.UNUSED:
                yield from (row.get_cell(column.index) for row in table.table.body_rows)


def block_unconfirmed_students(records_by_table: list[tuple[MappedTable, list[Record]]]) -> None:
    """Beside a table that is plainly the roster, a bare list of names and phones can be anyone."""
    bare_lists = [
        records for table, records in records_by_table if not is_about_students(table, records)
    ]
    if len(bare_lists) == len(records_by_table):
        return
    for records in bare_lists:
        for record in records:
            record.add_issue(ImportIssueCode.UNCONFIRMED_STUDENT)


def is_about_students(table: MappedTable, records: list[Record]) -> bool:
    return (
        table.has_field(ImportField.GRADE, *GUARDIAN_NAME_FIELDS)
        or any(column.header.words & FAMILY_WORDS for column in table.columns)
        or not FAMILY_WORDS.isdisjoint(split_words(table.table.sheet.name))
        or any(record.slots for record in records)
    )
