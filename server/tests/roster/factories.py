from uuid import uuid4

from sqlalchemy import func, select

from deskbell.clock import get_current_time
from deskbell.extensions import db
from tests.support import factories


def update_row(row, **values):
    for column_name, value in values.items():
        setattr(row, column_name, value)
    return factories.save_row(row)


def count_rows(model):
    return db.session.scalar(select(func.count()).select_from(model))


def record_events(client, student, *event_types):
    events = [
        {
            "clientEventId": str(uuid4()),
            "type": event_type,
            "studentId": str(student.id),
            "at": get_current_time().isoformat(),
        }
        for event_type in event_types
    ]
    assert client.post("/attendance/events", json={"events": events}).status_code == 200


def fetch_listed_guardian(client, guardian):
    return next(
        item
        for student in client.get("/students").json["items"]
        for item in student["guardians"]
        if item["id"] == str(guardian.id)
    )
