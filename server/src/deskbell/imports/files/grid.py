"""The cell grid that every file format is read into, and its limits."""

from dataclasses import dataclass

from deskbell.errors import UnprocessableError

MAX_FILE_BYTES = 10 * 1024 * 1024
MAX_UNZIPPED_BYTES = 100 * 1024 * 1024
MAX_ROW_COUNT = 50_000
# The header does not count against MAX_ROW_COUNT.
HEADER_ROW_ALLOWANCE = 1
MAX_COLUMN_COUNT = 200
MAX_CELL_LENGTH = 5_000
MAX_TABLE_COUNT = 500


@dataclass(slots=True)
class Row:
    """A row with at least one non-empty cell. number is 1-based, as spreadsheets show it."""

    number: int
    cells: list[str]
    struck_column_indexes: tuple[int, ...] = ()
    # The cells that are part of a merged range that starts on an earlier row.
    continued_column_indexes: frozenset[int] = frozenset()

    def get_cell(self, column_index: int) -> str:
        return self.cells[column_index] if column_index < len(self.cells) else ""

    def list_texts(self) -> list[str]:
        """Return the distinct non-empty cells, so that a merged range counts once."""
        return list(dict.fromkeys(filter(None, self.cells)))


@dataclass
class Sheet:
    name: str
    rows: list[Row]
    is_hidden: bool = False


class ImportFileError(UnprocessableError):
    """The uploaded file cannot be imported."""


def validate_row_count(row_count: int) -> None:
    if row_count > MAX_ROW_COUNT + HEADER_ROW_ALLOWANCE:
        raise ImportFileError(
            "import_too_many_rows",
            f"file has more than {MAX_ROW_COUNT} rows",
            {"limit": MAX_ROW_COUNT},
        )


def validate_table_count(table_count: int) -> None:
    if table_count > MAX_TABLE_COUNT:
        raise ImportFileError(
            "import_too_many_tables",
            f"file has more than {MAX_TABLE_COUNT} tables",
            {"limit": MAX_TABLE_COUNT},
        )


def build_row(
    number: int, cells: list[str], struck_column_indexes: tuple[int, ...] = ()
) -> Row | None:
    """Return the row without trailing empty cells, or None if it is empty."""
    while cells and not cells[-1]:
        cells.pop()
    if not cells:
        return None
    if len(cells) > MAX_COLUMN_COUNT:
        raise ImportFileError(
            "import_too_many_columns",
            f"row {number} has {len(cells)} columns, limit is {MAX_COLUMN_COUNT}",
            {"limit": MAX_COLUMN_COUNT},
        )
    if max(map(len, cells)) > MAX_CELL_LENGTH:
        raise ImportFileError(
            "import_cell_too_long",
            f"row {number} has a cell of more than {MAX_CELL_LENGTH} characters",
            {"rowNumber": number},
        )
    return Row(number, cells, struck_column_indexes)
