"""Handles an inbound SMS, and the delivery report of an outgoing one."""

import string
from collections.abc import Sequence
from uuid import UUID

import structlog
from sqlalchemy import select

from deskbell.auth.locales import get_member_locale
from deskbell.extensions import db
from deskbell.gateways.errors import DeliveryError
from deskbell.gateways.sms import OutgoingSms
from deskbell.messaging import texts
from deskbell.messaging.inbound.storage import store_inbound_message
from deskbell.messaging.sms_consent import set_sms_opt_in
from deskbell.models.memberships import Guardian
from deskbell.models.messaging import MessageChannel
from deskbell.models.notifications import NotificationCategory, NotificationTarget
from deskbell.models.outbox import DeliveryStatus, OutboxChannel, OutboxMessage
from deskbell.notifications.service import NotificationContent, send_notifications
from deskbell.outbox.delivery import set_delivery_status
from deskbell.outbox.sms_limits import send_limited_sms

OPT_OUT_KEYWORDS = frozenset({"STOP", "STOPALL", "UNSUBSCRIBE", "CANCEL", "END", "QUIT"})
OPT_IN_KEYWORDS = frozenset({"START", "UNSTOP"})

logger = structlog.get_logger()


def receive_sms(phone: str, external_id: str, text: str) -> None:
    """Store text in the sender's thread, also a keyword, so that staff see why texts stopped."""
    guardians = db.session.scalars(
        select(Guardian)
        .where(Guardian.phone == phone)
        .order_by(Guardian.id)
        .with_for_update(key_share=True)
    ).all()
    accepted_guardians = [guardian for guardian in guardians if guardian.has_access]
    sender = find_sender(accepted_guardians, phone)
    if sender:
        is_new = store_inbound_message(sender, MessageChannel.SMS, external_id, text)
        if not is_new:
            return
    keyword = text.strip(string.whitespace + ".!").upper()
    if keyword in OPT_OUT_KEYWORDS:
        # All centers text from one number, so an opt-out covers them all.
        for guardian in guardians:
            set_sms_opt_in(guardian, is_opted_in=False)
    elif sender is None:
        ask_to_use_app(accepted_guardians)
    elif keyword in OPT_IN_KEYWORDS:
        set_sms_opt_in(sender, is_opted_in=True)


def find_sender(accepted_guardians: Sequence[Guardian], phone: str) -> Guardian | None:
    """Return the only guardian, or else the one whose center last texted phone."""
    if len(accepted_guardians) == 1:
        return accepted_guardians[0]
    last_sms = db.session.scalar(
        select(OutboxMessage)
        .where(OutboxMessage.guardian_id.in_([guardian.id for guardian in accepted_guardians]))
        .filter_by(recipient=phone, status=DeliveryStatus.SENT)
        .order_by(OutboxMessage.created_at.desc())
        .limit(1)
    )
    return last_sms.guardian if last_sms else None


def ask_to_use_app(accepted_guardians: Sequence[Guardian]) -> None:
    """Tell the sender in the app, and by SMS where that is allowed, that no center got the text."""
    if not accepted_guardians:
        return
    send_notifications(
        accepted_guardians[:1],
        NotificationContent(
            category=NotificationCategory.MESSAGE,
            render_title=texts.UNROUTED_SMS_TITLE.render,
            render_body=texts.UNROUTED_SMS_BODY.render,
            target=NotificationTarget.THREAD,
            target_id=accepted_guardians[0].id,
        ),
    )
    guardian = next((guardian for guardian in accepted_guardians if guardian.is_sms_allowed), None)
    if guardian is None:
        return
    body = texts.UNROUTED_SMS_BODY.render(get_member_locale(guardian))
    # An outbox row would count as this center's text, and route the next reply to it.
    try:
        send_limited_sms(guardian.center, OutgoingSms(guardian.phone, body))
    except DeliveryError as error:
        logger.warning("unrouted_sms_reply_failed", reason=str(error))


def record_delivery_report(outbox_message_id: UUID, status: DeliveryStatus) -> None:
    # The lock waits for the sending task, which a fast report can overtake.
    outbox_message = db.session.scalar(
        select(OutboxMessage)
        .filter_by(id=outbox_message_id, channel=OutboxChannel.SMS)
        .with_for_update(key_share=True)
    )
    if outbox_message and outbox_message.status is not status:
        set_delivery_status(outbox_message, status)
