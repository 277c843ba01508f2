"""Runs the production processes on loopback, with a PostgreSQL and a Redis of their own."""

import secrets
import signal
import subprocess
import sys
from collections.abc import Iterator, Mapping, Sequence
from contextlib import ExitStack, contextmanager
from dataclasses import dataclass, field
from pathlib import Path
from tempfile import TemporaryDirectory
from urllib.request import ProxyHandler, build_opener

from flask import Flask
from pydantic import SecretStr

from deskbell.app import create_app
from dev.fake_gateways import FakeMessageGateway, create_fake_gateways
from dev.settings import DevSettings
from dev.stack.data_stores import create_postgresql, create_redis
from dev.stack.processes import HOST, ManagedProcess, allocate_port
from dev.stack.receivers import run_sms_receiver, run_smtp_receiver


@dataclass(frozen=True)
class StackOptions:
    instance_count: int = 2
    # The bin directory of the virtual environment whose deskbell package runs.
    bin_directory: Path = Path(sys.executable).parent
    environment: Mapping[str, str] = field(default_factory=dict)
    gunicorn_arguments: Sequence[str] = ()

    def build_command(self, module_name: str, *arguments: str) -> list[str]:
        # `poetry -C server install` writes scripts that start only from the server directory.
        return [str(self.bin_directory / "python"), "-m", module_name, *arguments]


@dataclass(frozen=True)
class Instance:
    url: str
    process: ManagedProcess


class Stack:
    def __init__(self, options: StackOptions, exit_stack: ExitStack) -> None:
        self.options = options
        self.exit_stack = exit_stack
        self.directory = Path(exit_stack.enter_context(TemporaryDirectory(prefix="deskbell-")))
        # PostgreSQL can run as another user, who must reach its directory.
        self.directory.chmod(0o711)
        self.upload_directory = self.directory / "uploads"

        sms_port, smtp_port, ca_path = allocate_port(), allocate_port(), self.directory / "ca.pem"
        self.received_sms = exit_stack.enter_context(run_sms_receiver(sms_port))
        self.received_emails = exit_stack.enter_context(run_smtp_receiver(smtp_port, ca_path))
        self.postgresql, self.database_url = create_postgresql(self.directory)
        self.redis, self.redis_url = create_redis(self.directory)
        self.environment = {
            "DATABASE_URL": self.database_url,
            "REDIS_URL": self.redis_url,
            "SECRET_KEY": secrets.token_hex(32),
            "PUBLIC_URL": "https://deskbell.example",
            "SUPPORT_EMAIL": "support@deskbell.example",
            "UPLOAD_DIRECTORY": str(self.upload_directory),
            "KANNEL_URL": f"http://{HOST}:{sms_port}",
            "KANNEL_USERNAME": "deskbell",
            "KANNEL_PASSWORD": secrets.token_hex(16),
            "KANNEL_SENDER": "+14155550100",
            "SMS_CALLBACK_SECRET": secrets.token_hex(32),
            "SMTP_HOST": HOST,
            "SMTP_PORT": str(smtp_port),
            "SMTP_CA_FILE": str(ca_path),
            "SMTP_SENDER": "desk@deskbell.example",
            "INBOUND_MAIL_DOMAIN": "reply.deskbell.example",
            "INBOUND_MAIL_SECRET": secrets.token_hex(32),
            **options.environment,
        }

        self.worker = self.create_celery_process("worker", "--concurrency=2")
        self.beat = self.create_celery_process("beat")
        for process in (self.postgresql, self.redis, self.worker, self.beat):
            exit_stack.callback(process.kill)
        self.instances: list[Instance] = []
        for _ in range(options.instance_count):
            self.add_instance()

    @property
    def application_processes(self) -> list[ManagedProcess]:
        return [*(instance.process for instance in self.instances), self.worker, self.beat]

    def add_instance(self, **environment: str) -> Instance:
        """Return a new, unstarted instance. environment overrides the stack's variables."""
        address = f"{HOST}:{allocate_port()}"
        url = f"http://{address}"
        process = ManagedProcess(
            self.options.build_command(
                "gunicorn",
                "--config=python:deskbell.gunicorn_config",
                f"--bind={address}",
                *self.options.gunicorn_arguments,
            ),
            self.directory / f"instance-{len(self.instances)}.log",
            is_ready=lambda: is_instance_ready(url),
            environment=self.environment | environment,
        )
        self.exit_stack.callback(process.kill)
        instance = Instance(url, process)
        self.instances.append(instance)
        return instance

    def create_celery_process(self, command: str, *arguments: str) -> ManagedProcess:
        celery_command = self.options.build_command("celery", "--app=deskbell.worker", "--quiet")
        return ManagedProcess(
            [*celery_command, command, *arguments],
            self.directory / f"{command}.log",
            environment=self.environment,
        )

    def start(self) -> None:
        self.postgresql.start()
        self.redis.start()
        self.run_flask_command("db", "upgrade")
        for process in self.application_processes:
            process.spawn()
        for process in self.application_processes:
            process.wait_until_ready()

    def run_flask_command(self, *arguments: str) -> str:
        return subprocess.check_output(
            self.options.build_command("flask", "--app=deskbell.wsgi", *arguments),
            cwd=self.directory,
            env=self.environment,
            text=True,
        )

    def create_seeding_app(self) -> Flask:
        """Return an application in this process, to write rows and sign tokens for the stack."""
        settings = DevSettings(
            database_url=self.database_url,
            redis_url=None,
            secret_key=SecretStr(self.environment["SECRET_KEY"]),
        )
        gateways = create_fake_gateways(FakeMessageGateway(), self.upload_directory)
        return create_app(settings, gateways)


def is_instance_ready(url: str) -> bool:
    try:
        build_opener(ProxyHandler({})).open(f"{url}/health", timeout=5).close()
    except OSError:
        return False
    return True


@contextmanager
def run_stack(options: StackOptions) -> Iterator[Stack]:
    """Yield a migrated, running stack. On exit, kill its processes and delete its files."""
    with ExitStack() as exit_stack:
        # SIGTERM's default action would skip the cleanup, and leave the processes running.
        previous_handler = signal.signal(signal.SIGTERM, signal.default_int_handler)
        exit_stack.callback(signal.signal, signal.SIGTERM, previous_handler)
        stack = Stack(options, exit_stack)
        stack.start()
        yield stack
