from pathlib import Path

from crewday.files.media.images import process_image
from crewday.files.media.mime import detect_mime
from crewday.files.media.recordings import process_recording
from crewday.files.media.results import ProcessedMedia


def process_media(source: Path, *, name: str, copy_path: Path) -> ProcessedMedia:
    """Describe `source` and write its stripped copy, if it has one, to `copy_path`.

    A file that cannot be decoded gives a result without previews. Only an I/O failure raises.
    """
    mime = detect_mime(source, name=name)
    if mime.startswith("image/"):
        return process_image(source, mime=mime, copy_path=copy_path)
    if mime.startswith(("video/", "audio/")):
        return process_recording(source, mime=mime, copy_path=copy_path)
    return ProcessedMedia(mime=mime)
