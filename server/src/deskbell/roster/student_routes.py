from http import HTTPStatus

from deskbell.api.access import ADMIN, ADMIN_OR_DESK, ANY_MEMBER
from deskbell.api.cache_tags import STUDENTS_TAG
from deskbell.api.router import Router
from deskbell.api.schemas import IdPath
from deskbell.auth.caller import (
    get_current_center,
    get_current_membership,
    get_current_staff_member,
)
from deskbell.errors import NotFoundError
from deskbell.idempotency.creation import create_record_once
from deskbell.roster import guardians, pickup_safety, students
from deskbell.roster.guardian_schemas import (
    AddGuardianBody,
    GuardianBody,
    GuardianSchema,
    StudentGuardianPath,
)
from deskbell.roster.queries import fetch_guardian, fetch_student, fetch_students
from deskbell.roster.student_schemas import (
    AddPickupContactBody,
    CreateStudentBody,
    PickupContactBody,
    PickupContactPath,
    PickupRestrictionBody,
    StudentListSchema,
    StudentSchema,
    UpdateStudentBody,
)

router = Router(STUDENTS_TAG)


@router.get("/students", access=ANY_MEMBER)
def list_students() -> StudentListSchema:
    return StudentListSchema(items=fetch_students(get_current_membership()))


@router.post("/students", access=ADMIN_OR_DESK, status=HTTPStatus.CREATED)
def create_student(body: CreateStudentBody) -> StudentSchema:
    student = students.create_student(get_current_staff_member(), body)
    return fetch_student(get_current_membership(), student.id)


@router.patch("/students/<id>", access=ADMIN)
def update_student(path: IdPath, body: UpdateStudentBody) -> StudentSchema:
    students.update_student(get_current_staff_member(), path.id, body)
    return fetch_student(get_current_membership(), path.id)


@router.delete("/students/<id>", access=ADMIN)
def delete_student(path: IdPath) -> None:
    students.delete_student(get_current_staff_member(), path.id)


@router.post("/students/<id>/guardians", access=ADMIN, status=HTTPStatus.CREATED)
def add_guardian(path: IdPath, body: AddGuardianBody) -> StudentSchema:
    admin = get_current_staff_member()
    guardian_id = create_record_once(body, lambda: guardians.add_guardian(admin, path.id, body))
    student = fetch_student(admin, path.id)
    if guardian_id not in {guardian.id for guardian in student.guardians}:
        raise NotFoundError("guardian", guardian_id)
    return student


@router.put("/guardians/<id>", access=ADMIN)
def update_guardian(path: IdPath, body: GuardianBody) -> GuardianSchema:
    guardians.update_guardian(get_current_center(), path.id, body)
    return fetch_guardian(path.id)


@router.delete("/students/<id>/guardians/<guardianId>", access=ADMIN.allow_when_read_only())
def unlink_guardian(path: StudentGuardianPath) -> StudentSchema:
    guardians.unlink_guardian(get_current_staff_member(), path.id, path.guardian_id)
    return fetch_student(get_current_membership(), path.id)


@router.put("/students/<id>/pickup-restriction", access=ADMIN.allow_when_read_only())
def set_pickup_restriction(path: IdPath, body: PickupRestrictionBody) -> StudentSchema:
    pickup_safety.set_pickup_restriction(
        get_current_staff_member(), path.id, body.pickup_restriction
    )
    return fetch_student(get_current_membership(), path.id)


@router.post("/students/<id>/pickup-contacts", access=ADMIN, status=HTTPStatus.CREATED)
def add_pickup_contact(path: IdPath, body: AddPickupContactBody) -> StudentSchema:
    admin = get_current_staff_member()
    contact_id = create_record_once(
        body, lambda: pickup_safety.add_pickup_contact(admin, path.id, body)
    )
    student = fetch_student(admin, path.id)
    if contact_id not in {contact.id for contact in student.pickup_contacts}:
        raise NotFoundError("pickup contact", contact_id)
    return student


@router.put("/students/<id>/pickup-contacts/<contactId>", access=ADMIN)
def update_pickup_contact(path: PickupContactPath, body: PickupContactBody) -> StudentSchema:
    pickup_safety.update_pickup_contact(get_current_staff_member(), path.id, path.contact_id, body)
    return fetch_student(get_current_membership(), path.id)


@router.delete("/students/<id>/pickup-contacts/<contactId>", access=ADMIN.allow_when_read_only())
def delete_pickup_contact(path: PickupContactPath) -> StudentSchema:
    pickup_safety.delete_pickup_contact(get_current_staff_member(), path.id, path.contact_id)
    return fetch_student(get_current_membership(), path.id)
