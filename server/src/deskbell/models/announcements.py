from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from deskbell.models.base import Base, Entity, map_foreign_key
from deskbell.models.memberships import StaffMember

MAX_TITLE_LENGTH = 80
MAX_BODY_LENGTH = 2000


class Announcement(Entity):
    __tablename__ = "announcements"
    __table_args__ = (
        CheckConstraint(f"char_length(title) <= {MAX_TITLE_LENGTH}", name="title_length"),
        CheckConstraint(f"char_length(body) <= {MAX_BODY_LENGTH}", name="body_length"),
        UniqueConstraint("center_id", "client_announcement_id"),
        Index(None, "center_id", "created_at", "id"),
        Index(
            "ix_announcements_unnotified",
            "created_at",
            postgresql_where=text("notified_at IS NULL"),
        ),
    )

    center_id: Mapped[UUID] = map_foreign_key("centers", index=False)
    # The idempotency key, chosen by the app.
    client_announcement_id: Mapped[UUID | None]
    title: Mapped[str]
    body: Mapped[str]
    created_by_id: Mapped[UUID | None] = map_foreign_key("staff_members", ondelete="SET NULL")
    edited_at: Mapped[datetime | None]
    # Null until the background task has notified the guardians.
    notified_at: Mapped[datetime | None]
    # Counted when it is posted and on each new read, so that a list need not scan the reads.
    family_count: Mapped[int] = mapped_column(default=0)
    read_family_count: Mapped[int] = mapped_column(default=0)

    created_by: Mapped[StaffMember | None] = relationship()

    @property
    def author_name(self) -> str | None:
        return self.created_by.name if self.created_by else None


class AnnouncementRead(Base):
    __tablename__ = "announcement_reads"

    announcement_id: Mapped[UUID] = mapped_column(
        ForeignKey("announcements.id", ondelete="CASCADE"), primary_key=True
    )
    guardian_id: Mapped[UUID] = mapped_column(
        ForeignKey("guardians.id", ondelete="CASCADE"), primary_key=True, index=True
    )
