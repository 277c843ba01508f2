"""The rows that the attendance report counts and exports. Deleted students are included."""

from datetime import date, timedelta

from sqlalchemy import Subquery, exists, false, func, literal, null, select, union_all

from deskbell.clock import get_local_date
from deskbell.models.attendance import Attendance, AttendanceStatus, PickupMethod
from deskbell.models.centers import Center
from deskbell.models.roster import Student
from deskbell.models.scheduling import Closure, ReportedAbsence

LATE_PICKUP_THRESHOLD = timedelta(minutes=15)

# GREATEST ignores NULL, so a walk-in is measured from its check-out.
PICKUP_DELAY = Attendance.picked_up_at - func.greatest(
    Attendance.check_out_at, Attendance.slot_ends_at
)
VISIT_COLUMNS = (
    Attendance.slot_subject,
    Attendance.check_in_at,
    Attendance.check_out_at,
    Attendance.picked_up_at,
    Attendance.collector_type,
    Attendance.collector_name,
)


def select_records(center: Center, from_date: date, to_date: date) -> Subquery:
    """Return the visits, the marked absences, and reported absences on open days without either."""
    recorded_rows = select(
        Attendance.student_id,
        Attendance.date,
        Attendance.status,
        Attendance.note,
        func.coalesce(PICKUP_DELAY > LATE_PICKUP_THRESHOLD, false()).label("is_late_pickup"),
        Attendance.pickup_method.is_not_distinct_from(PickupMethod.AUTOMATIC).label(
            "is_pickup_unconfirmed"
        ),
        *VISIT_COLUMNS,
    ).where(Attendance.center_id == center.id, Attendance.date.between(from_date, to_date))
    reported_rows = (
        select(
            ReportedAbsence.student_id,
            ReportedAbsence.date,
            literal(AttendanceStatus.ABSENT.value),
            ReportedAbsence.reason,
            literal(False),
            literal(False),
            *(null().label(column.key) for column in VISIT_COLUMNS),
        )
        .join(ReportedAbsence.student)
        .where(
            Student.center_id == center.id,
            ReportedAbsence.date.between(from_date, min(to_date, get_local_date(center.timezone))),
            ~exists().where(
                Attendance.student_id == ReportedAbsence.student_id,
                Attendance.date == ReportedAbsence.date,
            ),
            ~exists().where(
                Closure.center_id == center.id,
                ReportedAbsence.date.between(Closure.starts_on, Closure.ends_on),
            ),
        )
    )
    return union_all(recorded_rows, reported_rows).subquery()
