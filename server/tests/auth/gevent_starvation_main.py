"""Runs bursts of computations on gevent's thread pool, and prints the policies that served them."""

from gevent import monkey

monkey.patch_all()

import os  # noqa: E402

from gevent.pool import Pool  # noqa: E402

from deskbell.auth.idle_priority_executor import IdlePriorityExecutor  # noqa: E402
from deskbell.logs import configure_logging  # noqa: E402

THREAD_COUNT = 2

configure_logging("WARNING")
executor = IdlePriorityExecutor(THREAD_COUNT, starvation_timeout_seconds=0.01)
starvation_lock = monkey.get_original("_thread", "allocate_lock")()


def block_at_idle_priority():
    if os.sched_getscheduler(0) == os.SCHED_IDLE:
        with starvation_lock:
            return "idle"
    return "fallback"


with starvation_lock:
    print(*set(Pool(THREAD_COUNT).map(executor.run_computation, [block_at_idle_priority] * 10)))
