"""The fictional people and slots of the demo center."""

from typing import NamedTuple

from deskbell.models.memberships import InviteStatus, Role

DEMO_PIN = "482913"
ADMIN_NAME = "Priya Nair"

ROLE_BY_STAFF_NAME = {
    "Tomas Rivera": Role.DESK,
    "Marcus Bell": Role.TUTOR,
    "Hannah Cho": Role.TUTOR,
}


class GuardianSeed(NamedTuple):
    name: str
    line_number: str
    invite_status: InviteStatus | None = InviteStatus.ACCEPTED


class SlotSeed(NamedTuple):
    """day_offset counts from today, and start_offset_minutes from the current half hour."""

    subject: str
    day_offset: int
    start_offset_minutes: int
    capacity: int = 6


class StudentSeed(NamedTuple):
    name: str
    grade: str
    guardian_names: list[str]
    slot_keys: list[str]


GUARDIANS = [
    GuardianSeed("Dana Okafor", "0132"),
    GuardianSeed("Chidi Okafor", "0133"),
    GuardianSeed("Karin Lindqvist", "0119"),
    GuardianSeed("Awa Diallo", "0111"),
    GuardianSeed("Emi Watanabe", "0126"),
    GuardianSeed("Marisol Reyes", "0105"),
    GuardianSeed("Jonas Brandt", "0154"),
    GuardianSeed("Irina Petrova", "0171"),
    GuardianSeed("Samir Haddad", "0182"),
    GuardianSeed("Linh Tran", "0190"),
    GuardianSeed("Fiona McKay", "0148", InviteStatus.PENDING),
    GuardianSeed("Callum McKay", "0163", None),
]

SLOTS = {
    "ended_math": SlotSeed("Math", 0, -60),
    "current_reading": SlotSeed("Reading", 0, -30),
    "current_math": SlotSeed("Math", 0, 0),
    "current_writing": SlotSeed("Writing", 0, 0, capacity=4),
    "next_reading": SlotSeed("Reading", 0, 30),
    "next_math": SlotSeed("Math", 0, 30),
    "later_writing": SlotSeed("Writing", 0, 60, capacity=4),
    "day_1_math": SlotSeed("Math", 1, 0, capacity=5),
    "day_2_full_math": SlotSeed("Math", 2, 0, capacity=4),
    "day_3_reading": SlotSeed("Reading", 3, -60, capacity=4),
    "day_4_science": SlotSeed("Science", 4, 30),
    "day_5_math": SlotSeed("Math", 5, -30),
    "day_6_math": SlotSeed("Math", 6, 30, capacity=4),
}

STUDENTS = [
    StudentSeed(
        "Maya Okafor", "3", ["Dana Okafor", "Chidi Okafor"], ["current_reading", "day_5_math"]
    ),
    StudentSeed(
        "Leo Okafor", "5", ["Dana Okafor", "Chidi Okafor"], ["current_math", "day_3_reading"]
    ),
    StudentSeed("Theo Lindqvist", "4", ["Karin Lindqvist"], ["ended_math", "day_2_full_math"]),
    StudentSeed("Amara Diallo", "2", ["Awa Diallo"], ["current_reading", "day_2_full_math"]),
    StudentSeed("Jun Watanabe", "6", ["Emi Watanabe"], ["current_math", "day_4_science"]),
    StudentSeed("Sofía Reyes", "4", ["Marisol Reyes"], ["current_writing", "day_3_reading"]),
    StudentSeed("Eli Brandt", "1", ["Jonas Brandt"], ["day_1_math", "day_6_math"]),
    StudentSeed("Noah Petrov", "5", ["Irina Petrova"], ["current_reading", "day_2_full_math"]),
    StudentSeed("Isla McKay", "2", ["Fiona McKay", "Callum McKay"], ["next_reading", "day_6_math"]),
    StudentSeed("Omar Haddad", "4", ["Samir Haddad"], ["next_math", "day_2_full_math"]),
    StudentSeed("Zoe Tran", "3", ["Linh Tran"], ["later_writing", "day_1_math", "day_3_reading"]),
]
