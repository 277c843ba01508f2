"""Maps each column of a table to a field, from its header and its content."""

from itertools import pairwise

from deskbell.imports.cells.dates import SERIAL_DATE_PATTERN, remove_date
from deskbell.imports.cells.schedules import has_explicit_time, parse_schedule
from deskbell.imports.cells.text import fold_text
from deskbell.imports.cells.times import DURATION_PATTERN, list_possible_minutes
from deskbell.imports.cells.vocabulary import INACTIVE_PATTERN, ONE_TIME_PATTERN, TEACHER_WORDS
from deskbell.imports.cells.weekdays import has_spanish_weekday_code
from deskbell.imports.layout import header_vocabulary as vocabulary
from deskbell.imports.layout.columns import Column, ImportField, filter_columns
from deskbell.imports.layout.contact_mapping import map_contact_columns
from deskbell.imports.layout.contents import SAMPLE_SIZE, Content, classify_values, sample_column
from deskbell.imports.layout.headers import NAME_TOPICS, Header, Owner, Topic, is_spanish_header_row
from deskbell.imports.layout.name_mapping import map_name_columns
from deskbell.imports.layout.tables import Table

FIELD_BY_TOPIC = {
    Topic.GRADE: ImportField.GRADE,
    Topic.STATUS: ImportField.STATUS,
    Topic.NOTES: ImportField.NOTES,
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
APPOINTMENT_DATE_WORDS = (
    vocabulary.DATE_WORDS
    | vocabulary.TIME_WORDS
    | vocabulary.START_WORDS
    | vocabulary.WEEKDAY_WORDS
    | vocabulary.SCHEDULE_WORDS
    | vocabulary.SUBJECT_HEADER_WORDS
    | {"of", "and", "at", "from", "event", "visit", "scheduled", "de", "la", "y"}
)
# Columns about times at which the student does not regularly attend.
IRREGULAR_WORDS = frozenset({"makeup", "unavailable", "absent", "absences", "call", "recuperacion"})
HOUR_COUNT_WORDS = frozenset({"hours", "hrs", "horas"})
PERIOD_WORDS = frozenset({"week", "weekly", "wk", "month", "monthly", "semana", "semanales", "mes"})
COMMON_DURATIONS = frozenset({"30", "40", "45", "50", "60", "75", "90", "120"})
GENDER_CODES = frozenset({"m", "f", "h"})


def is_spanish_table(table: Table) -> bool:
    """Return whether the table's weekday letters are Spanish."""
    if any(header.topic for header in table.headers) and is_spanish_header_row(
        [header.text for header in table.headers]
    ):
        return True
    return any(
        has_spanish_weekday_code(cell)
        for row in table.body_rows[:SAMPLE_SIZE]
        for index, cell in enumerate(row.cells)
        if (
            table.headers[index].topic is Topic.WEEKDAY
            if index < len(table.headers)
            else cell.isupper()
        )
    )


def map_columns(table: Table, is_spanish: bool) -> list[Column]:
    rows = [row for row in table.body_rows if len(row.list_texts()) > 1] or table.body_rows
    column_count = max([len(table.headers), *(len(row.cells) for row in rows)])
    columns = []
    for index in range(column_count):
        header = table.headers[index] if index < len(table.headers) else Header()
        values = sample_column(table.body_rows if header.is_slot else rows, index)
        if header.text or values:
            column = Column(index, header, classify_values(values, is_spanish), values)
            column.field = detect_field(column)
            columns.append(column)

    map_date_columns(columns)
    map_end_time_columns(columns)
    map_contact_columns(columns, rows)
    map_name_columns(columns, rows, table.sheet.name)
    unmap_redundant_columns(columns)
    return columns


def detect_field(column: Column) -> ImportField:
    """Return the field of a column that does not depend on the other columns."""
    header, content = column.header, column.content
    values = {fold_text(value) for value in column.sample_values}
    if header.topic in (Topic.IGNORED, Topic.PHONE, Topic.EMAIL) or header.words & IRREGULAR_WORDS:
        return ImportField.UNUSED
    if header.topic is Topic.NOTES:
        return ImportField.NOTES
    if header.topic is Topic.ID:
        return detect_id_field(column)
    if content in (Content.PHONE, Content.EMAIL, Content.DATE):
        return ImportField.UNUSED
    if header.is_slot and header.topic in (None, Topic.TIME, Topic.WEEKDAY, Topic.SCHEDULE):
        return ImportField.SCHEDULE
    if (
        header.is_slot
        and content in (Content.CHECKBOX, Content.TIME)
        and header.topic not in (Topic.END, Topic.DURATION)
    ):
        return ImportField.SCHEDULE
    if header.topic in NAME_TOPICS:
        is_time = content is Content.TIME and any(map(has_explicit_time, values))
        return ImportField.TIME if is_time else ImportField.UNUSED
    if (
        content is Content.NUMBER
        and (header.words & PERIOD_WORDS or header.topic is Topic.SCHEDULE)
        and header.topic is not Topic.WEEKDAY
    ):
        return ImportField.UNUSED
    if content is Content.NUMBER and header.words & HOUR_COUNT_WORDS:
        return ImportField.DURATION
    if header.topic in (Topic.END, Topic.DURATION) or (
        header.topic is Topic.GRADE and content is not Content.SUBJECT
    ):
        return FIELD_BY_TOPIC[header.topic]
    if header.topic is None:
        return detect_unlabeled_field(column, values)
    return FIELD_BY_CONTENT.get(content) or FIELD_BY_TOPIC.get(header.topic, ImportField.UNUSED)


def detect_id_field(column: Column) -> ImportField:
    header = column.header
    if header.owner is Owner.STUDENT or header.words in ({"id"}, {"matricula"}):
        return ImportField.STUDENT_ID
    is_family_id = header.owner is Owner.GUARDIAN and column.content is not Content.PHONE
    return ImportField.FAMILY_ID if is_family_id else ImportField.UNUSED


def detect_unlabeled_field(column: Column, folded_values: set[str]) -> ImportField:
    if (
        any(
            value in TEACHER_WORDS
            or ONE_TIME_PATTERN.match(value)
            or INACTIVE_PATTERN.fullmatch(value)
            for value in folded_values - {"left", "lead"}
        )
        and column.header.text
    ):
        return ImportField.STATUS
    if folded_values <= GENDER_CODES:
        return ImportField.UNUSED
    if all(map(DURATION_PATTERN.fullmatch, folded_values)):
        return ImportField.DURATION
    if not column.header.text and folded_values <= COMMON_DURATIONS:
        return ImportField.DURATION
    # Under an unknown header, "3-5" can be a level or an age group.
    if column.content is Content.TIME and column.header.text:
        column.is_uncertain = not any(map(has_explicit_time, folded_values))
    return FIELD_BY_CONTENT.get(column.content, ImportField.UNUSED)


def map_date_columns(columns: list[Column]) -> None:
    """Map the date of an appointment, and not a date of birth or of enrollment."""
    date_columns = [
        column
        for column in columns
        if column.content is Content.DATE
        or (
            column.header.topic is Topic.DATE
            and any(map(SERIAL_DATE_PATTERN.fullmatch, column.sample_values))
        )
    ]
    candidates = [
        column for column in date_columns if column.header.words <= APPOINTMENT_DATE_WORDS
    ]
    if not candidates or filter_columns(columns, ImportField.SCHEDULE):
        return
    date_column = candidates[0]
    has_time_column = bool(filter_columns(columns, ImportField.TIME))
    weekday_columns = filter_columns(columns, ImportField.WEEKDAY)
    if has_time_column and not weekday_columns:
        date_column.field = ImportField.DATE
        date_column.is_uncertain = len(candidates) > 1 or not date_column.header.text
    elif not has_time_column and has_times(date_column):
        date_column.field = ImportField.DATE
        for column in weekday_columns:
            column.field = ImportField.UNUSED
        for column in date_columns:
            is_end = column.header.words & vocabulary.END_WORDS or column.header.topic is Topic.END
            is_next = not column.header.text and column.index == date_column.index + 1
            if (is_end or is_next) and has_times(column):
                column.field = ImportField.END_TIME


def has_times(column: Column) -> bool:
    return any(has_explicit_time(remove_date(value)) for value in column.sample_values)


def map_end_time_columns(columns: list[Column]) -> None:
    """Of two adjacent columns of single times, map the later as the end unless labeled a start."""
    if filter_columns(columns, ImportField.END_TIME):
        return
    for column, next_column in pairwise(columns):
        if column.field is next_column.field is ImportField.TIME:
            minutes, next_minutes = get_first_minutes(column), get_first_minutes(next_column)
            is_start = (
                next_column.header.person_key or next_column.header.words & vocabulary.START_WORDS
            )
            if minutes and next_minutes and not is_start:
                end_column = next_column if next_minutes > minutes else column
                end_column.field = ImportField.END_TIME


def get_first_minutes(column: Column) -> int | None:
    """Return the minutes after midnight of the column's first value, unless it is a range."""
    parts = parse_schedule(column.sample_values[0]).parts if column.sample_values else ()
    time_range = parts[0].time_range if parts else None
    if time_range is None or time_range.end:
        return None
    return next(iter(list_possible_minutes(time_range.start, is_24_hour=False)), None)


def unmap_redundant_columns(columns: list[Column]) -> None:
    """Where a column's content confirms its field, drop rivals that only a header suggested."""
    for fields, contents in (
        ((ImportField.SCHEDULE, ImportField.WEEKDAY), (Content.SCHEDULE, Content.WEEKDAY)),
        ((ImportField.SUBJECT,), (Content.SUBJECT,)),
    ):
        rivals = [
            column for column in filter_columns(columns, *fields) if not column.header.is_slot
        ]
        if any(column.content in contents for column in rivals):
            for column in rivals:
                is_confirmed = column.content in (*contents, Content.EMPTY)
                if not is_confirmed and not column.header.person_key:
                    column.field = ImportField.UNUSED
    time_columns = filter_columns(columns, ImportField.TIME, ImportField.SCHEDULE)
    if not all(column.is_uncertain for column in time_columns):
        for column in time_columns:
            if column.is_uncertain:
                column.field, column.is_uncertain = ImportField.UNUSED, False
