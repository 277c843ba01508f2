"""Conversion of query results."""

from typing import Any

from sqlalchemy import Result


def list_row_dicts(result: Result[*tuple[Any, ...]]) -> list[dict[str, Any]]:
    """Return the rows by column name. Row._asdict and RowMapping look the names up for each row."""
    column_names = list(result.keys())
    return [dict(zip(column_names, row, strict=True)) for row in result.all()]
