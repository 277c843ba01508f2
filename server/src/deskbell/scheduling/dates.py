from datetime import date

from deskbell.clock import get_local_date
from deskbell.errors import UnprocessableError


def validate_not_past(local_date: date, timezone: str) -> None:
    today = get_local_date(timezone)
    if local_date < today:
        raise UnprocessableError("date_in_past", f"date must be >= {today}, got {local_date}")
