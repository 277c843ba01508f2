"""Reads a timetable, in which a cell lists the students of one slot."""

from collections.abc import Callable
from dataclasses import replace

from deskbell.imports.cells.names import (
    build_name_key,
)
from deskbell.imports.cells.schedules import SlotPart, complete_parts, has_explicit_time
from deskbell.imports.cells.vocabulary import has_staff_word
from deskbell.imports.files.grid import Row, validate_row_count
from deskbell.imports.layout.columns import (
    SLOT_FIELDS,
    Column,
    ImportField,
    filter_columns,
    list_values,
)
from deskbell.imports.records.grid_steps import join_spanned_rows
from deskbell.imports.records.mapped_table import MappedTable
from deskbell.imports.records.record import GuardianValue, ImportSkipReason, Record
from deskbell.imports.records.sections import apply_heading, is_total_label
from deskbell.imports.records.slot_columns import group_slot_columns
from deskbell.imports.records.slots import Parts, SlotResult
from deskbell.imports.records.timetable_cells import Entry, split_entries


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
            labels = list_values(row, self.label_columns)
            if is_total_label(texts[0]):
                records.append(self.mapped_table.create_record(row, ImportSkipReason.TOTAL))
                continue
            if labels and has_staff_word(labels[0]) and not has_explicit_time(labels[0]):
                records.append(self.mapped_table.create_record(row, ImportSkipReason.STAFF))
                continue
            # A slot's further students are often on rows of their own, below its labels.
            for column in self.label_columns:
                if label := row.get_cell(column.index):
                    label_row.cells[column.index] = label
            is_heading = len(texts) == 1 and bool(labels)
            if is_heading and not has_explicit_time(texts[0]):
                self.section = apply_heading(self.section, texts[0], self.mapped_table.is_spanish)
            row_records = [] if is_heading else self.read_row(row, label_row)
            records += row_records or [
                self.mapped_table.create_record(row, ImportSkipReason.NO_STUDENT)
            ]
            validate_row_count(len(records))
        join_spanned_rows(records, self.mapped_table.slot_reader.settings.session_minutes)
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
