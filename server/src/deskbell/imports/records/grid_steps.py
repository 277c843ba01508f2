"""Joins the consecutive rows that one session spans in a timetable of start times."""

from collections import defaultdict
from dataclasses import replace
from datetime import time
from itertools import pairwise

from deskbell.imports.cells.names import build_name_key
from deskbell.imports.records.record import Record, SlotValue


def count_minutes(value: time) -> int:
    return value.hour * 60 + value.minute


def join_spanned_rows(records: list[Record], session_minutes: int) -> None:
    """Where rows are closer than session_minutes and a name fills several, each row is one step."""
    slots = {slot for record in records for slot in record.slots}
    lengths = {count_minutes(slot.end_time) - count_minutes(slot.start_time) for slot in slots}
    row_starts = sorted({count_minutes(slot.start_time) for slot in slots})
    step_minutes = min(
        (later - earlier for earlier, later in pairwise(row_starts)), default=session_minutes
    )
    if lengths != {session_minutes} or step_minutes >= session_minutes:
        return

    starts_by_key: dict[tuple[str, int], set[int]] = defaultdict(set)
    for record in records:
        for slot in record.slots:
            starts_by_key[build_name_key(record.student_name), slot.weekday].add(
                count_minutes(slot.start_time)
            )
    if not any(
        start + step_minutes in starts for starts in starts_by_key.values() for start in starts
    ):
        return
    for record in records:
        name_key = build_name_key(record.student_name)
        record.slots = tuple(
            extend_slot(slot, starts_by_key[name_key, slot.weekday], step_minutes)
            for slot in record.slots
        )


def extend_slot(slot: SlotValue, starts: set[int], step_minutes: int) -> SlotValue:
    start = end = count_minutes(slot.start_time)
    while start - step_minutes in starts:
        start -= step_minutes
    while end in starts:
        end += step_minutes
    return replace(slot, start_time=time(*divmod(start, 60)), end_time=time(*divmod(end, 60)))
