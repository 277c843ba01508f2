from deskbell.accounts import devices
from deskbell.accounts.schemas import DeviceListSchema, DeviceSchema
from deskbell.api.access import ANY_USER
from deskbell.api.router import Router
from deskbell.api.schemas import IdPath
from deskbell.auth.caller import get_current_auth_session, get_current_user

router = Router("devices")


@router.get("/account/devices", access=ANY_USER)
def list_devices() -> DeviceListSchema:
    current_session = get_current_auth_session()
    return DeviceListSchema(
        items=[
            DeviceSchema(
                id=auth_session.id,
                name=auth_session.device_name,
                last_used_at=auth_session.last_used_at,
                is_current=auth_session.id == current_session.id,
            )
            for auth_session in devices.list_active_auth_sessions(current_session)
        ]
    )


@router.delete("/account/devices/<id>", access=ANY_USER)
def sign_out_device(path: IdPath) -> None:
    devices.sign_out_device(get_current_user(), path.id)
