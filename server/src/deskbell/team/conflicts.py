"""Conflicts between a shift and its staff member's other shifts, time off and availability."""

from collections.abc import Collection
from dataclasses import dataclass, field
from enum import StrEnum
from uuid import UUID

from sqlalchemy import select

from deskbell.clock import build_instant, get_local_date, get_weekday
from deskbell.extensions import db
from deskbell.models.team import Availability, Shift, TimeOff, TimeOffStatus
from deskbell.team.intervals import Interval, build_date_interval


class ShiftConflict(StrEnum):
    TIME_OFF_OVERLAP = "time_off_overlap"
    SHIFT_OVERLAP = "shift_overlap"
    OUTSIDE_AVAILABILITY = "outside_availability"


@dataclass
class StaffCalendar:
    timezone: str
    interval_by_shift_id: dict[UUID, Interval] = field(default_factory=dict)
    time_off_intervals: list[Interval] = field(default_factory=list)
    availabilities: list[Availability] = field(default_factory=list)

    def find_conflicts(
        self, interval: Interval, ignored_shift_ids: Collection[UUID] = ()
    ) -> list[ShiftConflict]:
        conflicts = self.find_overlaps(interval, ignored_shift_ids)
        if not self.is_available(interval):
            conflicts.append(ShiftConflict.OUTSIDE_AVAILABILITY)
        return conflicts

    def find_overlaps(
        self, interval: Interval, ignored_shift_ids: Collection[UUID] = ()
    ) -> list[ShiftConflict]:
        overlaps = []
        if any(interval.has_overlap(time_off) for time_off in self.time_off_intervals):
            overlaps.append(ShiftConflict.TIME_OFF_OVERLAP)
        if any(
            interval.has_overlap(shift_interval) and shift_id not in ignored_shift_ids
            for shift_id, shift_interval in self.interval_by_shift_id.items()
        ):
            overlaps.append(ShiftConflict.SHIFT_OVERLAP)
        return overlaps

    def is_available(self, interval: Interval) -> bool:
        """A staff member who has set no availability counts as always available."""
        local_date = get_local_date(self.timezone, interval.start)
        weekday = get_weekday(local_date)
        return not self.availabilities or any(
            build_instant(self.timezone, local_date, availability.start) <= interval.start
            and interval.end <= build_instant(self.timezone, local_date, availability.end)
            for availability in self.availabilities
            if availability.weekday == weekday
        )


def load_calendars(
    staff_ids: set[UUID], intervals: list[Interval], timezone: str
) -> dict[UUID, StaffCalendar]:
    """Return the calendar of each of staff_ids for the period that intervals span."""
    calendars = {staff_id: StaffCalendar(timezone) for staff_id in staff_ids}
    if not staff_ids or not intervals:
        return calendars
    period_start = min(interval.start for interval in intervals)
    period_end = max(interval.end for interval in intervals)

    shifts = select(Shift.staff_id, Shift.id, Shift.start, Shift.end).where(
        Shift.staff_id.in_(staff_ids), Shift.end > period_start, Shift.start < period_end
    )
    for shift in db.session.execute(shifts):
        calendars[shift.staff_id].interval_by_shift_id[shift.id] = Interval(shift.start, shift.end)

    time_off = select(TimeOff.staff_id, TimeOff.starts_on, TimeOff.ends_on).where(
        TimeOff.staff_id.in_(staff_ids),
        TimeOff.status == TimeOffStatus.APPROVED,
        TimeOff.ends_on >= get_local_date(timezone, period_start),
        TimeOff.starts_on <= get_local_date(timezone, period_end),
    )
    for staff_id, starts_on, ends_on in db.session.execute(time_off):
        interval = build_date_interval(timezone, starts_on, ends_on)
        calendars[staff_id].time_off_intervals.append(interval)

    availabilities = select(Availability).where(Availability.staff_id.in_(staff_ids))
    for availability in db.session.scalars(availabilities):
        calendars[availability.staff_id].availabilities.append(availability)
    return calendars


def load_calendar(staff_id: UUID, intervals: list[Interval], timezone: str) -> StaffCalendar:
    return load_calendars({staff_id}, intervals, timezone)[staff_id]
