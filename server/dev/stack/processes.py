"""Child processes that a test or a benchmark can kill and restart."""

import os
import random
import signal
import socket
import subprocess
import time
from collections.abc import Callable, Iterator, Mapping, Sequence
from contextlib import contextmanager, suppress
from dataclasses import dataclass, field
from pathlib import Path
from typing import TypeVar

HOST = "127.0.0.1"
POLL_INTERVAL_SECONDS = 0.05
DEFAULT_TIMEOUT_SECONDS = 180

ResultT = TypeVar("ResultT")

# Below the ephemeral range, so that no outgoing connection takes the port of a killed process.
candidate_ports = iter(random.sample(range(20_000, 32_000), k=1000))


def allocate_port() -> int:
    for port in candidate_ports:
        with suppress(OSError), socket.create_server((HOST, port)):
            return port
    raise RuntimeError(f"no free port on {HOST}")


def wait_until(
    get_result: Callable[[], ResultT | None],
    description: str,
    timeout_seconds: float = DEFAULT_TIMEOUT_SECONDS,
) -> ResultT:
    """Return the first truthy result of get_result. Raises TimeoutError."""
    deadline = time.monotonic() + timeout_seconds
    while not (result := get_result()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"waited {timeout_seconds} s until {description}")
        time.sleep(POLL_INTERVAL_SECONDS)
    return result


@dataclass
class ManagedProcess:
    """A command in a process group of its own. Its output is appended to log_path."""

    command: Sequence[str | Path]
    log_path: Path
    is_ready: Callable[[], bool] = lambda: True
    environment: Mapping[str, str] | None = None
    user: str | None = None
    kill_signal: signal.Signals = signal.SIGKILL
    process: subprocess.Popen[bytes] | None = field(default=None, init=False)

    @property
    def pid(self) -> int:
        if self.process is None:
            raise RuntimeError(f"{self.log_path.stem} is not running")
        return self.process.pid

    def start(self) -> None:
        self.spawn()
        self.wait_until_ready()

    def spawn(self) -> None:
        with self.log_path.open("ab") as log_file:
            self.process = subprocess.Popen(
                self.command,
                cwd=self.log_path.parent,
                env=self.environment,
                user=self.user,
                stdin=subprocess.DEVNULL,
                stdout=log_file,
                stderr=log_file,
                start_new_session=True,
            )

    def wait_until_ready(self) -> None:
        wait_until(lambda: self.has_exited() or self.is_ready(), f"{self.log_path.stem} is ready")
        if self.has_exited():
            raise RuntimeError(f"{self.log_path.stem} exited:\n{self.log_path.read_text()}")

    def has_exited(self) -> bool:
        return self.process is None or self.process.poll() is not None

    def kill(self) -> None:
        """End the process and its children without a clean shutdown."""
        if self.process is None:
            return
        with suppress(ProcessLookupError):
            os.killpg(self.pid, self.kill_signal)
        self.process.wait()
        self.process = None

    @contextmanager
    def simulate_crash(self) -> Iterator[None]:
        """Kill the process, and restart it on exit."""
        self.kill()
        try:
            yield
        finally:
            self.start()

    @contextmanager
    def simulate_hang(self) -> Iterator[None]:
        """Suspend the process group until exit, so that its connections stay open unanswered."""
        os.killpg(self.pid, signal.SIGSTOP)
        try:
            yield
        finally:
            os.killpg(self.pid, signal.SIGCONT)
