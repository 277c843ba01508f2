from tests.access.scenario import ADMIN, OTHER_CENTER_ADMIN, Expectation
from tests.imports.factories import build_upload, create_import_job

CONTENT = b"Student,Phone\nMaya Okafor,415-555-0132\n"


def request_job(suffix="", **arguments):
    return lambda scenario: {
        "path": f"/imports/{create_import_job(scenario.center, CONTENT).id}{suffix}",
        **arguments,
    }


EXPECTATIONS = [
    Expectation("GET /imports", ADMIN | OTHER_CENTER_ADMIN),
    Expectation(
        "POST /imports",
        ADMIN | OTHER_CENTER_ADMIN,
        lambda _scenario: {"data": build_upload(b"Student,Phone\nAna Ruiz,415-555-0101\n")},
    ),
    Expectation("GET /imports/<id>", ADMIN, request_job()),
    Expectation("PATCH /imports/<id>", ADMIN, request_job(json={"slotCapacity": 6})),
    Expectation(
        "PATCH /imports/<id>/rows/<rowKey>",
        ADMIN,
        request_job("/rows/0-2-0-0", json={"grade": "3"}),
    ),
    Expectation("POST /imports/<id>/confirm", ADMIN, request_job("/confirm")),
    Expectation("DELETE /imports/<id>", ADMIN, request_job()),
]
