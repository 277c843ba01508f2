"""Server settings, read from environment variables of the same name in upper case."""

from typing import Annotated

from flask import current_app
from pydantic import AfterValidator, Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_LENGTH = 32
REDIS_TIMEOUT_OPTIONS = {"socket_connect_timeout": 1, "socket_timeout": 1}


def validate_secret(secret: SecretStr) -> SecretStr:
    if len(secret) < MIN_SECRET_LENGTH:
        raise ValueError(f"must have at least {MIN_SECRET_LENGTH} characters, got {len(secret)}")
    return secret


Secret = Annotated[SecretStr, AfterValidator(validate_secret)]
# Paths are appended to it, so it has no trailing slash.
Origin = Annotated[str, Field(pattern="^https?://[^/]+$")]


class Settings(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str
    database_pool_size: int = 10
    redis_url: str | None
    secret_key: Secret
    public_url: Origin
    support_email: str
    trusted_proxy_count: int = 1
    address_rate_limits_enabled: bool = True

    sms_country_codes: frozenset[str] = frozenset({"US", "CA"})
    sms_daily_limit_per_center: int = 2000
    sms_callback_secret: Secret

    inbound_mail_domain: str
    inbound_mail_secret: Secret

    app_id: str = "app.deskbell"
    apple_team_id: str | None = None
    android_certificate_fingerprints: tuple[str, ...] = ()
    app_store_url: str | None = None
    play_store_url: str | None = None


def get_settings() -> Settings:
    settings: Settings = current_app.extensions["settings"]
    return settings
