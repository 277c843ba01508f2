"""The scheduling policy of CPU-bound work that shares a machine with the event loops."""

import os
import sys
from contextlib import suppress
from enum import StrEnum

# Gets a quarter of a core that it shares with one normal thread.
LOW_PRIORITY_NICE_VALUE = 5


class CpuPriority(StrEnum):
    NORMAL = "normal"
    # Can starve, so it is only for work that holds no lock which another feature waits for.
    IDLE = "idle"


def set_idle_priority() -> None:
    """On Linux, limit the calling thread to CPU time that its cgroup or autogroup does not need.

    A positive nice value is not enough: such a thread finishes its time slice, which delays each
    database round trip of a check-in. An unprivileged thread cannot leave SCHED_IDLE.
    """
    if sys.platform == "linux":
        # A container sandbox can refuse the call, and the work must run there too.
        with suppress(OSError):
            os.sched_setscheduler(0, os.SCHED_IDLE, os.sched_param(0))


def set_low_priority() -> None:
    """Raise the nice value of the calling thread. Only Linux keeps one per thread."""
    if sys.platform == "linux":
        with suppress(OSError):
            os.setpriority(os.PRIO_PROCESS, 0, LOW_PRIORITY_NICE_VALUE)
