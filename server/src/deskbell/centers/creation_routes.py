from http import HTTPStatus

from deskbell.api.access import ANY_USER
from deskbell.api.router import Router
from deskbell.auth.caller import get_current_auth_session, get_current_user
from deskbell.auth.session_schemas import CenterSchema
from deskbell.centers import creation_service
from deskbell.centers.creation_schemas import CenterCreationBody
from deskbell.idempotency.creation import create_record_once

router = Router("centerCreation")


@router.post("/centers", access=ANY_USER, status=HTTPStatus.CREATED)
def create_center(body: CenterCreationBody) -> CenterSchema:
    center_id = create_record_once(
        body,
        lambda: creation_service.create_center(
            get_current_auth_session(),
            name=body.name,
            timezone=body.timezone,
            country_code=body.country_code,
            admin_name=body.admin_name,
            phone=body.phone,
            sms_enabled=body.sms_enabled,
        ),
    )
    center = creation_service.get_own_center(get_current_user(), center_id)
    return CenterSchema.model_validate(center)
