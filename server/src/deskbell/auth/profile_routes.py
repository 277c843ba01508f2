from deskbell.api.access import ANY_USER
from deskbell.api.router import Router
from deskbell.auth.caller import get_current_auth_session
from deskbell.auth.session_schemas import ProfileSchema, serialize_profile

router = Router("profile")


@router.get("/profile", access=ANY_USER)
def get_profile() -> ProfileSchema:
    return serialize_profile(get_current_auth_session())
