from deskbell.api.access import ADMIN_DESK_OR_GUARDIAN, ADMIN_OR_DESK, ANY_MEMBER, GUARDIAN
from deskbell.api.cache_tags import ATTENDANCE_TAG
from deskbell.api.router import Router
from deskbell.api.schemas import IdPath
from deskbell.attendance.board import load_days, load_today
from deskbell.attendance.history import load_history_page
from deskbell.attendance.schemas import (
    AttendanceDaysQuery,
    AttendanceDaysSchema,
    AttendanceEventBatchBody,
    AttendanceHistoryQuery,
    AttendancePageSchema,
    AttendanceSyncSchema,
    SignalBody,
    SignaledAttendanceSchema,
    TodayAttendanceSchema,
)
from deskbell.attendance.signals import set_signal
from deskbell.attendance.sync import sync_events
from deskbell.auth.caller import (
    get_current_guardian,
    get_current_membership,
    get_current_staff_member,
)
from deskbell.models.attendance import ParentSignal

router = Router(ATTENDANCE_TAG)


# The subscription is checked per event, because queued and visit-ending events still sync.
@router.post("/attendance/events", access=ADMIN_OR_DESK.allow_when_read_only())
def sync_attendance_events(body: AttendanceEventBatchBody) -> AttendanceSyncSchema:
    return sync_events(get_current_staff_member(), body.events)


@router.get("/attendance/today", access=ANY_MEMBER)
def get_today_attendance() -> TodayAttendanceSchema:
    return load_today(get_current_membership())


@router.get("/attendance/days", access=ANY_MEMBER)
def list_attendance_days(query: AttendanceDaysQuery) -> AttendanceDaysSchema:
    return load_days(get_current_membership(), query.day_count)


@router.get("/students/<id>/attendance", access=ADMIN_DESK_OR_GUARDIAN)
def list_student_attendance(path: IdPath, query: AttendanceHistoryQuery) -> AttendancePageSchema:
    return load_history_page(get_current_membership(), path.id, query)


@router.put("/students/<id>/signal", access=GUARDIAN)
def set_parent_signal(path: IdPath, body: SignalBody) -> SignaledAttendanceSchema:
    return set_signal(get_current_guardian(), path.id, ParentSignal(body.signal))
