from deskbell.models.roster import PickupContact
from tests.access.scenario import (
    ACTIVE_USERS,
    ADMIN,
    ADMIN_OR_DESK,
    OTHER_CENTER_ADMIN,
    Expectation,
)
from tests.support import factories

PERSON_BODY = {"name": "Fiona McKay", "phone": "+44 20 7946 0958"}


def build_student_request(suffix="", json=None):
    return lambda scenario: {"path": f"/students/{scenario.student.id}{suffix}", "json": json}


def build_guardian_request(suffix="", json=None):
    return lambda scenario: {"path": f"/guardians/{scenario.guardian.id}{suffix}", "json": json}


def build_unlink_request(scenario):
    return {"path": f"/students/{scenario.student.id}/guardians/{scenario.guardian.id}"}


def build_contact_request(scenario):
    contact = factories.save_row(PickupContact(student_id=scenario.student.id, name="Ruth Okafor"))
    path = f"/students/{scenario.student.id}/pickup-contacts/{contact.id}"
    return {"path": path, "json": PERSON_BODY}


EXPECTATIONS = [
    Expectation("GET /students", ACTIVE_USERS),
    Expectation(
        "POST /students",
        ADMIN_OR_DESK | OTHER_CENTER_ADMIN,
        lambda _scenario: {"json": {"name": "Isla McKay", "guardians": [PERSON_BODY]}},
    ),
    Expectation("PATCH /students/<id>", ADMIN, build_student_request(json={"grade": "4"})),
    Expectation("DELETE /students/<id>", ADMIN, build_student_request()),
    Expectation(
        "POST /students/<id>/guardians", ADMIN, build_student_request("/guardians", PERSON_BODY)
    ),
    Expectation("DELETE /students/<id>/guardians/<guardianId>", ADMIN, build_unlink_request),
    Expectation(
        "PUT /students/<id>/pickup-restriction",
        ADMIN,
        build_student_request("/pickup-restriction", {"pickupRestriction": "Only her mother"}),
    ),
    Expectation(
        "POST /students/<id>/pickup-contacts",
        ADMIN,
        build_student_request("/pickup-contacts", PERSON_BODY),
    ),
    Expectation("PUT /students/<id>/pickup-contacts/<contactId>", ADMIN, build_contact_request),
    Expectation("DELETE /students/<id>/pickup-contacts/<contactId>", ADMIN, build_contact_request),
    Expectation("PUT /guardians/<id>", ADMIN, build_guardian_request(json=PERSON_BODY)),
    Expectation("POST /guardians/<id>/invite", ADMIN_OR_DESK, build_guardian_request("/invite")),
    Expectation("DELETE /guardians/<id>/invite", ADMIN, build_guardian_request("/invite")),
    Expectation(
        "GET /guardians/<id>/invite-text", ADMIN_OR_DESK, build_guardian_request("/invite-text")
    ),
    Expectation("GET /bulk-invite", ADMIN_OR_DESK | OTHER_CENTER_ADMIN),
    Expectation("POST /bulk-invite", ADMIN_OR_DESK | OTHER_CENTER_ADMIN),
]
