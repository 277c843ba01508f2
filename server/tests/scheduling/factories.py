from datetime import date, timedelta

from deskbell.models.scheduling import Closure, ReportedAbsence, ScheduleRequest
from tests.support.factories import create_enrollment, create_student, save_row

TODAY = date(2027, 1, 13)
YESTERDAY = TODAY - timedelta(days=1)
NEXT_WEEK = TODAY + timedelta(weeks=1)
SUNDAY, MONDAY, TUESDAY, WEDNESDAY, THURSDAY, FRIDAY, SATURDAY = range(7)


def occupy_seats(center, slot, seat_count, **enrollment_values):
    students = [create_student(center) for _ in range(seat_count)]
    for student in students:
        create_enrollment(student, slot, **enrollment_values)
    return students


def create_request(student, from_slot, to_slot, starts_on=TODAY):
    return save_row(
        ScheduleRequest(
            center_id=student.center_id,
            student=student,
            from_slot=from_slot,
            to_slot=to_slot,
            starts_on=starts_on,
        )
    )


def create_closure(center, starts_on=TODAY, ends_on=TODAY):
    return save_row(Closure(center_id=center.id, starts_on=starts_on, ends_on=ends_on))


def create_absence(student, absence_date=TODAY):
    return save_row(ReportedAbsence(student=student, date=absence_date))
