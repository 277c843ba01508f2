"""The conflicts that a shift would have once saved."""

from uuid import UUID

from sqlalchemy import select

from deskbell.clock import get_local_date
from deskbell.extensions import db
from deskbell.models.memberships import StaffMember
from deskbell.models.team import Shift
from deskbell.team.conflicts import load_calendar
from deskbell.team.intervals import build_shift_interval, list_occurrences
from deskbell.team.members import get_visible_staff_member
from deskbell.team.shift_edits import Assignment, match_affected_shifts, plan_edits
from deskbell.team.shift_queries import get_shift
from deskbell.team.shift_schemas import DatedShiftConflictSchema, ShiftConflictQuery


def preview_conflicts(
    admin: StaffMember, draft: ShiftConflictQuery, created_shift_ids: list[UUID]
) -> list[DatedShiftConflictSchema]:
    """created_shift_ids are the stored copies of draft, from a save whose response was lost."""
    timezone = admin.center.timezone
    assignee = get_visible_staff_member(admin, draft.staff_id)
    first_interval = build_shift_interval(draft.start, draft.end)
    if draft.shift_id:
        shift = get_shift(admin.center_id, draft.shift_id)
        statement = select(Shift).where(match_affected_shifts(shift, draft.includes_following))
        affected_shifts = list(db.session.scalars(statement.order_by(Shift.start)))
        edits = plan_edits(shift, affected_shifts, Assignment(assignee, first_interval), timezone)
        intervals = [edit.new.interval for edit in edits if edit.new.staff_member == assignee]
    else:
        affected_shifts = []
        intervals = list_occurrences(first_interval, draft.repeat_until, timezone)

    calendar = load_calendar(assignee.id, intervals, timezone)
    excluded_shift_ids = {shift.id for shift in affected_shifts} | set(created_shift_ids)
    return [
        DatedShiftConflictSchema(date=get_local_date(timezone, interval.start), conflict=conflict)
        for interval in intervals
        for conflict in calendar.find_conflicts(interval, excluded_shift_ids)
    ]
