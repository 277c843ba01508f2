"""Access policies. Every route declares one."""

from dataclasses import dataclass, replace
from enum import Enum, auto
from typing import Self

from deskbell.models.memberships import ADMIN_AND_DESK_ROLES, STAFF_ROLES, Role


class AccessLevel(Enum):
    PUBLIC = auto()
    MAIL_SERVER = auto()
    PRE_PIN = auto()
    USER = auto()
    MEMBER = auto()


@dataclass(frozen=True)
class AccessPolicy:
    level: AccessLevel
    roles: frozenset[Role] = frozenset()
    is_allowed_when_read_only: bool = False

    def allow_when_read_only(self) -> Self:
        """Return this policy for a staff write that works with an expired subscription."""
        return replace(self, is_allowed_when_read_only=True)


def allow_roles(*roles: Role) -> AccessPolicy:
    return AccessPolicy(AccessLevel.MEMBER, frozenset(roles))


PUBLIC = AccessPolicy(AccessLevel.PUBLIC)
# The token is INBOUND_MAIL_SECRET.
MAIL_SERVER = AccessPolicy(AccessLevel.MAIL_SERVER)
# A token from a verified code, before or after its PIN.
PRE_PIN = AccessPolicy(AccessLevel.PRE_PIN)
# An active token, with or without a membership.
ANY_USER = AccessPolicy(AccessLevel.USER)
ANY_MEMBER = allow_roles(*Role)
ANY_STAFF = allow_roles(*STAFF_ROLES)
ADMIN_OR_DESK = allow_roles(*ADMIN_AND_DESK_ROLES)
ADMIN_DESK_OR_GUARDIAN = allow_roles(*ADMIN_AND_DESK_ROLES, Role.GUARDIAN)
ADMIN = allow_roles(Role.ADMIN)
GUARDIAN = allow_roles(Role.GUARDIAN)
