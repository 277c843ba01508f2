from deskbell.api.access import ADMIN, ANY_STAFF
from deskbell.api.router import Router
from deskbell.api.schemas import IdPath
from deskbell.auth.caller import get_current_center, get_current_staff_member
from deskbell.idempotency.creation import create_record_once
from deskbell.models.team import TimeOff
from deskbell.team import time_off_service
from deskbell.team.invalidation import TIME_OFF_TAG
from deskbell.team.shift_schemas import ShiftSummarySchema
from deskbell.team.time_off_schemas import (
    ApproveTimeOffBody,
    CreateTimeOffBody,
    TimeOffListSchema,
    TimeOffSchema,
)

router = Router(TIME_OFF_TAG)


@router.get("/time-off", access=ANY_STAFF)
def list_time_off() -> TimeOffListSchema:
    time_off_list = time_off_service.list_time_off(get_current_staff_member())
    return TimeOffListSchema(items=serialize_time_off_list(time_off_list))


@router.post("/time-off", access=ANY_STAFF, status=201)
def create_time_off(body: CreateTimeOffBody) -> TimeOffSchema:
    caller = get_current_staff_member()
    time_off_id = create_record_once(
        body,
        lambda: time_off_service.create_time_off(caller, body.starts_on, body.ends_on, body.reason),
    )
    return serialize_time_off(time_off_service.get_time_off(caller, time_off_id))


@router.delete("/time-off/<id>", access=ANY_STAFF)
def withdraw_time_off(path: IdPath) -> None:
    time_off_service.withdraw_time_off(get_current_staff_member(), path.id)


@router.post("/time-off/<id>/approve", access=ADMIN)
def approve_time_off(path: IdPath, body: ApproveTimeOffBody) -> TimeOffSchema:
    admin = get_current_staff_member()
    time_off = time_off_service.approve_time_off(admin, path.id, body.requests_covers)
    return serialize_time_off(time_off)


@router.post("/time-off/<id>/decline", access=ADMIN)
def decline_time_off(path: IdPath) -> TimeOffSchema:
    time_off = time_off_service.decline_time_off(get_current_staff_member(), path.id)
    return serialize_time_off(time_off)


def serialize_time_off(time_off: TimeOff) -> TimeOffSchema:
    return serialize_time_off_list([time_off])[0]


def serialize_time_off_list(time_off_list: list[TimeOff]) -> list[TimeOffSchema]:
    shifts_by_time_off_id = time_off_service.find_overlapping_shifts(
        time_off_list, get_current_center().timezone
    )
    return [
        TimeOffSchema(
            id=time_off.id,
            staff_id=time_off.staff_id,
            staff_name=time_off.staff_member.name,
            starts_on=time_off.starts_on,
            ends_on=time_off.ends_on,
            reason=time_off.reason,
            status=time_off.status,
            overlapping_shifts=[
                ShiftSummarySchema.model_validate(shift)
                for shift in shifts_by_time_off_id[time_off.id]
            ],
        )
        for time_off in time_off_list
    ]
