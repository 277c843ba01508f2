from http import HTTPStatus

from deskbell.api.access import ADMIN, ANY_MEMBER
from deskbell.api.cache_tags import CLOSURES_TAG
from deskbell.api.router import Router
from deskbell.api.schemas import IdPath
from deskbell.auth.caller import get_current_center
from deskbell.idempotency.creation import create_record_once
from deskbell.scheduling import closure_service
from deskbell.scheduling.closure_schemas import (
    ClosureBody,
    ClosureListSchema,
    ClosureSchema,
    CreateClosureBody,
)

router = Router(CLOSURES_TAG)


@router.get("/closures", access=ANY_MEMBER)
def list_closures() -> ClosureListSchema:
    closures = closure_service.list_closures(get_current_center())
    return ClosureListSchema.model_validate({"items": closures})


@router.post("/closures", access=ADMIN, status=HTTPStatus.CREATED)
def create_closure(body: CreateClosureBody) -> ClosureSchema:
    center = get_current_center()
    closure_id = create_record_once(
        body,
        lambda: closure_service.create_closure(center, body.starts_on, body.ends_on, body.reason),
    )
    return ClosureSchema.model_validate(closure_service.get_closure(center.id, closure_id))


@router.put("/closures/<id>", access=ADMIN)
def update_closure(path: IdPath, body: ClosureBody) -> ClosureSchema:
    closure = closure_service.update_closure(
        get_current_center(), path.id, body.starts_on, body.ends_on, body.reason
    )
    return ClosureSchema.model_validate(closure)


@router.delete("/closures/<id>", access=ADMIN)
def delete_closure(path: IdPath) -> None:
    closure_service.delete_closure(get_current_center(), path.id)
