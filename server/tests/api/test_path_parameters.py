import re


def test_malformed_path_parameter_is_a_client_error_on_every_route(
    app, admin_client, guardian_client
):
    routes = [
        (method, re.sub("<[^>]+>", "malformed", rule.rule))
        for rule in app.url_map.iter_rules()
        if rule.arguments
        for method in rule.methods - {"HEAD", "OPTIONS"}
    ]

    unexpected_routes = [
        (method, path)
        for method, path in routes
        for client in (admin_client, guardian_client)
        if client.open(path, method=method, json={}).status_code not in (403, 422)
    ]

    assert unexpected_routes == []
