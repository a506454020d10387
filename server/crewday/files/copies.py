from pathlib import PurePosixPath
from uuid import UUID, uuid4

from crewday.core.queries import get_table
from crewday.core.session import ServiceSession
from crewday.files.models import FileRecord

IMAGE_EXTENSIONS = {"image/jpeg": ".jpg", "image/png": ".png"}


def replace_extension(name: str, image_mime: str) -> str:
    return name.removesuffix(PurePosixPath(name).suffix) + IMAGE_EXTENSIONS[image_mime]


async def copy_file_record(session: ServiceSession, file_id: UUID, *, name: str) -> FileRecord:
    """Add a file that has its own id and `name`, and shares the stored objects of `file_id`."""
    source = await session.get_one(FileRecord, file_id)
    copy = FileRecord(**{column.name: getattr(source, column.name) for column in get_table(FileRecord).columns})
    copy.id = uuid4()
    copy.name = name
    if source.shared_name and source.shared_mime:
        copy.shared_name = replace_extension(name, source.shared_mime)
    session.add(copy)
    await session.flush()
    return copy
