"""Reads the students of a row, and their own cells."""

import re
from dataclasses import dataclass

from deskbell.imports.cells.contacts import restore_integer
from deskbell.imports.cells.dates import has_date
from deskbell.imports.cells.names import (
    extract_annotations,
    has_single_comma,
    join_name,
    parse_name,
    parse_names,
    remove_annotations,
)
from deskbell.imports.cells.text import is_checked, is_unchecked, split_words
from deskbell.imports.cells.vocabulary import (
    has_staff_word,
    is_active_label,
    is_inactive_label,
    is_one_time_label,
    is_role_label,
    is_staff_label,
)
from deskbell.imports.files.grid import Row
from deskbell.imports.layout.columns import (
    SLOT_FIELDS,
    STUDENT_FIELDS,
    Column,
    ImportField,
    filter_columns,
    list_values,
)
from deskbell.imports.layout.header_vocabulary import (
    GUARDIAN_WORDS,
    PLURAL_STUDENT_WORDS,
    STUDENT_WORDS,
    WITHDRAWAL_WORDS,
)
from deskbell.imports.layout.headers import Topic
from deskbell.imports.records.record import ImportIssueCode, ImportSkipReason, Record
from deskbell.imports.records.slot_columns import SlotColumns, group_slot_columns

MAX_GRADE_LENGTH = 30
GRADE_PATTERN = re.compile(
    r"(?:(?:grade|gr\.?|grado) ?)?(\d\d?|k)(?:st|nd|rd|th|\.?[º°o]|ro|do|to)?(?: (?:grade|grado))?",
    re.IGNORECASE,
)


@dataclass(frozen=True)
class StudentColumns:
    name: Column
    last_names: list[Column]
    grades: list[Column]
    slot_groups: list[SlotColumns]
    # Whether a comma in the name cell separates siblings, and not a last name from a first name.
    is_name_list: bool


def group_student_columns(columns: list[Column]) -> list[StudentColumns]:
    """Return the columns of each student in a row. A form can have one set for each sibling."""
    name_columns = filter_columns(columns, *STUDENT_FIELDS)
    if not any(column.header.person_key for column in name_columns):
        name_columns = filter_columns(columns, ImportField.STUDENT_NAME) or name_columns

    def select_columns(name_column: Column, *fields: ImportField) -> list[Column]:
        return [
            column
            for field in fields
            for column in select_sibling_columns(
                filter_columns(columns, field), name_column, name_columns
            )
        ]

    return [
        StudentColumns(
            column,
            select_columns(column, ImportField.STUDENT_LAST_NAME),
            select_columns(column, ImportField.GRADE),
            group_slot_columns(sorted(select_columns(column, *SLOT_FIELDS), key=columns.index)),
            is_name_list=bool(column.header.words & PLURAL_STUDENT_WORDS)
            and not all(map(has_single_comma, column.sample_values)),
        )
        for column in name_columns
    ]


def select_sibling_columns(
    candidates: list[Column], name_column: Column, name_columns: list[Column]
) -> list[Column]:
    """Return the candidates of the student in name_column, or all if siblings share them."""
    if len(candidates) == len(name_columns) and not any(
        column.header.is_slot for column in candidates
    ):
        is_shared = (
            candidates[0].index > name_columns[-1].index and candidates[0].field in SLOT_FIELDS
        )
        if not is_shared or candidates[0].header.words & STUDENT_WORDS:
            return [candidates[name_columns.index(name_column)]]
    owners = [
        next(
            (owner for owner in reversed(name_columns) if owner.index < column.index),
            name_columns[0],
        )
        for column in candidates
    ]
    if len(set(owners)) == 1:
        return candidates
    return [
        column for column, owner in zip(candidates, owners, strict=True) if owner is name_column
    ]


def read_student_names(row: Row, columns: StudentColumns) -> list[str]:
    names = parse_names(row.get_cell(columns.name.index), is_list=columns.is_name_list)
    if not columns.last_names:
        return names
    last_name = parse_name(" ".join(list_values(row, columns.last_names)))
    return [join_name(name, last_name) for name in names]


def apply_grade(record: Record, text: str) -> None:
    grade = restore_integer(text)
    if match := GRADE_PATTERN.fullmatch(grade):
        record.grade = str(int(match[1])) if match[1].isdigit() else "K"
    elif len(grade) <= MAX_GRADE_LENGTH:
        record.grade = " ".join(grade.split())
    else:
        record.add_issue(ImportIssueCode.INVALID_GRADE, text)


def detect_name_skip_reason(text: str) -> ImportSkipReason | None:
    """Return why a name cell such as "Ms. Lee" or "Ana Ruiz (withdrawn)" is not imported."""
    annotations = extract_annotations(text)
    if is_staff_label(remove_annotations(text)) or is_role_label(annotations):
        return ImportSkipReason.STAFF
    return detect_status_skip_reason(annotations) if annotations else None


def detect_status_skip_reason(text: str) -> ImportSkipReason | None:
    if is_inactive_label(text):
        return ImportSkipReason.INACTIVE
    return ImportSkipReason.ONE_TIME if is_one_time_label(text) else None


def apply_status(record: Record, text: str, column: Column) -> None:
    if record.skip_reason:
        return
    words = set(split_words(text))
    if is_checked(text) or is_unchecked(text):
        is_inactive = is_checked(text) == is_inactive_label(column.header.text)
        record.skip_reason = ImportSkipReason.INACTIVE if is_inactive else None
    elif column.header.words & WITHDRAWAL_WORDS and has_date(text):
        record.skip_reason = ImportSkipReason.INACTIVE
    elif has_staff_word(text) or (words and words <= GUARDIAN_WORDS):
        record.skip_reason = ImportSkipReason.STAFF
    elif skip_reason := detect_status_skip_reason(text):
        record.skip_reason = skip_reason
    elif column.header.topic is Topic.STATUS and not (
        is_active_label(text) or words <= STUDENT_WORDS
    ):
        record.add_issue(ImportIssueCode.UNCLEAR_STATUS, text)
