"""Decides which phone and email columns are a guardian's.

A guardian's phone grants access to the student, so another person's column stays unused.
"""

from deskbell.imports.files.grid import Row
from deskbell.imports.layout.columns import Column, ImportField, count_distinct_values
from deskbell.imports.layout.contents import Content
from deskbell.imports.layout.header_vocabulary import CONTACT_LABEL_WORDS, GUARDIAN_WORDS
from deskbell.imports.layout.headers import NAME_TOPICS, Owner, Topic

NOT_CONTACT_CONTENTS = (Content.CHECKBOX, Content.TIME, Content.DATE, Content.WEEKDAY)
NOT_CONTACT_WORDS = frozenset(
    {"id", "type", "label", "carrier", "account", "tipo", "dni", "matricula"}
)


def map_contact_columns(columns: list[Column], rows: list[Row]) -> None:
    for field, topic, content in (
        (ImportField.GUARDIAN_PHONE, Topic.PHONE, Content.PHONE),
        (ImportField.GUARDIAN_EMAIL, Topic.EMAIL, Content.EMAIL),
    ):
        candidates = [column for column in columns if is_candidate(column, topic, content)]
        labeled_columns = [
            column for column in candidates if is_labeled_as_guardian(column, columns)
        ]
        for column in labeled_columns:
            column.field = field
        if not labeled_columns:
            for column in guess_guardian_columns(candidates, columns, rows):
                column.field = field
                column.is_uncertain = True


def is_candidate(column: Column, topic: Topic, content: Content) -> bool:
    header = column.header
    if column.field is not ImportField.UNUSED or header.owner is Owner.THIRD_PARTY:
        return False
    if header.words & NOT_CONTACT_WORDS and not (
        header.topic is topic and column.content is content
    ):
        return False
    if column.content in (Content.PHONE, Content.EMAIL):
        return column.content is content and header.topic is not Topic.IGNORED
    return header.topic is topic and column.content not in NOT_CONTACT_CONTENTS


def find_third_party_column(column: Column, columns: list[Column]) -> Column | None:
    """Return the nearest column of people before column, if they are not the family."""
    for other_column in reversed(columns[: columns.index(column)]):
        header = other_column.header
        if header.topic in NAME_TOPICS and other_column.content is Content.NAME:
            return other_column if header.owner is Owner.THIRD_PARTY else None
    return None


def is_labeled_as_guardian(column: Column, columns: list[Column]) -> bool:
    header = column.header
    if header.words & GUARDIAN_WORDS:
        return True
    if header.owner is Owner.GUARDIAN and not header.words & {"contact", "contacto"}:
        return True
    is_plain_label = header.topic is not None and header.words <= CONTACT_LABEL_WORDS
    return (
        is_plain_label
        and header.owner is not Owner.STUDENT
        and find_third_party_column(column, columns) is None
    )


def guess_guardian_columns(
    candidates: list[Column], columns: list[Column], rows: list[Row]
) -> list[Column]:
    family_columns = [
        column for column in candidates if not is_repeated_with_third_party(column, columns, rows)
    ]
    if not family_columns:
        return []
    best_column = max(family_columns, key=lambda column: count_distinct_values(rows, column))
    if best_column.header.text:
        return [best_column]
    # Without headers, a second parent's value goes with one family, and a teacher's with many.
    return [
        column
        for column in family_columns
        if count_distinct_values(rows, column, best_column) <= count_distinct_values(rows, column)
    ]


def is_repeated_with_third_party(column: Column, columns: list[Column], rows: list[Row]) -> bool:
    """Return whether column has one value for each teacher in the column before it."""
    third_party_column = find_third_party_column(column, columns)
    if third_party_column is None:
        return False
    pair_count = count_distinct_values(rows, column, third_party_column)
    return pair_count <= count_distinct_values(rows, third_party_column) < len(rows)
