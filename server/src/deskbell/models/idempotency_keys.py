from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, ForeignKey, Uuid
from sqlalchemy.orm import Mapped, mapped_column

from deskbell.clock import get_current_time
from deskbell.models.base import Base


class IdempotencyKey(Base):
    """The key of a committed create request. It holds none of the request's content."""

    __tablename__ = "idempotency_keys"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    key: Mapped[UUID] = mapped_column(primary_key=True)
    request_hash: Mapped[str]
    # Not foreign keys: the key outlives its records, so that a retry cannot restore a deleted one.
    record_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time, index=True)
