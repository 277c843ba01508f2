"""Tells students from guardians in columns of names that have no known header."""

from deskbell.imports.cells.names import parse_name
from deskbell.imports.cells.text import fold_text, split_words
from deskbell.imports.cells.vocabulary import is_staff_label
from deskbell.imports.files.grid import Row
from deskbell.imports.layout.columns import (
    Column,
    ImportField,
    count_distinct_values,
    filter_columns,
)
from deskbell.imports.layout.contents import SAMPLE_SIZE, Content
from deskbell.imports.layout.headers import Owner, Topic
from deskbell.imports.layout.name_mapping import (
    FIELD_BY_OWNER_AND_TOPIC,
    has_name,
    has_several_phones_per_name,
    has_single_words,
)

# A full name, or a first name and a last name.
NameColumns = list[Column]


def guess_name_columns(columns: list[Column], rows: list[Row]) -> None:
    has_student = has_name(Owner.STUDENT, columns)
    candidates = [column for column in columns if is_candidate(column, has_student)]
    if not has_student and not candidates:
        candidates = list_event_title_columns(columns)
    sample_rows = [
        row
        for row in rows[:SAMPLE_SIZE]
        if all(row.get_cell(column.index) for column in candidates)
    ]
    people = pair_name_columns(candidates, sample_rows)
    if has_student:
        people = [person for person in people if not has_single_words(person[0])]
    elif children := [person for person in people if not person[0].has_mostly(is_staff_label)]:
        student = max(children, key=lambda person: score_as_student(person, columns, sample_rows))
        assign_name_fields(student, Owner.STUDENT)
        people.remove(student)

    if has_name(Owner.GUARDIAN, columns):
        return
    for phone_column in filter_columns(columns, ImportField.GUARDIAN_PHONE):
        if guardian := find_phone_owner(phone_column, people, sample_rows):
            assign_name_fields(guardian, Owner.GUARDIAN)
            people.remove(guardian)


def is_candidate(column: Column, has_student: bool) -> bool:
    header = column.header
    if column.content is not Content.NAME or header.owner is Owner.THIRD_PARTY:
        return False
    # "Enrolled student" has a word of another topic.
    names_student = header.owner is Owner.STUDENT and header.topic is not Topic.LAST_NAME
    is_unlabeled = column.field is ImportField.UNUSED and header.topic is None
    return is_unlabeled or (names_student and not has_student)


def list_event_title_columns(columns: list[Column]) -> list[Column]:
    """A calendar export has the student's name as the subject of each event."""
    if not filter_columns(columns, ImportField.DATE):
        return []
    subject_columns = filter_columns(columns, ImportField.SUBJECT)
    return [column for column in subject_columns if column.content is Content.NAME]


def pair_name_columns(candidates: list[Column], rows: list[Row]) -> list[NameColumns]:
    people: list[NameColumns] = []
    for column in candidates:
        previous = people[-1] if people else []
        is_adjacent = len(previous) == 1 and previous[0].index == column.index - 1
        if is_adjacent and has_single_words(previous[0]) and has_single_words(column):
            previous.append(column)
            # Siblings repeat the last name.
            previous.sort(key=lambda part: -count_distinct_values(rows, part))
        else:
            people.append([column])
    return people


def find_phone_owner(
    phone_column: Column, people: list[NameColumns], rows: list[Row]
) -> NameColumns | None:
    adults = [
        person for person in people if not has_several_phones_per_name(person, phone_column, rows)
    ]
    return min(adults, key=lambda person: measure_distance(person, [phone_column]), default=None)


def measure_distance(person: NameColumns, columns: list[Column]) -> int:
    return min((abs(part.index - column.index) for part in person for column in columns), default=0)


def score_as_student(
    person: NameColumns, columns: list[Column], rows: list[Row]
) -> tuple[int, ...]:
    """Return the evidence that person is the student, the strongest first."""
    is_named_in_emails = any(
        is_named_in(person, column, rows)
        for column in filter_columns(columns, ImportField.GUARDIAN_EMAIL)
    )
    is_beside_grade = measure_distance(person, filter_columns(columns, ImportField.GRADE)) == 1
    is_beside_phone = (
        measure_distance(person, filter_columns(columns, ImportField.GUARDIAN_PHONE)) == 1
    )
    return (
        person[0].header.owner is Owner.STUDENT,
        not is_named_in_emails,
        count_distinct_values(rows, *person),
        is_beside_grade,
        not is_beside_phone,
    )


def is_named_in(person: NameColumns, email_column: Column, rows: list[Row]) -> bool:
    match_count = sum(
        first_name in fold_text(row.get_cell(email_column.index))
        for row in rows
        for first_name in split_words(parse_name(row.get_cell(person[0].index)))[:1]
    )
    return match_count * 2 > len(rows)


def assign_name_fields(person: NameColumns, owner: Owner) -> None:
    topics = [Topic.NAME] if len(person) == 1 else [Topic.FIRST_NAME, Topic.LAST_NAME]
    for column, topic in zip(person, topics, strict=True):
        column.field = FIELD_BY_OWNER_AND_TOPIC[owner, topic]
        column.is_uncertain = True
