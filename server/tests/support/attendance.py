from uuid import uuid4

from deskbell.clock import get_current_time


def record_events(client, student, *event_types, **fields):
    """Sync one attendance event of each type, at the current time. fields override its JSON."""
    defaults = {"studentId": student.id, "at": get_current_time().isoformat()}
    events = [
        {"clientEventId": uuid4(), "type": event_type} | defaults | fields
        for event_type in event_types
    ]
    assert client.post("/attendance/events", json={"events": events}).status_code == 200
