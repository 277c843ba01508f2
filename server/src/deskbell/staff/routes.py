from http import HTTPStatus

from deskbell.api.access import ADMIN, ANY_STAFF
from deskbell.api.cache_tags import STAFF_MEMBERS_TAG
from deskbell.api.router import Router
from deskbell.api.schemas import IdPath
from deskbell.auth.caller import get_current_center, get_current_staff_member
from deskbell.extensions import limiter
from deskbell.idempotency.creation import create_record_once
from deskbell.locks import lock_staff_member
from deskbell.models.memberships import Role, StaffMember
from deskbell.staff import invites, service
from deskbell.staff.schemas import (
    CreateStaffMemberBody,
    StaffMemberListSchema,
    StaffMemberSchema,
    StaffRole,
    UpdateStaffMemberBody,
)

router = Router(STAFF_MEMBERS_TAG)

# Anyone can create a center, so the emails that one client address can cause are limited.
limit_invite_emails = limiter.shared_limit("200/day", scope="staff_invite_emails")


@router.get("/staff-members", access=ANY_STAFF)
def list_staff_members() -> StaffMemberListSchema:
    staff_members = service.list_staff_members(get_current_center().id)
    return StaffMemberListSchema(items=serialize_staff_members(staff_members))


@router.post("/staff-members", access=ADMIN, status=HTTPStatus.CREATED)
@limit_invite_emails
def create_staff_member(body: CreateStaffMemberBody) -> StaffMemberSchema:
    admin = get_current_staff_member()
    staff_member_id = create_record_once(
        body, lambda: service.invite_staff_member(admin, body.name, body.email, Role(body.role))
    )
    return serialize_staff_member(lock_staff_member(admin.center_id, staff_member_id))


@router.patch("/staff-members/<id>", access=ADMIN)
def update_staff_member(path: IdPath, body: UpdateStaffMemberBody) -> StaffMemberSchema:
    staff_member = lock_staff_member(get_current_center().id, path.id)
    service.update_staff_member(staff_member, body.name, Role(body.role) if body.role else None)
    return serialize_staff_member(staff_member)


@router.post("/staff-members/<id>/invite", access=ADMIN)
@limit_invite_emails
def resend_staff_invite(path: IdPath) -> StaffMemberSchema:
    staff_member = lock_staff_member(get_current_center().id, path.id)
    invites.resend_invite(staff_member, get_current_staff_member())
    return serialize_staff_member(staff_member)


@router.post("/staff-members/<id>/deactivate", access=ADMIN.allow_when_read_only())
def deactivate_staff_member(path: IdPath) -> StaffMemberSchema:
    staff_member = lock_staff_member(get_current_center().id, path.id)
    service.deactivate_staff_member(staff_member)
    return serialize_staff_member(staff_member)


@router.post("/staff-members/<id>/reactivate", access=ADMIN)
@limit_invite_emails
def reactivate_staff_member(path: IdPath) -> StaffMemberSchema:
    staff_member = lock_staff_member(get_current_center().id, path.id)
    service.reactivate_staff_member(staff_member, get_current_staff_member())
    return serialize_staff_member(staff_member)


def serialize_staff_member(staff_member: StaffMember) -> StaffMemberSchema:
    return serialize_staff_members([staff_member])[0]


def serialize_staff_members(staff_members: list[StaffMember]) -> list[StaffMemberSchema]:
    is_caller_admin = get_current_staff_member().role is Role.ADMIN
    invited_ids = [member.id for member in staff_members if member.user_id is None]
    invite_by_id = invites.get_latest_invites(invited_ids) if is_caller_admin else {}
    return [
        StaffMemberSchema(
            id=member.id,
            name=member.name,
            role=StaffRole(member.role),
            active=member.active,
            has_accepted_invite=member.user_id is not None,
            email=member.email if is_caller_admin else None,
            latest_invite=invite_by_id.get(member.id),
        )
        for member in staff_members
    ]
