"""The files through which iOS and Android let the app use this host's links and passkeys."""

from flask import Response, jsonify

from deskbell.api.access import PUBLIC
from deskbell.api.router import Router
from deskbell.settings import get_settings

router = Router("appAssociation", is_documented=False)

ANDROID_RELATIONS = [
    "delegate_permission/common.handle_all_urls",
    "delegate_permission/common.get_login_creds",
]


@router.get("/.well-known/apple-app-site-association", access=PUBLIC, media_type="application/json")
def get_apple_app_site_association() -> Response:
    settings = get_settings()
    app_ids = [f"{settings.apple_team_id}.{settings.app_id}"] if settings.apple_team_id else []
    return jsonify(
        applinks={"details": [{"appIDs": app_ids, "components": [{"/": "/invite*"}]}]},
        webcredentials={"apps": app_ids},
    )


@router.get("/.well-known/assetlinks.json", access=PUBLIC, media_type="application/json")
def get_android_asset_links() -> Response:
    # AndroidManifest.xml restricts the links to /invite.
    settings = get_settings()
    target = {
        "namespace": "android_app",
        "package_name": settings.app_id,
        "sha256_cert_fingerprints": [
            fingerprint.upper() for fingerprint in settings.android_certificate_fingerprints
        ],
    }
    return jsonify([{"relation": ANDROID_RELATIONS, "target": target}])
