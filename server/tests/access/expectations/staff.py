from deskbell.models.memberships import Role
from tests.access.scenario import ADMIN, OTHER_CENTER_ADMIN, STAFF, Expectation
from tests.support import factories


def build_resend_request(scenario):
    invited_member = factories.create_staff_member(scenario.center, Role.TUTOR, user=None)
    return {"path": f"/staff-members/{invited_member.id}/invite"}


EXPECTATIONS = [
    Expectation("GET /staff-members", STAFF | OTHER_CENTER_ADMIN),
    Expectation(
        "POST /staff-members",
        ADMIN | OTHER_CENTER_ADMIN,
        lambda _scenario: {"json": {"name": "Lena", "email": "lena@example.com", "role": "desk"}},
    ),
    Expectation(
        "PATCH /staff-members/<id>",
        ADMIN,
        lambda scenario: {"path": f"/staff-members/{scenario.tutor.id}", "json": {"role": "admin"}},
    ),
    Expectation("POST /staff-members/<id>/invite", ADMIN, build_resend_request),
    Expectation(
        "POST /staff-members/<id>/deactivate",
        ADMIN,
        lambda scenario: {"path": f"/staff-members/{scenario.tutor.id}/deactivate"},
    ),
    Expectation(
        "POST /staff-members/<id>/reactivate",
        ADMIN,
        lambda scenario: {"path": f"/staff-members/{scenario.tutor.id}/reactivate"},
    ),
]
