from datetime import date
from uuid import uuid4

from deskbell.clock import get_current_time
from deskbell.models.scheduling import ReportedAbsence
from tests.support.factories import save_row

REPORT_RANGE = {"fromDate": "2027-01-12", "toDate": "2027-01-14"}


def report_absence(student, absence_date=date(2027, 1, 13)):
    return save_row(ReportedAbsence(student=student, date=absence_date))


def record_event_now(client, student, event_type, **fields):
    event = {
        "clientEventId": uuid4(),
        "type": event_type,
        "studentId": student.id,
        "at": get_current_time().isoformat(),
    }
    client.post("/attendance/events", json={"events": [event | fields]})
