import subprocess

import pytest
from sqlalchemy import inspect

from deskbell.extensions import db
from dev.stack.processes import DEFAULT_TIMEOUT_SECONDS
from tests.stack.clients import http_client


def run_program(stack, name, *arguments, environment):
    return subprocess.run(
        [stack.options.bin_directory / name, *arguments],
        cwd=stack.directory,
        env=environment,
        capture_output=True,
        text=True,
        timeout=DEFAULT_TIMEOUT_SECONDS,
    )


def test_installed_migrations_create_every_table(stack):
    assert set(inspect(db.engine).get_table_names()) == {*db.metadata.tables, "alembic_version"}


def test_wheel_holds_only_the_deskbell_package(stack):
    [record_path] = stack.options.bin_directory.parent.glob("lib/*/*/deskbell-*.dist-info/RECORD")

    directory_names = {line.split("/")[0] for line in record_path.read_text().splitlines()}

    assert directory_names == {"deskbell", record_path.parent.name}


def test_no_dev_route_is_registered(stack):
    routes = stack.run_flask_command("routes")

    assert "/health" in routes
    assert " /dev/" not in routes


def test_email_template_is_installed(stack):
    body = {"email": "priya@example.com"}

    http_client.post(f"{stack.instances[0].url}/auth/staff/code", json=body).raise_for_status()

    assert "priya@example.com" in [email.recipient for email in stack.received_emails]


@pytest.mark.parametrize(
    "command",
    [
        "gunicorn --config=python:deskbell.gunicorn_config --bind=127.0.0.1:0",
        "celery --app=deskbell.worker worker",
    ],
)
def test_process_refuses_to_start_with_a_short_secret(stack, command):
    environment = stack.environment | {"SECRET_KEY": "too-short"}

    result = run_program(stack, *command.split(), environment=environment)

    assert result.returncode != 0
    assert "Invalid settings. SECRET_KEY" in result.stderr
