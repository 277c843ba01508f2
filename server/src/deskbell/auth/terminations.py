"""What a device is told about the end of its auth session."""

from sqlalchemy import select

from deskbell.api.schemas import ResponseSchema
from deskbell.extensions import db
from deskbell.models.auth_sessions import AuthSessionTermination, TerminationReason
from deskbell.models.memberships import Guardian, Membership, StaffMember
from deskbell.realtime.events import SocketEvent


class AuthSessionEndedSchema(ResponseSchema):
    reason: TerminationReason
    # The other center is not named, because the ended token can still ask for 90 days.
    has_other_membership: bool


AUTH_SESSION_ENDED = SocketEvent("auth:ended", AuthSessionEndedSchema)


def serialize_termination(termination: AuthSessionTermination) -> AuthSessionEndedSchema:
    return AuthSessionEndedSchema(
        reason=termination.reason, has_other_membership=has_other_membership(termination)
    )


def has_other_membership(termination: AuthSessionTermination) -> bool:
    if termination.user_id is None:
        return False
    memberships: list[Membership] = [
        *db.session.scalars(select(Guardian).filter_by(user_id=termination.user_id)),
        *db.session.scalars(select(StaffMember).filter_by(user_id=termination.user_id)),
    ]
    return any(
        membership.has_access and membership.center_id != termination.center_id
        for membership in memberships
    )
