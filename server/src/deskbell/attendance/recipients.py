"""The guardians who hear about a student's attendance."""

from collections.abc import Collection
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select

from deskbell.attendance.schedules import STUDENT_IDS
from deskbell.extensions import db
from deskbell.localization import Locale
from deskbell.models.memberships import Guardian, InviteStatus
from deskbell.models.notifications import NotificationCategory
from deskbell.models.roster import StudentGuardian
from deskbell.models.users import User
from deskbell.notifications.service import match_enabled_category

RECIPIENT_QUERY = (
    select(
        StudentGuardian.student_id,
        Guardian,
        User.id,
        User.locale,
        match_enabled_category(NotificationCategory.CHECK_IN),
        match_enabled_category(NotificationCategory.PICKUP),
    )
    .join_from(StudentGuardian, Guardian)
    .join(Guardian.user)
    .where(
        StudentGuardian.student_id.in_(STUDENT_IDS),
        Guardian.invite_status == InviteStatus.ACCEPTED,
    )
)


class Recipient(NamedTuple):
    guardian: Guardian
    user_id: UUID
    locale: Locale
    is_check_in_enabled: bool
    is_pickup_enabled: bool

    def is_category_enabled(self, category: NotificationCategory) -> bool:
        if category is NotificationCategory.CHECK_IN:
            return self.is_check_in_enabled
        return self.is_pickup_enabled


RecipientsByStudentId = dict[UUID, list[Recipient]]


def load_recipients(student_ids: Collection[UUID]) -> RecipientsByStudentId:
    recipients: RecipientsByStudentId = {student_id: [] for student_id in student_ids}
    if not student_ids:
        return recipients
    for row in db.session.execute(RECIPIENT_QUERY, {"student_ids": list(student_ids)}):
        recipients[row.student_id].append(Recipient(*row[1:]))
    return recipients
