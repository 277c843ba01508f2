from sqlalchemy import select

from deskbell.extensions import db
from deskbell.models.notifications import Notification


def list_items(client, path):
    return client.get(path).json["items"]


def list_values(client, path, field_name):
    return [item[field_name] for item in list_items(client, path)]


def list_notifications(staff_member):
    return list(db.session.scalars(select(Notification).filter_by(user_id=staff_member.user_id)))


def list_notification_titles(staff_member):
    return [notification.title for notification in list_notifications(staff_member)]
