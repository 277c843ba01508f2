"""Combines a row's schedule cells, their headers and its section heading into slots."""

import re
from dataclasses import dataclass, replace
from functools import cache, partial

from deskbell.api.fields import MAX_NAME_LENGTH
from deskbell.clock import get_weekday
from deskbell.imports.cells.contacts import restore_integer
from deskbell.imports.cells.dates import (
    detect_date_order,
    has_date,
    localize_instant,
    parse_date,
    remove_date,
)
from deskbell.imports.cells.schedule_tokens import remove_partial_date
from deskbell.imports.cells.schedules import Schedule, SlotPart, complete_parts, parse_schedule
from deskbell.imports.cells.text import is_checked, is_placeholder, is_unchecked
from deskbell.imports.cells.times import (
    EARLIEST_USUAL_HOUR,
    convert_day_fraction,
    parse_duration_minutes,
    resolve_times,
)
from deskbell.imports.cells.weekdays import ENGLISH_NAMES
from deskbell.imports.files.grid import Row
from deskbell.imports.layout.columns import SLOT_FIELDS, Column, ImportField, filter_columns
from deskbell.imports.records.record import (
    Assumptions,
    ImportIssueCode,
    Issue,
    ParseSettings,
    SlotValue,
)
from deskbell.imports.records.slot_columns import SlotColumns

LATEST_USUAL_HOUR = 21
LONGEST_USUAL_HOUR_COUNT = 5
AFTERNOON_24_HOUR_PATTERN = re.compile(r"\b(?:1[3-9]|2[0-3])[:.h]\d\d")

Parts = tuple[SlotPart, ...]


@dataclass(frozen=True, slots=True)
class SlotResult:
    slots: tuple[SlotValue, ...] = ()
    issues: tuple[Issue, ...] = ()


