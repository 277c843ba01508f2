"""Stores notifications and hands them to the push gateway."""

from collections.abc import Callable, Iterable
from dataclasses import dataclass
from functools import partial
from uuid import UUID, uuid4

from sqlalchemy import exists, select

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
    is_category_disabled = exists().where(
        NotificationPreference.user_id == User.id,
        NotificationPreference.category == content.category,
        ~NotificationPreference.enabled,
    )
    users = db.session.execute(
        select(User.id, User.locale).where(User.id.in_(center_id_by_user_id), ~is_category_disabled)
    )
    notifications = [
        Notification(
            id=uuid4(),
            user_id=user_id,
            center_id=center_id_by_user_id[user_id],
            student_id=content.student_id,
            category=content.category,
            title=content.render_title(locale),
            body=content.render_body(locale),
            target=content.target,
            target_id=content.target_id,
        )
        for user_id, locale in users
    ]
    db.session.add_all(notifications)
    for notification in notifications:
        run_after_commit(partial(get_gateways().push.send_notification, notification))
    return notifications
