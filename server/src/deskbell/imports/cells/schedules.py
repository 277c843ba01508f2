"""Free-text schedules, such as "Math Mon/Wed 4-5pm; Sat 10am"."""

import re
from dataclasses import dataclass, field
from itertools import groupby

from deskbell.imports.cells.schedule_tokens import Token, TokenKind, tokenize_schedule
from deskbell.imports.cells.text import WORD_PATTERN, build_word_set, fold_text
from deskbell.imports.cells.times import TimeRange
from deskbell.imports.cells.vocabulary import (
    AMBIGUOUS_SUBJECT_WORDS,
    SUBJECT_WORDS,
    is_inactive_label,
    is_one_time_label,
)
from deskbell.imports.cells.weekdays import expand_weekday_range

MAX_SCHEDULE_LENGTH = 600
MAX_REMARK_WORD_COUNT = 2
ALL_SUBJECT_WORDS = SUBJECT_WORDS | AMBIGUOUS_SUBJECT_WORDS
# With one of these, the weekdays and times in the text are not a weekly commitment.
CONDITION_WORDS = build_word_set("""
    not no never except or either maybe other alternate alternating biweekly bi fortnightly monthly
    month sometimes was instead cannot excepto menos salvo o quizas alterno alternos quincenal
""")
EXPLICIT_TIME_PATTERN = re.compile(r"\d[:.h]\d\d|\d ?[ap]\.? ?m\b|\d[aph]\b", re.IGNORECASE)


@dataclass(frozen=True, slots=True)
class SlotPart:
    """What one text states about a slot. Other cells and headings can supply the rest."""

    weekday: int | None = None
    time_range: TimeRange | None = None
    subject: str = ""


@dataclass(frozen=True, slots=True)
class Schedule:
    parts: tuple[SlotPart, ...] = ()
    # The words that are neither a weekday, a time nor a subject.
    unknown_text: str = ""
    is_ambiguous: bool = False

    @property
    def has_weekday(self) -> bool:
        return any(part.weekday is not None for part in self.parts)

    @property
    def has_time(self) -> bool:
        return any(part.time_range for part in self.parts)

    @property
    def has_time_range(self) -> bool:
        return any(part.time_range and part.time_range.end for part in self.parts)


@dataclass
class Clause:
    """Weekdays, and the times and words that apply to them."""

    tokens: list[Token] = field(default_factory=list)

    @property
    def time_ranges(self) -> list[TimeRange]:
        return [token.time_range for token in self.tokens if token.time_range]

    @property
    def words(self) -> list[str]:
        return [token.text for token in self.tokens if token.kind is TokenKind.WORD]

    @property
    def subject_words(self) -> list[str]:
        """The first unbroken run of words that names a subject."""
        runs = (
            Clause(list(run)).words for _, run in groupby(self.tokens, lambda token: token.kind)
        )
        return next((words for words in runs if not ALL_SUBJECT_WORDS.isdisjoint(words)), [])


def has_explicit_time(text: str) -> bool:
    """Return whether text has a time that cannot be an ordinary number."""
    return EXPLICIT_TIME_PATTERN.search(text) is not None


def parse_schedule(text: str, is_spanish: bool = False) -> Schedule:
    """Parse text. is_spanish selects the meaning of weekday letters: M is martes, not Monday."""
    if len(text) > MAX_SCHEDULE_LENGTH:
        return Schedule(unknown_text=text)
    tokens = tokenize_schedule(text, is_spanish)
    parts: list[SlotPart] = []
    unknown_words = []
    is_ambiguous = False
    for clause in split_clauses(tokens):
        subject_words, time_ranges = clause.subject_words, clause.time_ranges
        unknown_words += [word for word in clause.words if word not in subject_words]
        weekdays, has_ambiguous_weekdays = list_weekdays(clause.tokens, is_spanish)
        is_ambiguous |= has_ambiguous_weekdays or are_times_ambiguous(time_ranges, len(weekdays))
        parts += combine_clause(weekdays, time_ranges, restore_spelling(subject_words, text))
    if is_conditional(tokens) or is_prose(tokens, len(unknown_words)):
        return Schedule(unknown_text=text)
    return Schedule(
        tuple(dict.fromkeys(parts)), restore_spelling(unknown_words, text), is_ambiguous
    )


def are_times_ambiguous(time_ranges: list[TimeRange], weekday_count: int) -> bool:
    """Two times can be one for each weekday, or a start and an end without a dash."""
    return len(time_ranges) > 1 and (
        weekday_count > 1 or not all(time_range.end for time_range in time_ranges)
    )


