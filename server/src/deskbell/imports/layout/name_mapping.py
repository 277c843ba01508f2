"""Decides which columns of names are the students' and which are the guardians'."""

from deskbell.imports.cells.text import fold_text, split_words
from deskbell.imports.cells.vocabulary import is_staff_label
from deskbell.imports.files.grid import Row
from deskbell.imports.layout.columns import (
    DAY_FIELDS,
    GUARDIAN_NAME_FIELDS,
    STUDENT_FIELDS,
    Column,
    ImportField,
    count_distinct_values,
    filter_columns,
)
from deskbell.imports.layout.contents import SAMPLE_SIZE, Content
from deskbell.imports.layout.header_vocabulary import (
    GUARDIAN_WORDS,
    LAST_NAME_WORDS,
    NAME_WORDS,
    PERSON_LABEL_WORDS,
    PLURAL_STUDENT_WORDS,
)
from deskbell.imports.layout.headers import NAME_TOPICS, Owner, Topic, parse_header

NOT_NAME_CONTENTS = (
    Content.NUMBER,
    Content.CHECKBOX,
    Content.DATE,
    Content.PHONE,
    Content.EMAIL,
    Content.STATUS,
    Content.GRADE,
)
FIELD_BY_OWNER_AND_TOPIC: dict[tuple[Owner | None, Topic | None], ImportField] = {
    (Owner.STUDENT, Topic.NAME): ImportField.STUDENT_NAME,
    (Owner.STUDENT, Topic.FIRST_NAME): ImportField.STUDENT_FIRST_NAME,
    (Owner.STUDENT, Topic.LAST_NAME): ImportField.STUDENT_LAST_NAME,
    (Owner.GUARDIAN, Topic.NAME): ImportField.GUARDIAN_NAME,
    (Owner.GUARDIAN, Topic.FIRST_NAME): ImportField.GUARDIAN_FIRST_NAME,
    (Owner.GUARDIAN, Topic.LAST_NAME): ImportField.GUARDIAN_LAST_NAME,
}
MIN_NAMES_PER_PHONE = 0.75


def map_name_columns(columns: list[Column], rows: list[Row], sheet_name: str) -> None:
    if student_list_columns := find_student_list_columns(columns):
        for column in student_list_columns:
            column.field = ImportField.STUDENT_LIST
        return
    map_labeled_names(columns, sheet_name)
    map_unlabeled_names(columns, rows)


def find_student_list_columns(columns: list[Column]) -> list[Column]:
    """Return the columns that list a slot's students, if the table is a timetable."""
    label_columns = [column for column in columns if not column.header.is_slot]
    if filter_columns(label_columns, ImportField.GUARDIAN_PHONE):
        return []
    has_slot_labels = bool(filter_columns(label_columns, *DAY_FIELDS, ImportField.TIME))
    student_columns = [
        column
        for column in label_columns
        if column.header.topic in NAME_TOPICS and column.header.owner in (None, Owner.STUDENT)
    ]
    if student_columns:
        are_lists = all(
            column.header.words & PLURAL_STUDENT_WORDS or column.header.person_key
            for column in student_columns
        )
        return student_columns if has_slot_labels and are_lists else []

    slot_columns = [
        column
        for column in columns
        if column.header.is_slot
        and column.header.topic
        not in (Topic.TIME, Topic.END, Topic.SUBJECT, Topic.GRADE, Topic.PHONE)
        and not is_role_label(column)
    ]
    if slot_columns:
        has_names = any(
            column.content in (Content.NAME, Content.TEXT, Content.PHONE) for column in slot_columns
        )
        has_row_names = any(
            column.content is Content.NAME and not column.header.topic for column in label_columns
        )
        return slot_columns if has_names or not has_row_names else []
    if not has_slot_labels or any(column.header.owner is Owner.GUARDIAN for column in columns):
        return []
    # One day's grid, with a column for each room or teacher.
    return [
        column
        for column in filter_columns(columns, ImportField.UNUSED)
        if column.content is Content.NAME and not is_role_label(column)
    ]


def is_role_label(column: Column) -> bool:
    """A column headed "Teacher" holds teachers, and one headed "Ms. Lee" holds her students."""
    header = column.header
    return header.owner in (Owner.THIRD_PARTY, Owner.GUARDIAN) and len(header.words - {"name"}) == 1


def map_labeled_names(columns: list[Column], sheet_name: str) -> None:
    name_columns = [
        column
        for column in filter_columns(columns, ImportField.UNUSED)
        if column.header.topic in NAME_TOPICS and column.content not in NOT_NAME_CONTENTS
    ]
    name_columns = [
        column for column in name_columns if not is_other_attribute(column, name_columns)
    ]
    owners = {
        column.header.owner for column in name_columns if column.header.topic is not Topic.LAST_NAME
    }
    is_guardian_sheet = (
        parse_header(sheet_name).words & GUARDIAN_WORDS and Owner.GUARDIAN not in owners
    )
    default_owners = [owner for owner in (Owner.STUDENT, Owner.GUARDIAN) if owner not in owners]
    if is_guardian_sheet:
        default_owners = [Owner.GUARDIAN]

    owner_by_index: dict[int, Owner | None] = {}
    for column in name_columns:
        topic = detect_name_topic(column, name_columns)
        owner = column.header.owner
        if is_family_name(column, name_columns):
            owner, topic = Owner.STUDENT, Topic.LAST_NAME
        elif owner is None:
            owner = choose_owner(
                topic, owner_by_index.get(column.index - 1), default_owners, columns
            )
        if topic is not Topic.LAST_NAME or "apellido" in column.header.words:
            owner_by_index[column.index] = owner
        column.field = FIELD_BY_OWNER_AND_TOPIC.get((owner, topic), ImportField.UNUSED)


