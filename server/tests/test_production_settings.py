import pytest

from deskbell.gateways.kannel import KannelSettings
from deskbell.production import ProductionSettings, load_settings


@pytest.mark.parametrize(
    ("settings_class", "name"),
    [
        (ProductionSettings, "SECRET_KEY"),
        (ProductionSettings, "SMS_CALLBACK_SECRET"),
        (ProductionSettings, "INBOUND_MAIL_SECRET"),
        (ProductionSettings, "REDIS_URL"),
        (KannelSettings, "KANNEL_PASSWORD"),
    ],
)
def test_missing_variable_is_named(monkeypatch, capsys, settings_class, name):
    monkeypatch.delenv(name, raising=False)

    with pytest.raises(SystemExit):
        load_settings(settings_class)

    assert f"{name}: Field required" in capsys.readouterr().err


def test_short_secret_is_named_without_its_value(monkeypatch, capsys):
    monkeypatch.setenv("SECRET_KEY", "too-short")

    with pytest.raises(SystemExit):
        load_settings(ProductionSettings)

    message = capsys.readouterr().err
    assert "SECRET_KEY: Value error, must have at least 32 characters" in message
    assert "too-short" not in message


@pytest.mark.parametrize("public_url", ["deskbell.example", "https://deskbell.example/"])
def test_public_url_that_would_break_links_is_refused(monkeypatch, capsys, public_url):
    monkeypatch.setenv("PUBLIC_URL", public_url)

    with pytest.raises(SystemExit):
        load_settings(ProductionSettings)

    assert "PUBLIC_URL: String should match pattern" in capsys.readouterr().err
