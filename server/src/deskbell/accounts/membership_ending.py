"""Memberships that their own user ends. The centers keep their records."""

from uuid import UUID

from deskbell.auth.memberships import list_memberships
from deskbell.auth.sessions import lock_user
from deskbell.errors import NotFoundError
from deskbell.locks import lock_guardian, lock_staff_member
from deskbell.models.auth_sessions import AuthSession
from deskbell.models.memberships import Guardian, Membership
from deskbell.models.users import User
from deskbell.roster.revocation import revoke_invite
from deskbell.staff.service import deactivate_staff_member


def decline_invite(auth_session: AuthSession, membership_id: UUID) -> None:
    user = lock_user(auth_session)
    lock_membership(get_pending_membership(user, membership_id))
    # Read again, because staff may have changed the guardian's phone before the lock was taken.
    end_membership(get_pending_membership(user, membership_id))


def get_pending_membership(user: User, membership_id: UUID) -> Membership:
    for membership in list_memberships(user):
        if membership.id == membership_id and not membership.has_access:
            return membership
    raise NotFoundError("pending membership", membership_id)


def lock_membership(membership: Membership) -> Membership:
    if isinstance(membership, Guardian):
        return lock_guardian(membership.center_id, membership.id)
    return lock_staff_member(membership.center_id, membership.id)


def end_membership(membership: Membership) -> None:
    if isinstance(membership, Guardian):
        revoke_invite(membership.center_id, membership.id)
        membership.sms_opt_in = False
    else:
        deactivate_staff_member(membership)
