from datetime import datetime

from deskbell.api.schemas import ResponseSchema
from deskbell.models.centers import SubscriptionStatus


class SubscriptionSchema(ResponseSchema):
    status: SubscriptionStatus
    trial_ends_at: datetime
    support_email: str
