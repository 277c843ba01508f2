from flask import request

from deskbell.api.access import ADMIN, ADMIN_OR_DESK
from deskbell.api.router import Router
from deskbell.api.schemas import IdPath
from deskbell.auth.caller import get_current_center, get_current_staff_member
from deskbell.extensions import limiter
from deskbell.roster import invites, revocation
from deskbell.roster.guardian_schemas import (
    BulkInvitePreviewSchema,
    BulkInviteResultSchema,
    GuardianSchema,
    InviteTextSchema,
)
from deskbell.roster.queries import fetch_guardian

INVITE_LIMIT_PER_GUARDIAN = "10/hour"

router = Router("guardianInvites")


def build_invite_limit_key() -> str:
    return f"{get_current_center().id}:{IdPath.model_validate(request.view_args).id}"


@router.post("/guardians/<id>/invite", access=ADMIN_OR_DESK)
@limiter.limit(INVITE_LIMIT_PER_GUARDIAN, key_func=build_invite_limit_key)
def invite_guardian(path: IdPath) -> GuardianSchema:
    invites.invite_guardian(get_current_staff_member(), path.id)
    return fetch_guardian(path.id)


@router.delete("/guardians/<id>/invite", access=ADMIN.allow_when_read_only())
def revoke_guardian_invite(path: IdPath) -> GuardianSchema:
    revocation.revoke_invite(get_current_center().id, path.id)
    return fetch_guardian(path.id)


@router.get("/guardians/<id>/invite-text", access=ADMIN_OR_DESK)
def get_invite_text(path: IdPath) -> InviteTextSchema:
    text = invites.build_shareable_invite(get_current_staff_member(), path.id)
    return InviteTextSchema(text=text)


@router.get("/bulk-invite", access=ADMIN_OR_DESK)
def preview_bulk_invite() -> BulkInvitePreviewSchema:
    return invites.preview_bulk_invite(get_current_center().id)


@router.post("/bulk-invite", access=ADMIN_OR_DESK)
def invite_all_guardians() -> BulkInviteResultSchema:
    guardians = invites.invite_all_guardians(get_current_staff_member())
    return BulkInviteResultSchema(guardian_ids=[guardian.id for guardian in guardians])
