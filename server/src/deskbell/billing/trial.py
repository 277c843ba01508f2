from datetime import date, datetime, timedelta

from deskbell.clock import build_instant, get_local_date
from deskbell.models.centers import Center

TRIAL_DURATION = timedelta(days=30)


def compute_trial_end(timezone: str, created_at: datetime) -> datetime:
    """Return the first local midnight after 30 full days from created_at."""
    last_trial_date = get_local_date(timezone, created_at) + TRIAL_DURATION
    return build_instant(timezone, last_trial_date + timedelta(days=1))


def get_last_trial_date(center: Center) -> date:
    return get_local_date(center.timezone, center.trial_ends_at - timedelta(seconds=1))
