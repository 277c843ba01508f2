from tests.access.scenario import (
    ACTIVE_USERS,
    ADMIN,
    GUARDIAN,
    OTHER_CENTER_ADMIN,
    OTHER_FAMILY,
    Expectation,
)
from tests.announcements.factories import ANNOUNCEMENT_TEXT, create_announcement


def build_path(scenario):
    return f"/announcements/{create_announcement(scenario.center).id}"


EXPECTATIONS = [
    Expectation("GET /announcements", ACTIVE_USERS),
    Expectation("GET /unread-announcement-count", GUARDIAN | OTHER_FAMILY),
    Expectation(
        "POST /announcements",
        ADMIN | OTHER_CENTER_ADMIN,
        lambda _scenario: {"json": ANNOUNCEMENT_TEXT},
    ),
    Expectation(
        "GET /announcements/<id>",
        ACTIVE_USERS - OTHER_CENTER_ADMIN,
        lambda scenario: {"path": build_path(scenario)},
    ),
    Expectation(
        "PUT /announcements/<id>",
        ADMIN,
        lambda scenario: {"path": build_path(scenario), "json": ANNOUNCEMENT_TEXT},
    ),
    Expectation(
        "DELETE /announcements/<id>", ADMIN, lambda scenario: {"path": build_path(scenario)}
    ),
    Expectation(
        "PUT /announcements/<id>/read",
        GUARDIAN | OTHER_FAMILY,
        lambda scenario: {"path": f"{build_path(scenario)}/read"},
    ),
]
