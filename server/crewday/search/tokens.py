"""Conversion of text to index tokens: prefixes for words, and bigrams for scripts that have no word boundaries."""

import unicodedata
from datetime import UTC, datetime
from typing import NamedTuple

import regex

MAX_PREFIX_LENGTH = 20
# No text produces a token with a colon.
QUARTER_TOKEN_PREFIX = "quarter:"

# U+30FC is the Japanese long vowel mark, whose script is Common.
UNSEGMENTED_SCRIPTS = r"\p{Han}\p{Hangul}\p{Hiragana}\p{Katakana}\p{Thai}\u30fc"
WORD_CHARACTER = rf"[[\p{{L}}\p{{N}}\p{{M}}]--[\p{{Variation_Selector}}{UNSEGMENTED_SCRIPTS}]]"
TERM_PATTERN = regex.compile(rf"(?P<unsegmented>[{UNSEGMENTED_SCRIPTS}]+)|{WORD_CHARACTER}+", regex.VERSION1)
LATIN_ACCENT_PATTERN = regex.compile(r"(?<=\p{Latin})\p{Mn}+")


class Term(NamedTuple):
    """A folded word, or a run of characters from scripts that have no word boundaries."""

    text: str
    is_unsegmented: bool


def fold_text(text: str) -> str:
    """Remove the differences of width, letter case and Latin accents."""
    decomposed_text = unicodedata.normalize("NFKD", unicodedata.normalize("NFKC", text).casefold())
    return unicodedata.normalize("NFC", LATIN_ACCENT_PATTERN.sub("", decomposed_text))


def split_terms(text: str) -> set[Term]:
    return {Term(match[0], match["unsegmented"] is not None) for match in TERM_PATTERN.finditer(fold_text(text))}


def tokenize_term(term: Term) -> list[str]:
    if len(term.text) == 1:
        return [term.text]
    if term.is_unsegmented:
        return [term.text[index : index + 2] for index in range(len(term.text) - 1)]
    return [term.text[:length] for length in range(2, min(len(term.text), MAX_PREFIX_LENGTH) + 1)]


def tokenize_text(text: str) -> set[str]:
    return {token for term in split_terms(text) for token in tokenize_term(term)}


def tokenize_query(terms: set[Term]) -> set[str]:
    """Return the tokens that a matching text must have. The longest prefix of a word implies the shorter ones."""
    return {
        token for term in terms for token in (tokenize_term(term) if term.is_unsegmented else tokenize_term(term)[-1:])
    }


def get_quarter_index(instant: datetime) -> int:
    utc_instant = instant.astimezone(UTC)
    return utc_instant.year * 4 + (utc_instant.month - 1) // 3


def build_quarter_token(instant: datetime) -> str:
    return f"{QUARTER_TOKEN_PREFIX}{get_quarter_index(instant)}"
