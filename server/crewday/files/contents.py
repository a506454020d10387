"""The two forms in which a file leaves the server."""

from typing import NamedTuple

from crewday.files.models import FileRecord
from crewday.files.storage import Variant, get_content_key


class FileContent(NamedTuple):
    key: str
    name: str
    mime: str
    size: int


def get_original_content(file: FileRecord) -> FileContent:
    return FileContent(get_content_key(file.content_id, Variant.ORIGINAL), file.name, file.mime, file.size)


def get_shared_content(file: FileRecord) -> FileContent:
    """Return what the readers of an attachment get: the copy without location tags, if the file has one."""
    if not (file.shared_mime and file.shared_size):
        return get_original_content(file)
    key = get_content_key(file.content_id, Variant.SHARED_COPY)
    return FileContent(key, file.shared_name or file.name, file.shared_mime, file.shared_size)
