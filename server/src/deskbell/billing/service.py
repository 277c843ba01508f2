from datetime import datetime

from deskbell.api.cache_tags import PROFILE_TAG, SUBSCRIPTION_TAG
from deskbell.clock import get_current_time
from deskbell.models.centers import Center, SubscriptionStatus
from deskbell.realtime.events import emit_cache_invalidation
from deskbell.realtime.rooms import get_staff_rooms

UNPAID_STATUSES = frozenset({SubscriptionStatus.PAST_DUE, SubscriptionStatus.CANCELED})


def set_subscription_status(
    center: Center, status: SubscriptionStatus, trial_ends_at: datetime | None = None
) -> None:
    center.subscription_ended_at = compute_access_end(center) if status in UNPAID_STATUSES else None
    center.subscription_status = status
    center.trial_ends_at = trial_ends_at or center.trial_ends_at
    emit_cache_invalidation(get_staff_rooms(center.id), PROFILE_TAG, SUBSCRIPTION_TAG)


def compute_access_end(center: Center) -> datetime:
    """Return when center lost write access, or now if it still has it."""
    now = get_current_time()
    if center.subscription_status is SubscriptionStatus.TRIALING:
        return min(center.trial_ends_at, now)
    return center.subscription_ended_at or now
