"""Gives each end-to-end test a center of its own."""

from uuid import UUID

from deskbell.api.access import PUBLIC
from deskbell.api.router import Router
from deskbell.api.schemas import ResponseSchema, Schema
from deskbell.auth.sessions import create_auth_session
from deskbell.auth.tokens import encode_token
from deskbell.extensions import db
from deskbell.models.auth_sessions import AuthSessionState
from deskbell.models.memberships import Membership
from deskbell.models.users import User
from dev.seed.demo_center import DemoContent, create_demo_center
from dev.seed.identifiers import UniqueIdentifiers, allocate_phone

router = Router("devDemo", is_documented=False)

UNUSED_PHONE_COUNT = 3


class DemoCenterBody(Schema):
    content: DemoContent = DemoContent.FULL


class DemoAccountSchema(ResponseSchema):
    id: UUID
    name: str
    identifier: str
    token: str


class DemoCenterSchema(ResponseSchema):
    center_id: UUID
    timezone: str
    admin: DemoAccountSchema
    accounts: dict[str, DemoAccountSchema]
    student_ids: dict[str, UUID]
    unused_phones: list[str]


@router.post("/dev/demo-centers", access=PUBLIC, status=201)
def create_isolated_demo_center(body: DemoCenterBody) -> DemoCenterSchema:
    demo = create_demo_center(UniqueIdentifiers(), body.content)
    memberships: list[Membership] = [*demo.staff_members.values(), *demo.guardians.values()]
    accounts = {
        membership.name: sign_in_member(membership)
        for membership in memberships
        if membership.has_access
    }
    return DemoCenterSchema(
        center_id=demo.center.id,
        timezone=demo.center.timezone,
        admin=accounts[demo.admin.name],
        accounts=accounts,
        student_ids={name: student.id for name, student in demo.students.items()},
        unused_phones=[allocate_phone() for _ in range(UNUSED_PHONE_COUNT)],
    )


def sign_in_member(membership: Membership) -> DemoAccountSchema:
    user = db.session.get_one(User, membership.user_id)
    auth_session = create_auth_session(user, membership, AuthSessionState.ACTIVE)
    return DemoAccountSchema(
        id=membership.id,
        name=membership.name,
        identifier=user.phone or user.email or "",
        token=encode_token(auth_session),
    )
