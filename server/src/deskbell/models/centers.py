from datetime import datetime
from enum import StrEnum

from sqlalchemy.orm import Mapped, mapped_column

from deskbell.models.base import Entity


class SubscriptionStatus(StrEnum):
    TRIALING = "trialing"
    ACTIVE = "active"
    PAST_DUE = "past_due"
    CANCELED = "canceled"


class Center(Entity):
    __tablename__ = "centers"

    name: Mapped[str]
    timezone: Mapped[str]
    country_code: Mapped[str]
    phone: Mapped[str | None]
    sms_enabled: Mapped[bool] = mapped_column(default=False)
    subscription_status: Mapped[SubscriptionStatus] = mapped_column(
        default=SubscriptionStatus.TRIALING
    )
    trial_ends_at: Mapped[datetime]
    # When the status became past_due or canceled. Queued events from before it still sync.
    subscription_ended_at: Mapped[datetime | None]

    def is_subscription_expired(self, instant: datetime) -> bool:
        if self.subscription_status is SubscriptionStatus.ACTIVE:
            return False
        if self.subscription_status is SubscriptionStatus.TRIALING:
            return instant >= self.trial_ends_at
        return self.subscription_ended_at is None or instant >= self.subscription_ended_at
