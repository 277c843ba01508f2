"""Finds the tables of a sheet, and their header rows."""

from dataclasses import dataclass, field
from itertools import takewhile
from statistics import median_high

from deskbell.imports.cells.contacts import find_emails, has_phone
from deskbell.imports.cells.text import fold_text, is_placeholder
from deskbell.imports.files.grid import Row, Sheet, build_row, validate_table_count
from deskbell.imports.layout.contents import Content, classify_value
from deskbell.imports.layout.header_rows import parse_headers
from deskbell.imports.layout.header_vocabulary import CAPTION_WORDS
from deskbell.imports.layout.headers import (
    EXAMPLE_PATTERN,
    NAME_TOPICS,
    Header,
    Owner,
    Topic,
)

MAX_TITLE_ROW_COUNT = 30
MIN_SLOTS_PER_UNKNOWN_CELL = 3
MAX_TITLE_ROWS_WITH_CONTACTS = 2
VALUE_CONTENTS = (
    Content.WEEKDAY,
    Content.TIME,
    Content.SCHEDULE,
    Content.NUMBER,
    Content.GRADE,
    Content.DATE,
)


@dataclass
class Table:
    sheet: Sheet
    # The sheet's index of the table's first column, where tables are side by side.
    column_offset: int = 0
    title_rows: list[Row] = field(default_factory=list)
    header_rows: list[Row] = field(default_factory=list)
    headers: list[Header] = field(default_factory=list)
    body_rows: list[Row] = field(default_factory=list)

    def get_header(self, column_index: int) -> Header:
        return self.headers[column_index] if column_index < len(self.headers) else Header()


def find_tables(sheet: Sheet) -> list[Table]:
    """Return tables that together hold every row of sheet."""
    tables = split_vertically(sheet, sheet.rows, 0)
    offsets = find_repeated_block_offsets(tables[0].headers, tables[0].header_rows)
    if not offsets:
        return tables
    return [
        table
        for start_index, end_index in zip(offsets, [*offsets[1:], None], strict=True)
        for table in split_vertically(
            sheet, slice_rows(sheet.rows, start_index, end_index), start_index
        )
    ]


def split_vertically(sheet: Sheet, rows: list[Row], column_offset: int) -> list[Table]:
    tables = [Table(sheet, column_offset)]
    header_cells: list[str] = []
    for row_index, row in enumerate(rows):
        table = tables[-1]
        if row.cells == header_cells:
            table.header_rows.append(row)
        elif can_start_table(table, rows, row_index) and is_header_row(
            row, is_first=not table.body_rows or not table.headers
        ):
            tables.append(start_table(table, row))
            validate_table_count(len(tables))
            header_cells = row.cells
        else:
            table.body_rows.append(row)
    if tables[0].body_rows:
        extract_titles_and_header(tables[0])
    return [table for table in tables if table.header_rows or table.body_rows]


def can_start_table(table: Table, rows: list[Row], row_index: int) -> bool:
    """A header is near the top of the sheet, or follows a blank row, a caption or a header."""
    if not table.body_rows or (not table.headers and row_index < MAX_TITLE_ROW_COUNT):
        return True
    previous_row = rows[row_index - 1]
    return rows[row_index].number > previous_row.number + 1 or is_title_row(previous_row)


def is_title_row(row: Row) -> bool:
    texts = row.list_texts()
    return len(texts) == 1 or is_caption(texts)


def is_caption(texts: list[str]) -> bool:
    """Return whether texts are a label and its value, such as "Day:" and "Tuesday"."""
    return texts[0].endswith(":") or (len(texts) == 2 and fold_text(texts[0]) in CAPTION_WORDS)


def has_contact_details(row: Row) -> bool:
    return any(
        has_phone(text) or find_emails(text)
        for text in (EXAMPLE_PATTERN.sub("", cell) for cell in row.cells)
    )


def is_header_row(row: Row, *, is_first: bool) -> bool:
    """Return whether row is a header. Below another table's rows, the evidence must be stronger."""
    if len(row.list_texts()) < 2 or has_contact_details(row):
        return False
    headers = [header for header in parse_headers(row.cells) if header.text]
    labels = [header for header in headers if header.topic and not header.is_slot]
    slot_headers = [header for header in headers if header.is_slot]
    unknown_count = sum(
        not header.is_recognized and not header.schedule.parts for header in headers
    )
    if is_slot_series(slot_headers) and (
        labels or unknown_count * MIN_SLOTS_PER_UNKNOWN_CELL <= len(slot_headers)
    ):
        return True
    if len({(header.topic, header.owner) for header in labels}) < 2:
        return False
    if any(header.topic is Topic.PHONE for header in labels):
        return is_first or len(labels) >= unknown_count
    # "Student 2, Parent 2" is a row of values without a phone.
    has_name_label = any(
        header.topic in NAME_TOPICS and not header.text[-1].isdigit() for header in labels
    )
    has_time_label = any(header.topic in (Topic.TIME, Topic.SCHEDULE) for header in labels)
    has_enough_labels = len(labels) > (min(unknown_count, 2) if is_first else unknown_count * 2)
    return (has_name_label or has_time_label) and has_enough_labels and not slot_headers


