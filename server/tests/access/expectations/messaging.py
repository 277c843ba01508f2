from uuid import uuid4

from tests.access.scenario import (
    ADMIN_OR_DESK,
    GUARDIAN,
    OTHER_CENTER_ADMIN,
    OTHER_FAMILY,
    Expectation,
)
from tests.messaging.factories import create_message

PARTICIPANTS = ADMIN_OR_DESK | GUARDIAN
# A webhook takes its shared secret, and no user's token.
NOBODY = frozenset()


def build_list_request(scenario):
    create_message(scenario.guardian)
    return {}


def build_send_request(scenario):
    return {"json": {"clientMessageId": uuid4(), "body": "Hi", "guardianId": scenario.guardian.id}}


def build_read_request(scenario):
    message = create_message(scenario.guardian)
    return {"path": f"/threads/{message.thread_id}/read", "json": {"lastMessageId": message.id}}


def build_kannel_request(scenario):
    return {"query_string": {"sender": scenario.guardian.phone, "messageId": uuid4(), "status": 2}}


EXPECTATIONS = [
    Expectation("GET /threads", ADMIN_OR_DESK | OTHER_CENTER_ADMIN, build_list_request),
    Expectation("GET /message-recipients", ADMIN_OR_DESK | OTHER_CENTER_ADMIN),
    Expectation("GET /unread-message-count", PARTICIPANTS | OTHER_FAMILY | OTHER_CENTER_ADMIN),
    Expectation(
        "GET /threads/<id>",
        ADMIN_OR_DESK,
        lambda scenario: {"path": f"/threads/{scenario.guardian.id}"},
    ),
    Expectation(
        "GET /threads/<id>/messages",
        PARTICIPANTS,
        lambda scenario: {"path": f"/threads/{scenario.guardian.id}/messages"},
    ),
    Expectation("PUT /threads/<id>/read", PARTICIPANTS, build_read_request),
    Expectation("POST /messages", PARTICIPANTS, build_send_request),
    Expectation(
        "POST /messages/<id>/retry",
        ADMIN_OR_DESK,
        lambda scenario: {"path": f"/messages/{create_message(scenario.guardian).id}/retry"},
    ),
    Expectation("POST /webhooks/email", NOBODY),
    Expectation("GET /webhooks/sms/inbound", NOBODY, build_kannel_request),
    Expectation("GET /webhooks/sms/delivery-report", NOBODY, build_kannel_request),
]
