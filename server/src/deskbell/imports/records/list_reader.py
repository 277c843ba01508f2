"""Reads a table that has a row for each student, enrollment or family."""

from dataclasses import replace
from itertools import takewhile

from deskbell.imports.cells.contacts import mentions_custody, restore_integer
from deskbell.imports.cells.schedules import CONDITION_WORDS, has_explicit_time
from deskbell.imports.cells.text import is_ditto, split_words
from deskbell.imports.cells.vocabulary import is_inactive_label, is_role_label
from deskbell.imports.files.grid import Row, validate_row_count
from deskbell.imports.layout.columns import (
    GUARDIAN_FIELDS,
    SLOT_FIELDS,
    STUDENT_FIELDS,
    Column,
    ImportField,
    filter_columns,
    list_values,
)
from deskbell.imports.layout.header_vocabulary import RECURRENCE_WORDS
from deskbell.imports.layout.headers import Topic
from deskbell.imports.records.guardian_columns import group_guardian_columns
from deskbell.imports.records.guardians import read_guardians
from deskbell.imports.records.linking import join_guardians
from deskbell.imports.records.mapped_table import MappedTable
from deskbell.imports.records.record import ImportIssueCode, ImportSkipReason, Issue, Record
from deskbell.imports.records.row_kinds import RowClassifier
from deskbell.imports.records.sections import (
    apply_heading,
    detect_skip_reason,
)
from deskbell.imports.records.slot_columns import SlotColumns, group_slot_columns
from deskbell.imports.records.students import (
    StudentColumns,
    apply_grade,
    apply_status,
    detect_name_skip_reason,
    group_student_columns,
    read_student_names,
)

MAX_DITTO_LENGTH = 16


