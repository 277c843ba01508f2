"""Stores notifications and hands them to the push gateway."""

from collections.abc import Callable, Iterable
from dataclasses import dataclass
from functools import partial
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, exists, insert, select

from deskbell.clock import get_current_time
from deskbell.extensions import db
from deskbell.gateways.registry import get_gateways
from deskbell.localization import Locale
from deskbell.models.memberships import Membership
from deskbell.models.notifications import (
    Notification,
    NotificationCategory,
    NotificationPreference,
    NotificationTarget,
)
from deskbell.models.users import User
from deskbell.transaction import run_after_commit

INSERT_STATEMENT = insert(Notification)
COLUMN_NAMES = Notification.__table__.columns.keys()


@dataclass(frozen=True)
class NotificationContent:
    category: NotificationCategory
    render_title: Callable[[Locale], str]
    render_body: Callable[[Locale], str]
    target: NotificationTarget
    target_id: UUID | None = None
    # Set when the text is about a student, so that it is purged with them.
    student_id: UUID | None = None


def send_notifications(
    recipients: Iterable[Membership], content: NotificationContent
) -> list[Notification]:
    """Notify those recipients who have access and have content.category enabled."""
    center_id_by_user_id = {
        recipient.user_id: recipient.center_id
        for recipient in recipients
        if recipient.user_id and recipient.has_access
    }
    if not center_id_by_user_id:
        return []
    users = db.session.execute(
        select(User.id, User.locale).where(
            User.id.in_(center_id_by_user_id), match_enabled_category(content.category)
        )
    )
    notifications = [
        build_notification(user_id, center_id_by_user_id[user_id], locale, content)
        for user_id, locale in users
    ]
    store_notifications(notifications)
    return notifications


def match_enabled_category(category: NotificationCategory) -> ColumnElement[bool]:
    """Return a condition on User."""
    return ~exists().where(
        NotificationPreference.user_id == User.id,
        NotificationPreference.category == category,
        ~NotificationPreference.enabled,
    )


def build_notification(
    user_id: UUID, center_id: UUID, locale: Locale, content: NotificationContent
) -> Notification:
    return Notification(
        id=uuid4(),
        created_at=get_current_time(),
        user_id=user_id,
        center_id=center_id,
        student_id=content.student_id,
        category=content.category,
        title=content.render_title(locale),
        body=content.render_body(locale),
        target=content.target,
        target_id=content.target_id,
    )


def store_notifications(notifications: list[Notification]) -> None:
    """Save notifications, and push them once the transaction has committed."""
    if not notifications:
        return
    rows = [
        {name: getattr(notification, name) for name in COLUMN_NAMES}
        for notification in notifications
    ]
    db.session.connection().execute(INSERT_STATEMENT, rows)
    for notification in notifications:
        run_after_commit(partial(get_gateways().push.send_notification, notification))
