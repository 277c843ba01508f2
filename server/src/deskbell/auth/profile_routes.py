from deskbell.api.access import ANY_USER
from deskbell.api.cache_tags import PROFILE_TAG
from deskbell.api.router import Router
from deskbell.api.schemas import IdPath
from deskbell.auth import memberships
from deskbell.auth.caller import get_current_auth_session, get_current_user
from deskbell.auth.session_schemas import (
    CenterSwitchBody,
    MembershipListSchema,
    ProfileSchema,
    serialize_memberships,
    serialize_profile,
)

router = Router(PROFILE_TAG)


@router.get("/profile", access=ANY_USER)
def get_profile() -> ProfileSchema:
    return serialize_profile(get_current_auth_session())


@router.put("/profile/center", access=ANY_USER)
def switch_center(body: CenterSwitchBody) -> ProfileSchema:
    auth_session = get_current_auth_session()
    memberships.switch_center(auth_session, body.center_id)
    return serialize_profile(auth_session)


@router.get("/memberships", access=ANY_USER)
def list_memberships() -> MembershipListSchema:
    return serialize_memberships(memberships.list_memberships(get_current_user()))


@router.post("/memberships/<id>/accept", access=ANY_USER)
def accept_invite(path: IdPath) -> None:
    memberships.accept_invite(get_current_auth_session(), path.id)
