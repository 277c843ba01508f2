"""Sends a changed day to the center's staff and to the student's own guardians."""

from uuid import UUID

from deskbell.api.cache_tags import ATTENDANCE_TAG
from deskbell.attendance.days import hide_staff_fields
from deskbell.attendance.recipients import RecipientsByStudentId, load_recipients
from deskbell.attendance.schemas import AttendanceSchema, AttendanceUpdateSchema, StudentDaySchema
from deskbell.models.attendance import AttendanceStatus
from deskbell.realtime.events import SocketEvent, emit_cache_invalidation
from deskbell.realtime.rooms import get_guardian_rooms, get_staff_rooms

ATTENDANCE_UPDATED = SocketEvent("attendance:updated", AttendanceUpdateSchema)
SIGNAL_UPDATED = SocketEvent("signal:updated", AttendanceUpdateSchema)

UNVISITED_STATUSES = (AttendanceStatus.EXPECTED, AttendanceStatus.ABSENT)


def emit_day_update(
    socket_event: SocketEvent[AttendanceUpdateSchema],
    center_id: UUID,
    day: StudentDaySchema,
    recipients: RecipientsByStudentId,
) -> None:
    latest_attendance = find_latest_attendance(day.attendances)
    latest_fields = vars(latest_attendance) if latest_attendance else {}
    update = AttendanceUpdateSchema.model_validate(latest_fields | vars(day))
    socket_event.emit(update, get_staff_rooms(center_id))
    socket_event.emit(
        update.model_copy(update={"attendances": hide_staff_fields(day.attendances)}),
        get_guardian_rooms(recipient.guardian for recipient in recipients[day.student_id]),
    )


def emit_attendance_invalidation(center_id: UUID, student_ids: set[UUID]) -> None:
    guardians = {
        recipient.guardian
        for recipients in load_recipients(student_ids).values()
        for recipient in recipients
    }
    emit_cache_invalidation(
        get_staff_rooms(center_id) + get_guardian_rooms(guardians), ATTENDANCE_TAG
    )


def find_latest_attendance(attendances: list[AttendanceSchema]) -> AttendanceSchema | None:
    """Return the latest visit, else the day's first absence or expected slot."""
    for attendance in reversed(attendances):
        if attendance.status not in UNVISITED_STATUSES:
            return attendance
    return attendances[0] if attendances else None
