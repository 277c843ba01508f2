"""The PushGateway adapter that reaches running apps through their socket."""

from deskbell.models.notifications import Notification
from deskbell.notifications.schemas import NotificationSchema
from deskbell.realtime.events import SocketEvent
from deskbell.realtime.rooms import get_user_rooms

NOTIFICATION_CREATED = SocketEvent("notification:new", NotificationSchema)


class SocketPushGateway:
    def send_notification(self, notification: Notification) -> None:
        NOTIFICATION_CREATED.emit_immediately(
            NotificationSchema.model_validate(notification), get_user_rooms(notification.user_id)
        )
