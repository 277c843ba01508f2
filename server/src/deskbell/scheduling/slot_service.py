"""The center's weekly slots."""

from collections.abc import Iterable
from datetime import date
from uuid import UUID

from sqlalchemy import select

from deskbell.api.cache_tags import SLOTS_TAG
from deskbell.clock import get_current_time, get_local_date
from deskbell.extensions import db
from deskbell.models.centers import Center
from deskbell.models.roster import Student
from deskbell.models.scheduling import DeclineReason, Enrollment, ScheduleRequest, Slot
from deskbell.realtime.events import emit_cache_invalidation
from deskbell.realtime.rooms import get_center_rooms
from deskbell.rows import fetch_or_404
from deskbell.scheduling.enrollment_service import end_enrollments, list_enrollments
from deskbell.scheduling.invalidation import invalidate_center_schedule
from deskbell.scheduling.notifications import notify_slot_changed
from deskbell.scheduling.request_decisions import decline_pending_requests
from deskbell.scheduling.seats import (
    WEEKLY_ORDER,
    SeatConflictError,
    count_occupied_seats,
    count_slot_occupancy,
    lock_slot,
)
from deskbell.scheduling.slot_schemas import SlotFields, UpdateSlotBody


def get_slot(center_id: UUID, slot_id: UUID) -> Slot:
    statement = select(Slot).filter_by(id=slot_id, center_id=center_id, deleted_at=None)
    return fetch_or_404(statement, "slot", slot_id)


def list_slot_occupancy(center_id: UUID, from_date: date) -> dict[Slot, int]:
    """Return the center's slots in weekly order, each with its number of occupied seats."""
    slots = db.session.scalars(
        select(Slot)
        .filter_by(center_id=center_id, deleted_at=None)
        .order_by(*WEEKLY_ORDER, Slot.subject, Slot.id)
    ).all()
    occupied_counts = count_occupied_seats(center_id, [slot.id for slot in slots], from_date)
    return {slot: occupied_counts[slot.id] for slot in slots}


def list_slot_enrollments(slot: Slot, from_date: date) -> list[Enrollment]:
    return list_enrollments(Enrollment.slot_id == slot.id, from_date)


def find_enrolled_students(slot: Slot, from_date: date) -> set[Student]:
    return {enrollment.student for enrollment in list_slot_enrollments(slot, from_date)}


def create_slots(center_id: UUID, weekdays: Iterable[int], fields: SlotFields) -> list[Slot]:
    slots = [Slot(center_id=center_id, weekday=weekday) for weekday in sorted(set(weekdays))]
    for slot in slots:
        assign_fields(slot, fields)
    db.session.add_all(slots)
    db.session.flush()
    emit_cache_invalidation(get_center_rooms(center_id), SLOTS_TAG)
    return slots


def update_slot(center: Center, slot_id: UUID, body: UpdateSlotBody) -> Slot:
    """Raises slot_overfilled for a capacity lowered below the seats taken, unless confirmed."""
    slot = lock_slot(center.id, slot_id)
    today = get_local_date(center.timezone)
    occupied_count = count_slot_occupancy(slot, today)
    if body.capacity < min(slot.capacity, occupied_count) and not body.allow_overfill:
        raise SeatConflictError("slot_overfilled", slot, occupied_count)
    current_time_range = (slot.weekday, slot.start_time, slot.end_time)
    is_rescheduled = current_time_range != (body.weekday, body.start_time, body.end_time)
    if is_rescheduled:
        # Those guardians asked for the old time, so an approval must not give them the new one.
        decline_pending_requests(ScheduleRequest.to_slot_id == slot.id, DeclineReason.SLOT_CHANGED)
    slot.weekday = body.weekday
    assign_fields(slot, body)
    if is_rescheduled:
        for student in find_enrolled_students(slot, today):
            notify_slot_changed(student, slot)
    invalidate_center_schedule(center.id)
    return slot


def delete_slot(center: Center, slot_id: UUID, *, unenroll_students: bool) -> None:
    """Raises slot_has_enrollments for a slot with students, unless unenroll_students is set."""
    slot = lock_slot(center.id, slot_id)
    today = get_local_date(center.timezone)
    students = find_enrolled_students(slot, today)
    if students and not unenroll_students:
        raise SeatConflictError("slot_has_enrollments", slot, len(students))
    slot.deleted_at = get_current_time()
    end_enrollments(Enrollment.slot_id == slot.id, today)
    decline_pending_requests(ScheduleRequest.to_slot_id == slot.id, DeclineReason.SLOT_CHANGED)
    decline_pending_requests(
        ScheduleRequest.from_slot_id == slot.id, DeclineReason.ENROLLMENT_CHANGED
    )
    for student in students:
        notify_slot_changed(student, slot)
    invalidate_center_schedule(center.id)


def assign_fields(slot: Slot, fields: SlotFields) -> None:
    slot.start_time = fields.start_time
    slot.end_time = fields.end_time
    slot.capacity = fields.capacity
    slot.subject = fields.subject
