from datetime import datetime
from enum import StrEnum

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from deskbell.models.base import Entity


class CodePurpose(StrEnum):
    SIGN_IN = "sign_in"
    CONTACT_EMAIL = "contact_email"


class VerificationCode(Entity):
    """A one-time code that was sent to identifier, which is an E.164 phone or an email address."""

    __tablename__ = "verification_codes"
    __table_args__ = (
        Index(
            "uq_verification_codes_current",
            "identifier",
            "purpose",
            unique=True,
            postgresql_where=text("ended_at IS NULL"),
        ),
    )

    identifier: Mapped[str] = mapped_column(index=True)
    purpose: Mapped[CodePurpose]
    code_hash: Mapped[str]
    failed_attempt_count: Mapped[int] = mapped_column(default=0)
    # When the code was used, or replaced by a newer one.
    ended_at: Mapped[datetime | None]


class CodeFailure(Entity):
    """One wrong guess. It outlives its code, so that a new code does not reset the count."""

    __tablename__ = "code_failures"

    identifier: Mapped[str] = mapped_column(index=True)
    purpose: Mapped[CodePurpose]
