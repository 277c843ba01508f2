from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from deskbell.clock import get_current_time
from deskbell.models.base import Entity, map_foreign_key
from deskbell.models.memberships import Guardian, Membership, StaffMember
from deskbell.models.users import User


class AuthSessionState(StrEnum):
    PIN_REQUIRED = "pin_required"
    ACTIVE = "active"
    LOCKED = "locked"


class TerminationReason(StrEnum):
    SIGNED_OUT = "signed_out"
    SIGNED_OUT_REMOTELY = "signed_out_remotely"
    INVITE_REVOKED = "invite_revoked"
    PHONE_CHANGED = "phone_changed"
    STAFF_DEACTIVATED = "staff_deactivated"
    PIN_CHANGED = "pin_changed"
    ACCOUNT_DELETED = "account_deleted"


class AuthSession(Entity):
    """One sign-in on one device."""

    __tablename__ = "auth_sessions"
    __table_args__ = (
        CheckConstraint("num_nonnulls(guardian_id, staff_member_id) <= 1", name="one_membership"),
    )

    user_id: Mapped[UUID] = map_foreign_key("users")
    guardian_id: Mapped[UUID | None] = map_foreign_key("guardians")
    staff_member_id: Mapped[UUID | None] = map_foreign_key("staff_members")
    state: Mapped[AuthSessionState]
    # Set on all of a user's auth sessions when one of them reaches the limit of PIN failures.
    is_pin_entry_locked: Mapped[bool] = mapped_column(default=False)
    device_name: Mapped[str | None]
    last_used_at: Mapped[datetime] = mapped_column(default=get_current_time)

    user: Mapped[User] = relationship()
    guardian: Mapped[Guardian | None] = relationship()
    staff_member: Mapped[StaffMember | None] = relationship()

    @property
    def membership(self) -> Membership | None:
        return self.guardian or self.staff_member

    @membership.setter
    def membership(self, membership: Membership | None) -> None:
        self.guardian = membership if isinstance(membership, Guardian) else None
        self.staff_member = membership if isinstance(membership, StaffMember) else None


class AuthSessionTermination(Entity):
    """Why the auth session with the same id was deleted, for a device that asks later."""

    __tablename__ = "auth_session_terminations"

    reason: Mapped[TerminationReason]
    # Both are set when the auth session ended with its membership.
    user_id: Mapped[UUID | None] = map_foreign_key("users", ondelete="SET NULL")
    center_id: Mapped[UUID | None] = map_foreign_key("centers", ondelete="SET NULL")


class SocketConnection(Entity):
    """An open socket, stored so that any server instance can disconnect it."""

    __tablename__ = "socket_connections"

    auth_session_id: Mapped[UUID] = map_foreign_key("auth_sessions")
    socket_id: Mapped[str] = mapped_column(unique=True)
