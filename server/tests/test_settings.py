import pytest

from pegboard.settings import DatabaseSettings, Settings, load_settings


def test_start_without_a_secret_key_names_it(monkeypatch):
    monkeypatch.setenv("SECRET_KEY", "")

    with pytest.raises(SystemExit, match="SECRET_KEY: Field required"):
        load_settings(Settings)


def test_invalid_setting_is_named_without_its_value(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "mysql://user:password@host/pegboard")

    with pytest.raises(SystemExit, match="DATABASE_URL") as exit_info:
        load_settings(DatabaseSettings)

    assert "password" not in str(exit_info.value)
