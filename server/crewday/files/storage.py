"""Reads and writes the objects of the file storage. A key is made of server-generated ids only, never of a name."""

import asyncio
import errno
import os
import shutil
from collections.abc import AsyncIterable, AsyncIterator, Iterable, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress
from enum import StrEnum
from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import UUID

import structlog
from obstore.exceptions import BaseError as ObjectStoreError
from obstore.store import LocalStore, ObjectStore

from crewday.core.errors import ApiError, UnavailableError

logger = structlog.get_logger()

STREAM_CHUNK_BYTES = 512 * 1024
# Each concurrent part of an S3 upload holds 5 MB in memory, which is the smallest part that S3 accepts.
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
    except ConnectionError:
        # This is PostgreSQL: obstore reports its own connection failures as ObjectStoreError.
        raise
    except (OSError, ObjectStoreError) as error:
        logger.error("storage_failed", cause=str(error))
        # obstore has no errno attribute.
        if os.strerror(errno.ENOSPC) in str(error):
            raise InsufficientStorageError("storage_full") from error
        raise UnavailableError("service_unavailable") from error


@asynccontextmanager
async def reserve_temporary_path() -> AsyncIterator[Path]:
    directory = TemporaryDirectory(prefix="crewday-")
    try:
        yield Path(directory.name, "content")
    finally:
        await asyncio.to_thread(directory.cleanup)


async def append_stream(path: Path, stream: AsyncIterable[bytes]) -> int:
    """Return the number of bytes written."""
    with await asyncio.to_thread(path.open, "ab") as output:
        return sum([await asyncio.to_thread(output.write, data) async for data in _merge_small_buffers(stream)])


async def _merge_small_buffers(stream: AsyncIterable[bytes]) -> AsyncIterator[bytes]:
    """Handing a buffer of 64 KB to a thread takes longer than writing it."""
    buffers: list[bytes] = []
    size = 0
    async for data in stream:
        buffers.append(data)
        size += len(data)
        if size >= STREAM_CHUNK_BYTES:
            yield b"".join(buffers)
            buffers, size = [], 0
    yield b"".join(buffers)


async def write_object(storage: ObjectStore, key: str, content: Path | bytes) -> None:
    """Write the object atomically, and return once it would survive a power failure. A `Path` may be moved."""
    if isinstance(storage, LocalStore) and storage.prefix:
        if isinstance(content, Path):
            await asyncio.to_thread(_move_file, content, storage.prefix / key)
        else:
            await storage.put_async(key, content)
        await asyncio.to_thread(_sync_to_disk, storage.prefix, Path(key))
    else:
        await storage.put_async(key, content, max_concurrency=MAX_CONCURRENT_PARTS)


def _move_file(source: Path, destination: Path) -> None:
    destination.parent.mkdir(parents=True, exist_ok=True)
    # A move between file systems is a copy, which must not be visible at `destination` until it is complete.
    with TemporaryDirectory(dir=destination.parent) as staging_directory:
        Path(shutil.move(source, staging_directory)).replace(destination)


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


async def delete_object(storage: ObjectStore, key: str) -> None:
    # S3 accepts a missing key; a directory does not.
    with suppress(FileNotFoundError):
        await storage.delete_async(key)


async def delete_objects(storage: ObjectStore, keys: Iterable[str]) -> None:
    await asyncio.gather(*(delete_object(storage, key) for key in keys))


async def delete_content(storage: ObjectStore, content_id: UUID) -> None:
    await delete_objects(storage, (get_content_key(content_id, variant) for variant in Variant))