class ListReader:
    def __init__(self, mapped_table: MappedTable) -> None:
        self.mapped_table = mapped_table
        self.section = mapped_table.initial_section
        columns = mapped_table.columns
        self.student_groups = group_student_columns(columns)
        self.guardian_groups = group_guardian_columns(columns)
        self.name_columns = filter_columns(columns, *STUDENT_FIELDS, ImportField.STUDENT_LAST_NAME)
        self.guardian_columns = filter_columns(columns, *GUARDIAN_FIELDS)
        self.slot_columns = filter_columns(columns, *SLOT_FIELDS)
        self.slot_groups = group_slot_columns(self.slot_columns)
        self.remark_columns = [
            column
            for column in columns
            if column.header.topic in (None, Topic.GRADE, Topic.NOTES, Topic.TIME)
            and not column.header.owner
            and column not in self.name_columns
        ]
        self.recurrence_columns = [
            column for column in columns if column.header.words & RECURRENCE_WORDS
        ]
        self.classifier = RowClassifier(
            self.name_columns,
            self.guardian_columns,
            self.slot_columns,
            filter_columns(columns, ImportField.STUDENT_ID),
            mapped_table.is_spanish,
        )
        self.columns_by_field = {field: filter_columns(columns, field) for field in ImportField}
        # A day or time left of the names is often typed only on the first row of its group.
        first_name_index = min(
            (column.index for column in self.name_columns + self.guardian_columns), default=0
        )
        self.grouping_columns = [
            column
            for column in self.slot_columns
            if column.index < first_name_index and not column.header.is_slot
        ]

    def read_records(self) -> list[Record]:
        records: list[Record] = []
        previous_row = Row(0, [])
        for source_row in self.mapped_table.table.body_rows:
            row, issues = self.fill_from_above(source_row, previous_row)
            if skip_reason := self.classifier.detect_skip_reason(row):
                records.append(self.mapped_table.create_record(source_row, skip_reason))
                if skip_reason is ImportSkipReason.TITLE:
                    text = self.mapped_table.slot_reader.replace_date_with_weekday(
                        " | ".join(source_row.list_texts())
                    )
                    self.section = apply_heading(self.section, text, self.mapped_table.is_spanish)
                previous_row = row if skip_reason is ImportSkipReason.NO_STUDENT else Row(0, [])
            else:
                row_records = self.read_row(row, issues)
                if records and self.is_same_student(row):
                    join_guardians(row_records[0], records[-1])
                records += row_records
                validate_row_count(len(records))
                previous_row = row
        return records

    def is_same_student(self, row: Row) -> bool:
        """Return whether the student's name is a merged range that continues from the row above."""
        name_indexes = {column.index for column in self.name_columns}
        return bool(name_indexes) and name_indexes <= row.continued_column_indexes

    def fill_from_above(self, row: Row, previous_row: Row) -> tuple[Row, tuple[Issue, ...]]:
        """Return row with its ditto marks, and the cells that it omits as repeats, filled in."""
        indexes = [
            index
            for index, text in enumerate(row.cells)
            if 0 < len(text) <= MAX_DITTO_LENGTH and is_ditto(text)
        ]
        issues: tuple[Issue, ...] = ()
        person_columns = (
            self.name_columns
            + self.guardian_columns
            + self.columns_by_field[ImportField.STUDENT_ID]
        )
        if has_any_cell(row, person_columns):
            omitted_indexes = [
                column.index
                for column in takewhile(
                    lambda column: not row.get_cell(column.index), self.grouping_columns
                )
                if previous_row.get_cell(column.index)
            ]
            indexes += omitted_indexes
            issues = (Issue(ImportIssueCode.COPIED_SCHEDULE),) if omitted_indexes else ()
        elif (
            not self.grouping_columns
            and row.number == previous_row.number + 1
            and self.has_schedule(row)
        ):
            indexes += [
                column.index
                for column in person_columns + self.columns_by_field[ImportField.STATUS]
            ]
            issues = (Issue(ImportIssueCode.COPIED_GUARDIANS),)
        if not indexes:
            return row, ()
        cells = [
            (previous_row if index in indexes else row).get_cell(index)
            for index in range(max(len(row.cells), len(previous_row.cells)))
        ]
        return replace(row, cells=cells), issues

    def has_schedule(self, row: Row) -> bool:
        schedule = self.mapped_table.slot_reader.parse_schedule(
            " ".join(list_values(row, self.slot_columns))
        )
        return schedule.has_weekday or (
            schedule.has_time and any(map(has_explicit_time, row.cells))
        )

    def read_row(self, row: Row, row_issues: tuple[Issue, ...]) -> list[Record]:
        guardians, guardian_issues = read_guardians(
            row, self.guardian_groups, self.mapped_table.find_phones
        )
        students = [
            (name, columns)
            for columns in self.student_groups
            for name in read_student_names(row, columns)
        ]
        records = []
        for index, (name, columns) in enumerate(
            students or [("", next(iter(self.student_groups), None))]
        ):
            record = self.mapped_table.create_record(row, self.section.skip_reason, index)
            record.student_name = name
            record.guardians = guardians
            record.issues = row_issues + guardian_issues
            self.read_slots(record, row, columns.slot_groups if columns else self.slot_groups)
            if columns:
                self.read_student_cells(record, row, columns)
            if sum(other_columns is columns for _, other_columns in students) > 1:
                record.add_issue(ImportIssueCode.SPLIT_NAMES)
            self.read_shared_cells(record, row)
            records.append(record)
        return records

    def read_slots(self, record: Record, row: Row, groups: list[SlotColumns]) -> None:
        result = self.mapped_table.slot_reader.read_row(row, groups, self.section.defaults)
        record.slots = result.slots
        record.issues += result.issues
        if self.section.is_uncertain and self.section.defaults and record.slots:
            record.add_issue(ImportIssueCode.COPIED_SCHEDULE)
        for text in list_values(row, self.recurrence_columns):
            if not CONDITION_WORDS.isdisjoint(split_words(text)):
                record.add_issue(ImportIssueCode.UNCERTAIN_SCHEDULE, text)

    def read_student_cells(self, record: Record, row: Row, columns: StudentColumns) -> None:
        for text in list_values(row, columns.grades)[:1]:
            apply_grade(record, text)
        record.skip_reason = record.skip_reason or detect_name_skip_reason(
            row.get_cell(columns.name.index)
        )
        if columns.name.index in row.struck_column_indexes:
            record.skip_reason = ImportSkipReason.INACTIVE

    def read_shared_cells(self, record: Record, row: Row) -> None:
        record.source_student_id = restore_integer(self.read_field(row, ImportField.STUDENT_ID))
        record.source_family_id = restore_integer(self.read_field(row, ImportField.FAMILY_ID))
        record.notes = self.read_field(row, ImportField.NOTES)
        if record.notes and (is_inactive_label(record.notes) or detect_skip_reason(record.notes)):
            record.add_issue(ImportIssueCode.UNCLEAR_STATUS, record.notes)
        if mentions_custody("|".join(row.cells)):
            custody_texts = filter(mentions_custody, row.list_texts())
            record.add_issue(ImportIssueCode.CUSTODY_NOTE, ", ".join(custody_texts))
        for column in self.columns_by_field[ImportField.STATUS]:
            apply_status(record, row.get_cell(column.index), column)
        has_named_guardian = any(guardian.name for guardian in record.guardians)
        if not has_named_guardian and any(
            map(is_role_label, list_values(row, self.remark_columns))
        ):
            record.skip_reason = ImportSkipReason.STAFF
        if any(0 <= index < len(row.cells) for index in row.struck_column_indexes):
            record.add_issue(ImportIssueCode.STRUCK_THROUGH)

    def read_field(self, row: Row, field: ImportField) -> str:
        return "\n".join(list_values(row, self.columns_by_field[field]))


def has_any_cell(row: Row, columns: list[Column]) -> bool:
    return any(row.get_cell(column.index) for column in columns)
