"""Two desks send events while one process of the stack is killed and restarted."""

from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from functools import partial
from itertools import cycle

import httpx

from deskbell.clock import get_current_time
from deskbell.models.memberships import Role
from dev.stack.processes import wait_until
from tests.attendance.helpers import build_event
from tests.stack.clients import FakeApp, build_headers, http_client, wait_for_sms
from tests.stack.families import create_afternoon_center
from tests.support import factories
from tests.support.clients import create_token

STUDENT_COUNT = 100
EVENT_TYPES = ("check_in", "check_out", "pick_up", "check_in", "check_out")
EXPECTED_STATUSES = ["picked_up", "ready"]
EVENT_COUNT = STUDENT_COUNT * len(EVENT_TYPES)
WARM_UP_EVENT_COUNT = 50


class Desk:
    """Sends its queue in order. As behind a proxy, each attempt goes to the next instance."""

    def __init__(self, stack, staff_member, students):
        self.urls = cycle(f"{instance.url}/attendance/events" for instance in stack.instances)
        self.headers = build_headers(create_token(staff_member))
        self.events = [event for student in students for event in build_events(student)]
        self.results = []
        self.failure_count = 0

    def sync_events(self, end_index=None):
        for event in self.events[len(self.results) : end_index]:
            self.results.append(wait_until(partial(self.send_event, event), "the event is synced"))

    def send_event(self, event):
        """Return the result of event, or None after a failure that an outage explains."""
        try:
            response = http_client.post(
                next(self.urls), headers=self.headers, json={"events": [event]}
            )
        except httpx.TransportError:
            response = None
        if response is None or response.status_code == httpx.codes.SERVICE_UNAVAILABLE:
            self.failure_count += 1
            return None
        return response.raise_for_status().json()["results"][0]


def build_events(student):
    start_time = get_current_time() - timedelta(seconds=len(EVENT_TYPES))
    return [
        build_event(event_type, student, at=(start_time + timedelta(seconds=index)).isoformat())
        for index, event_type in enumerate(EVENT_TYPES)
    ]


class FaultRun:
    def __init__(self, stack):
        self.stack = stack
        self.center = create_afternoon_center()
        self.sms_guardian = factories.create_guardian(self.center, sms_opt_in=True)
        self.email_guardian = factories.create_guardian(self.center)
        self.email_guardian.user.confirmed_contact_email = factories.generate_email()
        self.students = [
            factories.create_student(self.center, [guardian])
            for guardian in [self.sms_guardian, self.email_guardian] * (STUDENT_COUNT // 2)
        ]
        self.desk_member = factories.create_staff_member(self.center, Role.DESK)
        self.desks = [
            Desk(stack, self.desk_member, self.students[: STUDENT_COUNT // 2]),
            Desk(stack, self.desk_member, self.students[STUDENT_COUNT // 2 :]),
        ]
        self.desk_apps = [FakeApp(instance, self.desk_member) for instance in stack.instances]
        self.guardian_apps = [FakeApp(instance, self.sms_guardian) for instance in stack.instances]

    def send_events_during_crash(self, process):
        with ThreadPoolExecutor() as executor:
            # The warm-up's alerts keep the worker busy sending when the process is killed.
            list(executor.map(lambda desk: desk.sync_events(WARM_UP_EVENT_COUNT), self.desks))
            wait_for_sms(self.stack, self.sms_guardian.phone)

            futures = [executor.submit(desk.sync_events) for desk in self.desks]
            self.wait_for_attempts(EVENT_COUNT // 4)
            with process.simulate_crash():
                self.wait_for_attempts(EVENT_COUNT // 2)
            for future in futures:
                future.result()

    def wait_for_attempts(self, attempt_count):
        wait_until(
            lambda: (
                sum(len(desk.results) + desk.failure_count for desk in self.desks) >= attempt_count
            ),
            f"the desks have made {attempt_count} attempts",
        )
