"""Signed tokens. A token only names an auth session; the database holds its state."""

from uuid import UUID

import jwt

from deskbell.errors import UnauthorizedError
from deskbell.models.auth_sessions import AuthSession
from deskbell.settings import get_settings

ALGORITHM = "HS256"
AUDIENCE = "deskbell:auth-session"


def load_signing_key() -> jwt.Key:
    return jwt.Key.load(get_settings().secret_key.get_secret_value(), ALGORITHM)


def encode_token(auth_session: AuthSession) -> str:
    claims = {"sub": str(auth_session.id), "aud": AUDIENCE}
    return jwt.encode(claims, load_signing_key(), ALGORITHM)


def decode_token(token: str) -> UUID:
    """Return the auth session id in token. Raises UnauthorizedError."""
    try:
        claims = jwt.decode(
            token,
            load_signing_key(),
            algorithms=[ALGORITHM],
            audience=AUDIENCE,
            options={"require": ["sub", "aud"]},
        )
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError("unauthenticated", "token is missing or invalid") from error
    return UUID(claims["sub"])
