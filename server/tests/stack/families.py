from typing import NamedTuple

from deskbell.clock import get_current_time
from deskbell.models.memberships import Guardian, Role, StaffMember
from deskbell.models.roster import Student
from dev.seed.demo_center import find_afternoon_timezone
from tests.support import factories


class Family(NamedTuple):
    admin: StaffMember
    guardian: Guardian
    student: Student


def create_afternoon_center():
    """The stack runs on the real clock, so the center's midnight must be hours away."""
    timezone = find_afternoon_timezone(get_current_time())
    return factories.create_center(timezone=timezone, sms_enabled=True)


def create_family():
    center = create_afternoon_center()
    guardian = factories.create_guardian(center, sms_opt_in=True)
    student = factories.create_student(center, [guardian])
    return Family(factories.create_staff_member(center, Role.ADMIN), guardian, student)
