from dataclasses import dataclass
from uuid import UUID

from crewday.core.members import CurrentMember
from crewday.files.models import FileRecord


@dataclass
class FileUploadedToFolder:
    """Dispatched once for a new `file`, in the transaction that inserts it.

    The handler checks that `member` may write to the folder, attaches `file` to its document and sets `version`.
    """

    member: CurrentMember
    folder_id: UUID
    file: FileRecord
    version: int | None = None
