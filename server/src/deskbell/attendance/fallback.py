"""Sends an alert by SMS or email when no app has acknowledged it in time."""

from sqlalchemy import exists, or_, select
from sqlalchemy.orm import joinedload

from deskbell.api.cache_tags import ATTENDANCE_TAG
from deskbell.attendance.outdated_alerts import is_alert_superseded, rewrite_outdated_alert
from deskbell.attendance.texts import EMAIL_FOOTER
from deskbell.auth.student_scope import match_visible_students
from deskbell.clock import get_current_time
from deskbell.extensions import db
from deskbell.models.attendance import (
    PICKUP_ALERT_KINDS,
    RETRACTED_KINDS_BY_CORRECTION,
    AttendanceAlert,
)
from deskbell.models.memberships import Guardian
from deskbell.models.notifications import Notification
from deskbell.models.outbox import OutboxMessage
from deskbell.models.roster import Student
from deskbell.outbox.branded_email import build_branded_email
from deskbell.outbox.service import enqueue_email, enqueue_sms
from deskbell.realtime.events import emit_cache_invalidation
from deskbell.realtime.rooms import get_staff_rooms

SWEEP_BATCH_SIZE = 200


def send_due_fallbacks() -> None:
    unreached_center_ids = set()
    for alert in lock_due_alerts():
        alert.fallback_due_at = None
        if alert.notification.acknowledged_at:
            continue
        message = enqueue_fallback(alert) if is_fallback_needed(alert) else None
        alert.outbox_message = message
        if message is None and alert.kind in PICKUP_ALERT_KINDS:
            unreached_center_ids.add(alert.notification.center_id)
    for center_id in unreached_center_ids:
        emit_cache_invalidation(get_staff_rooms(center_id), ATTENDANCE_TAG)


def lock_due_alerts() -> list[AttendanceAlert]:
    alerts = db.session.scalars(
        select(AttendanceAlert)
        .where(AttendanceAlert.fallback_due_at <= get_current_time())
        .options(
            joinedload(AttendanceAlert.notification, innerjoin=True),
            joinedload(AttendanceAlert.guardian, innerjoin=True).joinedload(Guardian.user),
        )
        .order_by(AttendanceAlert.fallback_due_at)
        .limit(SWEEP_BATCH_SIZE)
        .with_for_update(of=AttendanceAlert, skip_locked=True)
    )
    return list(alerts)


def is_fallback_needed(alert: AttendanceAlert) -> bool:
    is_student_visible = exists().where(
        Student.id == alert.notification.student_id, match_visible_students(alert.guardian)
    )
    if not alert.guardian.has_access or not db.session.scalar(select(is_student_visible)):
        return False
    if alert.kind in RETRACTED_KINDS_BY_CORRECTION:
        return was_retracted_alert_sent(alert)
    return not is_alert_superseded(alert)


def was_retracted_alert_sent(correction: AttendanceAlert) -> bool:
    sent_alerts = (
        select(AttendanceAlert)
        .join(AttendanceAlert.notification)
        .where(
            AttendanceAlert.attendance_id == correction.attendance_id,
            AttendanceAlert.guardian_id == correction.guardian_id,
            AttendanceAlert.kind.in_(RETRACTED_KINDS_BY_CORRECTION[correction.kind]),
            or_(
                Notification.acknowledged_at.is_not(None),
                AttendanceAlert.outbox_message_id.is_not(None),
            ),
        )
    )
    return bool(db.session.scalar(select(sent_alerts.exists())))


def enqueue_fallback(alert: AttendanceAlert) -> OutboxMessage | None:
    rewrite_outdated_alert(alert)
    guardian, notification = alert.guardian, alert.notification
    # A failed pickup alert turns into "Not reached" on the board.
    cache_tag = ATTENDANCE_TAG if alert.kind in PICKUP_ALERT_KINDS else None
    if guardian.is_sms_allowed:
        return enqueue_sms(guardian, f"{notification.title}. {notification.body}", cache_tag)
    user = guardian.user
    if user is None or user.confirmed_contact_email is None:
        return None
    email = build_branded_email(
        user.confirmed_contact_email,
        user.locale,
        notification.title,
        notification.body.splitlines(),
        footer=EMAIL_FOOTER.render(user.locale),
    )
    return enqueue_email(guardian.center_id, email, cache_tag)
