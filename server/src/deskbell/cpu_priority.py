"""The scheduling policy of CPU-bound work that shares a machine with the event loops."""

import os
import sys
from contextlib import suppress


def set_idle_priority() -> None:
    """On Linux, limit the calling thread to CPU time that no other thread needs.

    Niceness is not enough: a nice thread finishes its time slice, which delays each database round
    trip of a check-in. A SCHED_IDLE thread is preempted at once, but starves while every core is
    busy, so its work needs a timeout. An unprivileged thread cannot leave SCHED_IDLE.
    """
    if sys.platform == "linux":
        # A container sandbox can refuse the call, and the work must run there too.
        with suppress(OSError):
            os.sched_setscheduler(0, os.SCHED_IDLE, os.sched_param(0))
