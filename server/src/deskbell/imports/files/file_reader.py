"""Chooses a reader by the file's content. Its name and media type are often wrong."""

import re

from deskbell.imports.files.csv_reader import read_csv
from deskbell.imports.files.grid import ImportFileError, Sheet
from deskbell.imports.files.xlsx_reader import read_xlsx

ZIP_SIGNATURE = b"PK\x03\x04"
COMPOUND_FILE_SIGNATURE = b"\xd0\xcf\x11\xe0"
PDF_SIGNATURE = b"%PDF"
ENCRYPTED_STREAM_NAME = "EncryptedPackage".encode("utf-16-le")
NUMBERS_ENTRY_NAME = b"Index/Document.iwa"
# PNG, JPEG, GIF, HEIC, gzip, RTF, HTML or XML, and JSON.
OTHER_FORMAT_PATTERN = re.compile(
    rb"\x89PNG|\xff\xd8\xff|GIF8|.{4}ftyp|\x1f\x8b|\{\\rtf|\s*<(?:[?!]|html|table)|\[?\s*\{\s*\"",
    re.DOTALL,
)


def read_sheets(content: bytes) -> list[Sheet]:
    """Return the non-empty sheets of a CSV or XLSX file. Raises ImportFileError."""
    validate_format(content)
    sheets = read_xlsx(content) if content.startswith(ZIP_SIGNATURE) else [read_csv(content)]
    filled_sheets = [sheet for sheet in sheets if sheet.rows]
    if not filled_sheets:
        raise ImportFileError("import_empty_file", "file has no non-empty cell")
    return filled_sheets


def validate_format(content: bytes) -> None:
    if content.startswith(COMPOUND_FILE_SIGNATURE):
        if ENCRYPTED_STREAM_NAME in content:
            raise ImportFileError("import_password_protected", "workbook is encrypted")
        raise ImportFileError("import_xls_format", "file is a legacy Office document")
    if content.startswith(PDF_SIGNATURE):
        raise ImportFileError("import_pdf_format", "file is a PDF")
    if content.startswith(ZIP_SIGNATURE) and NUMBERS_ENTRY_NAME in content:
        raise ImportFileError("import_numbers_format", "file is a Numbers document")
    if OTHER_FORMAT_PATTERN.match(content):
        raise ImportFileError("import_unsupported_format", "file is neither CSV nor XLSX")
