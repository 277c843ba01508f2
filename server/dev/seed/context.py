from dataclasses import dataclass, field
from datetime import date, datetime

from deskbell.models.centers import Center
from deskbell.models.memberships import Guardian, StaffMember
from deskbell.models.roster import Student
from deskbell.models.scheduling import Slot
from dev.seed.people import ADMIN_NAME


@dataclass
class DemoCenter:
    """What the modules in dev.seed.features build on. People are keyed by full name."""

    center: Center
    now: datetime
    today: date
    staff_members: dict[str, StaffMember] = field(default_factory=dict)
    guardians: dict[str, Guardian] = field(default_factory=dict)
    students: dict[str, Student] = field(default_factory=dict)
    slots: dict[str, Slot] = field(default_factory=dict)

    @property
    def admin(self) -> StaffMember:
        return self.staff_members[ADMIN_NAME]
