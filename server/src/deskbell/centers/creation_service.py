from uuid import UUID

from deskbell.auth.memberships import list_memberships, open_membership
from deskbell.auth.sessions import lock_user
from deskbell.billing.trial import compute_trial_end
from deskbell.clock import get_current_time
from deskbell.errors import ForbiddenError, NotFoundError
from deskbell.extensions import db
from deskbell.models.auth_sessions import AuthSession
from deskbell.models.centers import Center
from deskbell.models.memberships import Role, StaffMember
from deskbell.models.users import User
from deskbell.phones import parse_phone_field


def create_center(
    auth_session: AuthSession,
    *,
    name: str,
    timezone: str,
    country_code: str,
    admin_name: str,
    phone: str | None,
    sms_enabled: bool,
) -> Center:
    """Create a center on its trial, and open it in auth_session as its first admin."""
    # The lock makes a repeated request see the first one's membership.
    user = lock_user(auth_session)
    if user.email is None or auth_session.membership:
        raise ForbiddenError("forbidden", "caller must be a staff user with no membership")
    center = Center(
        name=name,
        timezone=timezone,
        country_code=country_code,
        phone=parse_phone_field(phone, country_code) if phone else None,
        sms_enabled=sms_enabled,
        trial_ends_at=compute_trial_end(timezone, get_current_time()),
    )
    admin = StaffMember(
        center=center, user=user, name=admin_name, email=user.email, role=Role.ADMIN
    )
    db.session.add(admin)
    db.session.flush()
    open_membership(auth_session, admin)
    return center


def get_own_center(user: User, center_id: UUID) -> Center:
    """Raises NotFoundError unless user has access to the center."""
    for membership in list_memberships(user):
        if membership.center_id == center_id and membership.has_access:
            return membership.center
    raise NotFoundError("center", center_id)
