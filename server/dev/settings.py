"""Development defaults for the settings that production must supply."""

from pydantic import SecretStr

from deskbell.settings import Settings

DEV_SECRET = SecretStr("development-only-secret-0123456789abcdef")


class DevSettings(Settings):
    database_url: str = "postgresql:///deskbell_dev"
    redis_url: str | None = None
    secret_key: SecretStr = DEV_SECRET
    # The preview's origin, which its passkeys are bound to.
    public_url: str = "http://localhost:5173"
    support_email: str = "support@deskbell.example"
    address_rate_limits_enabled: bool = False
    sms_callback_secret: SecretStr = DEV_SECRET
    inbound_mail_domain: str = "reply.deskbell.example"
    inbound_mail_secret: SecretStr = DEV_SECRET

    api_host: str = "127.0.0.1"
    api_port: int = 8000
    dev_log_level: str = "INFO"
