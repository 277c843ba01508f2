"""Seat counts, and the locks under which they are reliable.

To avoid deadlocks, a transaction locks a student first, then slots, then schedule requests.
"""

from collections import Counter, defaultdict
from collections.abc import Collection
from datetime import date, timedelta
from itertools import accumulate
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, or_, select

from deskbell.errors import ConflictError
from deskbell.extensions import db
from deskbell.models.roster import Student
from deskbell.models.scheduling import Enrollment, Slot


class SeatConflictError(ConflictError):
    """A conflict that the caller can confirm. Its details name the counts."""

    def __init__(self, code: str, slot: Slot, enrolled_count: int) -> None:
        super().__init__(
            code,
            f"slot {slot.id} has capacity {slot.capacity} and {enrolled_count} enrollments",
            {"slotId": str(slot.id), "capacity": slot.capacity, "enrolledCount": enrolled_count},
        )


def match_unexpired_enrollments(from_date: date) -> ColumnElement[bool]:
    """Match the enrollments that cover from_date or a later date."""
    return or_(Enrollment.ends_on.is_(None), Enrollment.ends_on >= from_date)


def match_active_students() -> ColumnElement[bool]:
    return and_(Student.active, Student.deleted_at.is_(None))


def lock_student(student: Student) -> None:
    db.session.flush()
    db.session.refresh(student, ["active", "deleted_at"], with_for_update={"key_share": True})


def lock_slots(center_id: UUID, slot_ids: Collection[UUID]) -> list[Slot]:
    """Lock and return those of slot_ids that exist, so that their seats are counted serially."""
    return list(
        db.session.scalars(
            select(Slot)
            .where(Slot.id.in_(slot_ids), Slot.center_id == center_id, Slot.deleted_at.is_(None))
            .order_by(Slot.id)
            .with_for_update(key_share=True)
            .execution_options(populate_existing=True)
        )
    )


def count_occupied_seats(slot_ids: Collection[UUID], from_date: date) -> Counter[UUID]:
    """Return each slot's highest number of occupied seats on from_date or any later date."""
    first_date = func.greatest(Enrollment.starts_on, from_date).label("first_date")
    rows = db.session.execute(
        select(Enrollment.slot_id, first_date, Enrollment.ends_on, func.count())
        .join(Enrollment.student)
        .where(
            Enrollment.slot_id.in_(slot_ids),
            match_unexpired_enrollments(from_date),
            match_active_students(),
        )
        .group_by(Enrollment.slot_id, "first_date", Enrollment.ends_on)
    )
    deltas_by_slot_id: dict[UUID, Counter[date]] = defaultdict(Counter)
    for slot_id, starts_on, ends_on, enrollment_count in rows:
        deltas_by_slot_id[slot_id][starts_on] += enrollment_count
        if ends_on:
            deltas_by_slot_id[slot_id][ends_on + timedelta(days=1)] -= enrollment_count
    return Counter(
        {
            slot_id: max(accumulate(delta for _, delta in sorted(deltas.items())))
            for slot_id, deltas in deltas_by_slot_id.items()
        }
    )


def count_available_seats(slots: Collection[Slot], from_date: date) -> dict[UUID, int]:
    """Return each slot's number of seats that are free on from_date and on every later date."""
    occupied_counts = count_occupied_seats([slot.id for slot in slots], from_date)
    return {slot.id: max(0, slot.capacity - occupied_counts[slot.id]) for slot in slots}
