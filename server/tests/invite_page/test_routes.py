import pytest

from deskbell.settings import get_settings


@pytest.mark.parametrize(
    ("path", "app_url"),
    [("/invite", "deskbell://invite"), ("/invite/staff", "deskbell://invite/staff")],
)
def test_page_links_to_the_matching_sign_in(client, path, app_url):
    assert f'href="{app_url}"' in client.get(path).text


def test_page_is_in_the_browser_language(client):
    response = client.get("/invite", headers={"Accept-Language": "es-MX"})

    assert "Te invitaron a Deskbell" in response.text


def test_page_links_only_to_configured_stores(client, monkeypatch):
    monkeypatch.setattr(get_settings(), "play_store_url", "https://store.example/deskbell")

    html = client.get("/invite").text

    assert "Google Play" in html
    assert "App Store" not in html
