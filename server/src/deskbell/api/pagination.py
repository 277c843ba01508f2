"""Keyset pagination, newest first."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from dataclasses import dataclass
from datetime import datetime
from typing import Annotated, Generic
from uuid import UUID

from pydantic import Field, TypeAdapter
from sqlalchemy import Select, tuple_
from sqlalchemy.orm import InstrumentedAttribute

from deskbell.api.fields import Instant
from deskbell.api.schemas import Schema
from deskbell.errors import FieldValidationError
from deskbell.extensions import db
from deskbell.rows import EntityT

CURSOR_ADAPTER = TypeAdapter(tuple[Instant, UUID])


class PageQuery(Schema):
    cursor: str | None = None
    limit: Annotated[int, Field(ge=1, le=100)] = 30


@dataclass(frozen=True)
class Page(Generic[EntityT]):
    items: list[EntityT]
    next_cursor: str | None


def fetch_page(
    statement: Select[EntityT], sort_column: InstrumentedAttribute[datetime], query: PageQuery
) -> Page[EntityT]:
    """Return the rows of statement after query.cursor, by descending sort_column and id."""
    id_column = sort_column.parent.class_.id
    if query.cursor:
        statement = statement.where(tuple_(sort_column, id_column) < decode_cursor(query.cursor))
    statement = statement.order_by(sort_column.desc(), id_column.desc()).limit(query.limit + 1)
    rows = list(db.session.scalars(statement))
    if len(rows) <= query.limit:
        return Page(rows, None)
    last_row = rows[query.limit - 1]
    return Page(rows[: query.limit], encode_cursor(getattr(last_row, sort_column.key), last_row.id))


def encode_cursor(sort_value: datetime, row_id: UUID) -> str:
    return urlsafe_b64encode(CURSOR_ADAPTER.dump_json((sort_value, row_id))).decode()


def decode_cursor(cursor: str) -> tuple[datetime, UUID]:
    try:
        return CURSOR_ADAPTER.validate_json(urlsafe_b64decode(cursor))
    except ValueError as error:
        raise FieldValidationError("cursor", "invalid_cursor") from error
