from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import make_url


class Settings(BaseSettings):
    """Server settings, read from environment variables with the `CREWDAY_` prefix."""

    model_config = SettingsConfigDict(env_prefix="CREWDAY_", env_ignore_empty=True, frozen=True)

    database_url: str = Field(pattern=r"^postgres(ql)?://")
    database_pool_size: int = Field(default=8, ge=1)
    redis_url: str = Field(pattern=r"^rediss?://")
    secret_key: SecretStr = Field(min_length=32)
    storage_url: str = Field(pattern=r"^(file|s3)://")
    smtp_url: str | None = Field(default=None, pattern=r"^smtps?://")
    mail_from: str = "crewday@localhost"
    cors_origins: list[str] = []
    password_hash_rounds: int = Field(default=12, ge=4, le=20)

    @property
    def redis_namespace(self) -> str:
        """Prefix of channels and queues. It lets deployments with different databases share one Redis."""
        return f"crewday:{make_url(self.database_url).database}"
