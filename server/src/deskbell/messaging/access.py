from deskbell.api.access import allow_roles
from deskbell.models.memberships import Role

THREAD_PARTICIPANT = allow_roles(Role.ADMIN, Role.DESK, Role.GUARDIAN)
