"""Conversion of text to index tokens: prefixes for words, and bigrams for scripts that have no word boundaries."""

import unicodedata
from datetime import UTC, datetime

import regex

MAX_PREFIX_LENGTH = 20

# U+30FC is the Japanese long vowel mark, whose script is Common.
UNSEGMENTED_SCRIPTS = r"\p{Han}\p{Hangul}\p{Hiragana}\p{Katakana}\p{Thai}\u30fc"
RUN_PATTERN = regex.compile(
    rf"(?P<unsegmented>[{UNSEGMENTED_SCRIPTS}]+)|[[\p{{L}}\p{{N}}][\p{{M}}--\p{{Variation_Selector}}]--[{UNSEGMENTED_SCRIPTS}]]+",
    regex.VERSION1,
)
LATIN_ACCENT_PATTERN = regex.compile(r"(?<=\p{Latin})\p{Mn}+")


def fold_text(text: str) -> str:
    """Remove the differences of width, letter case and Latin accents."""
    decomposed_text = unicodedata.normalize("NFKD", unicodedata.normalize("NFKC", text).casefold())
    return unicodedata.normalize("NFC", LATIN_ACCENT_PATTERN.sub("", decomposed_text))


def build_bigrams(run: str) -> list[str]:
    return [run[index : index + 2] for index in range(len(run) - 1)]


def tokenize_text(text: str) -> set[str]:
    tokens: set[str] = set()
    for match in RUN_PATTERN.finditer(fold_text(text)):
        run = match[0]
        if len(run) == 1:
            tokens.add(run)
        elif match["unsegmented"]:
            tokens.update(build_bigrams(run))
        else:
            tokens.update(run[:length] for length in range(2, min(len(run), MAX_PREFIX_LENGTH) + 1))
    return tokens


def build_quarter_token(instant: datetime) -> str:
    """Return the token of the calendar quarter of `instant`. No text produces a token with a colon."""
    utc_instant = instant.astimezone(UTC)
    return f"quarter:{utc_instant.year}-{(utc_instant.month + 2) // 3}"
