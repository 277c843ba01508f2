"""Date ranges in which the center is closed."""

from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import select

from deskbell.api.cache_tags import ATTENDANCE_TAG, CLOSURES_TAG, STUDENTS_TAG
from deskbell.clock import get_local_date
from deskbell.errors import FieldValidationError
from deskbell.extensions import db
from deskbell.models.centers import Center
from deskbell.models.scheduling import Closure
from deskbell.realtime.events import emit_cache_invalidation
from deskbell.realtime.rooms import get_center_rooms
from deskbell.rows import fetch_or_404
from deskbell.scheduling.dates import validate_not_past


def list_closures(center: Center) -> list[Closure]:
    """Return the current and upcoming closures, earliest first."""
    today = get_local_date(center.timezone)
    return list(
        db.session.scalars(
            select(Closure)
            .where(Closure.center_id == center.id, Closure.ends_on >= today)
            .order_by(Closure.starts_on, Closure.ends_on.desc())
        )
    )


def get_closure(center_id: UUID, closure_id: UUID) -> Closure:
    statement = select(Closure).filter_by(id=closure_id, center_id=center_id)
    return fetch_or_404(statement, "closure", closure_id)


def create_closure(center: Center, starts_on: date, ends_on: date, reason: str | None) -> Closure:
    validate_date_order(starts_on, ends_on)
    validate_not_past(starts_on, center.timezone)
    closure = Closure(
        center_id=center.id, starts_on=starts_on, ends_on=ends_on, reason=reason or None
    )
    db.session.add(closure)
    db.session.flush()
    invalidate_closures(center.id)
    return closure


def update_closure(
    center: Center, closure_id: UUID, starts_on: date, ends_on: date, reason: str | None
) -> Closure:
    """Raises date_in_past if starts_on or ends_on moves from or to a past date."""
    closure = lock_closure(center, closure_id)
    validate_date_order(starts_on, ends_on)
    validate_not_past(ends_on, center.timezone)
    if starts_on != closure.starts_on:
        validate_not_past(min(starts_on, closure.starts_on), center.timezone)
    closure.starts_on = starts_on
    closure.ends_on = ends_on
    closure.reason = reason or None
    invalidate_closures(center.id)
    return closure


def delete_closure(center: Center, closure_id: UUID) -> None:
    """Reopen the closure's dates from today on. Its past dates stay closed."""
    today = get_local_date(center.timezone)
    closure = lock_closure(center, closure_id)
    if closure.starts_on < today:
        closure.ends_on = today - timedelta(days=1)
    else:
        db.session.delete(closure)
    invalidate_closures(center.id)


def lock_closure(center: Center, closure_id: UUID) -> Closure:
    """Raises NotFoundError for a closure that has ended or belongs to another center."""
    today = get_local_date(center.timezone)
    statement = (
        select(Closure)
        .where(Closure.id == closure_id, Closure.center_id == center.id, Closure.ends_on >= today)
        .with_for_update()
    )
    return fetch_or_404(statement, "closure", closure_id)


def validate_date_order(starts_on: date, ends_on: date) -> None:
    if ends_on < starts_on:
        raise FieldValidationError("endsOn", "before_starts_on")


def invalidate_closures(center_id: UUID) -> None:
    emit_cache_invalidation(get_center_rooms(center_id), CLOSURES_TAG, ATTENDANCE_TAG, STUDENTS_TAG)
