"""Notifies guardians of changes to a visit."""

from functools import partial
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import insert, or_, select, update

from deskbell.attendance.recipients import RecipientsByStudentId
from deskbell.attendance.texts import render_alert_body, render_alert_title
from deskbell.attendance.timelines import LockedStudent
from deskbell.attendance.visits import Visit
from deskbell.extensions import db
from deskbell.models.attendance import (
    RETRACTED_KINDS_BY_CORRECTION,
    AlertKind,
    AttendanceAlert,
    AttendanceStatus,
)
from deskbell.models.centers import Center
from deskbell.models.notifications import Notification, NotificationCategory, NotificationTarget
from deskbell.notifications.acknowledgements import ACKNOWLEDGEMENT_TIMEOUT
from deskbell.notifications.service import (
    NotificationContent,
    build_notification,
    store_notifications,
)

INSERT_STATEMENT = insert(AttendanceAlert)


class Alert(NamedTuple):
    kind: AlertKind
    attendance_id: UUID
    student: LockedStudent
    visit: Visit


def send_alerts(center: Center, alerts: list[Alert], recipients: RecipientsByStudentId) -> None:
    notifications: list[Notification] = []
    rows: list[dict[str, object]] = []
    reopened_ids = {each.attendance_id for each in alerts if each.kind is AlertKind.PICKUP_UNDONE}
    for alert in alerts:
        if alert.kind in RETRACTED_KINDS_BY_CORRECTION:
            cancel_retracted_fallbacks(alert)
        content = build_content(center, alert)
        is_repeat = alert.kind is AlertKind.READY and alert.attendance_id in reopened_ids
        alerted_ids = list_alerted_guardian_ids(alert) if is_repeat else []
        for recipient in recipients[alert.student.id]:
            is_enabled = recipient.is_category_enabled(content.category)
            if not is_enabled or recipient.guardian.id in alerted_ids:
                continue
            notification = build_notification(
                recipient.user_id, center.id, recipient.locale, content
            )
            notifications.append(notification)
            rows.append(
                {
                    "notification_id": notification.id,
                    "guardian_id": recipient.guardian.id,
                    "attendance_id": alert.attendance_id,
                    "kind": alert.kind,
                    "fallback_due_at": notification.created_at + ACKNOWLEDGEMENT_TIMEOUT,
                }
            )
    if notifications:
        store_notifications(notifications)
        db.session.connection().execute(INSERT_STATEMENT, rows)


def list_alerted_guardian_ids(alert: Alert) -> list[UUID]:
    """Return the guardians whose READY alert for the check-out is delivered or pending."""
    guardian_ids = db.session.scalars(
        select(AttendanceAlert.guardian_id)
        .join(AttendanceAlert.notification)
        .where(
            AttendanceAlert.attendance_id == alert.attendance_id,
            AttendanceAlert.kind == AlertKind.READY,
            Notification.created_at >= alert.visit.check_out_at,
            or_(
                AttendanceAlert.fallback_due_at.is_not(None),
                Notification.acknowledged_at.is_not(None),
                AttendanceAlert.outbox_message_id.is_not(None),
            ),
        )
        # Waits for a fallback that is putting one of them in the past tense.
        .with_for_update(of=AttendanceAlert)
    )
    return list(guardian_ids)


def cancel_retracted_fallbacks(correction: Alert) -> None:
    db.session.execute(
        update(AttendanceAlert)
        .where(
            AttendanceAlert.attendance_id == correction.attendance_id,
            AttendanceAlert.kind.in_(RETRACTED_KINDS_BY_CORRECTION[correction.kind]),
        )
        .values(fallback_due_at=None)
    )


def choose_category(alert: Alert) -> NotificationCategory:
    """A correction has the category of the alert that it retracts."""
    is_about_check_in = (
        alert.kind in (AlertKind.CHECKED_IN, AlertKind.VISIT_UNDONE)
        and alert.visit.status is AttendanceStatus.CHECKED_IN
    )
    return NotificationCategory.CHECK_IN if is_about_check_in else NotificationCategory.PICKUP


def build_content(center: Center, alert: Alert) -> NotificationContent:
    return NotificationContent(
        category=choose_category(alert),
        render_title=partial(render_alert_title, alert.kind, alert.visit, alert.student.name),
        render_body=partial(render_alert_body, alert.kind, alert.visit, center),
        target=NotificationTarget.STUDENT,
        target_id=alert.student.id,
        student_id=alert.student.id,
    )
