import pytest
from pydantic import ValidationError

from squadsheet.settings import Settings


@pytest.fixture(autouse=True)
def reset_environment(monkeypatch):
    for name in Settings.model_fields:
        monkeypatch.delenv(name.upper(), raising=False)
    monkeypatch.setenv("DATABASE_URL", "postgresql://user@database.example/squadsheet")


def test_requires_the_database_url(monkeypatch):
    monkeypatch.delenv("DATABASE_URL")

    with pytest.raises(ValidationError, match="database_url"):
        Settings()


def test_hides_the_password_of_an_invalid_url(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "mysql://user:hunter2@database.example")

    with pytest.raises(ValidationError) as raised:
        Settings()

    assert "hunter2" not in str(raised.value)


def test_defaults_to_rate_limits_without_a_proxy_or_other_origins():
    assert Settings().model_dump(exclude={"database_url"}) == {
        "public_url": "http://localhost:8000",
        "cors_origins": [],
        "redis_url": None,
        "rate_limit_enabled": True,
        "forwarded_allow_ips": None,
    }


def test_normalizes_comma_separated_origins(monkeypatch):
    monkeypatch.setenv("CORS_ORIGINS", "http://localhost:8081, https://App.example:443/")

    assert Settings().cors_origins == ["http://localhost:8081", "https://app.example"]


def test_treats_an_empty_variable_as_unset(monkeypatch):
    monkeypatch.setenv("REDIS_URL", "")

    assert Settings().redis_url is None


@pytest.mark.parametrize("public_url", ["polls.example", "https://polls.example/path", "*"])
def test_rejects_a_public_url_that_is_not_an_origin(monkeypatch, public_url):
    monkeypatch.setenv("PUBLIC_URL", public_url)

    with pytest.raises(ValidationError, match="public_url"):
        Settings()
