from http import HTTPStatus

from deskbell.api.access import ADMIN_OR_DESK, ANY_MEMBER
from deskbell.api.router import Router
from deskbell.auth.caller import get_current_membership, get_current_staff_member
from deskbell.roster import students
from deskbell.roster.changes import STUDENTS_TAG
from deskbell.roster.queries import fetch_student, fetch_students
from deskbell.roster.student_schemas import CreateStudentBody, StudentListSchema, StudentSchema

router = Router(STUDENTS_TAG)


@router.get("/students", access=ANY_MEMBER)
def list_students() -> StudentListSchema:
    return StudentListSchema(items=fetch_students(get_current_membership()))


@router.post("/students", access=ADMIN_OR_DESK, status=HTTPStatus.CREATED)
def create_student(body: CreateStudentBody) -> StudentSchema:
    staff_member = get_current_staff_member()
    student = students.create_student(staff_member.center, body)
    return fetch_student(staff_member, student.id)
