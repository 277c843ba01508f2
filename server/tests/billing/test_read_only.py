from datetime import timedelta

import pytest

from deskbell.models.centers import SubscriptionStatus
from tests.reports.constants import REPORT_RANGE
from tests.support.factories import save_row

SLOT = {"weekday": 1, "startTime": "16:00", "endTime": "17:00", "capacity": 4, "subject": "Math"}


@pytest.mark.parametrize(("seconds_after_trial", "expected_status"), [(-1, 201), (0, 402)])
def test_staff_writes_stop_when_the_trial_ends(
    admin_client, center, clock, seconds_after_trial, expected_status
):
    clock.move_to(center.trial_ends_at + timedelta(seconds=seconds_after_trial))

    assert admin_client.post("/slots", json=SLOT).status_code == expected_status


@pytest.mark.parametrize("status", [SubscriptionStatus.PAST_DUE, SubscriptionStatus.CANCELED])
def test_unpaid_subscription_refuses_staff_writes(admin_client, center, status):
    center.subscription_status = status
    save_row(center)

    assert admin_client.post("/slots", json=SLOT).json["code"] == "subscription_required"


def test_active_subscription_allows_writes_after_the_trial(admin_client, center, clock):
    center.subscription_status = SubscriptionStatus.ACTIVE
    save_row(center)
    clock.move_to(center.trial_ends_at)

    assert admin_client.post("/slots", json=SLOT).status_code == 201


@pytest.mark.parametrize("path", ["/subscription", "/students", "/reports/attendance/export"])
def test_staff_reads_work_after_the_trial(admin_client, center, clock, path):
    clock.move_to(center.trial_ends_at)

    assert admin_client.get(path, query_string=REPORT_RANGE).status_code == 200


def test_guardian_history_works_after_the_trial(guardian_client, center, student, clock):
    clock.move_to(center.trial_ends_at)

    assert guardian_client.get(f"/students/{student.id}/attendance").status_code == 200


def test_guardian_writes_work_after_the_trial(guardian_client, center, student, clock):
    clock.move_to(center.trial_ends_at)

    response = guardian_client.post(
        f"/students/{student.id}/reported-absences", json={"dates": ["2027-03-03"]}
    )

    assert response.status_code == 201


def test_production_app_has_no_route_that_sets_the_status(admin_client):
    assert admin_client.put("/dev/subscription", json={"status": "active"}).status_code == 404
