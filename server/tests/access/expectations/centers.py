from tests.access.scenario import ADMIN, ADMIN_OR_DESK, OTHER_CENTER_ADMIN, STAFF, Expectation
from tests.reports.constants import REPORT_RANGE
from tests.scheduling.factories import create_absence

SETTINGS = {"name": "Maple", "timezone": "America/Chicago", "phone": None, "smsEnabled": False}


def build_report_request(scenario):
    create_absence(scenario.student)
    return {"query_string": REPORT_RANGE}


EXPECTATIONS = [
    Expectation("GET /center/overview", ADMIN_OR_DESK | OTHER_CENTER_ADMIN),
    Expectation("PUT /center", ADMIN | OTHER_CENTER_ADMIN, lambda _scenario: {"json": SETTINGS}),
    Expectation("GET /subscription", STAFF | OTHER_CENTER_ADMIN),
    Expectation("GET /reports/attendance", ADMIN | OTHER_CENTER_ADMIN, build_report_request),
    Expectation("GET /reports/attendance/export", ADMIN | OTHER_CENTER_ADMIN, build_report_request),
]
