from deskbell.api.access import ANY_USER
from deskbell.api.router import Router
from deskbell.auth.caller import get_current_auth_session, get_current_user
from deskbell.notifications.acknowledgements import list_unacknowledged, record_acknowledgements
from deskbell.notifications.schemas import NotificationIdsBody, NotificationListSchema

router = Router("notifications")


@router.get("/notifications/unacknowledged", access=ANY_USER)
def list_unacknowledged_notifications() -> NotificationListSchema:
    return NotificationListSchema(items=list_unacknowledged(get_current_user()))


@router.post("/notifications/acknowledge", access=ANY_USER)
def acknowledge_notifications(body: NotificationIdsBody) -> None:
    record_acknowledgements(get_current_auth_session().user_id, body.ids)
