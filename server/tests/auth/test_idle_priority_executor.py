import os
import subprocess
import sys
import time
from concurrent.futures import ThreadPoolExecutor, wait
from pathlib import Path
from threading import Event, get_ident
from unittest.mock import Mock, patch

import pytest

from deskbell.auth.idle_priority_executor import IdlePriorityExecutor
from deskbell.cpu_priority import LOW_PRIORITY_NICE_VALUE

pytestmark = pytest.mark.skipif(sys.platform != "linux", reason="only Linux has SCHED_IDLE")


@pytest.fixture
def executor():
    return IdlePriorityExecutor(thread_count=2, starvation_timeout_seconds=60)


@pytest.fixture
def starvation_ended():
    event = Event()
    yield event
    event.set()


def get_scheduling_policy():
    return os.sched_getscheduler(0)


def run_starved_computation(executor, starvation_ended):
    def block_at_idle_priority():
        if get_scheduling_policy() == os.SCHED_IDLE:
            starvation_ended.wait()
        return get_scheduling_policy()

    with patch.object(executor, "starvation_timeout_seconds", 0):
        return executor.run_computation(block_at_idle_priority)


def test_computation_runs_at_idle_priority(executor):
    assert executor.run_computation(get_scheduling_policy) == os.SCHED_IDLE


def test_calling_thread_keeps_its_priority(executor):
    executor.run_computation(get_scheduling_policy)

    assert get_scheduling_policy() == os.SCHED_OTHER


def test_computation_within_the_timeout_runs_once(executor):
    compute = Mock()

    executor.run_computation(compute)

    assert compute.call_count == 1


def test_error_of_a_computation_reaches_the_caller(executor):
    with pytest.raises(MemoryError):
        executor.run_computation(Mock(side_effect=MemoryError))


def test_starved_computation_runs_again_without_idle_priority(executor, starvation_ended):
    assert run_starved_computation(executor, starvation_ended) == os.SCHED_OTHER


def test_computation_starts_without_idle_priority_during_starvation(executor, starvation_ended):
    run_starved_computation(executor, starvation_ended)

    assert executor.run_computation(get_scheduling_policy) == os.SCHED_OTHER


def test_fallback_thread_has_a_positive_nice_value(executor, starvation_ended):
    run_starved_computation(executor, starvation_ended)

    assert executor.run_computation(lambda: os.nice(0)) >= LOW_PRIORITY_NICE_VALUE


def test_concurrent_fallbacks_share_one_thread(executor, starvation_ended):
    def get_thread_id_after_delay():
        time.sleep(0.05)
        return get_ident()

    run_starved_computation(executor, starvation_ended)

    with ThreadPoolExecutor(2) as callers:
        thread_ids = set(callers.map(executor.run_computation, [get_thread_id_after_delay] * 2))

    assert len(thread_ids) == 1


def test_idle_priority_resumes_after_starvation(executor, starvation_ended):
    run_starved_computation(executor, starvation_ended)

    starvation_ended.set()
    wait(executor.starved_futures)

    assert executor.run_computation(get_scheduling_policy) == os.SCHED_IDLE


def test_starved_gevent_pool_blocks_no_computation():
    command = [sys.executable, Path(__file__).with_name("gevent_starvation_main.py")]

    assert subprocess.check_output(command, text=True, timeout=60) == "fallback\n"


def test_computation_runs_where_idle_priority_is_refused(executor):
    with patch("os.sched_setscheduler", side_effect=PermissionError):
        assert executor.run_computation(get_scheduling_policy) == os.SCHED_OTHER
