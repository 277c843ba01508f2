"""Half-open time intervals and their weekly repetition."""

from dataclasses import dataclass
from datetime import UTC, date, datetime, timedelta
from zoneinfo import ZoneInfo

from deskbell.clock import build_instant, get_local_date
from deskbell.errors import FieldValidationError

MAX_SHIFT_DURATION = timedelta(hours=24)
MAX_SERIES_DAY_COUNT = 366


@dataclass(frozen=True)
class Interval:
    start: datetime
    end: datetime

    def has_overlap(self, other: "Interval") -> bool:
        return self.start < other.end and other.start < self.end


def build_shift_interval(start: datetime, end: datetime) -> Interval:
    if end <= start:
        raise FieldValidationError("end", "not_after_start")
    if end - start > MAX_SHIFT_DURATION:
        raise FieldValidationError("end", "duration_too_long")
    return Interval(start.astimezone(UTC), end.astimezone(UTC))


def build_date_interval(timezone: str, starts_on: date, ends_on: date) -> Interval:
    """Return the interval of the local days from starts_on through ends_on."""
    return Interval(
        build_instant(timezone, starts_on), build_instant(timezone, ends_on + timedelta(days=1))
    )


def add_weeks(interval: Interval, week_count: int, timezone: str) -> Interval:
    """Return the interval with the same local times, week_count weeks later."""
    if week_count == 0:
        return interval
    zone = ZoneInfo(timezone)
    offset = timedelta(weeks=week_count)
    start = (interval.start.astimezone(zone) + offset).astimezone(UTC)
    end = (interval.end.astimezone(zone) + offset).astimezone(UTC)
    # A start in the hour that daylight saving skips moves forward, possibly past the end.
    if end <= start:
        end = start + (interval.end - interval.start)
    return Interval(start, end)


def list_occurrences(first: Interval, repeat_until: date | None, timezone: str) -> list[Interval]:
    """Return first, and its weekly repetitions that start on or before repeat_until."""
    if repeat_until is None:
        return [first]
    day_count = (repeat_until - get_local_date(timezone, first.start)).days
    if not 0 <= day_count <= MAX_SERIES_DAY_COUNT:
        raise FieldValidationError("repeatUntil", "out_of_range")
    return [add_weeks(first, week_index, timezone) for week_index in range(day_count // 7 + 1)]
