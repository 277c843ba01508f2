from deskbell.api.access import ANY_STAFF
from deskbell.api.router import Router
from deskbell.api.schemas import IdPath
from deskbell.auth.caller import get_current_staff_member
from deskbell.models.team import CoverRequest
from deskbell.team import cover_service
from deskbell.team.conflicts import ShiftConflict
from deskbell.team.cover_schemas import (
    CoverRequestListSchema,
    CoverRequestSchema,
    CreateCoverRequestBody,
)
from deskbell.team.invalidation import COVER_REQUESTS_TAG
from deskbell.team.shift_schemas import ShiftSummarySchema

router = Router(COVER_REQUESTS_TAG)


@router.get("/cover-requests", access=ANY_STAFF)
def list_open_cover_requests() -> CoverRequestListSchema:
    caller = get_current_staff_member()
    cover_requests = cover_service.list_open_cover_requests(caller.center_id)
    conflict_by_shift_id = cover_service.find_taker_conflicts(
        caller, [cover_request.shift for cover_request in cover_requests]
    )
    return CoverRequestListSchema(
        items=[
            serialize_cover_request(cover_request, conflict_by_shift_id.get(cover_request.shift_id))
            for cover_request in cover_requests
        ]
    )


@router.post("/cover-requests", access=ANY_STAFF, status=201)
def create_cover_request(body: CreateCoverRequestBody) -> CoverRequestSchema:
    caller = get_current_staff_member()
    return serialize_cover_request(cover_service.create_cover_request(caller, body.shift_id))


@router.post("/cover-requests/<id>/take", access=ANY_STAFF)
def take_cover_request(path: IdPath) -> CoverRequestSchema:
    caller = get_current_staff_member()
    return serialize_cover_request(cover_service.take_cover_request(caller, path.id))


@router.post("/cover-requests/<id>/cancel", access=ANY_STAFF)
def cancel_cover_request(path: IdPath) -> CoverRequestSchema:
    caller = get_current_staff_member()
    return serialize_cover_request(cover_service.cancel_cover_request(caller, path.id))


def serialize_cover_request(
    cover_request: CoverRequest, caller_conflict: ShiftConflict | None = None
) -> CoverRequestSchema:
    return CoverRequestSchema(
        id=cover_request.id,
        shift_id=cover_request.shift_id,
        shift=ShiftSummarySchema.model_validate(cover_request.shift),
        requested_by=cover_request.requested_by_id,
        taken_by=cover_request.taken_by_id,
        taken_at=cover_request.taken_at,
        status=cover_request.status,
        caller_conflict=caller_conflict,
    )
