from deskbell.api.access import ANY_STAFF
from deskbell.api.cache_tags import SUBSCRIPTION_TAG
from deskbell.api.router import Router
from deskbell.auth.caller import get_current_center
from deskbell.billing.schemas import SubscriptionSchema
from deskbell.settings import get_settings

router = Router(SUBSCRIPTION_TAG)


@router.get("/subscription", access=ANY_STAFF)
def get_subscription() -> SubscriptionSchema:
    center = get_current_center()
    return SubscriptionSchema(
        status=center.subscription_status,
        trial_ends_at=center.trial_ends_at,
        support_email=get_settings().support_email,
    )
