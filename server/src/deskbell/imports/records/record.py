"""What one source row says about one student."""

from dataclasses import dataclass
from datetime import time
from enum import StrEnum, auto

from deskbell.imports.cells.dates import DateOrder


class ImportIssueCode(StrEnum):
    # These block the row.
    MISSING_NAME = auto()
    INVALID_NAME = auto()
    STAFF_NAME = auto()
    UNCONFIRMED_STUDENT = auto()
    AMBIGUOUS_STUDENT = auto()
    # These block the row if it has no other guardian.
    MISSING_PHONE = auto()
    INVALID_PHONE = auto()
    THIRD_PARTY_PHONE = auto()
    # With these the row is imported as the preview shows it.
    SPLIT_NAMES = auto()
    SHORT_NAME_MATCH = auto()
    POSSIBLE_DUPLICATE = auto()
    UNCLEAR_STATUS = auto()
    STRUCK_THROUGH = auto()
    INVALID_GRADE = auto()
    GUARDIAN_WITHOUT_PHONE = auto()
    INVALID_EMAIL = auto()
    COPIED_GUARDIANS = auto()
    SHARED_PHONE = auto()
    PHONE_OF_MANY_FAMILIES = auto()
    PHONE_ALREADY_INVITED = auto()
    PICKUP_RESTRICTED = auto()
    CUSTODY_NOTE = auto()
    UNREADABLE_SCHEDULE = auto()
    UNCERTAIN_SCHEDULE = auto()
    COPIED_SCHEDULE = auto()
    SINGLE_DATE = auto()
    OVERLAPPING_SLOTS = auto()
    SLOT_OVERFILLED = auto()


class ImportSkipReason(StrEnum):
    HEADER = auto()
    TITLE = auto()
    TOTAL = auto()
    REPEAT = auto()
    INACTIVE = auto()
    INACTIVE_STUDENT = auto()
    ONE_TIME = auto()
    STAFF = auto()
    MERGED = auto()
    NO_STUDENT = auto()
    HIDDEN_SHEET = auto()
    EXCLUDED = auto()


@dataclass(frozen=True, slots=True)
class Issue:
    code: ImportIssueCode
    # The cell text or the name that the issue is about.
    value: str = ""


@dataclass(frozen=True, slots=True)
class GuardianValue:
    name: str = ""
    # E.164, or None if the cell has no valid phone.
    phone: str | None = None
    email: str | None = None
    invalid_phone_text: str = ""


@dataclass(frozen=True, slots=True, order=True)
class SlotValue:
    weekday: int
    start_time: time
    end_time: time
    subject: str = ""


@dataclass(slots=True)
class Record:
    # Identifies the record across changes of the column mapping.
    key: str
    sheet_name: str
    row_number: int
    source_text: str
    student_name: str = ""
    grade: str = ""
    notes: str = ""
    guardians: tuple[GuardianValue, ...] = ()
    slots: tuple[SlotValue, ...] = ()
    issues: tuple[Issue, ...] = ()
    skip_reason: ImportSkipReason | None = None
    source_student_id: str = ""
    source_family_id: str = ""
    is_edited: bool = False
    has_edited_guardians: bool = False

    def list_phones(self) -> list[str]:
        return [guardian.phone for guardian in self.guardians if guardian.phone]

    def add_issue(self, code: ImportIssueCode, value: str = "") -> None:
        if Issue(code, value) not in self.issues:
            self.issues += (Issue(code, value),)


@dataclass(frozen=True)
class ParseSettings:
    country_code: str
    timezone: str
    session_minutes: int = 60
    date_order: DateOrder | None = None


@dataclass
class Assumptions:
    """What the parser had to assume somewhere in the file."""

    is_session_length_assumed: bool = False
    is_meridiem_assumed: bool = False
    # The order applied to dates that fit both orders.
    date_order: DateOrder | None = None