class SlotReader:
    """Reads the slots of one table. Its results are cached, as most rows repeat a schedule."""

    def __init__(
        self,
        columns: list[Column],
        rows: list[Row],
        is_spanish: bool,
        settings: ParseSettings,
        assumptions: Assumptions,
    ) -> None:
        self.settings = settings
        self.assumptions = assumptions
        self.parse_schedule = cache(partial(parse_schedule, is_spanish=is_spanish))
        self.read_cached_texts = cache(self.read_texts)
        self.is_24_hour = any(
            AFTERNOON_24_HOUR_PATTERN.search(value)
            for column in filter_columns(columns, *SLOT_FIELDS)
            for value in column.sample_values
        )
        date_texts = (
            row.get_cell(column.index)
            for column in filter_columns(columns, ImportField.DATE)
            for row in rows
        )
        self.date_order, is_ambiguous = detect_date_order(date_texts, settings.country_code)
        if is_ambiguous:
            self.date_order = assumptions.date_order = settings.date_order or self.date_order

    def read_row(self, row: Row, groups: list[SlotColumns], defaults: Parts) -> SlotResult:
        """Return the slots of row. defaults has what headings state for it."""
        results = [
            self.read_cached_texts(
                group,
                tuple(
                    row.get_cell(column.index) if column else ""
                    for column in (
                        group.day,
                        group.time,
                        group.end_time,
                        group.duration,
                        group.subject,
                    )
                ),
                defaults,
            )
            for group in groups
            if not group.own_columns
            or any(is_filled(row.get_cell(column.index)) for column in group.own_columns)
        ]
        if len(results) == 1:
            return results[0]
        return SlotResult(
            tuple(dict.fromkeys(slot for result in results for slot in result.slots)),
            tuple(dict.fromkeys(issue for result in results for issue in result.issues)),
        )

    def read_texts(self, group: SlotColumns, texts: tuple[str, ...], defaults: Parts) -> SlotResult:
        day_text, time_text, end_text, duration_text, subject = (
            localize_instant(text, self.settings.timezone) if is_filled(text) else ""
            for text in texts
        )
        source_text = " ".join(filter(None, (day_text, time_text, end_text, duration_text)))
        days = self.parse_cell(day_text, group.day)
        times = self.parse_cell(time_text, group.time)
        ends = self.parse_cell(remove_date(end_text), None)
        duration_minutes = parse_duration_minutes(restore_integer(duration_text))
        if any(schedule.unknown_text and not schedule.parts for schedule in (days, times, ends)):
            return SlotResult(issues=(Issue(ImportIssueCode.UNREADABLE_SCHEDULE, source_text),))

        parts, is_pairing_guessed = pair_parts(days, times)
        parts = apply_lengths(parts, ends, duration_minutes)
        parts = complete_parts(
            complete_parts(parts or (SlotPart(),), (SlotPart(subject=subject),)), defaults
        )
        is_uncertain = (
            is_pairing_guessed
            or any(
                schedule.unknown_text or schedule.is_ambiguous for schedule in (days, times, ends)
            )
            or bool(duration_text and not duration_minutes)
        )
        return self.resolve_parts(parts, source_text, is_uncertain=is_uncertain)

    def parse_cell(self, text: str, column: Column | None) -> Schedule:
        if not text:
            return Schedule()
        if column and column.header.is_slot and is_checked(restore_integer(text)):
            return column.header.schedule
        if column and column.field is ImportField.DATE:
            text = remove_partial_date(self.replace_date_with_weekday(text)) or text
        elif has_date(text):
            text = self.replace_date_with_weekday(text)
        schedule = self.parse_schedule(convert_day_fraction(text))
        if column is None:
            return schedule
        return replace(schedule, parts=complete_parts(schedule.parts, column.header.schedule.parts))

    def replace_date_with_weekday(self, text: str) -> str:
        date = parse_date(text, self.date_order)
        if date is None or self.parse_schedule(text).has_weekday:
            return text
        return f"{ENGLISH_NAMES[get_weekday(date)]} {'' if text.isdigit() else remove_date(text)}"

    def resolve_parts(self, parts: Parts, source_text: str, *, is_uncertain: bool) -> SlotResult:
        slots = []
        issue_code = ImportIssueCode.UNCERTAIN_SCHEDULE if is_uncertain else None
        for part in parts:
            if slot := self.resolve_part(part):
                slots.append(slot)
                if is_unusual(slot):
                    issue_code = issue_code or ImportIssueCode.UNCERTAIN_SCHEDULE
            elif part.weekday is not None or part.time_range:
                issue_code = ImportIssueCode.UNREADABLE_SCHEDULE
        return SlotResult(
            tuple(dict.fromkeys(slots)), (Issue(issue_code, source_text),) if issue_code else ()
        )

    def resolve_part(self, part: SlotPart) -> SlotValue | None:
        if part.weekday is None or part.time_range is None:
            return None
        times = resolve_times(part.time_range, self.settings.session_minutes, self.is_24_hour)
        if times is None:
            return None
        self.assumptions.is_meridiem_assumed |= times.is_meridiem_assumed
        self.assumptions.is_session_length_assumed |= not (
            part.time_range.end or part.time_range.duration_minutes
        )
        subject = " ".join(part.subject[:MAX_NAME_LENGTH].split())
        return SlotValue(part.weekday, times.start_time, times.end_time, subject)


def is_filled(text: str) -> bool:
    return bool(text) and not is_placeholder(text) and not is_unchecked(text)


def is_unusual(slot: SlotValue) -> bool:
    hour_count = slot.end_time.hour - slot.start_time.hour
    return (
        hour_count > LONGEST_USUAL_HOUR_COUNT
        or not EARLIEST_USUAL_HOUR <= slot.start_time.hour <= LATEST_USUAL_HOUR
    )


def pair_parts(days: Schedule, times: Schedule) -> tuple[Parts, bool]:
    """Combine a day cell with a time cell. The flag is set if both list several values."""
    if not days.parts:
        return times.parts, False
    are_lists = (
        len(days.parts) > 1 and len(times.parts) > 1 and not times.has_weekday and not days.has_time
    )
    if are_lists and len(days.parts) == len(times.parts):
        pairs = zip(days.parts, times.parts, strict=True)
        return tuple(complete_parts((day,), (time,))[0] for day, time in pairs), True
    return complete_parts(days.parts, times.parts), are_lists


def apply_lengths(parts: Parts, ends: Schedule, duration_minutes: int | None) -> Parts:
    """Give each start time its end time or its duration."""
    start_ranges = list(dict.fromkeys(part.time_range for part in parts if part.time_range))
    end_clocks = [part.time_range.start for part in ends.parts if part.time_range]
    end_by_start = dict(zip(start_ranges, end_clocks, strict=False))
    return tuple(
        replace(
            part,
            time_range=replace(
                part.time_range,
                end=part.time_range.end or end_by_start.get(part.time_range),
                duration_minutes=part.time_range.duration_minutes or duration_minutes,
            ),
        )
        if part.time_range
        else part
        for part in parts
    )
