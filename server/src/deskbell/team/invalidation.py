"""The cache tags of the team routers."""

from uuid import UUID

from deskbell.realtime.events import emit_cache_invalidation
from deskbell.realtime.rooms import get_staff_rooms

SHIFTS_TAG = "shifts"
COVER_REQUESTS_TAG = "coverRequests"
AVAILABILITY_TAG = "availability"
TIME_OFF_TAG = "timeOff"
CERTIFICATIONS_TAG = "certifications"
TEAM_POSTS_TAG = "teamPosts"


def invalidate_staff_caches(center_id: UUID, *tags: str) -> None:
    emit_cache_invalidation(get_staff_rooms(center_id), *tags)


def invalidate_shift_schedule(center_id: UUID) -> None:
    """Shifts, cover requests and time off each report their overlaps with the others."""
    invalidate_staff_caches(center_id, SHIFTS_TAG, COVER_REQUESTS_TAG, TIME_OFF_TAG)
