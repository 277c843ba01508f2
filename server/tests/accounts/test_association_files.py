from deskbell.settings import get_settings


def test_apple_file_declares_invite_links_and_passkeys(client, monkeypatch):
    monkeypatch.setattr(get_settings(), "apple_team_id", "TEAM123456")

    response = client.get("/.well-known/apple-app-site-association")

    app_ids = ["TEAM123456.app.deskbell"]
    assert response.json == {
        "applinks": {"details": [{"appIDs": app_ids, "components": [{"/": "/invite*"}]}]},
        "webcredentials": {"apps": app_ids},
    }


def test_android_file_declares_links_and_passkeys(client, monkeypatch):
    monkeypatch.setattr(get_settings(), "android_certificate_fingerprints", ("ab:cd",))

    [statement] = client.get("/.well-known/assetlinks.json").json

    assert statement == {
        "relation": [
            "delegate_permission/common.handle_all_urls",
            "delegate_permission/common.get_login_creds",
        ],
        "target": {
            "namespace": "android_app",
            "package_name": "app.deskbell",
            "sha256_cert_fingerprints": ["AB:CD"],
        },
    }
