"""Helpers that read query results."""

from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import Result, Select

from deskbell.errors import NotFoundError
from deskbell.extensions import db
from deskbell.models.base import Entity

EntityT = TypeVar("EntityT", bound=Entity)


def fetch_or_404(statement: Select[EntityT], resource_name: str, resource_id: UUID) -> EntityT:
    """Return the row of statement, which the caller has scoped. Raises NotFoundError."""
    row = db.session.scalar(statement)
    if row is None:
        raise NotFoundError(resource_name, resource_id)
    return row


def list_row_dicts(result: Result[*tuple[Any, ...]]) -> list[dict[str, Any]]:
    """Return the rows by column name. Row._asdict and RowMapping look the names up for each row."""
    column_names = list(result.keys())
    return [dict(zip(column_names, row, strict=True)) for row in result.all()]
