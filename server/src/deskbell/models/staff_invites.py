from uuid import UUID

from sqlalchemy.orm import Mapped, relationship

from deskbell.models.base import Entity, map_foreign_key
from deskbell.models.outbox import OutboxMessage


class StaffInvite(Entity):
    """One invite email to a staff member. A resend adds a row."""

    __tablename__ = "staff_invites"

    staff_member_id: Mapped[UUID] = map_foreign_key("staff_members")
    outbox_message_id: Mapped[UUID | None] = map_foreign_key("outbox_messages", ondelete="SET NULL")

    outbox_message: Mapped[OutboxMessage | None] = relationship()
