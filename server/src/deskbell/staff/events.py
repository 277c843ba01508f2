from deskbell.api.cache_tags import STAFF_MEMBERS_TAG
from deskbell.auth.memberships import notify_invitee
from deskbell.models.memberships import StaffMember
from deskbell.realtime.events import emit_cache_invalidation
from deskbell.realtime.rooms import get_staff_rooms


def emit_staff_member_change(staff_member: StaffMember) -> None:
    emit_cache_invalidation(get_staff_rooms(staff_member.center_id), STAFF_MEMBERS_TAG)
    # The same user can be signed in at another center, whose switcher lists this one.
    notify_invitee(staff_member)
