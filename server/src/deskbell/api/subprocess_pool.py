"""Child processes that serve one WSGI request at a time, through their stdin and stdout."""

import io
import pickle
import signal
import subprocess
import sys
from collections.abc import Sequence
from contextlib import redirect_stdout, suppress
from queue import Empty, LifoQueue
from typing import NamedTuple
from wsgiref.types import WSGIApplication

import structlog
from werkzeug import Response

from deskbell.errors import ServiceUnavailableError

PIPE_ERRORS = (BrokenPipeError, EOFError, pickle.UnpicklingError)

logger = structlog.get_logger()


class SerializedRequest(NamedTuple):
    environ: dict[str, str]
    body: bytes


class SerializedResponse(NamedTuple):
    body: bytes
    status: int
    headers: list[tuple[str, str]]


class RequestSubprocess:
    """A child process that calls serve_requests. It starts on demand, also after it has exited."""

    def __init__(self, command: Sequence[str]) -> None:
        self.command = command
        self.process: subprocess.Popen[bytes] | None = None

    def ensure_running(self) -> subprocess.Popen[bytes]:
        if self.process is None or self.process.poll() is not None:
            self.process = subprocess.Popen(
                self.command, stdin=subprocess.PIPE, stdout=subprocess.PIPE
            )
        return self.process

    def send_request(self, request: SerializedRequest) -> SerializedResponse:
        process = self.ensure_running()
        assert process.stdin
        assert process.stdout
        try:
            pickle.dump(request, process.stdin)
            process.stdin.flush()
            response: SerializedResponse = pickle.load(process.stdout)
        except BaseException:
            # Otherwise the next request, of any center, would read this one's response.
            process.kill()
            logger.exception("subprocess_failed", return_code=process.wait())
            raise
        return response


class SubprocessPool:
    def __init__(self, command: Sequence[str], size: int, queue_timeout_seconds: float) -> None:
        self.queue_timeout_seconds = queue_timeout_seconds
        self.subprocesses = [RequestSubprocess(command) for _ in range(size)]
        # Last in, first out, so that a second subprocess starts only when two requests overlap.
        self.available_subprocesses: LifoQueue[RequestSubprocess] = LifoQueue()
        for request_subprocess in self.subprocesses:
            self.available_subprocesses.put(request_subprocess)

    def start_first_subprocess(self) -> None:
        self.subprocesses[-1].ensure_running()

    def kill_subprocesses(self) -> None:
        for request_subprocess in self.subprocesses:
            if request_subprocess.process:
                request_subprocess.process.kill()

    def send_request(self, request: SerializedRequest) -> SerializedResponse:
        """Raises ServiceUnavailableError if no subprocess becomes available, or if it exits."""
        try:
            request_subprocess = self.available_subprocesses.get(timeout=self.queue_timeout_seconds)
        except Empty as error:
            logger.error("subprocess_pool_exhausted")
            raise ServiceUnavailableError("every subprocess is busy") from error
        try:
            return request_subprocess.send_request(request)
        except PIPE_ERRORS as error:
            raise ServiceUnavailableError("subprocess exited during the request") from error
        finally:
            self.available_subprocesses.put(request_subprocess)


def serve_requests(app: WSGIApplication, timeout_seconds: int) -> None:
    """The child's side. Returns once the parent has exited."""
    # A supervisor signals the whole process group, and the parent then finishes its requests.
    signal.signal(signal.SIGINT, signal.SIG_IGN)
    signal.signal(signal.SIGTERM, signal.SIG_IGN)
    with suppress(*PIPE_ERRORS), sys.stdout.buffer as output, redirect_stdout(sys.stderr):
        while True:
            request = pickle.load(sys.stdin.buffer)
            # SIGALRM ends the process, which rolls its transaction back.
            signal.alarm(timeout_seconds)
            response = call_application(app, request)
            signal.alarm(0)
            pickle.dump(response, output)
            output.flush()


def call_application(app: WSGIApplication, request: SerializedRequest) -> SerializedResponse:
    body_environ = {"wsgi.input": io.BytesIO(request.body), "wsgi.input_terminated": True}
    response = Response.from_app(app, {**request.environ, **body_environ}, buffered=True)
    return SerializedResponse(
        response.get_data(), response.status_code, response.headers.to_wsgi_list()
    )
