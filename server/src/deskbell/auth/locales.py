from sqlalchemy import select

from deskbell.extensions import db
from deskbell.localization import Locale
from deskbell.models.memberships import Membership
from deskbell.models.users import User


def find_saved_locale(*, phone: str | None = None, email: str | None = None) -> Locale | None:
    return db.session.scalar(select(User.locale).filter_by(phone=phone, email=email))


def get_member_locale(membership: Membership) -> Locale:
    return membership.user.locale if membership.user else Locale.EN
