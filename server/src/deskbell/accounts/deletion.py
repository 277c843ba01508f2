"""Deletion of a user. The centers keep their guardian and staff member records."""

from sqlalchemy import delete

from deskbell.accounts.membership_ending import end_membership, lock_membership
from deskbell.auth.memberships import list_memberships
from deskbell.auth.pins import verify_pin
from deskbell.auth.sessions import end_auth_sessions
from deskbell.errors import ApiError
from deskbell.extensions import db
from deskbell.models.auth_sessions import AuthSession, TerminationReason
from deskbell.models.users import User


def delete_account(auth_session: AuthSession, pin: str) -> ApiError | None:
    """Return the error of a wrong pin. Raises ConflictError for a center's only admin."""
    if error := verify_pin(auth_session, pin):
        return error
    user = auth_session.user
    memberships = [
        lock_membership(membership)
        for membership in sorted(list_memberships(user), key=lambda row: row.center_id)
    ]
    end_auth_sessions(AuthSession.user_id == user.id, TerminationReason.ACCOUNT_DELETED)
    for membership in memberships:
        end_membership(membership)
    db.session.execute(delete(User).filter_by(id=user.id))
    return None
