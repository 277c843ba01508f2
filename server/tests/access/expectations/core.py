from tests.access.scenario import ACTIVE_USERS, EVERYONE, Expectation

EXPECTATIONS = [
    Expectation("GET /health", EVERYONE),
    Expectation("GET /invite", EVERYONE),
    Expectation("GET /invite/staff", EVERYONE),
    Expectation("GET /profile", ACTIVE_USERS),
]
