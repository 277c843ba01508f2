"""Maps each column of a table to a field, from its header and its content."""

from deskbell.imports.cells.schedules import has_explicit_time
from deskbell.imports.cells.text import build_word_set, fold_text
from deskbell.imports.cells.times import DURATION_PATTERN
from deskbell.imports.cells.vocabulary import (
    INACTIVE_PATTERN,
    ONE_TIME_PATTERN,
    TEACHER_WORDS,
    is_role_label,
)
from deskbell.imports.cells.weekdays import has_spanish_weekday_code
from deskbell.imports.layout.columns import Column, ImportField
from deskbell.imports.layout.contact_mapping import map_contact_columns
from deskbell.imports.layout.contents import SAMPLE_SIZE, Content, classify_values, sample_column
from deskbell.imports.layout.header_rows import is_spanish_header_row
from deskbell.imports.layout.header_vocabulary import (
    IRREGULAR_WORDS,
    PICKUP_WORDS,
    WITHDRAWAL_WORDS,
)
from deskbell.imports.layout.headers import NAME_TOPICS, Header, Owner, Topic, parse_header
from deskbell.imports.layout.name_guessing import guess_name_columns
from deskbell.imports.layout.name_mapping import map_name_columns
from deskbell.imports.layout.schedule_mapping import refine_schedule_columns
from deskbell.imports.layout.tables import Table
from deskbell.imports.layout.timetable_mapping import find_student_list_columns

# These headers decide the field, whatever the cells look like.
FIELD_BY_DECISIVE_TOPIC = {
    Topic.IGNORED: ImportField.UNUSED,
    Topic.NOTES: ImportField.NOTES,
    Topic.RELATION: ImportField.GUARDIAN_RELATION,
}
FIELD_BY_TOPIC = {
    Topic.GRADE: ImportField.GRADE,
    Topic.STATUS: ImportField.STATUS,
    Topic.DURATION: ImportField.DURATION,
    Topic.END: ImportField.END_TIME,
    Topic.TIME: ImportField.TIME,
    Topic.WEEKDAY: ImportField.WEEKDAY,
    Topic.SUBJECT: ImportField.SUBJECT,
    Topic.SCHEDULE: ImportField.SCHEDULE,
}
FIELD_BY_CONTENT = {
    Content.SCHEDULE: ImportField.SCHEDULE,
    Content.WEEKDAY: ImportField.WEEKDAY,
    Content.TIME: ImportField.TIME,
    Content.GRADE: ImportField.GRADE,
    Content.STATUS: ImportField.STATUS,
    Content.SUBJECT: ImportField.SUBJECT,
}
HOUR_COUNT_WORDS = build_word_set("hours hrs horas")
PERIOD_WORDS = build_word_set("week weekly wk month monthly semana semanales mes")
COMMON_DURATIONS = build_word_set("30 40 45 50 60 75 90 120")
WITHDRAWAL_DATE_WORDS = WITHDRAWAL_WORDS | build_word_set("date time at on of out fecha de")
SCHOOL_WORDS = build_word_set("school escuela colegio")
QUESTION_WORDS = build_word_set("question pregunta")
ANSWER_WORDS = build_word_set("answer response respuesta")
GENDER_CODES = build_word_set("m f h")


def is_spanish_table(table: Table) -> bool:
    """Return whether the table's weekday letters are Spanish."""
    return is_spanish_header_row([header.text for header in table.headers]) or any(
        has_spanish_weekday_code(cell)
        for row in table.body_rows[:SAMPLE_SIZE]
        for index, cell in enumerate(row.cells)
        if table.get_header(index).topic is Topic.WEEKDAY or (not table.headers and cell.isupper())
    )


def map_columns(table: Table, is_spanish: bool) -> list[Column]:
    rows = [row for row in table.body_rows if len(row.list_texts()) > 1] or table.body_rows
    column_count = max([len(table.headers), *(len(row.cells) for row in rows)])
    columns: list[Column] = []
    for index in range(column_count):
        header = resolve_header(table.get_header(index), columns, is_spanish)
        values = sample_column(table.body_rows if header.is_slot else rows, index)
        if header.text or values:
            column = Column(index, header, classify_values(values, is_spanish), values)
            column.field = detect_field(column)
            column.is_uncertain = is_guessed_time(column)
            columns.append(column)

    refine_schedule_columns(columns, rows)
    map_contact_columns(columns, rows)
    if student_list_columns := find_student_list_columns(columns):
        for column in student_list_columns:
            column.field, column.is_uncertain = ImportField.STUDENT_LIST, False
    else:
        map_name_columns(columns, rows, table.sheet.name)
        guess_name_columns(columns, rows)
    return columns


def resolve_header(header: Header, previous_columns: list[Column], is_spanish: bool) -> Header:
    """Return header, or for "Response 1" the question that fills the "Question 1" column."""
    if not previous_columns or not header.words & ANSWER_WORDS:
        return header
    question_column = previous_columns[-1]
    questions = set(question_column.sample_values)
    if question_column.header.words & QUESTION_WORDS and len(questions) == 1:
        return parse_header(questions.pop(), is_spanish)
    return header


