from deskbell.accounts import membership_ending
from deskbell.api.access import ANY_USER
from deskbell.api.router import Router
from deskbell.api.schemas import IdPath
from deskbell.auth.caller import get_current_auth_session

router = Router("membershipEnding")


@router.post("/memberships/<id>/decline", access=ANY_USER)
def decline_invite(path: IdPath) -> None:
    membership_ending.decline_invite(get_current_auth_session(), path.id)
