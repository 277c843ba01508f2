"""Seeds the demo center's staff, families, slots and enrollments."""

from datetime import timedelta
from functools import cache
from zoneinfo import ZoneInfo

from sqlalchemy import select

from deskbell.auth.pin_hashing import hash_pin
from deskbell.clock import get_weekday
from deskbell.extensions import db
from deskbell.models.memberships import Guardian, InviteStatus, Role, StaffMember
from deskbell.models.roster import PickupContact, Student
from deskbell.models.scheduling import Enrollment, Slot
from deskbell.models.users import User
from dev.seed import people
from dev.seed.context import DemoCenter
from dev.seed.identifiers import Identifiers

SLOT_DURATION = timedelta(hours=1)
ENROLLMENT_AGE = timedelta(weeks=6)


@cache
def hash_demo_pin() -> str:
    return hash_pin(people.DEMO_PIN)


def reset_demo_user(*, phone: str | None = None, email: str | None = None) -> User:
    """Return the user with that identifier, created if missing, with the demo PIN."""
    existing_user = db.session.scalar(select(User).filter_by(phone=phone, email=email))
    user = existing_user or User(phone=phone, email=email)
    user.pin_hash = hash_demo_pin()
    user.failed_pin_attempt_count = 0
    return user


def seed_staff_member(demo: DemoCenter, identifiers: Identifiers, name: str, role: Role) -> None:
    email = identifiers.build_email(name)
    demo.staff_members[name] = StaffMember(
        center=demo.center, user=reset_demo_user(email=email), name=name, email=email, role=role
    )
    db.session.add(demo.staff_members[name])


def seed_roster(demo: DemoCenter, identifiers: Identifiers) -> None:
    for name, role in people.ROLE_BY_STAFF_NAME.items():
        seed_staff_member(demo, identifiers, name, role)
    seed_guardians(demo, identifiers)
    seed_slots(demo)
    seed_students(demo)
    seed_pickup_safety(demo)


def seed_guardians(demo: DemoCenter, identifiers: Identifiers) -> None:
    for name, line_number, invite_status in people.GUARDIANS:
        phone = identifiers.build_phone(line_number)
        is_accepted = invite_status is InviteStatus.ACCEPTED
        demo.guardians[name] = Guardian(
            center=demo.center,
            user=reset_demo_user(phone=phone) if is_accepted else None,
            name=name,
            phone=phone,
            email=identifiers.build_email(name) if invite_status else None,
            invite_status=invite_status,
            invited_at=demo.now - timedelta(days=2) if invite_status else None,
            sms_opt_in=is_accepted,
        )
        db.session.add(demo.guardians[name])


def seed_slots(demo: DemoCenter) -> None:
    local_now = demo.now.astimezone(ZoneInfo(demo.center.timezone))
    half_hour = local_now.replace(minute=local_now.minute // 30 * 30, second=0, microsecond=0)
    for key, seed in people.SLOTS.items():
        start = half_hour + timedelta(days=seed.day_offset, minutes=seed.start_offset_minutes)
        demo.slots[key] = Slot(
            center_id=demo.center.id,
            weekday=get_weekday(start.date()),
            start_time=start.time(),
            end_time=(start + SLOT_DURATION).time(),
            capacity=seed.capacity,
            subject=seed.subject,
        )
    db.session.add_all(demo.slots.values())


def seed_students(demo: DemoCenter) -> None:
    for name, grade, guardian_names, slot_keys in people.STUDENTS:
        guardians = [demo.guardians[guardian_name] for guardian_name in guardian_names]
        student = Student(center=demo.center, name=name, grade=grade, guardians=guardians)
        demo.students[name] = student
        db.session.add_all(
            Enrollment(student=student, slot=demo.slots[key], starts_on=demo.today - ENROLLMENT_AGE)
            for key in slot_keys
        )


def seed_pickup_safety(demo: DemoCenter) -> None:
    maya = demo.students["Maya Okafor"]
    maya.pickup_restriction = "Only her parents or Ruth may take Maya."
    maya.pickup_contacts = [
        PickupContact(name="Ruth Okafor", relation="Grandmother", phone="+14155550134")
    ]
    demo.students["Amara Diallo"].health_note = "Peanut allergy. EpiPen in her backpack."
    demo.students["Jun Watanabe"].may_leave_alone = True
