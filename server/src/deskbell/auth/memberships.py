"""The centers that a user may open: accepted memberships and pending invites."""

from collections.abc import Sequence
from datetime import datetime
from typing import TypeVar
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from deskbell.api.cache_tags import PROFILE_TAG, STAFF_MEMBERS_TAG, STUDENTS_TAG
from deskbell.auth.sessions import lock_user, reload_auth_session, reset_sockets
from deskbell.clock import get_current_time
from deskbell.errors import NotFoundError
from deskbell.extensions import db
from deskbell.models.auth_sessions import AuthSession
from deskbell.models.memberships import Guardian, InviteStatus, Membership, StaffMember
from deskbell.models.users import User
from deskbell.realtime.events import emit_cache_invalidation
from deskbell.realtime.rooms import get_admin_and_desk_rooms, get_user_rooms

MembershipT = TypeVar("MembershipT", bound=Membership)

OPEN_INVITE_STATUSES = (InviteStatus.PENDING, InviteStatus.ACCEPTED)


def list_invited_guardians(phone: str) -> Sequence[Guardian]:
    return db.session.scalars(
        select(Guardian)
        .where(Guardian.phone == phone, Guardian.invite_status.in_(OPEN_INVITE_STATUSES))
        .options(joinedload(Guardian.center))
    ).all()


def list_invited_staff_members(email: str | None) -> Sequence[StaffMember]:
    return db.session.scalars(
        select(StaffMember)
        .where(StaffMember.email == email, StaffMember.active)
        .options(joinedload(StaffMember.center))
    ).all()


def list_memberships(user: User) -> Sequence[Membership]:
    if user.phone:
        return list_invited_guardians(user.phone)
    return list_invited_staff_members(user.email)


def lock_memberships(auth_session: AuthSession) -> Sequence[Membership]:
    """Return the user's memberships, locked so that a concurrent revocation is never lost."""
    user = lock_user(auth_session)
    if user.phone:
        statement = select(Guardian.id).filter_by(phone=user.phone).order_by(Guardian.id)
    else:
        statement = select(StaffMember.id).filter_by(email=user.email).order_by(StaffMember.id)
    db.session.execute(statement.with_for_update(key_share=True))
    return list_memberships(user)


def choose_default_membership(memberships: Sequence[MembershipT]) -> MembershipT | None:
    """Return the last used membership, else the oldest pending one."""
    if accepted := [membership for membership in memberships if membership.has_access]:
        return max(accepted, key=get_last_use_time)
    return min(memberships, key=get_invite_time, default=None)


def get_last_use_time(membership: Membership) -> float:
    return membership.last_opened_at.timestamp() if membership.last_opened_at else 0


def get_invite_time(membership: Membership) -> datetime:
    if isinstance(membership, Guardian) and membership.invited_at:
        return membership.invited_at
    return membership.created_at


def open_default_membership(auth_session: AuthSession) -> None:
    if membership := choose_default_membership(lock_memberships(auth_session)):
        link_membership(auth_session.user, membership)
        open_membership(auth_session, membership)


def accept_invite(auth_session: AuthSession, membership_id: UUID) -> None:
    for membership in lock_memberships(auth_session):
        if membership.id == membership_id:
            link_membership(auth_session.user, membership)
            return
    raise NotFoundError("membership", membership_id)


def switch_center(auth_session: AuthSession, center_id: UUID) -> None:
    for membership in lock_memberships(auth_session):
        if membership.center_id == center_id and membership.has_access:
            open_membership(auth_session, membership)
            return
    raise NotFoundError("center", center_id)


def link_membership(user: User, membership: Membership) -> None:
    if membership.has_access:
        return
    membership.user = user
    if isinstance(membership, Guardian):
        membership.invite_status = InviteStatus.ACCEPTED
    cache_tag = STUDENTS_TAG if isinstance(membership, Guardian) else STAFF_MEMBERS_TAG
    emit_cache_invalidation(get_admin_and_desk_rooms(membership.center_id), cache_tag)
    emit_cache_invalidation(get_user_rooms(user.id), PROFILE_TAG)


def open_membership(auth_session: AuthSession, membership: Membership) -> None:
    # An open socket is in the rooms of the previous membership.
    reset_sockets(AuthSession.id == auth_session.id)
    reload_auth_session(auth_session)
    auth_session.membership = membership
    membership.last_opened_at = get_current_time()


def notify_invitee(membership: Membership) -> None:
    """Make the open apps of the invited phone or address refetch their memberships."""
    if isinstance(membership, Guardian):
        is_invitee = User.phone == membership.phone
    else:
        is_invitee = User.email == membership.email
    if user_id := db.session.scalar(select(User.id).where(is_invitee)):
        emit_cache_invalidation(get_user_rooms(user_id), PROFILE_TAG)
