"""Computes a student's visits from their events, whatever order those arrived in."""

from collections.abc import Mapping, Sequence
from datetime import date, datetime, time, timedelta

from deskbell.attendance.visits import DatedSlot, Event, Visit
from deskbell.clock import build_instant
from deskbell.models.attendance import AttendanceEventType, AttendanceStatus, PickupMethod

ONE_DAY = timedelta(days=1)
READY_TIMEOUT = timedelta(hours=2)
OVERNIGHT_CUTOFF = time(4)
# A second "Check in again" within this time is another desk recording the same arrival.
MIN_VISIT_DURATION = timedelta(minutes=5)


def build_attendances(
    events: Sequence[Event],
    slots_by_date: Mapping[date, Sequence[DatedSlot]],
    timezone: str,
    now: datetime,
) -> list[Visit]:
    """Return the visits and absences as of now. events is in order of receipt."""
    visits: list[Visit] = []
    for event in sort_effective_events(events):
        if latest_visit := find_latest_visit(visits, event.date):
            close_expired_visit(latest_visit, timezone, event.at)
        slots = slots_by_date.get(event.date, ())
        if event.type is AttendanceEventType.CHECK_IN:
            apply_check_in(visits, event, slots)
        elif event.type is AttendanceEventType.MARK_ABSENT:
            apply_absence(visits, event, slots)
        else:
            visit = find_departing_visit(visits, event, timezone)
            apply_departure(visit or open_visit(visits, event, slots), event)
    for visit in visits:
        close_expired_visit(visit, timezone, now)
    return visits


def sort_effective_events(events: Sequence[Event]) -> list[Event]:
    """Drop undos and their targets. The sort is stable, so receipt order breaks ties."""
    undone_ids = {
        event.target_event_id for event in events if event.type is AttendanceEventType.UNDO
    }
    effective_events = [
        event
        for event in events
        if event.type is not AttendanceEventType.UNDO and event.client_event_id not in undone_ids
    ]
    return sorted(effective_events, key=lambda event: event.at)


def compute_auto_close_time(visit: Visit, timezone: str) -> datetime:
    midnight = build_instant(timezone, visit.date + ONE_DAY)
    if visit.check_out_at is None:
        return midnight
    return min(midnight, visit.check_out_at + READY_TIMEOUT)


def close_expired_visit(visit: Visit, timezone: str, instant: datetime) -> None:
    if visit.is_open and instant >= compute_auto_close_time(visit, timezone):
        close_visit(visit, PickupMethod.AUTOMATIC)


def close_visit(visit: Visit, pickup_method: PickupMethod) -> None:
    visit.status = AttendanceStatus.PICKED_UP
    visit.pickup_method = pickup_method


def find_latest_visit(visits: list[Visit], visit_date: date) -> Visit | None:
    for visit in reversed(visits):
        if visit.date == visit_date and not visit.is_absence:
            return visit
    return None


def is_overnight_event(event: Event, timezone: str) -> bool:
    return event.at < build_instant(timezone, event.date, OVERNIGHT_CUTOFF)


def find_departing_visit(visits: list[Visit], event: Event, timezone: str) -> Visit | None:
    """Return the visit that a check-out or pickup event belongs to."""
    visit = find_latest_visit(visits, event.date)
    if visit or not is_overnight_event(event, timezone):
        return visit
    previous_visit = find_latest_visit(visits, event.date - ONE_DAY)
    return previous_visit if previous_visit and previous_visit.is_awaiting_pickup else None


def find_nearest_slot(slots: list[DatedSlot], instant: datetime) -> DatedSlot | None:
    return min(
        slots,
        key=lambda slot: (abs(slot.starts_at - instant), slot.starts_at, slot.id),
        default=None,
    )


def open_visit(visits: list[Visit], event: Event, slots: Sequence[DatedSlot]) -> Visit:
    """Append a visit in the nearest slot that has none. It replaces an absence in that slot."""
    visited_slots = {visit.slot for visit in visits if not visit.is_absence}
    slot = find_nearest_slot([slot for slot in slots if slot not in visited_slots], event.at)
    visits[:] = [visit for visit in visits if not (visit.is_absence and visit.slot == slot)]
    visits.append(Visit(event.date, AttendanceStatus.CHECKED_IN, slot))
    return visits[-1]


def can_check_in_again(visit: Visit, instant: datetime) -> bool:
    if visit.check_out_at:
        return True
    has_slot_ended = visit.slot is not None and visit.slot.ends_at <= instant
    return has_slot_ended and instant - visit.events[0].at >= MIN_VISIT_DURATION


def apply_check_in(visits: list[Visit], event: Event, slots: Sequence[DatedSlot]) -> None:
    visit = find_latest_visit(visits, event.date)
    if visit and visit.is_open and event.is_new_visit and can_check_in_again(visit, event.at):
        close_visit(visit, PickupMethod.NEXT_VISIT)
    if visit is None or not visit.is_open:
        visit = open_visit(visits, event, slots)
    visit.events.append(event)
    # A check-out with the same at, received earlier, may have created the visit.
    if visit.events[0].at == event.at:
        visit.check_in_at = event.at


def apply_absence(visits: list[Visit], event: Event, slots: Sequence[DatedSlot]) -> None:
    used_slots = {visit.slot for visit in visits}
    unused_slots = [
        slot for slot in slots if slot not in used_slots and event.slot_id in (None, slot.id)
    ]
    if slot := find_nearest_slot(unused_slots, event.at):
        visits.append(Visit(event.date, AttendanceStatus.ABSENT, slot, events=[event]))


def apply_departure(visit: Visit, event: Event) -> None:
    visit.events.append(event)
    add_note(visit, event)
    if event.type is AttendanceEventType.PICK_UP:
        apply_pickup(visit, event)
        return
    visit.check_out_at = visit.check_out_at or event.at
    if visit.is_open:
        visit.status = AttendanceStatus.READY


def apply_pickup(visit: Visit, event: Event) -> None:
    close_visit(visit, PickupMethod.STAFF)
    visit.picked_up_at = visit.picked_up_at or event.at
    if visit.collector_type is None:
        visit.collector_type = event.collector_type
        visit.collector_name = event.collector_name


def add_note(visit: Visit, event: Event) -> None:
    """Keep every distinct note. Notes from several staff members have no single author."""
    if not event.note or event.note in visit.notes:
        return
    is_sole_author = not visit.notes or visit.note_author_name == event.recorded_by_name
    visit.note_author_name = event.recorded_by_name if is_sole_author else None
    visit.notes.append(event.note)
