"""Two offline desks record one student's afternoon, and sync it in any order."""

from datetime import timedelta
from typing import NamedTuple

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from tests.attendance.helpers import (
    build_event,
    build_time,
    build_undo,
    enroll_student,
    list_statuses,
    list_visits,
    receive_notifications,
    sync_events,
)
from tests.support import factories

COMPARED_FIELDS = ("status", "checkInAt", "checkOutAt", "pickedUpAt", "pickupMethod", "note")


class Action(NamedTuple):
    type: str
    minute: int
    is_new_visit: bool
    is_undone: bool
    desk_index: int


action_lists = st.lists(
    st.builds(
        Action,
        type=st.sampled_from(["check_in", "check_out", "pick_up", "mark_absent"]),
        minute=st.integers(0, 240),
        is_new_visit=st.booleans(),
        is_undone=st.sampled_from([False, False, False, True]),
        desk_index=st.integers(0, 1),
    ),
    min_size=3,
    max_size=8,
    unique_by=lambda action: action.minute,
)


@pytest.fixture
def create_enrolled_student(center, guardian, student):
    slots = [enroll_student(student, "14:00", "15:00"), enroll_student(student, "16:30", "17:30")]

    def create_student():
        sibling = factories.create_student(center, [guardian])
        for slot in slots:
            factories.create_enrollment(sibling, slot)
        return sibling

    return create_student


def build_note(action):
    return f"Note {action.minute}" if action.type == "check_out" else None


def build_queue(student, actions):
    queue = []
    for action in sorted(actions, key=lambda action: action.minute):
        at = build_time("14:00") + timedelta(minutes=action.minute)
        fields = {"note": build_note(action), "is_new_visit": action.is_new_visit}
        event = build_event(action.type, student, at=at.isoformat(), **fields)
        queue += [event, build_undo(event)] if action.is_undone else [event]
    return queue


def generate_batches(student, actions, random):
    """Interleave the two desks' batches. A desk that loses a response sends those events again."""
    queues = [
        build_queue(student, [action for action in actions if action.desk_index == desk_index])
        for desk_index in (0, 1)
    ]
    while any(queues):
        queue = random.choice([queue for queue in queues if queue])
        batch_size = random.randint(1, 2)
        yield queue[:batch_size]
        is_response_lost = random.random() < 0.25
        if not is_response_lost:
            del queue[:batch_size]


def count_open_visits(response):
    statuses = list_statuses(response["days"][-1]["attendances"])
    return statuses.count("checked_in") + statuses.count("ready")


def summarize_visits(visits):
    return [(visit["slotId"], *(visit[name] for name in COMPARED_FIELDS)) for visit in visits]


# Each example creates its own students, so the examples can share the fixtures.
@settings(max_examples=25, suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(actions=action_lists, random=st.randoms(use_true_random=True))
def test_every_sync_order_gives_the_same_afternoon(
    desk_client, guardian_socket, create_enrolled_student, actions, random
):
    reference_student, student = create_enrolled_student(), create_enrolled_student()
    sync_events(desk_client, *build_queue(reference_student, actions))
    expected_visits = list_visits(desk_client, reference_student)
    expected_notes = {build_note(action) for action in actions if not action.is_undone} - {None}
    guardian_socket.get_received()

    batches = generate_batches(student, actions, random)
    responses = [sync_events(desk_client, *batch) for batch in batches]

    visits = list_visits(desk_client, student)
    notes = {line for visit in visits for line in (visit["note"] or "").splitlines()}
    alerts = [(alert["title"], alert["body"]) for alert in receive_notifications(guardian_socket)]
    assert summarize_visits(visits) == summarize_visits(expected_visits)
    assert notes == expected_notes
    assert max(map(count_open_visits, responses)) <= 1
    assert len(alerts) == len(set(alerts))
