from http import HTTPStatus
from uuid import UUID

from deskbell.api.access import ADMIN, ADMIN_OR_DESK
from deskbell.api.cache_tags import SLOTS_TAG
from deskbell.api.router import Router
from deskbell.api.schemas import IdPath
from deskbell.auth.caller import get_current_center
from deskbell.clock import get_local_date
from deskbell.idempotency.creation import create_records_once
from deskbell.scheduling import slot_service
from deskbell.scheduling.seats import count_slot_occupancy
from deskbell.scheduling.slot_schemas import (
    CreateSlotBatchBody,
    CreateSlotBody,
    DeleteSlotQuery,
    SlotDetailSchema,
    SlotListSchema,
    SlotSchema,
    SlotSeatsSchema,
    UpdateSlotBody,
    serialize_slot,
    serialize_slots,
)

router = Router(SLOTS_TAG)


@router.get("/slots", access=ADMIN_OR_DESK)
def list_slots() -> SlotListSchema:
    center = get_current_center()
    today = get_local_date(center.timezone)
    return serialize_slots(slot_service.list_slot_occupancy(center.id, today))


@router.get("/slots/<id>", access=ADMIN_OR_DESK)
def get_slot(path: IdPath) -> SlotDetailSchema:
    center = get_current_center()
    today = get_local_date(center.timezone)
    slot = slot_service.get_slot(center.id, path.id)
    return SlotDetailSchema.model_validate(
        {
            "slot": serialize_slot(slot, count_slot_occupancy(slot, today)),
            "enrollments": slot_service.list_slot_enrollments(slot, today),
        }
    )


@router.post("/slots", access=ADMIN, status=HTTPStatus.CREATED)
def create_slot(body: CreateSlotBody) -> SlotSeatsSchema:
    center_id = get_current_center().id
    [slot_id] = create_records_once(
        body, lambda: slot_service.create_slots(center_id, [body.weekday], body)
    )
    return fetch_slot_seats(slot_id)


@router.post("/slot-batches", access=ADMIN, status=HTTPStatus.CREATED)
def create_slot_batch(body: CreateSlotBatchBody) -> SlotListSchema:
    center_id = get_current_center().id
    slot_ids = create_records_once(
        body, lambda: slot_service.create_slots(center_id, body.weekdays, body)
    )
    return SlotListSchema(items=[fetch_slot_seats(slot_id) for slot_id in slot_ids])


@router.put("/slots/<id>", access=ADMIN)
def update_slot(path: IdPath, body: UpdateSlotBody) -> SlotSchema:
    return SlotSchema.model_validate(slot_service.update_slot(get_current_center(), path.id, body))


@router.delete("/slots/<id>", access=ADMIN)
def delete_slot(path: IdPath, query: DeleteSlotQuery) -> None:
    center = get_current_center()
    slot_service.delete_slot(center, path.id, unenroll_students=query.unenroll_students)


def fetch_slot_seats(slot_id: UUID) -> SlotSeatsSchema:
    center = get_current_center()
    slot = slot_service.get_slot(center.id, slot_id)
    return serialize_slot(slot, count_slot_occupancy(slot, get_local_date(center.timezone)))
