"""A table's columns, and the fields that they can be mapped to."""

from collections.abc import Callable, Iterable
from dataclasses import dataclass
from enum import StrEnum, auto

from deskbell.imports.cells.text import is_placeholder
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
    # Read only to leave out a contact such as a neighbor or a teacher.
    GUARDIAN_RELATION = auto()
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
    ImportField.GUARDIAN_RELATION,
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

    def has_mostly(self, predicate: Callable[[str], bool]) -> bool:
        return sum(map(predicate, self.sample_values)) * 2 > len(self.sample_values)


def list_values(row: Row, columns: list[Column]) -> list[str]:
    """Return the cells of row in columns, without blanks and placeholders."""
    return [
        text
        for column in columns
        if (text := row.get_cell(column.index)) and not is_placeholder(text)
    ]


def filter_columns(columns: Iterable[Column], *fields: ImportField) -> list[Column]:
    return [column for column in columns if column.field in fields]


def count_distinct_values(rows: list[Row], *columns: Column) -> int:
    """Count the combinations of values in columns, over the rows that fill all of them."""
    combinations = {tuple(row.get_cell(column.index) for column in columns) for row in rows}
    return sum(map(all, combinations))
