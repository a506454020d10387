"""Marking of a query's terms in the original text of a result."""

import re
from bisect import bisect_left, bisect_right
from functools import cache
from itertools import accumulate

import regex

from crewday.search.schemas import TextSegment
from crewday.search.tokens import WORD_CHARACTER, Term, fold_text

SNIPPET_LENGTH = 140
SNIPPET_LEAD_LENGTH = 30
# Without a separator, headings and list items would read as one sentence.
UNPUNCTUATED_LINE_END_PATTERN = re.compile(r"\n(?<=\w\n)\n*(?=\S)")

WORD_CHARACTER_PATTERN = regex.compile(WORD_CHARACTER, regex.VERSION1)
# Lowercase ASCII, Hangul syllables and unified ideographs are most of a text, and folding does not change them.
FOLDABLE_CHARACTER_PATTERN = re.compile(r"[^ -@a-z\uac00-\ud7a3\u4e00-\u9fff]")

fold_character = cache(fold_text)


def find_folded_spans(folded_text: str, term: Term) -> list[tuple[int, int]]:
    spans = []
    start = folded_text.find(term.text)
    while start >= 0:
        is_word_start = start == 0 or not WORD_CHARACTER_PATTERN.match(folded_text[start - 1])
        if term.is_unsegmented or is_word_start:
            spans.append((start, start + len(term.text)))
        start = folded_text.find(term.text, start + len(term.text))
    return spans


def find_match_spans(text: str, terms: set[Term]) -> list[tuple[int, int]]:
    """Return the sorted `(start, end)` offsets in `text` of each occurrence of `terms`."""
    folded_text = FOLDABLE_CHARACTER_PATTERN.sub(lambda match: fold_character(match[0]), text)
    spans = sorted(span for term in terms for span in find_folded_spans(folded_text, term))
    if len(folded_text) == len(text):
        return spans
    # Folding expands some characters, such as "ß" to "ss".
    end_offsets = list(accumulate(map(len, map(fold_character, text))))
    return [(bisect_right(end_offsets, start), bisect_left(end_offsets, end) + 1) for start, end in spans]


def highlight_text(text: str, terms: set[Term]) -> list[TextSegment]:
    parts = []
    offset = 0
    for start, end in find_match_spans(text, terms):
        parts += [(text[offset:start], False), (text[max(offset, start) : end], True)]
        offset = max(offset, end)
    parts.append((text[offset:], False))
    return [TextSegment(text=part, is_match=is_match) for part, is_match in parts if part]


def build_snippet(text: str, terms: set[Term]) -> list[TextSegment]:
    """Return the part of `text` around its first match, or its start if only the title matched."""
    line = " ".join(UNPUNCTUATED_LINE_END_PATTERN.sub(" · ", text).split())
    first_match_offset, _ = min(find_match_spans(line, terms), default=(0, 0))
    start = 0
    if first_match_offset > SNIPPET_LEAD_LENGTH:
        lead_offset = first_match_offset - SNIPPET_LEAD_LENGTH
        start = max(line.find(" ", lead_offset, first_match_offset) + 1, lead_offset)
    end = start + SNIPPET_LENGTH
    excerpt = line[start:end].removeprefix("· ")
    return highlight_text(f"{'…' if start else ''}{excerpt}{'…' if end < len(line) else ''}", terms)
