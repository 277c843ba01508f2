"""Joins records that have a schedule to the records that have the same student's contacts."""

from collections import defaultdict
from dataclasses import replace
from functools import cached_property

from deskbell.imports.cells.names import build_loose_name_key, build_name_key
from deskbell.imports.cells.text import split_words
from deskbell.imports.records.record import GuardianValue, ImportIssueCode, ImportSkipReason, Record

LookupKey = tuple[str, str]


class ContactDirectory:
    """The records of tables that have a phone column, by the values that other tables can cite."""

    def __init__(self, records: list[Record]) -> None:
        self.records = records

    @cached_property
    def records_by_key(self) -> dict[LookupKey, list[Record]]:
        records_by_key = defaultdict(list)
        for record in self.records:
            for key in {*list_citation_keys(record), *list_family_keys(record)}:
                records_by_key[key].append(record)
        return records_by_key

    def has_name(self, name: str) -> bool:
        return ("name", build_loose_name_key(name)) in self.records_by_key

    def find_records(self, keys: list[LookupKey]) -> list[Record]:
        """Return the records of the first key that has any. Skipped ones are a last resort."""
        records = next(filter(None, map(self.records_by_key.get, keys)), [])
        return [record for record in records if not record.skip_reason] or records


def list_student_keys(record: Record) -> list[LookupKey]:
    """Return the keys under which record looks for its student, the most exact first."""
    name_key = build_loose_name_key(record.student_name)
    # An "ID" can be a mere row number, so beside a name it only tells namesakes apart.
    return (
        [("id_and_name", f"{record.source_student_id} {name_key}"), ("name", name_key)]
        if name_key
        else [("id", record.source_student_id)]
    )


def list_citation_keys(record: Record) -> list[LookupKey]:
    """Return the keys under which other records can find record."""
    if not record.student_name:
        return [("guardian_of_id", record.source_student_id)] if record.source_student_id else []
    keys = list_student_keys(record) + list_short_name_keys(record.student_name)
    return [*keys, ("id", record.source_student_id)] if record.source_student_id else keys


def list_short_name_keys(name: str) -> list[LookupKey]:
    """Return the keys of "Mary", "Mary Kate", "Mary M." and "Mary Moss" for "Mary Kate Moss"."""
    words = split_words(name)
    given_names = [" ".join(words[:count]) for count in range(1, len(words))]
    return [
        ("short_name", f"{given_name} {ending}".strip())
        for count, given_name in enumerate(given_names, start=1)
        for ending in ("", words[count][0], words[-1][0], words[-1])
    ]


def list_family_keys(record: Record) -> list[LookupKey]:
    keys = [("family_id", record.source_family_id)]
    keys += [("guardian", build_loose_name_key(guardian.name)) for guardian in record.guardians]
    return [key for key in keys if key[1]]


def is_one_family(records: list[Record]) -> bool:
    """Return whether records have a phone in common, or are all without one."""
    phone_sets = [set(record.list_phones()) for record in records]
    return bool(set.intersection(*phone_sets)) or not any(phone_sets)


def link_records(schedule_records: list[Record], directory: ContactDirectory) -> None:
    """Move each schedule record's values to its student's contact record, or give it guardians."""
    unmatched_record_by_key: dict[tuple[str, str], Record] = {}
    used_family_records: list[Record] = []
    for record in schedule_records:
        if record.skip_reason or record.list_phones() or link_to_student(record, directory):
            continue
        if family_records := find_family_records(record, directory):
            record.guardians = tuple(
                dict.fromkeys(list_guardians(family_records, record.student_name))
            )
            record.skip_reason = family_records[0].skip_reason
            used_family_records += family_records
        elif record.student_name:
            # The admin then adds the missing phone once, and not on each of the student's rows.
            key = (build_name_key(record.student_name), record.source_student_id)
            first_record = unmatched_record_by_key.setdefault(key, record)
            if first_record is not record and first_record.guardians == record.guardians:
                merge_record(record, first_record)
    for family_record in used_family_records:
        if not family_record.student_name:
            family_record.skip_reason = family_record.skip_reason or ImportSkipReason.MERGED


