"""A guardian's view of their students' schedules from today on."""

from dataclasses import dataclass, field

from sqlalchemy import select

from deskbell.auth.student_scope import match_visible_students
from deskbell.clock import get_local_date
from deskbell.extensions import db
from deskbell.models.memberships import Guardian
from deskbell.models.roster import Student
from deskbell.models.scheduling import Enrollment, ReportedAbsence, ScheduleRequest
from deskbell.scheduling.absence_service import list_absences
from deskbell.scheduling.enrollment_service import list_enrollments
from deskbell.scheduling.request_service import list_pending_requests


@dataclass
class StudentSchedule:
    student: Student
    enrollments: list[Enrollment] = field(default_factory=list)
    absences: list[ReportedAbsence] = field(default_factory=list)
    pending_request: ScheduleRequest | None = None


def list_student_schedules(guardian: Guardian) -> list[StudentSchedule]:
    today = get_local_date(guardian.center.timezone)
    students = db.session.scalars(
        select(Student)
        .where(match_visible_students(guardian), Student.active)
        .order_by(Student.created_at, Student.name)
    )
    schedules = {student.id: StudentSchedule(student) for student in students}
    for enrollment in list_enrollments(Enrollment.student_id.in_(schedules), today):
        schedules[enrollment.student_id].enrollments.append(enrollment)
    for absence in list_absences(schedules, today):
        schedules[absence.student_id].absences.append(absence)
    for request in list_pending_requests(guardian):
        if request.student_id in schedules:
            schedules[request.student_id].pending_request = request
    return list(schedules.values())
