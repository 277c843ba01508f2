"""A user's memberships in centers."""

from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from deskbell.localization import Locale
from deskbell.models.base import Entity, map_foreign_key
from deskbell.models.centers import Center
from deskbell.models.search_names import map_search_name
from deskbell.models.users import User


class Role(StrEnum):
    ADMIN = "admin"
    DESK = "desk"
    TUTOR = "tutor"
    GUARDIAN = "guardian"


STAFF_ROLES = (Role.ADMIN, Role.DESK, Role.TUTOR)
ADMIN_AND_DESK_ROLES = (Role.ADMIN, Role.DESK)


class InviteStatus(StrEnum):
    PENDING = "pending"
    ACCEPTED = "accepted"
    REVOKED = "revoked"


class StaffMember(Entity):
    __tablename__ = "staff_members"
    __table_args__ = (
        UniqueConstraint("center_id", "email"),
        CheckConstraint("role <> 'guardian'", name="staff_role"),
    )

    center_id: Mapped[UUID] = map_foreign_key("centers", index=False)
    # Null until the invite is accepted.
    user_id: Mapped[UUID | None] = map_foreign_key("users", ondelete="SET NULL")
    name: Mapped[str]
    email: Mapped[str] = mapped_column(index=True)
    phone: Mapped[str | None]
    role: Mapped[Role]
    active: Mapped[bool] = mapped_column(default=True)
    last_opened_at: Mapped[datetime | None]

    center: Mapped[Center] = relationship()
    user: Mapped[User | None] = relationship()

    @property
    def has_access(self) -> bool:
        return self.active and self.user_id is not None


class Guardian(Entity):
    __tablename__ = "guardians"
    __table_args__ = (UniqueConstraint("center_id", "phone"),)

    center_id: Mapped[UUID] = map_foreign_key("centers", index=False)
    # Null until the invite is accepted.
    user_id: Mapped[UUID | None] = map_foreign_key("users", ondelete="SET NULL")
    name: Mapped[str]
    search_name: Mapped[str] = map_search_name()
    phone: Mapped[str] = mapped_column(index=True)
    email: Mapped[str | None]
    invite_status: Mapped[InviteStatus | None]
    invited_at: Mapped[datetime | None]
    # The language that staff chose for the invite.
    invite_locale: Mapped[Locale | None]
    sms_opt_in: Mapped[bool] = mapped_column(default=False)
    # When the guardian's last student was deleted or unlinked.
    unlinked_at: Mapped[datetime | None]
    last_opened_at: Mapped[datetime | None]

    center: Mapped[Center] = relationship()
    user: Mapped[User | None] = relationship()

    @property
    def role(self) -> Role:
        return Role.GUARDIAN

    @property
    def has_access(self) -> bool:
        return self.invite_status is InviteStatus.ACCEPTED

    @property
    def is_sms_allowed(self) -> bool:
        return self.center.sms_enabled and self.sms_opt_in


Membership = StaffMember | Guardian
