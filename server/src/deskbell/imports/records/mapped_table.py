"""A table with its column mapping and the readers for its cells."""

import re
from dataclasses import dataclass, replace
from functools import cached_property

from deskbell.imports.files.grid import Row
from deskbell.imports.layout.columns import (
    GUARDIAN_FIELDS,
    Column,
    ImportField,
    filter_columns,
)
from deskbell.imports.layout.header_vocabulary import GUARDIAN_WORDS
from deskbell.imports.layout.headers import Owner
from deskbell.imports.layout.tables import Table
from deskbell.imports.records.guardians import PhoneFinder
from deskbell.imports.records.record import ImportSkipReason, Record
from deskbell.imports.records.sections import Section, apply_heading
from deskbell.imports.records.slots import SlotReader

MAX_SOURCE_TEXT_LENGTH = 300
OBSOLETE_SHEET_PATTERN = re.compile(
    r"(?<!year.)(?<!years.)\bold\W*$|\b(?:obsolete|do not use|no usar)\b", re.IGNORECASE
)


@dataclass
class MappedTable:
    table: Table
    sheet_index: int
    columns: list[Column]
    is_spanish: bool
    slot_reader: SlotReader
    find_phones: PhoneFinder

    @cached_property
    def initial_section(self) -> Section:
        """What the sheet's name and the table's titles state."""
        is_obsolete = OBSOLETE_SHEET_PATTERN.search(self.table.sheet.name)
        section = Section(skip_reason=ImportSkipReason.INACTIVE if is_obsolete else None)
        for text in (
            self.table.sheet.name,
            *(" | ".join(row.list_texts()) for row in self.table.title_rows),
        ):
            next_section = apply_heading(section, text, self.is_spanish)
            section = replace(
                next_section, skip_reason=section.skip_reason or next_section.skip_reason
            )
        # A sheet named "Tutor schedule" with a "Parent" column is not a list of staff.
        if section.skip_reason is ImportSkipReason.STAFF and self.has_family_headers():
            return Section(section.defaults)
        return Section(section.defaults, section.skip_reason)

    def has_family_headers(self) -> bool:
        """Return whether the table has parents, or has students and nobody else's contacts."""
        guardian_columns = filter_columns(self.columns, *GUARDIAN_FIELDS)
        if guardian_columns:
            return any(column.header.words & GUARDIAN_WORDS for column in guardian_columns)
        return any(column.header.owner is Owner.STUDENT for column in self.columns)

    def has_field(self, *fields: ImportField) -> bool:
        return bool(filter_columns(self.columns, *fields))

    def create_record(
        self, row: Row, skip_reason: ImportSkipReason | None = None, index_in_row: int = 0
    ) -> Record:
        return Record(
            key=f"{self.sheet_index}-{row.number}-{self.table.column_offset}-{index_in_row}",
            sheet_name=self.table.sheet.name,
            row_number=row.number,
            source_text=" · ".join(row.list_texts()).replace("\n", ", ")[:MAX_SOURCE_TEXT_LENGTH],
            skip_reason=skip_reason,
        )
