"""Decides which phone and email columns are a guardian's.

A guardian's phone grants access to the student, so another person's column stays unused.
"""

from deskbell.imports.cells.contacts import LANDLINE_WORDS
from deskbell.imports.cells.text import build_word_set
from deskbell.imports.files.grid import Row
from deskbell.imports.layout.columns import (
    Column,
    ImportField,
    count_distinct_values,
    filter_columns,
)
from deskbell.imports.layout.contents import Content
from deskbell.imports.layout.header_vocabulary import CONTACT_LABEL_WORDS, GUARDIAN_WORDS
from deskbell.imports.layout.headers import NAME_TOPICS, Owner, Topic

MIN_FAMILIES_PER_STAFF_CONTACT = 2
NOT_CONTACT_CONTENTS = (Content.CHECKBOX, Content.TIME, Content.DATE, Content.WEEKDAY)
OUTDATED_WORDS = frozenset({"old", "previous", "former", "anterior", "antiguo"})
NOT_CONTACT_WORDS = build_word_set(
    "id type label carrier account member ref code tipo dni matricula codigo expediente"
)


def map_contact_columns(columns: list[Column], rows: list[Row]) -> None:
    phone_columns = [
        column for column in columns if is_candidate(column, Topic.PHONE, Content.PHONE)
    ]
    map_candidates(phone_columns, ImportField.GUARDIAN_PHONE, columns, rows)

    # A guardian's email receives their sign-in codes, so a student's own address stays unused.
    phone_owners = {
        column.header.owner for column in filter_columns(columns, ImportField.GUARDIAN_PHONE)
    }
    email_columns = [
        column
        for column in columns
        if is_candidate(column, Topic.EMAIL, Content.EMAIL)
        and (column.header.owner is not Owner.STUDENT or Owner.STUDENT in phone_owners)
    ]
    map_candidates(email_columns, ImportField.GUARDIAN_EMAIL, columns, rows)

    for column in filter_columns(columns, ImportField.GUARDIAN_RELATION):
        if column.header.owner is Owner.THIRD_PARTY or find_third_party_column(column, columns):
            column.field = ImportField.UNUSED


def map_candidates(
    candidates: list[Column], field: ImportField, columns: list[Column], rows: list[Row]
) -> None:
    labeled_columns = [
        column
        for column in candidates
        if is_labeled_as_guardian(column, columns)
        and not has_likelier_rival(column, candidates, columns, rows)
    ]
    for column in labeled_columns or guess_guardian_columns(candidates, columns, rows):
        column.field, column.is_uncertain = field, not labeled_columns


def has_likelier_rival(
    column: Column, candidates: list[Column], columns: list[Column], rows: list[Row]
) -> bool:
    """Return whether a bare "Phone" looks like a staff member's, beside another candidate."""
    if column.header.words & GUARDIAN_WORDS:
        return False
    rivals = [rival for rival in candidates if rival.header.owner is not Owner.STUDENT]
    if any(is_shared_by_families(column, rival, rows) for rival in rivals):
        return True
    # In "With, Phone, Parent, Phone" the first phone follows a person whose role is unknown.
    person_column = find_person_column(column, columns)
    if person_column is None or person_column.header.topic:
        return False
    return any(
        is_labeled_as_guardian(rival, columns)
        and find_person_column(rival, columns) is not person_column
        and rival.header.person_key != "2"
        and count_distinct_values(rows, rival) >= count_distinct_values(rows, column)
        for rival in rivals
    )


def is_shared_by_families(column: Column, family_column: Column, rows: list[Row]) -> bool:
    pair_count = count_distinct_values(rows, column, family_column)
    return pair_count >= MIN_FAMILIES_PER_STAFF_CONTACT * count_distinct_values(rows, column) > 0


def find_person_column(column: Column, columns: list[Column]) -> Column | None:
    """Return the nearest column of names before column."""
    earlier_columns = reversed(columns[: columns.index(column)])
    return next((other for other in earlier_columns if other.content is Content.NAME), None)


def is_candidate(column: Column, topic: Topic, content: Content) -> bool:
    header = column.header
    if column.field is not ImportField.UNUSED or header.owner is Owner.THIRD_PARTY:
        return False
    if header.words & OUTDATED_WORDS:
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
    is_contact_label = header.topic is not None or bool(header.words & LANDLINE_WORDS)
    is_plain_label = is_contact_label and header.words <= CONTACT_LABEL_WORDS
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
