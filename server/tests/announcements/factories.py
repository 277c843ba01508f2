from deskbell.clock import get_current_time
from deskbell.models.announcements import Announcement
from tests.support.factories import save_row

ANNOUNCEMENT_TEXT = {"title": "Closed Monday", "body": "Sessions start again on Tuesday."}


def create_announcement(center, **overrides):
    defaults = ANNOUNCEMENT_TEXT | {"notified_at": get_current_time()}
    return save_row(Announcement(center_id=center.id, **defaults | overrides))
