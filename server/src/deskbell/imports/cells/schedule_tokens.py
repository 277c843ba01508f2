"""Splits schedule text into weekdays, time ranges, durations and other words."""

import re
from dataclasses import dataclass, replace
from enum import Enum, auto

from deskbell.imports.cells.dates import MONTH, remove_date
from deskbell.imports.cells.text import build_word_set, fold_text
from deskbell.imports.cells.times import (
    DURATION,
    TIME_RANGE,
    TimeRange,
    count_duration_minutes,
    parse_clock,
)
from deskbell.imports.cells.vocabulary import HONORIFIC
from deskbell.imports.cells.weekdays import WEEKDAY_BY_NAME, parse_weekday_codes, parse_weekday_name

TEACHER_TITLE = rf"(?:{HONORIFIC}|teacher|tutor|instructor|coach|prof[a-z]*|maestr[oa])"
# Phrases whose digits and initials would otherwise be read as times and weekdays.
NOISE_PATTERN = re.compile(
    r"\b(?:room|rm|table|grades?|gr|ages?|level|group|week|period|aula|sala|salon|grupo|nivel)"
    r"\.? ?#?(?:\d+(?:-\d+)?[a-d]?|k-\d+|[a-z])\b(?![:.-]\d| ?[ap]m)"
    r"|\b(?:session|sesion|class|clase|slot|lesson|option|day|dia) ?#?\d\b"
    r"(?![:.]\d| ?- ?\d\d?\b(?!:)| ?[ap]\.?m| to \d)"
    r"|\b\d+ ?(?:students?|kids|seats?|spots?|alumnos?)\b|\(\d\d?\)|\b\d+(?:st|nd|rd|th)\b"
    r"|\$ ?\d+(?:\.\d\d)?(?: ?(?:/|per )(?:month|week|hour|hr))?|^\d (?=\(\d\d?[:-])"
    r"|\b\d ?(?:x|times|days|veces)(?: ?(?:/|a|per|por) ?(?:week|wk|semana))?\b"
    rf"|\b(?:with |con |w/ )(?:{TEACHER_TITLE}\b\.? ?)?[a-z'-]{{3,}}|\b{TEACHER_TITLE}\b[.:]? ?"
    rf"(?:{HONORIFIC}\b\.? ?)?[a-z'-]+|-feira|\bk-\d+|(?<![\d:.-])\d\d? of \d\d?\b"
)
PARTIAL_DATE_PATTERN = re.compile(
    rf"(?<![\d:.-])\d\d?/\d\d?(?![\d:.-]| ?[ap]m)|\b(?!mart?\b)(?:{MONTH})\.? \d\d?\b(?![:-])"
    rf"|(?<![\d:.-])\d\d? (?:de )?(?!mart?\b)(?:{MONTH})\b"
)
REPLACEMENTS = [
    (re.compile(pattern), replacement)
    for pattern, replacement in (
        (r"(?:12(?::00)? ?)?\b(?:noon|midday|mediodia)\b", "12:00pm"),
        (r"(?<=\d) (?:(?:de|por) la (?:tarde|noche)|in the (?:afternoon|evening))", "pm"),
        (r"(?<=\d) (?:(?:de|por) la manana|in the morning)", "am"),
        (r"(?<=[a-z])'s\b", "s"),
        (r"\bentre semana\b", "weekdays"),
        # A remark about other days becomes an unknown word, so the result is marked as uncertain.
        (r"\((?:was|previously|formerly|antes|no class(?:es)?) [^()]*\d[^()]*\)", " remark "),
    )
]
TOKEN_PATTERN = re.compile(
    rf"(?P<duration>{DURATION})|{TIME_RANGE}|(?P<exam>sat(?= prep|/act))"
    r"|(?P<word>[^\W\d_]+|\d+)|(?P<dash>[-~])|(?P<separator>[;\n|,])"
)
RANGE_WORDS = build_word_set("to through thru a al hasta bis au")
FILLER_WORDS = build_word_set("""
    and at on from every each weekly week for the of in both only also then session sessions class
    classes lesson lessons time times schedule list roster students afternoon afternoons morning
    mornings evening evenings am pm y e de del las la los el en cada todos desde por clase clases
    sesion horario tarde manana alumnos et le und von um das est edt cst cdt mst pst pdt pt ct
    day days dia dias
""")


