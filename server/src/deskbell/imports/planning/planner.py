"""Applies records to a snapshot of the roster, in memory, and lists what changes."""

from collections import defaultdict
from uuid import uuid4

from deskbell.api.fields import MAX_NAME_LENGTH
from deskbell.imports.cells.names import build_name_key
from deskbell.imports.planning import warnings
from deskbell.imports.planning.plan import (
    ImportChange,
    ImportRowStatus,
    Plan,
    PlannedRow,
    PlanSettings,
)
from deskbell.imports.planning.slot_matching import SlotMatcher
from deskbell.imports.planning.student_matching import StudentMatcher
from deskbell.imports.records.record import (
    GuardianValue,
    ImportIssueCode,
    ImportSkipReason,
    Issue,
    Record,
)
from deskbell.imports.snapshot import GuardianState, RosterSnapshot, SlotState, StudentState
from deskbell.imports.validation import validate_record
from deskbell.models.memberships import InviteStatus

MAX_NOTES_LENGTH = 2000


def build_plan(records: list[Record], snapshot: RosterSnapshot, settings: PlanSettings) -> Plan:
    """Return the plan for records. snapshot is modified into the roster after the import."""
    return Planner(snapshot, settings).plan_records(records)


class Planner:
    def __init__(self, snapshot: RosterSnapshot, settings: PlanSettings) -> None:
        self.snapshot = snapshot
        self.settings = settings
        self.student_matcher = StudentMatcher(snapshot.students)
        self.slot_matcher = SlotMatcher(
            snapshot.slots, settings.default_subject, settings.slot_capacity
        )
        self.plan = Plan(
            new_students=self.student_matcher.created_students,
            new_slots=self.slot_matcher.created_slots,
        )
        self.existing_guardians = set(snapshot.guardians)
        self.guardian_by_phone = {guardian.phone: guardian for guardian in snapshot.guardians}
        self.rows_by_student: dict[StudentState, list[PlannedRow]] = defaultdict(list)
        self.listed_enrollments: set[tuple[StudentState, SlotState]] = set()
        # Where rows disagree, the first value wins. Otherwise each import would change it again.
        self.graded_students: set[StudentState] = set()
        self.named_guardians: set[GuardianState] = set()
        self.emailed_guardians: set[GuardianState] = set()

    def plan_records(self, records: list[Record]) -> Plan:
        valid_rows = []
        for record in records:
            if record.skip_reason:
                self.plan.rows.append(
                    PlannedRow(record, ImportRowStatus.SKIPPED, skip_reason=record.skip_reason)
                )
                continue
            validation = validate_record(record, self.snapshot.staff)
            row = PlannedRow(record, ImportRowStatus.BLOCKED, tuple(validation.issues))
            self.plan.rows.append(row)
            if not validation.is_blocked:
                self.student_matcher.add_row(record.student_name, validation.guardian_by_phone)
                valid_rows.append((row, validation.guardian_by_phone))
        for row, guardian_by_phone in valid_rows:
            self.plan_row(row, guardian_by_phone)

        unlisted_enrollments = self.list_unlisted_enrollments()
        self.plan.unlisted_enrollment_count = len(unlisted_enrollments)
        if self.settings.replaces_slots:
            for student, slot in unlisted_enrollments:
                self.end_enrollment(student, slot)
        self.plan.students = list(self.rows_by_student)
        self.snapshot.students += self.plan.new_students
        self.apply_capacities()
        warnings.add_warnings(self.plan, self.rows_by_student, self.snapshot.students)
        return self.plan

    def plan_row(self, row: PlannedRow, guardian_by_phone: dict[str, GuardianValue]) -> None:
        student = self.student_matcher.match_student(row.record.student_name, guardian_by_phone)
        if student is None:
            row.issues += (Issue(ImportIssueCode.AMBIGUOUS_STUDENT),)
            return
        if not student.active:
            row.status, row.skip_reason, row.issues = (
                ImportRowStatus.SKIPPED,
                ImportSkipReason.INACTIVE_STUDENT,
                (),
            )
            return

        listed_enrollment_count = len(self.listed_enrollments)
        changes = self.apply_details(student, row.record) + self.apply_slots(student, row)
        for phone, value in guardian_by_phone.items():
            changes += self.apply_guardian(student, phone, value, row)
        lists_further_slot = len(self.listed_enrollments) > listed_enrollment_count
        if student in self.rows_by_student and not (changes or row.issues or lists_further_slot):
            row.status, row.skip_reason = ImportRowStatus.SKIPPED, ImportSkipReason.REPEAT
            return
        self.rows_by_student[student].append(row)
        if student in self.plan.new_students:
            row.status = ImportRowStatus.NEW
        elif changes:
            row.status, row.changes = ImportRowStatus.UPDATED, tuple(dict.fromkeys(changes))
            self.plan.updated_students.add(student)
        else:
            row.status = ImportRowStatus.UNCHANGED

    def apply_details(self, student: StudentState, record: Record) -> list[ImportChange]:
        changes = []
        if record.grade and student not in self.graded_students:
            self.graded_students.add(student)
            if record.grade.casefold() != (student.grade or "").casefold():
                student.grade = record.grade
                changes.append(ImportChange.GRADE)
        if self.settings.keeps_notes and record.notes not in (student.staff_notes or ""):
            staff_notes = f"{student.staff_notes or ''}\n{record.notes}".strip()[:MAX_NOTES_LENGTH]
            if staff_notes != student.staff_notes:
                student.staff_notes = staff_notes
                changes.append(ImportChange.NOTES)
        return changes

    def apply_slots(self, student: StudentState, row: PlannedRow) -> list[ImportChange]:
        changes = []
        for value in row.record.slots:
            slot = self.slot_matcher.match_slot(value, student)
            self.plan.slots.add(slot)
            self.listed_enrollments.add((student, slot))
            if slot not in student.slots:
                student.slots.append(slot)
                self.plan.new_enrollments.append((student, slot))
                changes.append(ImportChange.SLOT_ADDED)
        return changes

    def apply_guardian(
        self, student: StudentState, phone: str, value: GuardianValue, row: PlannedRow
    ) -> list[ImportChange]:
        guardian = self.guardian_by_phone.get(phone)
        if guardian is None:
            guardian = GuardianState(uuid4(), phone, self.settings.default_guardian_name, None)
            self.guardian_by_phone[phone] = guardian
            self.plan.new_guardians.append(guardian)
        self.plan.guardians.add(guardian)

        changes = []
        is_invited = guardian.invite_status in (InviteStatus.PENDING, InviteStatus.ACCEPTED)
        if guardian not in student.guardians:
            student.guardians.append(guardian)
            self.plan.new_links.append((student, guardian))
            changes.append(ImportChange.GUARDIAN_ADDED)
            if is_invited:
                row.issues += (Issue(ImportIssueCode.PHONE_ALREADY_INVITED, guardian.name),)
            if student.pickup_restriction:
                row.issues += (Issue(ImportIssueCode.PICKUP_RESTRICTED),)
        # A mistyped phone must not rename an invited guardian or redirect their email.
        if not is_invited and self.apply_guardian_details(guardian, value, row):
            changes.append(ImportChange.GUARDIAN_DETAILS)
        return changes

    def apply_guardian_details(
        self, guardian: GuardianState, value: GuardianValue, row: PlannedRow
    ) -> bool:
        """Return whether an existing guardian's name or email changed."""
        previous_details = (guardian.name, guardian.email)
        name = value.name[:MAX_NAME_LENGTH].strip()
        if name and build_name_key(name) != build_name_key(guardian.name):
            if guardian in self.named_guardians:
                row.issues += (Issue(ImportIssueCode.SHARED_PHONE, guardian.name),)
            else:
                guardian.name = name
        if name:
            self.named_guardians.add(guardian)
        if value.email and guardian not in self.emailed_guardians:
            self.emailed_guardians.add(guardian)
            guardian.email = value.email
        if (
            previous_details == (guardian.name, guardian.email)
            or guardian not in self.existing_guardians
        ):
            return False
        self.plan.updated_guardians.add(guardian)
        return True

    def list_unlisted_enrollments(self) -> list[tuple[StudentState, SlotState]]:
        """Return the enrollments that the file omits, for students whose schedule it gives."""
        return [
            (student, slot)
            for student, rows in self.rows_by_student.items()
            for slot in student.slots
            if (student, slot) not in self.listed_enrollments and has_complete_schedule(rows)
        ]

    def end_enrollment(self, student: StudentState, slot: SlotState) -> None:
        student.slots.remove(slot)
        self.plan.ended_enrollments.append((student, slot))
        self.plan.updated_students.add(student)
        row = self.rows_by_student[student][0]
        row.status = ImportRowStatus.UPDATED
        row.changes = tuple(dict.fromkeys((*row.changes, ImportChange.SLOT_REMOVED)))

    def apply_capacities(self) -> None:
        enrollment_counts = self.snapshot.count_enrollments()
        for slot in self.plan.new_slots:
            slot.capacity = max(slot.capacity, enrollment_counts[slot])
        self.plan.overfilled_slots = {
            slot for _, slot in self.plan.new_enrollments if enrollment_counts[slot] > slot.capacity
        }


def has_complete_schedule(rows: list[PlannedRow]) -> bool:
    issue_codes = {issue.code for row in rows for issue in row.issues}
    return ImportIssueCode.UNREADABLE_SCHEDULE not in issue_codes and any(
        row.record.slots for row in rows
    )
