from deskbell.api.access import ADMIN, ANY_STAFF
from deskbell.api.router import Router
from deskbell.api.schemas import IdPath
from deskbell.auth.caller import get_current_center, get_current_staff_member
from deskbell.idempotency.creation import create_records_once, list_created_record_ids
from deskbell.team import shift_queries, shift_service
from deskbell.team.conflict_preview import preview_conflicts
from deskbell.team.intervals import build_shift_interval
from deskbell.team.invalidation import SHIFTS_TAG
from deskbell.team.shift_schemas import (
    CreateShiftBody,
    DeleteShiftQuery,
    ShiftConflictListSchema,
    ShiftConflictQuery,
    ShiftListQuery,
    ShiftListSchema,
    ShiftSchema,
    UpdateShiftBody,
)

router = Router(SHIFTS_TAG)


@router.get("/shifts", access=ADMIN)
def list_shifts(query: ShiftListQuery) -> ShiftListSchema:
    shifts = shift_queries.list_week_shifts(get_current_center(), query.starts_on)
    return ShiftListSchema(items=shifts)


@router.get("/me/shifts", access=ANY_STAFF)
def list_own_shifts() -> ShiftListSchema:
    return ShiftListSchema(items=shift_queries.list_upcoming_shifts(get_current_staff_member()))


@router.get("/shift-conflicts", access=ADMIN)
def list_shift_conflicts(query: ShiftConflictQuery) -> ShiftConflictListSchema:
    created_shift_ids = list_created_record_ids(query.idempotency_key)
    conflicts = preview_conflicts(get_current_staff_member(), query, created_shift_ids)
    return ShiftConflictListSchema(items=conflicts)


@router.post("/shifts", access=ADMIN, status=201)
def create_shift(body: CreateShiftBody) -> ShiftSchema:
    admin = get_current_staff_member()
    interval = build_shift_interval(body.start, body.end)
    shift_ids = create_records_once(
        body, lambda: shift_service.create_shifts(admin, body.staff_id, interval, body.repeat_until)
    )
    first_shift = shift_queries.get_shift(admin.center_id, shift_ids[0])
    return shift_queries.serialize_shift(admin.center, first_shift.id)


@router.put("/shifts/<id>", access=ADMIN)
def update_shift(path: IdPath, body: UpdateShiftBody) -> ShiftSchema:
    admin = get_current_staff_member()
    interval = build_shift_interval(body.start, body.end)
    shift_service.update_shift(
        admin,
        path.id,
        body.staff_id,
        interval,
        includes_following=body.includes_following,
        keeps_assignee=body.keeps_assignee,
    )
    return shift_queries.serialize_shift(admin.center, path.id)


@router.delete("/shifts/<id>", access=ADMIN)
def delete_shift(path: IdPath, query: DeleteShiftQuery) -> None:
    shift_service.delete_shift(get_current_staff_member(), path.id, query.includes_following)
