"""Applies the admin's corrections to records."""

from dataclasses import replace

from deskbell.imports.records.record import (
    GuardianValue,
    ImportIssueCode,
    ImportSkipReason,
    Record,
    SlotValue,
)
from deskbell.imports.schemas import ImportGuardianBody, UpdateImportRowBody
from deskbell.phones import parse_phone

# These report a value that was left out, so they stay until that cell is replaced.
SLOT_LOSS_CODES = {ImportIssueCode.UNREADABLE_SCHEDULE}
GUARDIAN_LOSS_CODES = {ImportIssueCode.INVALID_EMAIL, ImportIssueCode.THIRD_PARTY_PHONE}


def apply_edit(record: Record, edit: UpdateImportRowBody, country_code: str) -> Record:
    """Return record with the cells of edit, and without the warnings that asked for a review."""
    edited = replace(
        record, is_edited=True, skip_reason=ImportSkipReason.EXCLUDED if edit.is_skipped else None
    )
    kept_codes = SLOT_LOSS_CODES | GUARDIAN_LOSS_CODES
    if edit.student_name is not None:
        edited.student_name = edit.student_name
    if edit.grade is not None:
        edited.grade = edit.grade
    if edit.guardians is not None:
        edited.guardians = tuple(
            convert_guardian(guardian, country_code) for guardian in edit.guardians
        )
        edited.has_edited_guardians = True
        kept_codes -= GUARDIAN_LOSS_CODES
    if edit.slots is not None:
        edited.slots = tuple(dict.fromkeys(SlotValue(**dict(slot)) for slot in edit.slots))
        kept_codes -= SLOT_LOSS_CODES
    edited.issues = tuple(issue for issue in record.issues if issue.code in kept_codes)
    return edited


def convert_guardian(body: ImportGuardianBody, country_code: str) -> GuardianValue:
    phone = parse_phone(body.phone, country_code)
    return GuardianValue(body.name, phone, body.email, "" if phone else body.phone)
