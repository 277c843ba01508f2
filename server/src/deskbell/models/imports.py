from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from deskbell.localization import Locale
from deskbell.models.base import Entity, map_foreign_key
from deskbell.models.centers import Center


class ImportStatus(StrEnum):
    PARSING = "parsing"
    PREVIEW = "preview"
    CONFIRMED = "confirmed"
    FAILED = "failed"


class ImportJob(Entity):
    __tablename__ = "import_jobs"
    __table_args__ = (
        Index(None, "center_id", "created_at"),
        CheckConstraint(
            "(status = 'confirmed') = (confirmed_at IS NOT NULL)", name="confirmation_time"
        ),
    )

    center_id: Mapped[UUID] = map_foreign_key("centers", index=False)
    file_name: Mapped[str]
    # The language of the names that the import supplies where the file has none.
    locale: Mapped[Locale]
    status: Mapped[ImportStatus] = mapped_column(default=ImportStatus.PARSING)
    confirmed_at: Mapped[datetime | None]
    errors: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, default=list)
    summary: Mapped[dict[str, Any]] = mapped_column(JSONB, default=dict)
    options: Mapped[dict[str, Any]] = mapped_column(JSONB, default=dict)
    layout: Mapped[dict[str, Any]] = mapped_column(JSONB, default=dict, deferred=True)
    # The cells that the admin corrected, by row key.
    edits: Mapped[dict[str, Any]] = mapped_column(JSONB, default=dict, deferred=True)
    # Kept only during the preview, when a changed option makes the server parse it again.
    file_content: Mapped[bytes | None] = mapped_column(deferred=True)
    # The preview's rows as compressed JSON. They hold names and phones, so they expire.
    rows: Mapped[bytes | None] = mapped_column(deferred=True)

    center: Mapped[Center] = relationship()
