"""Plans what an edit does to a shift and to the later shifts of its series."""

from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import ColumnElement

from deskbell.models.memberships import StaffMember
from deskbell.models.team import Shift
from deskbell.team.intervals import Interval, add_weeks
from deskbell.team.shift_queries import get_interval


@dataclass(frozen=True)
class Assignment:
    staff_member: StaffMember | None
    interval: Interval


@dataclass(frozen=True)
class ShiftEdit:
    shift: Shift
    old: Assignment
    new: Assignment


def match_affected_shifts(shift: Shift, includes_following: bool) -> ColumnElement[bool]:
    if includes_following and shift.series_id:
        return (Shift.series_id == shift.series_id) & (Shift.start >= shift.start)
    return Shift.id == shift.id


def plan_edits(
    edited_shift: Shift, affected_shifts: list[Shift], target: Assignment, timezone: str
) -> list[ShiftEdit]:
    """Propagate only what target changes in edited_shift, so a new time keeps a taken cover."""
    is_reassigned = target.staff_member != edited_shift.staff_member
    is_moved = target.interval != get_interval(edited_shift)
    edits = []
    for shift in affected_shifts:
        week_count = round((shift.start - edited_shift.start) / timedelta(weeks=1))
        old = Assignment(shift.staff_member, get_interval(shift))
        new = Assignment(
            target.staff_member if is_reassigned else old.staff_member,
            add_weeks(target.interval, week_count, timezone) if is_moved else old.interval,
        )
        edits.append(ShiftEdit(shift, old, new))
    return edits
