"""Conversations on all three channels, two of them unread and one with a failed email."""

from datetime import timedelta
from typing import NamedTuple
from uuid import uuid4

from deskbell.extensions import db
from deskbell.messaging.search import build_search_terms
from deskbell.models.memberships import Guardian
from deskbell.models.messaging import Message, MessageChannel, SenderType, Thread
from deskbell.models.outbox import DeliveryStatus, OutboxChannel, OutboxMessage
from dev.seed.context import DemoCenter

APP, EMAIL, SMS = MessageChannel.APP, MessageChannel.EMAIL, MessageChannel.SMS
GUARDIAN, STAFF = SenderType.GUARDIAN, SenderType.STAFF
DAY_MINUTES = 24 * 60


class MessageSeed(NamedTuple):
    age_minutes: int
    sender_type: SenderType
    channel: MessageChannel
    body: str
    is_unread: bool = False
    has_failed: bool = False


MESSAGES_BY_GUARDIAN_NAME = {
    "Karin Lindqvist": [
        MessageSeed(8, GUARDIAN, SMS, "Stuck on the bridge, sorry!", is_unread=True),
    ],
    "Marisol Reyes": [
        MessageSeed(230, GUARDIAN, APP, "Sofía will be five minutes late today."),
        MessageSeed(227, STAFF, APP, "No problem, thanks for telling us."),
        MessageSeed(102, GUARDIAN, EMAIL, "Could you send the word list?", is_unread=True),
        MessageSeed(95, STAFF, EMAIL, "It’s in her folder, on the blue sheet.", has_failed=True),
    ],
    "Dana Okafor": [
        MessageSeed(
            2 * DAY_MINUTES, STAFF, APP, "Maya left her blue water bottle here. It’s at the desk."
        ),
        MessageSeed(2 * DAY_MINUTES - 11, GUARDIAN, APP, "Thank you! We’ll get it next time."),
        MessageSeed(
            158, GUARDIAN, APP, "Leo has a fractions test on Friday. Could he practice today?"
        ),
        MessageSeed(152, STAFF, APP, "Of course. I’ll let his tutor know."),
    ],
    "Samir Haddad": [
        MessageSeed(DAY_MINUTES + 20, STAFF, APP, "Omar’s new workbook is here."),
        MessageSeed(DAY_MINUTES, GUARDIAN, APP, "Thanks, see you at five."),
    ],
    "Linh Tran": [
        MessageSeed(2 * DAY_MINUTES + 45, STAFF, EMAIL, "Zoe’s folder is at the desk."),
    ],
    "Irina Petrova": [
        MessageSeed(8 * DAY_MINUTES + 5, STAFF, SMS, "Please bring Noah’s reading log tomorrow."),
        MessageSeed(8 * DAY_MINUTES, GUARDIAN, SMS, "OK"),
    ],
}


def seed_feature(demo: DemoCenter) -> None:
    for guardian_name, seeds in MESSAGES_BY_GUARDIAN_NAME.items():
        guardian = demo.guardians[guardian_name]
        messages = [build_message(demo, guardian, seed) for seed in seeds]
        thread = Thread(
            id=guardian.id, center_id=demo.center.id, last_message_at=messages[-1].sent_at
        )
        for message in messages:
            message.thread = thread
        db.session.add_all(messages)


def build_message(demo: DemoCenter, guardian: Guardian, seed: MessageSeed) -> Message:
    sent_at = demo.now - timedelta(minutes=seed.age_minutes)
    return Message(
        client_message_id=str(uuid4()),
        sender_type=seed.sender_type,
        staff_member=demo.admin if seed.sender_type is STAFF else None,
        channel=seed.channel,
        body=seed.body,
        search_terms=build_search_terms(guardian.center_id, seed.body),
        sent_at=sent_at,
        read_at=None if seed.is_unread else sent_at,
        outbox_message=build_failed_email(guardian, seed.body) if seed.has_failed else None,
    )


def build_failed_email(guardian: Guardian, body: str) -> OutboxMessage:
    return OutboxMessage(
        center_id=guardian.center_id,
        channel=OutboxChannel.EMAIL,
        recipient=guardian.email,
        body=body,
        status=DeliveryStatus.FAILED,
    )
