"""The email, the SMS and the shareable text of an invite. None of them names a student."""

from sqlalchemy import delete, select

from deskbell.api.cache_tags import STUDENTS_TAG
from deskbell.extensions import db
from deskbell.gateways.mail import OutgoingEmail
from deskbell.localization import Locale
from deskbell.models.memberships import Guardian
from deskbell.models.outbox import OutboxMessage
from deskbell.models.roster import InviteDelivery
from deskbell.outbox.branded_email import EmailLink, build_branded_email
from deskbell.outbox.service import enqueue_email, enqueue_sms
from deskbell.roster import texts
from deskbell.settings import get_settings


def get_invite_url() -> str:
    return f"{get_settings().public_url}/invite"


def render_invite_text(guardian: Guardian, locale: Locale) -> str:
    return texts.INVITE_SHORT_TEXT.render(locale, center=guardian.center.name, url=get_invite_url())


def build_invite_email(guardian: Guardian, recipient: str, locale: Locale) -> OutgoingEmail:
    center_name = guardian.center.name
    return build_branded_email(
        recipient,
        locale,
        texts.INVITE_SUBJECT.render(locale, center=center_name),
        [
            texts.INVITE_PURPOSE.render(locale, center=center_name),
            texts.INVITE_INSTRUCTIONS.render(locale, phone_suffix=guardian.phone[-4:]),
        ],
        link=EmailLink(texts.INVITE_LINK_LABEL.render(locale), get_invite_url()),
        footer=texts.INVITE_FOOTER.render(locale, center=center_name),
    )


def enqueue_invite_messages(guardian: Guardian, locale: Locale) -> None:
    messages = []
    if guardian.email:
        email = build_invite_email(guardian, guardian.email, locale)
        messages.append(enqueue_email(guardian.center_id, email, STUDENTS_TAG))
    if guardian.is_sms_allowed:
        messages.append(enqueue_sms(guardian, render_invite_text(guardian, locale), STUDENTS_TAG))
    db.session.add_all(
        InviteDelivery(guardian_id=guardian.id, outbox_message=message) for message in messages
    )


def discard_invite_messages(guardian: Guardian) -> None:
    """Delete the messages of guardian's latest invite, which also cancels a queued one."""
    message_ids = select(InviteDelivery.outbox_message_id).filter_by(guardian_id=guardian.id)
    db.session.execute(delete(OutboxMessage).where(OutboxMessage.id.in_(message_ids)))
