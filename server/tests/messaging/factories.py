from uuid import uuid4

from deskbell.messaging.service import append_message
from deskbell.models.messaging import Message, MessageChannel, SenderType
from deskbell.transaction import begin_transaction


def create_message(guardian, **overrides):
    defaults = {
        "client_message_id": str(uuid4()),
        "sender_type": SenderType.GUARDIAN,
        "channel": MessageChannel.APP,
        "body": "See you at five.",
    }
    message = Message(**defaults | overrides)
    with begin_transaction():
        append_message(guardian, message)
    return message
