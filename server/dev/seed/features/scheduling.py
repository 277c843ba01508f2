"""Seeds schedule requests and an upcoming closure."""

from datetime import timedelta

from deskbell.extensions import db
from deskbell.models.scheduling import (
    Closure,
    DeclineReason,
    ScheduleRequest,
    ScheduleRequestStatus,
)
from dev.seed.context import DemoCenter
from dev.seed.roster import ENROLLMENT_AGE

NOTICE_PERIOD = timedelta(days=6)
RESPONSE_DELAY = timedelta(hours=2)


def seed_feature(demo: DemoCenter) -> None:
    leo_request = build_request(
        demo, "Leo Okafor", "current_math", "day_1_math", timedelta(hours=3)
    )
    leo_request.reason = "Swim practice moved to that day."
    omar_request = build_request(demo, "Omar Haddad", "next_math", "day_6_math", timedelta(hours=1))
    omar_request.reason = "My work hours changed."

    approved_request = build_request(
        demo, "Maya Okafor", "day_3_reading", "current_reading", ENROLLMENT_AGE + NOTICE_PERIOD
    )
    mark_decided(demo, approved_request, ScheduleRequestStatus.APPROVED)
    declined_request = build_request(
        demo, "Maya Okafor", "day_5_math", "day_2_full_math", timedelta(days=12)
    )
    declined_request.decline_reason = DeclineReason.SLOT_FULL
    mark_decided(demo, declined_request, ScheduleRequestStatus.DECLINED)

    closure = Closure(
        center_id=demo.center.id,
        starts_on=demo.today + timedelta(days=9),
        ends_on=demo.today + timedelta(days=10),
        reason="Staff training",
    )
    db.session.add_all([leo_request, omar_request, approved_request, declined_request, closure])


def build_request(
    demo: DemoCenter, student_name: str, from_slot_key: str, to_slot_key: str, age: timedelta
) -> ScheduleRequest:
    return ScheduleRequest(
        center_id=demo.center.id,
        student=demo.students[student_name],
        from_slot=demo.slots[from_slot_key],
        to_slot=demo.slots[to_slot_key],
        starts_on=demo.today - age + NOTICE_PERIOD,
        created_at=demo.now - age,
    )


def mark_decided(demo: DemoCenter, request: ScheduleRequest, status: ScheduleRequestStatus) -> None:
    request.status = status
    request.decided_by = demo.admin.id
    request.decided_at = request.created_at + RESPONSE_DELAY
