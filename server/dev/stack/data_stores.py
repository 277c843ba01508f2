"""Temporary PostgreSQL and Redis servers, run from the binaries installed on the machine."""

import os
import secrets
import shutil
import signal
import subprocess
from pathlib import Path

import psycopg
import redis

from dev.stack.processes import HOST, ManagedProcess, allocate_port

DEBIAN_POSTGRESQL_DIRECTORY = Path("/usr/lib/postgresql")


def create_postgresql(directory: Path) -> tuple[ManagedProcess, str]:
    """Initialize a cluster in directory. Return its unstarted process and its database URL."""
    # PostgreSQL refuses to run as root.
    user = "nobody" if os.geteuid() == 0 else None
    port, password = allocate_port(), secrets.token_hex(16)
    data_directory = initialize_cluster(directory / "postgresql", user, password)
    url = f"postgresql://deskbell:{password}@{HOST}:{port}/postgres"
    process = ManagedProcess(
        [
            find_postgresql_program("postgres"),
            f"-D{data_directory}",
            f"--port={port}",
            f"--listen_addresses={HOST}",
            "--unix_socket_directories=",
        ],
        directory / "postgresql.log",
        is_ready=lambda: is_postgresql_ready(url),
        user=user,
        # Ends the backends too, which have their own process groups. A restart runs crash recovery.
        kill_signal=signal.SIGQUIT,
    )
    return process, url


def initialize_cluster(directory: Path, user: str | None, password: str) -> Path:
    directory.mkdir(mode=0o700)
    password_path = directory / "password"
    password_path.write_text(password)
    if user:
        shutil.chown(directory, user)
        shutil.chown(password_path, user)
    data_directory = directory / "data"
    subprocess.run(
        [
            find_postgresql_program("initdb"),
            f"--pgdata={data_directory}",
            "--username=deskbell",
            f"--pwfile={password_path}",
            "--auth=scram-sha-256",
            "--encoding=UTF8",
            "--locale=C.UTF-8",
            "--no-sync",
        ],
        cwd=directory,
        user=user,
        stdout=subprocess.DEVNULL,
        check=True,
    )
    return data_directory


def find_postgresql_program(name: str) -> Path:
    # Debian keeps the server's programs out of PATH.
    debian_paths = DEBIAN_POSTGRESQL_DIRECTORY.glob(f"*/bin/{name}")
    path = max(debian_paths, default=None) or shutil.which(name)
    if path is None:
        raise FileNotFoundError(f"{name} is neither in PATH nor in {DEBIAN_POSTGRESQL_DIRECTORY}")
    return Path(path)


def is_postgresql_ready(url: str) -> bool:
    try:
        psycopg.connect(url, connect_timeout=2).close()
    except psycopg.OperationalError:
        return False
    return True


def create_redis(directory: Path) -> tuple[ManagedProcess, str]:
    """Return an unstarted process and its URL. It persists nothing, so a kill loses every task."""
    port, password = allocate_port(), secrets.token_hex(16)
    config_path = directory / "redis.conf"
    config_path.touch(mode=0o600)
    config_path.write_text(f'bind {HOST}\nport {port}\nrequirepass {password}\nsave ""\n')
    url = f"redis://:{password}@{HOST}:{port}/0"
    process = ManagedProcess(
        ["redis-server", config_path], directory / "redis.log", is_ready=lambda: is_redis_ready(url)
    )
    return process, url


def is_redis_ready(url: str) -> bool:
    try:
        with redis.Redis.from_url(url, socket_timeout=2) as client:
            return bool(client.ping())
    except redis.RedisError:
        return False
