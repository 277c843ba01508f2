"""The authenticated caller of the current request. Routes pass these values to services."""

from flask import g

from deskbell.errors import ForbiddenError
from deskbell.models.auth_sessions import AuthSession
from deskbell.models.centers import Center
from deskbell.models.memberships import Guardian, Membership, StaffMember
from deskbell.models.users import User


def get_current_auth_session() -> AuthSession:
    auth_session: AuthSession = g.auth_session
    return auth_session


def get_current_user() -> User:
    return get_current_auth_session().user


def get_current_membership() -> Membership:
    membership = get_current_auth_session().membership
    if membership is None:
        raise ForbiddenError("forbidden", "auth session has no membership")
    return membership


def get_current_center() -> Center:
    return get_current_membership().center


def get_current_staff_member() -> StaffMember:
    staff_member = get_current_auth_session().staff_member
    if staff_member is None:
        raise ForbiddenError("forbidden", "caller is not a staff member")
    return staff_member


def get_current_guardian() -> Guardian:
    guardian = get_current_auth_session().guardian
    if guardian is None:
        raise ForbiddenError("forbidden", "caller is not a guardian")
    return guardian
