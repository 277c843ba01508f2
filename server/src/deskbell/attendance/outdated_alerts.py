"""Rewrites an alert whose visit moved on before the alert was delivered, as during an outage."""

from sqlalchemy import exists, select

from deskbell.attendance.texts import PAST_TENSE_TITLES, render_alert_body, render_alert_title
from deskbell.attendance.visits import Visit
from deskbell.extensions import db
from deskbell.models.attendance import AlertKind, Attendance, AttendanceAlert, AttendanceStatus
from deskbell.models.roster import Student
from deskbell.models.users import User


def rewrite_outdated_alert(alert: AttendanceAlert) -> None:
    """Put alert in the past tense if its student is no longer checked in, or no longer waiting."""
    if alert.kind not in (*PAST_TENSE_TITLES, AlertKind.READY):
        return
    attendance = db.session.get(Attendance, alert.attendance_id)
    if attendance is None or attendance.status is AttendanceStatus.CHECKED_IN:
        return
    visit, notification = build_visit(attendance), alert.notification
    name = db.session.get_one(Student, attendance.student_id).name
    locale = db.session.get_one(User, notification.user_id).locale
    if alert.kind in PAST_TENSE_TITLES:
        notification.title = PAST_TENSE_TITLES[alert.kind].render(locale, name=name)
    elif not visit.is_open:
        # So that undoing the pickup corrects this alert.
        alert.kind = AlertKind.ENDED
        notification.title = render_alert_title(alert.kind, visit, name, locale)
        notification.body = render_alert_body(alert.kind, visit, alert.guardian.center, locale)


def is_alert_superseded(alert: AttendanceAlert) -> bool:
    """Return whether alert asks for a pickup that another alert is about to report."""
    if alert.kind is not AlertKind.READY:
        return False
    has_pending_ended_alert = exists().where(
        AttendanceAlert.attendance_id == alert.attendance_id,
        AttendanceAlert.guardian_id == alert.guardian_id,
        AttendanceAlert.kind == AlertKind.ENDED,
        AttendanceAlert.fallback_due_at.is_not(None),
    )
    return bool(db.session.scalar(select(has_pending_ended_alert)))


def build_visit(attendance: Attendance) -> Visit:
    return Visit(
        date=attendance.date,
        status=attendance.status,
        slot=None,
        check_in_at=attendance.check_in_at,
        check_out_at=attendance.check_out_at,
        notes=[attendance.note] if attendance.note else [],
        picked_up_at=attendance.picked_up_at,
        pickup_method=attendance.pickup_method,
        collector_type=attendance.collector_type,
        collector_name=attendance.collector_name,
    )
