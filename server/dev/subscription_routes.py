from deskbell.api.access import ANY_STAFF
from deskbell.api.fields import Instant
from deskbell.api.router import Router
from deskbell.api.schemas import Schema
from deskbell.auth.caller import get_current_center
from deskbell.auth.session_schemas import CenterSchema
from deskbell.billing.service import set_subscription_status
from deskbell.models.centers import SubscriptionStatus

router = Router("devSubscription", is_documented=False)


class SubscriptionOverrideBody(Schema):
    status: SubscriptionStatus
    trial_ends_at: Instant | None = None


@router.put("/dev/subscription", access=ANY_STAFF.allow_when_read_only())
def override_subscription(body: SubscriptionOverrideBody) -> CenterSchema:
    center = get_current_center()
    set_subscription_status(center, body.status, body.trial_ends_at)
    return CenterSchema.model_validate(center)
