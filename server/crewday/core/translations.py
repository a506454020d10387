"""User-facing server text. Each domain keeps its messages in a `messages.toml`."""

import tomllib
from collections.abc import Mapping
from enum import StrEnum
from functools import cache, lru_cache
from pathlib import Path

from werkzeug.http import parse_accept_header

MESSAGE_FILES = sorted(Path(__file__).parents[1].glob("*/messages.toml"))


class Language(StrEnum):
    ENGLISH = "en"
    KOREAN = "ko"


@cache
def load_messages() -> dict[str, dict[str, str]]:
    return {key: texts for path in MESSAGE_FILES for key, texts in tomllib.loads(path.read_text("utf-8")).items()}


def translate_message(key: str, language: Language, parameters: Mapping[str, object] | None = None) -> str:
    return load_messages()[key][language].format_map(parameters or {})


@lru_cache(maxsize=256)
def negotiate_language(accept_language: str | None) -> Language:
    """Return the most preferred supported language, whatever its region."""
    for tag, _quality in parse_accept_header(accept_language):
        for language in Language:
            if tag.lower().partition("-")[0] == language:
                return language
    return Language.ENGLISH
