"""Enforcement of each route's access policy, before its input is parsed."""

from datetime import timedelta

from flask import g, request
from sqlalchemy import update

from deskbell.api.access import AccessLevel, AccessPolicy
from deskbell.api.router import get_request_policy
from deskbell.auth.sessions import load_auth_session
from deskbell.auth.webhook_secrets import verify_secret
from deskbell.clock import get_current_time
from deskbell.errors import ConflictError, ForbiddenError, UnauthorizedError
from deskbell.extensions import db
from deskbell.models.auth_sessions import AuthSession, AuthSessionState
from deskbell.settings import get_settings
from deskbell.transaction import begin_transaction

LAST_USED_RESOLUTION = timedelta(minutes=15)
EXPECTED_CENTER_HEADER = "X-Expected-Center"


def authorize_request() -> None:
    if request.routing_exception or request.method == "OPTIONS":
        return
    policy = get_request_policy()
    if policy is None:
        raise ForbiddenError("forbidden", f"endpoint {request.endpoint} has no access policy")
    if policy.level is AccessLevel.PUBLIC:
        return
    token = request.authorization.token if request.authorization else None
    if policy.level is AccessLevel.MAIL_SERVER:
        verify_secret(token or "", get_settings().inbound_mail_secret)
        return
    auth_session = load_auth_session(token or "")
    enforce_policy(policy, auth_session)
    if policy.level is AccessLevel.MEMBER:
        enforce_expected_center(auth_session)
    record_use(auth_session)
    g.auth_session = auth_session


def enforce_policy(policy: AccessPolicy, auth_session: AuthSession) -> None:
    membership = auth_session.membership
    if membership and not membership.has_access:
        raise UnauthorizedError("unauthenticated", f"membership {membership.id} has ended")
    if policy.level is AccessLevel.PRE_PIN:
        return
    if auth_session.state is not AuthSessionState.ACTIVE:
        raise ForbiddenError("pin_required", "auth session has not passed its PIN")
    if policy.level is AccessLevel.USER:
        return
    if membership is None or membership.role not in policy.roles:
        raise ForbiddenError("forbidden", f"role must be one of: {', '.join(sorted(policy.roles))}")


def enforce_expected_center(auth_session: AuthSession) -> None:
    """Refuse a request that the app prepared for another center, before a center switch."""
    expected_center_id = request.headers.get(EXPECTED_CENTER_HEADER)
    membership = auth_session.membership
    if expected_center_id and membership and expected_center_id != str(membership.center_id):
        raise ConflictError("center_changed", f"auth session is in center {membership.center_id}")


def record_use(auth_session: AuthSession) -> None:
    now = get_current_time()
    if now - auth_session.last_used_at < LAST_USED_RESOLUTION:
        return
    # Committed apart from the request, so that the request holds no lock on its auth session.
    with begin_transaction():
        db.session.execute(
            update(AuthSession).where(AuthSession.id == auth_session.id).values(last_used_at=now)
        )
