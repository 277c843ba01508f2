"""The outcome of each row, and the writes that confirming will make."""

from dataclasses import dataclass, field
from enum import StrEnum, auto

from deskbell.imports.records.record import ImportSkipReason, Issue, Record
from deskbell.imports.snapshot import GuardianState, SlotState, StudentState


class ImportRowStatus(StrEnum):
    NEW = auto()
    UPDATED = auto()
    UNCHANGED = auto()
    BLOCKED = auto()
    SKIPPED = auto()


class ImportChange(StrEnum):
    GRADE = auto()
    NOTES = auto()
    GUARDIAN_ADDED = auto()
    GUARDIAN_DETAILS = auto()
    SLOT_ADDED = auto()
    SLOT_REMOVED = auto()


@dataclass(slots=True)
class PlannedRow:
    record: Record
    status: ImportRowStatus
    issues: tuple[Issue, ...] = ()
    skip_reason: ImportSkipReason | None = None
    changes: tuple[ImportChange, ...] = ()


@dataclass(frozen=True)
class PlanSettings:
    default_subject: str
    default_guardian_name: str
    slot_capacity: int
    keeps_notes: bool = False
    replaces_slots: bool = False


@dataclass
class Plan:
    rows: list[PlannedRow] = field(default_factory=list)
    # Every student in the file, as they will be after the import.
    students: list[StudentState] = field(default_factory=list)
    guardians: set[GuardianState] = field(default_factory=set)
    slots: set[SlotState] = field(default_factory=set)

    new_students: set[StudentState] = field(default_factory=set)
    updated_students: set[StudentState] = field(default_factory=set)
    # In the order of the file, which is the order in which a student's guardians are listed.
    new_guardians: list[GuardianState] = field(default_factory=list)
    updated_guardians: set[GuardianState] = field(default_factory=set)
    new_slots: set[SlotState] = field(default_factory=set)
    overfilled_slots: set[SlotState] = field(default_factory=set)
    new_links: list[tuple[StudentState, GuardianState]] = field(default_factory=list)
    new_enrollments: list[tuple[StudentState, SlotState]] = field(default_factory=list)
    ended_enrollments: list[tuple[StudentState, SlotState]] = field(default_factory=list)
    unlisted_enrollment_count: int = 0
