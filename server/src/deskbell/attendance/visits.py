"""The values that the attendance fold takes and returns."""

import datetime
from dataclasses import dataclass, field
from typing import NamedTuple
from uuid import UUID

from deskbell.models.attendance import (
    OPEN_STATUSES,
    AttendanceEventType,
    AttendanceStatus,
    CollectorType,
    PickupMethod,
)

DEPARTURE_TYPES = (AttendanceEventType.CHECK_OUT, AttendanceEventType.PICK_UP)


class Event(NamedTuple):
    """The columns of an AttendanceEvent that the fold reads."""

    client_event_id: UUID
    type: AttendanceEventType
    at: datetime.datetime
    date: datetime.date
    recorded_by_name: str
    note: str | None = None
    target_event_id: UUID | None = None
    is_new_visit: bool = False
    slot_id: UUID | None = None
    collector_type: CollectorType | None = None
    collector_name: str | None = None


class DatedSlot(NamedTuple):
    """A weekly slot on one date."""

    id: UUID
    subject: str
    starts_at: datetime.datetime
    ends_at: datetime.datetime


@dataclass
class Visit:
    """A computed Attendance. Visits with the same state are equal, whatever their events."""

    date: datetime.date
    status: AttendanceStatus
    slot: DatedSlot | None
    check_in_at: datetime.datetime | None = None
    check_out_at: datetime.datetime | None = None
    notes: list[str] = field(default_factory=list)
    note_author_name: str | None = None
    picked_up_at: datetime.datetime | None = None
    pickup_method: PickupMethod | None = None
    collector_type: CollectorType | None = None
    collector_name: str | None = None
    events: list[Event] = field(default_factory=list, compare=False)

    @property
    def is_open(self) -> bool:
        return self.status in OPEN_STATUSES

    @property
    def is_absence(self) -> bool:
        return self.status is AttendanceStatus.ABSENT

    @property
    def is_awaiting_pickup(self) -> bool:
        return self.is_open or self.pickup_method is PickupMethod.AUTOMATIC

    @property
    def ready_at(self) -> datetime.datetime | None:
        """check_out_at, unless the check-out came after the pickup and only added a note."""
        if self.check_out_at and self.picked_up_at and self.check_out_at > self.picked_up_at:
            return None
        return self.check_out_at

    @property
    def note(self) -> str | None:
        return "\n".join(self.notes) or None

    def list_events(self, *types: AttendanceEventType) -> list[Event]:
        return [event for event in self.events if event.type in types]
