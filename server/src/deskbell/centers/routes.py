from deskbell.api.access import ADMIN, ADMIN_OR_DESK
from deskbell.api.router import Router
from deskbell.auth.caller import get_current_center
from deskbell.auth.session_schemas import CenterSchema
from deskbell.centers import service
from deskbell.centers.schemas import CenterOverviewSchema, CenterSettingsBody

router = Router("center")


@router.get("/center/overview", access=ADMIN_OR_DESK)
def get_center_overview() -> CenterOverviewSchema:
    return service.load_overview(get_current_center())


@router.put("/center", access=ADMIN)
def update_center(body: CenterSettingsBody) -> CenterSchema:
    center = get_current_center()
    service.update_center(
        center,
        name=body.name,
        timezone=body.timezone,
        phone=body.phone,
        sms_enabled=body.sms_enabled,
    )
    return CenterSchema.model_validate(center)
