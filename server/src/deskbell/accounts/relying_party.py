"""The WebAuthn identity of this server, and the app identities that may act for it."""

from urllib.parse import urlsplit

from webauthn.helpers import bytes_to_base64url

from deskbell.settings import get_settings

RELYING_PARTY_NAME = "Deskbell"


def get_relying_party_id() -> str:
    public_url = get_settings().public_url
    hostname = urlsplit(public_url).hostname
    if hostname is None:
        raise ValueError(f"PUBLIC_URL must have a host, got {public_url}")
    return hostname


def list_expected_origins() -> list[str]:
    """iOS reports the web origin, and Android the hash of the app's signing certificate."""
    settings = get_settings()
    public_url = urlsplit(settings.public_url)
    android_origins = [
        f"android:apk-key-hash:{bytes_to_base64url(bytes.fromhex(fingerprint.replace(':', '')))}"
        for fingerprint in settings.android_certificate_fingerprints
    ]
    return [f"{public_url.scheme}://{public_url.netloc}", *android_origins]
