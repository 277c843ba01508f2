"""The socket event and the notifications of a new message."""

from deskbell.messaging import texts
from deskbell.messaging.schemas import MessageSchema
from deskbell.models.memberships import Guardian
from deskbell.models.messaging import Message
from deskbell.models.notifications import NotificationCategory, NotificationTarget
from deskbell.notifications.previews import build_preview
from deskbell.notifications.recipients import list_admin_and_desk_members
from deskbell.notifications.service import NotificationContent, send_notifications
from deskbell.realtime.events import SocketEvent
from deskbell.realtime.rooms import get_admin_and_desk_rooms, get_guardian_rooms

MESSAGE_CREATED = SocketEvent("message:new", MessageSchema)


def emit_message(guardian: Guardian, message: Message) -> None:
    rooms = get_admin_and_desk_rooms(guardian.center_id) + get_guardian_rooms([guardian])
    MESSAGE_CREATED.emit(MessageSchema.model_validate(message), rooms)


def notify_guardian(guardian: Guardian, body: str) -> None:
    send_notifications([guardian], build_content(guardian, guardian.center.name, body))


def notify_inbox_staff(guardian: Guardian, body: str) -> None:
    staff_members = list_admin_and_desk_members(guardian.center_id)
    send_notifications(staff_members, build_content(guardian, guardian.name, body))


def build_content(guardian: Guardian, title: str, body: str) -> NotificationContent:
    return NotificationContent(
        category=NotificationCategory.MESSAGE,
        render_title=lambda _locale: title,
        render_body=lambda locale: build_preview(body) or texts.EMPTY_BODY.render(locale),
        target=NotificationTarget.THREAD,
        target_id=guardian.id,
    )
