"""Invites guardians to their center, one by one or in bulk."""

from uuid import UUID

from sqlalchemy import Select, select

from deskbell.api.cache_tags import PROFILE_TAG
from deskbell.auth.locales import get_member_locale
from deskbell.clock import get_current_time
from deskbell.errors import ConflictError, ForbiddenError
from deskbell.extensions import db
from deskbell.localization import Locale
from deskbell.locks import lock_center, lock_guardian
from deskbell.models.memberships import Guardian, InviteStatus, Role, StaffMember
from deskbell.models.roster import Student
from deskbell.models.users import User
from deskbell.realtime.events import emit_cache_invalidation
from deskbell.realtime.rooms import get_user_rooms
from deskbell.roster.guardian_links import has_students, match_guardians_of
from deskbell.roster.guardian_schemas import BulkInvitePreviewSchema
from deskbell.roster.invalidation import emit_roster_change
from deskbell.roster.invite_messages import (
    discard_invite_messages,
    enqueue_invite_messages,
    render_invite_text,
)
from deskbell.rows import fetch_or_404


def invite_guardian(inviter: StaffMember, guardian_id: UUID) -> None:
    """Invite the guardian, or send the invite again. An accepted invite is left as it is."""
    guardian = lock_guardian(inviter.center_id, guardian_id)
    if guardian.invite_status is InviteStatus.ACCEPTED:
        return
    if guardian.invite_status is InviteStatus.REVOKED and inviter.role is not Role.ADMIN:
        raise ForbiddenError("forbidden", "role must be admin to invite a revoked guardian")
    if not has_students(guardian):
        raise ConflictError("guardian_has_no_students", f"guardian {guardian.id} has no students")
    discard_invite_messages(guardian)
    send_invites(inviter, [guardian])


def select_uninvited_guardians(center_id: UUID, *, is_restricted: bool) -> Select[Guardian]:
    has_restricted_student = match_guardians_of(Student.pickup_restriction.is_not(None))
    return select(Guardian).where(
        Guardian.center_id == center_id,
        Guardian.invite_status.is_(None),
        match_guardians_of(Student.active.is_(True)),
        has_restricted_student if is_restricted else ~has_restricted_student,
    )


def preview_bulk_invite(center_id: UUID) -> BulkInvitePreviewSchema:
    guardians = db.session.scalars(select_uninvited_guardians(center_id, is_restricted=False)).all()
    restricted = db.session.scalars(select_uninvited_guardians(center_id, is_restricted=True)).all()
    return BulkInvitePreviewSchema(
        guardian_count=len(guardians),
        unreachable_count=sum(
            not guardian.email and not guardian.is_sms_allowed for guardian in guardians
        ),
        restricted_count=len(restricted),
    )


def invite_all_guardians(inviter: StaffMember) -> list[Guardian]:
    """Invite the guardians of active students who have never been invited.

    A pickup restriction can be about a guardian, so those families are invited one by one.
    """
    lock_center(inviter.center_id)
    statement = select_uninvited_guardians(inviter.center_id, is_restricted=False)
    guardians = list(db.session.scalars(statement))
    send_invites(inviter, guardians)
    return guardians


def send_invites(inviter: StaffMember, guardians: list[Guardian]) -> None:
    user_by_phone = fetch_user_by_phone(guardians)
    for guardian in guardians:
        guardian.invite_status = InviteStatus.PENDING
        guardian.invited_at = get_current_time()
        locale = choose_invite_locale(inviter, guardian, user_by_phone.get(guardian.phone))
        enqueue_invite_messages(guardian, locale)
    for user in user_by_phone.values():
        emit_cache_invalidation(get_user_rooms(user.id), PROFILE_TAG)
    emit_roster_change(inviter.center_id)


def build_shareable_invite(inviter: StaffMember, guardian_id: UUID) -> str:
    statement = select(Guardian).filter_by(id=guardian_id, center_id=inviter.center_id)
    guardian = fetch_or_404(statement, "guardian", guardian_id)
    user = fetch_user_by_phone([guardian]).get(guardian.phone)
    return render_invite_text(guardian, choose_invite_locale(inviter, guardian, user))


def choose_invite_locale(inviter: StaffMember, guardian: Guardian, user: User | None) -> Locale:
    """Prefer the recipient's own setting, then the one that staff chose, then the inviter's."""
    if user:
        return user.locale
    return guardian.invite_locale or get_member_locale(inviter)


def fetch_user_by_phone(guardians: list[Guardian]) -> dict[str | None, User]:
    phones = [guardian.phone for guardian in guardians]
    users = db.session.scalars(select(User).where(User.phone.in_(phones)))
    return {user.phone: user for user in users}
