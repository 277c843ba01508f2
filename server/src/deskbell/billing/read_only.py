"""The one place that refuses staff writes after a subscription has expired."""

from flask import request

from deskbell.api.access import AccessLevel
from deskbell.api.router import get_request_policy
from deskbell.auth.caller import get_current_auth_session
from deskbell.clock import get_current_time
from deskbell.errors import PaymentRequiredError

READ_METHODS = frozenset({"GET", "HEAD", "OPTIONS"})


def enforce_read_only_mode() -> None:
    policy = get_request_policy()
    if request.method in READ_METHODS or policy is None:
        return
    if policy.level is not AccessLevel.MEMBER or policy.is_allowed_when_read_only:
        return
    staff_member = get_current_auth_session().staff_member
    if staff_member and staff_member.center.is_subscription_expired(get_current_time()):
        raise PaymentRequiredError(
            "subscription_required", f"subscription of center {staff_member.center_id} has expired"
        )
