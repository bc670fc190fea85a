"""Server settings, read from environment variables of the same name in upper case."""

from pathlib import Path
from typing import Annotated, TypeVar

from pydantic import Field, NonNegativeInt, PositiveInt, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    """The part of the settings that migrations need."""

    model_config = SettingsConfigDict(env_ignore_empty=True)

    database_url: Annotated[str, Field(pattern=r"^postgres(ql)?://", repr=False)]


class Settings(DatabaseSettings):
    redis_url: Annotated[str, Field(repr=False)]
    secret_key: SecretStr
    media_directory: Path
    mail_server: str
    mail_port: PositiveInt
    mail_use_tls: bool = True
    mail_username: str | None = None
    mail_password: SecretStr | None = None
    mail_default_sender: str
    org_creator_emails: str = ""
    trusted_proxy_count: NonNegativeInt = 0
    auth_requests_per_hour: PositiveInt = 600

    @property
    def org_creator_patterns(self) -> list[str]:
        return self.org_creator_emails.lower().replace(",", " ").split()


SettingsT = TypeVar("SettingsT", bound=BaseSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read the environment, or exit with a line that names each missing or invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        problems = (f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors())
        raise SystemExit(f"Invalid settings. {'; '.join(problems)}") from None
