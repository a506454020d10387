import re
from pathlib import PurePosixPath

from crewday.core.limits import MAX_TITLE_LENGTH

SORTED_NUMBER_WIDTH = 12


def build_sort_name(name: str) -> str:
    """Return a key that ignores letter case and orders "Week 2" before "Week 10"."""
    padded_name = re.sub(r"[0-9]+", lambda match: match[0].zfill(SORTED_NUMBER_WIDTH), name.casefold())
    # The key is part of a page cursor, whose length is limited.
    return padded_name[:MAX_TITLE_LENGTH]


def build_numbered_name(name: str, copy_number: int, *, has_extension: bool) -> str:
    """Return "Plan (2).pdf" for "Plan.pdf" and 2, shortened to fit the name limit."""
    extension = PurePosixPath(name).suffix if has_extension else ""
    ending = f" ({copy_number}){extension}"[:MAX_TITLE_LENGTH]
    return name.removesuffix(extension)[: MAX_TITLE_LENGTH - len(ending)] + ending
