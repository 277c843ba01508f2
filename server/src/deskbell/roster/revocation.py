"""Ends a guardian's access to their center."""

from uuid import UUID

from deskbell.auth.memberships import notify_invitee
from deskbell.auth.sessions import end_membership_auth_sessions
from deskbell.clock import get_current_time
from deskbell.locks import lock_guardian
from deskbell.models.auth_sessions import TerminationReason
from deskbell.models.memberships import Guardian, InviteStatus
from deskbell.models.notifications import Notification
from deskbell.roster.guardian_links import has_students
from deskbell.roster.invalidation import emit_roster_change
from deskbell.roster.invite_messages import (
    discard_invite_messages,
)
from deskbell.roster.notification_cleanup import delete_notifications


def revoke_invite(center_id: UUID, guardian_id: UUID) -> None:
    revoke_access(lock_guardian(center_id, guardian_id))
    emit_roster_change(center_id)


def revoke_access_without_students(guardian: Guardian) -> None:
    """If guardian has no student left, revoke their invite and start their retention period."""
    if has_students(guardian):
        return
    lock_guardian(guardian.center_id, guardian.id)
    guardian.unlinked_at = get_current_time()
    if guardian.invite_status:
        revoke_access(guardian)


def revoke_access(guardian: Guardian) -> None:
    detach_user(guardian, TerminationReason.INVITE_REVOKED)
    guardian.invite_status = InviteStatus.REVOKED


def detach_user(guardian: Guardian, reason: TerminationReason) -> None:
    """End everything through which the owner of guardian.phone still hears from the center."""
    end_membership_auth_sessions(guardian, reason)
    discard_invite_messages(guardian)
    delete_notifications(
        Notification.user_id == guardian.user_id, Notification.center_id == guardian.center_id
    )
    notify_invitee(guardian)
    guardian.user_id = None
