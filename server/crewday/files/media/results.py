from dataclasses import dataclass
from datetime import datetime
from pathlib import Path


@dataclass(frozen=True)
class Previews:
    """Upright JPEG images without metadata."""

    thumbnail: bytes
    display: bytes
    blurhash: str


@dataclass(frozen=True)
class StrippedCopy:
    """A photo or video rewritten without its metadata, which is where a location is recorded."""

    path: Path
    mime: str


@dataclass(frozen=True)
class ProcessedMedia:
    mime: str
    width: int | None = None
    height: int | None = None
    duration_sec: float | None = None
    captured_at: datetime | None = None
    waveform: list[int] | None = None
    previews: Previews | None = None
    stripped_copy: StrippedCopy | None = None
    has_unremovable_location: bool = False
    """The file may record a location, and no stripped copy could be made."""
