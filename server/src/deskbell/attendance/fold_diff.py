"""Compares the folds before and after a batch, and decides what to tell the guardians."""

from collections.abc import Sequence
from dataclasses import dataclass

from deskbell.attendance.visits import Event, Visit
from deskbell.models.attendance import AlertKind, AttendanceEventType, CollectorType

DEPARTURE_TYPES = (AttendanceEventType.CHECK_OUT, AttendanceEventType.PICK_UP)


@dataclass(frozen=True)
class VisitChange:
    """One visit in both folds. old is None for an added visit, and new for a removed one."""

    old: Visit | None
    new: Visit | None
    alert_kind: AlertKind | None


class FoldDiff:
    def __init__(
        self, events: Sequence[Event], old_visits: list[Visit], new_visits: list[Visit]
    ) -> None:
        """events holds the events of both folds, in order of receipt."""
        self.events = events
        self.old_visits = old_visits
        self.new_visits = new_visits
        self.old_index_by_event = index_visits_by_event(old_visits)
        self.new_index_by_event = index_visits_by_event(new_visits)

    def list_changes(self) -> list[VisitChange]:
        """Return the removed visits, then every new visit in time order."""
        old_index_by_new_index = self.match_visits()
        changes = [
            VisitChange(old, None, self.choose_removal_alert(old))
            for old_index, old in enumerate(self.old_visits)
            if old_index not in old_index_by_new_index.values()
        ]
        for new_index, new in enumerate(self.new_visits):
            old_index = old_index_by_new_index.get(new_index)
            old = None if old_index is None else self.old_visits[old_index]
            changes.append(VisitChange(old, new, self.choose_alert(old, new)))
        return changes

    def match_visits(self) -> dict[int, int]:
        """Pair visits that share an event.

        A late event can split a visit. The part with the earliest received event keeps the
        identity, because that event is the one that the guardians were told about.
        """
        old_index_by_new_index: dict[int, int] = {}
        for event in self.events:
            old_index = self.old_index_by_event.get(event)
            new_index = self.new_index_by_event.get(event)
            if old_index is None or new_index is None:
                continue
            if old_index not in old_index_by_new_index.values():
                old_index_by_new_index.setdefault(new_index, old_index)
        return old_index_by_new_index

    def choose_removal_alert(self, old: Visit) -> AlertKind | None:
        is_undone = not old.is_absence and self.are_events_undone(old.events)
        return AlertKind.VISIT_UNDONE if is_undone else None

    def choose_alert(self, old: Visit | None, new: Visit) -> AlertKind | None:
        if new.is_absence:
            return None
        has_departure = bool(new.list_events(*DEPARTURE_TYPES))
        if has_departure and not self.is_departure_announced(old, new):
            return AlertKind.READY if new.is_open else AlertKind.ENDED
        if old is None and not has_departure:
            return AlertKind.CHECKED_IN if new.is_open else AlertKind.ENDED
        if old and (correction := self.choose_correction(old, new)):
            return correction
        if old and is_pickup_reportable(old, new):
            return AlertKind.ENDED
        return AlertKind.NOTE_ADDED if self.has_first_note(new) else None

    def choose_correction(self, old: Visit, new: Visit) -> AlertKind | None:
        if new.picked_up_at:
            return None
        if self.are_events_undone(old.list_events(AttendanceEventType.PICK_UP)):
            return AlertKind.PICKUP_UNDONE
        if new.check_out_at:
            return None
        if self.are_events_undone(old.list_events(AttendanceEventType.CHECK_OUT)):
            return AlertKind.CHECK_OUT_UNDONE
        return None

    def is_departure_announced(self, old: Visit | None, new: Visit) -> bool:
        announced_events = {self.find_first_departure(visit) for visit in self.old_visits}
        if old:
            announced_events.update(old.list_events(*DEPARTURE_TYPES))
        return not announced_events.isdisjoint(new.events)

    def find_first_departure(self, visit: Visit) -> Event | None:
        return min(visit.list_events(*DEPARTURE_TYPES), key=self.events.index, default=None)

    def has_first_note(self, visit: Visit) -> bool:
        note_events = [event for event in visit.list_events(*DEPARTURE_TYPES) if event.note]
        return bool(note_events) and self.old_index_by_event.keys().isdisjoint(note_events)

    def are_events_undone(self, events: list[Event]) -> bool:
        return bool(events) and self.new_index_by_event.keys().isdisjoint(events)


def index_visits_by_event(visits: list[Visit]) -> dict[Event, int]:
    return {event: index for index, visit in enumerate(visits) for event in visit.events}


def is_pickup_reportable(old: Visit, new: Visit) -> bool:
    """After the pickup alert, a handover is reported only if no guardian was there for it."""
    is_without_guardian = new.collector_type not in (None, CollectorType.GUARDIAN)
    return is_without_guardian and new.collector_type is not old.collector_type
