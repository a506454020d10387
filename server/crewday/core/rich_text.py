import html
import re
from typing import Annotated

import nh3
from pydantic import AfterValidator, StringConstraints
from pydantic_core import PydanticCustomError

from crewday.core.limits import MAX_RICH_TEXT_LENGTH
from crewday.core.schemas import normalize_text

PREVIEW_LENGTH = 160
MAX_NESTING_DEPTH = 50

# The app's editor round-trips exactly these tags and attributes.
HEADING_TAGS = {"h1", "h2", "h3", "h4", "h5", "h6"}
BLOCK_TAGS = {"p", "blockquote", "ul", "ol", "li", "br"} | HEADING_TAGS
INLINE_TAGS = {"strong", "em", "u", "s", "code", "a", "b", "i"}
SANITIZER = nh3.Cleaner(
    tags=BLOCK_TAGS | INLINE_TAGS,
    attributes={"*": set(), "a": {"href"}, "ol": {"start"}},
    tag_attribute_values={
        "ul": {"data-type": {"taskList"}},
        "li": {"data-type": {"taskItem"}, "data-checked": {"true", "false"}},
    },
    url_schemes={"http", "https", "mailto", "tel"},
)
TAG_STRIPPER = nh3.Cleaner(tags=set())
HEADING_REMOVER = nh3.Cleaner(tags=BLOCK_TAGS - HEADING_TAGS, clean_content_tags=HEADING_TAGS)
BLOCK_BOUNDARY_PATTERN = re.compile(rf"(?=</?(?:{'|'.join(BLOCK_TAGS)})\b)")
HEADING_START_PATTERN = re.compile(r"(?=<h[1-6]>)")
HEADING_END_PATTERN = re.compile(r"</h[1-6]>")
BLANK_BLOCKS_PATTERN = re.compile(r"<[a-z][^>]*>(?:<[^>]*>|\s|&nbsp;)*")
TAG_PATTERN = re.compile(r"<(/?)([a-z][^\s/>]*)[^>]*")
# These need no end tag, and cannot contain themselves directly.
UNNESTED_TAGS = {"p", "li", "br", "hr", "img", "input", "col", "wbr"}


def validate_nesting_depth(source: str) -> str:
    """Refuse deep nesting, because the HTML parser takes time quadratic in the depth."""
    open_tags: list[str] = []
    for slash, name in TAG_PATTERN.findall(source.lower()):
        if slash and open_tags[-1:] == [name]:
            open_tags.pop()
        elif not slash and name not in UNNESTED_TAGS:
            open_tags.append(name)
        if len(open_tags) > MAX_NESTING_DEPTH:
            raise PydanticCustomError("nesting_too_deep", "depth exceeds {max_depth}", {"max_depth": MAX_NESTING_DEPTH})
    return source


def sanitize_html(source: str) -> str:
    # The check of the source is an estimate, which malformed HTML can evade. The check of the result is exact.
    return validate_nesting_depth(SANITIZER.clean(validate_nesting_depth(normalize_text(source))))


def remove_headings(sanitized_html: str) -> str:
    return HEADING_REMOVER.clean(sanitized_html)


def is_blank_section(section_html: str) -> bool:
    content_html = HEADING_END_PATTERN.split(section_html, maxsplit=1)[-1]
    return BLANK_BLOCKS_PATTERN.fullmatch(content_html) is not None


def remove_blank_sections(sanitized_html: str) -> str:
    """Remove each heading that has only empty blocks below it, as the app does. An all-blank body is kept."""
    sections = HEADING_START_PATTERN.split(sanitized_html)
    return "".join(section for section in sections if not is_blank_section(section)) or sanitized_html


def extract_plain_text(sanitized_html: str) -> str:
    """Return the text of `sanitized_html`, one line per block."""
    text = html.unescape(TAG_STRIPPER.clean(BLOCK_BOUNDARY_PATTERN.sub("\n", sanitized_html)))
    return "\n".join(line.strip() for line in text.splitlines() if line.strip())


def build_preview(plain_text: str) -> str:
    """Return the start of `plain_text` on one line, for a list row or a notification."""
    line = " ".join(plain_text.split())
    return line if len(line) <= PREVIEW_LENGTH else f"{line[: PREVIEW_LENGTH - 1]}…"


RichText = Annotated[str, StringConstraints(max_length=MAX_RICH_TEXT_LENGTH), AfterValidator(sanitize_html)]
