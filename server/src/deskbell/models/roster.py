from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from deskbell.models.base import Base, Entity, map_foreign_key
from deskbell.models.centers import Center
from deskbell.models.memberships import Guardian
from deskbell.models.outbox import OutboxMessage
from deskbell.models.search_names import map_search_name


class StudentGuardian(Base):
    __tablename__ = "student_guardians"

    student_id: Mapped[UUID] = mapped_column(
        ForeignKey("students.id", ondelete="CASCADE"), primary_key=True
    )
    guardian_id: Mapped[UUID] = mapped_column(
        ForeignKey("guardians.id", ondelete="CASCADE"), primary_key=True, index=True
    )


class InviteDelivery(Entity):
    """An email or SMS of the guardian's latest invite."""

    __tablename__ = "invite_deliveries"

    guardian_id: Mapped[UUID] = map_foreign_key("guardians")
    outbox_message_id: Mapped[UUID] = map_foreign_key("outbox_messages")

    outbox_message: Mapped[OutboxMessage] = relationship()


class PickupContact(Entity):
    """A person other than a guardian who may collect the student."""

    __tablename__ = "pickup_contacts"

    student_id: Mapped[UUID] = map_foreign_key("students")
    name: Mapped[str]
    relation: Mapped[str | None]
    phone: Mapped[str | None]


class Student(Entity):
    __tablename__ = "students"
    __table_args__ = (Index(None, "deleted_at", postgresql_where=text("deleted_at IS NOT NULL")),)

    center_id: Mapped[UUID] = map_foreign_key("centers")
    name: Mapped[str]
    search_name: Mapped[str] = map_search_name()
    grade: Mapped[str | None]
    client_student_id: Mapped[UUID | None]
    active: Mapped[bool] = mapped_column(default=True)
    deleted_at: Mapped[datetime | None]
    may_leave_alone: Mapped[bool] = mapped_column(default=False)
    pickup_restriction: Mapped[str | None]
    health_note: Mapped[str | None]
    staff_notes: Mapped[str | None]

    center: Mapped[Center] = relationship()
    guardians: Mapped[list[Guardian]] = relationship(
        secondary="student_guardians", order_by=(Guardian.created_at, Guardian.id)
    )
    pickup_contacts: Mapped[list[PickupContact]] = relationship(
        cascade="all, delete-orphan", passive_deletes=True, order_by=PickupContact.name
    )