def is_prose(tokens: list[Token], unknown_word_count: int) -> bool:
    """Return whether a weekday code such as "we" or "do" is more likely an ordinary word."""
    if not any(token.kind is TokenKind.WEEKDAY_CODE for token in tokens[1:]):
        return False
    return unknown_word_count > (0 if tokens[0].kind is TokenKind.WORD else MAX_REMARK_WORD_COUNT)


def is_conditional(tokens: list[Token]) -> bool:
    words = Clause(tokens).words
    text = " ".join(words)
    return (
        not CONDITION_WORDS.isdisjoint(words) or is_inactive_label(text) or is_one_time_label(text)
    )


def restore_spelling(folded_words: list[str], text: str) -> str:
    if not folded_words:
        return ""
    spelling_by_word = {fold_text(word): word for word in WORD_PATTERN.findall(text)}
    return " ".join(spelling_by_word.get(word, word) for word in folded_words)


def split_clauses(tokens: list[Token]) -> list[Clause]:
    """Start a clause where the kind of value that opened a complete clause comes again."""
    clauses = [Clause()]
    for token in tokens:
        current_tokens = clauses[-1].tokens
        if token.weekdays or token.time_range:
            values = [value for value in current_tokens if value.weekdays or value.time_range]
            is_complete = len({bool(value.weekdays) for value in values}) == 2
            if is_complete and bool(token.weekdays) == bool(values[0].weekdays):
                end_index = find_clause_end(current_tokens)
                clauses[-1:] = [
                    Clause(current_tokens[:end_index]),
                    Clause(current_tokens[end_index:]),
                ]
        clauses[-1].tokens.append(token)
    return clauses


def find_clause_end(tokens: list[Token]) -> int:
    """Return the index from which trailing words belong to the next clause."""
    value_end_index = 1 + max(
        index for index, token in enumerate(tokens) if token.weekdays or token.time_range
    )
    for index in reversed(range(value_end_index, len(tokens))):
        if tokens[index].kind is TokenKind.SEPARATOR:
            return index + 1
    return value_end_index if tokens[0].kind is TokenKind.WORD else len(tokens)


def list_weekdays(tokens: list[Token], is_spanish: bool) -> tuple[list[int], bool]:
    """Return the weekdays with ranges expanded, and whether another reading is plausible."""
    link_indexes = [
        index
        for index in range(1, len(tokens) - 1)
        if tokens[index].kind in (TokenKind.DASH, TokenKind.RANGE_WORD)
        and tokens[index - 1].weekdays
        and tokens[index + 1].weekdays
    ]
    weekdays: list[int] = []
    is_ambiguous = False
    for index, token in enumerate(tokens):
        weekdays += token.weekdays
        # "Mon-Wed-Fri" is a list.
        is_chained = index - 2 in link_indexes or index + 2 in link_indexes
        if index in link_indexes and not is_chained:
            inner_weekdays = expand_weekday_range(weekdays[-1], tokens[index + 1].weekdays[0])[1:-1]
            may_be_pair = token.kind is TokenKind.DASH and len(inner_weekdays) == 1
            # "Mon-Wed" is more often a range, and "T-Th" or "Lun-Mié" is more often two days.
            is_pair_notation = is_spanish or tokens[index - 1].kind is TokenKind.WEEKDAY_CODE
            if not (may_be_pair and is_pair_notation):
                weekdays += inner_weekdays
            is_ambiguous |= may_be_pair
    distinct_weekdays = list(dict.fromkeys(weekdays))
    return distinct_weekdays, is_ambiguous or distinct_weekdays != weekdays


def combine_clause(
    weekdays: list[int], time_ranges: list[TimeRange], subject: str
) -> list[SlotPart]:
    if not weekdays and not time_ranges:
        return [SlotPart(subject=subject)] if subject else []
    if not time_ranges:
        return [SlotPart(weekday, None, subject) for weekday in weekdays]
    if not weekdays:
        return [SlotPart(None, time_range, subject) for time_range in time_ranges]
    return [
        SlotPart(weekday, time_range, subject) for weekday in weekdays for time_range in time_ranges
    ]


def complete_parts(
    parts: tuple[SlotPart, ...], defaults: tuple[SlotPart, ...]
) -> tuple[SlotPart, ...]:
    """Return parts with what they lack taken from each default that has no other weekday."""
    completed_parts = []
    for part in parts:
        matching_defaults = [
            default
            for default in defaults
            if part.weekday is None or default.weekday in (None, part.weekday)
        ]
        completed_parts += [
            SlotPart(
                default.weekday if part.weekday is None else part.weekday,
                part.time_range or default.time_range,
                part.subject or default.subject,
            )
            for default in matching_defaults
        ] or [part]
    return tuple(dict.fromkeys(completed_parts))
