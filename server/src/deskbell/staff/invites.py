"""Invite emails to staff. The link grants nothing: the address still has to verify a code."""

import math
from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, select

from deskbell.api.cache_tags import STAFF_MEMBERS_TAG
from deskbell.auth.locales import find_saved_locale, get_member_locale
from deskbell.clock import get_current_time
from deskbell.errors import ConflictError, RateLimitedError
from deskbell.extensions import db
from deskbell.gateways.mail import OutgoingEmail
from deskbell.models.memberships import StaffMember
from deskbell.models.outbox import OutboxMessage
from deskbell.models.staff_invites import StaffInvite
from deskbell.outbox.branded_email import EmailLink, build_branded_email
from deskbell.outbox.service import enqueue_email
from deskbell.settings import get_settings
from deskbell.staff import texts
from deskbell.staff.schemas import StaffInviteSchema

RESEND_INTERVAL = timedelta(minutes=1)


def send_invite(staff_member: StaffMember, inviter: StaffMember) -> None:
    email = build_invite_email(staff_member, inviter)
    outbox_message = enqueue_email(staff_member.center_id, email, STAFF_MEMBERS_TAG)
    db.session.add(StaffInvite(staff_member_id=staff_member.id, outbox_message=outbox_message))


def resend_invite(staff_member: StaffMember, inviter: StaffMember) -> None:
    if not staff_member.active or staff_member.user_id is not None:
        raise ConflictError(
            "staff_invite_not_pending", f"staff member {staff_member.id} has no pending invite"
        )
    last_sent_at = db.session.scalar(
        select(func.max(StaffInvite.created_at)).where(
            StaffInvite.staff_member_id == staff_member.id
        )
    )
    if last_sent_at:
        delay = last_sent_at + RESEND_INTERVAL - get_current_time()
        if delay > timedelta(0):
            raise RateLimitedError("invite was sent too recently", math.ceil(delay.total_seconds()))
    send_invite(staff_member, inviter)


def get_latest_invites(staff_member_ids: list[UUID]) -> dict[UUID, StaffInviteSchema]:
    rows = db.session.execute(
        select(StaffInvite.staff_member_id, StaffInvite.created_at, OutboxMessage.status)
        .outerjoin(StaffInvite.outbox_message)
        .where(StaffInvite.staff_member_id.in_(staff_member_ids))
        .order_by(StaffInvite.created_at)
    )
    return {
        staff_member_id: StaffInviteSchema(sent_at=sent_at, delivery_status=delivery_status)
        for staff_member_id, sent_at, delivery_status in rows
    }


def build_invite_email(staff_member: StaffMember, inviter: StaffMember) -> OutgoingEmail:
    locale = find_saved_locale(email=staff_member.email) or get_member_locale(inviter)
    values = {
        "center_name": inviter.center.name,
        "inviter_name": inviter.name,
        "role_phrase": texts.PHRASE_BY_ROLE[staff_member.role].render(locale),
        "email": staff_member.email,
    }
    return build_branded_email(
        staff_member.email,
        locale,
        texts.INVITE_SUBJECT.render(locale, **values),
        [
            texts.INVITE_INTRODUCTION.render(locale, **values),
            texts.INVITE_INSTRUCTIONS.render(locale, **values),
        ],
        link=EmailLink(
            texts.INVITE_LINK_LABEL.render(locale), f"{get_settings().public_url}/invite/staff"
        ),
        footer=texts.INVITE_FOOTER.render(locale, **values),
    )
