"""Weekday names, abbreviations and letter codes. Weekday 0 is Sunday."""

import re

from babel.dates import get_day_names

from deskbell.imports.cells.text import fold_text, split_words

LOCALES = ("en", "es", "fr", "pt", "de", "it", "nl", "ca", "zh", "ja", "ko", "ru")
ENGLISH_NAMES = ("sunday", "monday", "tuesday", "wednesday", "thursday", "friday", "saturday")


def index_by_weekday(*spellings: str) -> dict[str, int]:
    return {word: weekday for weekday, words in enumerate(spellings) for word in words.split()}


WEEKDAY_BY_FULL_NAME = {
    fold_text(name).removesuffix("-feira") + plural_suffix: (index + 1) % 7
    for locale in LOCALES
    for index, name in get_day_names("wide", locale=locale).items()
    for plural_suffix in ("", "s")
}
WEEKDAY_BY_NAME = WEEKDAY_BY_FULL_NAME | index_by_weekday(
    "sun dom dim 周日",
    "mon mons lun seg 周一",
    "tue tues teusday tusday mar mart ter 周二",
    "wed weds wednes wensday wendsday wedensday wednsday mie mier mierc mer qua 周三",
    "thu thur thurs thrus thrusday thurday jue juev jeu qui gio 周四",
    "fri firday vie vier ven sex 周五",
    "sat sats saterday sab sam 周六",
)
GERMAN_CODES = {"di": 2, "mi": 3, "do": 4, "so": 0}
WEEKDAYS_BY_COLLECTIVE_NAME = {"weekdays": (1, 2, 3, 4, 5), "weekends": (6, 0)}

# Joined codes are in the order of the week, which keeps ordinary words from matching.
ENGLISH_CODES_PATTERN = re.compile(
    r"(sun?)?(mon|mo|m)?(tues?|tu|t(?!h))?(wed|we|w)?(thurs?|thu|th|r|h|t)?(fri|fr|f)?"
    r"(sat|sa|s(?!u))?(sun?|u)?"
)
SPANISH_CODES_PATTERN = re.compile(r"(lu?)?(ma|m(?!i))?(mi|x|m)?(ju?)?(vi?)?(sa?)?(do?)?")
SPANISH_ONLY_CODE_PATTERN = re.compile(r"[ljv]")


def parse_weekday_name(word: str) -> tuple[int, ...]:
    """Return the weekdays that a folded word of three or more letters names."""
    if word in WEEKDAY_BY_NAME:
        return (WEEKDAY_BY_NAME[word],)
    return WEEKDAYS_BY_COLLECTIVE_NAME.get(word, ())


def parse_weekday_codes(word: str, is_spanish: bool) -> tuple[int, ...]:
    """Return the weekdays of a folded word such as "th", "mwf" or, if is_spanish, "lxv"."""
    if is_spanish and (match := SPANISH_CODES_PATTERN.fullmatch(word)):
        return tuple((index + 1) % 7 for index, code in enumerate(match.groups()) if code)
    if word != "month" and (match := ENGLISH_CODES_PATTERN.fullmatch(word)):
        return tuple(index % 7 for index, code in enumerate(match.groups()) if code)
    return (GERMAN_CODES[word],) if word in GERMAN_CODES else ()


def has_spanish_weekday_code(text: str) -> bool:
    """Return whether text is weekday codes, of which one exists only in Spanish."""
    words = [word for word in split_words(text) if word.isalpha() and word not in ("y", "a")]
    return all(map(SPANISH_CODES_PATTERN.fullmatch, words)) and any(
        map(SPANISH_ONLY_CODE_PATTERN.search, words)
    )


def has_full_weekday_name(text: str) -> bool:
    return any(word in WEEKDAY_BY_FULL_NAME for word in split_words(text))


def expand_weekday_range(first_weekday: int, last_weekday: int) -> list[int]:
    day_count = (last_weekday - first_weekday) % 7 + 1
    return [(first_weekday + offset) % 7 for offset in range(day_count)]
