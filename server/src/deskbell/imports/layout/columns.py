"""A table's columns, and the fields that they can be mapped to."""

from collections.abc import Iterable
from dataclasses import dataclass
from enum import StrEnum, auto

from deskbell.imports.files.grid import Row
from deskbell.imports.layout.contents import Content
from deskbell.imports.layout.headers import Header


class ImportField(StrEnum):
    STUDENT_NAME = auto()
    STUDENT_FIRST_NAME = auto()
    STUDENT_LAST_NAME = auto()
    # The students who attend the slot of that cell, as in a timetable grid.
    STUDENT_LIST = auto()
    GRADE = auto()
    GUARDIAN_NAME = auto()
    GUARDIAN_FIRST_NAME = auto()
    GUARDIAN_LAST_NAME = auto()
    GUARDIAN_PHONE = auto()
    GUARDIAN_EMAIL = auto()
    SCHEDULE = auto()
    WEEKDAY = auto()
    DATE = auto()
    TIME = auto()
    END_TIME = auto()
    DURATION = auto()
    SUBJECT = auto()
    STATUS = auto()
    NOTES = auto()
    # These two only join the rows of different tables.
    STUDENT_ID = auto()
    FAMILY_ID = auto()
    UNUSED = auto()


STUDENT_FIELDS = (ImportField.STUDENT_NAME, ImportField.STUDENT_FIRST_NAME)
GUARDIAN_NAME_FIELDS = (ImportField.GUARDIAN_NAME, ImportField.GUARDIAN_FIRST_NAME)
GUARDIAN_FIELDS = (
    *GUARDIAN_NAME_FIELDS,
    ImportField.GUARDIAN_LAST_NAME,
    ImportField.GUARDIAN_PHONE,
    ImportField.GUARDIAN_EMAIL,
)
DAY_FIELDS = (ImportField.SCHEDULE, ImportField.WEEKDAY, ImportField.DATE)
SLOT_FIELDS = (
    *DAY_FIELDS,
    ImportField.TIME,
    ImportField.END_TIME,
    ImportField.DURATION,
    ImportField.SUBJECT,
)


@dataclass(eq=False)
class Column:
    index: int
    header: Header
    content: Content
    sample_values: list[str]
    field: ImportField = ImportField.UNUSED
    # The field is a guess that the admin should check.
    is_uncertain: bool = False


def filter_columns(columns: Iterable[Column], *fields: ImportField) -> list[Column]:
    return [column for column in columns if column.field in fields]


def count_distinct_values(rows: list[Row], *columns: Column) -> int:
    """Count the combinations of values in columns, over the rows that fill all of them."""
    combinations = {tuple(row.get_cell(column.index) for column in columns) for row in rows}
    return sum(map(all, combinations))
