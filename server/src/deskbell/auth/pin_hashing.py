"""Argon2 hashing of PINs. One hash takes 64 MiB and over 100 ms of CPU."""

import os
import sys
from collections.abc import Callable, Iterator
from concurrent.futures import Executor, ThreadPoolExecutor
from contextlib import contextmanager
from functools import cache
from threading import BoundedSemaphore
from typing import TypeVar

from argon2 import PasswordHasher
from argon2.exceptions import VerifyMismatchError
from gevent import monkey, threadpool

from deskbell.transaction import release_connection

MAX_CONCURRENT_HASHES = 4
HASH_THREAD_NICENESS = 15

ResultT = TypeVar("ResultT")

# The default memory and time costs on one lane. Four lanes take every core from the event loops.
password_hasher = PasswordHasher(parallelism=1)
pin_request_semaphore = BoundedSemaphore(MAX_CONCURRENT_HASHES)


@contextmanager
def limit_pin_concurrency() -> Iterator[None]:
    """Decorate a view that hashes a PIN, so that a burst waits without database connections."""
    release_connection()
    with pin_request_semaphore:
        yield


def hash_pin(pin: str) -> str:
    return run_in_hash_thread(lambda: password_hasher.hash(pin))


def is_matching_pin(pin_hash: str, pin: str) -> bool:
    return run_in_hash_thread(lambda: compare_pin(pin_hash, pin))


def compare_pin(pin_hash: str, pin: str) -> bool:
    try:
        return password_hasher.verify(pin_hash, pin)
    except VerifyMismatchError:
        return False


def run_in_hash_thread(compute: Callable[[], ResultT]) -> ResultT:
    def compute_at_low_priority() -> ResultT:
        # Only Linux sets niceness per thread.
        if sys.platform == "linux":
            os.nice(max(HASH_THREAD_NICENESS - os.nice(0), 0))
        return compute()

    return get_hash_executor().submit(compute_at_low_priority).result()


@cache
def get_hash_executor() -> Executor:
    # Under gevent the standard executor's threads are greenlets, which would block the event loop.
    if monkey.is_module_patched("threading"):
        executor: Executor = threadpool.ThreadPoolExecutor(MAX_CONCURRENT_HASHES)
        return executor
    return ThreadPoolExecutor(MAX_CONCURRENT_HASHES)
