"""Runs computations that release the GIL at idle priority, unless they starve there."""

from collections.abc import Callable
from concurrent.futures import Executor, Future, ThreadPoolExecutor
from typing import Any, TypeVar

import structlog
from gevent import monkey, threadpool

from deskbell.cpu_priority import set_idle_priority, set_low_priority

ResultT = TypeVar("ResultT")

logger = structlog.get_logger()


class IdlePriorityExecutor:
    """Takes at most thread_count concurrent calls: a full gevent pool blocks without a timeout."""

    def __init__(self, thread_count: int, starvation_timeout_seconds: float) -> None:
        self.starvation_timeout_seconds = starvation_timeout_seconds
        self.idle_pool = create_native_thread_pool(thread_count)
        # Used while every core is busy, when more threads would starve the event loop.
        self.fallback_pool = create_native_thread_pool(1)
        self.starved_futures: list[Future[Any]] = []

    def run_computation(self, compute: Callable[[], ResultT]) -> ResultT:
        """Return the result of compute, which must have no side effect.

        After starvation_timeout_seconds, compute runs again in the fallback thread. Later calls
        start there until the starved run has ended.
        """
        self.starved_futures = [future for future in self.starved_futures if not future.done()]
        if not self.starved_futures:
            future = self.idle_pool.submit(compute_at_priority, set_idle_priority, compute)
            try:
                return future.result(self.starvation_timeout_seconds)
            except TimeoutError:
                self.starved_futures.append(future)
                logger.warning(
                    "idle_thread_starved", timeout_seconds=self.starvation_timeout_seconds
                )
        return self.fallback_pool.submit(compute_at_priority, set_low_priority, compute).result()


def compute_at_priority(
    set_priority: Callable[[], None], compute: Callable[[], ResultT]
) -> ResultT:
    set_priority()
    return compute()


def create_native_thread_pool(thread_count: int) -> Executor:
    # Under gevent the standard executor's threads are greenlets, which would block the event loop.
    if monkey.is_module_patched("threading"):
        executor: Executor = threadpool.ThreadPoolExecutor(thread_count)
        return executor
    return ThreadPoolExecutor(thread_count)
