"""Time off: staff request and withdraw it, and admins decide it."""

from collections import defaultdict
from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import Select, exists, select
from sqlalchemy.orm import contains_eager

from deskbell.clock import get_current_time, get_local_date
from deskbell.errors import ConflictError, FieldValidationError, NotFoundError
from deskbell.extensions import db
from deskbell.models.memberships import StaffMember
from deskbell.models.team import Shift, ShiftStatus, TimeOff, TimeOffStatus
from deskbell.rows import fetch_or_404
from deskbell.scheduling.dates import validate_not_past
from deskbell.team import texts
from deskbell.team.cover_service import request_covers
from deskbell.team.intervals import build_date_interval
from deskbell.team.invalidation import invalidate_shift_schedule
from deskbell.team.members import list_admins, lock_active_staff_member, match_visible_staff
from deskbell.team.notifications import send_time_off_notifications
from deskbell.team.shift_queries import get_interval, lock_shifts

LISTED_HISTORY_DURATION = timedelta(days=30)
UTC_OFFSET_MARGIN = timedelta(days=3)


def select_visible_time_off(caller: StaffMember) -> Select[TimeOff]:
    return select(TimeOff).join(TimeOff.staff_member).where(match_visible_staff(caller))


def get_time_off(caller: StaffMember, time_off_id: UUID) -> TimeOff:
    statement = select_visible_time_off(caller).where(TimeOff.id == time_off_id)
    return fetch_or_404(statement, "time off", time_off_id)


def list_time_off(caller: StaffMember) -> list[TimeOff]:
    """Return the recent and upcoming time off that caller may see, earliest first."""
    statement = (
        select_visible_time_off(caller)
        .where(TimeOff.ends_on >= get_local_date(caller.center.timezone) - LISTED_HISTORY_DURATION)
        .options(contains_eager(TimeOff.staff_member))
        .order_by(TimeOff.starts_on, TimeOff.created_at)
    )
    return list(db.session.scalars(statement))


def find_overlapping_shifts(time_off_list: list[TimeOff], timezone: str) -> dict[UUID, list[Shift]]:
    """Return, by time off id, the requester's overlapping shifts that have not ended."""
    # The margin covers any UTC offset. The exact comparison in the center's zone follows below.
    is_near_time_off = exists().where(
        TimeOff.id.in_([time_off.id for time_off in time_off_list]),
        TimeOff.staff_id == Shift.staff_id,
        TimeOff.ends_on >= Shift.start - UTC_OFFSET_MARGIN,
        TimeOff.starts_on <= Shift.end + UTC_OFFSET_MARGIN,
    )
    statement = (
        select(Shift)
        .where(
            Shift.staff_id.in_({time_off.staff_id for time_off in time_off_list}),
            Shift.end > get_current_time(),
            is_near_time_off,
        )
        .order_by(Shift.start)
    )
    shifts_by_staff_id = defaultdict(list)
    for shift in db.session.scalars(statement):
        shifts_by_staff_id[shift.staff_id].append(shift)

    shifts_by_time_off_id = {}
    for time_off in time_off_list:
        interval = build_date_interval(timezone, time_off.starts_on, time_off.ends_on)
        shifts_by_time_off_id[time_off.id] = [
            shift
            for shift in shifts_by_staff_id[time_off.staff_id]
            if interval.has_overlap(get_interval(shift))
        ]
    return shifts_by_time_off_id


def create_time_off(
    requester: StaffMember, starts_on: date, ends_on: date, reason: str | None
) -> TimeOff:
    if ends_on < starts_on:
        raise FieldValidationError("to", "before_from")
    validate_not_past(starts_on, requester.center.timezone)
    lock_active_staff_member(requester.center_id, requester.id)
    has_overlap = exists().where(
        TimeOff.staff_id == requester.id,
        TimeOff.status != TimeOffStatus.DECLINED,
        TimeOff.starts_on <= ends_on,
        TimeOff.ends_on >= starts_on,
    )
    if db.session.scalar(select(has_overlap)):
        raise ConflictError(
            "time_off_already_requested", f"{starts_on} to {ends_on} overlaps other time off"
        )
    time_off = TimeOff(
        staff_member=requester, starts_on=starts_on, ends_on=ends_on, reason=reason or None
    )
    db.session.add(time_off)
    db.session.flush()
    admins = list_admins(requester.center_id)
    send_time_off_notifications(requester, admins, texts.TIME_OFF_REQUESTED, time_off)
    invalidate_shift_schedule(requester.center_id)
    return time_off


def withdraw_time_off(requester: StaffMember, time_off_id: UUID) -> None:
    time_off = lock_time_off(requester, time_off_id)
    if time_off.staff_id != requester.id:
        raise NotFoundError("time off", time_off_id)
    if time_off.status is TimeOffStatus.APPROVED:
        validate_not_past(time_off.ends_on, requester.center.timezone)
        admins = list_admins(requester.center_id)
        send_time_off_notifications(requester, admins, texts.TIME_OFF_WITHDRAWN, time_off)
    db.session.delete(time_off)
    invalidate_shift_schedule(requester.center_id)


def approve_time_off(admin: StaffMember, time_off_id: UUID, requests_covers: bool) -> TimeOff:
    time_off = lock_pending_time_off(admin, time_off_id)
    # Waits for a cover that the requester is taking, so that its shift counts as overlapping.
    lock_active_staff_member(admin.center_id, time_off.staff_id)
    time_off.status = TimeOffStatus.APPROVED
    if requests_covers:
        request_overlapping_covers(admin, time_off)
    send_time_off_notifications(admin, [time_off.staff_member], texts.TIME_OFF_APPROVED, time_off)
    invalidate_shift_schedule(admin.center_id)
    return time_off


def decline_time_off(admin: StaffMember, time_off_id: UUID) -> TimeOff:
    time_off = lock_pending_time_off(admin, time_off_id)
    time_off.status = TimeOffStatus.DECLINED
    send_time_off_notifications(admin, [time_off.staff_member], texts.TIME_OFF_DECLINED, time_off)
    invalidate_shift_schedule(admin.center_id)
    return time_off


def request_overlapping_covers(admin: StaffMember, time_off: TimeOff) -> None:
    interval = build_date_interval(admin.center.timezone, time_off.starts_on, time_off.ends_on)
    shifts = lock_shifts(
        Shift.staff_id == time_off.staff_id,
        Shift.end > max(interval.start, get_current_time()),
        Shift.start < interval.end,
        Shift.status != ShiftStatus.COVER_OPEN,
    )
    if shifts:
        request_covers(admin, shifts)


def lock_time_off(caller: StaffMember, time_off_id: UUID) -> TimeOff:
    statement = (
        select_visible_time_off(caller).where(TimeOff.id == time_off_id).with_for_update(of=TimeOff)
    )
    return fetch_or_404(statement, "time off", time_off_id)


def lock_pending_time_off(admin: StaffMember, time_off_id: UUID) -> TimeOff:
    time_off = lock_time_off(admin, time_off_id)
    if time_off.status is not TimeOffStatus.PENDING:
        raise ConflictError(
            "time_off_already_decided", f"time off {time_off_id} is {time_off.status}"
        )
    return time_off
