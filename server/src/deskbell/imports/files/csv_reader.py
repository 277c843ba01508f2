"""Reads delimited text."""

import csv
import io
import re

from charset_normalizer import from_bytes

from deskbell.imports.cells.text import clean_cell
from deskbell.imports.files.grid import ImportFileError, Row, Sheet, build_row, validate_row_count

DELIMITERS = ",;\t|"
DELIMITER_SAMPLE_LENGTH = 20_000
DELIMITER_DECLARATION_PATTERN = re.compile(r'"?sep=([,;\t|])', re.IGNORECASE)


def read_csv(content: bytes) -> Sheet:
    text = decode_text(content)
    reader = csv.reader(
        io.StringIO(text, newline=None),
        delimiter=detect_delimiter(text),
        skipinitialspace=True,
        # Otherwise an unclosed quote turns the rest of the file into one cell.
        strict=True,
    )
    rows: list[Row] = []
    row_number = 0
    try:
        for row_number, cells in enumerate(reader, start=1):
            if any(cells) and (row := build_row(row_number, list(map(clean_cell, cells)))):
                rows.append(row)
                validate_row_count(len(rows))
    except csv.Error as error:
        raise ImportFileError(
            "import_malformed_row", f"row {row_number + 1}: {error}", {"rowNumber": row_number + 1}
        ) from error
    return Sheet("", rows)


def decode_text(content: bytes) -> str:
    match = from_bytes(content, cp_isolation=["utf_8", "utf_16", "cp1252"]).best()
    if match is None:
        raise ImportFileError(
            "import_unreadable_file", "file is not UTF-8, UTF-16 or Windows-1252 text"
        )
    return str(match)


def detect_delimiter(text: str) -> str:
    if declaration := DELIMITER_DECLARATION_PATTERN.match(text):
        return declaration[1]
    sample = text[:DELIMITER_SAMPLE_LENGTH]
    return max(DELIMITERS, key=lambda delimiter: count_isolated_values(sample, delimiter))


def count_isolated_values(sample: str, delimiter: str) -> int:
    """Count the distinct cells that hold no delimiter. csv.Sniffer fails on title rows."""
    rows = csv.reader(io.StringIO(sample, newline=None), delimiter=delimiter, skipinitialspace=True)
    cells = {cell for row in rows if len(row) > 1 for cell in row}
    return sum(set(cell).isdisjoint(DELIMITERS) for cell in cells)
