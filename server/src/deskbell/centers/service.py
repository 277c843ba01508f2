from sqlalchemy import ColumnElement, ScalarSelect, exists, func, select

from deskbell.api.cache_tags import ATTENDANCE_TAG, PROFILE_TAG
from deskbell.centers.schemas import CenterOverviewSchema
from deskbell.clock import build_instant, get_local_date
from deskbell.errors import ConflictError
from deskbell.extensions import db
from deskbell.models.attendance import OPEN_STATUSES, Attendance
from deskbell.models.centers import Center
from deskbell.models.memberships import StaffMember
from deskbell.models.roster import Student
from deskbell.models.scheduling import Slot
from deskbell.phones import parse_phone_field
from deskbell.realtime.events import emit_cache_invalidation
from deskbell.realtime.rooms import get_center_rooms


def update_center(
    center: Center, *, name: str, timezone: str, phone: str | None, sms_enabled: bool
) -> None:
    center.name = name
    center.phone = parse_phone_field(phone, center.country_code) if phone else None
    center.sms_enabled = sms_enabled
    if timezone != center.timezone:
        change_timezone(center, timezone)
    emit_cache_invalidation(get_center_rooms(center.id), PROFILE_TAG, ATTENDANCE_TAG)


def change_timezone(center: Center, timezone: str) -> None:
    # An open visit would leave the board if the center's date changed under it.
    has_open_visit = exists().where(
        Attendance.center_id == center.id, Attendance.status.in_(OPEN_STATUSES)
    )
    is_date_changing = get_local_date(timezone) != get_local_date(center.timezone)
    if is_date_changing and db.session.scalar(select(has_open_visit)):
        raise ConflictError(
            "timezone_change_blocked", f"timezone {timezone} changes the date of an open visit"
        )
    first_date_after_trial = get_local_date(center.timezone, center.trial_ends_at)
    center.trial_ends_at = build_instant(timezone, first_date_after_trial)
    center.timezone = timezone


def load_overview(center: Center) -> CenterOverviewSchema:
    student_count, slot_count, staff_member_count = db.session.execute(
        select(
            select_row_count(
                Student.center_id == center.id,
                Student.active.is_(True),
                Student.deleted_at.is_(None),
            ),
            select_row_count(Slot.center_id == center.id, Slot.deleted_at.is_(None)),
            select_row_count(StaffMember.center_id == center.id, StaffMember.active.is_(True)),
        )
    ).one()
    return CenterOverviewSchema(
        student_count=student_count,
        slot_count=slot_count,
        staff_member_count=staff_member_count,
    )


def select_row_count(*conditions: ColumnElement[bool]) -> ScalarSelect[int]:
    return select(func.count()).where(*conditions).scalar_subquery()
