from datetime import UTC, datetime, timedelta

import pytest

from deskbell.billing.tasks import send_trial_reminders
from deskbell.billing.trial import compute_trial_end
from deskbell.models.centers import SubscriptionStatus
from tests.support.factories import TIMEZONE, save_row


@pytest.fixture
def run_reminders(center, clock, message_gateway):
    def run_at(*day_counts_before_end):
        for day_count in day_counts_before_end:
            clock.move_to(center.trial_ends_at - timedelta(days=day_count))
            send_trial_reminders.delay()
        return [message.recipient for message in message_gateway.sent_messages]

    return run_at


def test_trial_ends_at_local_midnight_across_a_daylight_saving_change():
    created_at = datetime(2027, 3, 1, 15, tzinfo=UTC)

    assert compute_trial_end(TIMEZONE, created_at) == datetime(2027, 4, 1, 4, tzinfo=UTC)


@pytest.mark.usefixtures("admin")
@pytest.mark.parametrize(
    ("day_counts", "expected_email_count"),
    [([8], 0), ([8, 7, 6, 2], 1), ([7, 2, 1, 0.5], 2), ([0], 0)],
)
def test_reminders_go_once_at_7_days_and_once_at_1_day(
    run_reminders, day_counts, expected_email_count
):
    assert len(run_reminders(*day_counts)) == expected_email_count


@pytest.mark.usefixtures("desk_member")
def test_reminder_goes_to_admins_only(run_reminders, admin):
    assert run_reminders(7) == [admin.email]


@pytest.mark.usefixtures("admin")
def test_subscribed_center_gets_no_reminder(run_reminders, center):
    center.subscription_status = SubscriptionStatus.ACTIVE
    save_row(center)

    assert run_reminders(7) == []
