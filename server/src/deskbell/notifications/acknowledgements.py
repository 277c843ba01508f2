"""What a user's apps have yet to display, and their confirmation that they did."""

from collections.abc import Collection
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, bindparam, exists, or_, select, update

from deskbell.api.cache_tags import ATTENDANCE_TAG
from deskbell.clock import get_current_time
from deskbell.extensions import db
from deskbell.models.attendance import AlertKind, Attendance, AttendanceAlert
from deskbell.models.memberships import Guardian, InviteStatus, Role, StaffMember
from deskbell.models.notifications import Notification, NotificationCategory, NotificationTarget
from deskbell.models.roster import Student, StudentGuardian
from deskbell.models.users import User
from deskbell.realtime.events import emit_cache_invalidation
from deskbell.realtime.rooms import get_staff_rooms

ACKNOWLEDGEMENT_TIMEOUT = timedelta(seconds=5)
MAX_UNACKNOWLEDGED_AGE = timedelta(hours=12)
MAX_UNACKNOWLEDGED_COUNT = 50
DESK_TARGETS = (NotificationTarget.THREAD, NotificationTarget.SCHEDULE_REQUESTS)

ACKNOWLEDGE_STATEMENT = (
    update(Notification)
    .where(
        Notification.id.in_(bindparam("ids", expanding=True)),
        Notification.user_id == bindparam("recipient_id"),
        Notification.acknowledged_at.is_(None),
    )
    .values(acknowledged_at=bindparam("now"))
    .returning(Notification.center_id, Notification.category, Notification.created_at)
)


def list_unacknowledged(user: User) -> list[Notification]:
    """Return the latest recent notifications that user may still read, oldest first."""
    notifications = db.session.scalars(
        select(Notification)
        .where(
            Notification.user_id == user.id,
            Notification.acknowledged_at.is_(None),
            Notification.created_at > get_current_time() - MAX_UNACKNOWLEDGED_AGE,
            match_readable_notifications(),
            ~match_outdated_alerts(),
        )
        .order_by(Notification.created_at.desc())
        .limit(MAX_UNACKNOWLEDGED_COUNT)
    )
    return list(reversed(notifications.all()))


def match_readable_notifications() -> ColumnElement[bool]:
    is_own_student = (
        exists()
        .where(
            StudentGuardian.guardian_id == Guardian.id,
            StudentGuardian.student_id == Notification.student_id,
        )
        .correlate(Guardian, Notification)
    )
    has_guardian_access = exists().where(
        Guardian.user_id == Notification.user_id,
        Guardian.center_id == Notification.center_id,
        Guardian.invite_status == InviteStatus.ACCEPTED,
        or_(Notification.student_id.is_(None), is_own_student),
    )
    has_staff_access = exists().where(
        StaffMember.user_id == Notification.user_id,
        StaffMember.center_id == Notification.center_id,
        StaffMember.active,
        or_(StaffMember.role != Role.TUTOR, Notification.target.not_in(DESK_TARGETS)),
    )
    is_student_deleted = exists().where(
        Student.id == Notification.student_id, Student.deleted_at.is_not(None)
    )
    return and_(or_(has_guardian_access, has_staff_access), ~is_student_deleted)


def match_outdated_alerts() -> ColumnElement[bool]:
    """Match an alert that says a student is checked in or ready, once that is no longer true."""
    has_announced_status = exists().where(
        Attendance.id == AttendanceAlert.attendance_id, Attendance.status == AttendanceAlert.kind
    )
    return exists().where(
        AttendanceAlert.notification_id == Notification.id,
        AttendanceAlert.kind.in_([AlertKind.CHECKED_IN, AlertKind.READY]),
        ~has_announced_status,
    )


def record_acknowledgements(user_id: UUID, notification_ids: Collection[UUID]) -> None:
    """Ignores ids that are unknown, already acknowledged or another user's."""
    now = get_current_time()
    rows = db.session.connection().execute(
        ACKNOWLEDGE_STATEMENT, {"ids": list(notification_ids), "recipient_id": user_id, "now": now}
    )
    # A late acknowledgement of a pickup alert clears "Not reached" on the board.
    center_ids = {
        center_id
        for center_id, category, created_at in rows
        if category is NotificationCategory.PICKUP and now - created_at >= ACKNOWLEDGEMENT_TIMEOUT
    }
    for center_id in center_ids:
        emit_cache_invalidation(get_staff_rooms(center_id), ATTENDANCE_TAG)
