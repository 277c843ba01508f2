"""Clock times, time ranges and durations."""

import re
from dataclasses import dataclass
from datetime import time

from deskbell.imports.cells.text import fold_text

MINUTES_PER_DAY = 24 * 60
NOON_MINUTES = 12 * 60
FIRST_MORNING_HOUR = 8
EARLIEST_USUAL_HOUR = 6
MIN_SESSION_MINUTES = 5
MAX_SESSION_MINUTES = 10 * 60
MAX_BARE_HOUR_COUNT = 8

MERIDIEM = r"(?: ?[ap]\.? ?m\b\.?|[ap]\b)"
CLOCK = (
    r"(?:[012]?\d[0-5][05]|\d\d?(?:[:.h]\d\d(?::\d\d)?)?)(?!\d)"
    rf"(?:{MERIDIEM}| ?(?:h|hs|hrs?|horas|uhr|o'clock)\b\.?)?"
)
RANGE_SEPARATOR = r" ?(?:-+>?|~|→|to|till?|until|a las?|as|a|hasta(?: las?)?|bis) ?"
# The space or cell boundary in "4:00 PM 5:00 PM", where neither value can be an ordinary number.
IMPLIED_SEPARATOR = r"(?:(?<=:\d\d)|(?<=[ap]m))(?: \|)? (?=\d\d?(?::\d\d| ?[ap]m))"
# In "Algebra 1 - 4:30-5:30" the range starts at 4:30.
RANGE_END = rf"(?:{RANGE_SEPARATOR}|{IMPLIED_SEPARATOR})(?P<end>{CLOCK})(?![:.]\d| ?- ?\d\d?:)"
TIME_RANGE = rf"(?P<start>{CLOCK})(?:{RANGE_END})?(?![a-z])"
DURATION = (
    r"(?P<hours>[0-3](?:[.,]\d\d?)?) ?(?:hours?|horas?|hrs?|h)"
    r"(?: ?(?P<extra_minutes>[0-5]\d) ?(?:min[a-z]*|m)?)?\b(?! ?- ?\d)"
    r"|(?P<minutes>\d{2,3})[ -]?(?:min[a-z]*\b|m\b|')"
)
CLOCK_PARTS_PATTERN = re.compile(r"(\d\d??)[:.h]?(\d\d)?(?::\d\d)?(?!\d) ?([ap])?")
DURATION_PATTERN = re.compile(DURATION)
CLOCK_DURATION_PATTERN = re.compile(r"(\d\d?):(\d\d)(?::00)?")
NUMBER_PATTERN = re.compile(r"(\d{0,3}[.,]?\d{1,4})(?: ?(?:hours?|horas?|hrs?|h))?")
DAY_FRACTION_PATTERN = re.compile(r"0[.,]\d+")


@dataclass(frozen=True, slots=True)
class Clock:
    """A time as written. meridiem is "a", "p" or None."""

    hour: int
    minute: int
    meridiem: str | None
    is_zero_padded: bool


@dataclass(frozen=True, slots=True)
class TimeRange:
    start: Clock
    end: Clock | None = None
    duration_minutes: int | None = None


@dataclass(frozen=True, slots=True)
class ResolvedTimes:
    start_time: time
    end_time: time
    is_meridiem_assumed: bool


def parse_clock(text: str) -> Clock:
    """Parse text that matches CLOCK."""
    hour, minute, meridiem = CLOCK_PARTS_PATTERN.findall(text)[0]
    return Clock(int(hour), int(minute or 0), meridiem or None, hour.startswith("0"))


def convert_day_fraction(text: str) -> str:
    """Return an unformatted spreadsheet time such as 0.6875 as "16:30", and other text as is."""
    if not DAY_FRACTION_PATTERN.fullmatch(text):
        return text
    hour, minute = divmod(round(float(text.replace(",", ".")) * MINUTES_PER_DAY), 60)
    return f"{hour:02}:{minute:02}"


def count_duration_minutes(match: re.Match[str]) -> int:
    """Return the minutes of a match of DURATION."""
    if match["minutes"]:
        return int(match["minutes"])
    return round(float(match["hours"].replace(",", ".")) * 60) + int(match["extra_minutes"] or 0)


def parse_duration_minutes(text: str) -> int | None:
    """Parse "45", "1.5", "1:30" or "1 hr 30 min". A small bare number is a count of hours."""
    folded_text = fold_text(text).rstrip(".")
    if match := DURATION_PATTERN.fullmatch(folded_text):
        return count_duration_minutes(match)
    if match := CLOCK_DURATION_PATTERN.fullmatch(folded_text):
        return int(match[1]) * 60 + int(match[2])
    if match := NUMBER_PATTERN.fullmatch(folded_text):
        number = float(match[1].replace(",", "."))
        return round(number * 60 if number <= MAX_BARE_HOUR_COUNT else number)
    return None


def list_possible_minutes(clock: Clock, is_24_hour: bool) -> list[int]:
    """Return the minutes after midnight that clock can mean, the likeliest first."""
    if clock.hour > 23 or clock.minute > 59:
        return []
    literal_minutes = clock.hour * 60 + clock.minute
    morning_minutes = literal_minutes % NOON_MINUTES
    afternoon_minutes = morning_minutes + NOON_MINUTES
    if not 1 <= clock.hour <= 12:
        return [literal_minutes]
    if clock.meridiem:
        return [morning_minutes if clock.meridiem == "a" else afternoon_minutes]
    is_early_morning = clock.is_zero_padded and clock.hour >= EARLIEST_USUAL_HOUR
    if is_24_hour and is_early_morning:
        return [literal_minutes]
    if FIRST_MORNING_HOUR <= clock.hour < 12:
        return [morning_minutes, afternoon_minutes]
    return [afternoon_minutes, morning_minutes]


def resolve_times(
    time_range: TimeRange, default_minutes: int, is_24_hour: bool
) -> ResolvedTimes | None:
    """Return the likeliest reading of time_range, or None if no reading is a possible session."""
    starts = list_possible_minutes(time_range.start, is_24_hour)
    ends = list_possible_minutes(time_range.end, is_24_hour) if time_range.end else None
    is_ambiguous = len(starts) > 1 and (ends is None or len(ends) > 1)
    for start in starts[:1] if is_ambiguous else starts:
        default_end = start + (time_range.duration_minutes or default_minutes)
        for end in [default_end] if ends is None else ends:
            if MIN_SESSION_MINUTES <= end - start <= MAX_SESSION_MINUTES and end < MINUTES_PER_DAY:
                is_literal = is_24_hour and start // 60 == time_range.start.hour
                return ResolvedTimes(
                    time(*divmod(start, 60)),
                    time(*divmod(end, 60)),
                    is_meridiem_assumed=is_ambiguous and not is_literal,
                )
    return None
