"""What a column's cells look like, whatever its header says."""

import re
from collections import Counter
from enum import Enum, auto

from deskbell.imports.cells.contacts import find_emails, has_phone, restore_integer
from deskbell.imports.cells.dates import has_date
from deskbell.imports.cells.names import is_name_like
from deskbell.imports.cells.schedules import has_explicit_time, parse_schedule
from deskbell.imports.cells.text import (
    build_word_set,
    fold_text,
    is_checked,
    is_placeholder,
    is_unchecked,
)
from deskbell.imports.cells.vocabulary import ACTIVE_PATTERN, INACTIVE_PATTERN, is_subject
from deskbell.imports.files.grid import Row

SAMPLE_SIZE = 60
NUMBER_PATTERN = re.compile(r"[$€£]?\d{1,6}(?:[.,]\d+)?")
AMOUNT_PATTERN = re.compile(
    r"[a-z]{0,3}[$€£₹] ?\d[\d.,]*|\d[\d.,]* ?[$€]|\D*\d{1,3}(?:,\d{3}\.|\.\d{3},)\d\d\D*"
)
GRADE_PATTERN = re.compile(
    r"(?:grade|gr\.?|year|grado) ?(?:\d\d?|k)|\d\d?(?:st|nd|rd|th|\.?o|°|ro|do|to)(?: \w+)?"
    r"|k|tk|pre-?k|kinder(?:garten)?"
)
# An identifier such as "F12" or "3A", which is not Friday at 12 or 3 AM.
CODE_PATTERN = re.compile(r"[A-Za-z]{1,3}-?\d+|\d[A-Z]")
GROUP_PATTERN = re.compile(r"(?:session|group|level|room|class|table|team|grupo|nivel|aula) \w+")
LIST_SEPARATOR_PATTERN = re.compile(r"[\n,;/]")
RELATION_WORDS = build_word_set("""
    mother father mom dad parent guardian grandmother grandfather madre padre mama papa male female
""")


class Content(Enum):
    EMPTY = auto()
    PHONE = auto()
    EMAIL = auto()
    DATE = auto()
    WEEKDAY = auto()
    TIME = auto()
    SCHEDULE = auto()
    GRADE = auto()
    NUMBER = auto()
    CHECKBOX = auto()
    STATUS = auto()
    SUBJECT = auto()
    NAME = auto()
    TEXT = auto()


def sample_column(rows: list[Row], column_index: int) -> list[str]:
    """Return values from the whole length of the column."""
    values = [value for row in rows if (value := row.get_cell(column_index))]
    step = len(values) // SAMPLE_SIZE + 1
    return [value for value in values[::step] if not is_placeholder(value)]


def classify_values(values: list[str], is_spanish: bool) -> Content:
    """Return the commonest content of values."""
    counts: Counter[Content] = Counter()
    for value, count in Counter(values).items():
        counts[classify_value(value, is_spanish)] += count
    return counts.most_common(1)[0][0] if counts else Content.EMPTY


def classify_value(text: str, is_spanish: bool = False) -> Content:
    folded_text = fold_text(restore_integer(text))
    if NUMBER_PATTERN.fullmatch(folded_text) or AMOUNT_PATTERN.fullmatch(folded_text):
        return Content.NUMBER
    if has_phone(folded_text):
        return Content.PHONE
    if find_emails(text):
        return Content.EMAIL
    if has_date(text):
        return Content.DATE
    if is_checked(text) or is_unchecked(text):
        return Content.CHECKBOX
    if GRADE_PATTERN.fullmatch(folded_text):
        return Content.GRADE
    if ACTIVE_PATTERN.fullmatch(folded_text) or INACTIVE_PATTERN.fullmatch(folded_text):
        return Content.STATUS
    if schedule_content := classify_schedule(text, is_spanish):
        return schedule_content
    if is_subject(text):
        return Content.SUBJECT
    is_name = (
        len(text) > 1
        and folded_text not in RELATION_WORDS
        and not GROUP_PATTERN.fullmatch(folded_text)
        and is_name_like(LIST_SEPARATOR_PATTERN.split(text)[0])
    )
    return Content.NAME if is_name else Content.TEXT


def classify_schedule(text: str, is_spanish: bool) -> Content | None:
    schedule = parse_schedule(text, is_spanish)
    if CODE_PATTERN.fullmatch(text):
        return None
    if schedule.has_weekday and schedule.has_time:
        return Content.SCHEDULE
    if schedule.has_weekday and not schedule.unknown_text:
        return Content.WEEKDAY
    if schedule.has_time and (
        has_explicit_time(text) or not (schedule.unknown_text or is_subject(text))
    ):
        return Content.TIME
    return None
