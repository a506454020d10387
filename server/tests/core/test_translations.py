import re
import tomllib
from pathlib import Path
from string import Formatter

import crewday
from crewday.core.translations import MESSAGE_FILES, Language, load_messages

ERROR_CLASSES = "Unauthorized|Forbidden|NotFound|Conflict|ContentTooLarge|InvalidInput|RateLimit|Unavailable"
MESSAGE_KEY_PATTERN = re.compile(rf'\b(?:{ERROR_CLASSES})Error\(\s*"(\w+)"|"((?:notice|audit)_(?!entries)\w+)"')


def get_placeholders(text):
    return {name for _, name, _, _ in Formatter().parse(text) if name}


def test_every_key_in_the_source_has_a_message():
    source = "".join(path.read_text("utf-8") for path in Path(crewday.__file__).parent.rglob("*.py"))

    used_keys = {error_code or message_key for error_code, message_key in MESSAGE_KEY_PATTERN.findall(source)}

    assert "invalid_credentials" in used_keys
    assert used_keys - load_messages().keys() == set()


def test_languages_have_the_same_placeholders():
    mismatched_keys = [
        key
        for key, texts in load_messages().items()
        if get_placeholders(texts[Language.ENGLISH]) != get_placeholders(texts[Language.KOREAN])
    ]

    assert mismatched_keys == []


def test_no_key_is_defined_in_two_domains():
    keys = [key for path in MESSAGE_FILES for key in tomllib.loads(path.read_text("utf-8"))]

    assert sorted(keys) == sorted(set(keys))
