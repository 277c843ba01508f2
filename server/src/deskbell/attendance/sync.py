"""Accepts a batch of queued desk events."""

from collections.abc import Sequence
from datetime import UTC, date, datetime, timedelta
from uuid import UUID

from deskbell.attendance.event_store import insert_events, load_recorders, load_stored_results
from deskbell.attendance.fold import ONE_DAY, find_departing_visit, is_overnight_event
from deskbell.attendance.live_updates import emit_attendance_invalidation
from deskbell.attendance.projection import save_timelines
from deskbell.attendance.rejections import insert_rejections
from deskbell.attendance.schedules import DayKey
from deskbell.attendance.schemas import (
    AttendanceEventBody,
    AttendanceEventResultSchema,
    AttendanceSyncSchema,
    EventResultStatus,
)
from deskbell.attendance.timelines import Timeline, TimelineBatch, load_timelines, lock_students
from deskbell.attendance.visits import DEPARTURE_TYPES, Event
from deskbell.clock import get_current_time, get_local_date
from deskbell.models.attendance import AttendanceEventType, EventRejectionCode
from deskbell.models.memberships import StaffMember

MAX_EVENT_AGE = timedelta(days=30)


def sync_events(caller: StaffMember, bodies: Sequence[AttendanceEventBody]) -> AttendanceSyncSchema:
    center = caller.center
    students = lock_students(center.id, {body.student_id for body in bodies})
    # Read after the lock, so that a student's folds never go back in time.
    now = get_current_time()
    stored_date_by_id, rejection_codes = load_stored_results(center.id, bodies)
    recorders = load_recorders(caller, bodies)
    events = [build_event(body, recorders[body.recorded_by_id], now) for body in bodies]
    affected_dates = [
        find_first_affected_date(event, stored_date_by_id, center.timezone)
        for event in events
        if event
    ]
    first_date = min(affected_dates, default=get_local_date(center.timezone, now))
    batch = load_timelines(center, students, first_date, now)

    results = []
    accepted: dict[UUID, tuple[AttendanceEventBody, Event]] = {}
    for body, event in zip(bodies, events, strict=True):
        event_id = body.client_event_id
        code = None
        if event_id in stored_date_by_id or event_id in accepted:
            status = EventResultStatus.DUPLICATE
        elif code := rejection_codes.get(event_id):
            status = EventResultStatus.REJECTED
        elif event is None:
            status, code = EventResultStatus.REJECTED, EventRejectionCode.EVENT_TOO_OLD
        elif code := find_rejection_code(batch, body.student_id, event):
            status = EventResultStatus.REJECTED
        else:
            status = append_event(batch.timelines[body.student_id], event, now)
            accepted[event_id] = (body, event)
        if code:
            rejection_codes[event_id] = code
        results.append(
            AttendanceEventResultSchema(client_event_id=event_id, status=status, code=code)
        )
    insert_events(caller, recorders, list(accepted.values()))
    insert_rejections(center.id, rejection_codes)
    replayed_student_ids = {
        body.student_id for body in bodies if body.client_event_id in stored_date_by_id
    }
    if replayed_student_ids:
        # The first attempt may have crashed between its commit and its socket events.
        emit_attendance_invalidation(center.id, replayed_student_ids & batch.timelines.keys())
    return AttendanceSyncSchema(results=results, days=save_timelines(batch, list_board_keys(batch)))


def build_event(body: AttendanceEventBody, recorder: StaffMember, now: datetime) -> Event | None:
    """Return the event of body, or None if it is older than MAX_EVENT_AGE."""
    if body.at < now - MAX_EVENT_AGE:
        return None
    at = min(body.at, now).astimezone(UTC)
    collector = body.collector
    return Event(
        client_event_id=body.client_event_id,
        type=body.type,
        at=at,
        date=get_local_date(recorder.center.timezone, at),
        recorded_by_name=recorder.name,
        note=body.note or None,
        target_event_id=body.target_event_id,
        is_new_visit=bool(body.is_new_visit),
        slot_id=body.slot_id,
        collector_type=collector.type if collector else None,
        collector_name=collector.name if collector and collector.name else None,
    )


def find_first_affected_date(
    event: Event, stored_date_by_id: dict[UUID, date], timezone: str
) -> date:
    if event.target_event_id in stored_date_by_id:
        # The target may be an overnight event, which belongs to the day before its own.
        return min(event.date, stored_date_by_id[event.target_event_id]) - ONE_DAY
    return event.date - ONE_DAY if is_overnight_event(event, timezone) else event.date


def find_rejection_code(
    batch: TimelineBatch, student_id: UUID, event: Event
) -> EventRejectionCode | None:
    timeline = batch.timelines.get(student_id)
    if timeline is None:
        return EventRejectionCode.UNKNOWN_STUDENT
    if batch.center.is_subscription_expired(event.at) and not is_finishing_visit(timeline, event):
        return EventRejectionCode.SUBSCRIPTION_REQUIRED
    return None


def is_finishing_visit(timeline: Timeline, event: Event) -> bool:
    """Return whether event ends a visit that awaits its pickup, or undoes such an event."""
    if event.type is AttendanceEventType.UNDO:
        return any(
            target.client_event_id == event.target_event_id and target.type in DEPARTURE_TYPES
            for target in timeline.events
        )
    if event.type not in DEPARTURE_TYPES:
        return False
    earlier_events = [earlier for earlier in timeline.events if earlier.at <= event.at]
    visits = timeline.fold_events(earlier_events, event.at)
    visit = find_departing_visit(visits, event, timeline.timezone)
    return visit is not None and visit.is_awaiting_pickup


def append_event(timeline: Timeline, event: Event, now: datetime) -> EventResultStatus:
    events = timeline.events
    # Only an undo reaches beyond the adjacent dates, so a long backlog is not folded per event.
    if event.type is not AttendanceEventType.UNDO:
        events = [
            other
            for other in events
            if other.type is AttendanceEventType.UNDO or abs(other.date - event.date) <= ONE_DAY
        ]
    has_effect = timeline.fold_events([*events, event], now) != timeline.fold_events(events, now)
    timeline.new_events.append(event)
    return EventResultStatus.APPLIED if has_effect else EventResultStatus.IGNORED


def list_board_keys(batch: TimelineBatch) -> list[DayKey]:
    """Return the batch's days that a desk can have on its screen."""
    today = get_local_date(batch.center.timezone, batch.now)
    dates = [today - ONE_DAY, today] if batch.first_date < today else [today]
    return [DayKey(student_id, day) for student_id in batch.timelines for day in dates]
