"""Writes a plan in bulk, and verifies the result."""

from collections.abc import Sequence
from dataclasses import astuple
from datetime import timedelta
from typing import Any
from uuid import uuid4

from sqlalchemy import ARRAY, func, insert, literal, select, update

from deskbell.clock import get_current_time, get_local_date
from deskbell.errors import ConflictError
from deskbell.extensions import db
from deskbell.imports.planning.plan import Plan
from deskbell.imports.snapshot import StudentState, load_snapshot, match_ids
from deskbell.locks import lock_center
from deskbell.models.base import Base
from deskbell.models.centers import Center
from deskbell.models.memberships import Guardian
from deskbell.models.roster import Student, StudentGuardian
from deskbell.models.scheduling import DeclineReason, Enrollment, ScheduleRequest, Slot
from deskbell.scheduling.enrollment_service import end_enrollments
from deskbell.scheduling.request_decisions import decline_pending_requests


def lock_center_records(center: Center) -> None:
    """Lock the roster and the slots. Desks wait only for students whose rows get updated."""
    lock_center(center.id)
    db.session.execute(
        select(Slot.id)
        .where(Slot.center_id == center.id)
        .order_by(Slot.id)
        .with_for_update(key_share=True)
    )


def insert_rows(
    model: type[Base],
    column_names: Sequence[str],
    rows: Sequence[tuple[Any, ...]],
    **constants: object,
) -> None:
    """Insert rows in one statement, with an array parameter for each column."""
    if not rows:
        return
    columns = model.__table__.columns
    arrays = [
        func.unnest(literal(list(values), ARRAY(columns[name].type)))
        for name, values in zip(column_names, zip(*rows, strict=True), strict=True)
    ]
    literals = [literal(value, columns[name].type) for name, value in constants.items()]
    db.session.execute(
        insert(model).from_select([*column_names, *constants], select(*arrays, *literals))
    )


def write_plan(plan: Plan, center: Center) -> None:
    write_students(plan, center)
    write_guardians(plan, center)
    write_enrollments(plan, center)


def write_students(plan: Plan, center: Center) -> None:
    insert_rows(
        Student,
        ("id", "name", "grade", "staff_notes"),
        [
            (student.id, student.name, student.grade, student.staff_notes)
            for student in plan.new_students
        ],
        center_id=center.id,
    )
    # In id order, in which a desk's batch locks its students.
    db.session.execute(
        update(Student),
        [
            {"id": student.id, "grade": student.grade, "staff_notes": student.staff_notes}
            for student in sorted(plan.updated_students, key=lambda student: student.id)
        ],
    )


def write_guardians(plan: Plan, center: Center) -> None:
    now = get_current_time()
    # A student's guardians are listed by created_at, so distinct values keep the file's order.
    insert_rows(
        Guardian,
        ("id", "phone", "name", "email", "created_at"),
        [
            (
                guardian.id,
                guardian.phone,
                guardian.name,
                guardian.email,
                now + timedelta(microseconds=index),
            )
            for index, guardian in enumerate(plan.new_guardians)
        ],
        center_id=center.id,
    )
    db.session.execute(
        update(Guardian),
        [
            {"id": guardian.id, "name": guardian.name, "email": guardian.email}
            for guardian in plan.updated_guardians
        ],
    )
    insert_rows(
        StudentGuardian,
        ("student_id", "guardian_id"),
        [(student.id, guardian.id) for student, guardian in plan.new_links],
    )


def write_enrollments(plan: Plan, center: Center) -> None:
    today = get_local_date(center.timezone)
    insert_rows(
        Slot,
        ("id", "weekday", "start_time", "end_time", "subject", "capacity"),
        [(slot.id, *astuple(slot.value), slot.capacity) for slot in plan.new_slots],
        center_id=center.id,
    )
    for slot in {slot for _, slot in plan.ended_enrollments}:
        student_ids = [
            student.id for student, ended_slot in plan.ended_enrollments if ended_slot is slot
        ]
        end_enrollments(
            (Enrollment.slot_id == slot.id) & match_ids(Enrollment.student_id, student_ids), today
        )
        decline_pending_requests(
            (ScheduleRequest.from_slot_id == slot.id)
            & match_ids(ScheduleRequest.student_id, student_ids),
            DeclineReason.ENROLLMENT_CHANGED,
        )
    insert_rows(
        Enrollment,
        ("id", "student_id", "slot_id"),
        [(uuid4(), student.id, slot.id) for student, slot in plan.new_enrollments],
        starts_on=today,
    )


def verify_plan(plan: Plan, center: Center) -> None:
    """Read the roster back. Raises ConflictError unless each student is stored as planned."""
    stored_student_by_id = {student.id: student for student in load_snapshot(center).students}
    for student in plan.students:
        stored_student = stored_student_by_id.get(student.id)
        if stored_student is None or describe_student(stored_student) != describe_student(student):
            raise ConflictError(
                "import_verification_failed", f"stored student {student.id} differs from the plan"
            )


def describe_student(student: StudentState) -> tuple[object, ...]:
    return (
        student.name,
        student.grade,
        student.staff_notes,
        {(guardian.phone, guardian.name, guardian.email) for guardian in student.guardians},
        {slot.value for slot in student.slots},
    )
