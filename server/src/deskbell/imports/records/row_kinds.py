"""Tells the rows of a list that are about a student from its headings, notes and totals."""

import re
from dataclasses import dataclass

from deskbell.imports.cells.contacts import has_phone
from deskbell.imports.cells.names import is_name_like
from deskbell.imports.cells.schedules import has_explicit_time
from deskbell.imports.cells.text import build_word_set, fold_text, has_letter, split_words
from deskbell.imports.cells.vocabulary import is_staff_label, is_subject, is_vacancy_label
from deskbell.imports.cells.weekdays import WEEKDAY_BY_FULL_NAME
from deskbell.imports.files.grid import Row
from deskbell.imports.layout.columns import Column, list_values
from deskbell.imports.layout.header_vocabulary import PLURAL_STUDENT_WORDS
from deskbell.imports.layout.headers import EXAMPLE_PATTERN
from deskbell.imports.layout.tables import is_caption
from deskbell.imports.records.record import ImportSkipReason
from deskbell.imports.records.sections import detect_skip_reason, is_total_label, parse_heading

HEADING_WORDS = PLURAL_STUDENT_WORDS | build_word_set("""
    center centre academy tutoring learning list roster schedule class classes group program
    beginners intermediate advanced notes confidential centro academia lista horario grupo notas
    report informe
""")
TEACHER_HEADING_PATTERN = re.compile(r"['’]s? (?:students|kids|class|group)$", re.IGNORECASE)


@dataclass(frozen=True)
class RowClassifier:
    name_columns: list[Column]
    guardian_columns: list[Column]
    slot_columns: list[Column]
    id_columns: list[Column]
    is_spanish: bool

    def detect_skip_reason(self, row: Row) -> ImportSkipReason | None:
        """Return why row is not about a student, or None if it is."""
        texts = row.list_texts()
        name_text = " ".join(dict.fromkeys(list_values(row, self.name_columns)))
        guardian_texts = list_values(row, self.guardian_columns)
        if not texts or EXAMPLE_PATTERN.match(name_text):
            return ImportSkipReason.TITLE
        if len(texts) > 1 and any(map(has_phone, guardian_texts)):
            is_heading = TEACHER_HEADING_PATTERN.search(name_text) or (
                has_explicit_time(name_text) and not is_name_like(name_text)
            )
            return ImportSkipReason.TITLE if is_heading or is_caption(texts) else None
        if is_total_label(texts[0]) or is_total_label(name_text):
            return ImportSkipReason.TOTAL
        if len(texts) == 1:
            is_merged = sum(map(bool, row.cells)) > 1
            return ImportSkipReason.TITLE if is_merged or self.is_heading(name_text) else None
        is_report_line = not guardian_texts and not HEADING_WORDS.isdisjoint(split_words(name_text))
        is_slot = self.starts_with_slot(row) or self.has_slot_as_guardian(row)
        if is_report_line or is_caption(texts) or is_slot:
            return ImportSkipReason.TITLE
        cites_student_by_id = not self.name_columns and list_values(row, self.id_columns)
        if (
            cites_student_by_id
            or not is_vacancy_label(name_text)
            or any(map(has_letter, guardian_texts))
        ):
            return None
        return (
            ImportSkipReason.NO_STUDENT
            if list_values(row, self.slot_columns)
            else ImportSkipReason.TITLE
        )

    def is_heading(self, text: str) -> bool:
        """Return whether text, alone in the name column, is a heading and not a student."""
        return (
            not is_name_like(text)
            or parse_heading(text, self.is_spanish).has_weekday
            or is_subject(text)
            or is_staff_label(text)
            or detect_skip_reason(text) is not None
            or not HEADING_WORDS.isdisjoint(split_words(text))
            or is_sentence(text)
        )

    def starts_with_slot(self, row: Row) -> bool:
        """Return whether the first cell is a weekday or time, outside the schedule columns."""
        text = row.list_texts()[0]
        is_slot = (
            fold_text(text) in WEEKDAY_BY_FULL_NAME or parse_heading(text, self.is_spanish).has_time
        )
        return is_slot and text not in list_values(row, self.slot_columns)

    def has_slot_as_guardian(self, row: Row) -> bool:
        """Return whether a heading such as "Phonics, Tuesday, 4-5" fills the guardian's cells."""
        slot_texts = list_values(row, self.slot_columns)
        heading = parse_heading(
            " | ".join(text for text in row.list_texts() if text not in slot_texts), self.is_spanish
        )
        guardian_text = " | ".join(list_values(row, self.guardian_columns))
        return heading.has_weekday and parse_heading(guardian_text, self.is_spanish).has_time


def is_sentence(text: str) -> bool:
    words = text.split()
    return text.startswith("*") or (len(words) > 2 and words[-1].islower() and not text.islower())
