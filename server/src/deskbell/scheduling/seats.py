"""Seat counts, and the locks under which they are reliable.

To avoid deadlocks, the lock order is center, student, slots, schedule requests.
"""

from collections import Counter, defaultdict
from collections.abc import Collection
from datetime import date, timedelta
from itertools import accumulate
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, or_, select

from deskbell.errors import ConflictError, NotFoundError
from deskbell.extensions import db
from deskbell.locks import lock_center
from deskbell.models.roster import Student
from deskbell.models.scheduling import Enrollment, Slot

# Weekday 0 is Sunday, and lists start on Monday.
WEEKLY_ORDER = (Slot.weekday == 0, Slot.weekday, Slot.start_time)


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
    lock_center(student.center_id)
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


def lock_slot(center_id: UUID, slot_id: UUID) -> Slot:
    slots = lock_slots(center_id, [slot_id])
    if not slots:
        raise NotFoundError("slot", slot_id)
    return slots[0]


def load_occupancy_deltas(
    center_id: UUID, slot_ids: Collection[UUID], from_date: date
) -> defaultdict[UUID, Counter[date]]:
    """Return, per slot, by how much its number of occupied seats changes on each date."""
    first_date = func.greatest(Enrollment.starts_on, from_date).label("first_date")
    rows = db.session.execute(
        select(Enrollment.slot_id, first_date, Enrollment.ends_on, func.count())
        .join(Enrollment.student)
        .where(
            Enrollment.slot_id.in_(slot_ids),
            match_unexpired_enrollments(from_date),
            match_active_students(),
            # Lets PostgreSQL read the students in one scan, instead of one lookup per enrollment.
            Student.center_id == center_id,
        )
        .group_by(Enrollment.slot_id, "first_date", Enrollment.ends_on)
    )
    deltas_by_slot_id: defaultdict[UUID, Counter[date]] = defaultdict(Counter)
    for slot_id, starts_on, ends_on, enrollment_count in rows:
        deltas_by_slot_id[slot_id][starts_on] += enrollment_count
        if ends_on:
            deltas_by_slot_id[slot_id][ends_on + timedelta(days=1)] -= enrollment_count
    return deltas_by_slot_id


def compute_peak_occupancy(deltas: Counter[date], from_date: date) -> int:
    """Return the highest number of occupied seats on from_date or any later date."""
    initial_count = sum(delta for day, delta in deltas.items() if day <= from_date)
    later_deltas = [delta for day, delta in sorted(deltas.items()) if day > from_date]
    return max(accumulate(later_deltas, initial=initial_count))


def count_occupied_seats(
    center_id: UUID, slot_ids: Collection[UUID], from_date: date
) -> Counter[UUID]:
    """Return each slot's peak occupancy from from_date on, so that future moves count."""
    return Counter(
        {
            slot_id: compute_peak_occupancy(deltas, from_date)
            for slot_id, deltas in load_occupancy_deltas(center_id, slot_ids, from_date).items()
        }
    )


def count_slot_occupancy(slot: Slot, from_date: date) -> int:
    return count_occupied_seats(slot.center_id, [slot.id], from_date)[slot.id]


def validate_free_seat(slot: Slot, from_date: date) -> None:
    """Raises slot_full unless a seat is free on from_date and on every later date."""
    occupied_count = count_slot_occupancy(slot, from_date)
    if occupied_count >= slot.capacity:
        raise SeatConflictError("slot_full", slot, occupied_count)
