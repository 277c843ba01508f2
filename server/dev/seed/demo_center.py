"""Builds a demo center in which it is a busy afternoon now.

Each module in dev.seed.features adds its feature's data in seed_feature(demo).
"""

from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import delete

from deskbell.billing.trial import compute_trial_end
from deskbell.clock import get_current_time, get_local_date
from deskbell.discovery import import_modules
from deskbell.extensions import db
from deskbell.models.centers import Center
from deskbell.models.memberships import Role
from dev.seed.context import DemoCenter
from dev.seed.identifiers import DocumentedIdentifiers, Identifiers
from dev.seed.people import ADMIN_NAME
from dev.seed.roster import seed_roster, seed_staff_member

MAIN_DEMO_CENTER_ID = UUID("00000000-0000-4000-8000-000000000001")
AFTERNOON_HOUR = 16
ELAPSED_TRIAL_DURATION = timedelta(days=9)


class DemoContent(StrEnum):
    ADMIN_ONLY = "admin_only"
    ROSTER = "roster"
    FULL = "full"


def find_afternoon_timezone(now: datetime) -> str:
    """Return the fixed-offset zone in which the UTC instant now is in AFTERNOON_HOUR."""
    utc_offset_hours = (AFTERNOON_HOUR - now.hour + 11) % 24 - 11
    # The Etc zones have inverted signs: Etc/GMT+5 is UTC-5.
    return f"Etc/GMT{-utc_offset_hours:+}"


def create_demo_center(
    identifiers: Identifiers, content: DemoContent, center_id: UUID | None = None
) -> DemoCenter:
    now = get_current_time()
    timezone = find_afternoon_timezone(now)
    center = Center(
        id=center_id or uuid4(),
        name="Maple Street Learning",
        timezone=timezone,
        country_code="US",
        phone="+14155550100",
        sms_enabled=True,
        trial_ends_at=compute_trial_end(timezone, now - ELAPSED_TRIAL_DURATION),
    )
    db.session.add(center)
    demo = DemoCenter(center, now, get_local_date(timezone, now))
    seed_staff_member(demo, identifiers, ADMIN_NAME, Role.ADMIN)
    if content is not DemoContent.ADMIN_ONLY:
        seed_roster(demo, identifiers)
    db.session.flush()
    if content is DemoContent.FULL:
        for module in import_modules("dev.seed.features"):
            module.seed_feature(demo)
    return demo


def reset_main_demo_center() -> None:
    """Replace the demo center of the documented test logins. Other centers are kept."""
    db.session.execute(delete(Center).where(Center.id == MAIN_DEMO_CENTER_ID))
    create_demo_center(DocumentedIdentifiers(), DemoContent.FULL, MAIN_DEMO_CENTER_ID)
