from deskbell.extensions import db
from deskbell.scheduling.enrollment_service import enroll_student
from tests.support.factories import create_slot


def test_slot_list_counts_enrolled_students(admin_client, center, student):
    enroll_student(student, [create_slot(center, capacity=4).id])
    db.session.commit()

    [slot] = admin_client.get("/slots").json["items"]

    assert (slot["enrolledCount"], slot["availableSeatCount"]) == (1, 3)
