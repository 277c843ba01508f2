"""The weekly hours in which staff members can work."""

from datetime import time
from typing import NamedTuple

from sqlalchemy import delete, select

from deskbell.errors import FieldValidationError
from deskbell.extensions import db
from deskbell.models.memberships import StaffMember
from deskbell.models.team import Availability
from deskbell.team.invalidation import AVAILABILITY_TAG, SHIFTS_TAG, invalidate_staff_caches
from deskbell.team.members import lock_active_staff_member, match_visible_staff


class WeeklyRange(NamedTuple):
    weekday: int
    start: time
    end: time


def list_availabilities(caller: StaffMember) -> list[Availability]:
    statement = select(Availability).join(StaffMember).where(match_visible_staff(caller))
    return list(db.session.scalars(statement.order_by(Availability.weekday, Availability.start)))


def replace_availabilities(
    staff_member: StaffMember, ranges: list[WeeklyRange]
) -> list[Availability]:
    for index, weekly_range in enumerate(ranges):
        if weekly_range.end <= weekly_range.start:
            raise FieldValidationError(f"items.{index}.end", "not_after_start")
    lock_active_staff_member(staff_member.center_id, staff_member.id)
    db.session.execute(delete(Availability).filter_by(staff_id=staff_member.id))
    availabilities = [
        Availability(staff_id=staff_member.id, weekday=weekday, start=start, end=end)
        for weekday, start, end in merge_ranges(ranges)
    ]
    db.session.add_all(availabilities)
    db.session.flush()
    invalidate_staff_caches(staff_member.center_id, AVAILABILITY_TAG, SHIFTS_TAG)
    return availabilities


def merge_ranges(ranges: list[WeeklyRange]) -> list[WeeklyRange]:
    """Return ranges in order, with those that overlap or are adjacent merged."""
    merged_ranges: list[WeeklyRange] = []
    for current in sorted(ranges):
        previous = merged_ranges[-1] if merged_ranges else None
        if previous and previous.weekday == current.weekday and current.start <= previous.end:
            merged_ranges[-1] = previous._replace(end=max(previous.end, current.end))
        else:
            merged_ranges.append(current)
    return merged_ranges
