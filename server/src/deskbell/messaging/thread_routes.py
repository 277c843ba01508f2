from deskbell.api.access import ADMIN_DESK_OR_GUARDIAN, ADMIN_OR_DESK
from deskbell.api.cache_tags import THREADS_TAG
from deskbell.api.router import Router
from deskbell.api.schemas import IdPath
from deskbell.auth.caller import get_current_membership, get_current_staff_member
from deskbell.messaging import inbox, threads
from deskbell.messaging.schemas import (
    MessageRecipientListSchema,
    ThreadListQuery,
    ThreadPageSchema,
    ThreadReadBody,
    ThreadSchema,
    UnreadMessageCountSchema,
)

router = Router(THREADS_TAG)


@router.get("/threads", access=ADMIN_OR_DESK)
def list_threads(query: ThreadListQuery) -> ThreadPageSchema:
    return inbox.list_threads(get_current_staff_member(), query)


@router.get("/threads/<id>", access=ADMIN_OR_DESK)
def get_thread(path: IdPath) -> ThreadSchema:
    return inbox.describe_thread(threads.get_thread_guardian(get_current_membership(), path.id))


@router.put("/threads/<id>/read", access=ADMIN_DESK_OR_GUARDIAN.allow_when_read_only())
def mark_thread_read(path: IdPath, body: ThreadReadBody) -> None:
    threads.mark_thread_read(get_current_membership(), path.id, body.last_message_id)


@router.get("/unread-message-count", access=ADMIN_DESK_OR_GUARDIAN)
def get_unread_message_count() -> UnreadMessageCountSchema:
    return UnreadMessageCountSchema(count=threads.count_unread_items(get_current_membership()))


@router.get("/message-recipients", access=ADMIN_OR_DESK)
def list_message_recipients() -> MessageRecipientListSchema:
    center_id = get_current_membership().center_id
    return MessageRecipientListSchema(items=inbox.list_recipients(center_id))
