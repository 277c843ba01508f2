"""Compares the folds before and after a batch, and decides what to tell the guardians."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from deskbell.attendance.visits import DEPARTURE_TYPES, Event, Visit
from deskbell.models.attendance import (
    AlertKind,
    AttendanceEventType,
    AttendanceStatus,
    CollectorType,
)


@dataclass(frozen=True)
class VisitChange:
    """One visit in both folds. old is None for an added visit, and new for a removed one."""

    old: Visit | None
    new: Visit | None
    # Retracts what the guardians knew about old.
    correction: AlertKind | None
    # Tells them about new.
    announcement: AlertKind | None


class FoldDiff:
    def __init__(
        self,
        events: Sequence[Event],
        old_visits: list[Visit],
        new_visits: list[Visit],
        announced_event_ids: set[UUID],
    ) -> None:
        """events holds the events of both folds, in order of receipt."""
        self.events = events
        self.old_visits = old_visits
        self.new_visits = new_visits
        self.announced_event_ids = announced_event_ids
        self.old_index_by_event = index_visits_by_event(old_visits)
        self.new_index_by_event = index_visits_by_event(new_visits)

    def list_changes(self) -> list[VisitChange]:
        """Return the removed visits, then every new visit in time order."""
        old_index_by_new_index = self.match_visits()
        changes = [
            self.build_change(old, None)
            for old_index, old in enumerate(self.old_visits)
            if old_index not in old_index_by_new_index.values()
        ]
        for new_index, new in enumerate(self.new_visits):
            old_index = old_index_by_new_index.get(new_index)
            old = None if old_index is None else self.old_visits[old_index]
            changes.append(self.build_change(old, new))
        return changes

    def match_visits(self) -> dict[int, int]:
        """Pair visits that share an event. After a split, the earliest received event decides."""
        old_index_by_new_index: dict[int, int] = {}
        for event in self.events:
            old_index = self.old_index_by_event.get(event)
            new_index = self.new_index_by_event.get(event)
            if old_index is None or new_index is None:
                continue
            if old_index not in old_index_by_new_index.values():
                old_index_by_new_index.setdefault(new_index, old_index)
        return old_index_by_new_index

    def build_change(self, old: Visit | None, new: Visit | None) -> VisitChange:
        correction = self.choose_correction(old, new) if old and not old.is_absence else None
        announcement = self.choose_announcement(old, new) if new and not new.is_absence else None
        # For the guardians whose first READY alert the pickup had outdated. send_alerts finds them.
        if correction is AlertKind.PICKUP_UNDONE and new and new.status is AttendanceStatus.READY:
            announcement = AlertKind.READY
        return VisitChange(old, new, correction, announcement)

    def choose_correction(self, old: Visit, new: Visit | None) -> AlertKind | None:
        if self.are_events_undone(old.events):
            return AlertKind.VISIT_UNDONE
        if self.are_events_undone(old.list_events(AttendanceEventType.PICK_UP)):
            return AlertKind.PICKUP_UNDONE
        if new and new.picked_up_at:
            return None
        if self.are_events_undone(old.list_events(AttendanceEventType.CHECK_OUT)):
            return AlertKind.CHECK_OUT_UNDONE
        return None

    def choose_announcement(self, old: Visit | None, new: Visit) -> AlertKind | None:
        if self.is_announced(old, new):
            return AlertKind.NOTE_ADDED if self.has_first_note(new) else None
        if not new.is_open:
            return AlertKind.ENDED
        return AlertKind.READY if new.check_out_at else AlertKind.CHECKED_IN

    def is_announced(self, old: Visit | None, new: Visit) -> bool:
        """Late events merge and split visits, so this follows the events and not only the visit."""
        known_events = old.events if old and old.status is new.status else []
        return any(
            event in known_events or event.client_event_id in self.announced_event_ids
            for event in list_reportable_events(new)
        )

    def has_first_note(self, visit: Visit) -> bool:
        note_events = [event for event in visit.list_events(*DEPARTURE_TYPES) if event.note]
        return bool(note_events) and self.old_index_by_event.keys().isdisjoint(note_events)

    def are_events_undone(self, events: list[Event]) -> bool:
        return bool(events) and self.new_index_by_event.keys().isdisjoint(events)


def index_visits_by_event(visits: list[Visit]) -> dict[Event, int]:
    return {event: index for index, visit in enumerate(visits) for event in visit.events}


def list_reportable_events(visit: Visit) -> list[Event]:
    """Return the events of the latest step that needs an alert of its own.

    After the pickup alert, a handover needs one only if no guardian was there for it.
    """
    if visit.collector_type not in (None, CollectorType.GUARDIAN):
        return visit.list_events(AttendanceEventType.PICK_UP)
    return visit.list_events(*DEPARTURE_TYPES) or visit.events


def list_announced_event_ids(visit: Visit) -> list[UUID]:
    """Return the events that an alert about visit announces."""
    stated_time_by_type = {
        AttendanceEventType.CHECK_IN: visit.check_in_at,
        # A past-tense alert asks nobody to come, so a visit that an undo reopens needs READY.
        AttendanceEventType.CHECK_OUT: visit.check_out_at if visit.is_open else None,
        AttendanceEventType.PICK_UP: visit.picked_up_at,
    }
    return [
        event.client_event_id
        for event in visit.events
        if event.at == stated_time_by_type[event.type]
    ]
