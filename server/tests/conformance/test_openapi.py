"""Sends Schemathesis's valid and invalid requests to every operation, as each role.

The access expectations supply a request that succeeds. Its ids and a random part of its fields
replace the generated ones, so that a request gets past the 404 and reaches the rules.
"""

import json
import os
from random import Random
from urllib.parse import parse_qsl, urlsplit

import pytest
import schemathesis
from flask import current_app
from hypothesis import HealthCheck, Phase, given, settings, strategies
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from deskbell.extensions import limiter
from dev.export_openapi import OUTPUT_PATH
from tests.access.scenario import GUARDIAN, STAFF, Scenario
from tests.access.test_route_access import EXPECTATIONS, build_request_arguments
from tests.support.clients import create_new_staff_client

EXAMPLE_COUNT = int(os.environ.get("SCHEMATHESIS_EXAMPLE_COUNT", "4"))
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
EXPECTATION_BY_LABEL = {
    expectation.route.replace("<", "{").replace(">", "}"): expectation
    for expectation in EXPECTATIONS
}

schema = schemathesis.openapi.from_path(OUTPUT_PATH).exclude(path="/socket.io/")
OPERATIONS = [result.ok() for result in schema.get_all_operations()]


def mix_values(generated, valid, random):
    if isinstance(generated, list) and isinstance(valid, list) and valid:
        return [mix_values(item, valid[0], random) for item in generated]
    if not (isinstance(generated, dict) and isinstance(valid, dict)):
        return generated
    mixed = dict(generated)
    for name, valid_value in valid.items():
        valid_probability = 0.9 if name.endswith(("Id", "Ids")) else 0.5
        if random.random() < valid_probability:
            mixed[name] = valid_value
        elif name in generated:
            mixed[name] = mix_values(generated[name], valid_value, random)
    return mixed


def get_body_fields(request):
    """Return the JSON body of request, or its form without the files."""
    if "json" in request:
        return json.loads(json.dumps(request["json"], default=str))
    return {
        name: value for name, value in request.get("data", {}).items() if isinstance(value, str)
    }


def build_case(generated_case, valid_request, random):
    url = urlsplit(valid_request["path"])
    _endpoint, path_parameters = current_app.url_map.bind("").match(url.path, generated_case.method)
    valid_query = dict(parse_qsl(url.query)) | valid_request.get("query_string", {})
    return generated_case.operation.Case(
        path_parameters=path_parameters,
        query=mix_values(generated_case.query, valid_query, random),
        body=mix_values(generated_case.body, get_body_fields(valid_request), random),
        media_type=generated_case.media_type,
    )


def list_actors(expectation):
    """Return every role, and None, a user without a membership, if the route admits no role."""
    roles = sorted(STAFF | GUARDIAN)
    return roles if expectation.allowed_actors.intersection(roles) else [*roles, None]


def prepare_request(expectation, actor):
    """Return a valid request on new records, and the token of actor."""
    scenario = Scenario()
    arguments = build_request_arguments(expectation, scenario)
    client = scenario.create_actor_client(actor) if actor else create_new_staff_client()
    return arguments | expectation.build_caller_request(client), client.token


def send_case(app, case, token):
    limiter.reset()
    with app.app_context():
        return case.call(app=app, headers={"Authorization": f"Bearer {token}"})


@pytest.mark.usefixtures("database")
@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
def test_response_is_documented_and_not_a_server_error(app, operation):
    expectation = EXPECTATION_BY_LABEL[operation.label]
    random = Random(operation.label)
    prepared_by_actor = {}

    @settings(
        max_examples=EXAMPLE_COUNT if operation.body or operation.query else 1,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    @given(
        strategies.one_of(operation.as_strategy(generation_mode=mode) for mode in GenerationMode)
    )
    def send_as_each_role(generated_case):
        for actor in list_actors(expectation):
            if actor not in prepared_by_actor:
                prepared_by_actor[actor] = prepare_request(expectation, actor)
            valid_request, token = prepared_by_actor[actor]
            case = build_case(generated_case, valid_request, random)

            response = send_case(app, case, token)

            case.validate_response(response, checks=CHECKS)
            if case.method != "GET" and response.status_code not in (403, 422):
                # The request may have changed its records, or ended its auth session.
                del prepared_by_actor[actor]

    send_as_each_role()
