from uuid import uuid4

from tests.access.scenario import (
    ACTIVE_USERS,
    ADMIN_OR_DESK,
    GUARDIAN,
    OTHER_CENTER_ADMIN,
    Expectation,
)
from tests.attendance.helpers import build_event, sync_events
from tests.support import factories
from tests.support.clients import create_client


def check_in_student(scenario):
    factories.create_enrollment(scenario.student, factories.create_slot(scenario.center))
    sync_events(create_client(scenario.admin), build_event("check_in", scenario.student))
    return {}


def build_history_request(scenario):
    return {"path": f"/students/{scenario.student.id}/attendance"}


def build_signal_request(scenario):
    check_in_student(scenario)
    return {"path": f"/students/{scenario.student.id}/signal", "json": {"signal": "late"}}


EXPECTATIONS = [
    Expectation(
        "POST /attendance/events",
        ADMIN_OR_DESK | OTHER_CENTER_ADMIN,
        lambda scenario: {"json": {"events": [build_event("check_in", scenario.student)]}},
    ),
    Expectation("GET /attendance/today", ACTIVE_USERS, check_in_student),
    Expectation("GET /attendance/days", ACTIVE_USERS, check_in_student),
    Expectation("GET /students/<id>/attendance", ADMIN_OR_DESK | GUARDIAN, build_history_request),
    Expectation("PUT /students/<id>/signal", GUARDIAN, build_signal_request),
    Expectation("GET /notifications/unacknowledged", ACTIVE_USERS, check_in_student),
    Expectation(
        "POST /notifications/acknowledge",
        ACTIVE_USERS,
        lambda _scenario: {"json": {"ids": [str(uuid4())]}},
    ),
]
