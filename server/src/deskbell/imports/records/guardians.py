"""Reads a row's guardians."""

from collections.abc import Callable
from dataclasses import replace
from itertools import zip_longest

from email_validator import EmailNotValidError, validate_email

from deskbell.imports.cells.contacts import (
    PHONE_PATTERN,
    LabeledPhone,
    find_emails,
    has_phone,
    is_third_party_label,
    remove_contact_details,
)
from deskbell.imports.cells.names import (
    extract_annotations,
    is_name_like,
    join_name,
    parse_name,
    parse_names,
    remove_annotations,
)
from deskbell.imports.cells.text import split_words
from deskbell.imports.cells.vocabulary import is_staff_name
from deskbell.imports.files.grid import Row
from deskbell.imports.layout.columns import Column, list_values
from deskbell.imports.layout.header_vocabulary import FAMILY_RELATION_WORDS
from deskbell.imports.records.guardian_columns import GuardianColumns
from deskbell.imports.records.record import GuardianValue, ImportIssueCode, Issue

PhoneFinder = Callable[[str], list[LabeledPhone]]


def read_guardians(
    row: Row, groups: list[GuardianColumns], find_phones: PhoneFinder
) -> tuple[tuple[GuardianValue, ...], tuple[Issue, ...]]:
    guardians: list[GuardianValue] = []
    issues: list[Issue] = []
    for columns in groups:
        guardians += read_guardian_group(row, columns, find_phones, issues)
    return merge_guardians(guardians), tuple(issues)


def read_guardian_group(
    row: Row, columns: GuardianColumns, find_phones: PhoneFinder, issues: list[Issue]
) -> list[GuardianValue]:
    """Return one guardian for each phone in the group's best phone cell."""
    name_texts = list_values(row, columns.names)[:1]
    phone_texts = list_values(row, columns.phones) + [
        text for text in name_texts if has_phone(text)
    ]
    email_texts = list_values(row, columns.emails)
    emails = read_emails(
        email_texts or [text for text in phone_texts + name_texts if "@" in text], issues
    )
    names = read_names("".join(name_texts), " ".join(list_values(row, columns.last_names)))

    phones = next(filter(None, map(find_phones, phone_texts)), [])
    if not phones:
        if not (names or emails or phone_texts):
            return []
        return [
            GuardianValue(
                " & ".join(names), None, next(iter(emails), None), "".join(phone_texts[:1])
            )
        ]

    relations = list_values(row, columns.relations) + list(map(extract_annotations, name_texts))
    is_third_party = (
        any(is_staff_name(remove_annotations(text)) for text in name_texts)
        or is_third_party_label(" ".join(relations))
        or any(is_outside_family(row, column) for column in columns.relations)
    )
    third_party_phones = [phone for phone in phones if is_third_party or phone.is_third_party]
    issues += [
        Issue(ImportIssueCode.THIRD_PARTY_PHONE, phone.phone) for phone in third_party_phones
    ]
    phones = [phone for phone in phones if phone not in third_party_phones]
    phones = [phone for phone in phones if not phone.is_landline] or phones[:1]
    if len(phones) == 1 and len(names) > 1:
        names = [" & ".join(names)]
    return [
        GuardianValue(name or read_label_name(phone.label), phone.phone, email)
        for phone, name, email in zip_longest(phones, names, emails)
        if phone
    ]


def is_outside_family(row: Row, relation_column: Column) -> bool:
    """Where other rows say "Mother" or "Uncle", an unknown relation is not the family's."""

    def is_family_relation(text: str) -> bool:
        return not FAMILY_RELATION_WORDS.isdisjoint(split_words(text))

    is_unknown = not all(map(is_family_relation, list_values(row, [relation_column])))
    return is_unknown and any(map(is_family_relation, relation_column.sample_values))


def read_names(text: str, last_name_text: str) -> list[str]:
    if "@" in text or has_phone(text):
        text = remove_contact_details(text) if len(PHONE_PATTERN.findall(text)) < 2 else ""
    names = parse_names(text)
    if last_name := last_name_text and parse_name(last_name_text):
        return [join_name(name, last_name) for name in names or [""]]
    return names


def read_label_name(label: str) -> str:
    name = label and remove_contact_details(label)
    return parse_name(name) if name[:1].isupper() and is_name_like(name) else ""


def read_emails(texts: list[str], issues: list[Issue]) -> list[str]:
    emails = []
    for text in texts:
        valid_emails = [email for email in find_emails(text) if is_valid_email(email)]
        emails += valid_emails
        if not valid_emails:
            issues.append(Issue(ImportIssueCode.INVALID_EMAIL, text))
    return emails


def is_valid_email(email: str) -> bool:
    try:
        validate_email(email, check_deliverability=False)
    except EmailNotValidError:
        return False
    return True


def merge_guardians(guardians: list[GuardianValue]) -> tuple[GuardianValue, ...]:
    """Keep one guardian for each phone, and join a lone name to a lone phone."""
    if len(guardians) < 2:
        return tuple(guardians)
    lone_name = next(
        (
            guardian
            for guardian in guardians
            if not guardian.phone and not guardian.invalid_phone_text
        ),
        None,
    )
    lone_phone = next(
        (
            guardian
            for guardian in guardians
            if guardian.phone and not (guardian.name and lone_name and lone_name.name)
        ),
        None,
    )
    if lone_name and lone_phone:
        joined = replace(
            lone_phone,
            name=lone_phone.name or lone_name.name,
            email=lone_phone.email or lone_name.email,
        )
        guardians = [
            joined if guardian is lone_phone else guardian
            for guardian in guardians
            if guardian is not lone_name
        ]
    guardian_by_phone: dict[str | int, GuardianValue] = {}
    for index, guardian in enumerate(guardians):
        guardian_by_phone.setdefault(guardian.phone or index, guardian)
    return tuple(guardian_by_phone.values())
