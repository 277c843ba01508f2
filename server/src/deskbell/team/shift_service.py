"""Creates, edits and deletes shifts. A conflict is a warning and never blocks an admin."""

from collections import defaultdict
from datetime import date
from uuid import UUID, uuid4

from sqlalchemy import delete

from deskbell.clock import get_current_time
from deskbell.errors import NotFoundError
from deskbell.extensions import db
from deskbell.models.memberships import StaffMember
from deskbell.models.team import Shift, ShiftStatus
from deskbell.team import texts
from deskbell.team.cover_service import close_cover, open_cover
from deskbell.team.intervals import Interval, list_occurrences
from deskbell.team.invalidation import invalidate_shift_schedule
from deskbell.team.members import list_active_staff, list_admins, lock_active_staff_member
from deskbell.team.notifications import send_shift_notifications
from deskbell.team.shift_edits import Assignment, match_affected_shifts, plan_edits
from deskbell.team.shift_queries import get_interval, get_shift, lock_shifts
from deskbell.team.texts import NotificationText


def create_shifts(
    admin: StaffMember, staff_id: UUID | None, first_interval: Interval, repeat_until: date | None
) -> list[Shift]:
    intervals = list_occurrences(first_interval, repeat_until, admin.center.timezone)
    assignee = lock_active_staff_member(admin.center_id, staff_id) if staff_id else None
    series_id = uuid4() if len(intervals) > 1 else None
    shifts = [
        Shift(
            center_id=admin.center_id, start=interval.start, end=interval.end, series_id=series_id
        )
        for interval in intervals
    ]
    for shift in shifts:
        assign_shift(shift, assignee)
    db.session.add_all(shifts)
    db.session.flush()
    notify_new_assignments(admin, [Assignment(assignee, interval) for interval in intervals])
    invalidate_shift_schedule(admin.center_id)
    return shifts


def update_shift(
    admin: StaffMember,
    shift_id: UUID,
    staff_id: UUID | None,
    interval: Interval,
    *,
    includes_following: bool,
    keeps_assignee: bool,
) -> None:
    """A reassignment cancels the shift's open cover request. A new time keeps it open."""
    assignee = lock_active_staff_member(admin.center_id, staff_id) if staff_id else None
    shift = get_shift(admin.center_id, shift_id)
    shifts = lock_affected_shifts(shift, includes_following)
    if keeps_assignee:
        assignee = shift.staff_member
    edits = plan_edits(shift, shifts, Assignment(assignee, interval), admin.center.timezone)
    reassignments, moves = [], []
    for edit in edits:
        edit.shift.start, edit.shift.end = edit.new.interval.start, edit.new.interval.end
        if edit.new.staff_member != edit.old.staff_member:
            reassign_shift(edit.shift, edit.new.staff_member)
            reassignments.append(edit)
        elif edit.new.interval != edit.old.interval:
            moves.append(edit)
    notify_assignees(admin, texts.SHIFT_REMOVED, [edit.old for edit in reassignments])
    notify_new_assignments(admin, [edit.new for edit in reassignments])
    notify_assignees(admin, texts.SHIFT_MOVED, [edit.new for edit in moves])
    invalidate_shift_schedule(admin.center_id)


def delete_shift(admin: StaffMember, shift_id: UUID, includes_following: bool) -> None:
    """Delete the shift together with its cover requests."""
    shifts = lock_affected_shifts(get_shift(admin.center_id, shift_id), includes_following)
    assignments = [Assignment(shift.staff_member, get_interval(shift)) for shift in shifts]
    db.session.execute(delete(Shift).where(Shift.id.in_([shift.id for shift in shifts])))
    notify_assignees(admin, texts.SHIFT_REMOVED, assignments)
    invalidate_shift_schedule(admin.center_id)


def release_shifts(staff_member: StaffMember) -> None:
    """Unassign the shifts that have not ended. The caller holds the lock on staff_member."""
    shifts = lock_shifts(Shift.staff_id == staff_member.id, Shift.end > get_current_time())
    for shift in shifts:
        assign_shift(shift, None)
    admins = list_admins(staff_member.center_id)
    intervals = [get_interval(shift) for shift in shifts]
    send_shift_notifications(staff_member, admins, texts.SHIFTS_RELEASED, intervals)
    invalidate_shift_schedule(staff_member.center_id)


def lock_affected_shifts(shift: Shift, includes_following: bool) -> list[Shift]:
    shifts = lock_shifts(match_affected_shifts(shift, includes_following))
    if shift not in shifts:
        raise NotFoundError("shift", shift.id)
    return shifts


def assign_shift(shift: Shift, assignee: StaffMember | None) -> None:
    shift.staff_member = assignee
    if assignee:
        shift.status = ShiftStatus.ASSIGNED
    elif shift.status is not ShiftStatus.COVER_OPEN:
        open_cover(shift, requester=None)


def reassign_shift(shift: Shift, assignee: StaffMember | None) -> None:
    if assignee and shift.status is ShiftStatus.COVER_OPEN:
        close_cover(shift)
    assign_shift(shift, assignee)


def notify_new_assignments(admin: StaffMember, assignments: list[Assignment]) -> None:
    notify_assignees(admin, texts.SHIFT_ASSIGNED, assignments)
    unassigned_intervals = [item.interval for item in assignments if item.staff_member is None]
    if unassigned_intervals:
        recipients = list_active_staff(admin.center_id)
        send_shift_notifications(admin, recipients, texts.SHIFT_OPENED, unassigned_intervals)


def notify_assignees(
    admin: StaffMember, text: NotificationText, assignments: list[Assignment]
) -> None:
    intervals_by_assignee = defaultdict(list)
    for assignment in assignments:
        if assignment.staff_member:
            intervals_by_assignee[assignment.staff_member].append(assignment.interval)
    for assignee, intervals in intervals_by_assignee.items():
        send_shift_notifications(admin, [assignee], text, intervals)
