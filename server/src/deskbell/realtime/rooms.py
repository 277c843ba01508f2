"""Socket.IO room names. The server alone decides which rooms a socket joins."""

from collections.abc import Iterable
from uuid import UUID

from deskbell.models.memberships import (
    ADMIN_AND_DESK_ROLES,
    STAFF_ROLES,
    Guardian,
    Membership,
    Role,
)


def get_center_rooms(center_id: UUID) -> list[str]:
    """Everyone in the center. Never emit anything about a student or a family here."""
    return [f"center:{center_id}"]


def get_role_rooms(center_id: UUID, *roles: Role) -> list[str]:
    return [f"staff:{center_id}:{role}" for role in roles]


def get_staff_rooms(center_id: UUID) -> list[str]:
    return get_role_rooms(center_id, *STAFF_ROLES)


def get_admin_and_desk_rooms(center_id: UUID) -> list[str]:
    return get_role_rooms(center_id, *ADMIN_AND_DESK_ROLES)


def get_guardian_rooms(guardians: Iterable[Guardian]) -> list[str]:
    """The rooms of those guardians whose invite is accepted."""
    return [
        f"guardian:{guardian.id}:{guardian.user_id}"
        for guardian in guardians
        if guardian.has_access
    ]


def get_user_rooms(user_id: UUID) -> list[str]:
    return [f"user:{user_id}"]


def get_membership_rooms(membership: Membership) -> list[str]:
    center_rooms = get_center_rooms(membership.center_id)
    if isinstance(membership, Guardian):
        return center_rooms + get_guardian_rooms([membership])
    return center_rooms + get_role_rooms(membership.center_id, membership.role)
