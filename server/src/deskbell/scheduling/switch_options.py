"""Which slots a student can move to. Listing, requesting and approving share these rules."""

from dataclasses import dataclass
from datetime import date
from uuid import UUID

from deskbell.clock import get_local_date
from deskbell.errors import ConflictError
from deskbell.models.roster import Student
from deskbell.models.scheduling import Slot
from deskbell.scheduling.enrollment_service import list_student_enrollments
from deskbell.scheduling.slot_service import get_slot, list_slot_occupancy


@dataclass(frozen=True)
class SwitchContext:
    """The slot that a student leaves on starts_on, and the slots that they keep."""

    from_slot: Slot
    starts_on: date
    kept_slots: list[Slot]

    def is_compatible(self, to_slot: Slot) -> bool:
        return to_slot.id != self.from_slot.id and not any(
            are_overlapping(to_slot, kept_slot) for kept_slot in self.kept_slots
        )


def are_overlapping(first_slot: Slot, second_slot: Slot) -> bool:
    return (
        first_slot.weekday == second_slot.weekday
        and first_slot.start_time < second_slot.end_time
        and second_slot.start_time < first_slot.end_time
    )


def find_switch_context(
    student: Student, from_slot_id: UUID, requested_date: date | None
) -> SwitchContext | None:
    """Return None unless student has an open-ended enrollment in from_slot_id.

    The switch starts on requested_date, but never before today or before that enrollment.
    """
    today = get_local_date(student.center.timezone)
    enrollments = list_student_enrollments(student)
    for enrollment in enrollments:
        if enrollment.slot_id == from_slot_id and enrollment.ends_on is None:
            starts_on = max(requested_date or today, today, enrollment.starts_on)
            kept_slots = [
                other.slot
                for other in enrollments
                if other is not enrollment and (other.ends_on or date.max) >= starts_on
            ]
            return SwitchContext(enrollment.slot, starts_on, kept_slots)
    return None


def get_switch_context(
    student: Student, from_slot_id: UUID, requested_date: date | None
) -> SwitchContext:
    context = find_switch_context(student, from_slot_id, requested_date)
    if context is None:
        slot = get_slot(student.center_id, from_slot_id)
        raise ConflictError("not_enrolled", f"student {student.id} is not in slot {slot.id}")
    return context


def list_switch_options(
    student: Student, from_slot_id: UUID, requested_date: date | None
) -> dict[Slot, int]:
    """Return the slots with a free seat, the same subject first, with their occupied seats."""
    context = get_switch_context(student, from_slot_id, requested_date)
    occupancy = list_slot_occupancy(student.center_id, context.starts_on)
    slots = [
        slot
        for slot, occupied_count in occupancy.items()
        if occupied_count < slot.capacity and context.is_compatible(slot)
    ]
    slots.sort(key=lambda slot: slot.subject.casefold() != context.from_slot.subject.casefold())
    return {slot: occupancy[slot] for slot in slots}
