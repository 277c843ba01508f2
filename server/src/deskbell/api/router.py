"""Route declaration. A module named *routes.py exports one Router as router."""

from collections.abc import Callable
from functools import partialmethod, wraps
from http import HTTPStatus
from typing import Any, ParamSpec, get_args, get_type_hints

from flask import Response, request
from flask_openapi import APIBlueprint
from pydantic.alias_generators import to_camel

from deskbell.api.access import AccessLevel, AccessPolicy
from deskbell.api.error_handlers import render_api_error
from deskbell.api.schemas import ErrorSchema, Schema
from deskbell.cpu_priority import CpuPriority
from deskbell.errors import ApiError
from deskbell.transaction import begin_transaction

Params = ParamSpec("Params")
ViewResult = Schema | ApiError | Response | None
View = Callable[..., ViewResult]

policy_by_endpoint: dict[str, AccessPolicy] = {}
subprocess_priority_by_endpoint: dict[str, CpuPriority] = {}


class Router:
    """A group of routes with one OpenAPI tag, which is also the app's cache tag.

    A view takes path, query, body or form schemas and runs in one transaction. Its name is the
    operationId, and its return annotation is the response schema. An ApiError that a view raises
    rolls the transaction back; one that it returns is sent after the commit.
    """

    def __init__(self, tag: str, *, is_documented: bool = True) -> None:
        self.blueprint = APIBlueprint(
            tag,
            __name__,
            abp_tags=[{"name": tag}],
            abp_responses={"422": ErrorSchema, "4XX": ErrorSchema, "503": ErrorSchema},
            doc_ui=is_documented,
        )

    def add_route(
        self,
        method: str,
        rule: str,
        *,
        access: AccessPolicy,
        status: int = HTTPStatus.OK,
        media_type: str | None = None,
        subprocess_priority: CpuPriority | None = None,
    ) -> Callable[[View], View]:
        """Return a view decorator.

        media_type describes a view that returns a flask.Response. subprocess_priority marks a view
        that reads or writes a whole file, which production serves in a subprocess.
        """

        def register_view(view: View) -> View:
            endpoint = f"{self.blueprint.name}.{view.__name__}"
            policy_by_endpoint[endpoint] = access
            if subprocess_priority:
                subprocess_priority_by_endpoint[endpoint] = subprocess_priority
            getattr(self.blueprint, method)(
                rule,
                operation_id=to_camel(view.__name__),
                responses=describe_responses(view, status, media_type),
                security=None if access.level is AccessLevel.PUBLIC else [{"bearer": []}],
            )(wrap_in_transaction(view, status))
            return view

        return register_view

    get = partialmethod(add_route, "get")
    post = partialmethod(add_route, "post")
    put = partialmethod(add_route, "put")
    patch = partialmethod(add_route, "patch")
    delete = partialmethod(add_route, "delete")


def get_request_policy() -> AccessPolicy | None:
    return policy_by_endpoint.get(request.endpoint or "")


def wrap_in_transaction(
    view: Callable[Params, ViewResult], status: int
) -> Callable[Params, Response]:
    @wraps(view)
    def run_view(*args: Params.args, **kwargs: Params.kwargs) -> Response:
        with begin_transaction():
            response = render_result(view(*args, **kwargs), status)
        response.headers.setdefault("Cache-Control", "no-store")
        return response

    return run_view


def render_result(result: ViewResult, status: int) -> Response:
    if result is None:
        return Response(status=HTTPStatus.NO_CONTENT)
    if isinstance(result, ApiError):
        return render_api_error(result)
    if isinstance(result, Schema):
        return Response(result.model_dump_json(), status, mimetype="application/json")
    return result


def describe_responses(view: View, status: int, media_type: str | None) -> dict[int, Any]:
    if media_type:
        return {status: {"content": {media_type: {"schema": {"type": "string"}}}}}
    return_type = get_type_hints(view)["return"]
    for result_type in get_args(return_type) or [return_type]:
        if issubclass(result_type, Schema):
            return {status: result_type}
    return {HTTPStatus.NO_CONTENT: None}
