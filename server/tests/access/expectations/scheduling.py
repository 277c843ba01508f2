from tests.access.scenario import (
    ACTIVE_USERS,
    ADMIN,
    ADMIN_OR_DESK,
    GUARDIAN,
    OTHER_CENTER_ADMIN,
    OTHER_FAMILY,
    Expectation,
)
from tests.scheduling.factories import (
    THURSDAY,
    TODAY,
    create_absence,
    create_closure,
    create_request,
)
from tests.support.factories import create_enrollment, create_slot

SLOT_FIELDS = {"startTime": "16:00", "endTime": "17:00", "capacity": 4, "subject": "Math"}
SLOT_BODY = SLOT_FIELDS | {"weekday": THURSDAY}
CLOSURE_BODY = {"startsOn": str(TODAY), "endsOn": str(TODAY)}


def create_own_slot(scenario):
    return create_enrollment(scenario.student, create_slot(scenario.center)).slot


def create_other_slot(scenario):
    return create_slot(scenario.center, weekday=THURSDAY)


def create_pending_request(scenario):
    return create_request(scenario.student, create_own_slot(scenario), create_other_slot(scenario))


def build_list_request(scenario):
    create_pending_request(scenario)
    return {}


def build_slot_request(scenario):
    return {"path": f"/slots/{create_other_slot(scenario).id}", "json": SLOT_BODY}


def build_closure_request(scenario):
    return {"path": f"/closures/{create_closure(scenario.center).id}", "json": CLOSURE_BODY}


def build_enrollment_request(scenario):
    slot = create_own_slot(scenario)
    return {"path": f"/students/{scenario.student.id}/enrollments/{slot.id}", "json": {}}


def build_options_request(scenario):
    slot = create_own_slot(scenario)
    return {"path": f"/students/{scenario.student.id}/switch-options?fromSlotId={slot.id}"}


def build_switch_request(scenario):
    body = {
        "studentId": scenario.student.id,
        "fromSlotId": create_own_slot(scenario).id,
        "toSlotId": create_other_slot(scenario).id,
    }
    return {"json": body}


def build_action_expectation(action, allowed_actors):
    return Expectation(
        f"POST /schedule-requests/<id>/{action}",
        allowed_actors,
        lambda scenario: {
            "path": f"/schedule-requests/{create_pending_request(scenario).id}/{action}",
            "json": {},
        },
    )


EXPECTATIONS = [
    Expectation("GET /slots", ADMIN_OR_DESK | OTHER_CENTER_ADMIN),
    Expectation("POST /slots", ADMIN | OTHER_CENTER_ADMIN, lambda _scenario: {"json": SLOT_BODY}),
    Expectation(
        "POST /slot-batches",
        ADMIN | OTHER_CENTER_ADMIN,
        lambda _scenario: {"json": SLOT_FIELDS | {"weekdays": [THURSDAY]}},
    ),
    Expectation("GET /slots/<id>", ADMIN_OR_DESK, build_slot_request),
    Expectation("PUT /slots/<id>", ADMIN, build_slot_request),
    Expectation("DELETE /slots/<id>", ADMIN, build_slot_request),
    Expectation(
        "GET /students/<id>/enrollments",
        ADMIN_OR_DESK,
        lambda scenario: {"path": f"/students/{scenario.student.id}/enrollments"},
    ),
    Expectation("PUT /students/<id>/enrollments/<slotId>", ADMIN, build_enrollment_request),
    Expectation("DELETE /students/<id>/enrollments/<slotId>", ADMIN, build_enrollment_request),
    Expectation("GET /student-schedules", GUARDIAN | OTHER_FAMILY, build_list_request),
    Expectation(
        "GET /students/<id>/switch-options", ADMIN_OR_DESK | GUARDIAN, build_options_request
    ),
    Expectation(
        "GET /schedule-requests",
        ADMIN_OR_DESK | GUARDIAN | OTHER_FAMILY | OTHER_CENTER_ADMIN,
        build_list_request,
    ),
    Expectation(
        "GET /schedule-requests/pending", ADMIN_OR_DESK | OTHER_CENTER_ADMIN, build_list_request
    ),
    Expectation("POST /schedule-requests", GUARDIAN, build_switch_request),
    build_action_expectation("approve", ADMIN_OR_DESK),
    build_action_expectation("decline", ADMIN_OR_DESK),
    build_action_expectation("withdraw", GUARDIAN),
    Expectation(
        "POST /students/<id>/reported-absences",
        GUARDIAN,
        lambda scenario: {
            "path": f"/students/{scenario.student.id}/reported-absences",
            "json": {"dates": [str(TODAY)]},
        },
    ),
    Expectation(
        "DELETE /reported-absences/<id>",
        GUARDIAN,
        lambda scenario: {"path": f"/reported-absences/{create_absence(scenario.student).id}"},
    ),
    Expectation("GET /closures", ACTIVE_USERS),
    Expectation(
        "POST /closures", ADMIN | OTHER_CENTER_ADMIN, lambda _scenario: {"json": CLOSURE_BODY}
    ),
    Expectation("PUT /closures/<id>", ADMIN, build_closure_request),
    Expectation("DELETE /closures/<id>", ADMIN, build_closure_request),
]
