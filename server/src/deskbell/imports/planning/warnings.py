"""Warnings that only the roster as a whole shows."""

from collections import Counter, defaultdict
from itertools import pairwise

from deskbell.imports.cells.names import build_loose_name_key
from deskbell.imports.planning.plan import Plan, PlannedRow
from deskbell.imports.planning.slot_matching import get_times
from deskbell.imports.records.record import ImportIssueCode, Issue
from deskbell.imports.snapshot import StudentState

MAX_LAST_NAMES_PER_FAMILY = 3


def add_warnings(
    plan: Plan,
    rows_by_student: dict[StudentState, list[PlannedRow]],
    all_students: list[StudentState],
) -> None:
    enrolled_students = {student for student, _ in plan.new_enrollments}
    students_by_code = {
        ImportIssueCode.POSSIBLE_DUPLICATE: find_namesakes(plan.new_students, all_students),
        ImportIssueCode.PHONE_OF_MANY_FAMILIES: find_students_of_shared_phones(plan),
        ImportIssueCode.OVERLAPPING_SLOTS: set(filter(has_overlapping_slots, enrolled_students)),
        ImportIssueCode.SLOT_OVERFILLED: {
            student for student, slot in plan.new_enrollments if slot in plan.overfilled_slots
        },
    }
    for code, students in students_by_code.items():
        for student in students:
            rows_by_student[student][0].issues += (Issue(code),)


def find_namesakes(
    new_students: set[StudentState], all_students: list[StudentState]
) -> set[StudentState]:
    key_by_student = {student: build_loose_name_key(student.name) for student in all_students}
    student_counts = Counter(key_by_student.values())
    return {student for student in new_students if student_counts[key_by_student[student]] > 1}


def find_students_of_shared_phones(plan: Plan) -> set[StudentState]:
    """Return the students of each guardian who has too many last names to be one family's."""
    students_by_guardian = defaultdict(list)
    for student, guardian in plan.new_links:
        students_by_guardian[guardian].append(student)
    return {
        student
        for students in students_by_guardian.values()
        if len({student.name.split()[-1] for student in students}) > MAX_LAST_NAMES_PER_FAMILY
        for student in students
    }


def has_overlapping_slots(student: StudentState) -> bool:
    times = sorted(get_times(slot.value) for slot in student.slots)
    return any(
        weekday == next_weekday and next_start_time < end_time
        for (weekday, _, end_time), (next_weekday, next_start_time, _) in pairwise(times)
    )
