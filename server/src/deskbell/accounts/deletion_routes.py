from deskbell.accounts import deletion
from deskbell.accounts.schemas import CurrentPinBody
from deskbell.api.access import ANY_USER
from deskbell.api.router import Router
from deskbell.auth.caller import get_current_auth_session
from deskbell.auth.pin_hashing import limit_pin_concurrency
from deskbell.errors import ApiError

router = Router("accountDeletion")


@router.post("/account/deletion", access=ANY_USER)
@limit_pin_concurrency()
def delete_account(body: CurrentPinBody) -> ApiError | None:
    return deletion.delete_account(get_current_auth_session(), body.pin)
