"""The database's backup and restore commands in docs/deployment.md."""

import subprocess

import psycopg
import pytest

from dev.stack.data_stores import find_postgresql_program
from tests.stack.clients import build_headers, http_client, send_event
from tests.support.clients import create_token


@pytest.fixture
def start_instance(stack):
    instance_count = len(stack.instances)

    def start_on_database(database_url):
        instance = stack.add_instance(DATABASE_URL=database_url)
        instance.process.start()
        return instance

    yield start_on_database
    while len(stack.instances) > instance_count:
        stack.instances.pop().process.kill()


def run_postgresql_program(name, *arguments):
    subprocess.run([find_postgresql_program(name), *arguments], check=True)


def restore_to_new_database(database_url, dump_path):
    with psycopg.connect(database_url, autocommit=True) as connection:
        connection.execute("CREATE DATABASE restored")
    restored_url = f"{database_url.rpartition('/')[0]}/restored"
    options = ["--no-owner", "--single-transaction", f"--dbname={restored_url}"]
    run_postgresql_program("pg_restore", *options, dump_path)
    return restored_url


def test_restored_database_shows_a_guardian_the_same_visits(
    stack, family, start_instance, tmp_path
):
    send_event(stack.instances[0], family, "check_in")
    send_event(stack.instances[0], family, "check_out", note="Great reading")
    headers = build_headers(create_token(family.guardian))
    dump_path = tmp_path / "deskbell.dump"
    run_postgresql_program("pg_dump", "--format=custom", f"--file={dump_path}", stack.database_url)

    instance = start_instance(restore_to_new_database(stack.database_url, dump_path))

    url = f"{instance.url}/students/{family.student.id}/attendance"
    visits = http_client.get(url, headers=headers).json()["items"]
    assert [(visit["status"], visit["note"]) for visit in visits] == [("ready", "Great reading")]
