"""Reads and locks shifts."""

from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, select

from deskbell.clock import get_current_time, get_local_date
from deskbell.errors import NotFoundError
from deskbell.extensions import db
from deskbell.models.centers import Center
from deskbell.models.memberships import StaffMember
from deskbell.models.team import CoverRequest, CoverStatus, Shift
from deskbell.team.conflicts import load_calendars
from deskbell.team.intervals import Interval, build_date_interval
from deskbell.team.shift_schemas import ShiftSchema

SHIFT_ROWS = (
    select(
        Shift.id,
        Shift.staff_id,
        Shift.start,
        Shift.end,
        Shift.status,
        Shift.series_id,
        StaffMember.name.label("staff_name"),
        CoverRequest.id.label("open_cover_request_id"),
    )
    .outerjoin(Shift.staff_member)
    .outerjoin(
        CoverRequest,
        (CoverRequest.shift_id == Shift.id) & (CoverRequest.status == CoverStatus.OPEN),
    )
    .order_by(Shift.start, StaffMember.name, Shift.id)
)


def get_interval(shift: Shift) -> Interval:
    return Interval(shift.start, shift.end)


def get_shift(center_id: UUID, shift_id: UUID) -> Shift:
    shift = db.session.get(Shift, shift_id)
    if shift is None or shift.center_id != center_id:
        raise NotFoundError("shift", shift_id)
    return shift


def lock_shifts(*conditions: ColumnElement[bool]) -> list[Shift]:
    statement = select(Shift).where(*conditions).order_by(Shift.id).with_for_update()
    return list(db.session.scalars(statement.execution_options(populate_existing=True)))


def list_week_shifts(center: Center, starts_on: date | None) -> list[ShiftSchema]:
    starts_on = starts_on or get_local_date(center.timezone)
    week = build_date_interval(center.timezone, starts_on, starts_on + timedelta(days=6))
    return list_shifts(center, Shift.start >= week.start, Shift.start < week.end)


def list_upcoming_shifts(staff_member: StaffMember) -> list[ShiftSchema]:
    return list_shifts(
        staff_member.center, Shift.staff_id == staff_member.id, Shift.end > get_current_time()
    )


def serialize_shift(center: Center, shift_id: UUID) -> ShiftSchema:
    return list_shifts(center, Shift.id == shift_id)[0]


def list_shifts(center: Center, *conditions: ColumnElement[bool]) -> list[ShiftSchema]:
    rows = db.session.execute(SHIFT_ROWS.where(Shift.center_id == center.id, *conditions))
    shifts = [ShiftSchema(**row, conflicts=[]) for row in rows.mappings()]
    intervals = [Interval(shift.start, shift.end) for shift in shifts]
    staff_ids = {shift.staff_id for shift in shifts if shift.staff_id}
    calendars = load_calendars(staff_ids, intervals, center.timezone)
    for shift, interval in zip(shifts, intervals, strict=True):
        if shift.staff_id:
            shift.conflicts = calendars[shift.staff_id].find_conflicts(interval, [shift.id])
    return shifts
