from deskbell.api.access import ADMIN, ADMIN_OR_DESK
from deskbell.api.router import Router
from deskbell.auth.caller import get_current_center
from deskbell.clock import get_local_date
from deskbell.scheduling import slot_service
from deskbell.scheduling.slot_schemas import (
    CreateSlotBody,
    SlotListSchema,
    SlotSeatsSchema,
    serialize_slot,
    serialize_slots,
)

router = Router("slots")


@router.get("/slots", access=ADMIN_OR_DESK)
def list_slots() -> SlotListSchema:
    center = get_current_center()
    today = get_local_date(center.timezone)
    return serialize_slots(slot_service.list_slot_occupancy(center.id, today))


@router.post("/slots", access=ADMIN, status=201)
def create_slot(body: CreateSlotBody) -> SlotSeatsSchema:
    [slot] = slot_service.create_slots(get_current_center().id, [body.weekday], body)
    return serialize_slot(slot, enrolled_count=0)
