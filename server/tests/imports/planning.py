"""Runs a file through the pure stages, against an empty roster."""

from deskbell.imports.parser import parse_file
from deskbell.imports.planning.plan import PlanSettings
from deskbell.imports.planning.planner import build_plan
from deskbell.imports.records.record import ParseSettings
from deskbell.imports.snapshot import RosterSnapshot

WEEKDAY_NAMES = ("Sun", "Mon", "Tue", "Wed", "Thu", "Fri", "Sat")
PLAN_SETTINGS = PlanSettings(
    default_subject="Class", default_guardian_name="Parent", slot_capacity=8
)


def plan_file(content, country_code="US"):
    records = parse_file(content, ParseSettings(country_code, "America/New_York")).records
    return build_plan(records, RosterSnapshot(), PLAN_SETTINGS)


def describe_slots(values):
    return ", ".join(
        f"{WEEKDAY_NAMES[value.weekday]} {value.start_time:%H:%M}-{value.end_time:%H:%M}"
        for value in sorted(values)
    )


def describe_student(student):
    phones = " ".join(sorted(guardian.phone[-4:] for guardian in student.guardians))
    slots = describe_slots(slot.value for slot in student.slots)
    return " | ".join(filter(None, (student.name, phones, slots)))


def describe_students(plan):
    return sorted(map(describe_student, plan.students))
