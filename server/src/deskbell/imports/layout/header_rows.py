"""Parses a whole header row, in which the cells give each other context."""

from dataclasses import replace

from deskbell.imports.cells.schedules import Schedule, complete_parts
from deskbell.imports.cells.text import split_words
from deskbell.imports.cells.weekdays import ENGLISH_NAMES, WEEKDAY_BY_NAME
from deskbell.imports.layout import header_vocabulary as vocabulary
from deskbell.imports.layout.headers import Header, Owner, parse_header

# Runs of initials, each with the weekday that it starts on.
WEEKDAY_INITIALS = (("smtwtfs", 0), ("dlmmjvs", 0), ("mtwtfss", 1), ("lmmjvsd", 1))
MIN_INITIAL_COUNT = 4


def is_spanish_header_row(cells: list[str]) -> bool:
    has_spanish_word = not vocabulary.SPANISH_WORDS.isdisjoint(split_words(" ".join(cells)))
    return has_spanish_word or {"l", "j"} <= {cell.lower() for cell in cells}


def parse_headers(cells: list[str], group_cells: list[str] | None = None) -> list[Header]:
    """Parse a header row. group_cells is the row of group names above it, if there is one."""
    all_cells = cells + (group_cells or [])
    is_spanish = is_spanish_header_row(all_cells)
    # A Spanish "tutor" is the guardian, unless the parents have columns of their own.
    is_tutor_guardian = is_spanish and not any(
        words & vocabulary.GUARDIAN_WORDS and not words & vocabulary.SPANISH_GUARDIAN_WORDS
        for words in (set(split_words(cell)) for cell in all_cells)
    )
    headers = [
        parse_header(cell, is_spanish, is_tutor_guardian) for cell in expand_weekday_initials(cells)
    ]
    headers = unmark_lone_weekday_code(headers)
    if not group_cells:
        return headers

    headers += [Header()] * (len(group_cells) - len(headers))
    group = Header()
    for index, header in enumerate(headers):
        if index < len(group_cells) and group_cells[index]:
            group = parse_header(group_cells[index], is_spanish, is_tutor_guardian)
        elif not header.text:
            group = Header()
        headers[index] = apply_group(header, group)
    return headers


def expand_weekday_initials(cells: list[str]) -> list[str]:
    """Spell out a run such as M T W T F, in which only the position identifies a weekday."""
    initials = "".join(cell.lower()[0] if len(cell) == 1 else " " for cell in cells)
    for week, first_weekday in WEEKDAY_INITIALS:
        for length in range(len(week), MIN_INITIAL_COUNT - 1, -1):
            if (start_index := initials.find(week[:length])) >= 0:
                names = [
                    ENGLISH_NAMES[(first_weekday + offset) % 7].title() for offset in range(length)
                ]
                return [*cells[:start_index], *names, *cells[start_index + length :]]
    return cells


def unmark_lone_weekday_code(headers: list[Header]) -> list[Header]:
    """With no other weekday in the row, "MI", "M/F" and "H. inicio" are not weekdays."""
    day_headers = [header for header in headers if header.schedule.has_weekday]
    if len({header.schedule.parts for header in day_headers}) > 1 or any(
        header.schedule.has_time or header.words & WEEKDAY_BY_NAME.keys() for header in day_headers
    ):
        return headers
    return [
        replace(header, schedule=Schedule()) if header in day_headers else header
        for header in headers
    ]


def apply_group(header: Header, group: Header) -> Header:
    if header.text in ("", group.text):
        return group
    # "Contact" under "Emergency" is not the guardian.
    is_third_party = group.owner is Owner.THIRD_PARTY and header.owner is Owner.GUARDIAN
    return replace(
        header,
        text=f"{group.text} {header.text}".strip(),
        owner=group.owner if is_third_party else header.owner or group.owner,
        person_key=header.person_key or group.person_key,
        schedule=Schedule(
            complete_parts(header.schedule.parts, group.schedule.parts) or group.schedule.parts
        ),
    )
