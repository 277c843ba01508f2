"""Clients that reach an instance over the network."""

from contextlib import suppress
from threading import Event, Lock, Thread
from uuid import uuid4

import httpx
import socketio

from dev.stack.processes import wait_until
from tests.attendance.helpers import build_event
from tests.support.clients import create_token

TIMEOUT_SECONDS = 30
RETRY_DELAY_SECONDS = 0.25

# No keep-alive, so that no request is sent on a connection to a killed instance.
http_client = httpx.Client(
    timeout=TIMEOUT_SECONDS, limits=httpx.Limits(max_keepalive_connections=0), trust_env=False
)


def build_headers(token):
    return {"Authorization": f"Bearer {token}"}


def send_request(instance, membership, route, **arguments):
    method, path = route.split()
    headers = build_headers(create_token(membership))
    return http_client.request(method, instance.url + path, headers=headers, **arguments)


def send_event(instance, family, event_type, **fields):
    body = {"events": [build_event(event_type, family.student, **fields)]}
    response = send_request(instance, family.admin, "POST /attendance/events", json=body)
    return response.raise_for_status()


def send_sms_message(instance, family, text):
    body = {
        "clientMessageId": str(uuid4()),
        "guardianId": str(family.guardian.id),
        "channel": "sms",
        "body": text,
    }
    return send_request(instance, family.admin, "POST /messages", json=body).raise_for_status()


def wait_for_sms(stack, phone):
    messages = wait_until(
        lambda: [sms for sms in stack.received_sms if sms.recipient == phone],
        f"{phone} receives an SMS",
    )
    return messages[-1]


class FakeApp:
    """Follows today's attendance as the app does: it reconnects, refetches and applies events."""

    def __init__(self, instance, membership):
        self.url = instance.url
        self.token = create_token(membership)
        self.event_names = []
        self.refusal_codes = []
        self.day_by_student_id = {}
        self.lock = Lock()
        self.is_stale = False
        self.has_fetched = False
        self.closed = Event()
        self.thread = Thread(target=self.maintain_connection, daemon=True)
        self.socket = None

    def __enter__(self):
        self.thread.start()
        wait_until(lambda: self.has_fetched, "the app has connected and fetched its data")
        return self

    def __exit__(self, *_error):
        self.closed.set()

    @property
    def is_connected(self):
        return self.socket is not None and self.socket.connected

    def wait_for_status(self, student, expected_status):
        wait_until(
            lambda: self.list_statuses(student.id)[-1:] == [expected_status],
            f"the app shows {expected_status}",
        )

    def list_statuses(self, student_id):
        day = self.day_by_student_id.get(str(student_id), {"attendances": []})
        return [attendance["status"] for attendance in day["attendances"]]

    def maintain_connection(self):
        while not self.closed.is_set():
            if not self.is_connected:
                with suppress(socketio.exceptions.ConnectionError):
                    self.connect_socket()
            elif self.is_stale:
                self.refetch_days()
            self.closed.wait(RETRY_DELAY_SECONDS)
        if self.socket:
            self.socket.disconnect()

    def connect_socket(self):
        socket = socketio.Client(reconnection=False, handle_sigint=False)
        socket.on("*", self.handle_event)
        socket.on("connect_error", self.handle_connect_error)
        socket.connect(
            self.url,
            auth={"token": self.token},
            transports=["websocket"],
            wait_timeout=TIMEOUT_SECONDS,
        )
        self.socket, self.is_stale = socket, True

    def handle_connect_error(self, error):
        # A transport failure is a string.
        if isinstance(error, dict):
            self.refusal_codes.append(error["message"])

    def handle_event(self, name, payload):
        if name == "attendance:updated":
            self.store_day(payload)
        if name == "cache:invalidated" and "attendance" in payload["tags"]:
            self.is_stale = True
        self.event_names.append(name)

    def refetch_days(self):
        self.is_stale = False
        try:
            response = http_client.get(
                f"{self.url}/attendance/days?dayCount=1", headers=build_headers(self.token)
            ).raise_for_status()
        except httpx.HTTPError:
            self.is_stale = True
            return
        for day in response.json()["items"]:
            self.store_day(day)
        self.has_fetched = True

    def store_day(self, day):
        with self.lock:
            stored_day = self.day_by_student_id.get(day["studentId"], day)
            if day["version"] >= stored_day["version"]:
                self.day_by_student_id[day["studentId"]] = day
