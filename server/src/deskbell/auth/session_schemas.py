from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from deskbell.api.schemas import ResponseSchema, Schema
from deskbell.clock import get_current_time
from deskbell.localization import Locale
from deskbell.models.auth_sessions import AuthSession
from deskbell.models.centers import SubscriptionStatus
from deskbell.models.memberships import Membership, Role


class CenterSchema(ResponseSchema):
    id: UUID
    name: str
    timezone: str
    country_code: str
    phone: str | None
    sms_enabled: bool
    subscription_status: SubscriptionStatus
    trial_ends_at: datetime
    created_at: datetime


class UserSchema(ResponseSchema):
    id: UUID
    phone: str | None
    email: str | None
    locale: Locale


class MembershipSchema(ResponseSchema):
    """A guardian or a staff member, whose id this is."""

    id: UUID
    name: str
    role: Role
    center: CenterSchema


class ProfileSchema(ResponseSchema):
    user: UserSchema
    membership: MembershipSchema | None
    server_time: datetime


class MembershipSummarySchema(ResponseSchema):
    """A center that the user belongs to, or is invited to."""

    id: UUID
    center_id: UUID
    center_name: str
    role: Role
    is_pending: bool


class MembershipListSchema(ResponseSchema):
    items: list[MembershipSummarySchema]


class CenterSwitchBody(Schema):
    center_id: UUID


def serialize_memberships(memberships: Sequence[Membership]) -> MembershipListSchema:
    items = [
        MembershipSummarySchema(
            id=membership.id,
            center_id=membership.center_id,
            center_name=membership.center.name,
            role=membership.role,
            is_pending=not membership.has_access,
        )
        for membership in memberships
    ]
    return MembershipListSchema(items=sorted(items, key=lambda item: item.center_name.casefold()))


def serialize_profile(auth_session: AuthSession) -> ProfileSchema:
    membership = auth_session.membership
    return ProfileSchema(
        user=UserSchema.model_validate(auth_session.user),
        membership=MembershipSchema.model_validate(membership) if membership else None,
        server_time=get_current_time(),
    )
