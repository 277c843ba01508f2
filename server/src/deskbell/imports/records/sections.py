"""What sheet names, titles and headings state about the rows below them."""

import re
from dataclasses import dataclass, replace

from deskbell.imports.cells.contacts import PHONE_PATTERN, has_phone
from deskbell.imports.cells.dates import has_date
from deskbell.imports.cells.names import remove_annotations
from deskbell.imports.cells.schedules import (
    Schedule,
    SlotPart,
    complete_parts,
    has_explicit_time,
    parse_schedule,
)
from deskbell.imports.cells.text import build_word_set, fold_text, split_words
from deskbell.imports.cells.vocabulary import (
    INACTIVE_PATTERN,
    STAFF_WORDS,
    has_staff_word,
    is_active_label,
)
from deskbell.imports.cells.weekdays import has_full_weekday_name
from deskbell.imports.layout.header_vocabulary import STUDENT_WORDS
from deskbell.imports.records.record import ImportSkipReason

LIST_WORDS = build_word_set("""
    list directory contact contacts phone phones numbers info information our and team roster
    schedule shifts hours availability lista directorio contactos telefonos de del y horario
""")
STAFF_LIST_WORDS = STAFF_WORDS | {"personal", "emergency", "emergencia", "vendors"}
# A line with one of these gives the center's hours or a print date, and not a session.
NOTICE_WORDS = build_word_set("""
    updated printed exported generated revised created office open closed holiday due call
    actualizado impreso generado oficina abierto cerrado atencion
""")
MAX_SUBJECT_WORD_COUNT = 2
WAITLIST_PATTERN = re.compile(
    r"^\W*(?:wait(?:ing)?[ -]?list|lista de espera)|wait(?:ing)?[ -]?list\W*$"
)
TOTAL_PATTERN = re.compile(
    r"(?:grand |sub-?)?total|(?:head)?count\b|sum[a:]|sum$|average|number of|# of"
    r"|\d+ (?:students?|kids|children|enrolled|alumn[oa]s?|estudiantes?|ninos|rows|records)\b"
    r"|.* (?:sub)?total:?$"
)


@dataclass(frozen=True)
class Section:
    defaults: tuple[SlotPart, ...] = ()
    skip_reason: ImportSkipReason | None = None
    # A heading that was not understood, and that may have ended the defaults.
    unclear_heading: str = ""


def is_total_label(text: str) -> bool:
    return TOTAL_PATTERN.match(fold_text(text)) is not None


def detect_skip_reason(heading: str) -> ImportSkipReason | None:
    """Return why the rows under a heading such as "Staff" or "Waitlist" are not students."""
    words = {word for word in split_words(heading) if not word.isdigit()} - LIST_WORDS
    if words and words <= STAFF_LIST_WORDS:
        return ImportSkipReason.STAFF
    remainder, match_count = INACTIVE_PATTERN.subn("", fold_text(remove_annotations(heading)))
    if (
        match_count
        and set(filter(str.isalpha, split_words(remainder))) <= LIST_WORDS | STUDENT_WORDS
    ):
        return ImportSkipReason.INACTIVE
    return ImportSkipReason.INACTIVE if WAITLIST_PATTERN.search(fold_text(heading)) else None


def parse_heading(text: str, is_spanish: bool) -> Schedule:
    """Return the slot parts of a heading, without numbers and initials that only look like them."""
    if not NOTICE_WORDS.isdisjoint(split_words(text)):
        return Schedule()
    schedule = parse_schedule(PHONE_PATTERN.sub("", text) if has_phone(text) else text, is_spanish)
    has_range = any(part.time_range and part.time_range.end for part in schedule.parts)
    is_certain = not schedule.unknown_text
    has_time = (has_explicit_time(text) and (has_range or not has_date(text))) or (
        has_range and (schedule.has_weekday or is_certain)
    )
    has_weekday = schedule.has_weekday and (has_time or is_certain or has_full_weekday_name(text))
    subject = schedule.unknown_text if has_time else ""
    parts = (
        SlotPart(
            part.weekday if has_weekday else None,
            part.time_range if has_time else None,
            part.subject or subject,
        )
        for part in schedule.parts
    )
    return Schedule(tuple(dict.fromkeys(part for part in parts if part != SlotPart())))


def apply_heading(section: Section, text: str, is_spanish: bool) -> Section:
    """Return the section that starts at the heading text."""
    if skip_reason := detect_skip_reason(text):
        return replace(section, skip_reason=skip_reason)
    heading = parse_heading(text, is_spanish)
    if heading.has_weekday:
        return Section(heading.parts)
    if heading.has_time:
        return Section(
            complete_parts(
                heading.parts, tuple(SlotPart(part.weekday) for part in section.defaults)
            )
        )
    if heading.parts and len(text.split()) <= MAX_SUBJECT_WORD_COUNT:
        return Section(complete_parts(heading.parts, section.defaults))
    if has_staff_word(text) or is_total_label(text):
        return section
    is_student_list = is_active_label(text) or not STUDENT_WORDS.isdisjoint(split_words(text))
    return Section(section.defaults, None if is_student_list else section.skip_reason, text)
