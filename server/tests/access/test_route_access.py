"""Calls every route as every actor. Each feature declares its routes in expectations/."""

import pytest

from deskbell.discovery import import_modules
from tests.access.scenario import Actor, Scenario

DENIAL_STATUSES = {401, 403, 404, 423}
OUTSIDERS = {Actor.ANONYMOUS, Actor.OTHER_FAMILY, Actor.OTHER_CENTER_ADMIN}

EXPECTATIONS = [
    expectation
    for module in import_modules("tests.access.expectations")
    for expectation in module.EXPECTATIONS
]


def list_allowed_cases(actors):
    return [
        pytest.param(expectation, actor, id=f"{expectation.route} as {actor}")
        for expectation in EXPECTATIONS
        for actor in sorted(expectation.allowed_actors & set(actors))
    ]


def build_request_arguments(expectation, scenario):
    method, rule = expectation.route.split()
    return {"method": method, "path": rule} | expectation.build_request(scenario)


def send_request(expectation, scenario, actor):
    arguments = build_request_arguments(expectation, scenario)
    client = scenario.create_actor_client(actor)
    return client.open(**arguments | expectation.build_caller_request(client))


def test_every_route_has_an_expectation(app):
    routes = {
        f"{method} {rule.rule}"
        for rule in app.url_map.iter_rules()
        for method in rule.methods - {"HEAD", "OPTIONS"}
    }

    assert routes == {expectation.route for expectation in EXPECTATIONS}


@pytest.mark.usefixtures("database")
@pytest.mark.parametrize("expectation", EXPECTATIONS, ids=lambda expectation: expectation.route)
def test_route_admits_exactly_its_allowed_actors(expectation):
    status_by_actor = {
        actor: send_request(expectation, Scenario(), actor).status_code for actor in Actor
    }

    admitted_actors = {actor for actor, status in status_by_actor.items() if status < 400}
    denied_actors = {
        actor for actor, status in status_by_actor.items() if status in DENIAL_STATUSES
    }
    assert admitted_actors == expectation.allowed_actors, status_by_actor
    assert denied_actors == set(Actor) - expectation.allowed_actors, status_by_actor


@pytest.mark.usefixtures("database")
@pytest.mark.parametrize(("expectation", "actor"), list_allowed_cases(OUTSIDERS))
def test_response_to_outsider_contains_nothing_about_the_family(expectation, actor):
    scenario = Scenario()

    response = send_request(expectation, scenario, actor)

    assert b"Okafor" not in response.data
    assert str(scenario.student.id).encode() not in response.data


@pytest.mark.usefixtures("database")
@pytest.mark.parametrize(("expectation", "actor"), list_allowed_cases({Actor.TUTOR}))
def test_response_to_tutor_contains_no_guardian_phone(expectation, actor):
    scenario = Scenario()

    response = send_request(expectation, scenario, actor)

    assert scenario.guardian.phone.encode() not in response.data