class TokenKind(Enum):
    WEEKDAY_NAME = auto()
    WEEKDAY_CODE = auto()
    TIME = auto()
    DASH = auto()
    RANGE_WORD = auto()
    SEPARATOR = auto()
    WORD = auto()


@dataclass(frozen=True, slots=True)
class Token:
    kind: TokenKind
    text: str = ""
    weekdays: tuple[int, ...] = ()
    time_range: TimeRange | None = None


def remove_partial_date(text: str) -> str:
    """Return folded text without a date that has no year, such as "1/6" or "Jan 6"."""
    # "Mar" is martes at the start of a date, and March after its weekday.
    folded_text = re.sub(r"(?<=.)\bmar\b", "march", fold_text(remove_date(text)))
    return PARTIAL_DATE_PATTERN.sub(" ", folded_text).strip()


def tokenize_schedule(text: str, is_spanish: bool) -> list[Token]:
    folded_text = fold_text(remove_date(text))
    # A tall merged cell often has a spaced or vertical label: "M O N D A Y".
    if (joined_text := "".join(folded_text.split())) in WEEKDAY_BY_NAME:
        folded_text = joined_text
    for pattern, replacement in REPLACEMENTS:
        folded_text = pattern.sub(replacement, folded_text)
    # The word that replaces a partial date is unknown, so the result is marked as uncertain.
    folded_text = PARTIAL_DATE_PATTERN.sub(" date ", NOISE_PATTERN.sub(" ", folded_text))

    tokens: list[Token] = []
    for match in TOKEN_PATTERN.finditer(folded_text):
        if match["duration"]:
            tokens = apply_duration(tokens, count_duration_minutes(match))
        elif is_course_number(match, tokens):
            tokens.append(Token(TokenKind.WORD, match[0]))
        elif match["start"]:
            end = parse_clock(match["end"]) if match["end"] else None
            time_range = TimeRange(parse_clock(match["start"]), end)
            tokens.append(Token(TokenKind.TIME, time_range=time_range))
        elif match["exam"]:
            tokens.append(Token(TokenKind.WORD, match["exam"]))
        elif match["dash"]:
            tokens.append(Token(TokenKind.DASH))
        elif match["separator"]:
            tokens.append(Token(TokenKind.SEPARATOR))
        elif match["word"] not in FILLER_WORDS:
            tokens.append(classify_word(match["word"], is_spanish))
    return tokens


def is_course_number(match: re.Match[str], previous_tokens: list[Token]) -> bool:
    """Return whether match is a bare number directly after a word, as in "Algebra 1"."""
    if (
        not match[0].isdigit()
        or not previous_tokens
        or previous_tokens[-1].kind is not TokenKind.WORD
    ):
        return False
    return match.string[: match.start()].rstrip().endswith(previous_tokens[-1].text)


def classify_word(word: str, is_spanish: bool) -> Token:
    if word in RANGE_WORDS:
        return Token(TokenKind.RANGE_WORD)
    if weekdays := parse_weekday_name(word):
        return Token(TokenKind.WEEKDAY_NAME, word, weekdays)
    if weekdays := parse_weekday_codes(word, is_spanish):
        return Token(TokenKind.WEEKDAY_CODE, word, weekdays)
    return Token(TokenKind.WORD, word)


def apply_duration(tokens: list[Token], minutes: int) -> list[Token]:
    """Return tokens with minutes as the duration of each time that has none."""
    if not any(token.time_range for token in tokens):
        return [*tokens, Token(TokenKind.WORD, str(minutes))]
    return [
        replace(token, time_range=replace(token.time_range, duration_minutes=minutes))
        if token.time_range and not token.time_range.duration_minutes
        else token
        for token in tokens
    ]
