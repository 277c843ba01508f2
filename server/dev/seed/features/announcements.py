"""Three announcements, of which Dana Okafor has read only the oldest."""

from datetime import timedelta
from typing import NamedTuple

from deskbell.announcements.readership import update_readership
from deskbell.extensions import db
from deskbell.models.announcements import Announcement, AnnouncementRead
from dev.seed.context import DemoCenter


class AnnouncementSeed(NamedTuple):
    age: timedelta
    title: str
    body: str
    reader_count: int


READER_NAMES = [
    "Karin Lindqvist",
    "Awa Diallo",
    "Emi Watanabe",
    "Marisol Reyes",
    "Samir Haddad",
    "Linh Tran",
    "Irina Petrova",
    "Dana Okafor",
]

ANNOUNCEMENTS = [
    AnnouncementSeed(
        timedelta(hours=7),
        "Closed for the holiday",
        "We’re closed for the coming holiday. Sessions start again the day after.",
        reader_count=3,
    ),
    AnnouncementSeed(
        timedelta(days=1),
        "Use the side door this week",
        "The front steps are being repaired. Pickup is on Alder Lane.",
        reader_count=6,
    ),
    AnnouncementSeed(
        timedelta(days=9),
        "Winter reading challenge",
        "Our students read 312 books over the break. Well done, everyone!",
        reader_count=8,
    ),
]


def seed_feature(demo: DemoCenter) -> None:
    for seed in ANNOUNCEMENTS:
        announcement = Announcement(
            center_id=demo.center.id,
            created_by=demo.admin,
            title=seed.title,
            body=seed.body,
            created_at=demo.now - seed.age,
            notified_at=demo.now - seed.age,
        )
        db.session.add(announcement)
        db.session.flush()
        db.session.add_all(
            AnnouncementRead(announcement_id=announcement.id, guardian_id=demo.guardians[name].id)
            for name in READER_NAMES[: seed.reader_count]
        )
        update_readership(announcement)
