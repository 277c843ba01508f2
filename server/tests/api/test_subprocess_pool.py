import os
import pickle
import signal
import sys
from pathlib import Path
from unittest.mock import patch

import pytest

from deskbell.api.subprocess_pool import SerializedRequest, SubprocessPool
from deskbell.errors import ServiceUnavailableError

SCRIPT_PATH = Path(__file__).with_name("fake_subprocess_main.py")


@pytest.fixture
def request_timeout_seconds():
    return 60


@pytest.fixture
def pool(request_timeout_seconds):
    command = [sys.executable, SCRIPT_PATH, str(request_timeout_seconds)]
    pool = SubprocessPool(command, size=2, queue_timeout_seconds=0)
    yield pool
    pool.kill_subprocesses()
    for process in list_processes(pool):
        process.wait()


def list_processes(pool):
    return [each.process for each in pool.subprocesses if each.process]


def send_request(pool, path, body=b""):
    return pool.send_request(SerializedRequest({"REQUEST_METHOD": "POST", "PATH_INFO": path}, body))


def start_process(pool):
    send_request(pool, "/echo")
    return list_processes(pool)[0]


def test_body_larger_than_a_pipe_is_relayed_both_ways(pool):
    body = os.urandom(1_000_000)

    response = send_request(pool, "/echo", body)

    assert (response.status, response.body) == (201, body)


def test_consecutive_requests_share_one_subprocess(pool):
    process = start_process(pool)

    send_request(pool, "/echo")

    assert list_processes(pool) == [process]


def test_request_uses_the_subprocess_that_was_started_early(pool):
    pool.start_first_subprocess()

    send_request(pool, "/echo")

    assert len(list_processes(pool)) == 1


def test_printed_text_does_not_corrupt_the_response(pool):
    assert send_request(pool, "/print", b"roster").body == b"roster"


def test_exit_during_a_request_raises_service_unavailable(pool):
    with pytest.raises(ServiceUnavailableError):
        send_request(pool, "/exit")


@pytest.mark.parametrize("request_timeout_seconds", [1])
def test_request_timeout_raises_service_unavailable(pool):
    with pytest.raises(ServiceUnavailableError):
        send_request(pool, "/hang")


def test_pool_without_an_idle_subprocess_raises_service_unavailable(pool):
    for _ in pool.subprocesses:
        pool.available_subprocesses.get()

    with pytest.raises(ServiceUnavailableError):
        send_request(pool, "/echo")


def test_killed_subprocess_is_replaced(pool):
    process = start_process(pool)
    process.kill()
    process.wait()

    assert send_request(pool, "/echo", b"roster").body == b"roster"


def test_response_of_an_interrupted_request_reaches_no_other_request(pool):
    with (
        patch.object(pickle, "load", side_effect=KeyboardInterrupt),
        pytest.raises(KeyboardInterrupt),
    ):
        send_request(pool, "/echo", b"first center")

    assert send_request(pool, "/echo", b"second center").body == b"second center"


def test_subprocess_keeps_serving_after_sigterm(pool):
    process = start_process(pool)

    process.send_signal(signal.SIGTERM)
    send_request(pool, "/echo")

    assert list_processes(pool) == [process]


def test_subprocess_exits_when_its_parent_closes_the_pipe(pool):
    process = start_process(pool)

    process.stdin.close()

    assert process.wait() == 0
