"""2,000 events: 500 around the crash of each of four processes."""

from collections import Counter
from contextlib import ExitStack

import pytest
from sqlalchemy import select

from deskbell.extensions import db
from deskbell.models.attendance import AttendanceEvent
from deskbell.models.notifications import Notification
from deskbell.models.outbox import DeliveryStatus, OutboxChannel, OutboxMessage
from dev.stack.processes import wait_until
from tests.stack.fault_run import EXPECTED_STATUSES, STUDENT_COUNT, FaultRun

# Two check-ins and two check-outs. No app acknowledges them, so each becomes an outbox row.
ALERTS_PER_STUDENT = 4


@pytest.fixture(scope="module", params=["instance", "worker", "redis", "postgresql"])
def run(request, stack):
    process_by_name = {
        "instance": stack.instances[0].process,
        "worker": stack.worker,
        "redis": stack.redis,
        "postgresql": stack.postgresql,
    }
    run = FaultRun(stack)
    with ExitStack() as exit_stack:
        for app in [*run.desk_apps, *run.guardian_apps]:
            exit_stack.enter_context(app)
        run.send_events_during_crash(process_by_name[request.param])
        yield run


def fetch_rows(statement):
    with db.engine.connect() as connection:
        return connection.execute(statement).all()


def wait_for_final_statuses(app, students):
    wait_until(
        lambda: all(app.list_statuses(student.id) == EXPECTED_STATUSES for student in students),
        f"the app on {app.url} shows {EXPECTED_STATUSES} for every student",
    )


def test_every_event_is_stored_exactly_once(run):
    rows = fetch_rows(select(AttendanceEvent.client_event_id).filter_by(center_id=run.center.id))

    sent_ids = [event["clientEventId"] for desk in run.desks for event in desk.events]
    assert sorted(str(row.client_event_id) for row in rows) == sorted(sent_ids)


def test_every_alert_is_created_exactly_once(run):
    rows = fetch_rows(select(Notification.student_id).filter_by(center_id=run.center.id))

    expected_counts = {student.id: ALERTS_PER_STUDENT for student in run.students}
    assert Counter(row.student_id for row in rows) == expected_counts


def test_desk_apps_show_the_final_state(run):
    for app in run.desk_apps:
        wait_for_final_statuses(app, run.students)


def test_guardian_apps_show_the_final_state(run):
    own_students = [student for student in run.students if run.sms_guardian in student.guardians]

    for app in run.guardian_apps:
        wait_for_final_statuses(app, own_students)


@pytest.fixture
def sent_rows(run):
    statement = select(OutboxMessage.id, OutboxMessage.channel, OutboxMessage.recipient).filter_by(
        center_id=run.center.id, status=DeliveryStatus.SENT
    )
    wait_until(
        lambda: len(fetch_rows(statement)) == STUDENT_COUNT * ALERTS_PER_STUDENT,
        "every alert has a sent outbox row",
    )
    return fetch_rows(statement)


def test_every_sms_is_delivered_at_least_once(stack, sent_rows):
    sms_ids = {str(row.id) for row in sent_rows if row.channel is OutboxChannel.SMS}

    assert sms_ids <= {sms.outbox_message_id for sms in stack.received_sms}


def test_every_email_is_delivered_at_least_once(stack, sent_rows):
    sent_counts = Counter(row.recipient for row in sent_rows if row.channel is OutboxChannel.EMAIL)

    assert sent_counts <= Counter(email.recipient for email in stack.received_emails)
