"""Weekly shifts, one open cover, time off, certifications in each status and team board posts."""

from datetime import time, timedelta
from typing import NamedTuple
from uuid import uuid4

from deskbell.clock import build_instant, get_weekday
from deskbell.extensions import db
from deskbell.models.team import (
    Availability,
    Certification,
    Shift,
    TeamPost,
    TimeOff,
    TimeOffStatus,
)
from deskbell.team.cover_service import open_cover
from dev.seed.context import DemoCenter
from dev.seed.people import ADMIN_NAME


class ShiftSeed(NamedTuple):
    """day_offset counts from today. needs_cover applies to the first upcoming occurrence."""

    staff_name: str
    day_offset: int
    start_hour: int
    end_hour: int
    needs_cover: bool = False


WEEK_OFFSETS = range(-1, 3)
WEEKLY_SHIFTS = [
    ShiftSeed(ADMIN_NAME, 0, 15, 19),
    ShiftSeed(ADMIN_NAME, 2, 15, 18),
    ShiftSeed("Tomas Rivera", 0, 14, 19),
    ShiftSeed("Tomas Rivera", 1, 14, 19),
    ShiftSeed("Tomas Rivera", 5, 14, 19),
    ShiftSeed("Marcus Bell", 0, 15, 18),
    ShiftSeed("Marcus Bell", 3, 9, 12, needs_cover=True),
    ShiftSeed("Marcus Bell", 6, 15, 18),
    ShiftSeed("Hannah Cho", 1, 15, 18),
    ShiftSeed("Hannah Cho", 2, 16, 19),
]
# Staff name, first and last day offset, status, reason.
TIME_OFF = [
    ("Hannah Cho", 8, 10, TimeOffStatus.PENDING, "My sister’s wedding in Portland"),
    ("Tomas Rivera", 2, 3, TimeOffStatus.APPROVED, "Moving house"),
    ("Marcus Bell", 25, 26, TimeOffStatus.APPROVED, "Exams"),
]
# Staff name, certification name, days until it expires.
CERTIFICATIONS = [
    (ADMIN_NAME, "CPR", 12),
    (ADMIN_NAME, "Background check", 540),
    ("Tomas Rivera", "First aid", 210),
    ("Marcus Bell", "Child safeguarding", 24),
    ("Marcus Bell", "Background check", 690),
    ("Hannah Cho", "First aid", -6),
    ("Hannah Cho", "Teaching license", 1200),
]
# Author name, age in hours, body.
POSTS = [
    ("Tomas Rivera", 1, "The printer is working again. Spare toner is in the supply closet."),
    ("Hannah Cho", 22, "I left the new fraction games in Room 2. The third graders loved them!"),
    (ADMIN_NAME, 27, "Pickup is at the side door this week. Please walk the younger kids out."),
    ("Marcus Bell", 75, "Has anyone seen a green water bottle? It was on the reading table."),
]


def seed_feature(demo: DemoCenter) -> None:
    for seed in WEEKLY_SHIFTS:
        seed_weekly_shift(demo, seed)
    db.session.add_all(
        TimeOff(
            staff_member=demo.staff_members[name],
            starts_on=demo.today + timedelta(days=first_day_offset),
            ends_on=demo.today + timedelta(days=last_day_offset),
            status=status,
            reason=reason,
        )
        for name, first_day_offset, last_day_offset, status, reason in TIME_OFF
    )
    db.session.add_all(
        Certification(
            staff_member=demo.staff_members[staff_name],
            name=name,
            expires_on=demo.today + timedelta(days=day_count),
        )
        for staff_name, name, day_count in CERTIFICATIONS
    )
    db.session.add_all(
        TeamPost(
            center_id=demo.center.id,
            author=demo.staff_members[name],
            body=body,
            created_at=demo.now - timedelta(hours=age_hours),
        )
        for name, age_hours, body in POSTS
    )


def seed_weekly_shift(demo: DemoCenter, seed: ShiftSeed) -> None:
    staff_member = demo.staff_members[seed.staff_name]
    first_date = demo.today + timedelta(days=seed.day_offset)
    db.session.add(
        Availability(
            staff_id=staff_member.id,
            weekday=get_weekday(first_date),
            start=time(seed.start_hour - 1),
            end=time(seed.end_hour + 1),
        )
    )
    series_id = uuid4()
    for week_offset in WEEK_OFFSETS:
        local_date = first_date + timedelta(weeks=week_offset)
        shift = Shift(
            center_id=demo.center.id,
            staff_id=staff_member.id,
            start=build_instant(demo.center.timezone, local_date, time(seed.start_hour)),
            end=build_instant(demo.center.timezone, local_date, time(seed.end_hour)),
            series_id=series_id,
        )
        db.session.add(shift)
        if seed.needs_cover and week_offset == 0:
            open_cover(shift, staff_member)
