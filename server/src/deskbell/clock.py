"""The current instant, and conversions to a center's time zone."""

from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo


def get_current_time() -> datetime:
    return datetime.now(UTC)


def get_local_date(timezone: str, instant: datetime | None = None) -> date:
    """Return the date in timezone at instant, which defaults to now."""
    return (instant or get_current_time()).astimezone(ZoneInfo(timezone)).date()


def build_instant(timezone: str, local_date: date, local_time: time = time.min) -> datetime:
    """Return the UTC instant at which clocks in timezone show local_date and local_time."""
    return datetime.combine(local_date, local_time, ZoneInfo(timezone)).astimezone(UTC)


def get_weekday(local_date: date) -> int:
    """Return the weekday of local_date, where 0 is Sunday."""
    return local_date.isoweekday() % 7


def get_first_occurrence(weekday: int, from_date: date) -> date:
    """Return the first date on or after from_date that falls on weekday."""
    return from_date + timedelta(days=(weekday - get_weekday(from_date)) % 7)
