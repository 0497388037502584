"""Settings, read from environment variables and validated at start-up."""

from typing import Annotated

from pydantic import AfterValidator, BeforeValidator, HttpUrl, PostgresDsn, RedisDsn
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict


def _normalize_origin(value: str) -> str:
    url = HttpUrl(value)
    if url.path != "/" or url.query or url.fragment or url.username:
        raise ValueError("must be an origin: a scheme, a host and an optional port")
    return str(url).removesuffix("/")


def _split_commas(value: object) -> object:
    return value.split(",") if isinstance(value, str) else value


Origin = Annotated[str, AfterValidator(_normalize_origin)]


class Settings(BaseSettings):
    # The URLs can contain passwords, so a validation error must not echo them.
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: PostgresDsn
    public_url: Origin = "http://localhost:8000"
    cors_origins: Annotated[list[Origin], NoDecode, BeforeValidator(_split_commas)] = []
    redis_url: RedisDsn | None = None
    rate_limit_enabled: bool = True
    # Uvicorn reads the same variable and applies X-Forwarded-For from these addresses.
    forwarded_allow_ips: str | None = None
