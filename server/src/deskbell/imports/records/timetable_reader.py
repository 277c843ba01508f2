"""Reads a timetable, in which a cell lists the students of one slot."""

import re
from collections.abc import Callable
from dataclasses import dataclass, replace

from deskbell.imports.cells.contacts import PHONE_PATTERN, has_phone
from deskbell.imports.cells.names import (
    build_name_key,
    extract_annotations,
    parse_name,
    parse_names,
    remove_annotations,
)
from deskbell.imports.cells.schedules import SlotPart, complete_parts, has_explicit_time
from deskbell.imports.cells.text import build_word_set, split_words
from deskbell.imports.cells.vocabulary import has_staff_word, is_subject
from deskbell.imports.files.grid import Row
from deskbell.imports.layout.columns import SLOT_FIELDS, Column, ImportField, filter_columns
from deskbell.imports.records.guardians import list_values
from deskbell.imports.records.mapped_table import MappedTable
from deskbell.imports.records.record import GuardianValue, ImportSkipReason, Record
from deskbell.imports.records.sections import apply_heading, is_total_label
from deskbell.imports.records.slot_columns import group_slot_columns
from deskbell.imports.records.slots import Parts, SlotResult
from deskbell.imports.records.students import detect_name_skip_reason

# A separator outside brackets. A colon between digits is part of a time.
ENTRY_SEPARATOR_PATTERN = re.compile(r"(?:[,;]|:(?!\d\d))(?![^()]*\))")
FIRST_DIGIT_PATTERN = re.compile(r"(?<=\D)\s[-@ ]*(?=\d)")
VACANCY_WORDS = build_word_set("""
    closed lunch break open free available empty holiday vacant no class classes session sessions
    slot spot x room group cerrado almuerzo descanso recreo libre disponible festivo sin clase
""")


@dataclass(frozen=True)
class Entry:
    """One student in a timetable cell."""

    name: str
    # A time or subject in the cell, which takes precedence over the row's.
    details: str
    phone_text: str
    skip_reason: ImportSkipReason | None


def split_entries(text: str, is_known_name: Callable[[str], bool]) -> list[Entry]:
    """Return the students in a cell. is_known_name tells "Ruiz, Ana" from "Ana, Ben"."""
    entries: list[Entry] = []
    shared_details = ""
    for line in re.split(r"[\n;]", text):
        for item in (
            [line] if is_known_name(parse_name(line)) else ENTRY_SEPARATOR_PATTERN.split(line)
        ):
            phone_text = item if has_phone(item) else ""
            label = PHONE_PATTERN.sub("", item).strip(" -–") if phone_text else item.strip()
            name_text, *time_texts = FIRST_DIGIT_PATTERN.split(
                remove_annotations(label), maxsplit=1
            )
            if is_subject(name_text) or name_text[:1].isdigit():
                shared_details, _, remainder = label.partition(" - ")
                entries += (
                    [
                        replace(entry, details=shared_details)
                        for entry in split_entries(remainder, is_known_name)
                    ]
                    if remainder
                    else []
                )
            elif phone_text and not name_text and entries:
                entries[-1] = replace(entries[-1], phone_text=phone_text)
            elif not set(split_words(name_text)) <= VACANCY_WORDS:
                own_details = " ".join([*time_texts, extract_annotations(label)])
                has_details = is_subject(own_details) or has_explicit_time(own_details)
                details = f"{shared_details} {own_details}" if has_details else shared_details
                skip_reason = detect_name_skip_reason(label)
                entries += [
                    Entry(name, details, phone_text, skip_reason) for name in parse_names(name_text)
                ]
    return entries


class TimetableReader:
    def __init__(self, mapped_table: MappedTable, is_known_name: Callable[[str], bool]) -> None:
        self.mapped_table = mapped_table
        self.is_known_name = is_known_name
        self.section = mapped_table.initial_section
        self.list_columns = filter_columns(mapped_table.columns, ImportField.STUDENT_LIST)
        self.label_columns = filter_columns(mapped_table.columns, *SLOT_FIELDS)
        self.slot_groups = group_slot_columns(self.label_columns)
        self.untimed_slot_groups = [
            replace(group, time=None, end_time=None) for group in self.slot_groups
        ]

    def read_records(self) -> list[Record]:
        records = []
        label_row = Row(0, [""] * (self.mapped_table.columns[-1].index + 1))
        for row in self.mapped_table.table.body_rows:
            texts = row.list_texts()
            skip_reason = ImportSkipReason.TOTAL if is_total_label(texts[0]) else None
            if any(map(has_staff_word, list_values(row, self.label_columns)[:1])):
                skip_reason = ImportSkipReason.STAFF
            if skip_reason:
                records.append(self.mapped_table.create_record(row, skip_reason))
                continue
            # A slot's further students are often on rows of their own, below its labels.
            for column in self.label_columns:
                label_row.cells[column.index] = (
                    row.get_cell(column.index) or label_row.cells[column.index]
                )
            is_heading = len(texts) == 1 and bool(list_values(row, self.label_columns))
            if is_heading and not has_explicit_time(texts[0]):
                self.section = apply_heading(self.section, texts[0], self.mapped_table.is_spanish)
            row_records = [] if is_heading else self.read_row(row, label_row)
            records += row_records or [
                self.mapped_table.create_record(row, ImportSkipReason.NO_STUDENT)
            ]
        return records

    def read_row(self, row: Row, label_row: Row) -> list[Record]:
        """Return one record for each student in row."""
        record_by_key: dict[tuple[str, str, ImportSkipReason | None], Record] = {}
        for column in self.list_columns:
            is_struck = column.index in row.struck_column_indexes
            for entry in split_entries(row.get_cell(column.index), self.is_known_name):
                skip_reason = (
                    ImportSkipReason.INACTIVE
                    if is_struck
                    else entry.skip_reason or self.section.skip_reason
                )
                key = (build_name_key(entry.name), entry.phone_text, skip_reason)
                if key not in record_by_key:
                    record_by_key[key] = self.mapped_table.create_record(
                        row, skip_reason, len(record_by_key)
                    )
                record = record_by_key[key]
                record.student_name = entry.name
                phones = self.mapped_table.find_phones(entry.phone_text)
                record.guardians = tuple(
                    GuardianValue(phone=phone.phone) for phone in phones if not phone.is_third_party
                )
                result = self.read_slots(entry, column, label_row)
                record.slots += result.slots
                record.issues = tuple(dict.fromkeys(record.issues + result.issues))
        return list(record_by_key.values())

    def read_slots(self, entry: Entry, column: Column, label_row: Row) -> SlotResult:
        slot_reader = self.mapped_table.slot_reader
        details = slot_reader.parse_schedule(entry.details)
        defaults: Parts = details.parts or (SlotPart(),)
        for parts in (column.header.schedule.parts, self.section.defaults):
            defaults = complete_parts(defaults, parts)
        groups = self.untimed_slot_groups if details.has_time else self.slot_groups
        return slot_reader.read_row(label_row, groups, defaults)
