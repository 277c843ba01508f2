"""CPU-bound routes, which an instance serves in its subprocesses."""

import json
import os
import signal
import sys
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager, suppress
from io import BytesIO
from pathlib import Path

import pytest
from PIL import Image

from dev.stack.processes import wait_until
from tests.imports.factories import ANA_ROW, BEN_ROW, HEADER, build_csv
from tests.stack.clients import build_headers, http_client, send_request
from tests.stack.families import create_family
from tests.support.clients import create_token


def upload_file(instance, membership, content):
    return send_request(instance, membership, "POST /imports", files={"file": content})


def import_roster(instance, admin):
    job = upload_file(instance, admin, build_csv(HEADER, ANA_ROW, BEN_ROW)).json()
    return send_request(instance, admin, f"POST /imports/{job['id']}/confirm")


def list_logged_events(instance, response):
    entries = map(json.loads, instance.process.log_path.read_text().splitlines())
    request_id = response.headers["X-Request-ID"]
    return [entry["event"] for entry in entries if entry.get("request_id") == request_id]


def list_idle_priority_pids(process_group_id):
    pids = []
    for pid in (int(path.name) for path in Path("/proc").glob("[0-9]*")):
        with suppress(ProcessLookupError):
            if os.getpgid(pid) == process_group_id and os.sched_getscheduler(pid) == os.SCHED_IDLE:
                pids.append(pid)
    return pids


@contextmanager
def suspend_idle_priority_subprocesses(instance):
    pids = list_idle_priority_pids(instance.process.pid)
    assert pids, "instance has no SCHED_IDLE subprocess"
    for pid in pids:
        os.kill(pid, signal.SIGSTOP)
    try:
        yield
    finally:
        for pid in pids:
            os.kill(pid, signal.SIGCONT)


@pytest.fixture
def instance(stack):
    return stack.instances[0]


def test_import_creates_its_students(instance, family):
    assert import_roster(instance, family.admin).json()["newStudentCount"] == 2


@pytest.mark.skipif(sys.platform != "linux", reason="only Linux has SCHED_IDLE")
def test_import_is_confirmed_while_idle_priority_starves(instance, family):
    job = upload_file(instance, family.admin, build_csv(HEADER, ANA_ROW)).json()

    with suspend_idle_priority_subprocesses(instance):
        response = send_request(instance, family.admin, f"POST /imports/{job['id']}/confirm")

    assert response.json()["newStudentCount"] == 1


def test_import_works_without_redis(stack, family):
    # The subprocess resets all sockets after the outage, which must not reach a later test.
    instance = stack.instances[1]

    with stack.redis.simulate_crash():
        response = import_roster(instance, family.admin)
        instance.process.kill()
    instance.process.start()

    assert response.json()["newStudentCount"] == 2


def test_event_of_a_subprocess_reaches_a_socket_on_its_instance(instance, family, open_app):
    app = open_app(instance, family.admin)

    import_roster(instance, family.admin)

    assert wait_until(lambda: app.event_names, "the app receives an event") == ["cache:invalidated"]


def test_concurrent_previews_each_hold_their_own_file(instance):
    names = ["Ana Ruiz", "Ben Cho", "Cleo Park", "Dev Rao", "Eli Moss"]
    tokens = [create_token(create_family().admin) for _ in names]

    def preview_name(token, name):
        files = {"file": build_csv(HEADER, ANA_ROW.replace("Ana Ruiz", name))}
        response = http_client.post(
            f"{instance.url}/imports", headers=build_headers(token), files=files
        )
        return response.json()["rows"][0]["studentName"]

    with ThreadPoolExecutor(len(names)) as executor:
        assert list(executor.map(preview_name, tokens, names)) == names


def test_subprocess_and_instance_log_one_request_id(instance, family):
    response = upload_file(instance, family.admin, build_csv(HEADER, ANA_ROW))

    assert list_logged_events(instance, response) == ["request_finished", "request_forwarded"]


def test_forbidden_request_is_not_forwarded(instance, family):
    response = upload_file(instance, family.guardian, build_csv(HEADER, ANA_ROW))

    assert response.status_code == 403
    assert list_logged_events(instance, response) == ["request_finished"]


def test_email_without_the_secret_is_not_forwarded(instance):
    response = http_client.post(f"{instance.url}/webhooks/email", content=b"Hello")

    assert response.status_code == 401
    assert list_logged_events(instance, response) == ["request_finished"]


def test_photo_that_a_subprocess_stored_is_served(instance, family):
    photo = BytesIO()
    Image.new("RGB", (30, 20)).save(photo, "PNG")
    form = {
        "data": {"name": "CPR", "expiresOn": "2040-01-01"},
        "files": {"photo": photo.getvalue()},
    }

    file_url = send_request(instance, family.admin, "POST /certifications", **form).json()[
        "fileUrl"
    ]

    response = send_request(instance, family.admin, f"GET {file_url}")
    assert Image.open(BytesIO(response.content)).size == (30, 20)


def test_error_of_a_subprocess_keeps_its_status_and_code(instance, family):
    response = upload_file(instance, family.admin, b"")

    assert (response.status_code, response.json()["code"]) == (422, "import_empty_file")


def test_chunked_request_is_forwarded_whole(instance, family):
    form = http_client.build_request(
        "POST", instance.url, files={"file": build_csv(HEADER, ANA_ROW)}
    )
    headers = build_headers(create_token(family.admin))
    headers["Content-Type"] = form.headers["Content-Type"]

    response = http_client.post(
        f"{instance.url}/imports", headers=headers, content=iter([form.read()])
    )

    assert response.json()["summary"]["studentCount"] == 1
