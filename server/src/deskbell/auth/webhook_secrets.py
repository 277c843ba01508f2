import hmac

from pydantic import SecretStr

from deskbell.errors import UnauthorizedError


def verify_secret(secret: str, expected_secret: SecretStr) -> None:
    if not hmac.compare_digest(secret.encode(), expected_secret.get_secret_value().encode()):
        raise UnauthorizedError("unauthenticated", "webhook secret does not match")
