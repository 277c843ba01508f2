"""The center's weekly slots."""

from collections.abc import Iterable
from datetime import date
from uuid import UUID

from sqlalchemy import select

from deskbell.extensions import db
from deskbell.models.scheduling import Slot
from deskbell.realtime.events import emit_cache_invalidation
from deskbell.realtime.rooms import get_center_rooms
from deskbell.scheduling.seats import count_occupied_seats
from deskbell.scheduling.slot_schemas import SlotFields


def list_slot_occupancy(center_id: UUID, from_date: date) -> dict[Slot, int]:
    """Return the center's slots in weekly order, each with its number of occupied seats."""
    slots = db.session.scalars(
        select(Slot)
        .where(Slot.center_id == center_id, Slot.deleted_at.is_(None))
        .order_by(Slot.weekday, Slot.start_time, Slot.subject, Slot.id)
    ).all()
    occupied_counts = count_occupied_seats([slot.id for slot in slots], from_date)
    return {slot: occupied_counts[slot.id] for slot in slots}


def create_slots(center_id: UUID, weekdays: Iterable[int], fields: SlotFields) -> list[Slot]:
    slots = [
        Slot(
            center_id=center_id,
            weekday=weekday,
            start_time=fields.start_time,
            end_time=fields.end_time,
            capacity=fields.capacity,
            subject=fields.subject,
        )
        for weekday in sorted(set(weekdays))
    ]
    db.session.add_all(slots)
    db.session.flush()
    emit_cache_invalidation(get_center_rooms(center_id), "slots")
    return slots