def is_slot_series(slot_headers: list[Header]) -> bool:
    """A header has several slots of one kind. A row of values has a weekday, a start and an end."""
    kinds = {(header.schedule.has_weekday, header.schedule.has_time) for header in slot_headers}
    is_start_and_end = len(slot_headers) == 2 and all(
        part.weekday is None and part.time_range and not part.time_range.end
        for header in slot_headers
        for part in header.schedule.parts
    )
    # "4:00 Ana Ruiz" is a cell of a timetable.
    has_names = any(
        header.schedule.unknown_text and not (header.topic or header.schedule.has_weekday)
        for header in slot_headers
    )
    return len(kinds) == 1 and len(slot_headers) >= 2 and not (is_start_and_end or has_names)


def start_table(previous_table: Table, header_row: Row) -> Table:
    """Return the table of header_row, with its titles and group names taken from previous_table."""
    table = Table(previous_table.sheet, previous_table.column_offset, header_rows=[header_row])
    rows_above = previous_table.body_rows
    if not rows_above:
        rows_above += previous_table.title_rows + previous_table.header_rows
        previous_table.title_rows, previous_table.header_rows, previous_table.headers = [], [], []

    group_cells = None
    if rows_above and is_group_row(rows_above[-1], header_row):
        table.header_rows.append(rows_above.pop())
        group_cells = table.header_rows[-1].cells
    table.headers = parse_headers(header_row.cells, group_cells)

    are_all_titles = (
        not previous_table.headers
        and sum(map(is_data_row, rows_above)) <= MAX_TITLE_ROWS_WITH_CONTACTS
    )
    while rows_above and (are_all_titles or is_title_row(rows_above[-1])):
        table.title_rows.append(rows_above.pop())
    table.title_rows.reverse()
    return table


def is_data_row(row: Row) -> bool:
    return len(row.list_texts()) > 1 and has_contact_details(row)


def is_group_row(row: Row, header_row: Row) -> bool:
    """Return whether row has group names, such as "Mother" above "Name" and "Phone"."""
    texts = row.list_texts()
    if row.number != header_row.number - 1 or has_contact_details(row):
        return False
    groups = [header for header in parse_headers(texts) if header.is_recognized]
    if len(texts) == 1:
        names_adult = any(group.owner in (Owner.GUARDIAN, Owner.THIRD_PARTY) for group in groups)
        return names_adult and not row.cells[0] and len(texts[0].split()) <= 2
    # Adjacent cells such as "Monday" and "4:00 PM" describe the whole table.
    spans_columns = row.cells != texts or not all(header_row.cells[: len(texts)])
    has_merged_label = row.cells[0] == header_row.cells[0]
    return len(groups) >= 2 and (spans_columns or has_merged_label) and not is_caption(texts)


def extract_titles_and_header(table: Table) -> None:
    """Split a table without a known header. Plain words above phones or times are its header."""
    top_rows = table.body_rows[:MAX_TITLE_ROW_COUNT]
    usual_text_count = median_high(len(row.list_texts()) for row in top_rows)
    table.title_rows = list(
        takewhile(
            lambda row: len(row.list_texts()) * 2 <= usual_text_count and not is_data_row(row),
            top_rows,
        )
    )
    table.body_rows = table.body_rows[len(table.title_rows) :]

    first_row = table.body_rows[0]
    phone_indexes = {
        index for row in top_rows for index, cell in enumerate(row.cells) if has_phone(cell)
    }
    has_phone_label = any(not is_placeholder(first_row.get_cell(index)) for index in phone_indexes)
    has_values = has_contact_details(first_row) or any(
        classify_value(text) in VALUE_CONTENTS for text in first_row.list_texts()
    )
    headers = parse_headers(first_row.cells)
    # One day's timetable has "Time", and then a teacher's or a room's name above each column.
    has_time_label = any(header.topic in (Topic.TIME, Topic.SCHEDULE) for header in headers[:1])
    if (has_phone_label or has_time_label) and not has_values:
        table.header_rows = [table.body_rows.pop(0)]
        table.headers = headers


def find_repeated_block_offsets(headers: list[Header], header_rows: list[Row]) -> list[int]:
    """Return where each block starts, if the header row is several copies of one header."""
    if not any(header.topic is Topic.PHONE for header in headers):
        return []
    labels = [(index, fold_text(cell)) for index, cell in enumerate(header_rows[0].cells) if cell]
    offsets = [index for index, label in labels if label == labels[0][1]]
    texts = [label for _, label in labels]
    is_repeated = len(offsets) > 1 and texts == texts[: len(texts) // len(offsets)] * len(offsets)
    has_one_owner = len({headers[offset].owner for offset in offsets}) == 1
    return [0, *offsets[1:]] if is_repeated and has_one_owner else []


def slice_rows(rows: list[Row], start_index: int, end_index: int | None) -> list[Row]:
    sliced_rows = (
        build_row(
            row.number,
            row.cells[start_index:end_index],
            tuple(index - start_index for index in row.struck_column_indexes),
        )
        for row in rows
    )
    return [row for row in sliced_rows if row]
