"""Groups contact columns into the sets that describe one guardian each."""

from collections import Counter, defaultdict
from dataclasses import dataclass, replace

from deskbell.imports.layout.columns import (
    GUARDIAN_FIELDS,
    GUARDIAN_NAME_FIELDS,
    Column,
    ImportField,
    filter_columns,
)
from deskbell.imports.layout.headers import PhoneKind


@dataclass(frozen=True)
class GuardianColumns:
    names: list[Column]
    last_names: list[Column]
    # Mobile phones first.
    phones: list[Column]
    emails: list[Column]
    relations: list[Column]


def group_guardian_columns(columns: list[Column]) -> list[GuardianColumns]:
    """Group by the person that a header names. Otherwise the nth phone goes with the nth name."""
    person_keys = list_person_keys(columns)
    occurrence_counts: Counter[tuple[ImportField, PhoneKind]] = Counter()
    columns_by_person: dict[int | str, list[Column]] = defaultdict(list)
    for column in filter_columns(columns, *GUARDIAN_FIELDS):
        person_key = column.header.person_key
        kind = (column.field, column.header.phone_kind)
        if person_key is None:
            person: int | str = occurrence_counts[kind]
        elif person_key in person_keys:
            person = person_keys.index(person_key)
        else:
            person = int(person_key) - 1 if person_key.isdigit() else person_key
        if person_key is None or column.field in GUARDIAN_NAME_FIELDS:
            occurrence_counts[kind] += 1
        columns_by_person[person].append(column)
    return reassign_household_phones(list(map(build_guardian_columns, columns_by_person.values())))


def reassign_household_phones(groups: list[GuardianColumns]) -> list[GuardianColumns]:
    """Beside the phones of two guardians, "Home phone" is only a fallback for the first one."""
    household = next(filter(has_only_household_phones, groups), None)
    parents = [group for group in groups if group.phones and not has_only_household_phones(group)]
    if household is None or len(parents) < 2:
        return groups
    return [
        replace(parents[0], phones=parents[0].phones + household.phones),
        *(group for group in groups if group not in (parents[0], household)),
        replace(household, phones=[]),
    ]


def has_only_household_phones(group: GuardianColumns) -> bool:
    return bool(group.phones) and all(
        column.header.phone_kind in (PhoneKind.HOME, PhoneKind.WORK)
        and column.header.person_key is None
        for column in group.phones
    )


def list_person_keys(columns: list[Column]) -> list[str | None]:
    """Return the key of each guardian in order, including those that have no name column."""
    keys = [column.header.person_key for column in filter_columns(columns, *GUARDIAN_NAME_FIELDS)]
    if not keys:
        return ["mother", "father"]
    return ["1", "2"] if keys == ["2"] else keys


def build_guardian_columns(columns: list[Column]) -> GuardianColumns:
    phone_columns = filter_columns(columns, ImportField.GUARDIAN_PHONE)
    return GuardianColumns(
        names=filter_columns(columns, *GUARDIAN_NAME_FIELDS),
        last_names=filter_columns(columns, ImportField.GUARDIAN_LAST_NAME),
        phones=sorted(phone_columns, key=lambda column: column.header.phone_kind),
        emails=filter_columns(columns, ImportField.GUARDIAN_EMAIL),
        relations=filter_columns(columns, ImportField.GUARDIAN_RELATION),
    )
