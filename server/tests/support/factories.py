"""Factories that commit a row with valid defaults. Keyword arguments override columns."""

from datetime import date, time
from functools import cache
from itertools import count, cycle

from argon2 import PasswordHasher, profiles

from deskbell.billing.trial import compute_trial_end
from deskbell.clock import get_current_time
from deskbell.extensions import db
from deskbell.models.centers import Center
from deskbell.models.memberships import Guardian, InviteStatus, StaffMember
from deskbell.models.roster import Student
from deskbell.models.scheduling import Enrollment, Slot
from deskbell.models.users import User
from dev.seed.identifiers import list_fictional_phones

VALID_PIN = "482913"
TIMEZONE = "America/New_York"
WEDNESDAY = 3

phones = cycle(list_fictional_phones())
sequence_numbers = count(1)


def generate_phone():
    return next(phones)


def generate_email():
    return f"person{next(sequence_numbers)}@example.com"


@cache
def hash_valid_pin():
    return PasswordHasher.from_parameters(profiles.CHEAPEST).hash(VALID_PIN)


def save_row(row):
    db.session.add(row)
    db.session.commit()
    return row


def update_row(row, **values):
    for column_name, value in values.items():
        setattr(row, column_name, value)
    return save_row(row)


def create_center(**overrides):
    defaults = {
        "name": "Maple Street Learning",
        "timezone": TIMEZONE,
        "country_code": "US",
        "trial_ends_at": compute_trial_end(TIMEZONE, get_current_time()),
    }
    return save_row(Center(**defaults | overrides))


def create_user(**overrides):
    return save_row(User(**{"pin_hash": hash_valid_pin()} | overrides))


def create_staff_member(center, role, **overrides):
    values = {"name": "Hannah Cho", "email": generate_email()} | overrides
    if "user" not in values:
        values["user"] = create_user(email=values["email"])
    return save_row(StaffMember(center=center, role=role, **values))


def create_guardian(center, **overrides):
    defaults = {
        "name": "Karin Lindqvist",
        "phone": generate_phone(),
        "invite_status": InviteStatus.ACCEPTED,
    }
    values = defaults | overrides
    if values["invite_status"]:
        values.setdefault("invited_at", get_current_time())
    if "user" not in values and values["invite_status"] is InviteStatus.ACCEPTED:
        values["user"] = create_user(phone=values["phone"])
    return save_row(Guardian(center=center, **values))


def create_student(center, guardians=(), **overrides):
    values = {"name": "Theo Lindqvist"} | overrides
    return save_row(Student(center=center, guardians=list(guardians), **values))


def create_slot(center, **overrides):
    """The default slot starts at the frozen clock's start time."""
    defaults = {
        "weekday": WEDNESDAY,
        "start_time": time(16),
        "end_time": time(17),
        "capacity": 4,
        "subject": "Reading",
    }
    return save_row(Slot(center_id=center.id, **defaults | overrides))


def create_enrollment(student, slot, **overrides):
    values = {"starts_on": date(2026, 9, 1)} | overrides
    return save_row(Enrollment(student=student, slot=slot, **values))
