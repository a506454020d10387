import unicodedata

import pytest

from crewday.search.tokens import tokenize_text


@pytest.mark.parametrize(
    ("text", "expected_tokens"),
    [
        ("Café", {"ca", "caf", "cafe"}),
        ("ＡＢ", {"ab"}),
        ("a_b-v2.x", {"a", "b", "v2", "x"}),
        ("내년예산", {"내년", "년예", "예산"}),
        (unicodedata.normalize("NFD", "예산"), {"예산"}),
        ("3층ok", {"3", "층", "ok"}),
        ("データ", {"デー", "ータ"}),
        ("❤️ !!", set()),
    ],
)
def test_tokens_of_text(text, expected_tokens):
    assert tokenize_text(text) == expected_tokens
