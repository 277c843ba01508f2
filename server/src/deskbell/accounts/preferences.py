"""How a user wants to be reached."""

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from deskbell.auth.codes import verify_code
from deskbell.errors import ApiError
from deskbell.extensions import db
from deskbell.models.notifications import NotificationCategory, NotificationPreference
from deskbell.models.users import User
from deskbell.models.verification_codes import CodePurpose


def list_disabled_categories(user: User) -> list[NotificationCategory]:
    statement = select(NotificationPreference.category).filter_by(user_id=user.id, enabled=False)
    return sorted(db.session.scalars(statement))


def set_notification_preference(user: User, category: NotificationCategory, enabled: bool) -> None:
    db.session.execute(
        insert(NotificationPreference)
        .values(user_id=user.id, category=category, enabled=enabled)
        .on_conflict_do_update(
            index_elements=[NotificationPreference.user_id, NotificationPreference.category],
            set_={"enabled": enabled},
        )
    )


def confirm_contact_email(user: User, email: str, code: str) -> ApiError | None:
    if error := verify_code(CodePurpose.CONTACT_EMAIL, email, code):
        return error
    user.confirmed_contact_email = email
    return None
