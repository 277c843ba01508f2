"""Recognizes a timetable: a table whose cells list the students of a slot."""

from deskbell.imports.layout.columns import DAY_FIELDS, Column, ImportField, filter_columns
from deskbell.imports.layout.contents import Content
from deskbell.imports.layout.header_vocabulary import PLURAL_STUDENT_WORDS
from deskbell.imports.layout.headers import NAME_TOPICS, Owner

NAME_LIST_CONTENTS = (Content.NAME, Content.TEXT, Content.PHONE)


def find_student_list_columns(columns: list[Column]) -> list[Column]:
    label_columns = [column for column in columns if not column.header.is_slot]
    if filter_columns(label_columns, ImportField.GUARDIAN_PHONE):
        return []
    has_slot_labels = bool(filter_columns(label_columns, *DAY_FIELDS, ImportField.TIME))

    # A row for each class, with "Students" or "Student 1" and "Student 2".
    if student_columns := list(filter(is_student_column, label_columns)):
        are_lists = all(
            column.header.words & PLURAL_STUDENT_WORDS or column.header.person_key
            for column in student_columns
        )
        return student_columns if has_slot_labels and are_lists else []

    # A week's grid, with a column for each weekday or time.
    if slot_columns := [column for column in columns if is_grid_column(column)]:
        has_names = any(column.content in NAME_LIST_CONTENTS for column in slot_columns)
        has_row_names = any(
            column.content is Content.NAME and not column.header.topic for column in label_columns
        )
        return slot_columns if has_names or not has_row_names else []

    # One day's grid, with a column for each room or teacher.
    if not has_slot_labels or any(column.header.owner is Owner.GUARDIAN for column in columns):
        return []
    return [
        column
        for column in filter_columns(columns, ImportField.UNUSED)
        if column.content is Content.NAME and not is_role_column(column)
    ]


def is_student_column(column: Column) -> bool:
    return column.header.topic in NAME_TOPICS and column.header.owner in (None, Owner.STUDENT)


def is_grid_column(column: Column) -> bool:
    header = column.header
    return (
        header.is_slot
        and (header.topic is None or header.topic in NAME_TOPICS)
        and not is_role_column(column)
    )


def is_role_column(column: Column) -> bool:
    """A column headed "Teacher" holds teachers, and one headed "Teacher Lee" holds students."""
    header = column.header
    return header.owner in (Owner.THIRD_PARTY, Owner.GUARDIAN) and len(header.words - {"name"}) == 1
