"""Public keys that unlock the app in place of the PIN, and the challenges that they sign."""

from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from deskbell.models.base import Entity, map_foreign_key


class BiometricKey(Entity):
    """The public half of a key in one device's keystore. It ends with that auth session."""

    __tablename__ = "biometric_keys"
    __table_args__ = (UniqueConstraint("auth_session_id"),)

    auth_session_id: Mapped[UUID] = map_foreign_key("auth_sessions", index=False)
    # An RSA key as DER SubjectPublicKeyInfo.
    public_key: Mapped[bytes]


class Passkey(Entity):
    __tablename__ = "passkeys"

    user_id: Mapped[UUID] = map_foreign_key("users")
    # Base64url without padding.
    credential_id: Mapped[str] = mapped_column(unique=True)
    # A COSE key.
    public_key: Mapped[bytes]
    sign_count: Mapped[int] = mapped_column(BigInteger)
    device_name: Mapped[str | None]
    last_used_at: Mapped[datetime | None]


class ChallengePurpose(StrEnum):
    BIOMETRIC_UNLOCK = "biometric_unlock"
    PASSKEY_REGISTRATION = "passkey_registration"
    PASSKEY_UNLOCK = "passkey_unlock"


class Challenge(Entity):
    __tablename__ = "challenges"
    __table_args__ = (UniqueConstraint("auth_session_id", "purpose"),)

    auth_session_id: Mapped[UUID] = map_foreign_key("auth_sessions", index=False)
    purpose: Mapped[ChallengePurpose]
    value: Mapped[bytes]
    expires_at: Mapped[datetime]
