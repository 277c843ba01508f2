from datetime import date
from uuid import UUID

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped

from deskbell.models.base import Entity, map_foreign_key


class SmsUsage(Entity):
    __tablename__ = "sms_usage"
    __table_args__ = (UniqueConstraint("center_id", "local_date"),)

    center_id: Mapped[UUID] = map_foreign_key("centers", index=False)
    local_date: Mapped[date]
    sms_count: Mapped[int]
