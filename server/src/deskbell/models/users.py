from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column

from deskbell.localization import Locale
from deskbell.models.base import Entity


class User(Entity):
    """One verified identifier: a phone for a guardian, an email address for staff."""

    __tablename__ = "users"
    __table_args__ = (CheckConstraint("num_nonnulls(phone, email) = 1", name="one_identifier"),)

    phone: Mapped[str | None] = mapped_column(unique=True)
    email: Mapped[str | None] = mapped_column(unique=True)
    # The address that a guardian confirmed in the app, for alerts. It is not an identifier.
    confirmed_contact_email: Mapped[str | None]
    pin_hash: Mapped[str | None]
    failed_pin_attempt_count: Mapped[int] = mapped_column(default=0)
    locale: Mapped[Locale] = mapped_column(default=Locale.EN)
