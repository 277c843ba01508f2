from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from deskbell.api.fields import Text
from deskbell.api.schemas import ResponseSchema
from deskbell.idempotency.schemas import IdempotentBody
from deskbell.models.team import MAX_POST_LENGTH


class CreateTeamPostBody(IdempotentBody):
    body: Annotated[Text, Field(min_length=1, max_length=MAX_POST_LENGTH)]


class TeamPostSchema(ResponseSchema):
    id: UUID
    author_id: UUID
    author_name: str
    body: str
    created_at: datetime


class TeamPostPageSchema(ResponseSchema):
    items: list[TeamPostSchema]
    next_cursor: str | None
