"""Corrects the mapping of schedule columns with what the other columns show."""

from itertools import pairwise

from deskbell.clock import get_weekday
from deskbell.imports.cells.dates import SERIAL_DATE_PATTERN, DateOrder, parse_date, remove_date
from deskbell.imports.cells.schedules import has_explicit_time, parse_schedule
from deskbell.imports.cells.text import build_word_set
from deskbell.imports.cells.times import list_possible_minutes
from deskbell.imports.files.grid import Row
from deskbell.imports.layout import header_vocabulary as vocabulary
from deskbell.imports.layout.columns import DAY_FIELDS, Column, ImportField, filter_columns
from deskbell.imports.layout.contents import SAMPLE_SIZE, Content
from deskbell.imports.layout.headers import Topic

APPOINTMENT_DATE_WORDS = (
    vocabulary.DATE_WORDS
    | vocabulary.TIME_WORDS
    | vocabulary.START_WORDS
    | vocabulary.WEEKDAY_WORDS
    | vocabulary.SCHEDULE_WORDS
    | vocabulary.SUBJECT_HEADER_WORDS
    | build_word_set("of and at from event visit scheduled next datetime local de la y")
)
TIME_FIELDS = (ImportField.SCHEDULE, ImportField.WEEKDAY, ImportField.TIME)


def refine_schedule_columns(columns: list[Column], rows: list[Row]) -> None:
    unmap_preferences(columns)
    unmap_unconfirmed_rivals(
        columns, (ImportField.SCHEDULE, ImportField.WEEKDAY), (Content.SCHEDULE, Content.WEEKDAY)
    )
    unmap_unconfirmed_rivals(columns, (ImportField.SUBJECT,), (Content.SUBJECT,))
    unmap_guessed_times(columns)
    flag_unlabeled_schedules(columns)
    map_date_columns(columns, rows)
    map_end_time_columns(columns)
    map_schedule_in_notes(columns)


def unmap_columns(columns: list[Column]) -> None:
    for column in columns:
        column.field, column.is_uncertain = ImportField.UNUSED, False


def unmap_preferences(columns: list[Column]) -> None:
    """A family's first choice is the schedule only where no column has the assigned one."""
    for field in TIME_FIELDS:
        rivals = [column for column in filter_columns(columns, field) if not column.header.is_slot]
        preferences = [
            column for column in rivals if column.header.words & vocabulary.PREFERENCE_WORDS
        ]
        if len(preferences) < len(rivals):
            unmap_columns(preferences)
        else:
            unmap_columns(
                [
                    column
                    for column in preferences[1:]
                    if column.header.words & vocabulary.RANK_WORDS
                ]
            )


def unmap_unconfirmed_rivals(
    columns: list[Column], fields: tuple[ImportField, ...], contents: tuple[Content, ...]
) -> None:
    """Where one column's content confirms its field, drop those that only a header suggested."""
    rivals = [column for column in filter_columns(columns, *fields) if not column.header.is_slot]
    if any(column.content in contents for column in rivals):
        unmap_columns(
            [
                column
                for column in rivals
                if column.content not in (*contents, Content.EMPTY) and not column.header.person_key
            ]
        )


def unmap_guessed_times(columns: list[Column]) -> None:
    time_columns = filter_columns(columns, ImportField.TIME, ImportField.SCHEDULE)
    if any(
        column.content in (Content.TIME, Content.SCHEDULE) and not column.is_uncertain
        for column in time_columns
    ):
        unmap_columns([column for column in time_columns if column.is_uncertain])


def flag_unlabeled_schedules(columns: list[Column]) -> None:
    """Beside "Schedule", a column such as "Soccer" can be about another place."""
    day_columns = filter_columns(columns, ImportField.SCHEDULE, ImportField.WEEKDAY)
    if any(column.header.topic for column in day_columns):
        for column in day_columns:
            column.is_uncertain = not (column.header.topic or column.header.schedule.parts)


def is_date_column(column: Column) -> bool:
    def is_partial_date(text: str) -> bool:
        return bool(SERIAL_DATE_PATTERN.fullmatch(text)) or parse_schedule(text).has_weekday

    is_labeled = column.header.topic is Topic.DATE and column.field is ImportField.UNUSED
    return column.content is Content.DATE or (is_labeled and column.has_mostly(is_partial_date))


def map_date_columns(columns: list[Column], rows: list[Row]) -> None:
    """Map the date of an appointment, and not a date of birth or of enrollment."""
    date_columns = list(filter(is_date_column, columns))
    candidates = [
        column for column in date_columns if column.header.words <= APPOINTMENT_DATE_WORDS
    ]
    day_columns = filter_columns(columns, *DAY_FIELDS)
    if not candidates or any(
        column.header.is_slot or column.content is Content.SCHEDULE for column in day_columns
    ):
        return
    date_column = candidates[0]
    if filter_columns(columns, ImportField.TIME):
        if any(
            column.content is Content.WEEKDAY and not is_weekday_of_date(column, date_column, rows)
            for column in day_columns
        ):
            return
    elif has_times(date_column):
        map_end_instant_column(date_columns, date_column)
    else:
        return
    unmap_columns(day_columns)
    date_column.field = ImportField.DATE
    date_column.is_uncertain = not date_column.header.text


def is_weekday_of_date(day_column: Column, date_column: Column, rows: list[Row]) -> bool:
    """Return whether day_column only repeats the weekday of each appointment's date."""

    def has_same_weekday(row: Row, date_order: DateOrder) -> bool:
        date = parse_date(row.get_cell(date_column.index), date_order)
        parts = parse_schedule(row.get_cell(day_column.index)).parts
        return date is not None and [part.weekday for part in parts] == [get_weekday(date)]

    has_repeats = len(set(date_column.sample_values)) > len(set(day_column.sample_values))
    return (
        has_repeats
        and not date_column.header.words & vocabulary.START_WORDS
        and any(
            all(has_same_weekday(row, date_order) for row in rows[:SAMPLE_SIZE])
            for date_order in DateOrder
        )
    )


def map_end_instant_column(date_columns: list[Column], start_column: Column) -> None:
    for column in date_columns:
        is_end = column.header.words & vocabulary.END_WORDS or column.header.topic is Topic.END
        is_next = not column.header.text and column.index == start_column.index + 1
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


def map_schedule_in_notes(columns: list[Column]) -> None:
    """In a table with no schedule column, use one that holds schedules under another header."""
    if filter_columns(columns, *DAY_FIELDS, ImportField.TIME):
        return
    for column in columns:
        if (
            column.content is Content.SCHEDULE
            and not column.header.words & vocabulary.IRREGULAR_WORDS
        ):
            column.field, column.is_uncertain = ImportField.SCHEDULE, True
