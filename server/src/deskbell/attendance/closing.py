"""Ends visits after two hours in ready, or at local midnight."""

from uuid import UUID

from sqlalchemy import select

from deskbell.attendance.projection import save_timelines
from deskbell.attendance.timelines import load_timelines, lock_students
from deskbell.clock import get_current_time
from deskbell.extensions import db
from deskbell.models.attendance import Attendance
from deskbell.models.centers import Center


def list_center_ids_with_due_visits() -> list[UUID]:
    is_due = Attendance.auto_close_at <= get_current_time()
    return list(db.session.scalars(select(Attendance.center_id).where(is_due).distinct()))


def close_due_visits(center_id: UUID) -> None:
    """Fold the due visits again, which closes them."""
    due_visits = db.session.execute(
        select(Attendance.student_id, Attendance.date).where(
            Attendance.center_id == center_id, Attendance.auto_close_at <= get_current_time()
        )
    ).all()
    if not due_visits:
        return
    center = db.session.get_one(Center, center_id)
    students = lock_students(center_id, {visit.student_id for visit in due_visits})
    first_date = min(visit.date for visit in due_visits)
    batch = load_timelines(center, students, first_date, get_current_time())
    save_timelines(batch, requested_keys=[])
