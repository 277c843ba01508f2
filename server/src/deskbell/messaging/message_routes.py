from http import HTTPStatus

from deskbell.api.access import ADMIN_DESK_OR_GUARDIAN, ADMIN_OR_DESK
from deskbell.api.cache_tags import MESSAGES_TAG
from deskbell.api.pagination import PageQuery
from deskbell.api.router import Router
from deskbell.api.schemas import IdPath
from deskbell.auth.caller import get_current_membership, get_current_staff_member
from deskbell.errors import FieldValidationError
from deskbell.messaging import service, threads
from deskbell.messaging.schemas import MessageBody, MessagePageSchema, MessageSchema
from deskbell.models.memberships import Guardian

router = Router(MESSAGES_TAG)


@router.get("/threads/<id>/messages", access=ADMIN_DESK_OR_GUARDIAN)
def list_messages(path: IdPath, query: PageQuery) -> MessagePageSchema:
    guardian = threads.get_thread_guardian(get_current_membership(), path.id)
    return MessagePageSchema.model_validate(threads.list_messages(guardian, query))


@router.post("/messages", access=ADMIN_DESK_OR_GUARDIAN, status=HTTPStatus.CREATED)
def send_message(body: MessageBody) -> MessageSchema:
    sender = get_current_membership()
    if isinstance(sender, Guardian):
        guardian = threads.get_thread_guardian(sender, body.guardian_id or sender.id)
        message = service.send_guardian_message(guardian, body.client_message_id, body.body)
    elif body.guardian_id:
        message = service.send_staff_message(
            sender, body.guardian_id, body.client_message_id, body.body, body.channel
        )
    else:
        raise FieldValidationError("guardianId", "missing")
    return MessageSchema.model_validate(message)


@router.post("/messages/<id>/retry", access=ADMIN_OR_DESK)
def retry_message(path: IdPath) -> MessageSchema:
    return MessageSchema.model_validate(service.retry_message(get_current_staff_member(), path.id))
