"""Records the answer to a schedule request and tells the family."""

from sqlalchemy import ColumnElement, select

from deskbell.api.cache_tags import SCHEDULE_REQUESTS_TAG
from deskbell.clock import get_current_time
from deskbell.extensions import db
from deskbell.models.scheduling import DeclineReason, ScheduleRequest, ScheduleRequestStatus
from deskbell.realtime.events import SocketEvent, emit_cache_invalidation
from deskbell.realtime.rooms import get_admin_and_desk_rooms, get_guardian_rooms
from deskbell.scheduling.notifications import notify_request_decided
from deskbell.scheduling.request_schemas import ScheduleRequestSchema

REQUEST_DECIDED = SocketEvent("request:decided", ScheduleRequestSchema)


def get_request_rooms(request: ScheduleRequest) -> list[str]:
    guardian_rooms = get_guardian_rooms(request.student.guardians)
    return get_admin_and_desk_rooms(request.center_id) + guardian_rooms


def invalidate_request_lists(request: ScheduleRequest) -> None:
    emit_cache_invalidation(get_request_rooms(request), SCHEDULE_REQUESTS_TAG)


def record_decision(request: ScheduleRequest, status: ScheduleRequestStatus) -> None:
    request.status = status
    request.decided_at = get_current_time()
    REQUEST_DECIDED.emit(ScheduleRequestSchema.model_validate(request), get_request_rooms(request))
    invalidate_request_lists(request)
    notify_request_decided(request)


def decline_pending_requests(condition: ColumnElement[bool], reason: DeclineReason) -> None:
    requests = db.session.scalars(
        select(ScheduleRequest)
        .where(condition, ScheduleRequest.decided_at.is_(None))
        .order_by(ScheduleRequest.id)
        .with_for_update()
    ).all()
    for request in requests:
        request.decline_reason = reason
        record_decision(request, ScheduleRequestStatus.DECLINED)
