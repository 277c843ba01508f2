"""Calendar dates."""

import re
from collections.abc import Iterable
from datetime import date, datetime, timedelta
from enum import StrEnum
from zoneinfo import ZoneInfo

from babel.dates import get_month_names

from deskbell.imports.cells.text import fold_text

MONTH_FIRST_COUNTRY_CODES = frozenset({"US", "CA", "PR", "PH", "GU", "VI"})
SPREADSHEET_EPOCH = date(1899, 12, 30)

MONTH_BY_NAME = {
    fold_text(name)[:length]: month
    for locale in ("en", "es")
    for month, name in get_month_names("wide", locale=locale).items()
    for length in (3, 4, None)
}
MONTH = "|".join(sorted(MONTH_BY_NAME, key=len, reverse=True))
DATE_PATTERNS = [
    re.compile(pattern)
    for pattern in (
        r"\b(?P<year>(?:19|20)\d\d)[-/.](?P<month>\d\d?)[-/.](?P<day>\d\d?)(?:t|\b)",
        r"\b(?P<first>\d\d?)/(?P<second>\d\d?)/(?P<year>\d{4}|\d\d)\b(?!:)",
        r"\b(?P<first>\d\d?)[-.](?P<second>\d\d?)[-.](?P<year>(?:19|20)\d\d)\b",
        r"^(?P<first>\d\d?)([-.])(?P<second>\d\d?)\2(?P<year>\d\d)$",
        rf"\b(?P<month>{MONTH})\.? (?P<day>\d\d?)(?:st|nd|rd|th)?,? (?P<year>20\d\d)\b",
        rf"\b(?P<day>\d\d?)(?:st|nd|rd|th| de)? (?P<month>{MONTH})(?:[.,]| de)? (?P<year>20\d\d)\b",
        rf"\b(?P<day>\d\d?)-(?P<month>{MONTH})-(?P<year>\d{{4}}|\d\d)\b",
    )
]
INSTANT_PATTERN = re.compile(r"20\d\d-\d\d-\d\d[T ]\d\d:\d\d(?:Z|:[\d.]+(?:Z| ?[+-]\d\d:?\d\d))")
SERIAL_DATE_PATTERN = re.compile(r"[45]\d{4}")


class DateOrder(StrEnum):
    MONTH_FIRST = "month_first"
    DAY_FIRST = "day_first"


def search_date(folded_text: str) -> re.Match[str] | None:
    return next(filter(None, (pattern.search(folded_text) for pattern in DATE_PATTERNS)), None)


def has_date(text: str) -> bool:
    return search_date(fold_text(text)) is not None


def remove_date(text: str) -> str:
    """Return the folded text around its date, or text itself if it has none."""
    match = search_date(fold_text(text))
    return match.re.sub(" ", match.string).strip() if match else text


def localize_instant(text: str, timezone: str) -> str:
    """Return an ISO 8601 instant as the date and time in timezone, and other text as is."""
    if not INSTANT_PATTERN.fullmatch(text.upper()):
        return text
    try:
        instant = datetime.fromisoformat(text.upper())
    except ValueError:
        return text
    return f"{instant.astimezone(ZoneInfo(timezone)):%Y-%m-%d %I:%M %p}"


def parse_date(text: str, date_order: DateOrder) -> date | None:
    if SERIAL_DATE_PATTERN.fullmatch(text):
        return SPREADSHEET_EPOCH + timedelta(days=int(text))
    match = search_date(fold_text(text))
    if match is None:
        return None
    if "month" in match.re.groupindex:
        month, day = match["month"], match["day"]
    elif date_order is DateOrder.MONTH_FIRST:
        month, day = match["first"], match["second"]
    else:
        day, month = match["first"], match["second"]
    year = int(match["year"] if len(match["year"]) == 4 else f"20{match['year']}")
    try:
        return date(year, MONTH_BY_NAME.get(month) or int(month), int(day))
    except ValueError:
        return None


def detect_date_order(texts: Iterable[str], country_code: str) -> tuple[DateOrder, bool]:
    """Return the likelier order of the dates in texts, and whether the other one also fits."""
    orders = list(DateOrder)
    if country_code not in MONTH_FIRST_COUNTRY_CODES:
        orders.reverse()
    distinct_texts = set(texts)
    dates_by_order = {
        order: [parsed for text in distinct_texts if (parsed := parse_date(text, order))]
        for order in orders
    }
    local_dates, foreign_dates = dates_by_order.values()
    if local_dates == foreign_dates or len(local_dates) != len(foreign_dates):
        return max(orders, key=lambda order: len(dates_by_order[order])), False
    # Appointments cover a few weeks. The wrong order spreads them over months.
    return min(
        orders, key=lambda order: max(dates_by_order[order]) - min(dates_by_order[order])
    ), True
