"""Maps the columns whose header says that they hold names."""

from deskbell.imports.cells.names import parse_names
from deskbell.imports.cells.text import build_word_set, fold_text, split_words
from deskbell.imports.files.grid import Row
from deskbell.imports.layout import header_vocabulary as vocabulary
from deskbell.imports.layout.columns import (
    GUARDIAN_NAME_FIELDS,
    STUDENT_FIELDS,
    Column,
    ImportField,
    count_distinct_values,
    filter_columns,
)
from deskbell.imports.layout.contents import Content
from deskbell.imports.layout.headers import NAME_TOPICS, Owner, Topic

MIN_NAMES_PER_PHONE = 0.75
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
SIBLING_WORDS = build_word_set("sibling siblings")
CLIENT_WORDS = build_word_set("client customer cliente")
PLAIN_NAME_WORDS = (vocabulary.NAME_WORDS | vocabulary.LAST_NAME_WORDS) - {"who", "last"}


def map_name_columns(columns: list[Column], rows: list[Row], sheet_name: str) -> None:
    candidates = [
        column
        for column in filter_columns(columns, ImportField.UNUSED)
        if column.header.topic in NAME_TOPICS and column.content not in NOT_NAME_CONTENTS
    ]
    name_columns = [
        column
        for column in candidates
        if not is_other_attribute(column, candidates)
        and not is_group_name(column, columns, rows)
        and not is_sibling_reference(column, columns)
    ]
    default_owners = list_default_owners(name_columns, sheet_name)
    owner_by_index: dict[int, Owner | None] = {}
    for column in name_columns:
        owner, topic = column.header.owner, detect_name_topic(column, name_columns)
        if is_family_name(column, name_columns):
            owner, topic = Owner.STUDENT, Topic.LAST_NAME
        elif owner is None and topic is Topic.LAST_NAME:
            owner = owner_by_index.get(column.index - 1) or choose_last_name_owner(columns)
        elif owner is None:
            owner = next((owner for owner in default_owners if not has_name(owner, columns)), None)
        # A Spanish name has two last names, so the first one passes its owner on.
        if topic is not Topic.LAST_NAME or "apellido" in column.header.words:
            owner_by_index[column.index] = owner
        if field := FIELD_BY_OWNER_AND_TOPIC.get((owner, topic)):
            column.field = field
            column.is_uncertain = not has_plain_name_header(column) or may_be_payer(column, columns)


def list_default_owners(name_columns: list[Column], sheet_name: str) -> list[Owner]:
    """Return whose names the columns headed only "Name" hold, in order."""
    named_owners = {
        column.header.owner for column in name_columns if column.header.topic is not Topic.LAST_NAME
    }
    is_guardian_sheet = not vocabulary.GUARDIAN_WORDS.isdisjoint(split_words(sheet_name))
    owners = (
        (Owner.GUARDIAN, Owner.STUDENT) if is_guardian_sheet else (Owner.STUDENT, Owner.GUARDIAN)
    )
    return [owner for owner in owners if owner not in named_owners]


def has_name(owner: Owner, columns: list[Column]) -> bool:
    fields = STUDENT_FIELDS if owner is Owner.STUDENT else GUARDIAN_NAME_FIELDS
    return bool(filter_columns(columns, *fields))


def choose_last_name_owner(columns: list[Column]) -> Owner:
    return (
        Owner.GUARDIAN if filter_columns(columns, ImportField.STUDENT_LAST_NAME) else Owner.STUDENT
    )


def is_other_attribute(column: Column, candidates: list[Column]) -> bool:
    """Return whether a header such as "Student level" has a rival that is plainly the name."""
    owner = column.header.owner
    rival_owners = (owner, None) if owner is Owner.STUDENT else (owner,)
    rivals = [candidate for candidate in candidates if candidate.header.owner in rival_owners]
    return not has_plain_name_header(column) and any(map(has_plain_name_header, rivals))


def is_sibling_reference(column: Column, columns: list[Column]) -> bool:
    """With no "Sibling grade" or "Sibling day", "Sibling" names a child who may not attend."""
    return [other for other in columns if other.header.words & SIBLING_WORDS] == [column] and any(
        other.header.topic in NAME_TOPICS and other.header.owner in (None, Owner.STUDENT)
        for other in columns[: columns.index(column)]
    )


def may_be_payer(column: Column, columns: list[Column]) -> bool:
    """Beside names under an unknown header, a "Client" can be the student or the guardian."""
    return bool(column.header.words & CLIENT_WORDS) and any(
        other.content is Content.NAME and not other.header.topic for other in columns
    )


def is_group_name(column: Column, columns: list[Column], rows: list[Row]) -> bool:
    """Return whether a header such as "User name" has one value for several families."""
    return (
        column.header.owner is None
        and not has_plain_name_header(column)
        and any(
            has_several_phones_per_name([column], phone_column, rows)
            for phone_column in filter_columns(columns, ImportField.GUARDIAN_PHONE)
        )
    )


def has_several_phones_per_name(
    name_columns: list[Column], phone_column: Column, rows: list[Row]
) -> bool:
    """A teacher's name goes with the phones of many families."""
    pair_count = count_distinct_values(rows, *name_columns, phone_column)
    return count_distinct_values(rows, *name_columns) < MIN_NAMES_PER_PHONE * pair_count


def has_plain_name_header(column: Column) -> bool:
    """Return whether the header can only be a person's name, unlike "Group name"."""
    words = column.header.words
    is_persons_name = column.header.owner is not None and bool(words & PLAIN_NAME_WORDS)
    return is_persons_name or words <= vocabulary.PERSON_LABEL_WORDS | PLAIN_NAME_WORDS


def detect_name_topic(column: Column, name_columns: list[Column]) -> Topic | None:
    """Beside a first name with no last name, "Nom" or "Name" is the last name."""
    header = column.header
    topics = {other.header.topic for other in name_columns if other.header.owner is header.owner}
    is_beside_first_name = header.topic is Topic.NAME and topics == {Topic.NAME, Topic.FIRST_NAME}
    is_last_name = is_beside_first_name and not header.person_key and has_single_words(column)
    return Topic.LAST_NAME if is_last_name else header.topic


def is_family_name(column: Column, name_columns: list[Column]) -> bool:
    """Return whether a "Family" column has the last name of students listed by first name."""
    return (
        column.header.words in ({"family"}, {"familia"})
        and all(
            has_single_words(other)
            for other in name_columns
            if other is column or other.header.owner in (None, Owner.STUDENT)
        )
        and not any(other.header.topic is Topic.LAST_NAME for other in name_columns)
    )


def has_single_words(column: Column) -> bool:
    """Return whether most names are one word in a script that puts spaces between names."""

    def is_single_word(text: str) -> bool:
        first_name = "".join(
            parse_names(text, is_list=bool(column.header.words & vocabulary.PLURAL_STUDENT_WORDS))[
                :1
            ]
        )
        return " " not in first_name and fold_text(first_name).isascii()

    return column.has_mostly(is_single_word)
