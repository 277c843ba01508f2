"""Base classes of request and response schemas."""

from functools import cache
from typing import Any
from uuid import UUID

from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel


class Schema(BaseModel):
    """A camelCase JSON object. Class names are global in the OpenAPI file, so each is unique."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        populate_by_name=True,
        serialize_by_alias=True,
        hide_input_in_errors=True,
    )

    @classmethod
    @cache
    def model_json_schema(cls, **options: Any) -> dict[str, Any]:  # type: ignore[override]  # noqa: ANN401
        """Cached, because flask-openapi calls this for each query string that it parses."""
        return super().model_json_schema(**options)


class ResponseSchema(Schema):
    """A schema that model_validate can also read from a model's attributes."""

    model_config = ConfigDict(
        from_attributes=True, json_schema_serialization_defaults_required=True
    )


class IdPath(Schema):
    id: UUID


class ErrorSchema(ResponseSchema):
    code: str
    message: str
    details: dict[str, object]
