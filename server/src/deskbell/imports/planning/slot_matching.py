"""Finds the center's slot for a weekday, times and subject in the file."""

from collections import defaultdict
from dataclasses import replace
from datetime import time
from uuid import uuid4

from deskbell.imports.cells.text import split_words
from deskbell.imports.records.record import SlotValue
from deskbell.imports.snapshot import SlotState, StudentState


def get_times(value: SlotValue) -> tuple[int, time, time]:
    return value.weekday, value.start_time, value.end_time


def build_subject_key(subject: str) -> str:
    return " ".join(split_words(subject))


class SlotMatcher:
    def __init__(
        self, existing_slots: list[SlotState], default_subject: str, capacity: int
    ) -> None:
        self.default_subject = default_subject
        self.capacity = capacity
        self.created_slots: set[SlotState] = set()
        self.candidates_by_value: dict[SlotValue, list[SlotState]] = {}
        self.created_slot_by_value: dict[SlotValue, SlotState] = {}
        self.subject_by_key = {
            build_subject_key(slot.value.subject): slot.value.subject for slot in existing_slots
        }
        self.existing_slots_by_times = defaultdict(list)
        for slot in existing_slots:
            self.existing_slots_by_times[get_times(slot.value)].append(slot)

    def match_slot(self, value: SlotValue, student: StudentState) -> SlotState:
        """Return a fitting slot that student has, else one that the center has, else a new one."""
        if value not in self.candidates_by_value:
            self.candidates_by_value[value] = self.list_existing_slots(value) or [
                self.create_slot(value)
            ]
        candidates = self.candidates_by_value[value]
        if len(candidates) == 1:
            return candidates[0]
        if own_slot := next((slot for slot in candidates if slot in student.slots), None):
            return own_slot
        if value.subject:
            return candidates[0]
        return self.match_slot(replace(value, subject=self.default_subject), student)

    def list_existing_slots(self, value: SlotValue) -> list[SlotState]:
        return [
            slot
            for slot in self.existing_slots_by_times[get_times(value)]
            if not value.subject
            or build_subject_key(value.subject) == build_subject_key(slot.value.subject)
        ]

    def create_slot(self, value: SlotValue) -> SlotState:
        """Return a new slot, with its subject spelled as the center or the file first spells it."""
        subject = value.subject or self.default_subject
        value = replace(
            value, subject=self.subject_by_key.setdefault(build_subject_key(subject), subject)
        )
        slot = self.created_slot_by_value.setdefault(
            value, SlotState(uuid4(), value, self.capacity)
        )
        self.created_slots.add(slot)
        return slot
