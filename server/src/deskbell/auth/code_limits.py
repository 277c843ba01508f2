"""Limits on sending and guessing codes, per identifier. Callers hold the identifier's lock."""

import math
from datetime import datetime, timedelta

from sqlalchemy import select

from deskbell.clock import get_current_time
from deskbell.errors import RateLimitedError
from deskbell.extensions import db
from deskbell.models.verification_codes import CodeFailure, CodePurpose, VerificationCode

RESEND_DELAY = timedelta(seconds=30)
SEND_LIMIT_PERIOD = timedelta(hours=1)
MAX_CODES_PER_PERIOD = 5
MAX_FAILURE_COUNT_BY_PERIOD = {timedelta(days=1): 20, timedelta(hours=1): 10}


def enforce_send_limits(purpose: CodePurpose, identifier: str) -> None:
    """Raises RateLimitedError if identifier may not be sent another code yet."""
    recent_codes = db.session.scalars(
        select(VerificationCode)
        .filter_by(identifier=identifier, purpose=purpose)
        .order_by(VerificationCode.created_at.desc())
        .limit(MAX_CODES_PER_PERIOD)
    ).all()
    if len(recent_codes) == MAX_CODES_PER_PERIOD:
        reject_until(recent_codes[-1].created_at + SEND_LIMIT_PERIOD, "too_many_codes")
    for code in recent_codes:
        if code.ended_at is None:
            reject_until(code.created_at + RESEND_DELAY, "resend_delay")


def enforce_failure_limits(purpose: CodePurpose, identifier: str) -> None:
    """Raises RateLimitedError while wrong guesses block identifier."""
    failure_times = db.session.scalars(
        select(CodeFailure.created_at)
        .filter_by(identifier=identifier, purpose=purpose)
        .order_by(CodeFailure.created_at.desc())
    ).all()
    # A blocked identifier records no failure, so a block always starts at the newest one.
    for period, max_count in MAX_FAILURE_COUNT_BY_PERIOD.items():
        failure_count = sum(failure_times[0] - failed_at < period for failed_at in failure_times)
        if failure_count >= max_count:
            reject_until(failure_times[0] + period, "too_many_failures")


def reject_until(allowed_at: datetime, limit_name: str) -> None:
    remaining_seconds = math.ceil((allowed_at - get_current_time()).total_seconds())
    if remaining_seconds > 0:
        error = RateLimitedError(f"identifier reached the limit {limit_name}", remaining_seconds)
        error.details["limit"] = limit_name
        raise error
