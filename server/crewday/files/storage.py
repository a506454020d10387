"""Reads and writes the objects of the file storage. A key is made of server-generated ids only, never of a name."""

import asyncio
import errno
import os
from collections.abc import Iterable, Iterator
from contextlib import contextmanager, suppress
from enum import StrEnum
from pathlib import Path
from uuid import UUID

import structlog
from obstore.exceptions import BaseError as ObjectStoreError
from obstore.store import LocalStore, ObjectStore

from crewday.core.errors import ApiError, UnavailableError

logger = structlog.get_logger()

# Each concurrent part holds 5 MB in memory.
MAX_CONCURRENT_PARTS = 2


class Variant(StrEnum):
    ORIGINAL = "original"
    SHARED_COPY = "shared"
    THUMBNAIL = "thumbnail"
    DISPLAY = "display"


class InsufficientStorageError(ApiError):
    status_code = 507


def get_content_key(content_id: UUID, variant: Variant) -> str:
    return f"files/{content_id.hex[:2]}/{content_id}.{variant}"


@contextmanager
def translate_storage_errors() -> Iterator[None]:
    """Report a full disk or an unreachable store as a temporary failure, so that the phone keeps its file."""
    try:
        yield
    except (OSError, ObjectStoreError) as error:
        logger.exception("storage_failed")
        # obstore has no errno attribute.
        if os.strerror(errno.ENOSPC) in str(error):
            raise InsufficientStorageError("storage_full") from error
        raise UnavailableError("service_unavailable") from error


async def write_object(storage: ObjectStore, key: str, content: Path | bytes) -> None:
    """Write the object atomically, and return once it would survive a power failure."""
    await storage.put_async(key, content, max_concurrency=MAX_CONCURRENT_PARTS)
    if isinstance(storage, LocalStore) and storage.prefix:
        await asyncio.to_thread(_sync_to_disk, storage.prefix, Path(key))


def _sync_to_disk(root_directory: Path, key: Path) -> None:
    for path in (key, *key.parents):
        descriptor = os.open(root_directory / path, os.O_RDONLY)
        try:
            os.fsync(descriptor)
        finally:
            os.close(descriptor)


async def read_object(storage: ObjectStore, key: str) -> bytes:
    result = await storage.get_async(key)
    return bytes(await result.bytes_async())


async def has_object(storage: ObjectStore, key: str) -> bool:
    try:
        await storage.head_async(key)
    except FileNotFoundError:
        return False
    return True


async def delete_objects(storage: ObjectStore, keys: Iterable[str]) -> None:
    for key in keys:
        # S3 accepts a missing key; a directory does not.
        with suppress(FileNotFoundError):
            await storage.delete_async(key)


async def delete_content(storage: ObjectStore, content_id: UUID) -> None:
    await delete_objects(storage, (get_content_key(content_id, variant) for variant in Variant))
