from collections import Counter
from functools import partial
from threading import Barrier

from deskbell.auth import pin_hashing
from deskbell.extensions import db
from tests.auth.steps import (
    INVALID_PIN,
    NEW_PIN,
    create_verified_client,
    set_pin,
    submit_invalid_pins,
    submit_pin,
    verify_identifier,
)
from tests.support.clients import (
    connect_socket,
    create_client,
    create_token_client,
    get_error,
    run_concurrently,
)
from tests.support.factories import VALID_PIN


def test_wrong_pin_reports_the_remaining_attempts(guardian_client):
    response = submit_pin(guardian_client, INVALID_PIN)

    assert get_error(response) == (401, "invalid_pin")
    assert response.json["details"] == {"attemptsRemaining": 4}


def test_correct_pin_resets_the_counter(guardian_client):
    submit_invalid_pins(guardian_client, attempt_count=4)

    submit_pin(guardian_client, VALID_PIN)

    assert submit_pin(guardian_client, INVALID_PIN).json["details"] == {"attemptsRemaining": 4}


def test_fifth_failure_locks(guardian_client):
    submit_invalid_pins(guardian_client, attempt_count=4)

    assert get_error(submit_pin(guardian_client, INVALID_PIN)) == (423, "pin_locked")


def test_locked_token_refuses_the_correct_pin(guardian_client):
    submit_invalid_pins(guardian_client, attempt_count=5)

    assert get_error(submit_pin(guardian_client, VALID_PIN)) == (423, "pin_locked")


def test_locked_token_cannot_set_a_pin(client, guardian):
    verified_client = create_verified_client(client, guardian.phone)
    submit_invalid_pins(verified_client, attempt_count=5)

    assert get_error(set_pin(verified_client, NEW_PIN)) == (423, "pin_locked")


def test_locked_token_reads_nothing(guardian_client):
    submit_invalid_pins(guardian_client, attempt_count=5)

    assert get_error(guardian_client.get("/profile")) == (423, "pin_locked")


def test_lockout_disconnects_the_socket(guardian_client):
    socket = connect_socket(guardian_client)

    submit_invalid_pins(guardian_client, attempt_count=5)

    assert not socket.is_connected()


def test_lockout_stops_pin_entry_on_other_devices(guardian, guardian_client):
    other_client = create_client(guardian)

    submit_invalid_pins(guardian_client, attempt_count=5)

    assert get_error(submit_pin(other_client, VALID_PIN)) == (423, "pin_locked")


def test_fresh_code_after_a_lockout_asks_for_a_new_pin(client, guardian, guardian_client):
    submit_invalid_pins(guardian_client, attempt_count=5)

    assert verify_identifier(client, guardian.phone).json["nextStep"] == "set_pin"


def test_fresh_code_after_a_lockout_restores_pin_entry(client, guardian, guardian_client):
    submit_invalid_pins(guardian_client, attempt_count=5)

    verified_client = create_verified_client(client, guardian.phone)

    assert submit_pin(verified_client, VALID_PIN).status_code == 200


def test_fresh_code_gives_other_devices_no_new_attempts(client, guardian, guardian_client):
    other_client = create_client(guardian)
    submit_invalid_pins(guardian_client, attempt_count=5)

    verify_identifier(client, guardian.phone)

    assert get_error(submit_pin(other_client, VALID_PIN)) == (423, "pin_locked")


def test_fresh_code_before_a_lockout_keeps_the_counter(client, guardian, guardian_client):
    submit_invalid_pins(guardian_client, attempt_count=3)

    response = submit_pin(create_verified_client(client, guardian.phone), INVALID_PIN)

    assert response.json["details"] == {"attemptsRemaining": 1}


def test_fifty_concurrent_wrong_pins_get_five_guesses(guardian):
    requests = [partial(submit_pin, create_client(guardian), INVALID_PIN) for _ in range(50)]

    responses = run_concurrently(requests)

    assert Counter(response.status_code for response in responses) == {401: 4, 423: 46}
    assert guardian.user.failed_pin_attempt_count == 5


def test_concurrent_correct_pins_all_succeed(guardian_client):
    clients = [create_token_client(guardian_client.token) for _ in range(10)]

    responses = run_concurrently([partial(submit_pin, client, VALID_PIN) for client in clients])

    assert {response.status_code for response in responses} == {200}


class BarrierContext(Barrier):
    """Blocks each thread that enters it until all of them have."""

    def __enter__(self):
        self.wait(timeout=30)

    def __exit__(self, *_exception):
        return False


def test_waiting_pin_checks_hold_no_database_connection(guardian_client, monkeypatch):
    pool = db.engine.pool
    connection_counts = []
    barrier = BarrierContext(30, action=lambda: connection_counts.append(pool.checkedout()))
    monkeypatch.setattr(pin_hashing, "pin_request_semaphore", barrier)
    clients = [create_token_client(guardian_client.token) for _ in range(30)]

    run_concurrently([partial(submit_pin, client, VALID_PIN) for client in clients])

    assert connection_counts == [0]
