"""Tells open apps which cached queries a schedule change has made stale."""

from uuid import UUID

from deskbell.api.cache_tags import (
    ATTENDANCE_TAG,
    ENROLLMENTS_TAG,
    SCHEDULE_REQUESTS_TAG,
    SLOTS_TAG,
    STUDENTS_TAG,
)
from deskbell.models.roster import Student
from deskbell.realtime.events import emit_cache_invalidation
from deskbell.realtime.rooms import get_center_rooms, get_guardian_rooms, get_staff_rooms

SCHEDULE_TAGS = (SLOTS_TAG, ENROLLMENTS_TAG, SCHEDULE_REQUESTS_TAG, STUDENTS_TAG, ATTENDANCE_TAG)


def get_student_rooms(student: Student) -> list[str]:
    return get_staff_rooms(student.center_id) + get_guardian_rooms(student.guardians)


def invalidate_student_schedule(student: Student) -> None:
    emit_cache_invalidation(get_student_rooms(student), *SCHEDULE_TAGS)


def invalidate_center_schedule(center_id: UUID) -> None:
    emit_cache_invalidation(get_center_rooms(center_id), *SCHEDULE_TAGS)