def is_other_attribute(column: Column, name_columns: list[Column]) -> bool:
    """Return whether a header such as "Student level" has a rival that is plainly the name."""
    return not is_plain_name_label(column) and any(
        other.header.owner
        in (
            column.header.owner,
            None if column.header.owner is Owner.STUDENT else column.header.owner,
        )
        and is_plain_name_label(other)
        for other in name_columns
    )


def is_plain_name_label(column: Column) -> bool:
    words = column.header.words
    return (
        bool(words & (NAME_WORDS | LAST_NAME_WORDS) - {"who", "last"})
        or words <= PERSON_LABEL_WORDS
    )


def detect_name_topic(column: Column, name_columns: list[Column]) -> Topic | None:
    """Beside a first name with no last name, "Nom" or "Name" is the last name."""
    topics = {
        other.header.topic for other in name_columns if other.header.owner is column.header.owner
    }
    is_last_name = (
        column.header.topic is Topic.NAME
        and topics == {Topic.NAME, Topic.FIRST_NAME}
        and not column.header.person_key
        and has_single_words(column)
    )
    return Topic.LAST_NAME if is_last_name else column.header.topic


def is_family_name(column: Column, name_columns: list[Column]) -> bool:
    """Return whether a "Family" column has the last name of students listed by first name."""
    return (
        column.header.words in ({"family"}, {"familia"})
        and has_single_words(column)
        and not any(other.header.topic is Topic.LAST_NAME for other in name_columns)
    )


def choose_owner(
    topic: Topic | None,
    previous_owner: Owner | None,
    default_owners: list[Owner],
    columns: list[Column],
) -> Owner | None:
    """Return whose name a column holds when its header does not say."""
    if topic is Topic.LAST_NAME:
        if previous_owner:
            return previous_owner
        has_last_name = filter_columns(columns, ImportField.STUDENT_LAST_NAME)
        return Owner.GUARDIAN if has_last_name else Owner.STUDENT
    for owner in default_owners:
        fields = STUDENT_FIELDS if owner is Owner.STUDENT else GUARDIAN_NAME_FIELDS
        if not filter_columns(columns, *fields):
            return owner
    return None


def has_single_words(column: Column) -> bool:
    """Return whether most values are one word in a script that puts spaces between names."""
    values = column.sample_values
    return sum(" " not in value and fold_text(value).isascii() for value in values) * 2 > len(
        values
    )


def map_unlabeled_names(columns: list[Column], rows: list[Row]) -> None:
    candidates = [
        column
        for column in filter_columns(columns, ImportField.UNUSED)
        if column.content is Content.NAME
        and column.header.topic is None
        and column.header.owner is not Owner.THIRD_PARTY
    ]
    people = pair_name_columns(candidates, rows)
    if not filter_columns(columns, *STUDENT_FIELDS):
        children = [person for person in people if not has_adult_titles(person[0])]
        if not children:
            return
        student = max(children, key=lambda person: score_as_student(person, columns, rows))
        assign_name_fields(student, Owner.STUDENT)
        people.remove(student)
    elif not all(column.is_uncertain for column in filter_columns(columns, *STUDENT_FIELDS)):
        people = [person for person in people if not has_single_words(person[0])]

    phone_columns = filter_columns(columns, ImportField.GUARDIAN_PHONE)
    if filter_columns(columns, *GUARDIAN_NAME_FIELDS):
        return
    for phone_column in phone_columns:
        # A teacher's name goes with the phones of many families.
        adults = [
            person
            for person in people
            if count_distinct_values(rows, *person)
            >= MIN_NAMES_PER_PHONE * count_distinct_values(rows, *person, phone_column)
        ]
        if adults:
            guardian = min(adults, key=lambda person: measure_distance(person, [phone_column]))
            assign_name_fields(guardian, Owner.GUARDIAN)
            people.remove(guardian)


def pair_name_columns(candidates: list[Column], rows: list[Row]) -> list[list[Column]]:
    """Return each person's columns: a full name, or a first name and a last name."""
    people: list[list[Column]] = []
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


def has_adult_titles(column: Column) -> bool:
    return sum(map(is_staff_label, column.sample_values)) * 2 > len(column.sample_values)


def measure_distance(person: list[Column], columns: list[Column]) -> int:
    return min((abs(part.index - column.index) for part in person for column in columns), default=0)


def score_as_student(
    person: list[Column], columns: list[Column], rows: list[Row]
) -> tuple[bool, int, bool, bool]:
    """Rank by: absent from the email, distinct among siblings, beside a grade, away from a phone."""
    sample_rows = rows[:SAMPLE_SIZE]
    email_match_count = sum(
        all(word in fold_text(row.get_cell(column.index)) for word in words)
        for column in filter_columns(columns, ImportField.GUARDIAN_EMAIL)
        for row in sample_rows
        if (words := split_words(row.get_cell(person[0].index))[:1])
    )
    return (
        email_match_count * 2 <= len(sample_rows),
        count_distinct_values(
            [
                row
                for row in rows
                if all(
                    row.get_cell(column.index)
                    for column in columns
                    if column.content is Content.NAME
                )
            ]
            or rows,
            *person,
        ),
        measure_distance(person, filter_columns(columns, ImportField.GRADE)) == 1,
        measure_distance(person, filter_columns(columns, ImportField.GUARDIAN_PHONE)) > 1,
    )


def assign_name_fields(person: list[Column], owner: Owner) -> None:
    topics = [Topic.NAME] if len(person) == 1 else [Topic.FIRST_NAME, Topic.LAST_NAME]
    for column, topic in zip(person, topics, strict=True):
        column.field = FIELD_BY_OWNER_AND_TOPIC[owner, topic]
        column.is_uncertain = True
