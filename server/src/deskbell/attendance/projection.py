"""Saves folds as Attendance rows. Nothing else writes a visit's status, times or note."""

from dataclasses import dataclass, field
from datetime import date, datetime
from uuid import UUID, uuid4

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from deskbell.attendance.alerts import Alert, send_alerts
from deskbell.attendance.days import build_day, load_recorded_days
from deskbell.attendance.fold import compute_auto_close_time
from deskbell.attendance.fold_diff import FoldDiff, VisitChange, list_announced_event_ids
from deskbell.attendance.live_updates import ATTENDANCE_UPDATED, emit_day_update
from deskbell.attendance.recipients import load_recipients
from deskbell.attendance.schedules import DayKey
from deskbell.attendance.schemas import StudentDaySchema
from deskbell.attendance.timelines import Timeline, TimelineBatch
from deskbell.attendance.visits import Visit
from deskbell.extensions import db
from deskbell.models.attendance import Attendance, AttendanceEventType

# The columns that keep their values when a visit is folded again.
PRESERVED_COLUMNS = {"id", "created_at", "parent_signal", "signal_at", "signal_guardian_name"}
UPSERT_STATEMENT = insert(Attendance).on_conflict_do_update(
    index_elements=["id"],
    set_={
        column.name: column
        for column in insert(Attendance).excluded
        if column.name not in PRESERVED_COLUMNS
    },
)
UNDO_ORDER = (
    AttendanceEventType.PICK_UP,
    AttendanceEventType.CHECK_OUT,
    AttendanceEventType.CHECK_IN,
    AttendanceEventType.MARK_ABSENT,
)


@dataclass
class PendingWrites:
    day_keys: list[DayKey] = field(default_factory=list)
    # In time order, which closes a student's earlier visit before it opens the next.
    rows: list[dict[str, object]] = field(default_factory=list)
    removed_ids: set[UUID] = field(default_factory=set)
    alerts: list[Alert] = field(default_factory=list)


def save_timelines(batch: TimelineBatch, requested_keys: list[DayKey]) -> list[StudentDaySchema]:
    """Save the days that changed, notify and emit them, and return the requested days."""
    writes = PendingWrites()
    for timeline in batch.timelines.values():
        collect_writes(writes, batch, timeline)
    if writes.removed_ids:
        db.session.execute(delete(Attendance).where(Attendance.id.in_(writes.removed_ids)))
    if writes.rows:
        db.session.connection().execute(UPSERT_STATEMENT, writes.rows)
    recipients = load_recipients({key.student_id for key in writes.day_keys})
    send_alerts(batch.center, writes.alerts, recipients)

    recorded_days = load_recorded_days(batch.center.id, batch.timelines, batch.first_date)
    day_by_key = {
        key: build_day(
            key, batch.timelines[key.student_id].student.version, recorded_days, batch.schedules
        )
        for key in {*writes.day_keys, *requested_keys}
    }
    for key in writes.day_keys:
        emit_day_update(ATTENDANCE_UPDATED, batch.center.id, day_by_key[key], recipients)
    return [day_by_key[key] for key in requested_keys]


def collect_writes(writes: PendingWrites, batch: TimelineBatch, timeline: Timeline) -> None:
    student = timeline.student
    changes = FoldDiff(
        timeline.events,
        old_visits=timeline.fold_events(timeline.stored_events, batch.now),
        new_visits=timeline.fold_events(timeline.events, batch.now),
        announced_event_ids=timeline.announced_event_ids,
    ).list_changes()
    dates = sorted(
        changed_date
        for changed_date in find_changed_dates(timeline, changes, batch.now)
        if changed_date >= batch.first_date
    )
    writes.day_keys += [DayKey(student.id, changed_date) for changed_date in dates]
    writes.removed_ids |= {stored.id for stored in timeline.stored_visits if stored.date in dates}
    for change in changes:
        visit = change.new or change.old
        if visit and visit.date in dates:
            collect_visit_writes(writes, batch.center.id, timeline, change)


def collect_visit_writes(
    writes: PendingWrites, center_id: UUID, timeline: Timeline, change: VisitChange
) -> None:
    student, visit = timeline.student, change.new
    attendance_id = find_stored_id(timeline, change.old) or uuid4()
    if change.old and change.correction:
        writes.alerts.append(Alert(change.correction, attendance_id, student, change.old))
    if visit is None:
        return
    if change.announcement:
        writes.alerts.append(Alert(change.announcement, attendance_id, student, visit))
        timeline.announced_event_ids.update(list_announced_event_ids(visit))
    writes.removed_ids.discard(attendance_id)
    writes.rows.append(
        {"id": attendance_id, "center_id": center_id, "student_id": student.id}
        | build_columns(visit, timeline.timezone, timeline.announced_event_ids)
    )


def find_changed_dates(timeline: Timeline, changes: list[VisitChange], now: datetime) -> set[date]:
    dates = {
        stored.date
        for stored in timeline.stored_visits
        if stored.auto_close_at and stored.auto_close_at <= now
    }
    for change in changes:
        old, new = change.old, change.new
        is_unchanged = old and new and old == new and old.events == new.events
        if not is_unchanged:
            dates.update(visit.date for visit in (old, new) if visit)
    return dates


def find_stored_id(timeline: Timeline, visit: Visit | None) -> UUID | None:
    event_ids = {event.client_event_id for event in visit.events} if visit else set()
    for stored in timeline.stored_visits:
        if stored.client_event_id in event_ids:
            return stored.id
    return None


def list_undo_event_ids(visit: Visit) -> list[UUID]:
    """Return the events of the visit's latest step. Two desks may each have recorded it."""
    latest_type = min((event.type for event in visit.events), key=UNDO_ORDER.index)
    return [event.client_event_id for event in visit.list_events(latest_type)]


def build_columns(visit: Visit, timezone: str, announced_event_ids: set[UUID]) -> dict[str, object]:
    slot = visit.slot
    return {
        "date": visit.date,
        "status": visit.status,
        "client_event_id": visit.events[0].client_event_id,
        "started_at": visit.events[0].at,
        "slot_id": slot and slot.id,
        "slot_subject": slot and slot.subject,
        "slot_starts_at": slot and slot.starts_at,
        "slot_ends_at": slot and slot.ends_at,
        "check_in_at": visit.check_in_at,
        "check_out_at": visit.check_out_at,
        "note": visit.note,
        "note_author_name": visit.note_author_name,
        "picked_up_at": visit.picked_up_at,
        "pickup_method": visit.pickup_method,
        "collector_type": visit.collector_type,
        "collector_name": visit.collector_name,
        "auto_close_at": compute_auto_close_time(visit, timezone) if visit.is_open else None,
        "undo_event_ids": list_undo_event_ids(visit),
        "announced_event_ids": [
            event.client_event_id
            for event in visit.events
            if event.client_event_id in announced_event_ids
        ],
    }
