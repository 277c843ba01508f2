from deskbell.api.access import ADMIN, ADMIN_OR_DESK, GUARDIAN
from deskbell.api.cache_tags import ENROLLMENTS_TAG
from deskbell.api.router import Router
from deskbell.api.schemas import IdPath
from deskbell.auth.caller import get_current_guardian, get_current_membership
from deskbell.auth.student_scope import get_visible_student
from deskbell.scheduling import enrollment_service, student_schedules
from deskbell.scheduling.enrollment_schemas import (
    EnrollmentPath,
    EnrollStudentBody,
    StudentEnrollmentListSchema,
    StudentScheduleListSchema,
)

router = Router(ENROLLMENTS_TAG)


@router.get("/student-schedules", access=GUARDIAN)
def list_student_schedules() -> StudentScheduleListSchema:
    schedules = student_schedules.list_student_schedules(get_current_guardian())
    return StudentScheduleListSchema.model_validate({"items": schedules})


@router.get("/students/<id>/enrollments", access=ADMIN_OR_DESK)
def list_student_enrollments(path: IdPath) -> StudentEnrollmentListSchema:
    student = get_visible_student(get_current_membership(), path.id)
    enrollments = enrollment_service.list_student_enrollments(student)
    return StudentEnrollmentListSchema.model_validate({"student": student, "items": enrollments})


@router.put("/students/<id>/enrollments/<slotId>", access=ADMIN)
def enroll_student(path: EnrollmentPath, body: EnrollStudentBody) -> None:
    student = get_visible_student(get_current_membership(), path.id)
    enrollment_service.enroll_student(student, [path.slot_id], allow_overfill=body.allow_overfill)


@router.delete("/students/<id>/enrollments/<slotId>", access=ADMIN)
def unenroll_student(path: EnrollmentPath) -> None:
    student = get_visible_student(get_current_membership(), path.id)
    enrollment_service.unenroll_student(student, path.slot_id)
