from tests.access.scenario import ACTIVE_USERS, EVERYONE, Expectation

EXPECTATIONS = [
    Expectation("GET /health", EVERYONE),
    Expectation("GET /profile", ACTIVE_USERS),
]
