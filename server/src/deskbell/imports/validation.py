"""Decides whether a record can be imported, and with which guardians."""

from dataclasses import dataclass

from deskbell.api.fields import MAX_NAME_LENGTH
from deskbell.imports.cells.contacts import has_phone
from deskbell.imports.cells.names import build_name_key
from deskbell.imports.records.record import GuardianValue, ImportIssueCode, Issue, Record
from deskbell.imports.snapshot import StaffDirectory

BLOCKING_CODES = frozenset(
    {
        ImportIssueCode.MISSING_NAME,
        ImportIssueCode.INVALID_NAME,
        ImportIssueCode.STAFF_NAME,
        ImportIssueCode.UNCONFIRMED_STUDENT,
        ImportIssueCode.AMBIGUOUS_STUDENT,
    }
)


@dataclass(slots=True)
class Validation:
    guardian_by_phone: dict[str, GuardianValue]
    issues: list[Issue]

    @property
    def is_blocked(self) -> bool:
        return not self.guardian_by_phone or any(
            issue.code in BLOCKING_CODES for issue in self.issues
        )


def validate_record(record: Record, staff: StaffDirectory) -> Validation:
    issues = list(record.issues)
    if name_issue_code := validate_student_name(record, staff):
        issues.insert(0, Issue(name_issue_code))

    guardian_by_phone: dict[str, GuardianValue] = {}
    names_without_phone = []
    for guardian in record.guardians:
        if guardian.invalid_phone_text:
            issues.append(Issue(ImportIssueCode.INVALID_PHONE, guardian.invalid_phone_text))
        elif not guardian.phone:
            names_without_phone.append(guardian.name or guardian.email or "")
        elif is_staff_phone(guardian, staff) and not record.has_edited_guardians:
            issues.append(Issue(ImportIssueCode.THIRD_PARTY_PHONE, guardian.phone))
        else:
            guardian_by_phone.setdefault(guardian.phone, guardian)

    if guardian_by_phone:
        issues += [
            Issue(ImportIssueCode.GUARDIAN_WITHOUT_PHONE, name) for name in names_without_phone
        ]
    elif not any(
        issue.code in (ImportIssueCode.INVALID_PHONE, ImportIssueCode.THIRD_PARTY_PHONE)
        for issue in issues
    ):
        issues.append(Issue(ImportIssueCode.MISSING_PHONE))
    return Validation(guardian_by_phone, issues)


def validate_student_name(record: Record, staff: StaffDirectory) -> ImportIssueCode | None:
    name = record.student_name
    if not name:
        return ImportIssueCode.MISSING_NAME
    if len(name) > MAX_NAME_LENGTH or "@" in name or has_phone(name):
        return ImportIssueCode.INVALID_NAME
    if build_name_key(name) in staff.name_keys and not record.is_edited:
        return ImportIssueCode.STAFF_NAME
    return None


def is_staff_phone(guardian: GuardianValue, staff: StaffDirectory) -> bool:
    """A staff member who is named as the guardian is the student's parent."""
    staff_name_key = staff.name_key_by_phone.get(guardian.phone or "")
    is_other_person = staff_name_key is not None and staff_name_key != build_name_key(guardian.name)
    return guardian.phone == staff.center_phone or is_other_person
