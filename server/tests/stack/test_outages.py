import pytest
from redis import Redis

from deskbell.celery_app import MAX_PERIODIC_QUEUE_LENGTH, PERIODIC_QUEUE
from deskbell.models.memberships import Role
from dev.stack.processes import wait_until
from tests.stack.clients import (
    build_headers,
    http_client,
    send_event,
    send_request,
    send_sms_message,
    wait_for_sms,
)
from tests.support import factories
from tests.support.clients import create_token


@pytest.fixture(params=["crash", "hang"])
def simulate_redis_outage(request, stack):
    return stack.redis.simulate_crash if request.param == "crash" else stack.redis.simulate_hang


def test_check_in_is_applied_without_redis(stack, family, simulate_redis_outage):
    with simulate_redis_outage():
        response = send_event(stack.instances[0], family, "check_in")

    assert response.json()["results"][0]["status"] == "applied"


def test_rate_limited_route_works_without_redis(stack, family, simulate_redis_outage):
    with simulate_redis_outage():
        response = http_client.post(
            f"{stack.instances[0].url}/auth/code", json={"phone": family.guardian.phone}
        )

    assert response.status_code == 202


def test_app_shows_a_check_in_from_a_redis_outage(stack, family, open_app, simulate_redis_outage):
    app = open_app(stack.instances[1], family.guardian)

    with simulate_redis_outage():
        send_event(stack.instances[0], family, "check_in")

    app.wait_for_status(family.student, "checked_in")


def test_app_on_a_subscribed_instance_shows_a_check_in_whose_publish_failed(
    stack, family, open_app
):
    app = open_app(stack.instances[1], family.guardian)

    with Redis.from_url(stack.redis_url) as redis:
        # Blocks writes, and leaves subscriptions open.
        redis.client_pause(timeout=60_000, all=False)
        send_event(stack.instances[0], family, "check_in")
        redis.client_unpause()

    app.wait_for_status(family.student, "checked_in")


def test_staff_member_deactivated_during_a_redis_outage_receives_nothing(stack, family, open_app):
    tutor = factories.create_staff_member(family.admin.center, Role.TUTOR)
    app = open_app(stack.instances[1], tutor)

    with stack.redis.simulate_crash():
        send_request(stack.instances[0], family.admin, f"POST /staff-members/{tutor.id}/deactivate")
        send_event(stack.instances[1], family, "check_in")
    send_event(stack.instances[1], family, "check_out")

    wait_until(lambda: "unauthenticated" in app.refusal_codes, "the reconnect is refused")
    assert app.event_names == []


def test_message_from_a_redis_outage_is_delivered_afterwards(stack, family):
    with stack.redis.simulate_crash():
        send_sms_message(stack.instances[0], family, "We close at six.")

    assert "We close at six." in wait_for_sms(stack, family.guardian.phone).body


def test_database_outage_is_a_503_with_the_error_body(stack, family):
    headers = build_headers(create_token(family.admin))

    with stack.postgresql.simulate_crash():
        response = http_client.get(f"{stack.instances[0].url}/students", headers=headers)

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


def test_beat_adds_nothing_to_a_full_periodic_queue(stack):
    def count_skipped_tasks():
        return stack.beat.log_path.read_text().count("queue_full")

    with stack.worker.simulate_crash(), Redis.from_url(stack.redis_url) as redis:
        task = wait_until(lambda: redis.lindex(PERIODIC_QUEUE, 0), "beat enqueues a task")
        full_length = redis.lpush(PERIODIC_QUEUE, *[task] * MAX_PERIODIC_QUEUE_LENGTH)
        expected_count = count_skipped_tasks() + 3
        wait_until(lambda: count_skipped_tasks() >= expected_count, "beat skips three tasks")

        # Beat may have been about to enqueue one.
        assert redis.llen(PERIODIC_QUEUE) <= full_length + 1
