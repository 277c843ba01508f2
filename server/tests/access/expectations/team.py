from deskbell.models.memberships import Role
from tests.access.scenario import ADMIN, OTHER_CENTER_ADMIN, STAFF, Actor, Expectation
from tests.support.factories import create_staff_member
from tests.team import factories

ANY_STAFF = STAFF | OTHER_CENTER_ADMIN
# The tutor owns the requested records.
OWNER = frozenset({Actor.TUTOR})


def request_record(path_template, create_record, **arguments):
    return lambda scenario: {
        "path": path_template.format(create_record(scenario.tutor).id),
        **arguments,
    }


def build_shift_update(scenario):
    return {
        "path": f"/shifts/{factories.create_shift(scenario.tutor).id}",
        "json": factories.SHIFT_TIMES | {"staffId": None},
    }


def build_take_request(scenario):
    requester = create_staff_member(scenario.center, Role.TUTOR)
    return {"path": f"/cover-requests/{factories.create_cover_request(requester).id}/take"}


def build_photo_request(scenario):
    certification = factories.create_certification(scenario.tutor)
    return {"path": f"/certification-photos/{certification.file_id}"}


EXPECTATIONS = [
    Expectation("GET /shifts", ADMIN | OTHER_CENTER_ADMIN),
    Expectation("GET /me/shifts", ANY_STAFF),
    Expectation(
        "GET /shift-conflicts",
        ADMIN,
        lambda scenario: {"query_string": factories.build_shift_body(scenario.tutor)},
    ),
    Expectation(
        "POST /shifts", ADMIN, lambda scenario: {"json": factories.build_shift_body(scenario.tutor)}
    ),
    Expectation("PUT /shifts/<id>", ADMIN, build_shift_update),
    Expectation("DELETE /shifts/<id>", ADMIN, request_record("/shifts/{}", factories.create_shift)),
    Expectation("GET /cover-requests", ANY_STAFF),
    Expectation(
        "POST /cover-requests",
        OWNER | ADMIN,
        lambda scenario: {"json": {"shiftId": factories.create_shift(scenario.tutor).id}},
    ),
    Expectation("POST /cover-requests/<id>/take", STAFF, build_take_request),
    Expectation(
        "POST /cover-requests/<id>/cancel",
        OWNER | ADMIN,
        request_record("/cover-requests/{}/cancel", factories.create_cover_request),
    ),
    Expectation("GET /availability", ANY_STAFF),
    Expectation("PUT /me/availability", ANY_STAFF, lambda _scenario: {"json": {"items": []}}),
    Expectation("GET /time-off", ANY_STAFF),
    Expectation(
        "POST /time-off",
        ANY_STAFF,
        lambda _scenario: {"json": {"from": "2027-02-01", "to": "2027-02-03"}},
    ),
    Expectation(
        "DELETE /time-off/<id>", OWNER, request_record("/time-off/{}", factories.create_time_off)
    ),
    Expectation(
        "POST /time-off/<id>/approve",
        ADMIN,
        request_record("/time-off/{}/approve", factories.create_time_off, json={}),
    ),
    Expectation(
        "POST /time-off/<id>/decline",
        ADMIN,
        request_record("/time-off/{}/decline", factories.create_time_off),
    ),
    Expectation("GET /certifications", ANY_STAFF),
    Expectation(
        "POST /certifications",
        OWNER | ADMIN,
        lambda scenario: {
            "data": factories.build_certification_form(staffId=str(scenario.tutor.id))
        },
    ),
    Expectation(
        "PUT /certifications/<id>",
        OWNER | ADMIN,
        request_record(
            "/certifications/{}",
            factories.create_certification,
            data=factories.build_certification_form(),
        ),
    ),
    Expectation(
        "DELETE /certifications/<id>",
        OWNER | ADMIN,
        request_record("/certifications/{}", factories.create_certification),
    ),
    Expectation("GET /certification-photos/<id>", OWNER | ADMIN, build_photo_request),
    Expectation("GET /team-posts", ANY_STAFF),
    Expectation("POST /team-posts", ANY_STAFF, lambda _scenario: {"json": {"body": "Hello"}}),
    Expectation(
        "DELETE /team-posts/<id>",
        OWNER | ADMIN,
        request_record("/team-posts/{}", factories.create_team_post),
    ),
]
