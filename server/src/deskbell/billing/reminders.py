"""Emails admins before their center's trial ends."""

from datetime import timedelta

from babel.dates import format_date
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from deskbell.billing import texts
from deskbell.billing.trial import get_last_trial_date
from deskbell.clock import get_current_time
from deskbell.extensions import db
from deskbell.models.billing import TrialReminder
from deskbell.models.centers import Center, SubscriptionStatus
from deskbell.models.memberships import Role, StaffMember
from deskbell.models.users import User
from deskbell.outbox.branded_email import build_branded_email
from deskbell.outbox.service import enqueue_email
from deskbell.settings import get_settings

REMINDER_LEAD_TIMES = (timedelta(days=1), timedelta(days=7))


def send_due_reminders() -> None:
    now = get_current_time()
    centers = db.session.scalars(
        select(Center).where(
            Center.subscription_status == SubscriptionStatus.TRIALING,
            Center.trial_ends_at > now,
            Center.trial_ends_at <= now + max(REMINDER_LEAD_TIMES),
        )
    )
    for center in centers.all():
        remaining_time = center.trial_ends_at - now
        lead_time = min(time for time in REMINDER_LEAD_TIMES if remaining_time <= time)
        if record_reminder(center, lead_time.days):
            enqueue_reminder_emails(center)


def record_reminder(center: Center, day_count: int) -> bool:
    """Return False if this reminder was recorded before."""
    statement = (
        insert(TrialReminder)
        .values(center_id=center.id, trial_ends_at=center.trial_ends_at, day_count=day_count)
        .on_conflict_do_nothing()
        .returning(TrialReminder.id)
    )
    return db.session.scalar(statement) is not None


def enqueue_reminder_emails(center: Center) -> None:
    recipients = db.session.execute(
        select(StaffMember.email, User.locale)
        .join(StaffMember.user)
        .where(
            StaffMember.center_id == center.id, StaffMember.role == Role.ADMIN, StaffMember.active
        )
    )
    for address, locale in recipients.all():
        last_date = format_date(get_last_trial_date(center), "long", locale=locale.value)
        email = build_branded_email(
            address,
            locale,
            texts.REMINDER_SUBJECT.render(locale, date=last_date),
            [
                text.render(locale, center=center.name, date=last_date)
                for text in texts.REMINDER_PARAGRAPHS
            ],
            reply_to=get_settings().support_email,
        )
        enqueue_email(center.id, email)
