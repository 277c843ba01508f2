"""Splits a timetable cell into its students."""

import re
from collections.abc import Callable
from dataclasses import dataclass, replace

from deskbell.imports.cells.contacts import PHONE_PATTERN, has_phone
from deskbell.imports.cells.names import (
    extract_annotations,
    parse_name,
    parse_names,
    remove_annotations,
)
from deskbell.imports.cells.schedules import has_explicit_time
from deskbell.imports.cells.times import CLOCK
from deskbell.imports.cells.vocabulary import (
    is_role_label,
    is_subject,
    is_vacancy_label,
)
from deskbell.imports.records.record import ImportSkipReason
from deskbell.imports.records.students import detect_name_skip_reason

LINE_SEPARATOR_PATTERN = re.compile(r"[\n;]")
# A separator outside brackets. A colon between digits is part of a time.
ITEM_SEPARATOR_PATTERN = re.compile(r"(?:,|:(?!\d\d))(?![^()]*\))")
FIRST_DIGIT_PATTERN = re.compile(r"(?<=\D)\s[-@ ]*(?=\d)")
LEADING_TIME_PATTERN = re.compile(
    rf"^{CLOCK}(?: ?[-–] ?{CLOCK})?(?= (?![ap]\.?m\b)[^\W\d])", re.IGNORECASE
)
TEACHER_SUFFIX_PATTERN = re.compile(r" (?:w/|with )[^,;:(\n\d]*")
DASH_BEFORE_NAME_PATTERN = re.compile(r" [-–—] (?=\D)")


@dataclass(frozen=True)
class Entry:
    name: str
    # A time or subject in the cell, which takes precedence over the row's.
    details: str = ""
    phone_text: str = ""
    skip_reason: ImportSkipReason | None = None


def split_entries(text: str, is_known_name: Callable[[str], bool]) -> list[Entry]:
    """Return the people in a cell. is_known_name tells "Ruiz, Ana" from "Ana, Ben"."""
    entries: list[Entry] = []
    shared_details = ""
    is_after_details = False
    for item in split_items(text, is_known_name):
        phone_text = item if has_phone(item) else ""
        label = PHONE_PATTERN.sub("", item).strip(" -–()") if phone_text else item
        name_text, *time_texts = FIRST_DIGIT_PATTERN.split(remove_annotations(label), maxsplit=1)
        if is_subject(name_text) or name_text[:1].isdigit():
            # A time and a subject in a row both apply to the names after them.
            shared_details = f"{shared_details} {label}" if is_after_details else label
            is_after_details = True
        elif phone_text and not name_text and entries:
            entries[-1] = replace(entries[-1], phone_text=phone_text)
        elif not is_vacancy_label(name_text):
            is_after_details = False
            own_details = " ".join([*time_texts, extract_annotations(label)])
            has_details = is_subject(own_details) or has_explicit_time(own_details)
            details = f"{shared_details} {own_details}" if has_details else shared_details
            skip_reason = detect_name_skip_reason(label)
            entries += [
                Entry(name, details, phone_text, skip_reason) for name in parse_names(name_text)
            ]
    return entries


def split_items(text: str, is_known_name: Callable[[str], bool]) -> list[str]:
    items = []
    for line in LINE_SEPARATOR_PATTERN.split(TEACHER_SUFFIX_PATTERN.sub(" ", text)):
        if is_known_name(parse_name(line)) or is_role_line(line):
            items.append(line)
            continue
        first_item, *other_items = ITEM_SEPARATOR_PATTERN.split(
            LEADING_TIME_PATTERN.sub(r"\g<0>,", line)
        )
        # "Math - Ana" is a subject and a student. "Ana - new" is a student and a remark.
        is_subject_first = is_subject(remove_annotations(first_item))
        items += DASH_BEFORE_NAME_PATTERN.split(first_item) if is_subject_first else [first_item]
        items += other_items
    return [item.strip() for item in items]


def is_role_line(line: str) -> bool:
    """Return whether line is like "Tutor: Lee", and not like "Tutor Lee: Ana, Ben"."""
    label, colon, _ = line.partition(":")
    return bool(colon) and is_role_label(label)
