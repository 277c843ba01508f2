from uuid import UUID

from deskbell.realtime.events import emit_cache_invalidation
from deskbell.realtime.rooms import get_staff_rooms

STAFF_MEMBERS_TAG = "staffMembers"


def emit_staff_members_changed(center_id: UUID) -> None:
    emit_cache_invalidation(get_staff_rooms(center_id), STAFF_MEMBERS_TAG)
