"""Refuses a file whose names have lost their accents to a wrong character set."""

import re

from deskbell.imports.files.grid import ImportFileError
from deskbell.imports.records.record import Record

GARBLED_LETTER_PATTERN = re.compile(
    r"""
    \ufffd
    # UTF-8 read as Windows-1252
    | [ÃÄÅ][¡-¿€‚„…†‡ˆ‰‹‘“•–—˜™›] | [a-z]Ã | â€
    # Mac Roman read as Windows-1252
    | [a-z][ŽŸŠ] | \b[A-Z][ŽŸŠ][a-z] | [A-Za-z][‡ˆ‰‹™•][a-z]
    # Its ñ and ó are dashes, so these match only where a real name has none.
    | [aeu]–[aeo] | \b[A-Z]—[a-z] | [a-z]—n\b
    # Its í is an apostrophe, which many real names have, so these match only whole common names.
    | (?<![\w’])
      (?:Garc’a|Mar’a|Sof’a|Luc’a|Mej’a|Mat’as|El’as|D’az|R’os|Rodr’guez|Mart’nez|Ram’rez)\b
    """,
    re.VERBOSE,
)


def validate_name_characters(records: list[Record]) -> None:
    """One garbled name refuses the whole file, whose other names can be garbled undetectably."""
    for record in records:
        names = [record.student_name, *(guardian.name for guardian in record.guardians)]
        garbled_name = next(filter(is_garbled, names), None)
        if garbled_name and not record.skip_reason:
            raise ImportFileError(
                "import_garbled_name",
                f"row {record.row_number} has a name in a wrong character set",
                {"rowNumber": record.row_number, "name": garbled_name},
            )


def is_garbled(name: str) -> bool:
    return not name.isascii() and GARBLED_LETTER_PATTERN.search(name) is not None