def detect_field(column: Column) -> ImportField:
    """Return the field that column has on its own. Names, contacts and dates are mapped later."""
    header, content, topic = column.header, column.content, column.header.topic
    if topic in FIELD_BY_DECISIVE_TOPIC:
        return FIELD_BY_DECISIVE_TOPIC[topic]
    if topic is Topic.ID:
        return detect_id_field(column)
    if content is Content.DATE and is_withdrawal_date(header):
        return ImportField.STATUS
    is_contact_or_date = topic in (Topic.PHONE, Topic.EMAIL) or content in (
        Content.PHONE,
        Content.EMAIL,
        Content.DATE,
    )
    if is_contact_or_date or header.words & IRREGULAR_WORDS or is_school_time(header):
        return ImportField.UNUSED
    if header.is_slot and header.words & PICKUP_WORDS and content is Content.TIME:
        return ImportField.END_TIME
    if topic in (Topic.END, Topic.DURATION):
        return ImportField.UNUSED if content is Content.NAME else FIELD_BY_TOPIC[topic]
    if header.is_slot and (
        topic in (None, Topic.TIME, Topic.WEEKDAY, Topic.SCHEDULE)
        or content in (Content.CHECKBOX, Content.TIME)
    ):
        return ImportField.SCHEDULE
    if topic is None:
        return detect_unlabeled_field(column)
    if topic in NAME_TOPICS:
        # "Pick-up" can be a person or a time.
        is_time = content is Content.TIME and column.has_mostly(has_explicit_time)
        return ImportField.TIME if is_time else ImportField.UNUSED
    if content is Content.NUMBER:
        return detect_number_field(column, topic)
    if topic is Topic.STATUS and any(map(is_role_label, column.sample_values)):
        return ImportField.STATUS
    if topic is Topic.GRADE and content not in (Content.SUBJECT, Content.SCHEDULE):
        return ImportField.GRADE
    return FIELD_BY_CONTENT.get(content) or FIELD_BY_TOPIC.get(topic, ImportField.UNUSED)


def is_withdrawal_date(header: Header) -> bool:
    """Return whether header is like "Drop date", and not like "Drop-off" or "Cancel by"."""
    return bool(header.words & WITHDRAWAL_WORDS) and header.words <= WITHDRAWAL_DATE_WORDS


def is_school_time(header: Header) -> bool:
    """Return whether header is like "School dismissal", and not like "After-school time"."""
    return (
        header.topic in (Topic.TIME, Topic.END)
        and bool(header.words & SCHOOL_WORDS)
        and "after" not in header.words
    )


def detect_id_field(column: Column) -> ImportField:
    header = column.header
    if header.owner is Owner.STUDENT or header.words in ({"id"}, {"matricula"}):
        return ImportField.STUDENT_ID
    is_family_id = header.owner is Owner.GUARDIAN and column.content is not Content.PHONE
    return ImportField.FAMILY_ID if is_family_id else ImportField.UNUSED


def detect_number_field(column: Column, topic: Topic) -> ImportField:
    words = column.header.words
    is_count = topic in (Topic.SCHEDULE, Topic.SUBJECT) or (
        words & PERIOD_WORDS and not words & {"of", "de"}
    )
    if is_count:
        return ImportField.UNUSED
    return (
        ImportField.DURATION
        if words & HOUR_COUNT_WORDS
        else FIELD_BY_TOPIC.get(topic, ImportField.UNUSED)
    )


def detect_unlabeled_field(column: Column) -> ImportField:
    values = {fold_text(value) for value in column.sample_values}
    if column.header.text and any(map(is_exclusion_label, values)):
        return ImportField.STATUS
    if values <= GENDER_CODES:
        return ImportField.UNUSED
    if all(map(DURATION_PATTERN.fullmatch, values)) or (
        not column.header.text and values <= COMMON_DURATIONS
    ):
        return ImportField.DURATION
    return FIELD_BY_CONTENT.get(column.content, ImportField.UNUSED)


def is_exclusion_label(folded_text: str) -> bool:
    """Return whether a cell is only a word such as "tutor", "make-up" or "withdrawn"."""
    is_inactive = INACTIVE_PATTERN.fullmatch(folded_text) and folded_text not in ("left", "lead")
    return bool(is_inactive or folded_text in TEACHER_WORDS or ONE_TIME_PATTERN.match(folded_text))


def is_guessed_time(column: Column) -> bool:
    """Under a header that names no time, "3-5" can be a level or an age group."""
    return (
        column.field is ImportField.TIME
        and column.header.topic not in (Topic.TIME, Topic.WEEKDAY, Topic.SCHEDULE)
        and not any(map(has_explicit_time, column.sample_values))
    )
