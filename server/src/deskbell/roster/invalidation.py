"""Tells open apps which cached queries a roster change has made stale."""

from collections.abc import Iterable
from uuid import UUID

from deskbell.models.memberships import Guardian
from deskbell.realtime.events import emit_cache_invalidation
from deskbell.realtime.rooms import get_guardian_rooms, get_staff_rooms
from deskbell.scheduling.invalidation import SCHEDULE_TAGS


def emit_roster_change(center_id: UUID, guardians: Iterable[Guardian] = ()) -> None:
    """Make staff and guardians refetch everything that lists students."""
    rooms = get_staff_rooms(center_id) + get_guardian_rooms(guardians)
    emit_cache_invalidation(rooms, *SCHEDULE_TAGS)
