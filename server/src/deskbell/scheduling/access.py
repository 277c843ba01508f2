from deskbell.api.access import allow_roles
from deskbell.models.memberships import Role

ADMIN_DESK_OR_GUARDIAN = allow_roles(Role.ADMIN, Role.DESK, Role.GUARDIAN)
