"""A valid request, with an idempotency key, for each create route that takes one."""

from dataclasses import dataclass, field
from uuid import uuid4

from deskbell.models.centers import Center
from deskbell.models.memberships import Guardian, Role, StaffMember
from deskbell.models.roster import PickupContact
from deskbell.models.scheduling import Closure, ScheduleRequest, Slot
from deskbell.models.team import Certification, Shift, TeamPost, TimeOff
from tests.scheduling.factories import THURSDAY
from tests.support import factories
from tests.support.clients import IsolatedClient, create_client, create_new_staff_client
from tests.team.factories import build_certification_form, build_shift_body, encode_image

SLOT_FIELDS = {"startTime": "16:00", "endTime": "17:00", "capacity": 4, "subject": "Math"}


@dataclass
class CreateRequest:
    client: IsolatedClient
    path: str
    body: dict
    model: type
    idempotency_key: str = field(default_factory=lambda: str(uuid4()))

    def send(self):
        body = self.body | {"idempotencyKey": self.idempotency_key}
        if self.model is Certification:
            return self.client.post(self.path, data=build_certification_form(**body))
        return self.client.post(self.path, json=body)


def build_slot_request(admin):
    return CreateRequest(create_client(admin), "/slots", SLOT_FIELDS | {"weekday": 1}, Slot)


def build_slot_batch_request(admin):
    body = SLOT_FIELDS | {"weekdays": [1, 3]}
    return CreateRequest(create_client(admin), "/slot-batches", body, Slot)


def build_closure_request(admin):
    body = {"startsOn": "2027-01-18", "endsOn": "2027-01-18"}
    return CreateRequest(create_client(admin), "/closures", body, Closure)


def build_shift_request(admin, **overrides):
    body = build_shift_body(create_tutor(admin.center), **overrides)
    return CreateRequest(create_client(admin), "/shifts", body, Shift)


def build_weekly_shift_request(admin):
    return build_shift_request(admin, repeatUntil="2027-02-04")


def build_unassigned_shift_request(admin):
    return build_shift_request(admin, staffId=None)


def build_time_off_request(admin):
    body = {"from": "2027-01-18", "to": "2027-01-19"}
    return CreateRequest(create_client(create_tutor(admin.center)), "/time-off", body, TimeOff)


def build_team_post_request(admin):
    return CreateRequest(create_client(admin), "/team-posts", {"body": "Fire drill"}, TeamPost)


def build_certification_request(admin):
    body = {"photo": encode_image()}
    return CreateRequest(create_client(admin), "/certifications", body, Certification)


def build_pickup_contact_request(admin):
    path = f"/students/{factories.create_student(admin.center).id}/pickup-contacts"
    return CreateRequest(create_client(admin), path, {"name": "Rosa Okafor"}, PickupContact)


def build_guardian_request(admin):
    path = f"/students/{factories.create_student(admin.center).id}/guardians"
    body = {"name": "Sam Okafor", "phone": factories.generate_phone()}
    return CreateRequest(create_client(admin), path, body, Guardian)


def build_staff_member_request(admin):
    body = {"name": "Ana Ruiz", "email": "ana@example.com", "role": "tutor"}
    return CreateRequest(create_client(admin), "/staff-members", body, StaffMember)


def build_schedule_switch_request(admin):
    guardian = factories.create_guardian(admin.center)
    student = factories.create_student(admin.center, [guardian])
    enrollment = factories.create_enrollment(student, factories.create_slot(admin.center))
    to_slot = factories.create_slot(admin.center, weekday=THURSDAY)
    body = {"studentId": student.id, "fromSlotId": enrollment.slot_id, "toSlotId": to_slot.id}
    return CreateRequest(create_client(guardian), "/schedule-requests", body, ScheduleRequest)


def build_center_request(_admin):
    body = {"name": "Alder Lane", "timezone": "UTC", "countryCode": "US", "adminName": "Ana Ruiz"}
    return CreateRequest(create_new_staff_client(), "/centers", body, Center)


def create_tutor(center):
    return factories.create_staff_member(center, Role.TUTOR)


MEMBER_REQUEST_BUILDERS = [
    build_slot_request,
    build_slot_batch_request,
    build_closure_request,
    build_shift_request,
    build_weekly_shift_request,
    build_unassigned_shift_request,
    build_time_off_request,
    build_team_post_request,
    build_certification_request,
    build_pickup_contact_request,
    build_guardian_request,
    build_staff_member_request,
    build_schedule_switch_request,
]
