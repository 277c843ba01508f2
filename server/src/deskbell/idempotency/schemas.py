from typing import Annotated
from uuid import UUID

from pydantic import Field
from pydantic.json_schema import SkipJsonSchema

from deskbell.api.schemas import Schema

KEY_DESCRIPTION = (
    "A repeated key returns the record that it first created, "
    "or 409 idempotency_key_reused if the request differs."
)


class IdempotentBody(Schema):
    idempotency_key: Annotated[UUID | SkipJsonSchema[None], Field(description=KEY_DESCRIPTION)] = (
        None
    )
