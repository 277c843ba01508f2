"""Which channels reach a guardian, and how a staff message goes out on each."""

from enum import StrEnum

from deskbell.api.cache_tags import MESSAGES_TAG
from deskbell.auth.locales import get_member_locale
from deskbell.errors import ConflictError
from deskbell.messaging import texts
from deskbell.messaging.reply_addresses import build_reply_address
from deskbell.models.memberships import Guardian, InviteStatus
from deskbell.models.messaging import Message, MessageChannel
from deskbell.models.outbox import OutboxMessage
from deskbell.outbox.branded_email import build_branded_email
from deskbell.outbox.service import enqueue_email, enqueue_sms


class ChannelUnavailableReason(StrEnum):
    NOT_INVITED = "not_invited"
    NO_EMAIL = "no_email"
    SMS_DISABLED = "sms_disabled"
    NO_SMS_OPT_IN = "no_sms_opt_in"


def find_unavailable_reason(
    guardian: Guardian, channel: MessageChannel
) -> ChannelUnavailableReason | None:
    if channel is MessageChannel.APP and guardian.invite_status in (None, InviteStatus.REVOKED):
        return ChannelUnavailableReason.NOT_INVITED
    if channel is MessageChannel.EMAIL and not guardian.email:
        return ChannelUnavailableReason.NO_EMAIL
    if channel is MessageChannel.SMS and not guardian.center.sms_enabled:
        return ChannelUnavailableReason.SMS_DISABLED
    if channel is MessageChannel.SMS and not guardian.sms_opt_in:
        return ChannelUnavailableReason.NO_SMS_OPT_IN
    return None


def enqueue_delivery(guardian: Guardian, message: Message) -> OutboxMessage | None:
    """Queue message's email or SMS. Raises ConflictError if its channel is unavailable."""
    if reason := find_unavailable_reason(guardian, message.channel):
        raise ConflictError(
            "channel_unavailable",
            f"channel {message.channel} is unavailable for guardian {guardian.id}: {reason}",
            {"reason": reason},
        )
    if message.channel is MessageChannel.SMS:
        return enqueue_sms(guardian, f"{guardian.center.name}: {message.body}", MESSAGES_TAG)
    if message.channel is MessageChannel.EMAIL and guardian.email:
        return enqueue_message_email(guardian, guardian.email, message)
    return None


def enqueue_message_email(guardian: Guardian, recipient: str, message: Message) -> OutboxMessage:
    locale = get_member_locale(guardian)
    center_name = guardian.center.name
    signature = ", ".join(filter(None, [message.staff_name, center_name]))
    email = build_branded_email(
        recipient,
        locale,
        texts.EMAIL_SUBJECT.render(locale, center_name=center_name),
        [message.body, signature],
        footer=texts.EMAIL_FOOTER.render(locale),
        reply_to=build_reply_address(guardian.id),
    )
    return enqueue_email(guardian.center_id, email, MESSAGES_TAG)
