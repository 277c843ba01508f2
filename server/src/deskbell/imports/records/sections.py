"""What sheet names, titles and headings state about the rows below them."""

import re
from dataclasses import dataclass, replace
from itertools import takewhile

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
    OFFICE_WORDS,
    STAFF_WORDS,
    has_staff_word,
    is_active_label,
)
from deskbell.imports.cells.weekdays import WEEKDAY_BY_NAME, has_full_weekday_name
from deskbell.imports.layout.header_vocabulary import STUDENT_WORDS
from deskbell.imports.layout.tables import is_caption
from deskbell.imports.records.record import ImportSkipReason

LIST_WORDS = build_word_set("""
    list directory contact contacts phone phones numbers info information our and team roster
    schedule shifts hours availability lista directorio contactos telefonos de del y horario
""")
STAFF_LIST_WORDS = STAFF_WORDS | {"personal", "emergency", "emergencia", "vendors"}
# Before a weekday, one of these marks the center's hours or a print date, and not a session.
NOTICE_WORDS = build_word_set("""
    updated printed exported generated revised created office open closed holiday due call hours
    actualizado impreso generado oficina abierto cerrado atencion
""")
MAX_SUBJECT_WORD_COUNT = 3
INACTIVE_SECTION = r"(?:wait(?:ing)?[ -]?list|lista de espera|cancell?ed|cancelad[oa]|interested)"
INACTIVE_SECTION_PATTERN = re.compile(rf"^\W*{INACTIVE_SECTION}|{INACTIVE_SECTION}\W*$")
UNSCHEDULED_PATTERN = re.compile(
    r"\b(?:(?:un|not (?:yet )?|to be )(?:scheduled|assigned|placed)|tb[ad]|drop.?ins?"
    r"|no (?:class|session|schedule)|sin (?:horario|grupo|asignar))\b"
)
TOTAL_PATTERN = re.compile(
    r"(?:grand |sub-?)?total|(?:head)?count\b|sum[a:]|sum$|average|number of|# of"
    r"|\d+ (?:students?|kids|children|enrolled|alumn[oa]s?|estudiantes?|ninos|rows|records)\b"
    r"|.* (?:sub)?total:?$|(?:spots|seats|spaces|capacity|plazas|cupos)\b"
    r"|(?:tax|vat|gst|hst|discounts?|descuentos?|iva(?=.*%))[\W\d]*$"
)


@dataclass(frozen=True)
class Section:
    defaults: tuple[SlotPart, ...] = ()
    skip_reason: ImportSkipReason | None = None
    # Whether a heading was not understood, so that the defaults may be wrong.
    is_uncertain: bool = False
    # The latest heading that had only a subject. It applies to the weekday headings below it.
    subject: str = ""


def is_total_label(text: str) -> bool:
    return TOTAL_PATTERN.match(fold_text(text)) is not None


def detect_skip_reason(heading: str) -> ImportSkipReason | None:
    """Return why the rows under a heading such as "Staff" or "Waitlist" are not students."""
    words = {word for word in split_words(heading) if not word.isdigit()} - LIST_WORDS
    if words - OFFICE_WORDS and words <= STAFF_LIST_WORDS and not has_phone(heading):
        return ImportSkipReason.STAFF
    remainder, match_count = INACTIVE_PATTERN.subn("", fold_text(remove_annotations(heading)))
    other_words = set(filter(str.isalpha, split_words(remainder))) - LIST_WORDS - STUDENT_WORDS
    is_inactive = (match_count and not other_words) or INACTIVE_SECTION_PATTERN.search(
        fold_text(heading)
    )
    return ImportSkipReason.INACTIVE if is_inactive else None


def parse_heading(text: str, is_spanish: bool) -> Schedule:
    """Return the slot parts of a heading, without numbers and initials that only look like them."""
    if not NOTICE_WORDS.isdisjoint(
        takewhile(lambda word: word not in WEEKDAY_BY_NAME, split_words(text))
    ):
        return Schedule()
    schedule = parse_schedule(PHONE_PATTERN.sub("", text) if has_phone(text) else text, is_spanish)
    is_certain = not schedule.unknown_text
    if schedule.has_time_range:
        has_time = has_explicit_time(text) or schedule.has_weekday or is_certain
    else:
        has_time = has_explicit_time(text) and not has_date(text)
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
    return replace(
        schedule, parts=tuple(dict.fromkeys(part for part in parts if part != SlotPart()))
    )


def apply_heading(section: Section, text: str, is_spanish: bool) -> Section:
    """Return the section that starts at the heading text."""
    if skip_reason := detect_skip_reason(text):
        return replace(section, skip_reason=skip_reason)
    heading = parse_heading(text, is_spanish)
    if heading.has_weekday or heading.has_time:
        parts = complete_parts(heading.parts, list_inherited_parts(section, heading, text))
        parts = complete_parts(parts, (SlotPart(subject=section.subject),))
        return Section(parts, is_uncertain=heading.is_ambiguous, subject=section.subject)
    if heading.parts and len(split_words(text)) <= MAX_SUBJECT_WORD_COUNT:
        return Section(
            complete_parts(heading.parts, section.defaults), subject=heading.parts[0].subject
        )
    if UNSCHEDULED_PATTERN.search(fold_text(text)):
        return Section()
    if not has_explicit_time(text) and (has_staff_word(text) or is_total_label(text)):
        return section
    is_student_list = is_active_label(text) or not STUDENT_WORDS.isdisjoint(split_words(text))
    return replace(
        section, skip_reason=None if is_student_list else section.skip_reason, is_uncertain=True
    )


def list_inherited_parts(section: Section, heading: Schedule, text: str) -> tuple[SlotPart, ...]:
    """A time heading keeps the weekday above it, and a "Days:" caption keeps the time above it."""
    if not heading.has_weekday:
        return tuple(SlotPart(part.weekday) for part in section.defaults)
    if is_caption(text.split(" | ")):
        return tuple(SlotPart(time_range=part.time_range) for part in section.defaults)
    return ()