def find_family_records(record: Record, directory: ContactDirectory) -> list[Record]:
    id_keys = [("family_id", record.source_family_id), ("guardian_of_id", record.source_student_id)]
    if family_records := directory.find_records(id_keys):
        return family_records
    # On a sheet of parents' phones, a column headed "Name" can hold the students' names.
    names = [guardian.name for guardian in record.guardians] or [record.student_name]
    family_records = directory.find_records(
        [("guardian", build_loose_name_key(name)) for name in names]
    )
    if not record.guardians:
        family_records = [family for family in family_records if not family.student_name]
    return family_records if family_records and is_one_family(family_records) else []


def list_guardians(family_records: list[Record], student_name: str) -> list[GuardianValue]:
    return [
        replace(guardian, name="") if guardian.name == student_name else guardian
        for family in family_records
        for guardian in family.guardians
    ]


def link_to_student(record: Record, directory: ContactDirectory) -> bool:
    """Return whether directory has record's student, or several students that it could be."""
    matches = directory.find_records(list_student_keys(record))
    is_short_name = not matches
    if is_short_name:
        matches = directory.find_records(
            [("short_name", " ".join(split_words(record.student_name)))]
        )
    if not matches:
        return False
    is_one_name = len({build_loose_name_key(match.student_name) for match in matches}) == 1
    is_row_per_guardian = (
        len({match.source_student_id for match in matches}) == 1 and matches[0].source_student_id
    )
    if not is_one_name or not (is_one_family(matches) or is_row_per_guardian):
        record.add_issue(ImportIssueCode.AMBIGUOUS_STUDENT)
    elif matches[0].skip_reason:
        record.skip_reason = matches[0].skip_reason
    else:
        if is_short_name:
            record.add_issue(ImportIssueCode.SHORT_NAME_MATCH, record.student_name)
        merge_record(record, matches[0])
    return True


def merge_record(source: Record, target: Record) -> None:
    target.slots = tuple(dict.fromkeys(target.slots + source.slots))
    target.issues = tuple(dict.fromkeys(target.issues + source.issues))
    target.grade = target.grade or source.grade
    target.notes = target.notes or source.notes
    source.skip_reason = ImportSkipReason.MERGED


def copy_omitted_guardians(records: list[Record]) -> None:
    """Complete the rows of a student whose contacts are typed only on their first row."""
    previous_record = None
    for record in records:
        if (
            previous_record
            and not record.list_phones()
            and is_continuation(record, previous_record)
        ):
            record.guardians = previous_record.guardians
            record.add_issue(ImportIssueCode.COPIED_GUARDIANS)
        previous_record = record


def is_continuation(record: Record, previous_record: Record) -> bool:
    known_names = {guardian.name for guardian in previous_record.guardians}
    return (
        bool(record.student_name and previous_record.list_phones())
        and build_name_key(record.student_name) == build_name_key(previous_record.student_name)
        and all(
            guardian.name in known_names and not guardian.invalid_phone_text
            for guardian in record.guardians
        )
    )


def share_guardians_by_student_id(records: list[Record]) -> None:
    """Join the rows of an export that repeats a student, under one ID, for each guardian."""
    first_record_by_key: dict[tuple[str, str], Record] = {}
    for record in records:
        if record.source_student_id and record.list_phones() and not record.skip_reason:
            key = (record.source_student_id, build_name_key(record.student_name))
            first_record = first_record_by_key.setdefault(key, record)
            join_guardians(record, first_record)


def join_guardians(record: Record, earlier_record: Record) -> None:
    """Give two records of one student a guardian in common, which is what identifies a student."""
    if not is_one_family([earlier_record, record]):
        record.guardians += tuple(
            guardian for guardian in earlier_record.guardians if guardian.phone
        )[:1]
