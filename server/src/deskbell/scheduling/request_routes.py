from http import HTTPStatus

from deskbell.api.access import ADMIN_DESK_OR_GUARDIAN, ADMIN_OR_DESK, GUARDIAN
from deskbell.api.cache_tags import SCHEDULE_REQUESTS_TAG
from deskbell.api.router import Router
from deskbell.api.schemas import IdPath
from deskbell.auth.caller import (
    get_current_guardian,
    get_current_membership,
    get_current_staff_member,
)
from deskbell.auth.student_scope import get_visible_student
from deskbell.idempotency.creation import create_record_once
from deskbell.scheduling import request_service, switch_options
from deskbell.scheduling.request_schemas import (
    CreateScheduleRequestBody,
    DeclineScheduleRequestBody,
    PendingScheduleRequestListSchema,
    ScheduleRequestPageQuery,
    ScheduleRequestPageSchema,
    ScheduleRequestSchema,
    SwitchOptionsQuery,
)
from deskbell.scheduling.slot_schemas import SlotListSchema, serialize_slots

router = Router(SCHEDULE_REQUESTS_TAG)


@router.get("/students/<id>/switch-options", access=ADMIN_DESK_OR_GUARDIAN)
def list_switch_options(path: IdPath, query: SwitchOptionsQuery) -> SlotListSchema:
    student = get_visible_student(get_current_membership(), path.id)
    options = switch_options.list_switch_options(student, query.from_slot_id, query.starts_on)
    return serialize_slots(options)


@router.get("/schedule-requests", access=ADMIN_DESK_OR_GUARDIAN)
def list_schedule_requests(query: ScheduleRequestPageQuery) -> ScheduleRequestPageSchema:
    page = request_service.list_requests(get_current_membership(), query)
    return ScheduleRequestPageSchema.model_validate(page)


@router.get("/schedule-requests/pending", access=ADMIN_OR_DESK)
def list_pending_schedule_requests() -> PendingScheduleRequestListSchema:
    items = request_service.list_pending_requests_with_seats(get_current_staff_member())
    return PendingScheduleRequestListSchema.model_validate({"items": items})


@router.post("/schedule-requests", access=GUARDIAN, status=HTTPStatus.CREATED)
def create_schedule_request(body: CreateScheduleRequestBody) -> ScheduleRequestSchema:
    guardian = get_current_guardian()
    request_id = create_record_once(body, lambda: request_service.create_request(guardian, body))
    return ScheduleRequestSchema.model_validate(request_service.get_request(guardian, request_id))


@router.post("/schedule-requests/<id>/approve", access=ADMIN_OR_DESK)
def approve_schedule_request(path: IdPath) -> ScheduleRequestSchema:
    request = request_service.approve_request(get_current_staff_member(), path.id)
    return ScheduleRequestSchema.model_validate(request)


@router.post("/schedule-requests/<id>/decline", access=ADMIN_OR_DESK)
def decline_schedule_request(
    path: IdPath, body: DeclineScheduleRequestBody
) -> ScheduleRequestSchema:
    request = request_service.decline_request(get_current_staff_member(), path.id, body.note)
    return ScheduleRequestSchema.model_validate(request)


@router.post("/schedule-requests/<id>/withdraw", access=GUARDIAN)
def withdraw_schedule_request(path: IdPath) -> ScheduleRequestSchema:
    request = request_service.withdraw_request(get_current_guardian(), path.id)
    return ScheduleRequestSchema.model_validate(request)
