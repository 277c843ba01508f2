"""Argon2 hashing of PINs. One hash takes 64 MiB and over 100 ms of CPU."""

from collections.abc import Iterator
from contextlib import contextmanager
from functools import cache
from threading import BoundedSemaphore

from argon2 import PasswordHasher
from argon2.exceptions import VerifyMismatchError

from deskbell.auth.idle_priority_executor import IdlePriorityExecutor
from deskbell.transaction import release_connection

MAX_CONCURRENT_HASHES = 4
# Leaves one unlock the time to hash again within the 5 s after which a desk unlocks offline.
STARVATION_TIMEOUT_SECONDS = 2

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
    return get_hash_executor().run_computation(lambda: password_hasher.hash(pin))


def is_matching_pin(pin_hash: str, pin: str) -> bool:
    return get_hash_executor().run_computation(lambda: compare_pin(pin_hash, pin))


def compare_pin(pin_hash: str, pin: str) -> bool:
    try:
        return password_hasher.verify(pin_hash, pin)
    except VerifyMismatchError:
        return False


@cache
def get_hash_executor() -> IdlePriorityExecutor:
    return IdlePriorityExecutor(MAX_CONCURRENT_HASHES, STARVATION_TIMEOUT_SECONDS)
