from datetime import datetime, timedelta

from deskbell.clock import build_instant, get_local_date

TRIAL_DURATION = timedelta(days=30)


def compute_trial_end(timezone: str, created_at: datetime) -> datetime:
    """Return the first local midnight after 30 full days from created_at."""
    last_trial_date = get_local_date(timezone, created_at) + TRIAL_DURATION
    return build_instant(timezone, last_trial_date + timedelta(days=1))
