from deskbell.api.cache_tags import ACCOUNT_SETTINGS_TAG, STUDENTS_TAG, THREADS_TAG
from deskbell.models.memberships import Guardian
from deskbell.realtime.events import emit_cache_invalidation
from deskbell.realtime.rooms import get_admin_and_desk_rooms, get_guardian_rooms


def set_sms_opt_in(guardian: Guardian, *, is_opted_in: bool) -> None:
    """Set the consent to texts from guardian's center. Other centers keep their own."""
    guardian.sms_opt_in = is_opted_in
    emit_cache_invalidation(get_admin_and_desk_rooms(guardian.center_id), THREADS_TAG, STUDENTS_TAG)
    emit_cache_invalidation(get_guardian_rooms([guardian]), ACCOUNT_SETTINGS_TAG)
