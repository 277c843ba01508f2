from tests.access.scenario import ACTIVE_USERS, ADMIN_OR_DESK, OTHER_CENTER_ADMIN, Expectation

GUARDIAN_BODY = {"name": "Fiona McKay", "phone": "(415) 555-0148"}

EXPECTATIONS = [
    Expectation("GET /students", ACTIVE_USERS),
    Expectation(
        "POST /students",
        ADMIN_OR_DESK | OTHER_CENTER_ADMIN,
        lambda _scenario: {"json": {"name": "Isla McKay", "guardians": [GUARDIAN_BODY]}},
    ),
]
