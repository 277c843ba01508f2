from deskbell.api.access import ANY_STAFF
from deskbell.api.router import Router
from deskbell.auth.caller import get_current_staff_member
from deskbell.team import availability_service
from deskbell.team.availability_schemas import AvailabilityListSchema, ReplaceAvailabilityBody
from deskbell.team.availability_service import WeeklyRange
from deskbell.team.invalidation import AVAILABILITY_TAG

router = Router(AVAILABILITY_TAG)


@router.get("/availability", access=ANY_STAFF)
def list_availability() -> AvailabilityListSchema:
    availabilities = availability_service.list_availabilities(get_current_staff_member())
    return AvailabilityListSchema.model_validate({"items": availabilities})


@router.put("/me/availability", access=ANY_STAFF)
def replace_availability(body: ReplaceAvailabilityBody) -> AvailabilityListSchema:
    ranges = [WeeklyRange(item.weekday, item.start, item.end) for item in body.items]
    availabilities = availability_service.replace_availabilities(get_current_staff_member(), ranges)
    return AvailabilityListSchema.model_validate({"items": availabilities})
