from datetime import timedelta

import pytest

from deskbell.models.notifications import Notification
from deskbell.notifications.retention_tasks import RETENTION_PERIOD, purge_old_notifications
from tests.attendance.helpers import build_event, list_visits, sync_events
from tests.support.statements import count_rows


@pytest.fixture(autouse=True)
def check_out(desk_client, student):
    sync_events(desk_client, build_event("check_out", student, note="Great reading"))


@pytest.mark.parametrize(
    ("age", "expected_count"), [(RETENTION_PERIOD - timedelta(seconds=1), 1), (RETENTION_PERIOD, 0)]
)
def test_notification_is_kept_for_the_retention_period(clock, age, expected_count):
    clock.shift(age)

    purge_old_notifications.delay()

    assert count_rows(Notification) == expected_count


def test_visit_outlives_its_notification(guardian_client, student, clock):
    clock.shift(RETENTION_PERIOD)

    purge_old_notifications.delay()

    assert [visit["note"] for visit in list_visits(guardian_client, student)] == ["Great reading"]
