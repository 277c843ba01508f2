"""The form of a name that the inbox's search compares."""

from sqlalchemy import ColumnElement, Computed, column, func, literal_column
from sqlalchemy.orm import MappedColumn, mapped_column

ACCENTS_AND_APOSTROPHES = r"[\u0300-\u036f\u0027\u2019]"


def build_search_name(name: ColumnElement[str] | str) -> ColumnElement[str]:
    """Remove case, accents and apostrophes, as the app's own searches do."""
    decomposed_name = func.normalize(name, literal_column("NFD"))
    return func.lower(func.regexp_replace(decomposed_name, ACCENTS_AND_APOSTROPHES, "", "g"))


def map_search_name() -> MappedColumn[str]:
    """A column that PostgreSQL derives from the table's name column."""
    return mapped_column(Computed(build_search_name(column("name")), persisted=True), deferred=True)
